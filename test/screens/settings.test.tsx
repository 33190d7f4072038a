import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/lib/schemas';

import { buildCustomMaterial, buildDraft } from '../../dev/builders';
import { SAMPLE_RECIPES, TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices } from '../fakes';
import { press, renderApp, restartApp, typeText } from '../renderApp';
import { addAmount, getHighlightedSteps, getLineLabels, getSummary } from '../steps';

function openSettings(storedValues = {}) {
  return renderApp(createFakeServices(storedValues), '/settings');
}

describe.each([
  ['at once', () => press('Calculator')],
  ['after a restart', (services) => restartApp(services)],
])('takes effect %s', (_title, openCalculator) => {
  it('default unit', async () => {
    const services = await openSettings();
    await press('lb');
    await openCalculator(services);
    expect(screen.getByLabelText('Unit: lb')).toBeOnTheScreen();
  });

  it('target ratio', async () => {
    const services = await openSettings({
      draft: buildDraft([buildCustomMaterial({ cnRatio: 50 }), 100]),
    });
    await press('Lower the target');
    await openCalculator(services);
    expect(getSummary().status).toBe('Too brown');
  });

  it('guided highlight', async () => {
    const services = await openSettings();
    await press('Guided highlight');
    await openCalculator(services);
    expect(getHighlightedSteps()).toEqual([]);
  });

  it('cup weight', async () => {
    const services = await openSettings({ draft: buildDraft([buildCustomMaterial(), 2, 'cup']) });
    await typeText('Cup weight in grams', '200');
    await openCalculator(services);
    expect(getLineLabels()[0]).toMatch(/2 cups, .* 400 g$/);
  });

  it('allow for water and bulk', async () => {
    const services = await openSettings({ draft: buildDraft(['f-kitchen-scraps', 1, 'kg']) });
    await press('Allow for water and bulk');
    await openCalculator(services);
    expect(getSummary()).toMatchObject({ carbon: '436.0 g', moisture: undefined });
  });

  it('haptics', async () => {
    const services = await openSettings();
    await press('Haptics');
    await openCalculator(services);
    await press('Coffee');
    await addAmount('100');
    expect(services.haptics.events).toEqual([]);
  });
});

it('displays the band for the target', async () => {
  await openSettings();
  await press('Raise the target');
  expect(screen.getByText('Worm-safe 36–51')).toBeOnTheScreen();
});

it.each([
  [25, 'Lower the target'],
  [60, 'Raise the target'],
])('stops the target at %i', async (targetRatio, label) => {
  await openSettings({ settings: { ...DEFAULT_SETTINGS, targetRatio } });
  expect(screen.getByLabelText(label)).toBeDisabled();
});

it('returns the target to 42', async () => {
  const { storage } = await openSettings({ settings: { ...DEFAULT_SETTINGS, targetRatio: 30 } });
  await press('Back to 42');
  expect(storage.readJson('settings').targetRatio).toBe(42);
});

it('keeps the earlier cup weight while the typed one is invalid', async () => {
  const { storage } = await openSettings();
  await typeText('Cup weight in grams', '150');
  await typeText('Cup weight in grams', '1500');
  expect(screen.getByText('Enter 1000 or less. Still using 120 g.')).toBeOnTheScreen();
  expect(storage.readJson('settings').cupGrams).toBe(120);
});

it('names the counts, then resets custom data and keeps settings', async () => {
  const { storage } = await openSettings({
    materials: [buildCustomMaterial()],
    recipes: SAMPLE_RECIPES,
    draft: buildDraft(...TOO_GREEN_MIX),
    settings: { ...DEFAULT_SETTINGS, theme: 'dark' },
  });
  await press('Reset custom data');
  expect(
    screen.getByText(/1 custom material, 3 recipes, the current mix \(3 lines\)/),
  ).toBeOnTheScreen();
  await press('Reset data');
  expect(storage.readJson('recipes')).toEqual([]);
  expect(storage.readJson('settings').theme).toBe('dark');
});

it('states the privacy policy and the data sources in About', async () => {
  await openSettings();
  await press('About Wormwell');
  expect(
    screen.getByText(/On an iPhone, the phone’s own backup .* includes app data/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^On-Farm Composting Handbook/)).toBeOnTheScreen();
});
