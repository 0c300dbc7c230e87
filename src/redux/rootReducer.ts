import { combineSlices } from '@reduxjs/toolkit';
import { api } from '../services/api/api';
import { clockSlice } from './clockSlice';
import { connectionSlice } from './connectionSlice';
import { rollCallSlice } from './rollCallSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

export const rootReducer = combineSlices(
  api,
  clockSlice,
  connectionSlice,
  rollCallSlice,
  sessionSlice,
  settingsSlice,
);
