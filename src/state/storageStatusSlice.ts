import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredKey, StoredState } from './storage/codecs';
import type { LaunchWarning } from './storage/loadState';

export interface WriteFailure {
  key: StoredKey;
  isReadOnly: boolean;
}

interface WriteFailedPayload extends WriteFailure {
  /** The slices for these keys roll back, so they never hold a record that is not stored. */
  previousCollections: Pick<StoredState, 'materials' | 'recipes'>;
}

export interface StorageStatus {
  launchWarning: LaunchWarning | null;
  readOnlyKeys: StoredKey[];
  /** A new object for every failure. */
  lastWriteFailure: WriteFailure | null;
}

const initialState: StorageStatus = {
  launchWarning: null,
  readOnlyKeys: [],
  lastWriteFailure: null,
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    launchWarningDismissed(status) {
      status.launchWarning = null;
    },
    writeFailed(status, { payload }: PayloadAction<WriteFailedPayload>) {
      status.lastWriteFailure = { key: payload.key, isReadOnly: payload.isReadOnly };
    },
  },
});

export const { launchWarningDismissed, writeFailed } = storageStatusSlice.actions;

export function describeWriteFailure({ isReadOnly }: WriteFailure): string {
  return isReadOnly
    ? 'Wormwell cannot save right now, because it could not read what is already stored.'
    : 'Could not save that change. Free up some space on your phone and try again.';
}
