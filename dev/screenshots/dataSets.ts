// The two sets of data that every state is captured with.
import { MAX_NOTE_LENGTH } from '@/lib/limits';
import type { CustomMaterial, DraftMix, Recipe } from '@/lib/schemas';

import { buildCustomMaterial, buildDraft, buildRecipe } from '../builders';
import { SAMPLE_MATERIAL, SAMPLE_RECIPES, TOO_GREEN_MIX, WEEKLY_FEED_RECIPE } from '../sampleData';

export interface DataSet {
  /** A too-green mix. */
  draft: DraftMix;
  material: CustomMaterial;
  /** Includes recipe. */
  recipes: Recipe[];
  /** Has the id "weekly". */
  recipe: Recipe;
  amountText: string;
}

const LONGEST_MATERIAL = buildCustomMaterial({
  id: 'custom-duck',
  name: 'Wholesale mushroom warehouse sweepings W',
  category: 'additive',
  cnRatio: 10.25,
  nitrogenPct: 9.755,
  gramsPerCup: 1000,
  cautions: ['ammonia', 'overheating', 'salinity'],
});

const LARGEST_DRAFT = buildDraft(
  [LONGEST_MATERIAL, 99999.999, 'gal'],
  ['f-kitchen-scraps', 100000, 'kg'],
  ['b-cardboard-soaked', 0.001, 'cup'],
  ['m-limestone', 99999.999, 'lb'],
);

const LONGEST_RECIPE = buildRecipe(
  'Wednesday morning warehouse windrow mix for the western bays',
  LARGEST_DRAFT.lines,
  {
    id: 'weekly',
    notes: 'Turn the pile, check its heat and wet it down. '.repeat(50).slice(0, MAX_NOTE_LENGTH),
    updatedAt: '2026-12-28T12:00:00.000Z',
  },
);

export const DATA_SETS = {
  ordinary: {
    draft: buildDraft(...TOO_GREEN_MIX),
    material: SAMPLE_MATERIAL,
    recipes: SAMPLE_RECIPES,
    recipe: WEEKLY_FEED_RECIPE,
    amountText: '243',
  },
  extreme: {
    draft: LARGEST_DRAFT,
    material: LONGEST_MATERIAL,
    recipes: [LONGEST_RECIPE],
    recipe: LONGEST_RECIPE,
    amountText: '99999.999',
  },
} satisfies Record<string, DataSet>;
