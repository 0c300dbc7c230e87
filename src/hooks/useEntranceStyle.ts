import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../themes';

const RISE_DISTANCE = 32;

/** Returns a style that fades a view in and raises it on mount. Reanimated skips it under reduced motion. */
export function useEntranceStyle() {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: MOTION_DURATION_MS,
        easing: Easing.out(Easing.cubic),
      }),
    );
  }, [progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
}
