// Decides what a restore adds. It never changes or removes a stored record.
import { BUILT_IN_MATERIALS } from '../library';
import { MAX_MATERIAL_NAME_LENGTH, MAX_RECIPE_NAME_LENGTH } from '../limits';
import type { CustomMaterial, Recipe } from '../schemas';
import { createUniqueName, formatCount, formatList, getNameKey } from '../text';
import { createRecordMatcher, RESTORED_LABEL, type NamedRecord } from './recordMatcher';

export interface Collections {
  materials: CustomMaterial[];
  recipes: Recipe[];
}

/** materials and recipes are the records to append. */
export interface RestorePlan extends Collections {
  /** Records that are already stored. */
  skippedCount: number;
  /** The new name of each added record whose name was in use. */
  changedNames: string[];
}

interface MergeRules {
  maxNameLength: number;
  /** When false, records of the backup may share a name with each other. */
  isNameUnique: boolean;
  reservedIds: readonly string[];
}

interface Merge<Entry> {
  additions: Entry[];
  changedNames: string[];
  /** Maps each id in the backup to the id of that record after the restore. */
  finalIds: Map<string, string>;
}

const MATERIAL_RULES: MergeRules = {
  maxNameLength: MAX_MATERIAL_NAME_LENGTH,
  isNameUnique: false,
  reservedIds: BUILT_IN_MATERIALS.map(({ id }) => id),
};
const RECIPE_RULES: MergeRules = {
  maxNameLength: MAX_RECIPE_NAME_LENGTH,
  isNameUnique: true,
  reservedIds: [],
};

function mergeRecords<Entry extends NamedRecord>(
  backupRecords: readonly Entry[],
  storedRecords: readonly Entry[],
  { maxNameLength, isNameUnique, reservedIds }: MergeRules,
  createId: () => string,
): Merge<Entry> {
  const findMatch = createRecordMatcher(storedRecords, maxNameLength);
  const usedIds = new Set([...reservedIds, ...storedRecords.map(({ id }) => id)]);
  const usedNameKeys = new Set(storedRecords.map(({ name }) => getNameKey(name)));
  // A generated name must not take the name of a record that comes later in the backup.
  const allNameKeys = new Set([
    ...usedNameKeys,
    ...backupRecords.map(({ name }) => getNameKey(name)),
  ]);
  const merge: Merge<Entry> = { additions: [], changedNames: [], finalIds: new Map() };

  for (const record of backupRecords) {
    const match = findMatch(record);
    if (match) {
      merge.finalIds.set(record.id, match.id);
      continue;
    }
    const id = usedIds.has(record.id) ? createId() : record.id;
    const name = usedNameKeys.has(getNameKey(record.name))
      ? createUniqueName(record.name, RESTORED_LABEL, maxNameLength, allNameKeys)
      : record.name;
    allNameKeys.add(getNameKey(name));
    if (isNameUnique) usedNameKeys.add(getNameKey(name));

    merge.finalIds.set(record.id, id);
    merge.additions.push({ ...record, id, name });
    if (name !== record.name) merge.changedNames.push(name);
  }
  return merge;
}

function remapMaterialIds(recipe: Recipe, finalIds: ReadonlyMap<string, string>): Recipe {
  const lines = recipe.lines.map((line) => ({
    ...line,
    materialId: finalIds.get(line.materialId) ?? line.materialId,
  }));
  return { ...recipe, lines };
}

/** The ids in backup must be unique, and createId must return an id that no record has. */
export function planRestore(
  backup: Collections,
  stored: Collections,
  createId: () => string,
): RestorePlan {
  const materials = mergeRecords(backup.materials, stored.materials, MATERIAL_RULES, createId);
  const recipes = mergeRecords(backup.recipes, stored.recipes, RECIPE_RULES, createId);
  const addedCount = materials.additions.length + recipes.additions.length;
  return {
    materials: materials.additions,
    recipes: recipes.additions.map((recipe) => remapMaterialIds(recipe, materials.finalIds)),
    skippedCount: backup.materials.length + backup.recipes.length - addedCount,
    changedNames: [...recipes.changedNames, ...materials.changedNames],
  };
}

/** Returns text such as "2 recipes and 1 custom material", or "" when both are empty. */
export function formatRecordCounts({ materials, recipes }: Collections): string {
  return formatList(
    [
      recipes.length > 0 && formatCount(recipes.length, 'recipe'),
      materials.length > 0 && formatCount(materials.length, 'custom material'),
    ].filter((count) => count !== false),
  );
}
