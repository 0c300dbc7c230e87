import { waitFor } from '@testing-library/react-native';
import {
  AppState,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { createNetwork } from './network';

// The library's own code runs, because the reachability request is made there.
jest.mock('@react-native-community/netinfo', () => {
  jest.requireActual('react-native').NativeModules.RNCNetInfo = {
    addListener: jest.fn(),
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    removeListeners: jest.fn(),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchSpy = jest
  .spyOn(globalThis, 'fetch')
  .mockRejectedValue(new Error('unexpected request'));
const requestPermission = jest
  .spyOn(PermissionsAndroid, 'request')
  .mockResolvedValue('granted');

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

function setNativeState(isConnected: boolean | null) {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected });
}

function emitNativeState(isConnected: boolean) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
}

async function subscribeWithState(isConnected: boolean | null) {
  setNativeState(isConnected);
  const listener = jest.fn();
  const unsubscribe = createNetwork().subscribeToConnection(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  return { listener, unsubscribe };
}

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %p as %p', async (isConnected, expected) => {
  const { listener } = await subscribeWithState(isConnected);

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test('sends no reachability request', async () => {
  await subscribeWithState(true);

  expect(fetchSpy).not.toHaveBeenCalled();
});

test('reports a lost connection', async () => {
  const { listener } = await subscribeWithState(true);

  emitNativeState(false);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports nothing after unsubscribing', async () => {
  const { listener, unsubscribe } = await subscribeWithState(true);

  unsubscribe();
  emitNativeState(false);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test('reads the state again when the app becomes active', async () => {
  const { listener } = await subscribeWithState(true);
  const onAppStateChange = jest.mocked(AppState.addEventListener).mock
    .lastCall?.[1];

  setNativeState(false);
  onAppStateChange?.('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));
});

describe('on Android', () => {
  function setApiLevel(apiLevel: number) {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  test('requests local network access from API level 37', async () => {
    setApiLevel(37);

    await subscribeWithState(true);

    expect(requestPermission).toHaveBeenCalledWith(
      'android.permission.ACCESS_LOCAL_NETWORK',
    );
  });

  test('requests no permission before API level 37', async () => {
    setApiLevel(36);

    await subscribeWithState(true);

    expect(requestPermission).not.toHaveBeenCalled();
  });
});
