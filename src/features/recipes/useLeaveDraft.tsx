import { useState, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { saveDraftAsRecipe } from '@/state/recipeThunks';
import { selectIsDraftUnsaved, selectSourceRecipe } from '@/state/selectors';
import { Dialog } from '@/ui/Dialog';
import { showToast } from '@/ui/toast';

type LeaveReason = 'clear' | 'close' | 'replace';

const CONFIRMATIONS: Record<LeaveReason, { title: string; label: string }> = {
  clear: { title: 'Clear this mix?', label: 'Clear' },
  close: { title: 'Close this mix?', label: 'Close mix' },
  replace: { title: 'Replace your current mix?', label: 'Replace' },
};

interface LeaveDraft {
  /** Calls onLeave, after a prompt when the reason is "clear" or the mix is unsaved. */
  requestLeave: () => void;
  /** Render this wherever the hook is used. */
  prompt: ReactNode;
}

export function useLeaveDraft(reason: LeaveReason, onLeave: () => void): LeaveDraft {
  const dispatch = useAppDispatch();
  const sourceRecipe = useAppSelector(selectSourceRecipe);
  const isUnsaved = useAppSelector(selectIsDraftUnsaved);
  const [isPromptOpen, setIsPromptOpen] = useState(false);
  const closePrompt = (): void => setIsPromptOpen(false);

  function requestLeave(): void {
    if (isUnsaved || reason === 'clear') setIsPromptOpen(true);
    else onLeave();
  }

  function renderPrompt(): ReactNode {
    if (sourceRecipe && isUnsaved) {
      const saveAndLeave = (): void => {
        if (!dispatch(saveDraftAsRecipe(sourceRecipe, sourceRecipe)).isOk) return;
        showToast({ message: `Saved “${sourceRecipe.name}”` });
        onLeave();
      };
      return (
        <Dialog
          title="Save your changes?"
          message={`The mix in the calculator has changes that are not saved to “${sourceRecipe.name}”.`}
          actions={[
            { label: 'Save', variant: 'primary', onPress: saveAndLeave },
            { label: 'Discard', variant: 'danger', onPress: onLeave },
          ]}
          onClose={closePrompt}
        />
      );
    }
    const { title, label } = CONFIRMATIONS[reason];
    return (
      <Dialog
        title={title}
        message={
          isUnsaved
            ? 'The mix in the calculator is not saved as a recipe, so it will be lost.'
            : 'The saved recipe stays as it is.'
        }
        actions={[{ label, variant: 'danger', onPress: onLeave }]}
        onClose={closePrompt}
      />
    );
  }

  return { requestLeave, prompt: isPromptOpen && renderPrompt() };
}
