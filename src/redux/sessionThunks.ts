import { authApi } from '../services/api/authApi';
import type { Schemas } from '../services/api/types';
import { syncClock } from './clockSlice';
import { selectIsOnline } from './connectionSlice';
import {
  endSession,
  resumeSession,
  selectCurrentUser,
  startSession,
  updateSession,
} from './sessionSlice';
import type { AppThunk } from './types';

export function signIn(credentials: Schemas['LoginRequest']): AppThunk {
  return async (dispatch, _getState, platform) => {
    const login = await dispatch(
      authApi.endpoints.login.initiate(credentials, { track: false }),
    ).unwrap();
    await platform.tokenStorage.writeToken(login.token);
    dispatch(syncClock(login));
    dispatch(startSession(login));
  };
}

/** Signs out on this phone even if the server cannot be told to revoke the token. */
export function signOut(): AppThunk {
  return async (dispatch, getState) => {
    if (selectIsOnline(getState())) {
      await dispatch(authApi.endpoints.logout.initiate());
    }
    dispatch(endSession({ isExpired: false }));
  };
}

/** Joins the persisted user with the keychain's token at startup. One without the other is erased. */
export function restoreSession(): AppThunk {
  return async (dispatch, getState, platform) => {
    const token = await platform.tokenStorage.readToken();
    dispatch(
      token && selectCurrentUser(getState())
        ? resumeSession(token)
        : endSession({ isExpired: false }),
    );
  };
}

/** Loads the user's current name and role, and the server clock. */
export function reloadSession(): AppThunk {
  return async dispatch => {
    const { data, isSuccess } = await dispatch(
      authApi.endpoints.getSession.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    if (isSuccess) {
      dispatch(syncClock(data));
      dispatch(updateSession(data));
    }
  };
}
