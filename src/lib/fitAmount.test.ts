import { buildLine, OPTIONS } from '../../test/logicHelpers';
import { Decimal } from './decimal';
import { fitAmount } from './fitAmount';

function fitCardboard(grams, unit, significantDigits = 4) {
  return fitAmount(
    new Decimal(grams),
    buildLine('b-cardboard', 1, unit),
    OPTIONS,
    significantDigits,
  );
}

it.each([
  [1500, 'kg', 1.5, 'kg'],
  [247.6321, 'g', 247.6, 'g'],
  [12_345.678, 'g', 12_345.7, 'g'],
  [28, 'cup', 2, 'cup'],
  [250_000, 'g', 250, 'kg'],
  [12.34, 'kg', 12.34, 'g'],
  [2.83495, 'lb', 0.1, 'oz'],
  [2_240_000, 'cup', 10_000, 'gal'],
  [1.4, 'gal', 0.1, 'cup'],
  [0.0014, 'oz', 0.001, 'g'],
])('fits %d g for a line in %s as %d %s', (grams, lineUnit, amount, unit) => {
  expect(fitCardboard(grams, lineUnit)).toEqual({ amount, unit });
});

it('accepts kilograms at lower precision when grams are out of range', () => {
  expect(fitCardboard(123_456.4, 'g', 7)).toEqual({ amount: 123.456, unit: 'kg' });
});

it.each([0.0004, 100_001_000])('returns null for %d g, which no unit holds', (grams) => {
  expect(fitCardboard(grams, 'g')).toBeNull();
});
