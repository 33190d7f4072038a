import type { Page } from '@playwright/test';

import { failStorageWrites, scrollToEnd, typeText } from '../../browser/appPage';
import { buildLines, buildRecipe } from '../../builders';
import type { AppState } from '../appState';

const DETAIL = '/recipe/weekly';

async function typeNewName(page: Page): Promise<void> {
  await typeText(page, 'Recipe name', 'Bin A');
}

export const RECIPE_STATES: AppState[] = [
  { name: 'recipes', route: '/recipes' },
  { name: 'recipes-empty', route: '/recipes', storedValues: { recipes: [] } },
  {
    name: 'recipes-no-results',
    route: '/recipes',
    steps: [(page) => typeText(page, 'Search recipes', 'zz')],
  },
  { name: 'recipe', route: DETAIL },
  { name: 'recipe-scrolled', route: DETAIL, steps: [scrollToEnd] },
  {
    name: 'recipe-deleted-material',
    route: DETAIL,
    storedValues: ({ material }) => ({
      materials: [],
      recipes: [
        buildRecipe('Coop mix', buildLines([material, 2, 'kg'], ['b-straw', 5, 'gal']), {
          id: 'weekly',
        }),
      ],
    }),
  },
  { name: 'recipe-missing', route: '/recipe/unknown' },
  { name: 'recipe-menu', route: DETAIL, steps: ['More actions'] },
  { name: 'recipe-rename', route: DETAIL, steps: ['More actions', 'Rename'] },
  { name: 'recipe-notes', route: DETAIL, steps: ['Edit notes'] },
  { name: 'toast-duplicated', route: DETAIL, steps: ['More actions', 'Duplicate'] },
  { name: 'dialog-delete-recipe', route: DETAIL, steps: ['More actions', 'Delete'] },
  { name: 'dialog-replace', route: DETAIL, steps: ['Load into calculator'] },
  { name: 'save', steps: ['Save recipe'] },
  {
    name: 'save-over',
    storedValues: ({ draft }) => ({ draft: { ...draft, sourceRecipeId: 'weekly' } }),
    steps: ['Save recipe'],
  },
  {
    name: 'save-name-used',
    steps: ['Save recipe', (page, data) => typeText(page, 'Recipe name', data.recipe.name), 'Save'],
  },
  { name: 'save-failed', steps: ['Save recipe', typeNewName, failStorageWrites, 'Save'] },
  { name: 'toast-saved', steps: ['Save recipe', typeNewName, 'Save'] },
];
