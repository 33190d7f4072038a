import { screen, within } from 'expo-router/testing-library';

import { TAB_ROLE } from '@/ui/tabRole';

import { buildCustomMaterial, buildDraft } from '../../dev/builders';
import { createFakeServices } from '../fakes';
import { press, renderApp, restartApp, typeText } from '../renderApp';
import {
  addAmount,
  chooseMaterial,
  createMaterial,
  getLineLabels,
  getSummary,
  pressTwice,
} from '../steps';

const DUCK_BEDDING = buildCustomMaterial();

async function openPicker(storedValues = {}) {
  const services = await renderApp(createFakeServices(storedValues));
  await press('Choose a material');
  return services;
}

async function openNewMaterial() {
  const services = await openPicker();
  await press('New custom material');
  return services;
}

function getRowLabels(): string[] {
  return screen
    .getAllByLabelText(/, C:N .*, (Brown|Green|Neutral)$/)
    .map(({ props }) => props.accessibilityLabel);
}

describe('picker', () => {
  it('has seven category tabs', async () => {
    await openPicker();
    expect(
      within(screen.getByLabelText('Categories'))
        .getAllByRole(TAB_ROLE)
        .map(({ props }) => props.accessibilityLabel),
    ).toEqual(['All', 'Bedding', 'Food scraps', 'Additives', 'Minerals', 'Garden', 'Custom']);
  });

  it('tags every mineral as neutral', async () => {
    await openPicker();
    await press('Minerals');
    expect(getRowLabels().filter((label) => !/, Mineral.*Neutral$/.test(label))).toEqual([]);
  });

  it('finds a material by its alias', async () => {
    await openPicker();
    await typeText('Search materials', 'Courgette');
    expect(getRowLabels()).toEqual(['Zucchini, C:N 11.7, Food scraps, Green']);
  });

  it('names a material’s main caution', async () => {
    await openPicker();
    await typeText('Search materials', 'grass clippings fresh');
    expect(screen.getByText('Garden · gives off ammonia')).toBeOnTheScreen();
  });

  it('explains a never-feed search and still lists matches', async () => {
    await openPicker();
    await typeText('Search materials', 'chicken');
    expect(screen.getByText('Meat and bones: never in a worm bin')).toBeOnTheScreen();
    expect(screen.getByText('Chicken feed')).toBeOnTheScreen();
  });

  it('offers to create a material that is not found', async () => {
    await openPicker();
    await typeText('Search materials', ' Hop vines ');
    await press('Create “Hop vines”');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hop vines');
  });

  it('lists a recent material first, with its last unit, after a restart', async () => {
    const services = await renderApp();
    await chooseMaterial('Sawdust');
    await addAmount('3', 'Litres');
    await restartApp(services);
    await press('Choose a material');
    expect(getRowLabels()[0]).toMatch(/^Sawdust/);
    await press(/^Sawdust, C:N/);
    expect(screen.getByLabelText('Unit: L')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  it('returns a new material selected', async () => {
    await renderApp();
    await createMaterial('Hop vines', '22', '');
    expect(screen).toHavePathname('/');
    expect(screen.getByLabelText('Material: Hop vines')).toBeOnTheScreen();
  });

  it('derives the nitrogen while the C:N is typed', async () => {
    await openNewMaterial();
    await typeText('C:N ratio', '19');
    expect(screen.getByText('2.37% assumes 45% carbon')).toBeOnTheScreen();
  });

  it('starts with no water preset and fills the field from one', async () => {
    await openNewMaterial();
    expect(screen.getByText('Counted as dry if left empty')).toBeOnTheScreen();
    await press('Damp');
    expect(screen.getByLabelText('Water %')).toHaveDisplayValue('50');
  });

  it('displays required-field errors and stores nothing', async () => {
    const { storage } = await openNewMaterial();
    await press('Save');
    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(storage.readJson('materials')).toHaveLength(152);
  });

  it('saves once on a double tap', async () => {
    const { storage } = await openNewMaterial();
    await typeText('Name', 'Hop vines');
    await typeText('C:N ratio', '22');
    await pressTwice('Save');
    expect(storage.readJson('materials')).toHaveLength(153);
  });

  it('creates an inert material without a C:N', async () => {
    await openNewMaterial();
    await typeText('Name', 'Perlite');
    await press('Inert');
    await press('Save');
    await addAmount('50');
    expect(getLineLabels()).toEqual(['Perlite, 50 g, C:N — · 100% of mix']);
  });

  it('keeps the form after a failed write, and saves on retry', async () => {
    const { storage } = await openNewMaterial();
    await typeText('Name', 'Hop vines');
    await typeText('C:N ratio', '22');
    storage.shouldFailWrite = () => true;
    await press('Save');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();

    storage.shouldFailWrite = () => false;
    await press('Save');
    expect(storage.readJson('materials').at(-1).name).toBe('Hop vines');
  });

  it('updates the mix when a material is edited', async () => {
    await openPicker({ materials: [DUCK_BEDDING], draft: buildDraft([DUCK_BEDDING, 100]) });
    await press('Custom');
    await press('Edit Duck bedding');
    await typeText('C:N ratio', '20');
    await press('Save');
    await press('Close');
    expect(getSummary().ratio).toBe('20.0');
  });

  it('removes a deleted material from the picker and keeps its line', async () => {
    await openPicker({ materials: [DUCK_BEDDING], draft: buildDraft([DUCK_BEDDING, 100]) });
    await press('Custom');
    await press('Edit Duck bedding');
    await press('Delete material');
    await press('Delete');
    expect(screen.getByText('No custom materials yet')).toBeOnTheScreen();
    await press('Close');
    expect(getSummary().ratio).toBe('50.0');
  });
});

describe('built-in material', () => {
  it('is read-only, with its range and sources', async () => {
    await renderApp(createFakeServices(), '/sheets/material?id=b-straw');
    expect(screen.getByText('Published range 48–150')).toBeOnTheScreen();
    expect(screen.getByText(/^On-Farm Composting Handbook.*NRAES$/)).toBeOnTheScreen();
    expect(screen.getByText('Estimate')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  it('copies as a custom material with its cautions', async () => {
    const { storage } = await renderApp(createFakeServices(), '/sheets/material?id=b-straw');
    await press('Copy as custom');
    await press('Save');
    expect(storage.readJson('materials').at(-1)).toMatchObject({
      name: 'Straw, chopped (copy)',
      builtIn: false,
      cnRatio: 80,
      nitrogenPct: 0.56,
      cautions: ['herbicide'],
    });
  });
});
