// Expresses a calculated weight as an amount and unit that a line can store.
import { Decimal } from './decimal';
import { AMOUNT_RANGE } from './limits';
import type { MixLine, MixOptions, Unit } from './schemas';
import type { Portion } from './totals';
import { getGramsPerUnit } from './units';

export type LineAmount = Pick<MixLine, 'amount' | 'unit'>;

/** Units to try for a line, in order: its own, the rest of its system, then metric weights. */
const CANDIDATE_UNITS: Record<Unit, readonly Unit[]> = {
  g: ['g', 'kg'],
  kg: ['kg', 'g'],
  oz: ['oz', 'lb', 'g', 'kg'],
  lb: ['lb', 'oz', 'g', 'kg'],
  cup: ['cup', 'gal', 'g', 'kg'],
  l: ['l', 'g', 'kg'],
  gal: ['gal', 'cup', 'g', 'kg'],
};

/**
 * Returns grams in the first unit that holds it to significantDigits, or else in the finest metric
 * unit whose range includes it. Returns null when there is none.
 */
export function fitAmount(
  grams: Decimal,
  line: Portion,
  options: MixOptions,
  significantDigits: number,
): LineAmount | null {
  const relativeTolerance = new Decimal(`5e-${significantDigits}`);
  const fallbackUnit = grams.greaterThan(AMOUNT_RANGE.max) ? 'kg' : 'g';
  let fallback: LineAmount | null = null;
  for (const unit of CANDIDATE_UNITS[line.unit]) {
    const exactAmount = grams.dividedBy(getGramsPerUnit(unit, line.materialSnapshot, options));
    const decimalPlaces = Math.max(1, significantDigits - 1 - exactAmount.e);
    const amount = exactAmount.toDecimalPlaces(Math.min(decimalPlaces, AMOUNT_RANGE.decimalPlaces));
    if (amount.isZero() || amount.greaterThan(AMOUNT_RANGE.max)) continue;

    const lineAmount = { amount: amount.toNumber(), unit };
    if (amount.minus(exactAmount).abs().lte(exactAmount.times(relativeTolerance)))
      return lineAmount;
    if (unit === fallbackUnit) fallback = lineAmount;
  }
  return fallback;
}

export function describeUnfitAmount(grams: Decimal, line: Portion): string {
  const limit = grams.lessThan(1) ? 'under a thousandth of a gram' : 'over 100 tonnes';
  return `“${line.materialSnapshot.name}” would come to ${limit}.`;
}
