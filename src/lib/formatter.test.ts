import { FORMATTER } from '../../test/logicHelpers';
import { Decimal } from './decimal';
import { Formatter } from './formatter';

it.each([
  [41.95, '42.0'],
  [41.949, '41.9'],
  [1.005 * 10, '10.1'],
  [null, '—'],
])('rounds the ratio %p half up to %s', (ratio, expected) => {
  expect(FORMATTER.formatRatio(ratio)).toBe(expected);
});

it("uses the locale's decimal mark and no grouping", () => {
  const formatter = new Formatter(',', 'g');
  expect(formatter.formatAmount(12_345.678, 'g')).toBe('12345,678 g');
  expect(formatter.formatRatio(42)).toBe('42,0');
});

it.each([
  [1, 'cup', '1 cup'],
  [1.5, 'cup', '1.5 cups'],
  [1, 'l', '1 L'],
  [0.001, 'kg', '0.001 kg'],
])('formats the amount %d %s as %s', (amount, unit, expected) => {
  expect(FORMATTER.formatAmount(amount, unit)).toBe(expected);
});

it.each([
  [null, ''],
  [0, '0'],
  [0.078, '0.078'],
])('prefills a field for %p with %p', (value, expected) => {
  expect(FORMATTER.formatFieldValue(value)).toBe(expected);
});

it.each([
  [0, '0%'],
  [0.49, '<1%'],
  [0.5, '1%'],
  [null, '—'],
])('formats the percentage %p as %s', (pct, expected) => {
  expect(FORMATTER.formatPct(pct === null ? null : new Decimal(pct))).toBe(expected);
});

it.each([
  [0, '0.0 g'],
  [0.049, '<0.1 g'],
  [0.05, '0.1 g'],
  [11.25, '11.3 g'],
  [250_000, '250000.0 g'],
])('formats %d g of an element as %s', (grams, expected) => {
  expect(FORMATTER.formatElementGrams(new Decimal(grams))).toBe(expected);
});

it.each([
  [99_999.9, '99999.9 g'],
  [99_999.96, '100.0 kg'],
  [100_000, '100.0 kg'],
])('shortens %d g of an element to %s', (grams, expected) => {
  expect(FORMATTER.formatShortElementGrams(new Decimal(grams))).toBe(expected);
});

it.each([
  [0.004, 'g', '<0.01 g'],
  [0.256, 'g', '0.26 g'],
  [999, 'cup', '999 g'],
  [1645.8, 'g', '1.6 kg'],
  [283.495, 'lb', '10 oz'],
  [907.184, 'oz', '2 lb'],
])('formats the weight %d g for default unit %s as %s', (grams, defaultUnit, expected) => {
  expect(new Formatter('.', defaultUnit).formatWeight(new Decimal(grams))).toBe(expected);
});

it.each([
  [0.4, 'g', '<1 mL'],
  [250, 'g', '250 mL'],
  [999.6, 'l', '1.0 L'],
  [1000, 'oz', '4.2 cups'],
  [10_000, 'gal', '2.6 gal'],
  [10_000, 'cup', '42.3 cups'],
])('formats %d g of water for default unit %s as %s', (grams, defaultUnit, expected) => {
  expect(new Formatter('.', defaultUnit).formatWater(new Decimal(grams))).toBe(expected);
});
