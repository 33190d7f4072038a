import { calculatePct, Decimal, reducePrecision, sumDecimals, ZERO } from './decimal';

it('sums without binary rounding error', () => {
  expect(sumDecimals([new Decimal(0.1), new Decimal(0.2)]).toString()).toBe('0.3');
});

it('removes the error of an inexact double', () => {
  expect(reducePrecision(new Decimal(45 / 35).times(35)).toString()).toBe('45');
});

it('calculates a percentage', () => {
  expect(calculatePct(new Decimal(1), new Decimal(8)).toNumber()).toBe(12.5);
});

it('returns 0 % of a whole of 0', () => {
  expect(calculatePct(ZERO, ZERO).toNumber()).toBe(0);
});
