import { screen } from 'expo-router/testing-library';

import { WEEKLY_FEED_RECIPE } from '../../dev/sampleData';
import { createFakeServices } from '../fakes';
import { press, renderApp, restartApp, typeText } from '../renderApp';
import { addAmount, chooseMaterial, getSummary, saveRecipe } from '../steps';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

/** Lasts until the end of this file. The mock records calls, so a caught failure is detected too. */
function blockNetwork() {
  const networkCall = jest.fn(() => {
    throw new Error('The network is unavailable');
  });
  for (const name of NETWORK_GLOBALS) {
    Object.defineProperty(globalThis, name, { value: networkCall, configurable: true });
  }
  return networkCall;
}

async function openExport() {
  const services = await renderApp(createFakeServices({ recipes: [WEEKLY_FEED_RECIPE] }));
  await press('Recipes');
  await press(/^Weekly feed,/);
  await press('Export');
  return services;
}

it('check 7: exporting as PDF saves batch1.pdf with the lines and ratio', async () => {
  const { exporter } = await openExport();
  await press('PDF');
  await typeText('File name', 'batch1');
  await press('Save to a folder');

  expect(exporter.savedFiles).toMatchObject([{ format: 'pdf', fileName: 'batch1.pdf' }]);
  const names = WEEKLY_FEED_RECIPE.lines.map((line) => line.materialSnapshot.name);
  for (const text of [...names, '345.8 g', '>42.0<']) {
    expect(exporter.savedFiles[0]).toHaveProperty('document.html', expect.stringContaining(text));
  }
  expect(screen.getByText('Saved “batch1.pdf”')).toBeOnTheScreen();
});

it('check 8: cancelling the file chooser shows no message and creates no file', async () => {
  const { exporter } = await openExport();
  exporter.behavior = 'cancel';
  await press('Save to a folder');

  expect(exporter.savedFiles).toEqual([]);
  expect(screen.queryByText(/Could not|Saved “/)).toBeNull();
  expect(screen.getByLabelText('Save to a folder')).toBeEnabled();
});

it('check 10: a recipe is built, saved, printed and reopened without the network', async () => {
  const networkCall = blockNetwork();
  const services = await renderApp();
  await chooseMaterial('Coconut coir');
  await addAmount('500');
  await saveRecipe('Bin A');
  await press('Recipes');
  await press(/^Bin A,/);
  await press('Print');

  await restartApp(services);
  await press('Recipes');
  await press(/^Bin A,/);

  const [{ html }] = services.printer.printedDocuments;
  expect(html).toContain('Coconut coir');
  expect(html).not.toMatch(/https?:|url\(|src=|href=|@import/);
  expect(getSummary().ratio).toBe('75.0');
  expect(networkCall).not.toHaveBeenCalled();
});
