import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Result } from '@/lib/result';

import { navigateBack } from './navigateBack';

export interface SheetController {
  /** Closes the sheet, after a confirmation when it has unsaved edits. */
  requestClose: () => void;
  /** Closes the sheet without a confirmation. Only the first call navigates. */
  finish: (navigate?: () => void) => void;
  /**
   * Runs operation, unless the sheet is already closing. Success closes the sheet through
   * onSuccess, which must navigate. Failure is displayed in the sheet.
   */
  submit: <Value>(operation: () => Result<Value>, onSuccess?: (value: Value) => void) => void;
  errorMessage: string | null;
  /** Set while the confirmation for unsaved edits is open. */
  discardPrompt: { confirm: () => void; cancel: () => void } | null;
}

export function useSheet({ hasUnsavedEdits = false } = {}): SheetController {
  const navigation = useNavigation();
  const isFinished = useRef(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  // Dispatching the same action object again passes this guard.
  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    if (isFinished.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  const finish = useCallback((navigate: () => void = navigateBack) => {
    if (isFinished.current) return;
    isFinished.current = true;
    Keyboard.dismiss();
    navigate();
  }, []);

  return {
    finish,
    errorMessage,
    requestClose: () => (hasUnsavedEdits ? navigateBack() : finish()),
    submit: (operation, onSuccess = navigateBack) => {
      if (isFinished.current) return;
      const result = operation();
      if (result.isOk) finish(() => onSuccess(result.value));
      else setErrorMessage(result.message);
    },
    discardPrompt: blockedAction && {
      confirm: () => finish(() => navigation.dispatch(blockedAction)),
      cancel: () => setBlockedAction(null),
    },
  };
}
