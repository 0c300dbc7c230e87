import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { files } from './files';
import {
  readStoredFile,
  resetFileSystem,
  storedFiles,
} from './testing/fakeFileSystem';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/fakeFileSystem').fakeFileSystem,
);

const SIZE = { width: 900, height: 450 };

beforeEach(() => {
  resetFileSystem();
  storedFiles.set('/tmp/snapshot.png', 'signature');
  jest.mocked(captureRef).mockResolvedValue('/tmp/snapshot.png');
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
});

test('returns the capture as a PNG file', async () => {
  const file = await viewCapture.captureView(createRef(), SIZE);

  expect(file.type).toBe('image/png');
  expect(readStoredFile(file.uri)).toBe('signature');
});

test('stores the capture among the temporary files', async () => {
  await viewCapture.captureView(createRef(), SIZE);

  await files.deleteTemporaryFiles();

  expect(storedFiles.size).toBe(0);
});

test.each([
  ['pixels', 'android', SIZE],
  ['points', 'ios', { width: 300, height: 150 }],
] as const)('passes the size in %s on %s', async (_unit, system, expected) => {
  jest.replaceProperty(Platform, 'OS', system);

  await viewCapture.captureView(createRef(), SIZE);

  expect(captureRef).toHaveBeenLastCalledWith(
    expect.anything(),
    expect.objectContaining(expected),
  );
});
