import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';

import { getMixAdvice } from '@/lib/advice';
import { Formatter } from '@/lib/formatter';
import { BUILT_IN_MATERIALS } from '@/lib/library';
import type { Material } from '@/lib/materials';
import { createMaterialIndex } from '@/lib/materialSearch';
import type { NumberLocale } from '@/lib/parseNumber';
import { sortRecipesByNewest } from '@/lib/recipes';
import type { MixLine, MixOptions, Recipe, Unit } from '@/lib/schemas';
import { calculateMixTotals } from '@/lib/totals';

import type { RootState } from './store';

/** createSelector with a cache of one result, so results for earlier inputs are released. */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  argsMemoize: lruMemoize,
}).withTypes<RootState>();

export const selectLines = (state: RootState): MixLine[] => state.draft.lines;
const selectRecipes = (state: RootState): Recipe[] => state.recipes;

export const selectFormatter = createAppSelector(
  [(state) => state.settings.defaultUnit, (_state, locale: NumberLocale) => locale.decimalMark],
  (defaultUnit, decimalMark) => new Formatter(decimalMark, defaultUnit),
);

export const selectMixOptions = createAppSelector(
  [
    (state) => state.settings.targetRatio,
    (state) => state.settings.cupGrams,
    (state) => state.settings.isMoistureDensityEnabled,
  ],
  (targetRatio, cupGrams, isMoistureDensityEnabled): MixOptions => ({
    targetRatio,
    cupGrams,
    isMoistureDensityEnabled,
  }),
);

export const selectMixTotals = createAppSelector(
  [selectLines, selectMixOptions],
  (lines, options) => calculateMixTotals(lines, options),
);

export const selectMixAdvice = createAppSelector(
  [selectMixTotals, selectMixOptions, selectFormatter],
  getMixAdvice,
);

const selectAllMaterials = createAppSelector(
  [(state) => state.materials],
  (customMaterials): Material[] => [...BUILT_IN_MATERIALS, ...customMaterials],
);

export const selectMaterialsById = createAppSelector(
  [selectAllMaterials],
  (materials): ReadonlyMap<string, Material> =>
    new Map(materials.map((material) => [material.id, material])),
);

export const selectMaterialIndex = createAppSelector([selectAllMaterials], createMaterialIndex);

export function selectMaterial(state: RootState, materialId: string | null): Material | undefined {
  return materialId === null ? undefined : selectMaterialsById(state).get(materialId);
}

export const selectRecentMaterials = createAppSelector(
  [(state) => state.recentMaterials, selectMaterialsById],
  (recentMaterials, materialsById) =>
    recentMaterials.flatMap(({ id }) => materialsById.get(id) ?? []),
);

export function selectLastUnit(state: RootState, materialId: string): Unit | null {
  return state.recentMaterials.find(({ id }) => id === materialId)?.unit ?? null;
}

export const selectSortedRecipes = createAppSelector([selectRecipes], sortRecipesByNewest);

export function selectRecipe(state: RootState, recipeId: string): Recipe | undefined {
  return state.recipes.find(({ id }) => id === recipeId);
}

export const selectSourceRecipe = createAppSelector(
  [selectRecipes, (state) => state.draft.sourceRecipeId],
  (recipes, sourceRecipeId) => recipes.find(({ id }) => id === sourceRecipeId),
);

/** True when leaving the draft would lose lines that no recipe holds. */
export function selectIsDraftUnsaved(state: RootState): boolean {
  return state.draft.lines.length > 0 && (state.draft.dirty || !selectSourceRecipe(state));
}
