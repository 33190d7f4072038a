import * as fc from 'fast-check';

import { balanceLine } from '@/lib/balanceLine';
import { Decimal } from '@/lib/decimal';
import { parseAmount } from '@/lib/parseNumber';
import { scaleMix } from '@/lib/scaleMix';
import { calculateMixTotals } from '@/lib/totals';

import { US_LOCALE } from '../fakes';
import { amountArbitrary, linesArbitrary, optionsArbitrary, RUN_PARAMETERS } from './arbitraries';

const factorArbitrary = fc
  .tuple(amountArbitrary, amountArbitrary)
  .map(([dividend, divisor]) => new Decimal(dividend).dividedBy(divisor));

function expectValidAmount(amount: number) {
  expect(parseAmount(String(amount), US_LOCALE)).toEqual({ isOk: true, value: amount });
}

describe('scaling', () => {
  it('keeps the ratio within 0.1 and every amount valid, or explains', () => {
    fc.assert(
      fc.property(linesArbitrary, factorArbitrary, optionsArbitrary, (lines, factor, options) => {
        const totals = calculateMixTotals(lines, options);
        const result = scaleMix(totals, factor, options);
        if (!result.isOk) {
          expect(result.message).toMatch(/100 tonnes|thousandth of a gram|too small/);
          return;
        }
        const scaledLines = result.value.measuredLines.map(({ line }) => line);
        expect(scaledLines.map(({ id }) => id)).toEqual(lines.map(({ id }) => id));
        scaledLines.forEach(({ amount }) => expectValidAmount(amount));
        const { ratio } = calculateMixTotals(scaledLines, options);
        expect(Math.abs(Number(ratio) - Number(totals.ratio))).toBeLessThanOrEqual(0.1);
      }),
      RUN_PARAMETERS,
    );
  });

  it('reaches the scaled weight whenever every line comes to between 100 g and 100 tonnes', () => {
    fc.assert(
      fc.property(linesArbitrary, factorArbitrary, optionsArbitrary, (lines, factor, options) => {
        const totals = calculateMixTotals(lines, options);
        const scaledGrams = totals.measuredLines.map(({ grams }) => grams.times(factor).toNumber());
        fc.pre(scaledGrams.every((grams) => grams >= 100 && grams <= 1e8));
        const result = scaleMix(totals, factor, options);
        expect(result).toMatchObject({ isOk: true });
        const relativeError = result.value.totalGrams
          .dividedBy(totals.totalGrams.times(factor))
          .minus(1);
        expect(Math.abs(relativeError.toNumber())).toBeLessThanOrEqual(0.0005);
      }),
      RUN_PARAMETERS,
    );
  });
});

it('balances a line to the target, or explains when no measurable amount can', () => {
  fc.assert(
    fc.property(linesArbitrary, optionsArbitrary, ([line, ...otherLines], options) => {
      const otherTotals = calculateMixTotals(otherLines, options);
      const result = balanceLine(otherTotals, line, options);
      const { cnRatio, category, isInert } = line.materialSnapshot;
      const isSolvable =
        !isInert &&
        category !== 'mineral' &&
        otherTotals.ratio !== null &&
        (otherTotals.ratio.toNumber() - options.targetRatio) * (cnRatio - options.targetRatio) < 0;
      if (!result.isOk) {
        expect(result.message).toMatch(
          isSolvable
            ? /100 tonnes|thousandth of a gram|too small/
            : /cannot balance|On its own|already at|No amount/,
        );
        return;
      }
      expectValidAmount(result.value.amount);
      const { ratio } = calculateMixTotals([...otherLines, { ...line, ...result.value }], options);
      expect(Math.abs(ratio.toNumber() - options.targetRatio)).toBeLessThanOrEqual(0.5);
    }),
    RUN_PARAMETERS,
  );
});
