// How much of a material brings a mix to the target ratio, and which materials to suggest.
import { hasAlwaysHighCaution } from './cautions';
import { reducePrecision, type Decimal } from './decimal';
import type { Formatter } from './formatter';
import { getBuiltInMaterial } from './library';
import { AMOUNT_RANGE } from './limits';
import { createSnapshot, getMaterialTag, type Material } from './materials';
import { createFailure, createSuccess, type Result } from './result';
import type { Category, MaterialSnapshot, MixLine, MixOptions, Unit } from './schemas';
import { calculateLineMasses, type Balance, type MixTotals } from './totals';
import { getGramsPerUnit, isVolumeUnit } from './units';

export type HintDirection = 'browns' | 'greens';

export interface HintAmount {
  amount: number;
  unit: 'g' | 'kg';
}

export type HintCandidate = Pick<MixLine, 'materialId' | 'materialSnapshot'>;

export interface Hint extends HintCandidate {
  grams: Decimal;
  /** Fails when grams is too small or too large to add. */
  roundedAmount: Result<HintAmount>;
}

const SUGGESTION_COUNT = 3;
const MIN_DISTANCE_FROM_TARGET = 5;
const MIN_HINT_GRAMS = 0.1;

const SUGGESTED_CATEGORIES: Record<HintDirection, readonly Category[]> = {
  browns: ['bedding', 'garden'],
  greens: ['food', 'garden'],
};

/** The last two greens serve a target of 25, which excludes the defaults with C:N 20. */
const DEFAULT_MATERIAL_IDS: Record<HintDirection, readonly string[]> = {
  browns: ['b-cardboard', 'b-newspaper', 'b-egg-cartons'],
  greens: [
    'f-vegetable-scraps',
    'f-kitchen-scraps',
    'f-coffee-grounds',
    'f-tea-leaves',
    'f-lettuce',
  ],
};

/** Returns null when the mix has no ratio, or its displayed ratio equals targetRatio. */
export function getHintDirection(ratio: Decimal | null, targetRatio: number): HintDirection | null {
  if (ratio === null || ratio.toDecimalPlaces(1).equals(targetRatio)) return null;
  return ratio.lessThan(targetRatio) ? 'browns' : 'greens';
}

/** True when material is not neutral and lies strictly on the other side of targetRatio. */
export function canReachTarget(
  ratio: Decimal | null,
  material: MaterialSnapshot,
  targetRatio: number,
): boolean {
  if (ratio === null || getMaterialTag(material) === 'neutral') return false;
  return ratio.comparedTo(targetRatio) * (material.cnRatio - targetRatio) < 0;
}

/** Returns null when material.cnRatio cannot move the mix to options.targetRatio. */
export function calculateHintGrams(
  totals: Balance,
  material: MaterialSnapshot,
  options: MixOptions,
): Decimal | null {
  if (!canReachTarget(totals.ratio, material, options.targetRatio)) return null;
  const oneGram = calculateLineMasses(
    { materialSnapshot: material, amount: 1, unit: 'g', moisturePctOverride: null },
    options,
  );
  const carbonDeficit = totals.totalN.times(options.targetRatio).minus(totals.totalC);
  const carbonSurplusPerGram = oneGram.carbonGrams.minus(
    oneGram.nitrogenGrams.times(options.targetRatio),
  );
  return reducePrecision(carbonDeficit.dividedBy(carbonSurplusPerGram));
}

function getHintUnit(grams: Decimal): HintAmount['unit'] {
  return grams.greaterThan(AMOUNT_RANGE.max) ? 'kg' : 'g';
}

/** Rounds grams to 4 significant digits and at most 3 decimal places. */
export function roundHintGrams(grams: Decimal): Result<HintAmount> {
  if (grams.lessThan(MIN_HINT_GRAMS)) {
    return createFailure('The amount needed is too small to weigh. A pinch will do.');
  }
  const unit = getHintUnit(grams);
  const amount = unit === 'kg' ? grams.dividedBy(1000) : grams;
  if (amount.greaterThan(AMOUNT_RANGE.max)) {
    return createFailure('It would take over 100 tonnes. Try another material or a smaller mix.');
  }
  const roundedAmount = amount.lessThan(1)
    ? amount.toDecimalPlaces(AMOUNT_RANGE.decimalPlaces)
    : amount.toSignificantDigits(4);
  return createSuccess({ amount: roundedAmount.toNumber(), unit });
}

export function createHintCandidate(material: Material): HintCandidate {
  return { materialId: material.id, materialSnapshot: createSnapshot(material) };
}

export function createHint(
  totals: Balance,
  { materialId, materialSnapshot }: HintCandidate,
  options: MixOptions,
): Hint | null {
  const grams = calculateHintGrams(totals, materialSnapshot, options);
  return grams && { materialId, materialSnapshot, grams, roundedAmount: roundHintGrams(grams) };
}

/** Formats the hint as a volume, and in the default unit when that is another unit of weight. */
export function listHintEquivalents(
  hint: Hint,
  options: MixOptions,
  formatter: Formatter,
): string[] {
  const convertTo = (unit: Unit): Decimal =>
    hint.grams.dividedBy(getGramsPerUnit(unit, hint.materialSnapshot, options));
  const { defaultUnit } = formatter;
  const volume = formatter.formatVolume(convertTo('cup'));
  const isShownInDefaultUnit = defaultUnit === 'g' || defaultUnit === getHintUnit(hint.grams);
  return isVolumeUnit(defaultUnit) || isShownInDefaultUnit
    ? [volume]
    : [formatter.formatApproximateAmount(convertTo(defaultUnit), defaultUnit), volume];
}

function isSuitableSuggestion(
  material: MaterialSnapshot,
  direction: HintDirection,
  targetRatio: number,
): boolean {
  return (
    SUGGESTED_CATEGORIES[direction].includes(material.category) &&
    Math.abs(material.cnRatio - targetRatio) > MIN_DISTANCE_FROM_TARGET &&
    !hasAlwaysHighCaution(material)
  );
}

/** Suggests materials already in the mix, then recentMaterials, then the defaults. */
export function suggestHints(
  totals: MixTotals,
  recentMaterials: readonly Material[],
  options: MixOptions,
): Hint[] {
  const direction = getHintDirection(totals.ratio, options.targetRatio);
  if (direction === null) return [];

  const defaultMaterials = DEFAULT_MATERIAL_IDS[direction].map(getBuiltInMaterial);
  const candidates = [
    ...totals.measuredLines.map(({ line }) => line),
    ...[...recentMaterials, ...defaultMaterials].map(createHintCandidate),
  ].filter(({ materialSnapshot }) =>
    isSuitableSuggestion(materialSnapshot, direction, options.targetRatio),
  );

  const hints: Hint[] = [];
  for (const candidate of candidates) {
    if (hints.some(({ materialId }) => materialId === candidate.materialId)) continue;
    const hint = createHint(totals, candidate, options);
    if (hint) hints.push(hint);
    if (hints.length === SUGGESTION_COUNT) break;
  }
  return hints;
}
