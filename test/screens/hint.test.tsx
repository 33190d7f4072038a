import { screen } from 'expo-router/testing-library';

import { buildCustomMaterial, buildDraft } from '../../dev/builders';
import { BALANCED_MIX, TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices } from '../fakes';
import { press, renderApp, typeText } from '../renderApp';
import { getLineLabels, getSummary, pressTwice, renderMix } from '../steps';

const CARDBOARD_HINT = 'Add 245.8 g of Shredded cardboard, dry';

it('suggests three browns, starting with the one in the mix', async () => {
  await renderMix(...TOO_GREEN_MIX);
  await press('Hint: add browns');
  expect(
    screen.getAllByLabelText(/^Add .* of /).map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    CARDBOARD_HINT,
    'Add 219.3 g of Shredded newspaper, dry',
    'Add 283.6 g of Paper egg cartons',
  ]);
  expect(screen.getByText('About 4.2 L · already in your mix')).toBeOnTheScreen();
});

it('reaches the target with one tap', async () => {
  await renderMix(...TOO_GREEN_MIX);
  await press('Hint: add browns');
  await press(CARDBOARD_HINT);
  expect(getSummary()).toMatchObject({ ratio: '42.0', status: 'Worm-safe' });
});

it('adds a hint once on a double tap', async () => {
  await renderMix(...TOO_GREEN_MIX);
  await press('Hint: add browns');
  await pressTwice(CARDBOARD_HINT);
  expect(getLineLabels()[2]).toContain('345.8 g');
});

it('plays haptic feedback on reaching the band', async () => {
  const { haptics } = await renderMix(...TOO_GREEN_MIX);
  await press('Hint: add browns');
  await press(CARDBOARD_HINT);
  expect(haptics.events).toEqual(['add', 'bandReached']);
});

it('says that a brown mix is harmless before suggesting greens', async () => {
  await renderMix(['b-cardboard', 500]);
  await press('Hint: add greens');
  expect(screen.getByText(/slow but harmless.*half their weight/)).toBeOnTheScreen();
});

it('offers to tune a safe mix to the target', async () => {
  await renderMix(['f-watermelon', 1, 'kg']);
  await press('Hint');
  expect(screen.getByText('Already worm-safe')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Add .* of /)).toHaveLength(3);
});

it('suggests nothing for a mix on the target', async () => {
  await renderMix(...BALANCED_MIX);
  await press('Hint');
  expect(screen.getByText(/right on target/)).toBeOnTheScreen();
});

it('leaves materials that cannot work out of the choice', async () => {
  await renderMix(...TOO_GREEN_MIX);
  await press('Hint: add browns');
  await press('Choose another material');
  await typeText('Search materials', 'lettuce');
  expect(screen.getByText(/Only materials with a C:N above 42/)).toBeOnTheScreen();
});

it('explains an amount that is too small to weigh', async () => {
  await renderMix(['f-kitchen-scraps', 0.1]);
  await press('Hint: add browns');
  expect(screen.getAllByText(/too small to weigh/)).toHaveLength(3);
});

it('follows a material that is edited while the hint is open', async () => {
  const material = buildCustomMaterial({ cnRatio: 100, nitrogenPct: 0.4 });
  await renderApp(
    createFakeServices({
      materials: [material],
      draft: buildDraft(...TOO_GREEN_MIX, [material, 100]),
    }),
  );
  await press('Hint: add browns');
  await press('Choose another material');
  await press('Custom');
  await press('Edit Duck bedding');
  await typeText('C:N ratio', '150');
  await press('Save');
  await press('Close');
  await press(/^Add .* of Shredded cardboard, dry/);
  expect(getSummary().ratio).toBe('42.0');
});

it('lists a hinted material as recent', async () => {
  const { storage } = await renderMix(...TOO_GREEN_MIX);
  await press('Hint: add browns');
  await press(CARDBOARD_HINT);
  expect(storage.readJson('recentMaterials')).toEqual([{ id: 'b-cardboard', unit: 'g' }]);
});

it('repeats the alert of a mix whose ratio is safe', async () => {
  await renderMix(['f-watermelon', 1, 'kg']);
  await press('Hint');
  expect(screen.getByText(/stir in dry bedding/)).toBeOnTheScreen();
});

it('names an alert that a suggestion would raise', async () => {
  await renderMix(['b-cardboard', 500]);
  await press('Hint: add greens');
  expect(screen.getByText('Alert if added: can heat the bin')).toBeOnTheScreen();
});
