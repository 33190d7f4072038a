// The worked figures are in test/fixtures/calculation-cases.json.
import { buildCustomMaterial, buildLines } from '../../dev/builders';
import { buildLine, calculateTotals, OPTIONS, PLAIN_MASS_OPTIONS } from '../../test/logicHelpers';
import {
  calculateBalanceWith,
  calculateLineMasses,
  calculateMixTotals,
  isCountedAsDry,
} from './totals';

const NO_BALANCE = { ratio: null, status: 'empty', moisturePct: null, waterToAddGrams: null };

it('has no ratio or moisture for an empty mix', () => {
  expect(calculateTotals()).toMatchObject(NO_BALANCE);
});

it('has only a weight for inert lines alone', () => {
  const totals = calculateTotals(['m-sand', 2, 'kg'], ['a-biochar', 100]);
  expect(totals).toMatchObject(NO_BALANCE);
  expect([totals.totalGrams, totals.totalC, totals.totalN].map(Number)).toEqual([2100, 0, 0]);
});

it('calculates nitrogen from dry mass and carbon from nitrogen', () => {
  const { grams, dryGrams, nitrogenGrams, carbonGrams } = calculateLineMasses(
    buildLine('f-kitchen-scraps', 1, 'kg'),
    OPTIONS,
  );
  expect([grams, dryGrams, nitrogenGrams, carbonGrams].map(String)).toEqual([
    '1000',
    '198',
    '4.3164',
    '86.328',
  ]);
});

it.each([
  [70, OPTIONS, 30],
  [0, OPTIONS, 100],
  [70, PLAIN_MASS_OPTIONS, 100],
])(
  'applies a moisture override of %d only while the water setting is on, case %#',
  (moisturePctOverride, options, expectedDryGrams) => {
    const line = { ...buildLine('b-cardboard', 100), moisturePctOverride };
    expect(calculateLineMasses(line, options).dryGrams.toNumber()).toBe(expectedDryGrams);
  },
);

it('knows the moisture of a mix when an override replaces a null moisture', () => {
  const line = { ...buildLine(buildCustomMaterial(), 100), moisturePctOverride: 65 };
  expect(calculateMixTotals([line], OPTIONS).moisturePct?.toNumber()).toBe(65);
});

it('does not count an inert line with null moisture as dry', () => {
  expect(isCountedAsDry(buildLine(buildCustomMaterial({ isInert: true }), 1), OPTIONS)).toBe(false);
});

it('previews the same balance that adding the line gives', () => {
  const lines = buildLines(['f-kitchen-scraps', 1, 'kg'], ['b-cardboard', 2, 'l']);
  const preview = calculateBalanceWith(calculateMixTotals([lines[0]], OPTIONS), lines[1], OPTIONS);
  expect(calculateMixTotals(lines, OPTIONS)).toMatchObject(preview);
});
