import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { Recipe } from '@/lib/schemas';

import { upsertRecord } from './records';
import { writeFailed } from './storageStatusSlice';

export const recipesSlice = createSlice({
  name: 'recipes',
  initialState: [] as Recipe[],
  reducers: {
    recipeSaved: (recipes, action: PayloadAction<Recipe>) =>
      upsertRecord(original(recipes), action.payload),
    recipeDeleted: (recipes, action: PayloadAction<string>) =>
      original(recipes).filter(({ id }) => id !== action.payload),
    recipesRestored: (recipes, action: PayloadAction<Recipe[]>) =>
      original(recipes).concat(action.payload),
    recipesCleared: () => [],
  },
  extraReducers: (builder) => {
    builder.addCase(writeFailed, (recipes, { payload }) =>
      payload.key === 'recipes' ? payload.previousCollections.recipes : recipes,
    );
  },
});

export const { recipeSaved, recipeDeleted, recipesRestored, recipesCleared } = recipesSlice.actions;
