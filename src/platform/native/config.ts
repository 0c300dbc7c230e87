import Config from 'react-native-config';
import type { Platform } from '../types';

// React Native's URL constructor does not validate its argument.
const BASE_URL_PATTERN = /^https?:\/\/[^\s/?#]+[^\s?#]*$/;

export function readConfig(): Platform['config'] {
  const url = Config.API_BASE_URL ?? '';
  if (!BASE_URL_PATTERN.test(url)) {
    throw new Error(
      `API_BASE_URL "${url}" is not an HTTP or HTTPS address; set it as .env.example describes and rebuild the app`,
    );
  }
  if (!__DEV__ && !url.startsWith('https://')) {
    throw new Error(`API_BASE_URL "${url}" must use HTTPS in a release build`);
  }
  return { apiBaseUrl: url.replace(/\/+$/, '') };
}
