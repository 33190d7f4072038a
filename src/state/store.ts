import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { draftSlice } from './draftSlice';
import { entrySlice } from './entrySlice';
import { materialsSlice } from './materialsSlice';
import { recentMaterialsSlice } from './recentMaterialsSlice';
import { recipesSlice } from './recipesSlice';
import { settingsSlice } from './settingsSlice';
import { loadState } from './storage/loadState';
import { createPersistenceMiddleware } from './storage/persistence';
import { storageStatusSlice } from './storageStatusSlice';

const rootReducer = combineSlices(
  draftSlice,
  entrySlice,
  materialsSlice,
  recentMaterialsSlice,
  recipesSlice,
  settingsSlice,
  storageStatusSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Value = void> = ThunkAction<Value, RootState, Services, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createAppStore(services: Services): AppStore {
  const { state, readOnlyKeys, launchWarning } = loadState(services.storage);
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      ...state,
      storageStatus: { launchWarning, readOnlyKeys, lastWriteFailure: null },
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every recipe on every keystroke.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createPersistenceMiddleware(services.storage, readOnlyKeys)),
  });
}
