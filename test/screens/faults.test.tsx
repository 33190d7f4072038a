import { screen } from 'expo-router/testing-library';

import { SAMPLE_RECIPES } from '../../dev/sampleData';
import { createFakeServices, US_LOCALE } from '../fakes';
import { press, renderApp, restartApp } from '../renderApp';
import { addAmount, getSummary, saveRecipe } from '../steps';

async function renderWithUnreadableStorage() {
  const services = createFakeServices();
  services.storage.shouldFailRead = () => true;
  await renderApp(services);
  expect(screen.getByText('Saved data could not be read')).toBeOnTheScreen();
  await press('OK');
  await press('Coffee');
  await addAmount('100');
}

it('warns about damaged data once', async () => {
  const services = createFakeServices();
  services.storage.values.set('recipes', '[{');
  await renderApp(services);
  expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
  await restartApp(services);
  expect(screen.queryByText('Some saved data was damaged')).toBeNull();
});

it('keeps calculating when storage is unreadable', async () => {
  await renderWithUnreadableStorage();
  expect(getSummary().ratio).toBe('20.0');
});

it('says that it cannot save when storage is unreadable', async () => {
  await renderWithUnreadableStorage();
  await saveRecipe('Bin A');
  expect(screen.getByText(/cannot save right now/)).toBeOnTheScreen();
});

it('displays a toast and keeps the mix when the draft cannot be written', async () => {
  const { storage } = await renderApp();
  storage.shouldFailWrite = () => true;
  await press('Coffee');
  await addAmount('100');
  expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  expect(getSummary().ratio).toBe('20.0');
});

it('recovers from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // Intl.DateTimeFormat throws for this languageTag while the recipe list renders.
  const locale = { ...US_LOCALE, languageTag: '!' };
  await renderApp(createFakeServices({ recipes: SAMPLE_RECIPES }, locale));
  await press('Recipes');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  locale.languageTag = 'en-US';
  await press('Try again');
  expect(screen.getByLabelText('Calculator')).toBeOnTheScreen();
  consoleError.mockRestore();
});

it('leads from an unknown link to the calculator', async () => {
  await renderApp(createFakeServices(), '/unknown');
  await press('Go to the calculator');
  expect(screen).toHavePathname('/');
});
