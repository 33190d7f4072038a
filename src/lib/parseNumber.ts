// One syntax for every number field. Both "." and "," are decimal marks in every locale, because
// a phone's keypad does not always match its locale.
import { Decimal } from './decimal';
import { AMOUNT_RANGE, type NumberRange } from './limits';
import { createFailure, createSuccess, type Result } from './result';
import { formatCount } from './text';

export interface NumberLocale {
  decimalMark: string;
  groupingMark: string;
}

/** Code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai and full-width digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
const DECIMAL_MARKS = /[.,\u066b]/g;

function convertToLatinDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Converts digits and full-width punctuation to ASCII, and removes direction marks. */
function convertToLatinText(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/\uff0c/g, ',')
    .replace(/\uff0e/g, '.')
    .replace(/\D/g, convertToLatinDigit)
    .trim();
}

function describeAmbiguousGrouping(text: string, locale: NumberLocale): string | null {
  const [, whole, mark, thousands] = /^([1-9]\d{0,2})([.,])(\d{3})$/.exec(text) ?? [];
  if (mark !== locale.groupingMark || mark === locale.decimalMark) return null;
  const decimalReading = String(Number(`${whole}.${thousands}`)).replace('.', locale.decimalMark);
  return `Do you mean ${whole}${thousands} or ${decimalReading}? Type one of those.`;
}

function describeSyntaxError(text: string, locale: NumberLocale): string {
  if (text === '') return 'Enter a number.';
  if (/^[-\u2212\u2013]/.test(text)) return 'Leave out the minus sign.';
  if (/[/\u2044\u00bc-\u00be\u2150-\u215e]/.test(text)) {
    return `Type a fraction as a decimal, such as 0${locale.decimalMark}5.`;
  }
  if (/^[\d.\s'\u2019\u066c]+$/.test(text) && /\d/.test(text)) {
    return 'Leave out spaces and thousands separators.';
  }
  return `Use digits only, such as 250 or 1${locale.decimalMark}5. No letters or symbols.`;
}

function describeRangeError(
  value: Decimal,
  range: NumberRange,
  locale: NumberLocale,
): string | null {
  if (value.isZero() && range.min > 0) return 'Enter more than 0.';
  if (value.decimalPlaces() > range.decimalPlaces) {
    return range.decimalPlaces === 0
      ? 'Enter a whole number.'
      : `Use at most ${formatCount(range.decimalPlaces, 'decimal place')}.`;
  }
  if (value.greaterThan(range.max)) return `Enter ${range.max} or less.`;
  if (value.lessThan(range.min)) {
    return `Enter ${String(range.min).replace('.', locale.decimalMark)} or more.`;
  }
  return null;
}

export function parseNumber(
  text: string,
  range: NumberRange,
  locale: NumberLocale,
): Result<number> {
  const latinText = convertToLatinText(text);
  const ambiguityMessage = describeAmbiguousGrouping(latinText, locale);
  if (ambiguityMessage) return createFailure(ambiguityMessage);

  const dotText = latinText.replace(DECIMAL_MARKS, '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(dotText)) {
    return createFailure(describeSyntaxError(dotText, locale));
  }

  const value = new Decimal(dotText);
  const rangeMessage = describeRangeError(value, range, locale);
  return rangeMessage ? createFailure(rangeMessage) : createSuccess(value.toNumber());
}

/** Parses an empty text to null. */
export function parseOptionalNumber(
  text: string,
  range: NumberRange,
  locale: NumberLocale,
): Result<number | null> {
  return text.trim() === '' ? createSuccess(null) : parseNumber(text, range, locale);
}

export function parseAmount(text: string, locale: NumberLocale): Result<number> {
  return parseNumber(text, AMOUNT_RANGE, locale);
}
