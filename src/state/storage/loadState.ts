// Reads storage at launch. A value that was not read, or not copied to a recovery key, is never
// overwritten.
import { areLinesEqual } from '@/lib/mixLines';
import type { DraftMix } from '@/lib/schemas';
import type { KeyValueStorage } from '@/services/types';

import { CODECS, STORED_KEYS, type Decoded, type StoredKey, type StoredState } from './codecs';
import { writeRecoveryCopy } from './recoveryKeys';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';

export type LaunchWarning = 'unreadable' | 'newerVersion' | 'discarded' | 'damaged';

export interface LoadResult {
  state: StoredState;
  /** Keys that must not be written until a later launch reads them. */
  readOnlyKeys: StoredKey[];
  launchWarning: LaunchWarning | null;
}

const DEFAULT_STATE: StoredState = {
  materials: CODECS.materials.defaultValue,
  recipes: CODECS.recipes.defaultValue,
  draft: CODECS.draft.defaultValue,
  settings: CODECS.settings.defaultValue,
  recentMaterials: CODECS.recentMaterials.defaultValue,
};

/** Runs a write that the next launch repeats if it fails, so its failure loses nothing. */
function attemptWrite(write: () => void): void {
  try {
    write();
  } catch (error) {
    console.warn('Storage write failed at launch', error);
  }
}

function decodeRawValue<Key extends StoredKey>(
  key: Key,
  rawValue: string,
): Decoded<StoredState[Key]> {
  try {
    return CODECS[key].decode(JSON.parse(rawValue));
  } catch {
    return { value: CODECS[key].defaultValue, isIntact: false };
  }
}

/** Sets state[key] and returns whether the stored value was intact. Throws when it is unreadable. */
function loadKey<Key extends StoredKey>(
  storage: KeyValueStorage,
  key: Key,
  state: StoredState,
): boolean {
  const rawValue = storage.read(key);
  const { value, isIntact }: Decoded<StoredState[Key]> =
    rawValue === null ? { value: state[key], isIntact: true } : decodeRawValue(key, rawValue);
  state[key] = value;
  if (rawValue !== null && !isIntact) writeRecoveryCopy(storage, key, rawValue);

  // Encoding materials adds the bundled library, which seeds it or replaces an outdated one.
  if (!isIntact || key === 'materials') {
    const encodedValue = CODECS[key].encode(value, value);
    if (encodedValue !== rawValue) attemptWrite(() => storage.write(key, encodedValue));
  }
  return isIntact;
}

/** Marks the store as initialized. Throws when the version or the sentinel is unreadable. */
function checkSchemaVersion(storage: KeyValueStorage): LaunchWarning | null {
  const rawVersion = storage.read(SCHEMA_VERSION_KEY);
  if (Number(rawVersion) > SCHEMA_VERSION) return 'newerVersion';

  const hasSentinel = storage.hasSentinel();
  const isCurrent = rawVersion === String(SCHEMA_VERSION);
  const isDamaged = rawVersion !== null && !isCurrent;
  if (isDamaged) writeRecoveryCopy(storage, SCHEMA_VERSION_KEY, rawVersion);
  attemptWrite(() => {
    if (!isCurrent) storage.write(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
    if (!hasSentinel) storage.createSentinel();
  });

  if (isDamaged) return 'damaged';
  return rawVersion === null && hasSentinel ? 'discarded' : null;
}

/**
 * Sets dirty on a draft whose lines its source recipe does not hold. The stored flag is stale when
 * recipes was written and the write of draft that follows it failed or was interrupted.
 */
function reconcileDraft({ draft, recipes }: StoredState): DraftMix {
  if (draft.dirty) return draft;
  const savedLines = recipes.find(({ id }) => id === draft.sourceRecipeId)?.lines ?? [];
  return { ...draft, dirty: !areLinesEqual(draft.lines, savedLines) };
}

function createReadOnlyResult(launchWarning: LaunchWarning): LoadResult {
  return { state: DEFAULT_STATE, readOnlyKeys: STORED_KEYS, launchWarning };
}

export function loadState(storage: KeyValueStorage): LoadResult {
  let launchWarning: LaunchWarning | null;
  try {
    launchWarning = checkSchemaVersion(storage);
  } catch {
    return createReadOnlyResult('unreadable');
  }
  if (launchWarning === 'newerVersion') return createReadOnlyResult(launchWarning);

  const state = { ...DEFAULT_STATE };
  const readOnlyKeys: StoredKey[] = [];
  for (const key of STORED_KEYS) {
    try {
      if (!loadKey(storage, key, state)) launchWarning ??= 'damaged';
    } catch {
      readOnlyKeys.push(key);
    }
  }
  return {
    state: { ...state, draft: reconcileDraft(state) },
    readOnlyKeys,
    launchWarning: readOnlyKeys.length > 0 ? 'unreadable' : launchWarning,
  };
}
