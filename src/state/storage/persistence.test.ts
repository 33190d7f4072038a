import { buildCustomMaterial, buildLines, buildRecipe } from '../../../dev/builders';
import { FakeStorage } from '../../../test/fakes';
import storedValues from '../../../test/fixtures/storage-v1.json';
import { buildLine, launchStore, matchFailure } from '../../../test/logicHelpers';
import { commitChange } from '../commitChange';
import {
  draftCleared,
  draftRestored,
  lineAdded,
  lineDeleted,
  lineEdited,
  lineMoved,
  mixScaled,
} from '../draftSlice';
import { amountTyped } from '../entrySlice';
import { materialSaved } from '../materialsSlice';
import { materialUsed } from '../recentMaterialsSlice';
import { recipeSaved, recipesRestored } from '../recipesSlice';
import { selectMixTotals } from '../selectors';
import { settingsChanged } from '../settingsSlice';
import { launchWarningDismissed } from '../storageStatusSlice';
import { loadState } from './loadState';

const NEW_RECIPE = buildRecipe('Bin A', buildLines(['b-coir', 1]));
const CHANGES = {
  materials: materialSaved(buildCustomMaterial()),
  recipes: recipeSaved(NEW_RECIPE),
  draft: lineAdded(buildLine('b-coir', 1, 'oz')),
  settings: settingsChanged({ theme: 'light' }),
  recentMaterials: materialUsed({ id: 'b-coir', unit: 'oz' }),
};

function launchFixture(unreadableKey?: string) {
  const storage = new FakeStorage(storedValues);
  storage.shouldFailRead = (key) => key === unreadableKey;
  const store = launchStore(storage);
  storage.shouldFailRead = () => false;
  storage.writtenKeys = [];
  return { storage, store };
}

describe.each(Object.entries(CHANGES))('a change to %s', (key, action) => {
  it('writes that key alone, and is loaded by the next launch', () => {
    const { storage, store } = launchFixture();
    store.dispatch(action);
    expect(storage.writtenKeys).toEqual([key]);
    expect(loadState(storage).state[key]).toEqual(store.getState()[key]);
  });

  it('reports a write that throws, and leaves the stored value', () => {
    const { storage, store } = launchFixture();
    const storedText = storage.read(key);
    storage.shouldFailWrite = () => true;

    expect(store.dispatch(commitChange(action))).toEqual(matchFailure('Could not save'));

    expect(store.getState().storageStatus.lastWriteFailure).toEqual({ key, isReadOnly: false });
    expect(storage.read(key)).toBe(storedText);
  });

  it('can be retried after a write that throws', () => {
    const { storage, store } = launchFixture();
    storage.shouldFailWrite = () => true;
    store.dispatch(action);
    storage.shouldFailWrite = () => false;

    expect(store.dispatch(commitChange(action)).isOk).toBe(true);

    expect(storage.writtenKeys).toEqual([key]);
    expect(loadState(storage).state[key]).toEqual(store.getState()[key]);
  });

  it('is not written when the key could not be read', () => {
    const { storage, store } = launchFixture(key);
    store.dispatch(action);
    expect(storage.writtenKeys).toEqual([]);
  });
});

it.each(['materials', 'recipes'])('rolls %s back after a write that throws', (key) => {
  const { storage, store } = launchFixture();
  const previousValue = store.getState()[key];
  storage.shouldFailWrite = () => true;
  store.dispatch(CHANGES[key]);
  expect(store.getState()[key]).toEqual(previousValue);
});

it.each(['materials', 'recipes', 'settings'])(
  'says that it cannot save %s when the key could not be read',
  (key) => {
    const { store } = launchFixture(key);
    expect(store.dispatch(commitChange(CHANGES[key]))).toEqual(matchFailure('cannot save'));
  },
);

it('keeps calculating from memory when storage cannot open', () => {
  const { store } = launchFixture('schemaVersion');
  store.dispatch(CHANGES.draft);
  expect(selectMixTotals(store.getState()).ratio?.toNumber()).toBe(75);
  expect(store.getState().storageStatus.lastWriteFailure).toBeNull();
});

it('clears the launch warning when it is dismissed', () => {
  const { store } = launchFixture('recipes');
  expect(store.getState().storageStatus.launchWarning).toBe('unreadable');
  store.dispatch(launchWarningDismissed());
  expect(store.getState().storageStatus.launchWarning).toBeNull();
});

it.each([
  ['material', materialSaved(buildCustomMaterial({ cnRatio: NaN }))],
  ['recipe', recipeSaved({ ...NEW_RECIPE, name: '' })],
  ['repeated recipe id', recipesRestored([storedValues.recipes[0]])],
  ['line', lineAdded(buildLine('b-coir', 100_001))],
  ['setting', settingsChanged({ targetRatio: 42.5 })],
  ['recent material', materialUsed({ id: '', unit: 'g' })],
])('does not write a %s that the next launch would reject', (_title, action) => {
  const { storage, store } = launchFixture();
  expect(store.dispatch(commitChange(action)).isOk).toBe(false);
  expect(storage.writtenKeys).toEqual([]);
});

it('never rewrites materials or recipes when the draft is edited', () => {
  const { storage, store } = launchFixture();
  const [line] = storedValues.draft.lines;
  const actions = [
    CHANGES.draft,
    lineEdited({ id: line.id, amount: 2, unit: 'kg', moisturePctOverride: 50 }),
    lineMoved({ fromIndex: 0, toIndex: 1 }),
    lineDeleted(line.id),
    mixScaled([line]),
    draftCleared(),
    draftRestored(storedValues.draft),
  ];
  actions.forEach((action) => store.dispatch(action));
  expect(storage.writtenKeys).toEqual(actions.map(() => 'draft'));
});

it('writes nothing while an amount is typed', () => {
  const { storage, store } = launchFixture();
  store.dispatch(amountTyped('12'));
  expect(storage.writtenKeys).toEqual([]);
});
