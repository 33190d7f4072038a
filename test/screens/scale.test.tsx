import { screen } from 'expo-router/testing-library';

import { BALANCED_MIX } from '../../dev/sampleData';
import { press, typeText } from '../renderApp';
import { chooseUnit, getLineLabels, getSummary, renderMix } from '../steps';

async function openScaleSheet() {
  await renderMix(...BALANCED_MIX);
  await press('Scale the batch');
}

it.each([
  ['500', 'Kilograms', '500 kg'],
  ['200', 'Grams', '200 g'],
])('scales to %s %s at the same ratio', async (weight, unitName, expectedWeight) => {
  await openScaleSheet();
  await chooseUnit(unitName);
  await typeText('Total weight', weight);
  await press(/^Scale to/);
  expect(screen.getByText(`3 materials · ${expectedWeight}`)).toBeOnTheScreen();
  expect(getSummary().ratio).toBe('42.0');
});

it('previews the doubled amounts', async () => {
  await openScaleSheet();
  await press(/^×2/);
  expect(screen.getByText('691.6 g')).toBeOnTheScreen();
});

it('restores the amounts with Undo', async () => {
  await openScaleSheet();
  await press(/^×½/);
  await press(/^Scale to/);
  expect(getLineLabels()[2]).toContain('172.9 g');
  await press('Undo');
  expect(getLineLabels()[2]).toContain('345.8 g');
});

it('explains a size that it cannot scale to', async () => {
  await openScaleSheet();
  await chooseUnit('Grams');
  await typeText('Total weight', '0.001');
  expect(screen.getByText('Cannot scale to that size')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scale')).toBeDisabled();
});
