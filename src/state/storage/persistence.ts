// Listeners that write each stored key when its slice changes. They run within dispatch, so the
// outcome of a write is in the state when dispatch returns.
import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import type { KeyValueStorage } from '@/services/types';

import { writeFailed } from '../storageStatusSlice';
import { CODECS, STORED_KEYS, type StoredKey, type StoredState } from './codecs';

/** Keys that change without a request to save. For a read-only key, the launch warning covers them. */
const AUTOSAVED_KEYS: readonly StoredKey[] = ['draft', 'recentMaterials'];

function writeKey<Key extends StoredKey>(
  storage: KeyValueStorage,
  key: Key,
  state: StoredState,
  previousState: StoredState,
): void {
  storage.write(key, CODECS[key].encode(state[key], previousState[key]));
}

export function createPersistenceMiddleware(
  storage: KeyValueStorage,
  readOnlyKeys: readonly StoredKey[],
): Middleware {
  const listeners = createListenerMiddleware<StoredState>();
  for (const key of STORED_KEYS) {
    const isReadOnly = readOnlyKeys.includes(key);
    if (isReadOnly && AUTOSAVED_KEYS.includes(key)) continue;

    listeners.startListening({
      predicate: (action, state, previousState) =>
        state[key] !== previousState[key] && !writeFailed.match(action),
      effect: (_action, { dispatch, getState, getOriginalState }) => {
        const { materials, recipes } = getOriginalState();
        const failure = { key, isReadOnly, previousCollections: { materials, recipes } };
        if (isReadOnly) {
          dispatch(writeFailed(failure));
          return;
        }
        try {
          writeKey(storage, key, getState(), getOriginalState());
        } catch {
          dispatch(writeFailed(failure));
        }
      },
    });
  }
  return listeners.middleware;
}
