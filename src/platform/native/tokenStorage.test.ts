import {
  ACCESSIBLE,
  ERROR_CODE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type UserCredentials,
} from 'react-native-keychain';
import { keyValueStorage } from './keyValueStorage';
import { createNativeError } from './testing/createNativeError';
import { tokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  // The library requires its native module at import.
  jest.requireActual('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const keychainItems = new Map<string, UserCredentials>();

beforeEach(() => {
  keychainItems.clear();
  jest
    .mocked(setGenericPassword)
    .mockImplementation(async (username, password, { service = '' } = {}) => {
      const result = { service, storage: STORAGE_TYPE.AES_GCM_NO_AUTH };
      keychainItems.set(service, { ...result, username, password });
      return result;
    });
  jest
    .mocked(getGenericPassword)
    .mockImplementation(
      async ({ service = '' } = {}) => keychainItems.get(service) ?? false,
    );
  jest
    .mocked(resetGenericPassword)
    .mockImplementation(async ({ service = '' } = {}) =>
      keychainItems.delete(service),
    );
});

test('reads the token that was written', async () => {
  await tokenStorage.writeToken('token-1');

  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('reads null after the token is deleted', async () => {
  await tokenStorage.writeToken('token-1');
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('binds the token to this device', async () => {
  await tokenStorage.writeToken('token-1');

  expect(setGenericPassword).toHaveBeenLastCalledWith(
    expect.any(String),
    'token-1',
    expect.objectContaining({
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    }),
  );
});

test('erases the token of an earlier installation', async () => {
  await tokenStorage.writeToken('token-1');
  await keyValueStorage.removeItem('installationMarker');

  expect(await tokenStorage.readToken()).toBeNull();
  expect(keychainItems.size).toBe(0);
});

test('reads null when the keychain rejects', async () => {
  await tokenStorage.writeToken('token-1');
  jest
    .mocked(getGenericPassword)
    .mockRejectedValue(createNativeError(ERROR_CODE.STORAGE_ACCESS_ERROR));

  expect(await tokenStorage.readToken()).toBeNull();
});
