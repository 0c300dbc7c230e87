import { ALL_TOPICS, api } from '../services/api/api';
import { visitsApi } from '../services/api/visitsApi';
import { evictOfflineEntry } from './offlineCache';
import type { RootState, StartAppListening } from './types';

const selectDashboard = visitsApi.endpoints.getDashboard.select();

function selectAnonymizedCount(state: RootState): number | undefined {
  return selectDashboard(state).data?.anonymizedVisitorCount;
}

/** After an anonymization on any phone, drops the cached screens, which may hold the visitor's details. */
export function addPrivacyListeners(startListening: StartAppListening) {
  startListening({
    predicate: (_action, state, previousState) =>
      (selectAnonymizedCount(state) ?? 0) >
      (selectAnonymizedCount(previousState) ?? Infinity),
    effect: async (_action, { delay, dispatch, getState }) => {
      const previousEntries = getState().api.queries;
      // Resetting the whole cache would unmount open forms. This refetches what is on screen instead.
      dispatch(api.util.invalidateTags(ALL_TOPICS));
      await delay(0);
      for (const [cacheKey, entry] of Object.entries(getState().api.queries)) {
        if (
          entry === previousEntries[cacheKey] &&
          entry?.status !== 'pending'
        ) {
          dispatch(evictOfflineEntry(cacheKey));
        }
      }
    },
  });
}
