import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../themes';

const RISE_DISTANCE = 32;

/** Returns a value that eases from 0 to 1 on mount. Under reduced motion, Reanimated jumps to 1. */
export function useEntranceProgress(durationMs = MOTION_DURATION_MS) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(
      withTiming(1, { duration: durationMs, easing: Easing.out(Easing.cubic) }),
    );
  }, [durationMs, progress]);
  return progress;
}

/** Returns a style that fades a view in and raises it on mount. */
export function useEntranceStyle() {
  const progress = useEntranceProgress();
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
}
