import { GERMAN_LOCALE, US_LOCALE } from '../../test/fakes';
import { matchFailure, unwrapResult } from '../../test/logicHelpers';
import { CN_RATIO_RANGE, MOISTURE_PCT_RANGE, TARGET_RATIO_RANGE } from './limits';
import { parseAmount, parseNumber, parseOptionalNumber } from './parseNumber';

describe.each([
  ['English', US_LOCALE],
  ['German', GERMAN_LOCALE],
  ['French', { decimalMark: ',', groupingMark: '\u202f' }],
  ['Arabic', { decimalMark: '٫', groupingMark: '٬' }],
])('an amount in %s', (_language, locale) => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 1.5 ', 1.5],
    ['١٫٥', 1.5],
    ['۱٫۵', 1.5],
    ['１．５', 1.5],
    ['\u200f1.5', 1.5],
    ['.5', 0.5],
    ['5.', 5],
    ['0,125', 0.125],
    ['0.125', 0.125],
    ['1234,567', 1234.567],
    ['0.001', 0.001],
    ['100000', 100_000],
  ])('parses "%s" as %d', (text, expected) => {
    expect(unwrapResult(parseAmount(text, locale))).toBe(expected);
  });

  it.each([
    ['1/2', 'fraction'],
    ['½', 'fraction'],
    ['1 000', 'spaces'],
    ['1,000.5', 'thousands separators'],
    ['1e3', 'digits only'],
    ['0x10', 'digits only'],
    ['NaN', 'digits only'],
    ['.', 'digits only'],
    ['-5', 'minus sign'],
    ['0', 'more than 0'],
    ['1.2345', '3 decimal places'],
    ['100001', '100000 or less'],
    ['', 'Enter a number'],
  ])('rejects "%s" and names the cause, "%s"', (text, expectedText) => {
    expect(parseAmount(text, locale)).toEqual(matchFailure(expectedText));
  });
});

describe('a mark before exactly three digits', () => {
  it.each([
    ['1,250', '1250 or 1.25?', US_LOCALE],
    ['100,000', '100000 or 100?', US_LOCALE],
    ['１，２５０', '1250 or 1.25?', US_LOCALE],
    ['1.000', '1000 or 1?', GERMAN_LOCALE],
    ['1.125', '1125 or 1,125?', GERMAN_LOCALE],
  ])('is ambiguous as the grouping mark in "%s"', (text, expectedText, locale) => {
    expect(parseAmount(text, locale)).toEqual(matchFailure(expectedText));
  });

  it.each([
    ['1.250', US_LOCALE],
    ['1,250', GERMAN_LOCALE],
    ['1,250', { decimalMark: ',', groupingMark: ',' }],
  ])('is accepted as the decimal mark in "%s"', (text, locale) => {
    expect(unwrapResult(parseAmount(text, locale))).toBe(1.25);
  });
});

describe("a field's own range", () => {
  it("states its minimum with the locale's decimal mark", () => {
    expect(parseNumber('0,4', CN_RATIO_RANGE, GERMAN_LOCALE)).toEqual(matchFailure('0,5 or more'));
  });

  it('may include 0', () => {
    expect(unwrapResult(parseOptionalNumber('0', MOISTURE_PCT_RANGE, US_LOCALE))).toBe(0);
  });

  it('may require an integer', () => {
    expect(parseNumber('42.5', TARGET_RATIO_RANGE, US_LOCALE)).toEqual(
      matchFailure('whole number'),
    );
  });
});

it('parses a blank optional field as null', () => {
  expect(unwrapResult(parseOptionalNumber(' ', MOISTURE_PCT_RANGE, US_LOCALE))).toBeNull();
});
