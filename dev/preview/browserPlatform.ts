import type { Platform } from '../../src/platform/types';
import { API_PATH_PREFIX } from './apiProxy';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { captureSvg, downloadFile, pickFile } from './browserFiles';

const TOKEN_KEY = 'token';

/** Returns the browser's stand-ins for the phone's services. */
export function createBrowserPlatform(): Platform {
  const formatOptions = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
  }).resolvedOptions();
  return {
    config: { apiBaseUrl: API_PATH_PREFIX },
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    keyValueStorage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    camera: {
      capturePhoto: async () => {
        const permission = await navigator.permissions.query({
          name: 'camera',
        });
        if (permission.state === 'denied') {
          return { status: 'denied' };
        }
        const file = await pickFile('image/png,image/jpeg');
        return file ? { status: 'captured', file } : { status: 'cancelled' };
      },
    },
    viewCapture: {
      captureView: (viewRef, size) => captureSvg(viewRef.current, size),
    },
    files: {
      appendToForm: async (form, field, file) => {
        const response = await fetch(file.uri);
        form.append(field, await response.blob(), file.name);
      },
      deleteFile: async file => URL.revokeObjectURL(file.uri),
      // Object URLs end with the page.
      deleteTemporaryFiles: async () => {},
    },
    documentPicker: { pickSpreadsheet: () => pickFile('.csv,.tsv,.txt,.xlsx') },
    sharing: {
      shareText: async text =>
        downloadFile(
          'shared.txt',
          `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`,
        ),
      shareFile: async file =>
        downloadFile(file.name, `data:${file.type};base64,${file.base64}`),
    },
    dateTimePicker: { isInline: true, Picker: BrowserDateTimePicker },
    network: {
      subscribeToConnection: listener => {
        const reportConnection = () => listener(navigator.onLine);
        const controller = new AbortController();
        addEventListener('online', reportConnection, controller);
        addEventListener('offline', reportConnection, controller);
        reportConnection();
        return () => controller.abort();
      },
    },
    locale: {
      getLanguageCodes: () =>
        navigator.languages.map(tag => new Intl.Locale(tag).language),
      getTimeZone: () => formatOptions.timeZone,
      uses24HourClock: () => !formatOptions.hour12,
    },
    splashScreen: { hideSplashScreen: async () => {} },
  };
}
