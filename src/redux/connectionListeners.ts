import { isAnyOf } from '@reduxjs/toolkit';
import { ALL_TOPICS, api } from '../services/api/api';
import { sendRequest } from '../services/api/httpClient';
import {
  reportConnectionFailure,
  selectIsOnline,
  setNetworkConnected,
  setServerReachable,
} from './connectionSlice';
import type { StartAppListening } from './types';

const PROBE_TIMEOUT_MS = 5_000;
const PROBE_INTERVAL_MS = 3_000;

export function addConnectionListeners(startListening: StartAppListening) {
  // One failed request does not mean that the server is down, so the health route decides.
  startListening({
    matcher: isAnyOf(reportConnectionFailure, setNetworkConnected),
    effect: async (_action, listener) => {
      listener.unsubscribe();
      let isReachable = false;
      while (!isReachable) {
        const { error } = await sendRequest({
          baseURL: listener.extra.config.apiBaseUrl,
          url: '/healthz',
          timeout: PROBE_TIMEOUT_MS,
        });
        isReachable = !error;
        listener.dispatch(setServerReachable(isReachable));
        if (!isReachable) {
          await listener.condition(
            setNetworkConnected.match,
            PROBE_INTERVAL_MS,
          );
        }
      }
      listener.subscribe();
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOnline(state) && !selectIsOnline(previousState),
    effect: (_action, { dispatch }) => {
      dispatch(api.util.invalidateTags(ALL_TOPICS));
    },
  });
}
