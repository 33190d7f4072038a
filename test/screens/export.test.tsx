import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/lib/schemas';

import { buildLines, buildRecipe } from '../../dev/builders';
import { SAMPLE_MATERIAL, WEEKLY_FEED_RECIPE } from '../../dev/sampleData';
import { createFakeServices, GERMAN_LOCALE, US_LOCALE, type FakeExporter } from '../fakes';
import { advanceTime, press, renderApp, typeText } from '../renderApp';
import { pressTwice } from '../steps';

const SAVE = 'Save to a folder';

function openRecipe(storedValues = {}, locale = US_LOCALE) {
  const services = createFakeServices({ recipes: [WEEKLY_FEED_RECIPE], ...storedValues }, locale);
  return renderApp(services, '/recipe/weekly');
}

async function openExport(storedValues = {}, locale = US_LOCALE) {
  const services = await openRecipe(storedValues, locale);
  await press('Export');
  return services;
}

/** Returns a function that lets the pending saveFile continue. */
function suspendSaving(exporter: FakeExporter) {
  let chooseLocation: () => void;
  exporter.locationChoice = new Promise((resolve) => (chooseLocation = resolve));
  return () => {
    chooseLocation();
    return advanceTime();
  };
}

describe('print', () => {
  it.each([
    ['letter', US_LOCALE],
    ['a4', GERMAN_LOCALE],
  ])('uses %s paper by region', async (paperSize, locale) => {
    const { printer } = await openRecipe({}, locale);
    await press('Print');
    expect(printer.printedDocuments).toMatchObject([{ paperSize }]);
  });

  it('uses the target of the recipe, not the current one', async () => {
    const { printer } = await openRecipe({ settings: { ...DEFAULT_SETTINGS, targetRatio: 25 } });
    await press('Print');
    expect(printer.printedDocuments[0].html).toContain('Target 42 : 1');
  });

  it('marks a deleted material', async () => {
    const recipe = buildRecipe('Coop', buildLines([SAMPLE_MATERIAL, 1]), { id: 'weekly' });
    const { printer } = await openRecipe({ recipes: [recipe] });
    await press('Print');
    expect(printer.printedDocuments[0].html).toContain('(deleted material)');
  });

  it('offers Export when printing is unavailable', async () => {
    const { printer } = await openRecipe();
    printer.isAvailable = false;
    await press('Print');
    expect(screen.getByText('Printing unavailable')).toBeOnTheScreen();

    await press('Export instead');
    expect(screen).toHavePathname('/sheets/export');
  });

  it('prints once on a double tap', async () => {
    const { printer } = await openRecipe();
    await pressTwice('Print');
    expect(printer.printedDocuments).toHaveLength(1);
  });
});

describe('export', () => {
  it('saves a PDF under the name of the recipe and closes', async () => {
    const { exporter } = await openExport();
    await press(SAVE);
    expect(exporter.savedFiles).toMatchObject([{ format: 'pdf', fileName: 'Weekly feed.pdf' }]);
    expect(screen).toHavePathname('/recipe/weekly');
  });

  it('saves CSV with dot decimals in a comma locale', async () => {
    const { exporter } = await openExport({}, GERMAN_LOCALE);
    await press('CSV');
    await press(SAVE);
    expect(exporter.savedFiles).toMatchObject([
      { fileName: 'Weekly feed.csv', text: expect.stringContaining(',345.8,g,') },
    ]);
  });

  it('previews the safe file name and keeps the typed text', async () => {
    await openExport();
    await typeText('File name', 'Bin 1/2');
    expect(screen.getByText('Saves as Bin 1-2.pdf')).toBeOnTheScreen();
    expect(screen.getByLabelText('File name')).toHaveDisplayValue('Bin 1/2');
  });

  it('shows the final name after a clash', async () => {
    await openExport();
    await press(SAVE);
    await press('Export');
    await press(SAVE);
    expect(screen.getByText('Saved “Weekly feed (2).pdf”')).toBeOnTheScreen();
  });

  it('shows a failure in the sheet and accepts a retry', async () => {
    const { exporter, storage } = await openExport();
    exporter.behavior = 'fail';
    await press(SAVE);
    expect(screen.getByText('Could not save file')).toBeOnTheScreen();
    expect(screen).toHavePathname('/sheets/export');
    expect(storage.readJson('recipes')).toEqual([WEEKLY_FEED_RECIPE]);

    exporter.behavior = 'succeed';
    await press(SAVE);
    expect(exporter.savedFiles).toHaveLength(1);
  });

  it('shares without claiming that the file was sent', async () => {
    const { exporter } = await openExport();
    await press('Share');
    expect(exporter.sharedFiles).toMatchObject([{ fileName: 'Weekly feed.pdf' }]);
    expect(screen.queryByText(/Saved “/)).toBeNull();
  });

  it('shows a failure to share', async () => {
    const { exporter } = await openExport();
    exporter.behavior = 'fail';
    await press('Share');
    expect(screen.getByText('Could not share file')).toBeOnTheScreen();
  });

  it('is busy and does not share while it saves', async () => {
    const { exporter } = await openExport();
    suspendSaving(exporter);
    await press(SAVE);
    await press('Share');
    expect(screen.getByLabelText(SAVE)).toBeBusy();
    expect(exporter.sharedFiles).toEqual([]);
  });

  it.each([
    ['succeed', 'Saved “Weekly feed.pdf”'],
    ['fail', 'Could not save file'],
  ] as const)('reports "%s" in a toast after the sheet was closed', async (behavior, message) => {
    const { exporter } = await openExport();
    exporter.behavior = behavior;
    const resumeSaving = suspendSaving(exporter);
    await press(SAVE);
    await press('Close');

    await resumeSaving();
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen).toHavePathname('/recipe/weekly');
  });

  it('opens one sheet on a double tap', async () => {
    await openRecipe();
    await pressTwice('Export');
    await press('Close');
    expect(screen).toHavePathname('/recipe/weekly');
  });

  it.each([SAVE, 'Share'])('makes one file on a double tap of %s', async (label) => {
    const { exporter } = await openExport();
    await pressTwice(label);
    expect([...exporter.savedFiles, ...exporter.sharedFiles]).toHaveLength(1);
  });

  it('redirects a link to a missing recipe', async () => {
    await renderApp(createFakeServices(), '/sheets/export?id=unknown');
    expect(screen).toHavePathname('/recipes');
  });
});
