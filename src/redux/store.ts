import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { Platform } from '../platform/types';
import { api } from '../services/api/api';
import { addConnectionListeners } from './connectionListeners';
import { retainOfflineEntries } from './offlineCache';
import { createPersistConfig } from './persistence';
import { addPrivacyListeners } from './privacyListeners';
import { rootReducer } from './rootReducer';
import { addSessionListeners } from './sessionListeners';
import type { AppDispatch, RootState } from './types';

export type AppStore = ReturnType<typeof createAppStore>['store'];

/** Returns a store whose thunks and listeners receive `platform`. Rehydration starts at once. */
export function createAppStore(platform: Platform) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Platform>({
    extra: platform,
  });
  addSessionListeners(listeners.startListening);
  addConnectionListeners(listeners.startListening);
  addPrivacyListeners(listeners.startListening);

  const store = configureStore({
    reducer: persistReducer(
      createPersistConfig(platform.keyValueStorage),
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: platform },
        // Both development checks walk the whole cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(retainOfflineEntries, api.middleware),
  });
  return { store, persistor: persistStore(store) };
}
