// Carbon, nitrogen and water of a mix. Nitrogen % is on a dry basis, so water is excluded first.
import {
  calculatePct,
  convertPctToFraction,
  type Decimal,
  reducePrecision,
  sumDecimals,
  ZERO,
} from './decimal';
import type { MixLine, MixOptions, MixStatus } from './schemas';
import { getMixStatus, type Band } from './status';
import { getGramsPerUnit } from './units';

export const MOISTURE_PCT_BAND: Band = { min: 60, max: 85 };
export const TARGET_MOISTURE_PCT = 70;

/** The fields of a MixLine that a calculation reads. */
export type Portion = Pick<MixLine, 'materialSnapshot' | 'amount' | 'unit' | 'moisturePctOverride'>;

/** Masses in grams. An inert line has grams only. */
export interface LineMasses {
  grams: Decimal;
  dryGrams: Decimal;
  carbonGrams: Decimal;
  nitrogenGrams: Decimal;
}

export interface MeasuredLine<Line extends Portion = MixLine> extends LineMasses {
  line: Line;
}

export interface ElementTotals {
  totalC: Decimal;
  totalN: Decimal;
}

export interface Balance extends ElementTotals {
  ratio: Decimal | null;
  status: MixStatus;
}

export interface MixTotals<Line extends Portion = MixLine> extends Balance {
  measuredLines: MeasuredLine<Line>[];
  totalGrams: Decimal;
  totalDryGrams: Decimal;
  /** null when the water setting is off, or a line's moisture is unknown, or all lines are inert. */
  moisturePct: Decimal | null;
  /** null with moisturePct, and 0 for a mix that is moist enough. */
  waterToAddGrams: Decimal | null;
}

export function getLineMoisturePct(line: Portion): number | null {
  return line.moisturePctOverride ?? line.materialSnapshot.moisturePct;
}

/** True when the line's moisture matters but is unknown. */
export function isCountedAsDry(line: Portion, options: MixOptions): boolean {
  return (
    options.isMoistureDensityEnabled &&
    !line.materialSnapshot.isInert &&
    getLineMoisturePct(line) === null
  );
}

export function calculateLineMasses(line: Portion, options: MixOptions): LineMasses {
  const material = line.materialSnapshot;
  const grams = getGramsPerUnit(line.unit, material, options).times(line.amount);
  if (material.isInert) return { grams, dryGrams: ZERO, carbonGrams: ZERO, nitrogenGrams: ZERO };

  const moisturePct = options.isMoistureDensityEnabled ? getLineMoisturePct(line) : null;
  const dryGrams = moisturePct
    ? grams.minus(grams.times(convertPctToFraction(moisturePct)))
    : grams;
  const nitrogenGrams = dryGrams.times(convertPctToFraction(material.nitrogenPct));
  return { grams, dryGrams, nitrogenGrams, carbonGrams: nitrogenGrams.times(material.cnRatio) };
}

function calculateBalance(totalC: Decimal, totalN: Decimal, targetRatio: number): Balance {
  const ratio = totalN.isZero() ? null : reducePrecision(totalC.dividedBy(totalN));
  return { totalC, totalN, ratio, status: getMixStatus(ratio, targetRatio) };
}

function calculateWater(
  organicLines: MeasuredLine<Portion>[],
  totalDryGrams: Decimal,
  options: MixOptions,
): Pick<MixTotals, 'moisturePct' | 'waterToAddGrams'> {
  const isMoistureKnown =
    options.isMoistureDensityEnabled &&
    organicLines.length > 0 &&
    !organicLines.some(({ line }) => isCountedAsDry(line, options));
  if (!isMoistureKnown) return { moisturePct: null, waterToAddGrams: null };

  const wetGrams = sumDecimals(organicLines.map(({ grams }) => grams));
  const moisturePct = calculatePct(wetGrams.minus(totalDryGrams), wetGrams);
  const waterToAddGrams = moisturePct.lessThan(MOISTURE_PCT_BAND.min)
    ? totalDryGrams.dividedBy(convertPctToFraction(100 - TARGET_MOISTURE_PCT)).minus(wetGrams)
    : ZERO;
  return { moisturePct, waterToAddGrams };
}

export function measureLine<Line extends Portion>(
  line: Line,
  options: MixOptions,
): MeasuredLine<Line> {
  return { line, ...calculateLineMasses(line, options) };
}

export function calculateMixTotals<Line extends Portion>(
  lines: readonly Line[],
  options: MixOptions,
): MixTotals<Line> {
  return sumMeasuredLines(
    lines.map((line) => measureLine(line, options)),
    options,
  );
}

export function sumMeasuredLines<Line extends Portion>(
  measuredLines: MeasuredLine<Line>[],
  options: MixOptions,
): MixTotals<Line> {
  const organicLines = measuredLines.filter(({ line }) => !line.materialSnapshot.isInert);
  const totalDryGrams = sumDecimals(organicLines.map(({ dryGrams }) => dryGrams));
  const totalC = sumDecimals(organicLines.map(({ carbonGrams }) => carbonGrams));
  const totalN = sumDecimals(organicLines.map(({ nitrogenGrams }) => nitrogenGrams));
  return {
    measuredLines,
    totalGrams: sumDecimals(measuredLines.map(({ grams }) => grams)),
    totalDryGrams,
    ...calculateBalance(totalC, totalN, options.targetRatio),
    ...calculateWater(organicLines, totalDryGrams, options),
  };
}

/** Returns the balance after adding portion to totals, without visiting the other lines. */
export function calculateBalanceWith(
  totals: ElementTotals,
  portion: Portion,
  options: MixOptions,
): Balance {
  const { carbonGrams, nitrogenGrams } = calculateLineMasses(portion, options);
  return calculateBalance(
    totals.totalC.plus(carbonGrams),
    totals.totalN.plus(nitrogenGrams),
    options.targetRatio,
  );
}
