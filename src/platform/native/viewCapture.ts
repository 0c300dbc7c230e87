import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { ViewCapture } from '../types';
import { moveToTemporaryDirectory } from './files';

export const viewCapture: ViewCapture = {
  async captureView(viewRef, size) {
    // captureRef takes points on iOS and pixels on Android.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    const uri = await captureRef(viewRef, {
      format: 'png',
      result: 'tmpfile',
      width: size.width / scale,
      height: size.height / scale,
    });
    return moveToTemporaryDirectory({
      uri,
      name: 'capture.png',
      type: 'image/png',
    });
  },
};
