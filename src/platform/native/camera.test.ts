import { Platform } from 'react-native';
import {
  openCamera,
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import { camera } from './camera';
import { createNativeError } from './testing/createNativeError';
import { resetFileSystem, storedFiles } from './testing/fakeFileSystem';

jest.mock('react-native-image-crop-picker', () => ({ openCamera: jest.fn() }));
jest.mock(
  '@dr.pogodin/react-native-fs',
  () => jest.requireActual('./testing/fakeFileSystem').fakeFileSystem,
);

beforeEach(() => {
  resetFileSystem();
  jest.replaceProperty(Platform, 'OS', 'android');
  storedFiles.set('/external/Pictures/original.jpg', 'original');
  storedFiles.set('/external/Pictures/resized.jpg', 'resized');
  jest.mocked(openCamera).mockResolvedValue({
    path: 'file:///external/Pictures/resized.jpg',
    mime: 'image/jpeg',
    size: 400_000,
    width: 2000,
    height: 1500,
  });
});

test('returns the photo as a JPEG file', async () => {
  expect(await camera.capturePhoto()).toEqual({
    status: 'captured',
    file: {
      uri: expect.stringMatching(/^file:.+\.jpg$/),
      name: 'photo.jpg',
      type: 'image/jpeg',
    },
  });
});

test('requests a re-encoded photo of at most 2,000 pixels a side', async () => {
  await camera.capturePhoto();

  expect(openCamera).toHaveBeenLastCalledWith(
    expect.objectContaining({
      compressImageMaxWidth: 2000,
      compressImageMaxHeight: 2000,
      compressImageQuality: 0.8,
    }),
  );
});

test('deletes the original photo on Android', async () => {
  await camera.capturePhoto();

  expect([...storedFiles.values()]).toEqual(['resized']);
});

test('leaves no photo on Android when the capture fails', async () => {
  jest
    .mocked(openCamera)
    .mockRejectedValue(
      createNativeError<PickerErrorCode>('E_NO_IMAGE_DATA_FOUND'),
    );

  await camera.capturePhoto();

  expect(storedFiles.size).toBe(0);
});

test.each<[PickerErrorCode, string]>([
  ['E_PICKER_CANCELLED', 'cancelled'],
  ['E_NO_CAMERA_PERMISSION', 'denied'],
  ['E_NO_LIBRARY_PERMISSION', 'denied'],
  ['E_CAMERA_IS_NOT_AVAILABLE', 'unavailable'],
  ['E_CANNOT_LAUNCH_CAMERA', 'unavailable'],
  ['E_FAILED_TO_OPEN_CAMERA', 'unavailable'],
  ['E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR', 'unavailable'],
])('reports %s as %s', async (code, status) => {
  jest.mocked(openCamera).mockRejectedValue(createNativeError(code));

  expect(await camera.capturePhoto()).toEqual({ status });
});
