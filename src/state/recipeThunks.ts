// Each thunk writes recipes before draft, so an interrupted save never marks an unsaved mix saved.
import { nanoid } from '@reduxjs/toolkit';

import { createRecipe, createRecipeCopyName, type RecipeText } from '@/lib/recipes';
import type { Result } from '@/lib/result';
import type { Recipe } from '@/lib/schemas';

import { commitChange } from './commitChange';
import { recipeLoaded, sourceRecipeDeleted } from './draftSlice';
import { recipeDeleted, recipeSaved } from './recipesSlice';
import { selectRecipe } from './selectors';
import type { AppThunk } from './store';

/** Saves the draft over existingRecipe, or as a new recipe. */
export function saveDraftAsRecipe(
  text: RecipeText,
  existingRecipe?: Recipe,
): AppThunk<Result<Recipe>> {
  return (dispatch, getState) => {
    const { draft, settings } = getState();
    const now = new Date().toISOString();
    const identity = {
      id: existingRecipe?.id ?? nanoid(),
      name: text.name,
      notes: text.notes,
      createdAt: existingRecipe?.createdAt ?? now,
      updatedAt: now,
    };
    const result = dispatch(
      commitChange(recipeSaved(createRecipe(identity, draft.lines, settings))),
    );
    if (result.isOk) dispatch(recipeLoaded(result.value));
    return result;
  };
}

export function updateRecipeText(recipe: Recipe, text: RecipeText): AppThunk<Result<Recipe>> {
  return commitChange(recipeSaved({ ...recipe, ...text, updatedAt: new Date().toISOString() }));
}

export function duplicateRecipe(recipe: Recipe): AppThunk<Result<Recipe>> {
  return (dispatch, getState) => {
    const now = new Date().toISOString();
    const name = createRecipeCopyName(recipe.name, getState().recipes);
    const copy = { ...recipe, id: nanoid(), name, createdAt: now, updatedAt: now };
    return dispatch(commitChange(recipeSaved(copy)));
  };
}

export function deleteRecipe(recipeId: string): AppThunk<Result<string>> {
  return (dispatch, getState) => {
    const result = dispatch(commitChange(recipeDeleted(recipeId)));
    if (result.isOk && getState().draft.sourceRecipeId === recipeId)
      dispatch(sourceRecipeDeleted());
    return result;
  };
}

/** Takes an id, because the prompt before a load may have just saved over this recipe. */
export function loadRecipe(recipeId: string): AppThunk {
  return (dispatch, getState) => {
    const recipe = selectRecipe(getState(), recipeId);
    if (recipe) dispatch(recipeLoaded(recipe));
  };
}
