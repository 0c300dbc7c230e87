import { useEffect } from 'react';
import { usePlatform } from '../platform/PlatformContext';
import { syncClock } from '../redux/clockSlice';
import {
  recordSync,
  reportConnectionFailure,
  selectIsOnline,
} from '../redux/connectionSlice';
import { selectMustChangePassword, selectToken } from '../redux/sessionSlice';
import { reloadSession } from '../redux/sessionThunks';
import { useAppDispatch, useAppSelector } from '../redux/typedHooks';
import { api } from '../services/api/api';
import { startLiveUpdates } from '../services/events/liveUpdates';
import { useIsForeground } from './useIsForeground';
import { useToday } from './useOfficeTime';

/** Keeps every mounted query current while the app is signed in, online and in the foreground. */
export function useLiveUpdates() {
  const dispatch = useAppDispatch();
  const { apiBaseUrl } = usePlatform().config;
  const token = useAppSelector(selectToken);
  const mustChangePassword = useAppSelector(selectMustChangePassword);
  const isOnline = useAppSelector(selectIsOnline);
  const isEnabled = useIsForeground() && isOnline && !mustChangePassword;
  // Reconnecting at office midnight refetches everything that depends on "today".
  const today = useToday();

  useEffect(() => {
    if (!token || !isEnabled) {
      return undefined;
    }
    return startLiveUpdates({
      url: `${apiBaseUrl}/events`,
      token,
      refetchTopics: topics => {
        dispatch(api.util.invalidateTags(topics));
        if (topics.includes('users')) {
          dispatch(reloadSession());
        }
      },
      onHeartbeat: clock => {
        dispatch(syncClock(clock));
        dispatch(recordSync());
      },
      onDisconnect: status => {
        if (status === 401 || status === 403) {
          dispatch(reloadSession());
        } else {
          dispatch(reportConnectionFailure());
        }
      },
    });
  }, [apiBaseUrl, dispatch, isEnabled, today, token]);
}
