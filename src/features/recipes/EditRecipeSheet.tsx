import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import type { RecipeText } from '@/lib/recipes';
import type { Recipe } from '@/lib/schemas';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { updateRecipeText } from '@/state/recipeThunks';
import { selectRecipe } from '@/state/selectors';
import { Button } from '@/ui/Button';
import { ModalSheet } from '@/ui/ModalSheet';
import { TextField } from '@/ui/TextField';
import { useSheet } from '@/ui/useSheet';

import { useRecipeForm } from './useRecipeForm';

function RecipeTextEditor({
  recipe,
  field,
}: {
  recipe: Recipe;
  field: keyof RecipeText;
}): ReactNode {
  const dispatch = useAppDispatch();
  const form = useRecipeForm(recipe);
  const sheet = useSheet({ hasUnsavedEdits: form.hasEdits });

  function handleSave(): void {
    if (!form.hasEdits) {
      sheet.finish();
      return;
    }
    const text = form.validateText(recipe.id);
    if (text) sheet.submit(() => dispatch(updateRecipeText(recipe, text)));
  }

  return (
    <ModalSheet
      controller={sheet}
      title={field === 'name' ? 'Rename recipe' : 'Edit notes'}
      footer={<Button label="Save" variant="primary" onPress={handleSave} />}
    >
      {field === 'name' ? (
        <TextField {...form.nameField} autoFocus onSubmitEditing={handleSave} />
      ) : (
        <TextField {...form.notesField} autoFocus />
      )}
    </ModalSheet>
  );
}

/** Edits a saved recipe's name or notes. */
export function EditRecipeSheet(): ReactNode {
  const { id, field } = useLocalSearchParams<{ id: string; field: keyof RecipeText }>();
  const recipe = useAppSelector((state) => selectRecipe(state, id));
  return recipe ? <RecipeTextEditor recipe={recipe} field={field} /> : <Redirect href="/recipes" />;
}
