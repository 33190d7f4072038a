import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredState } from './storage/codecs';
import { writeFailed } from './storageStatusSlice';

type CollectionKey = 'materials' | 'recipes';

/** A list of the user's records, which returns to its stored value when a write of key fails. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- createSlice infers it
export function createCollectionSlice<Key extends CollectionKey>(key: Key) {
  type Entry = StoredState[Key][number];
  // Reading the plain array avoids creating an immer draft for every record.
  const getRecords = (state: unknown): Entry[] => original(state) as Entry[];
  return createSlice({
    name: key,
    initialState: [] as Entry[],
    reducers: {
      recordSaved(state, { payload: record }: PayloadAction<Entry>) {
        const records = getRecords(state);
        return records.some(({ id }) => id === record.id)
          ? records.map((existing) => (existing.id === record.id ? record : existing))
          : [...records, record];
      },
      recordDeleted: (state, action: PayloadAction<string>) =>
        getRecords(state).filter(({ id }) => id !== action.payload),
      recordsRestored: (state, action: PayloadAction<Entry[]>) =>
        getRecords(state).concat(action.payload),
      recordsCleared: () => [],
    },
    extraReducers: (builder) => {
      builder.addCase(writeFailed, (_state, { payload }) =>
        payload.key === key ? (payload.previousCollections[key] as Entry[]) : undefined,
      );
    },
  });
}
