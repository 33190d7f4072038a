import { screen } from 'expo-router/testing-library';

import { DEFAULT_SETTINGS } from '@/lib/schemas';

import { buildDraft, buildLines, buildRecipe } from '../../dev/builders';
import { SAMPLE_RECIPES, TOO_GREEN_MIX } from '../../dev/sampleData';
import { createFakeServices, type FakeStorage } from '../fakes';
import { press, renderApp, typeText } from '../renderApp';
import { getLineNames, getSummary, pressTwice, renderMix, saveRecipe } from '../steps';

const EDITED_DRAFT = { ...buildDraft(...TOO_GREEN_MIX), sourceRecipeId: 'weekly' };
const DETAIL_URL = '/recipe/weekly';

function renderRecipes(url: string, storedValues = {}) {
  return renderApp(createFakeServices({ recipes: SAMPLE_RECIPES, ...storedValues }), url);
}

function getListedNames() {
  return screen
    .queryAllByTestId('recipe-card')
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

function getStoredRecipe(storage: FakeStorage, name: string) {
  return storage.readJson('recipes').find((recipe) => recipe.name === name);
}

describe('saving', () => {
  it('stores the name and notes, then confirms', async () => {
    const { storage } = await renderMix(...TOO_GREEN_MIX);
    await press('Save recipe');
    await typeText('Recipe name', '  Bin A ');
    await typeText('Notes', 'Every Sunday');
    await press('Save');
    expect(getStoredRecipe(storage, 'Bin A')).toMatchObject({
      notes: 'Every Sunday',
      status: 'tooGreen',
    });
    expect(screen.getByText('Saved “Bin A”')).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { storage } = await renderMix(...TOO_GREEN_MIX);
    await press('Save recipe');
    await typeText('Recipe name', 'Bin A');
    await pressTwice('Save');
    expect(storage.readJson('recipes')).toHaveLength(1);
  });

  it('reports a failed write and confirms nothing', async () => {
    const { storage } = await renderMix(...TOO_GREEN_MIX);
    storage.shouldFailWrite = (key) => key === 'recipes';
    await saveRecipe('Bin A');
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.queryByText('Saved “Bin A”')).toBeNull();
    expect(storage.readJson('draft').dirty).toBe(true);
  });

  it('saves over the source recipe', async () => {
    const { storage } = await renderRecipes('/', { draft: EDITED_DRAFT });
    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
    await press('Save recipe');
    await press('Save changes');
    expect(getStoredRecipe(storage, 'Weekly feed').status).toBe('tooGreen');
    expect(screen.getByText('Saved recipe')).toBeOnTheScreen();
  });

  it('saves an edited recipe as a new one', async () => {
    const { storage } = await renderRecipes('/', { draft: EDITED_DRAFT });
    await press('Save recipe');
    await typeText('Recipe name', 'Greener feed');
    await press('Save as a new recipe');
    expect(getStoredRecipe(storage, 'Weekly feed').status).toBe('safe');
    expect(getStoredRecipe(storage, 'Greener feed').status).toBe('tooGreen');
  });
});

describe.each(['Close recipe', 'Clear mix'])('leaving an edited recipe through %s', (label) => {
  it.each([
    ['Save', 'tooGreen', 0],
    ['Discard', 'safe', 0],
    ['Cancel', 'safe', 3],
  ])('%s leaves the recipe %s and %i lines', async (choice, expectedStatus, expectedLineCount) => {
    const { storage } = await renderRecipes('/', { draft: EDITED_DRAFT });
    await press(label);
    await press(choice);
    expect(getStoredRecipe(storage, 'Weekly feed').status).toBe(expectedStatus);
    expect(getLineNames()).toHaveLength(expectedLineCount);
  });

  it('keeps the mix when Save fails', async () => {
    const { storage } = await renderRecipes('/', { draft: EDITED_DRAFT });
    storage.shouldFailWrite = (key) => key === 'recipes';
    await press(label);
    await press('Save');
    expect(getLineNames()).toHaveLength(3);
  });
});

describe('list', () => {
  it('lists the newest recipe first', async () => {
    await renderRecipes('/recipes');
    expect(getListedNames()).toEqual(['Weekly feed', 'Starter bedding', 'Dairy batch']);
  });

  it('names the alert of a recipe', async () => {
    await renderRecipes('/recipes', {
      recipes: [buildRecipe('Melon', buildLines(['f-watermelon', 500]))],
    });
    expect(screen.getByText('Too wet')).toBeOnTheScreen();
  });

  it('searches by material name', async () => {
    await renderRecipes('/recipes');
    await typeText('Search recipes', 'COIR');
    expect(getListedNames()).toEqual(['Starter bedding']);
  });

  it('offers to show all recipes when nothing matches', async () => {
    await renderRecipes('/recipes');
    await typeText('Search recipes', 'zebra');
    await press('Show all recipes');
    expect(getListedNames()).toHaveLength(3);
  });

  it('leads from the empty state to the calculator', async () => {
    await renderApp(createFakeServices(), '/recipes');
    await press('Build a mix');
    expect(screen).toHavePathname('/');
  });
});

describe('detail', () => {
  const otherSettings = { settings: { ...DEFAULT_SETTINGS, targetRatio: 25 } };

  it('uses the recipe’s own target', async () => {
    await renderRecipes(DETAIL_URL, otherSettings);
    expect(getSummary().status).toBe('Worm-safe');
  });

  it('says that a loaded recipe’s target differs from the setting', async () => {
    await renderRecipes(DETAIL_URL, otherSettings);
    await press('Load into calculator');
    expect(getSummary().status).toBe('Too brown');
    expect(screen.getByText(/saved with a target of 42/)).toBeOnTheScreen();
  });

  it('replaces an unsaved mix only after confirmation', async () => {
    const { storage } = await renderRecipes(DETAIL_URL, { draft: buildDraft(['f-kale', 5]) });
    await press('Load into calculator');
    expect(storage.readJson('draft').lines).toHaveLength(1);
    await press('Replace');
    expect(screen).toHavePathname('/');
    expect(getSummary().ratio).toBe('42.0');
  });

  it('renames a recipe to its own name in another case', async () => {
    await renderRecipes(DETAIL_URL);
    await press('More actions');
    await press('Rename');
    await typeText('Recipe name', 'WEEKLY FEED');
    await press('Save');
    expect(screen.getByRole('heading', { name: 'WEEKLY FEED' })).toBeOnTheScreen();
  });

  it('edits the notes', async () => {
    await renderRecipes(DETAIL_URL);
    await press('Edit notes');
    await typeText('Notes', 'Half in winter');
    await press('Save');
    expect(screen.getByText('Half in winter')).toBeOnTheScreen();
  });

  it('duplicates once on a double tap and opens the copy', async () => {
    const { storage } = await renderRecipes(DETAIL_URL);
    await press('More actions');
    await pressTwice('Duplicate');
    expect(storage.readJson('recipes')).toHaveLength(4);
    expect(screen.getByRole('heading', { name: 'Weekly feed (copy)' })).toBeOnTheScreen();
  });

  it('deletes after confirmation and returns to the list', async () => {
    await renderRecipes('/recipes');
    await press(/^Weekly feed/);
    await press('More actions');
    await press('Delete');
    await press('Delete recipe');
    expect(getListedNames()).toEqual(['Starter bedding', 'Dairy batch']);
  });

  it('leads from a missing recipe to the list', async () => {
    await renderRecipes('/recipe/unknown');
    await press('See your recipes');
    expect(screen).toHavePathname('/recipes');
  });
});
