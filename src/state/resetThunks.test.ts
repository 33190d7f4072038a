import { EMPTY_DRAFT } from '@/lib/schemas';

import { FakeStorage } from '../../test/fakes';
import storedValues from '../../test/fixtures/storage-v1.json';
import { launchStore, matchFailure } from '../../test/logicHelpers';
import { resetCustomData } from './resetThunks';

const RECOVERY_KEY = 'recovery.recipes.1';
const CLEARED_KEYS = ['materials', 'recipes', 'draft', 'recentMaterials'];
const RESET_STATE = {
  materials: [],
  recipes: [],
  draft: EMPTY_DRAFT,
  recentMaterials: [],
  settings: storedValues.settings,
};

let storage: FakeStorage;

beforeEach(() => {
  storage = new FakeStorage({ ...storedValues, [RECOVERY_KEY]: 'damaged' });
});

it('deletes custom materials, recipes, the draft and recent materials, and keeps settings', () => {
  const store = launchStore(storage);
  expect(store.dispatch(resetCustomData()).isOk).toBe(true);
  expect(store.getState()).toMatchObject(RESET_STATE);
  expect(launchStore(storage).getState()).toMatchObject(RESET_STATE);
});

it('deletes recovery keys', () => {
  launchStore(storage).dispatch(resetCustomData());
  expect(storage.listKeys()).not.toContain(RECOVERY_KEY);
});

it.each([...CLEARED_KEYS, RECOVERY_KEY])(
  'reports a failed write of %s, and a retry succeeds',
  (failingKey) => {
    const store = launchStore(storage);
    storage.shouldFailWrite = (key) => key === failingKey;
    expect(store.dispatch(resetCustomData())).toEqual(matchFailure('Could not delete everything'));

    storage.shouldFailWrite = () => false;
    expect(store.dispatch(resetCustomData()).isOk).toBe(true);
    expect(launchStore(storage).getState()).toMatchObject(RESET_STATE);
  },
);

it.each(CLEARED_KEYS)('deletes nothing when %s could not be read', (unreadableKey) => {
  storage.shouldFailRead = (key) => key === unreadableKey;
  const store = launchStore(storage);
  const previousValues = new Map(storage.values);
  expect(store.dispatch(resetCustomData())).toEqual(matchFailure('Nothing was deleted'));
  expect(storage.values).toEqual(previousValues);
});
