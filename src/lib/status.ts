import type { Decimal } from './decimal';
import type { MixStatus } from './schemas';

export interface Band {
  min: number;
  max: number;
}

export const GAUGE_RANGE: Band = { min: 10, max: 80 };

export const STATUS_LABELS: Record<MixStatus, string> = {
  empty: 'No mix yet',
  tooGreen: 'Too green',
  safe: 'Worm-safe',
  tooBrown: 'Too brown',
};

export function getSafeBand(targetRatio: number): Band {
  return { min: targetRatio - 7, max: targetRatio + 8 };
}

export function getMixStatus(ratio: Decimal | null, targetRatio: number): MixStatus {
  if (ratio === null) return 'empty';
  const band = getSafeBand(targetRatio);
  if (ratio.lessThan(band.min)) return 'tooGreen';
  return ratio.greaterThan(band.max) ? 'tooBrown' : 'safe';
}

/** A mix of inert lines has status "empty" although it has lines. */
export function getStatusLabel(status: MixStatus, lineCount: number): string {
  return status === 'empty' && lineCount > 0 ? 'Needs bedding or food' : STATUS_LABELS[status];
}

export const JUST_OUTSIDE_BAND_TEXT = 'Just outside the worm-safe band';

/** True when ratio is outside the band but displays as one of its limits. */
export function isJustOutsideBand(ratio: Decimal | null, targetRatio: number): boolean {
  return (
    ratio !== null &&
    getMixStatus(ratio, targetRatio) !== 'safe' &&
    getMixStatus(ratio.toDecimalPlaces(1), targetRatio) === 'safe'
  );
}

/** Returns the position of ratio on the gauge, clamped to 0–1. */
export function getGaugeFraction(ratio: number): number {
  const fraction = (ratio - GAUGE_RANGE.min) / (GAUGE_RANGE.max - GAUGE_RANGE.min);
  return Math.min(1, Math.max(0, fraction));
}
