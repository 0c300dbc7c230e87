import Config from 'react-native-config';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

function setBuild(type: 'debug' | 'release', apiBaseUrl: string | undefined) {
  Object.assign(globalThis, { __DEV__: type === 'debug' });
  Config.API_BASE_URL = apiBaseUrl;
}

test('accepts HTTP in a debug build', () => {
  setBuild('debug', 'http://127.0.0.1:8080');

  expect(readConfig().apiBaseUrl).toBe('http://127.0.0.1:8080');
});

test('accepts HTTPS in a release build', () => {
  setBuild('release', 'https://foyer.example');

  expect(readConfig().apiBaseUrl).toBe('https://foyer.example');
});

test('refuses HTTP in a release build', () => {
  setBuild('release', 'http://foyer.example');

  expect(readConfig).toThrow(/API_BASE_URL .* must use HTTPS/);
});

test('removes a trailing slash', () => {
  setBuild('release', 'https://foyer.example/api/');

  expect(readConfig().apiBaseUrl).toBe('https://foyer.example/api');
});

test.each([
  undefined,
  '',
  'foyer.example',
  'https://',
  'https://foyer.example?a=1',
])('names API_BASE_URL when it is %p', apiBaseUrl => {
  setBuild('debug', apiBaseUrl);

  expect(readConfig).toThrow('API_BASE_URL');
});
