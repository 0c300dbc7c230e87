import type { Platform } from '../types';
import { camera } from './camera';
import { readConfig } from './config';
import { getDateTimePicker } from './dateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { keyValueStorage } from './keyValueStorage';
import { locale } from './locale';
import { createNetwork } from './network';
import { sharing } from './sharing';
import { splashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';
import { viewCapture } from './viewCapture';

/** Returns the adapters of the device libraries. Throws if API_BASE_URL is missing or invalid. */
export function createNativePlatform(): Platform {
  return {
    config: readConfig(),
    tokenStorage,
    keyValueStorage,
    camera,
    viewCapture,
    files,
    documentPicker,
    sharing,
    dateTimePicker: getDateTimePicker(),
    network: createNetwork(),
    locale,
    splashScreen,
  };
}
