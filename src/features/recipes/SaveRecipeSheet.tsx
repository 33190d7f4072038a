import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Recipe } from '@/lib/schemas';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { saveDraftAsRecipe } from '@/state/recipeThunks';
import { selectMixTotals, selectSourceRecipe } from '@/state/selectors';
import { Button } from '@/ui/Button';
import { ModalSheet } from '@/ui/ModalSheet';
import { navigateBack } from '@/ui/navigateBack';
import { TextField } from '@/ui/TextField';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/useSheet';

import { BalanceBar } from '../mix/BalanceBar';
import { useRecipeForm } from './useRecipeForm';

function confirmSave(recipe: Recipe): void {
  navigateBack();
  showToast({ message: `Saved “${recipe.name}”` });
}

export function SaveRecipeSheet(): ReactNode {
  const dispatch = useAppDispatch();
  const totals = useAppSelector(selectMixTotals);
  // Kept from the first render, so the buttons do not change while the sheet closes after a save.
  const [sourceRecipe] = useState(useAppSelector(selectSourceRecipe));
  const form = useRecipeForm(sourceRecipe ?? { name: '', notes: '' });
  const sheet = useSheet({ hasUnsavedEdits: form.hasEdits });
  if (totals.measuredLines.length === 0) return <Redirect href="/" />;

  function saveRecipe(existingRecipe?: Recipe): void {
    const text = form.validateText(existingRecipe?.id ?? null);
    if (text) sheet.submit(() => dispatch(saveDraftAsRecipe(text, existingRecipe)), confirmSave);
  }

  return (
    <ModalSheet
      controller={sheet}
      title="Save recipe"
      footer={
        <>
          <Button
            label={sourceRecipe ? 'Save changes' : 'Save'}
            variant="primary"
            onPress={() => saveRecipe(sourceRecipe)}
          />
          {sourceRecipe && <Button label="Save as a new recipe" onPress={() => saveRecipe()} />}
        </>
      }
    >
      <TextField {...form.nameField} autoFocus={!sourceRecipe} />
      <TextField {...form.notesField} />
      <BalanceBar name="Recipe ratio" balance={totals} />
    </ModalSheet>
  );
}
