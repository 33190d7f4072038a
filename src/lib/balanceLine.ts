// Solves one line's amount, up or down, for the target ratio.
import { describeUnfitAmount, fitAmount, type LineAmount } from './fitAmount';
import { calculateHintGrams } from './hint';
import { getMaterialTag } from './materials';
import { createFailure, createSuccess, type Result } from './result';
import type { MixOptions } from './schemas';
import { calculateBalanceWith, getLineMoisturePct, type Balance, type Portion } from './totals';

const MAX_DISTANCE_FROM_TARGET = 0.5;

function describeUnsolvableLine(otherLines: Balance, line: Portion, targetRatio: number): string {
  if (getMaterialTag(line.materialSnapshot) === 'neutral') {
    return 'Minerals and inert materials cannot balance a mix. Use bedding or food.';
  }
  if (otherLines.ratio === null) {
    return 'On its own, this material has the same ratio at any amount. Add another one first.';
  }
  if (otherLines.ratio.equals(targetRatio)) {
    return `The rest of the mix is already at ${targetRatio}, so there is nothing to balance.`;
  }
  const [side, remedy] = otherLines.ratio.lessThan(targetRatio)
    ? ['green', 'browner']
    : ['brown', 'greener'];
  return `No amount reaches ${targetRatio}: the rest of the mix is on the ${side} side, and it takes a material ${remedy} than ${targetRatio} to offset that.`;
}

/** otherLines is the balance of the mix without line. */
export function balanceLine(
  otherLines: Balance,
  line: Portion,
  options: MixOptions,
): Result<LineAmount> {
  const material = { ...line.materialSnapshot, moisturePct: getLineMoisturePct(line) };
  const grams = calculateHintGrams(otherLines, material, options);
  if (!grams) return createFailure(describeUnsolvableLine(otherLines, line, options.targetRatio));

  const lineAmount = fitAmount(grams, line, options, 4);
  if (!lineAmount) return createFailure(describeUnfitAmount(grams, line));

  const { totalC, totalN } = calculateBalanceWith(otherLines, { ...line, ...lineAmount }, options);
  const distance = totalC.dividedBy(totalN).minus(options.targetRatio).abs();
  return distance.greaterThan(MAX_DISTANCE_FROM_TARGET)
    ? createFailure('The amount needed is too small to weigh. Scale the batch up first.')
    : createSuccess(lineAmount);
}
