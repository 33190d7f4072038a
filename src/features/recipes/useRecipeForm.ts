import { useState } from 'react';

import { parseRecipeName, type RecipeText } from '@/lib/recipes';
import { getFailureMessage } from '@/lib/result';
import { parseNote } from '@/lib/text';
import { useAppStore } from '@/state/hooks';
import type { TextFieldProps } from '@/ui/TextField';

export interface RecipeForm {
  nameField: TextFieldProps;
  notesField: TextFieldProps;
  hasEdits: boolean;
  /** Returns the trimmed text, or displays the errors and returns null. */
  validateText: (ownRecipeId: string | null) => RecipeText | null;
}

export function useRecipeForm(initialText: RecipeText): RecipeForm {
  const store = useAppStore();
  const [name, setName] = useState(initialText.name);
  const [notes, setNotes] = useState(initialText.notes);
  const [nameError, setNameError] = useState<string | null>(null);
  const parsedNotes = parseNote(notes);

  function handleNameChange(text: string): void {
    setName(text);
    setNameError(null);
  }

  function validateText(ownRecipeId: string | null): RecipeText | null {
    const parsedName = parseRecipeName(name, store.getState().recipes, ownRecipeId);
    setNameError(getFailureMessage(parsedName));
    return parsedName.isOk && parsedNotes.isOk
      ? { name: parsedName.value, notes: parsedNotes.value }
      : null;
  }

  return {
    nameField: {
      label: 'Recipe name',
      placeholder: 'Such as “Weekly feed”',
      returnKeyType: 'done',
      value: name,
      onChangeText: handleNameChange,
      errorMessage: nameError,
    },
    notesField: {
      label: 'Notes',
      placeholder: 'Optional: which bin, how often, what worked',
      multiline: true,
      value: notes,
      onChangeText: setNotes,
      errorMessage: getFailureMessage(parsedNotes),
    },
    hasEdits: name !== initialText.name || notes !== initialText.notes,
    validateText,
  };
}
