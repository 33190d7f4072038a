import { buildLines, buildRecipe } from '../../dev/builders';
import { FakeStorage } from '../../test/fakes';
import { buildLine, launchStore, unwrapResult } from '../../test/logicHelpers';
import { lineAdded } from './draftSlice';
import {
  deleteRecipe,
  duplicateRecipe,
  loadRecipe,
  saveDraftAsRecipe,
  updateRecipeText,
} from './recipeThunks';
import { selectIsDraftUnsaved, selectMixTotals, selectSourceRecipe } from './selectors';
import { settingsChanged } from './settingsSlice';
import type { AppStore } from './store';

const RECIPE = buildRecipe('Bin A', buildLines(['b-grass-hay', 100]), { targetRatio: 30 });
const TEXT = { name: 'Bin B', notes: 'Weekly' };

let storage: FakeStorage;
let store: AppStore;

function editDraft() {
  store.dispatch(lineAdded(buildLine('f-kale', 50)));
}

beforeEach(() => {
  storage = new FakeStorage({ recipes: [RECIPE] });
  store = launchStore(storage);
  store.dispatch(loadRecipe(RECIPE.id));
});

describe('a loaded recipe', () => {
  it('is saved until the mix is edited', () => {
    expect(selectIsDraftUnsaved(store.getState())).toBe(false);
    editDraft();
    expect(selectIsDraftUnsaved(store.getState())).toBe(true);
  });

  it('keeps its own target while the calculator uses the current one', () => {
    expect(selectSourceRecipe(store.getState())).toMatchObject({ targetRatio: 30, status: 'safe' });
    expect(selectMixTotals(store.getState()).status).toBe('tooGreen');
  });

  it('stays when a missing recipe is loaded', () => {
    store.dispatch(loadRecipe('missing'));
    expect(store.getState().draft.lines).toEqual(RECIPE.lines);
  });
});

describe('saveDraftAsRecipe', () => {
  beforeEach(editDraft);

  it('adds a recipe and marks the mix saved', () => {
    const recipe = unwrapResult(store.dispatch(saveDraftAsRecipe(TEXT)));
    expect(store.getState().recipes).toEqual([RECIPE, recipe]);
    expect(store.getState().draft).toEqual({
      lines: recipe.lines,
      sourceRecipeId: recipe.id,
      dirty: false,
    });
  });

  it('stores the current target, cup weight and water setting', () => {
    const options = { targetRatio: 25, cupGrams: 90, isMoistureDensityEnabled: false };
    store.dispatch(settingsChanged(options));
    expect(unwrapResult(store.dispatch(saveDraftAsRecipe(TEXT)))).toMatchObject(options);
  });

  it('keeps the id and creation time of the recipe that it saves over', () => {
    store.dispatch(saveDraftAsRecipe(TEXT, RECIPE));
    expect(store.getState().recipes).toMatchObject([
      { ...TEXT, id: RECIPE.id, createdAt: RECIPE.createdAt, lines: store.getState().draft.lines },
    ]);
  });

  it('writes recipes before draft', () => {
    storage.writtenKeys = [];
    store.dispatch(saveDraftAsRecipe(TEXT));
    expect(storage.writtenKeys).toEqual(['recipes', 'draft']);
  });

  it('leaves the mix unsaved when the write of recipes fails', () => {
    storage.shouldFailWrite = (key) => key === 'recipes';
    expect(store.dispatch(saveDraftAsRecipe(TEXT, RECIPE)).isOk).toBe(false);
    expect(selectIsDraftUnsaved(store.getState())).toBe(true);
    expect(selectIsDraftUnsaved(launchStore(storage).getState())).toBe(true);
  });

  it('keeps the recipe when the app dies before the write of draft', () => {
    storage.shouldFailWrite = (key) => key === 'draft';
    const recipe = unwrapResult(store.dispatch(saveDraftAsRecipe(TEXT)));
    expect(launchStore(storage).getState().recipes).toEqual([RECIPE, recipe]);
  });
});

it('does not relaunch with outdated lines marked saved after writes of draft failed', () => {
  storage.shouldFailWrite = (key) => key === 'draft';
  editDraft();
  store.dispatch(saveDraftAsRecipe(RECIPE, RECIPE));
  expect(launchStore(storage).getState().draft).toMatchObject({ lines: RECIPE.lines, dirty: true });
});

it('changes only the text and the update time in updateRecipeText', () => {
  store.dispatch(updateRecipeText(RECIPE, TEXT));
  expect(store.getState().recipes).toEqual([
    { ...RECIPE, ...TEXT, updatedAt: expect.not.stringContaining(RECIPE.updatedAt) },
  ]);
});

it('duplicates a recipe with its lines and options under an unused name', () => {
  store.dispatch(duplicateRecipe(RECIPE));
  store.dispatch(duplicateRecipe(RECIPE));
  expect(store.getState().recipes).toMatchObject(
    ['Bin A', 'Bin A (copy)', 'Bin A (copy 2)'].map((name) => ({
      name,
      lines: RECIPE.lines,
      targetRatio: 30,
    })),
  );
});

describe('deleteRecipe', () => {
  it("keeps the lines of the draft's source recipe as an unsaved mix", () => {
    store.dispatch(deleteRecipe(RECIPE.id));
    expect(store.getState()).toMatchObject({
      recipes: [],
      draft: { lines: RECIPE.lines, sourceRecipeId: null, dirty: true },
    });
  });

  it('leaves the draft saved when another recipe is deleted', () => {
    store.dispatch(deleteRecipe(unwrapResult(store.dispatch(duplicateRecipe(RECIPE))).id));
    expect(selectIsDraftUnsaved(store.getState())).toBe(false);
  });

  it('changes nothing when the write fails', () => {
    storage.shouldFailWrite = (key) => key === 'recipes';
    expect(store.dispatch(deleteRecipe(RECIPE.id)).isOk).toBe(false);
    expect(store.getState()).toMatchObject({
      recipes: [RECIPE],
      draft: { sourceRecipeId: RECIPE.id, dirty: false },
    });
  });
});
