import type { Decimal } from './decimal';
import { describeUnfitAmount, fitAmount } from './fitAmount';
import { createFailure, createSuccess, type Result } from './result';
import type { MixLine, MixOptions } from './schemas';
import { calculateMixTotals, type MixTotals } from './totals';

const MAX_RATIO_DRIFT = 0.1;
/** Short amounts are tried first, and longer ones when rounding would move the ratio. */
const SIGNIFICANT_DIGIT_STEPS = [4, 7];

function scaleLines(
  totals: MixTotals,
  factor: Decimal,
  options: MixOptions,
  significantDigits: number,
): Result<MixLine[]> {
  const scaledLines: MixLine[] = [];
  for (const { line, grams } of totals.measuredLines) {
    const scaledGrams = grams.times(factor);
    const lineAmount = fitAmount(scaledGrams, line, options, significantDigits);
    if (!lineAmount) return createFailure(describeUnfitAmount(scaledGrams, line));
    scaledLines.push({ ...line, ...lineAmount });
  }
  return createSuccess(scaledLines);
}

function hasSameBalance(original: MixTotals, scaled: MixTotals): boolean {
  const drift = scaled.ratio && original.ratio?.minus(scaled.ratio).abs();
  return !drift?.greaterThan(MAX_RATIO_DRIFT);
}

/** Multiplies every line by factor and returns the totals of the scaled lines. */
export function scaleMix(
  totals: MixTotals,
  factor: Decimal,
  options: MixOptions,
): Result<MixTotals> {
  let fallback: Result<MixTotals> = createFailure(
    'At that size the amounts are too small to keep the ratio. Choose a larger batch.',
  );
  for (const significantDigits of SIGNIFICANT_DIGIT_STEPS) {
    const scaledLines = scaleLines(totals, factor, options, significantDigits);
    if (!scaledLines.isOk) return scaledLines;
    const scaledTotals = calculateMixTotals(scaledLines.value, options);
    if (!hasSameBalance(totals, scaledTotals)) continue;
    // A mix on a band limit can change status through rounding, which more digits may avoid.
    if (scaledTotals.status === totals.status) return createSuccess(scaledTotals);
    fallback = createSuccess(scaledTotals);
  }
  return fallback;
}
