import { createAction, createSlice } from '@reduxjs/toolkit';

export interface ConnectionState {
  isNetworkConnected: boolean;
  isServerReachable: boolean;
  /** The device time of the last successful response or heartbeat. */
  lastSyncMs: number | null;
}

const initialState: ConnectionState = {
  isNetworkConnected: true,
  isServerReachable: true,
  lastSyncMs: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: create => ({
    setNetworkConnected: create.reducer<boolean>((state, { payload }) => {
      state.isNetworkConnected = payload;
    }),
    setServerReachable: create.reducer<boolean>((state, { payload }) => {
      state.isServerReachable = payload;
    }),
    recordSync: create.preparedReducer(
      () => ({ payload: Date.now() }),
      (state, { payload }) => {
        state.lastSyncMs = payload;
        state.isServerReachable = true;
      },
    ),
  }),
  selectors: {
    selectIsOnline: state =>
      state.isNetworkConnected && state.isServerReachable,
    selectLastSyncMs: state => state.lastSyncMs,
  },
});

/** A request or the event stream failed in a way that suggests an unreachable server. */
export const reportConnectionFailure = createAction(
  'connection/reportConnectionFailure',
);

export const { setNetworkConnected, setServerReachable, recordSync } =
  connectionSlice.actions;
export const { selectIsOnline, selectLastSyncMs } = connectionSlice.selectors;
