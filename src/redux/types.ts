import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Platform } from '../platform/types';
import type { rootReducer } from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Platform, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  Platform,
  UnknownAction
>;
export type StartAppListening = TypedStartListening<
  RootState,
  AppDispatch,
  Platform
>;
