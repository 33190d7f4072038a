import {
  buildDryMaterial,
  buildLine,
  calculateTotals,
  FORMATTER,
  matchFailure,
  OPTIONS,
  unwrapResult,
} from '../../test/logicHelpers';
import { balanceLine } from './balanceLine';
import { calculateBalanceWith } from './totals';

const CARDBOARD = calculateTotals(['b-cardboard', 250]);
const SCRAPS = calculateTotals(['f-kitchen-scraps', 1, 'kg']);

function formatBalancedRatio(otherLines, line) {
  const balancedLine = { ...line, ...unwrapResult(balanceLine(otherLines, line, OPTIONS)) };
  return FORMATTER.formatRatio(calculateBalanceWith(otherLines, balancedLine, OPTIONS).ratio);
}

it('lowers 2 kg of scraps beside 250 g of cardboard to reach 42.0', () => {
  const line = buildLine('f-kitchen-scraps', 2, 'kg');
  expect(unwrapResult(balanceLine(CARDBOARD, line, OPTIONS))).toEqual({ amount: 1.01, unit: 'kg' });
  expect(formatBalancedRatio(CARDBOARD, line)).toBe('42.0');
});

it('raises a line that is too small', () => {
  expect(unwrapResult(balanceLine(SCRAPS, buildLine('b-cardboard', 10), OPTIONS))).toEqual({
    amount: 247.6,
    unit: 'g',
  });
});

it("uses the line's moisture override", () => {
  const soakedLine = { ...buildLine('b-cardboard', 10), moisturePctOverride: 70 };
  expect(formatBalancedRatio(SCRAPS, soakedLine)).toBe('42.0');
});

it.each([
  ['an inert line', CARDBOARD, 'm-sand', 'Minerals and inert materials'],
  ['a mineral', CARDBOARD, 'm-eggshell-ground', 'Minerals and inert materials'],
  ['the only line', calculateTotals(), 'b-cardboard', 'same ratio at any amount'],
  [
    'a line whose other lines are on target',
    calculateTotals([buildDryMaterial(42), 1]),
    'b-cardboard',
    'already at 42',
  ],
  ['a green beside greens', SCRAPS, 'f-lettuce', 'a material browner than 42'],
  ['a brown beside browns', CARDBOARD, 'b-straw', 'a material greener than 42'],
  [
    'an amount over 100 tonnes',
    calculateTotals(['f-kitchen-scraps', 100_000, 'kg']),
    'f-honeydew',
    'over 100 tonnes',
  ],
  [
    'an amount under 0.001 g',
    calculateTotals(['f-lettuce', 0.001]),
    'b-cardboard',
    'under a thousandth of a gram',
  ],
  [
    'an amount that rounding moves off target',
    calculateTotals(['f-kitchen-scraps', 0.006]),
    'b-cardboard',
    'too small to weigh',
  ],
])('explains why it cannot balance %s', (_title, otherLines, materialId, expectedText) => {
  expect(balanceLine(otherLines, buildLine(materialId, 1), OPTIONS)).toEqual(
    matchFailure(expectedText),
  );
});
