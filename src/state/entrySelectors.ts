import { createSnapshot, type Material } from '@/lib/materials';
import { validateAddition, type LineAddition } from '@/lib/mixLines';
import { parseAmount, type NumberLocale } from '@/lib/parseNumber';
import type { Result } from '@/lib/result';
import type { Unit } from '@/lib/schemas';
import { calculateBalanceWith, type Balance } from '@/lib/totals';

import {
  createAppSelector,
  selectLines,
  selectMaterial,
  selectMixOptions,
  selectMixTotals,
} from './selectors';
import type { RootState } from './store';

export type GuideStep = 'selectMaterial' | 'enterAmount' | 'add';

export function selectEntryMaterial(state: RootState): Material | undefined {
  return selectMaterial(state, state.entry.materialId);
}

export function selectEntryUnit(state: RootState): Unit {
  return state.entry.unit ?? state.entry.lastUnit ?? state.settings.defaultUnit;
}

/** Returns null while the entry is incomplete and has no error. */
export const selectEntryAddition = createAppSelector(
  [
    selectEntryMaterial,
    selectEntryUnit,
    selectLines,
    (state) => state.entry.amountText,
    (_state, locale: NumberLocale) => locale,
  ],
  (material, unit, lines, amountText, locale): Result<LineAddition> | null => {
    if (amountText.trim() === '') return null;
    const amount = parseAmount(amountText, locale);
    if (!amount.isOk) return amount;
    if (!material) return null;
    return validateAddition(lines, {
      materialId: material.id,
      materialSnapshot: createSnapshot(material),
      amount: amount.value,
      unit,
    });
  },
);

/** The balance of the mix with the entry added, or null while the entry cannot be added. */
export const selectEntryPreview = createAppSelector(
  [selectEntryAddition, selectMixTotals, selectMixOptions],
  (addition, totals, options): Balance | null =>
    addition?.isOk
      ? calculateBalanceWith(totals, { ...addition.value, moisturePctOverride: null }, options)
      : null,
);

export function selectGuideStep(state: RootState, locale: NumberLocale): GuideStep | null {
  if (!state.settings.guideEnabled) return null;
  if (!selectEntryMaterial(state)) return 'selectMaterial';
  return selectEntryAddition(state, locale)?.isOk ? 'add' : 'enterAmount';
}
