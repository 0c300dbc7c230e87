import { api } from '../services/api/api';
import {
  clearOfficeData,
  endSession,
  reportAccessDenied,
  resumeSession,
  selectRole,
  updateSession,
} from './sessionSlice';
import { reloadSession } from './sessionThunks';
import type { StartAppListening } from './types';

export function addSessionListeners(startListening: StartAppListening) {
  startListening({
    actionCreator: endSession,
    effect: (_action, { extra: platform }) =>
      platform.tokenStorage.deleteToken(),
  });

  startListening({
    predicate: (action, state, previousState) =>
      endSession.match(action) ||
      (updateSession.match(action) &&
        selectRole(state) !== selectRole(previousState)),
    effect: async (_action, { dispatch, extra: platform }) => {
      dispatch(api.util.resetApiState());
      dispatch(clearOfficeData());
      await platform.files.deleteTemporaryFiles();
    },
  });

  // A crash or a forced exit can leave a photo or a signature behind.
  startListening({
    actionCreator: resumeSession,
    effect: (_action, { extra: platform }) =>
      platform.files.deleteTemporaryFiles(),
  });

  startListening({
    actionCreator: reportAccessDenied,
    effect: (_action, { dispatch }) => dispatch(reloadSession()),
  });
}
