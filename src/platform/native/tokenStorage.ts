import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStorage } from '../types';
import { keyValueStorage } from './keyValueStorage';

const SERVICE = 'app.foyer.office.session';
const USERNAME = 'token';

// Uninstalling the app on iOS erases keyValueStorage but not the keychain.
const INSTALLATION_MARKER_KEY = 'installationMarker';

async function readToken(): Promise<string | null> {
  try {
    if ((await keyValueStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await deleteToken();
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  } catch {
    return null;
  }
}

async function writeToken(token: string): Promise<void> {
  await setGenericPassword(USERNAME, token, {
    service: SERVICE,
    accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  });
  await keyValueStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
}

async function deleteToken(): Promise<void> {
  await resetGenericPassword({ service: SERVICE });
}

export const tokenStorage: TokenStorage = {
  readToken,
  writeToken,
  deleteToken,
};
