import { randomUUID } from 'node:crypto';

import { buildCustomMaterial, buildLines, buildRecipe } from '../../../dev/builders';
import type { CustomMaterial, Recipe } from '../schemas';
import { formatRecordCounts, planRestore, type Collections } from './restorePlan';

const MATERIAL = buildCustomMaterial({ id: 'duck', name: 'Duck' });
const EDITED_MATERIAL = { ...MATERIAL, cnRatio: 60 };
const RECIPE = buildRecipe('Bin A', buildLines([MATERIAL, 100], ['b-coir', 50]));
const EDITED_RECIPE = { ...RECIPE, notes: 'Edited' };

function collect(materials: CustomMaterial[] = [], recipes: Recipe[] = []): Collections {
  return { materials, recipes };
}

function createPlan(backup: Collections, stored = collect()) {
  return planRestore(backup, stored, randomUUID);
}

it('adds every record unchanged to an empty install', () => {
  expect(createPlan(collect([MATERIAL], [RECIPE]))).toEqual({
    materials: [MATERIAL],
    recipes: [RECIPE],
    skippedCount: 0,
    changedNames: [],
  });
});

it('skips identical records', () => {
  const collections = collect([MATERIAL], [RECIPE]);
  expect(createPlan(collections, collections)).toMatchObject({ ...collect(), skippedCount: 2 });
});

it('skips a record that differs only in id, timestamps and property order', () => {
  const reordered = Object.fromEntries(Object.entries(RECIPE).reverse()) as Recipe;
  const stored = { ...reordered, id: 'other', updatedAt: '2028-01-01T00:00:00.000Z' };
  expect(createPlan(collect([], [RECIPE]), collect([], [stored])).recipes).toEqual([]);
});

it.each(['Bin B', 'Bin (restored)'])('adds a recipe that is stored only as %j', (name) => {
  const stored = { ...RECIPE, id: 'other', name };
  expect(createPlan(collect([], [RECIPE]), collect([], [stored])).recipes).toEqual([RECIPE]);
});

it('keeps both versions of a recipe that differs', () => {
  const plan = createPlan(collect([], [RECIPE]), collect([], [EDITED_RECIPE]));
  expect(plan.recipes).toMatchObject([{ name: 'Bin A (restored)', notes: '' }]);
  expect(plan.recipes[0].id).not.toBe(RECIPE.id);
  expect(plan.changedNames).toEqual(['Bin A (restored)']);
});

it('resolves a name clash that differs in case, without taking a later name in the backup', () => {
  const laterRecipe = { ...RECIPE, id: 'later', name: 'Bin A (restored)' };
  const stored = { ...EDITED_RECIPE, id: 'other', name: 'bin a' };
  const plan = createPlan(collect([], [RECIPE, laterRecipe]), collect([], [stored]));
  expect(plan.recipes.map(({ name }) => name)).toEqual(['Bin A (restored 2)', 'Bin A (restored)']);
});

it('resolves a clash between recipe names within the backup', () => {
  const plan = createPlan(collect([], [RECIPE, { ...EDITED_RECIPE, id: 'other' }]));
  expect(plan.recipes.map(({ name }) => name)).toEqual(['Bin A', 'Bin A (restored)']);
});

it('points restored lines at the new id of a material that differs', () => {
  const plan = createPlan(collect([MATERIAL], [RECIPE]), collect([EDITED_MATERIAL]));
  const [{ id, name }] = plan.materials;
  expect(name).toBe('Duck (restored)');
  expect(id).not.toBe('duck');
  expect(plan.recipes[0].lines.map((line) => line.materialId)).toEqual([id, 'b-coir']);
});

it('points restored lines at an identical material that has another id', () => {
  const plan = createPlan(collect([MATERIAL], [RECIPE]), collect([{ ...MATERIAL, id: 'other' }]));
  expect(plan.recipes[0].lines[0].materialId).toBe('other');
});

it('prefers the same id among identical materials', () => {
  const stored = collect([{ ...MATERIAL, id: 'other' }, MATERIAL]);
  expect(createPlan(collect([MATERIAL], [RECIPE]), stored).recipes).toEqual([RECIPE]);
});

it('skips an identical recipe whose material was edited since the backup', () => {
  const plan = createPlan(collect([MATERIAL], [RECIPE]), collect([EDITED_MATERIAL], [RECIPE]));
  expect(plan.recipes).toEqual([]);
});

it('replaces an id that a built-in material has', () => {
  const plan = planRestore(collect([{ ...MATERIAL, id: 'b-coir' }]), collect(), () => 'new');
  expect(plan.materials).toEqual([{ ...MATERIAL, id: 'new' }]);
});

it('adds nothing the second time, also when a name was shortened', () => {
  const name = '🪱'.repeat(60);
  const backup = collect([MATERIAL], [{ ...RECIPE, name }]);
  const stored = collect([EDITED_MATERIAL], [{ ...EDITED_RECIPE, name }]);
  const { materials, recipes } = createPlan(backup, stored);
  expect(recipes[0].name).toBe(`${'🪱'.repeat(49)} (restored)`);

  const restored = collect([...stored.materials, ...materials], [...stored.recipes, ...recipes]);
  expect(createPlan(backup, restored)).toMatchObject({ ...collect(), skippedCount: 2 });
});

it('formatRecordCounts omits an empty collection', () => {
  expect(formatRecordCounts(collect([MATERIAL], [RECIPE, RECIPE]))).toBe(
    '2 recipes and 1 custom material',
  );
  expect(formatRecordCounts(collect())).toBe('');
});
