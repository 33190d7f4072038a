import { reducePrecision } from './decimal';
import { MAX_RECIPE_NAME_LENGTH } from './limits';
import { createFailure, type Result } from './result';
import type { MixLine, MixOptions, Recipe } from './schemas';
import { createUniqueName, getNameKey, getSearchKey, getSearchTerms, parseName } from './text';
import { calculateMixTotals } from './totals';

export type RecipeText = Pick<Recipe, 'name' | 'notes'>;
type RecipeIdentity = RecipeText & Pick<Recipe, 'id' | 'createdAt' | 'updatedAt'>;

function pickMixOptions(source: MixOptions): MixOptions {
  const { targetRatio, cupGrams, isMoistureDensityEnabled } = source;
  return { targetRatio, cupGrams, isMoistureDensityEnabled };
}

export function createRecipe(
  identity: RecipeIdentity,
  lines: MixLine[],
  options: MixOptions,
): Recipe {
  const totals = calculateMixTotals(lines, options);
  return {
    id: identity.id,
    name: identity.name,
    lines,
    totalC: reducePrecision(totals.totalC).toNumber(),
    totalN: reducePrecision(totals.totalN).toNumber(),
    ratio: totals.ratio?.toNumber() ?? null,
    status: totals.status,
    ...pickMixOptions(options),
    notes: identity.notes,
    createdAt: identity.createdAt,
    updatedAt: identity.updatedAt,
  };
}

/** The recipe with ownRecipeId may keep its name. */
export function parseRecipeName(
  text: string,
  recipes: readonly Recipe[],
  ownRecipeId: string | null,
): Result<string> {
  const nameKey = getNameKey(text);
  const isUsed = recipes.some(({ id, name }) => id !== ownRecipeId && getNameKey(name) === nameKey);
  return isUsed ? createFailure('Name already used.') : parseName(text, MAX_RECIPE_NAME_LENGTH);
}

export function createRecipeCopyName(name: string, recipes: readonly Recipe[]): string {
  const usedNameKeys = new Set(recipes.map((recipe) => getNameKey(recipe.name)));
  return createUniqueName(name, 'copy', MAX_RECIPE_NAME_LENGTH, usedNameKeys);
}

export function sortRecipesByNewest(recipes: readonly Recipe[]): Recipe[] {
  return recipes
    .map((recipe) => ({ recipe, time: Date.parse(recipe.updatedAt) }))
    .reverse()
    .sort((first, second) => second.time - first.time)
    .map(({ recipe }) => recipe);
}

// Names repeat across recipes and keystrokes, and normalizing one is slow.
const searchKeysByName = new Map<string, string>();

function includesTerm(name: string, term: string): boolean {
  if (!searchKeysByName.has(name)) searchKeysByName.set(name, getSearchKey(name));
  return searchKeysByName.get(name)!.includes(term);
}

/** Matches recipe names and material names. */
export function searchRecipes(recipes: readonly Recipe[], query: string): Recipe[] {
  const terms = getSearchTerms(query);
  return recipes.filter(({ name, lines }) =>
    terms.every(
      (term) =>
        includesTerm(name, term) ||
        lines.some((line) => includesTerm(line.materialSnapshot.name, term)),
    ),
  );
}

/** Names each option that recipe was saved with and that differs from currentOptions. */
export function listOptionDifferences(recipe: Recipe, currentOptions: MixOptions): string[] {
  return [
    recipe.targetRatio !== currentOptions.targetRatio && `a target of ${recipe.targetRatio}`,
    recipe.cupGrams !== currentOptions.cupGrams && 'another cup weight',
    recipe.isMoistureDensityEnabled !== currentOptions.isMoistureDensityEnabled &&
      `“Allow for water and bulk” ${recipe.isMoistureDensityEnabled ? 'on' : 'off'}`,
  ].filter((difference) => difference !== false);
}
