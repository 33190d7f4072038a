// The mixes that the guides quote, calculated by the same code as the calculator's.
import { Decimal } from '@/lib/decimal';
import { createHint, createHintCandidate, type Hint } from '@/lib/hint';
import { getBuiltInMaterial } from '@/lib/library';
import { addLine } from '@/lib/mixLines';
import type { Result } from '@/lib/result';
import { scaleMix } from '@/lib/scaleMix';
import type { MixOptions, Unit } from '@/lib/schemas';
import { calculateMixTotals, type MixTotals } from '@/lib/totals';
import { isUsCustomaryUnit } from '@/lib/units';

const EXAMPLE_GREEN_ID = 'f-kitchen-scraps';
export const EXAMPLE_BROWN_ID = 'b-cardboard';

function getValueOrThrow<Value>(result: Result<Value>): Value {
  if (!result.isOk) throw new Error(`Guide example failed: ${result.message}`);
  return result.value;
}

/** A mix of one material, in a round amount of defaultUnit's measurement system. */
export function calculateSingleMaterialMix(
  materialId: string,
  options: MixOptions,
  defaultUnit: Unit,
): MixTotals {
  const candidate = createHintCandidate(getBuiltInMaterial(materialId));
  const unit = isUsCustomaryUnit(defaultUnit) ? 'lb' : 'kg';
  return calculateMixTotals(addLine([], { ...candidate, amount: 1, unit }, materialId), options);
}

/** Throws when materialId cannot bring totals to options.targetRatio. */
export function getExampleHint(totals: MixTotals, materialId: string, options: MixOptions): Hint {
  const hint = createHint(totals, createHintCandidate(getBuiltInMaterial(materialId)), options);
  if (hint) return hint;
  throw new Error(`materialId "${materialId}" cannot reach targetRatio ${options.targetRatio}`);
}

export interface GuideExample {
  /** Kitchen scraps alone. */
  scraps: MixTotals;
  /** The cardboard that brings scraps to the target. */
  hint: Hint;
  /** scraps with hint added. */
  balanced: MixTotals;
}

export function calculateGuideExample(options: MixOptions, defaultUnit: Unit): GuideExample {
  const scraps = calculateSingleMaterialMix(EXAMPLE_GREEN_ID, options, defaultUnit);
  const hint = getExampleHint(scraps, EXAMPLE_BROWN_ID, options);
  const lines = addLine(
    scraps.measuredLines.map(({ line }) => line),
    { ...hint, ...getValueOrThrow(hint.roundedAmount) },
    hint.materialId,
  );
  return { scraps, hint, balanced: calculateMixTotals(lines, options) };
}

export function scaleExample(totals: MixTotals, factor: number, options: MixOptions): MixTotals {
  return getValueOrThrow(scaleMix(totals, new Decimal(factor), options));
}
