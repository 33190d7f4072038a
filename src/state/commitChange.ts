import type { UnknownAction } from '@reduxjs/toolkit';

import { createFailure, createSuccess, type Result } from '@/lib/result';

import { describeWriteFailure } from './storageStatusSlice';
import type { AppThunk } from './store';

/** Dispatches action, and succeeds with action.payload only if every write that it caused did. */
export function commitChange<Payload>(
  action: UnknownAction & { payload: Payload },
): AppThunk<Result<Payload>> {
  return (dispatch, getState) => {
    const previousFailure = getState().storageStatus.lastWriteFailure;
    dispatch(action);
    const failure = getState().storageStatus.lastWriteFailure;
    return failure && failure !== previousFailure
      ? createFailure(describeWriteFailure(failure))
      : createSuccess(action.payload);
  };
}
