import type { UnknownAction } from '@reduxjs/toolkit';
import { useCallback } from 'react';

import { commitChange } from '@/state/commitChange';
import { draftRestored, lineDeleted } from '@/state/draftSlice';
import { playHapticFeedback } from '@/state/hapticsThunks';
import { useAppStore } from '@/state/hooks';
import { showToast } from '@/ui/toast';

type DraftAction = UnknownAction & { payload: unknown };

/**
 * Returns a function that dispatches a change to the draft and offers Undo. The offer ends with
 * the next change, which restoring the earlier draft would discard.
 */
export function useUndoableChange(): (action: DraftAction, message: string) => void {
  const store = useAppStore();
  return useCallback(
    (action, message) => {
      const previousDraft = store.getState().draft;
      const result = store.dispatch(commitChange(action));

      const changedDraft = store.getState().draft;
      const hideToast = showToast({
        // The draft keeps a change whose write failed, so Undo is offered then too.
        ...(result.isOk ? { message } : { message: result.message, tone: 'error' }),
        action: { label: 'Undo', onPress: () => store.dispatch(draftRestored(previousDraft)) },
      });
      const unsubscribe = store.subscribe(() => {
        if (store.getState().draft === changedDraft) return;
        unsubscribe();
        hideToast();
      });
    },
    [store],
  );
}

export function useDeleteLine(): (lineId: string, name: string) => void {
  const store = useAppStore();
  const applyUndoableChange = useUndoableChange();
  return useCallback(
    (lineId, name) => {
      store.dispatch(playHapticFeedback('delete'));
      applyUndoableChange(lineDeleted(lineId), `Deleted “${name}”`);
    },
    [store, applyUndoableChange],
  );
}
