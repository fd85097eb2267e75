import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import type { KeyValueStorage } from '../services/interfaces/storage';
import { entitlementSlice } from './entitlementSlice';
import { settingsSlice } from './settingsSlice';

const rootReducer = combineSlices(settingsSlice, entitlementSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = Store<RootState>;

/** Resolves once the persisted state has been loaded. */
export function openStore(storage: KeyValueStorage): Promise<AppStore> {
  // autoMergeLevel2 gives a setting that a later release adds its default value.
  const persistConfig = { key: 'apto', version: 1, storage, stateReconciler: autoMergeLevel2, timeout: 0 };
  const store = configureStore({
    reducer: persistReducer<RootState>(persistConfig, rootReducer),
    // redux-persist's own actions contain functions.
    middleware: getDefaultMiddleware => getDefaultMiddleware({ serializableCheck: false }),
  });
  return new Promise(resolve => persistStore(store, null, () => resolve(store)));
}
