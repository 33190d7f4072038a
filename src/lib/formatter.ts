// Display text for numbers: rounded half up, with the locale's decimal mark and no grouping, so
// that every displayed amount parses back to itself.
import { reducePrecision, type Decimal, type Numeric } from './decimal';
import type { Unit } from './schemas';
import { CUPS_PER_UNIT, GRAMS_PER_UNIT, isUsCustomaryUnit, UNIT_SYMBOLS } from './units';

export const NO_VALUE = '—';

export class Formatter {
  constructor(
    private readonly decimalMark: string,
    /** Selects metric or US units for weights and volumes that the app calculates. */
    readonly defaultUnit: Unit,
  ) {}

  formatFixed(value: Numeric, decimalPlaces: number): string {
    return reducePrecision(value).toFixed(decimalPlaces).replace('.', this.decimalMark);
  }

  /** Like formatFixed, without trailing zeros. */
  formatNumber(value: Numeric, maxDecimalPlaces = 3): string {
    const roundedValue = reducePrecision(value).toDecimalPlaces(maxDecimalPlaces);
    return roundedValue.toFixed().replace('.', this.decimalMark);
  }

  /** Returns the text of an optional number field. */
  formatFieldValue(value: number | null): string {
    return value === null ? '' : this.formatNumber(value);
  }

  formatRatio(ratio: Numeric | null): string {
    return ratio === null ? NO_VALUE : this.formatFixed(ratio, 1);
  }

  formatAmount(amount: Numeric, unit: Unit): string {
    return this.appendUnit(this.formatNumber(amount), unit);
  }

  /** Formats a calculated amount with the few digits that someone would measure. */
  formatApproximateAmount(amount: Decimal, unit: Unit): string {
    if (amount.lessThan(0.01)) return `<${this.formatAmount(0.01, unit)}`;
    return this.appendUnit(this.formatNumber(amount, amount.lessThan(1) ? 2 : 1), unit);
  }

  formatPct(pct: Decimal | null): string {
    if (pct === null) return NO_VALUE;
    return pct.greaterThan(0) && pct.lessThan(0.5) ? '<1%' : `${this.formatFixed(pct, 0)}%`;
  }

  /** Formats a mass of carbon or nitrogen. */
  formatElementGrams(grams: Decimal): string {
    return grams.greaterThan(0) && grams.lessThan(0.05)
      ? `<${this.formatFixed(0.1, 1)} g`
      : `${this.formatFixed(grams, 1)} g`;
  }

  /** Like formatElementGrams, in kg from 100,000 g. */
  formatShortElementGrams(grams: Decimal): string {
    return reducePrecision(grams).toDecimalPlaces(1).lessThan(100_000)
      ? this.formatElementGrams(grams)
      : `${this.formatFixed(grams.dividedBy(1000), 1)} kg`;
  }

  formatWeight(grams: Decimal): string {
    const [smallUnit, largeUnit] = isUsCustomaryUnit(this.defaultUnit)
      ? (['oz', 'lb'] as const)
      : (['g', 'kg'] as const);
    const unit = grams.lessThan(GRAMS_PER_UNIT[largeUnit]) ? smallUnit : largeUnit;
    return this.formatApproximateAmount(grams.dividedBy(GRAMS_PER_UNIT[unit]), unit);
  }

  formatVolume(cups: Decimal): string {
    if (this.defaultUnit !== 'cup' && !isUsCustomaryUnit(this.defaultUnit)) {
      return this.formatLitres(cups.dividedBy(CUPS_PER_UNIT.l));
    }
    const unit = this.defaultUnit === 'cup' || cups.lessThan(CUPS_PER_UNIT.gal) ? 'cup' : 'gal';
    return this.formatApproximateAmount(cups.dividedBy(CUPS_PER_UNIT[unit]), unit);
  }

  formatWater(grams: Decimal): string {
    return this.formatVolume(grams.dividedBy(1000).times(CUPS_PER_UNIT.l));
  }

  private formatLitres(litres: Decimal): string {
    const millilitres = reducePrecision(litres.times(1000)).round();
    if (millilitres.isZero()) return '<1 mL';
    return millilitres.lessThan(1000)
      ? `${millilitres.toFixed()} mL`
      : `${this.formatFixed(litres, 1)} L`;
  }

  private appendUnit(numberText: string, unit: Unit): string {
    return `${numberText} ${unit === 'cup' && numberText === '1' ? 'cup' : UNIT_SYMBOLS[unit]}`;
  }
}
