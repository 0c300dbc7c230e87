import { createSlice } from '@reduxjs/toolkit';
import type { ServerClock } from '../services/api/types';

// Smaller differences are network latency, and applying them would re-render every screen.
const OFFSET_TOLERANCE_MS = 1_000;

export const clockSlice = createSlice({
  name: 'clock',
  initialState: {
    /** The server's time minus the device's. */
    offsetMs: 0,
    timeZone: 'UTC',
  },
  reducers: create => ({
    syncClock: create.preparedReducer(
      ({ serverTime, timeZone }: ServerClock) => ({
        payload: { offsetMs: Date.parse(serverTime) - Date.now(), timeZone },
      }),
      (state, { payload }) => {
        state.timeZone = payload.timeZone;
        if (Math.abs(payload.offsetMs - state.offsetMs) > OFFSET_TOLERANCE_MS) {
          state.offsetMs = payload.offsetMs;
        }
      },
    ),
  }),
  selectors: {
    selectClockOffsetMs: state => state.offsetMs,
    selectTimeZone: state => state.timeZone,
  },
});

export const { syncClock } = clockSlice.actions;
export const { selectClockOffsetMs, selectTimeZone } = clockSlice.selectors;
