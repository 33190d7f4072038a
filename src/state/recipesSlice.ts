import { createCollectionSlice } from './createCollectionSlice';

export const recipesSlice = createCollectionSlice('recipes');

export const {
  recordSaved: recipeSaved,
  recordDeleted: recipeDeleted,
  recordsRestored: recipesRestored,
  recordsCleared: recipesCleared,
} = recipesSlice.actions;
