import {
  createAction,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Schemas, Session, User } from '../services/api/types';

export interface SessionState {
  /** Stored in the keychain, never with the rest of the state. */
  token: string | null;
  user: User | null;
  mustChangePassword: boolean;
  /** True after the server ended the session, until the next sign-in. */
  isExpired: boolean;
}

const initialState: SessionState = {
  token: null,
  user: null,
  mustChangePassword: false,
  isExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession: (
      _state,
      { payload }: PayloadAction<Schemas['LoginResult']>,
    ) => ({
      token: payload.token,
      user: payload.user,
      mustChangePassword: payload.mustChangePassword,
      isExpired: false,
    }),
    resumeSession: (state, { payload: token }: PayloadAction<string>) => {
      state.token = token;
    },
    updateSession: (state, { payload }: PayloadAction<Session>) => {
      // A response can arrive after its user has signed out.
      if (state.user?.id === payload.user.id) {
        state.user = payload.user;
        state.mustChangePassword = payload.mustChangePassword;
      }
    },
    endSession: (
      _state,
      { payload }: PayloadAction<{ isExpired: boolean }>,
    ) => ({ ...initialState, ...payload }),
  },
  selectors: {
    selectToken: state => state.token,
    selectCurrentUser: state => state.user,
    selectRole: state => state.user?.role,
    selectMustChangePassword: state => state.mustChangePassword,
    selectIsSessionExpired: state => state.isExpired,
  },
});

/** The server answered 403, so the stored role may be outdated. */
export const reportAccessDenied = createAction('session/reportAccessDenied');

/** Every slice that holds office data resets on this action. */
export const clearOfficeData = createAction('session/clearOfficeData');

export const { startSession, resumeSession, updateSession, endSession } =
  sessionSlice.actions;
export const {
  selectToken,
  selectCurrentUser,
  selectRole,
  selectMustChangePassword,
  selectIsSessionExpired,
} = sessionSlice.selectors;
