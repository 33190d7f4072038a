// Runs the real store on faulty storage, and records what the user was told is saved.
import { DEFAULT_SETTINGS, EMPTY_DRAFT } from '@/lib/schemas';

import { FakeStorage } from '../fakes';
import { launchStore } from '../logicHelpers';
import { performUserAction, type Confirmation } from './userActions';

/** Keys that are written without a success message, so only a failure message denies a save. */
const AUTOSAVED_KEYS = ['draft', 'settings', 'recentMaterials'];

function createKeyMatcher(keyPrefixes: string[]) {
  return (key: string) => keyPrefixes.some((prefix) => key.startsWith(prefix));
}

export class FaultSimulation {
  storage = new FakeStorage();
  store = launchStore(this.storage);
  /** The value that each key must load as. An autosaved key is absent after it was corrupted. */
  confirmed = {
    materials: [],
    recipes: [],
    draft: EMPTY_DRAFT,
    settings: DEFAULT_SETTINGS,
    recentMaterials: [],
  };
  /** Every corrupt text, which must end up under a recovery key. */
  corruptTexts = new Set<string>();
  private lastCorruptTextByKey = new Map<string, string>();

  /** The process dies after writeCountBeforeDeath writes, unless that is null. */
  runActions({ actions, failingWriteKeys, writeCountBeforeDeath }) {
    const maxWriteCount = this.storage.writtenKeys.length + (writeCountBeforeDeath ?? Infinity);
    const isFailingKey = createKeyMatcher(failingWriteKeys);
    this.storage.shouldFailWrite = (key) =>
      isFailingKey(key) || this.storage.writtenKeys.length >= maxWriteCount;

    actions.forEach((action) => this.runAction(action));
    if (writeCountBeforeDeath !== null)
      this.restart({ corruption: null, failingReadKeys: [], failingWriteKeys: [] });
  }

  restart({ corruption, failingReadKeys, failingWriteKeys }) {
    if (corruption) this.corruptKey(corruption);
    this.storage.shouldFailRead = createKeyMatcher(failingReadKeys);
    this.storage.shouldFailWrite = createKeyMatcher(failingWriteKeys);
    this.store = launchStore(this.storage);
  }

  /** Launches without faults on a copy of the storage, which leaves the simulation unchanged. */
  launchCopy() {
    const storage = new FakeStorage();
    storage.values = new Map(this.storage.values);
    storage.isSentinelPresent = this.storage.isSentinelPresent;
    return { storage, state: launchStore(storage).getState() };
  }

  private runAction(action) {
    const previousState = this.store.getState();
    const unsavedKeys = new Set(previousState.storageStatus.readOnlyKeys);
    const unsubscribe = this.store.subscribe(() => {
      const { lastWriteFailure } = this.store.getState().storageStatus;
      if (lastWriteFailure !== previousState.storageStatus.lastWriteFailure)
        unsavedKeys.add(lastWriteFailure.key);
    });
    const confirmation = performUserAction(this.store, action);
    unsubscribe();

    const state = this.store.getState();
    for (const key of AUTOSAVED_KEYS) {
      if (state[key] !== previousState[key] && !unsavedKeys.has(key))
        this.confirmed[key] = state[key];
    }
    if (confirmation) this.recordConfirmation(confirmation);
  }

  private recordConfirmation(confirmation: Confirmation) {
    if (confirmation.type === 'reset') {
      this.recordReset(confirmation.isComplete);
    } else if (confirmation.type === 'deleted') {
      this.forgetRecord(confirmation.key, confirmation.id);
    } else {
      this.forgetRecord(confirmation.key, confirmation.record.id);
      this.confirmed[confirmation.key].push(confirmation.record);
    }
  }

  private recordReset(isComplete: boolean) {
    const { materials, recipes, storageStatus } = this.store.getState();
    if (isComplete) {
      this.confirmed = {
        ...this.confirmed,
        materials: [],
        recipes: [],
        draft: EMPTY_DRAFT,
        recentMaterials: [],
      };
    } else if (storageStatus.readOnlyKeys.every((key) => key === 'settings')) {
      // An interrupted reset may delete any part. What the app still shows has to remain.
      this.confirmed = { ...this.confirmed, materials: [...materials], recipes: [...recipes] };
    } else {
      // A reset that cannot read a key has to delete nothing.
      return;
    }
    this.corruptTexts.clear();
  }

  private forgetRecord(key: string, id: string) {
    this.confirmed[key] = this.confirmed[key].filter((record) => record.id !== id);
  }

  /** Invalidates the record at recordIndex if there is one, and otherwise truncates the value. */
  private corruptKey({ key, recordIndex }) {
    const rawValue = this.storage.values.get(key);
    if (rawValue === undefined || !this.isStoredValueIntact(key)) return;

    const isCollection = key === 'materials' || key === 'recipes';
    const damagedId = isCollection ? this.confirmed[key][recordIndex]?.id : undefined;
    let corruptText = rawValue.slice(0, -1);
    if (damagedId) {
      corruptText = JSON.stringify(
        JSON.parse(rawValue).map((record) =>
          record.id === damagedId ? { ...record, updatedAt: 0 } : record,
        ),
      );
      this.forgetRecord(key, damagedId);
    } else if (isCollection) {
      this.confirmed[key] = [];
    } else {
      delete this.confirmed[key];
    }
    this.storage.values.set(key, corruptText);
    this.lastCorruptTextByKey.set(key, corruptText);
    this.corruptTexts.add(corruptText);
  }

  /** Corrupting a value twice would destroy text that the app never had a chance to copy. */
  private isStoredValueIntact(key: string) {
    return this.storage.values.get(key) !== this.lastCorruptTextByKey.get(key);
  }
}
