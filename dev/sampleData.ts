// Sample mixes and recipes, for screenshots and tests.
import type { CustomMaterial, Recipe } from '@/lib/schemas';

import { buildCustomMaterial, buildLines, buildRecipe, type LineSpec } from './builders';

/** C:N 26.6. */
export const TOO_GREEN_MIX: LineSpec[] = [
  ['f-kitchen-scraps', 1, 'kg'],
  ['f-coffee-grounds', 300],
  ['b-cardboard', 100],
];

/** C:N 42.0, with no advice. */
export const BALANCED_MIX: LineSpec[] = [
  ['f-kitchen-scraps', 1, 'kg'],
  ['f-coffee-grounds', 300],
  ['b-cardboard', 345.8],
];

export const SAMPLE_MATERIAL: CustomMaterial = buildCustomMaterial({
  id: 'custom-duck',
  category: 'additive',
  cnRatio: 19,
  nitrogenPct: 2.4,
  moisturePct: 50,
});

export const WEEKLY_FEED_RECIPE: Recipe = buildRecipe('Weekly feed', buildLines(...BALANCED_MIX), {
  id: 'weekly',
  notes: 'Bury along one side and cover with bedding.',
  updatedAt: '2027-01-11T12:00:00.000Z',
});

export const SAMPLE_RECIPES: Recipe[] = [
  buildRecipe(
    'Dairy batch',
    buildLines(
      ['a-dairy-solids', 350, 'kg'],
      ['f-kitchen-scraps', 100, 'kg'],
      ['b-cardboard', 50, 'kg'],
    ),
    { id: 'dairy', updatedAt: '2026-12-20T12:00:00.000Z' },
  ),
  buildRecipe('Starter bedding', buildLines(['b-coir-soaked', 10, 'l'], ['b-cardboard', 400]), {
    id: 'starter',
  }),
  WEEKLY_FEED_RECIPE,
];
