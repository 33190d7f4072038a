import { screen } from 'expo-router/testing-library';

import type { LineSpec } from '../../dev/builders';
import { press, typeText } from '../renderApp';
import { chooseUnit, getLineLabels, getSummary, openLine, renderMix } from '../steps';

const MIX: LineSpec[] = [
  ['f-kitchen-scraps', 2, 'kg'],
  ['b-cardboard', 250],
];

async function openEditor(index: number, lines = MIX) {
  await renderMix(...lines);
  await openLine(index);
}

it('saves a new amount and unit', async () => {
  await openEditor(1);
  await typeText('Line amount', '1.5');
  await chooseUnit('Pounds');
  await press('Save');
  expect(getLineLabels()[1]).toContain('1.5 lb');
});

it('displays the resulting ratio before saving', async () => {
  await openEditor(1);
  await typeText('Line amount', '495.2');
  expect(screen.getByLabelText('Resulting ratio 42.0, Worm-safe')).toBeOnTheScreen();
});

it('applies the line’s water % and displays it on the line', async () => {
  await openEditor(0, [['b-cardboard', 1, 'kg']]);
  await typeText('Water % of this line', '70');
  await press('Save');
  expect(getLineLabels()[0]).toContain('70% water');
  expect(getSummary()).toMatchObject({ moisture: '70%', carbon: '135.1 g' });
});

it('displays the line’s share of carbon and nitrogen', async () => {
  await openEditor(0);
  expect(screen.getByLabelText('Share of the mix’s carbon 63%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Share of the mix’s nitrogen 98%')).toBeOnTheScreen();
});

it('lowers the scraps to reach the target', async () => {
  await openEditor(0);
  await press('Balance with this line');
  await press('Save');
  expect(getLineLabels()[0]).toContain('1.01 kg');
  expect(getSummary().ratio).toBe('42.0');
});

it('says why no amount can reach the target', async () => {
  await openEditor(0, [
    ['b-coir', 100],
    ['b-cardboard', 250],
  ]);
  await press('Balance with this line');
  expect(screen.getByText(/No amount reaches 42/)).toBeOnTheScreen();
});

it('disables Save for an invalid amount', async () => {
  await openEditor(0);
  await typeText('Line amount', '-5');
  expect(screen.getByLabelText('Save')).toBeDisabled();
});

it('keeps edits when the user declines to discard them', async () => {
  await openEditor(0);
  await typeText('Line amount', '7');
  await press('Close');
  await press('Keep editing');
  expect(screen.getByLabelText('Line amount')).toHaveDisplayValue('7');
});

it('leaves the line unchanged when edits are discarded', async () => {
  await openEditor(0);
  await typeText('Line amount', '7');
  await press('Close');
  await press('Discard');
  expect(screen).toHavePathname('/');
  expect(getLineLabels()[0]).toContain('2 kg');
});
