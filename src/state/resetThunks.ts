import { createFailure, createSuccess, type Result } from '@/lib/result';

import { commitChange } from './commitChange';
import { draftCleared } from './draftSlice';
import { entryCleared } from './entrySlice';
import { materialsCleared } from './materialsSlice';
import { recentMaterialsCleared } from './recentMaterialsSlice';
import { recipesCleared } from './recipesSlice';
import { listRecoveryKeys } from './storage/recoveryKeys';
import type { AppThunk } from './store';

const RESET_FAILURE = createFailure('Could not delete everything. Try again.');
const READ_ONLY_FAILURE = createFailure(
  'Nothing was deleted, because Wormwell could not read everything that is stored.',
);

/** Deletes everything but the settings. Stops at the first write that fails. */
export function resetCustomData(): AppThunk<Result<null>> {
  return (dispatch, getState, { storage }) => {
    if (getState().storageStatus.readOnlyKeys.some((key) => key !== 'settings')) {
      return READ_ONLY_FAILURE;
    }
    const actions = [
      recipesCleared(),
      materialsCleared(),
      draftCleared(),
      recentMaterialsCleared(),
    ];
    for (const action of actions) {
      if (!dispatch(commitChange(action)).isOk) return RESET_FAILURE;
    }
    dispatch(entryCleared());
    try {
      listRecoveryKeys(storage).forEach((key) => storage.remove(key));
    } catch {
      return RESET_FAILURE;
    }
    return createSuccess(null);
  };
}
