import NetInfo from '@react-native-community/netinfo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import type { Network } from '../types';

const ANDROID_17_API_LEVEL = 37;

export function createNetwork(): Network {
  // By default NetInfo polls a Google address. The app probes its own server instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToConnection(listener) {
      // The request needs an activity, which may not exist yet when createNetwork runs.
      requestLocalNetworkAccess();
      // isConnected is null while the state is unknown.
      const unsubscribe = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false),
      );
      // iOS reports no network changes to an app in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        status => {
          if (status === 'active') {
            NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}

/**
 * Without this permission, Android 17 drops connections to a server on the LAN.
 * Any host name can resolve to one, so the request does not depend on API_BASE_URL.
 */
function requestLocalNetworkAccess() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_17_API_LEVEL) {
    PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK,
    );
  }
}
