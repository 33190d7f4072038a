import { screen } from 'expo-router/testing-library';

import { press, renderApp, typeText } from '../renderApp';
import {
  addAmount,
  chooseMaterial,
  createMaterial,
  getHighlightedSteps,
  getSummary,
} from '../steps';

async function addFirstMaterial() {
  await createMaterial('Fifty', '50', '1');
  await addAmount('1', 'Kilograms');
}

async function addSecondMaterial() {
  await createMaterial('Fifteen', '15', '3');
  await addAmount('500', 'Grams');
}

it('check 1: a fresh install shows the empty calculator and no recipes', async () => {
  await renderApp();
  expect(screen.getByText('Add your first material')).toBeOnTheScreen();
  expect(getSummary()).toMatchObject({ ratio: '—', carbon: '—', nitrogen: '—' });
  expect(getHighlightedSteps()).toEqual(['selectMaterial']);

  await press('Recipes');
  expect(screen.getByText('No saved recipes yet.')).toBeOnTheScreen();
});

it('check 2: 1 kg of a custom material with C:N 50 and N 1 % is worm-safe at 50.0', async () => {
  await renderApp();
  await addFirstMaterial();
  expect(getSummary()).toMatchObject({
    nitrogen: '10.0 g',
    carbon: '500.0 g',
    ratio: '50.0',
    status: 'Worm-safe',
  });
});

it('check 3: adding 500 g with C:N 15 and N 3 % is too green at 29.0', async () => {
  await renderApp();
  await addFirstMaterial();
  await addSecondMaterial();
  expect(getSummary()).toMatchObject({
    nitrogen: '25.0 g',
    carbon: '725.0 g',
    ratio: '29.0',
    status: 'Too green',
  });
});

it('check 4: the highlight moves to the amount, and to Add once the amount is valid', async () => {
  await renderApp();
  await chooseMaterial('Coconut coir');
  expect(getHighlightedSteps()).toEqual(['enterAmount']);

  await typeText('Amount', '0');
  expect(screen.getByLabelText('Add')).toBeDisabled();
  expect(getHighlightedSteps()).toEqual(['enterAmount']);

  await typeText('Amount', '200');
  expect(screen.getByLabelText('Add')).toBeEnabled();
  expect(getHighlightedSteps()).toEqual(['add']);
});

it('check 11: adding the hinted grams of a chosen bedding reaches 42', async () => {
  await renderApp();
  await addFirstMaterial();
  await addSecondMaterial();
  await press('Hint: add browns');
  await press('Choose another material');
  await typeText('Search materials', 'coir');
  await press(/^Coconut coir, C:N/);
  expect(screen.getByText('1641 g')).toBeOnTheScreen();

  await press('Add 1641 g of Coconut coir');
  expect(getSummary()).toMatchObject({ ratio: '42.0', status: 'Worm-safe' });
});
