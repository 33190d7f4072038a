import type { LineSpec } from '../../dev/builders';
import { BALANCED_MIX } from '../../dev/sampleData';
import {
  buildDryMaterial,
  calculateTotals,
  FORMATTER,
  matchFailure,
  OPTIONS,
  unwrapResult,
} from '../../test/logicHelpers';
import { Decimal } from './decimal';
import { scaleMix } from './scaleMix';

function scaleBy(factor: number, ...specs: LineSpec[]) {
  return scaleMix(calculateTotals(...specs), new Decimal(factor), OPTIONS);
}

function listAmounts(result) {
  return unwrapResult(result).measuredLines.map(({ line }) => `${line.amount} ${line.unit}`);
}

it.each([
  [500_000, ['303.8 kg', '91141.1 g', '105.1 kg']],
  [200, ['121.5 g', '36.46 g', '42.02 g']],
])('scales scraps, coffee and cardboard to %d g at 42.0', (totalGrams, expectedAmounts) => {
  const result = scaleBy(totalGrams / 1645.8, ...BALANCED_MIX);
  expect(listAmounts(result)).toEqual(expectedAmounts);
  expect(FORMATTER.formatRatio(unwrapResult(result).ratio)).toBe('42.0');
});

it.each([
  [0.5, ['0.5 kg', '150 g', '172.9 g']],
  [2, ['2 kg', '600 g', '691.6 g']],
])('keeps each unit when scaling by %d', (factor, expectedAmounts) => {
  expect(listAmounts(scaleBy(factor, ...BALANCED_MIX))).toEqual(expectedAmounts);
});

it('scales a mix that has no ratio', () => {
  expect(listAmounts(scaleBy(2, ['m-sand', 3, 'cup']))).toEqual(['6 cup']);
});

describe('a mix on the lower band limit', () => {
  // (20 × 1 + 40 × 3) / 4 = 35.
  const mix: LineSpec[] = [
    [buildDryMaterial(20), 1],
    [buildDryMaterial(40), 3],
  ];

  it('gets more digits when that keeps it worm-safe', () => {
    const result = scaleBy(100.07, ...mix);
    expect(listAmounts(result)).toEqual(['100.07 g', '300.21 g']);
    expect(unwrapResult(result).status).toBe('safe');
  });

  it('gets more digits at over 100 kg a line', () => {
    expect(listAmounts(scaleBy(100_070.1, ...mix))).toEqual(['100.07 kg', '300.21 kg']);
  });

  it('still scales when no precision keeps its status', () => {
    const { status, ratio } = unwrapResult(scaleBy(1.0006, ...mix));
    expect([status, FORMATTER.formatRatio(ratio)]).toEqual(['tooGreen', '35.0']);
  });
});

it.each([
  [200_000, '“Mixed fruit and vegetable scraps” would come to over 100 tonnes.'],
  [1e-6, '“Coffee grounds, wet” would come to under a thousandth of a gram.'],
  [4e-6, 'too small to keep the ratio'],
])('explains why it cannot scale by %d', (factor, expectedText) => {
  expect(scaleBy(factor, ...BALANCED_MIX)).toEqual(matchFailure(expectedText));
});
