import { validateAddition, type LineAddition } from '@/lib/mixLines';
import type { Result } from '@/lib/result';

import { lineAdded, lineMoved } from './draftSlice';
import { selectEntryAddition } from './entrySelectors';
import { entryCleared, materialChosen } from './entrySlice';
import { playHapticFeedback } from './hapticsThunks';
import { materialUsed } from './recentMaterialsSlice';
import { selectLastUnit } from './selectors';
import type { AppThunk } from './store';

export function chooseMaterial(materialId: string): AppThunk {
  return (dispatch, getState) => {
    const lastUnit = selectLastUnit(getState(), materialId);
    dispatch(materialChosen({ materialId, lastUnit }));
  };
}

export function addToMix(addition: LineAddition): AppThunk<Result<LineAddition>> {
  return (dispatch, getState) => {
    const result = validateAddition(getState().draft.lines, addition);
    if (result.isOk) {
      dispatch(lineAdded(addition));
      dispatch(playHapticFeedback('add'));
    }
    return result;
  };
}

/** A hint is always in grams or kilograms, so its unit does not replace the material's last unit. */
export function addHintToMix(addition: LineAddition): AppThunk<Result<LineAddition>> {
  return (dispatch, getState) => {
    const result = dispatch(addToMix(addition));
    const unit = selectLastUnit(getState(), addition.materialId) ?? getState().settings.defaultUnit;
    if (result.isOk) dispatch(materialUsed({ id: addition.materialId, unit }));
    return result;
  };
}

/** Reads the entry from the store and clears it, so a second call adds nothing. */
export function submitEntry(): AppThunk {
  return (dispatch, getState, { locale }) => {
    const addition = selectEntryAddition(getState(), locale);
    if (!addition?.isOk) return;
    dispatch(entryCleared());
    dispatch(addToMix(addition.value));
    dispatch(materialUsed({ id: addition.value.materialId, unit: addition.value.unit }));
  };
}

/** Does nothing when the line would leave the list. */
export function moveLineBy(lineId: string, step: -1 | 1): AppThunk {
  return (dispatch, getState) => {
    const { lines } = getState().draft;
    const fromIndex = lines.findIndex(({ id }) => id === lineId);
    const toIndex = fromIndex + step;
    if (lines[fromIndex] && lines[toIndex]) dispatch(lineMoved({ fromIndex, toIndex }));
  };
}
