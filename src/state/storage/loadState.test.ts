import { BUILT_IN_MATERIALS } from '@/lib/library';
import { DEFAULT_SETTINGS, EMPTY_DRAFT } from '@/lib/schemas';

import { FakeStorage } from '../../../test/fakes';
import storedValues from '../../../test/fixtures/storage-v1.json';
import { loadState } from './loadState';
import { listRecoveryKeys } from './recoveryKeys';

const DEFAULT_STATE = {
  materials: [],
  recipes: [],
  draft: EMPTY_DRAFT,
  settings: DEFAULT_SETTINGS,
  recentMaterials: [],
};
const KEYS = Object.keys(DEFAULT_STATE);
const STORED_STATE = {
  materials: storedValues.materials.filter(({ builtIn }) => !builtIn),
  recipes: storedValues.recipes,
  draft: storedValues.draft,
  settings: storedValues.settings,
  recentMaterials: storedValues.recentMaterials,
};
const UNSAVED_DRAFT = { ...storedValues.draft, dirty: true };

/** The draft is dirty by default, so its loaded value does not depend on recipes. */
function createStorage(overrides = {}) {
  return new FakeStorage({ ...storedValues, draft: UNSAVED_DRAFT, ...overrides });
}

function createExpectedState(overrides = {}) {
  return { ...STORED_STATE, draft: UNSAVED_DRAFT, ...overrides };
}

function listRecoveredTexts(storage) {
  return listRecoveryKeys(storage).map((key) => storage.read(key));
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
});

it('loads a whole version 1 store', () => {
  expect(loadState(new FakeStorage(storedValues))).toEqual({
    state: STORED_STATE,
    readOnlyKeys: [],
    launchWarning: null,
  });
});

describe('the first launch', () => {
  it('starts from the defaults without a warning', () => {
    expect(loadState(new FakeStorage())).toEqual({
      state: DEFAULT_STATE,
      readOnlyKeys: [],
      launchWarning: null,
    });
  });

  it('stores the seed at schema version 1', () => {
    const storage = new FakeStorage();
    loadState(storage);
    expect(storage.readJson('schemaVersion')).toBe(1);
    expect(storage.readJson('materials')).toEqual(BUILT_IN_MATERIALS);
  });

  it('leaves nothing for the second launch to write', () => {
    const storage = new FakeStorage();
    loadState(storage);
    storage.writtenKeys = [];
    loadState(storage);
    expect(storage.writtenKeys).toEqual([]);
  });

  it('is repeated without a warning when its writes failed', () => {
    const storage = new FakeStorage();
    storage.shouldFailWrite = () => true;
    expect(loadState(storage).launchWarning).toBeNull();
    storage.shouldFailWrite = () => false;
    expect(loadState(storage).launchWarning).toBeNull();
    expect(storage.readJson('materials')).toEqual(BUILT_IN_MATERIALS);
  });
});

describe('stored built-ins that differ from the bundle', () => {
  const materials = [
    { ...storedValues.materials[0], cnRatio: 5 },
    { id: 'b-retired', builtIn: true },
    ...STORED_STATE.materials,
  ];

  it('are replaced, and custom materials stay', () => {
    const storage = createStorage({ materials });
    expect(loadState(storage).launchWarning).toBeNull();
    expect(storage.readJson('materials')).toEqual([
      ...BUILT_IN_MATERIALS,
      ...STORED_STATE.materials,
    ]);
  });

  it('do not change a snapshot', () => {
    const [line] = storedValues.draft.lines;
    const draft = {
      ...UNSAVED_DRAFT,
      lines: [{ ...line, materialSnapshot: { ...line.materialSnapshot, cnRatio: 5 } }],
    };
    expect(loadState(createStorage({ materials, draft })).state.draft).toEqual(draft);
  });
});

describe.each(KEYS)('the key %s', (key) => {
  describe.each(['{"truncated', '', 'null', '7'])('holding the text %p', (rawValue) => {
    let storage: FakeStorage;

    beforeEach(() => {
      storage = createStorage();
      storage.values.set(key, rawValue);
    });

    it('is reset alone', () => {
      expect(loadState(storage).state).toEqual(createExpectedState({ [key]: DEFAULT_STATE[key] }));
    });

    it('is copied to a recovery key', () => {
      loadState(storage);
      expect(listRecoveredTexts(storage)).toEqual([rawValue]);
    });

    it('warns once', () => {
      expect(loadState(storage).launchWarning).toBe('damaged');
      expect(loadState(storage).launchWarning).toBeNull();
    });
  });

  it('is not overwritten when its recovery copy cannot be written', () => {
    const storage = createStorage();
    storage.values.set(key, '{');
    storage.shouldFailWrite = (writtenKey) => writtenKey.startsWith('recovery.');
    expect(loadState(storage)).toMatchObject({ readOnlyKeys: [key], launchWarning: 'unreadable' });
    expect(storage.read(key)).toBe('{');
  });

  it('becomes read-only alone when its read throws', () => {
    const storage = createStorage();
    storage.shouldFailRead = (readKey) => readKey === key;
    expect(loadState(storage)).toEqual({
      state: createExpectedState({ [key]: DEFAULT_STATE[key] }),
      readOnlyKeys: [key],
      launchWarning: 'unreadable',
    });
    expect(storage.writtenKeys).not.toContain(key);
  });
});

describe.each([
  [
    'an invalid material',
    'materials',
    [{ ...STORED_STATE.materials[0], id: 'x', cnRatio: 0 }, null, ...storedValues.materials],
    STORED_STATE.materials,
  ],
  [
    'an invalid recipe',
    'recipes',
    [{ ...storedValues.recipes[0], id: 'x', name: '' }, ...storedValues.recipes],
    storedValues.recipes,
  ],
  [
    'a repeated recipe id',
    'recipes',
    [...storedValues.recipes, { ...storedValues.recipes[0], name: 'Twin' }],
    storedValues.recipes,
  ],
  [
    'an invalid line',
    'draft',
    { ...storedValues.draft, lines: [{ amount: -1 }, ...storedValues.draft.lines] },
    { ...UNSAVED_DRAFT, sourceRecipeId: null },
  ],
  [
    'an invalid setting',
    'settings',
    { ...storedValues.settings, targetRatio: 99 },
    { ...storedValues.settings, targetRatio: 42 },
  ],
  [
    'an invalid recent material',
    'recentMaterials',
    [{ id: 'b-coir', unit: 'ton' }, ...storedValues.recentMaterials],
    storedValues.recentMaterials,
  ],
])('%s', (_title, key, storedValue, expectedValue) => {
  it('is dropped, and the other records stay, also on the next launch', () => {
    const storage = createStorage({ [key]: storedValue });
    expect(loadState(storage).state).toEqual(createExpectedState({ [key]: expectedValue }));
    expect(loadState(storage).state).toEqual(createExpectedState({ [key]: expectedValue }));
  });

  it('is copied to a recovery key within the raw value', () => {
    const storage = createStorage({ [key]: storedValue });
    loadState(storage);
    expect(listRecoveredTexts(storage)).toEqual([JSON.stringify(storedValue)]);
  });

  it('warns once', () => {
    const storage = createStorage({ [key]: storedValue });
    expect(loadState(storage).launchWarning).toBe('damaged');
    expect(loadState(storage).launchWarning).toBeNull();
  });
});

it('keeps each distinct damaged value of a key once', () => {
  const storage = createStorage();
  for (const rawValue of ['first', 'second', 'first']) {
    storage.values.set('recipes', rawValue);
    loadState(storage);
  }
  expect(listRecoveredTexts(storage)).toEqual(['first', 'second']);
});

describe('schemaVersion', () => {
  it('makes every key read-only when it is newer', () => {
    const storage = createStorage({ schemaVersion: 2 });
    expect(loadState(storage)).toEqual({
      state: DEFAULT_STATE,
      readOnlyKeys: KEYS,
      launchWarning: 'newerVersion',
    });
    expect(storage.writtenKeys).toEqual([]);
  });

  it('is repaired without losing data when it is damaged', () => {
    const storage = createStorage({ schemaVersion: 'x' });
    expect(loadState(storage)).toMatchObject({
      state: createExpectedState(),
      launchWarning: 'damaged',
    });
    expect(loadState(storage).launchWarning).toBeNull();
  });
});

it('makes every key read-only when storage cannot open', () => {
  const storage = createStorage();
  storage.shouldFailRead = () => true;
  expect(loadState(storage)).toEqual({
    state: DEFAULT_STATE,
    readOnlyKeys: KEYS,
    launchWarning: 'unreadable',
  });
  expect(storage.writtenKeys).toEqual([]);
});

it('warns once when the sentinel outlived a discarded store', () => {
  const storage = createStorage();
  loadState(storage);
  storage.values.clear();
  expect(loadState(storage).launchWarning).toBe('discarded');
  expect(loadState(storage).launchWarning).toBeNull();
});

describe('a draft that is stored as saved', () => {
  it('loads as dirty when its recipe holds other lines', () => {
    const draft = { ...storedValues.draft, lines: storedValues.draft.lines.slice(1) };
    expect(loadState(createStorage({ draft })).state.draft).toEqual({ ...draft, dirty: true });
  });

  it('loads as dirty when its recipe is missing', () => {
    expect(
      loadState(createStorage({ draft: storedValues.draft, recipes: [] })).state.draft,
    ).toEqual(UNSAVED_DRAFT);
  });
});
