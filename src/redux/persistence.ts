import { createTransform, type PersistConfig } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import type { KeyValueStorage } from '../platform/types';
import { buildOfflineCache } from './offlineCache';
import type { RootState } from './types';

const WRITE_THROTTLE_MS = 100;

/** Stores the selected part of a slice. At startup it is merged into the slice's initial state. */
function storePart<Key extends keyof RootState>(
  key: Key,
  selectPart: (state: RootState[Key]) => object,
) {
  return createTransform(selectPart, null, { whitelist: [key] });
}

export function createPersistConfig(
  storage: KeyValueStorage,
): PersistConfig<RootState> {
  return {
    key: 'foyer',
    version: 1,
    storage,
    whitelist: [
      'api',
      'clock',
      'connection',
      'rollCall',
      'session',
      'settings',
    ],
    transforms: [
      storePart('api', buildOfflineCache),
      storePart('connection', ({ lastSyncMs }) => ({ lastSyncMs })),
      storePart('session', ({ user, mustChangePassword }) => ({
        user,
        mustChangePassword,
      })),
    ],
    stateReconciler: autoMergeLevel2,
    throttle: WRITE_THROTTLE_MS,
    // By default a slow read is abandoned, and the empty state then overwrites the stored one.
    timeout: 0,
    writeFailHandler: error =>
      console.error('Persisting the store failed', error),
  };
}
