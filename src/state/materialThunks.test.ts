import { buildCustomMaterial, buildLines, buildRecipe } from '../../dev/builders';
import { FakeStorage } from '../../test/fakes';
import { buildMaterialValues, launchStore, unwrapResult } from '../../test/logicHelpers';
import { deleteMaterial, saveMaterial } from './materialThunks';
import { selectMaterial, selectRecentMaterials } from './selectors';
import type { AppStore } from './store';

const MATERIAL = buildCustomMaterial(buildMaterialValues());
const RECIPE = buildRecipe('Bin A', buildLines([MATERIAL, 100], ['b-coir', 100]));
const DRAFT = { lines: RECIPE.lines, sourceRecipeId: RECIPE.id, dirty: false };
const EDITED_VALUES = buildMaterialValues({ cnRatio: '15' });

let storage: FakeStorage;
let store: AppStore;

beforeEach(() => {
  storage = new FakeStorage({
    materials: [MATERIAL],
    recipes: [RECIPE],
    draft: DRAFT,
    recentMaterials: [{ id: MATERIAL.id, unit: 'g' }],
  });
  store = launchStore(storage);
});

it('creates a custom material with a new id', () => {
  const material = unwrapResult(store.dispatch(saveMaterial(EDITED_VALUES)));
  expect(material).toMatchObject({ ...EDITED_VALUES, builtIn: false });
  expect(store.getState().materials).toEqual([MATERIAL, material]);
});

describe('editing a material', () => {
  it('keeps its id and creation time', () => {
    store.dispatch(saveMaterial(EDITED_VALUES, MATERIAL));
    expect(store.getState().materials).toMatchObject([
      { id: MATERIAL.id, createdAt: MATERIAL.createdAt, cnRatio: 15 },
    ]);
  });

  it('updates its lines in the draft, which becomes dirty', () => {
    store.dispatch(saveMaterial(EDITED_VALUES, MATERIAL));
    expect(store.getState().draft).toMatchObject({
      lines: [{ materialSnapshot: { cnRatio: 15, nitrogenPct: 3 } }, RECIPE.lines[1]],
      dirty: true,
    });
  });

  it('never changes a saved recipe', () => {
    store.dispatch(saveMaterial(EDITED_VALUES, MATERIAL));
    expect(store.getState().recipes).toEqual([RECIPE]);
  });

  it('leaves the draft saved when only the note changed', () => {
    store.dispatch(saveMaterial(buildMaterialValues({ note: 'Aged' }), MATERIAL));
    expect(store.getState().draft).toEqual(DRAFT);
  });

  it('leaves the draft unchanged when the write fails', () => {
    storage.shouldFailWrite = (key) => key === 'materials';
    expect(store.dispatch(saveMaterial(EDITED_VALUES, MATERIAL)).isOk).toBe(false);
    expect(store.getState().draft).toEqual(DRAFT);
  });
});

describe('deleting a material', () => {
  it('removes it from the picker and its recent materials', () => {
    store.dispatch(deleteMaterial(MATERIAL.id));
    expect(selectMaterial(store.getState(), MATERIAL.id)).toBeUndefined();
    expect(selectRecentMaterials(store.getState())).toEqual([]);
  });

  it('keeps its snapshots in the draft and in recipes', () => {
    store.dispatch(deleteMaterial(MATERIAL.id));
    expect(store.getState()).toMatchObject({ draft: DRAFT, recipes: [RECIPE] });
  });
});
