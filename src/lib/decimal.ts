import DecimalJs from 'decimal.js';

export const Decimal = DecimalJs.clone({ precision: 64, rounding: DecimalJs.ROUND_HALF_UP });
// eslint-disable-next-line @typescript-eslint/no-redeclare -- the instance type of the cloned class
export type Decimal = DecimalJs;
export type Numeric = Decimal | number;

export const ZERO = new Decimal(0);
const ONE_PERCENT = new Decimal('0.01');

/**
 * Rounds value to 14 significant digits, for comparison and display. A stored 45 / cnRatio is an
 * inexact double, whose error would otherwise move an exact band limit to the wrong side.
 */
export function reducePrecision(value: Numeric): Decimal {
  return new Decimal(value).toSignificantDigits(14);
}

export function convertPctToFraction(pct: Numeric): Decimal {
  return ONE_PERCENT.times(pct);
}

/** Returns part as a percentage of whole, or 0 when whole is 0. */
export function calculatePct(part: Decimal, whole: Decimal): Decimal {
  return whole.isZero() ? ZERO : reducePrecision(part.times(100).dividedBy(whole));
}

export function sumDecimals(values: readonly Decimal[]): Decimal {
  return values.reduce((sum, value) => sum.plus(value), ZERO);
}
