import * as fc from 'fast-check';

import { calculateMixTotals } from '@/lib/totals';

import { OPTIONS } from '../logicHelpers';
import {
  linesArbitrary,
  optionsArbitrary,
  permutedLinesArbitrary,
  RUN_PARAMETERS,
} from './arbitraries';

function serializeTotals(lines, options) {
  return JSON.stringify({ ...calculateMixTotals(lines, options), measuredLines: undefined });
}

it('gives the same totals, to every digit, in any line order', () => {
  fc.assert(
    fc.property(permutedLinesArbitrary, optionsArbitrary, ([lines, permutedLines], options) => {
      expect(serializeTotals(permutedLines, options)).toBe(serializeTotals(lines, options));
    }),
    RUN_PARAMETERS,
  );
});

it('keeps the ratio between the lowest and highest C:N of the organic lines', () => {
  fc.assert(
    fc.property(linesArbitrary, optionsArbitrary, (lines, options) => {
      const cnRatios = lines.flatMap(({ materialSnapshot: { isInert, cnRatio } }) =>
        isInert ? [] : cnRatio,
      );
      fc.pre(cnRatios.length > 0);
      const ratio = calculateMixTotals(lines, options).ratio?.toNumber();
      expect(ratio).toBeGreaterThanOrEqual(Math.min(...cnRatios));
      expect(ratio).toBeLessThanOrEqual(Math.max(...cnRatios));
    }),
    RUN_PARAMETERS,
  );
});

it('reaches 70 % moisture with the advised water', () => {
  fc.assert(
    fc.property(linesArbitrary, (lines) => {
      const { moisturePct, waterToAddGrams, measuredLines } = calculateMixTotals(lines, OPTIONS);
      fc.pre(moisturePct?.lessThan(60) ?? false);

      let totalGrams = waterToAddGrams.toNumber();
      let waterGrams = totalGrams;
      for (const { line, grams } of measuredLines) {
        if (line.materialSnapshot.isInert) continue;
        totalGrams += grams.toNumber();
        waterGrams +=
          (grams.toNumber() * (line.moisturePctOverride ?? line.materialSnapshot.moisturePct)) /
          100;
      }
      expect(waterGrams / totalGrams).toBeCloseTo(0.7, 9);
    }),
    RUN_PARAMETERS,
  );
});
