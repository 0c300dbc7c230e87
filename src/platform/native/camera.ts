import {
  openCamera,
  type PickerErrorCode,
} from 'react-native-image-crop-picker';
import type { Camera, PhotoResult } from '../types';
import { deleteCameraOriginals, moveToTemporaryDirectory } from './files';

const MAX_SIDE_PIXELS = 2000;

// A quality below 1 makes Android re-encode the photo, which removes its location metadata.
const JPEG_QUALITY = 0.8;

export const camera: Camera = {
  capturePhoto: () =>
    takePhoto().catch(convertErrorToResult).finally(deleteCameraOriginals),
};

async function takePhoto(): Promise<PhotoResult> {
  const image = await openCamera({
    mediaType: 'photo',
    forceJpg: true,
    compressImageMaxWidth: MAX_SIDE_PIXELS,
    compressImageMaxHeight: MAX_SIDE_PIXELS,
    compressImageQuality: JPEG_QUALITY,
  });
  const file = await moveToTemporaryDirectory({
    uri: image.path,
    name: 'photo.jpg',
    type: image.mime,
  });
  return { status: 'captured', file };
}

function convertErrorToResult(error: { code?: PickerErrorCode }): PhotoResult {
  switch (error.code) {
    case 'E_PICKER_CANCELLED':
      return { status: 'cancelled' };
    // Android 10 and older also require the storage permission.
    case 'E_NO_LIBRARY_PERMISSION':
    case 'E_NO_CAMERA_PERMISSION':
      return { status: 'denied' };
    default:
      return { status: 'unavailable' };
  }
}
