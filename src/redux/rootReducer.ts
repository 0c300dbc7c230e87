import { combineSlices } from '@reduxjs/toolkit';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { apiReducer } from './offlineCache';
import { rollCallSlice } from './rollCallSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  { api: apiReducer },
  clockSlice,
  connectionSlice,
  rollCallSlice,
  sessionSlice,
  settingsSlice,
);
