import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { submitEntry } from '@/state/draftThunks';
import { selectEntryAddition } from '@/state/entrySelectors';
import { amountTyped } from '@/state/entrySlice';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { NumberField } from '@/ui/TextField';

/** The time that the picker takes to close. A field below an open sheet cannot take the focus. */
const FOCUS_DELAY_MS = 300;

/** Takes the focus whenever a material is chosen. */
export function AmountField(): ReactNode {
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const amountText = useAppSelector((state) => state.entry.amountText);
  const isInvalid = useAppSelector((state) => selectEntryAddition(state, locale)?.isOk === false);
  const choiceCount = useAppSelector((state) =>
    state.entry.materialId ? state.entry.choiceCount : null,
  );
  const inputRef = useRef<TextInput>(null);

  useEffect(() => {
    if (choiceCount === null) return undefined;
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [choiceCount]);

  return (
    <NumberField
      ref={inputRef}
      label="Amount"
      isLabelHidden
      placeholder="Amount"
      value={amountText}
      isInvalid={isInvalid}
      onChangeText={(text) => dispatch(amountTyped(text))}
      onSubmitEditing={() => dispatch(submitEntry())}
    />
  );
}
