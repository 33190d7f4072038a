// The text of a mix and its lines, shared by the calculator and recipe detail.
import { calculatePct, type Decimal } from './decimal';
import { NO_VALUE, type Formatter } from './formatter';
import type { MaterialSnapshot, MixOptions } from './schemas';
import { formatCount } from './text';
import { isCountedAsDry, type MeasuredLine } from './totals';
import { isVolumeUnit } from './units';

export const DELETED_MATERIAL_LABEL = '(deleted material)';
export const COUNTED_AS_DRY_LABEL = 'counted as dry';

export interface LineText {
  name: string;
  amount: string;
  /** The weight of a line that is measured by volume. */
  weight: string | null;
  details: string;
}

export function formatCnRatio(material: MaterialSnapshot, formatter: Formatter): string {
  return material.isInert ? NO_VALUE : formatter.formatNumber(material.cnRatio);
}

export function formatMixSize(
  lineCount: number,
  totalGrams: Decimal,
  formatter: Formatter,
): string {
  return `${formatCount(lineCount, 'material')} · ${formatter.formatWeight(totalGrams)}`;
}

export function getLineText(
  { line, grams }: MeasuredLine,
  totalGrams: Decimal,
  options: MixOptions,
  formatter: Formatter,
): LineText {
  const material = line.materialSnapshot;
  const overridePct =
    options.isMoistureDensityEnabled && !material.isInert ? line.moisturePctOverride : null;
  const details = [
    `C:N ${formatCnRatio(material, formatter)}`,
    `${formatter.formatPct(calculatePct(grams, totalGrams))} of mix`,
    overridePct !== null && `${formatter.formatNumber(overridePct)}% water`,
    isCountedAsDry(line, options) && COUNTED_AS_DRY_LABEL,
  ];
  return {
    name: material.name,
    amount: formatter.formatAmount(line.amount, line.unit),
    weight: isVolumeUnit(line.unit) ? formatter.formatWeight(grams) : null,
    details: details.filter(Boolean).join(' · '),
  };
}
