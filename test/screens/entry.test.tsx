import { fireEvent, screen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { buildDraft } from '../../dev/builders';
import { TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices, GERMAN_LOCALE } from '../fakes';
import { advanceTime, press, renderApp, restartApp, typeText } from '../renderApp';
import {
  addAmount,
  chooseMaterial,
  getHighlightedSteps,
  getLineLabels,
  getSummary,
  pressTwice,
  renderMix,
} from '../steps';

it('selects a quick pick from the empty state', async () => {
  await renderApp();
  await press('Cardboard');
  expect(screen.getByLabelText('Material: Shredded cardboard, dry')).toBeOnTheScreen();
});

it('focuses the amount field after a material is chosen', async () => {
  const focus = jest.spyOn(TextInput.prototype, 'focus').mockClear();
  await renderApp();
  await press('Coffee');
  await advanceTime();
  expect(focus).toHaveBeenCalledTimes(1);
});

it('returns the highlight to the picker when the material is cleared', async () => {
  await renderApp();
  await press('Coffee');
  await press('Clear material');
  expect(getHighlightedSteps()).toEqual(['selectMaterial']);
});

it('returns the highlight to the picker after Add', async () => {
  await renderApp();
  await press('Coffee');
  await addAmount('200');
  expect(getHighlightedSteps()).toEqual(['selectMaterial']);
});

it('previews the ratio while the amount is typed, without changing the mix', async () => {
  await renderMix(...TOO_GREEN_MIX);
  await chooseMaterial('Paper egg cartons');
  await typeText('Amount', '243');
  expect(screen.getByTestId('entry-preview')).toHaveTextContent(
    'Adding this makes 39.9 : 1, worm-safe',
  );
  expect(screen.getByTestId('gauge-preview-marker')).toBeOnTheScreen();
  expect(getSummary().ratio).toBe('26.6');
});

it('offers both readings of an ambiguous amount and keeps the text', async () => {
  await renderApp();
  await press('Coffee');
  await typeText('Amount', '1,250');
  expect(screen.getByText(/1250 or 1\.25/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1,250');
  expect(screen.getByLabelText('Add')).toBeDisabled();
});

it('displays numbers with the decimal mark of the locale', async () => {
  await renderApp(createFakeServices({}, GERMAN_LOCALE));
  await press('Coffee');
  await addAmount('1.5', 'Kilograms');
  expect(getLineLabels()).toEqual([expect.stringContaining('1,5 kg')]);
  expect(getSummary().ratio).toBe('20,0');
});

it('adds the entry with the keyboard’s Done key', async () => {
  await renderApp();
  await press('Coffee');
  await typeText('Amount', '200');
  fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  await advanceTime();
  expect(getLineLabels()).toHaveLength(1);
});

it('displays the weight of a line measured by volume', async () => {
  await renderApp();
  await press('Cardboard');
  await addAmount('2', 'Cups');
  expect(getLineLabels()).toEqual(['Shredded cardboard, dry, 2 cups, C:N 563 · 100% of mix, 28 g']);
});

it('merges a repeated material in the same unit', async () => {
  await renderMix(['b-coir', 0.1]);
  await chooseMaterial('Coconut coir');
  await addAmount('0.2');
  expect(getLineLabels()).toEqual([expect.stringContaining('0.3 g')]);
});

it('rejects a merged amount above the limit inline', async () => {
  await renderMix(['b-coir', 100000]);
  await chooseMaterial('Coconut coir');
  await typeText('Amount', '1');
  expect(screen.getByText(/over 100000 g/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Add')).toBeDisabled();
});

it('adds once on a double tap', async () => {
  await renderApp();
  await press('Coffee');
  await typeText('Amount', '200');
  await pressTwice('Add');
  expect(getLineLabels()).toEqual([expect.stringContaining('200 g')]);
});

it('keeps the mix across a restart', async () => {
  const services = await renderApp();
  await press('Coffee');
  await addAmount('200');
  await restartApp(services);
  expect(getLineLabels()).toEqual([expect.stringContaining('Coffee grounds, wet, 200 g')]);
});

it('keeps a typed entry across a tab switch', async () => {
  await renderApp(createFakeServices({ draft: buildDraft(...TOO_GREEN_MIX) }));
  await typeText('Amount', '12');
  await press('Settings');
  await press('Calculator');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12');
});

it('does not carry one material’s last unit over to another', async () => {
  await renderApp(createFakeServices({ recentMaterials: [{ id: 'b-cardboard', unit: 'gal' }] }));
  await press('Cardboard');
  await press('Coffee');
  expect(screen.getByLabelText('Unit: g')).toBeOnTheScreen();
});
