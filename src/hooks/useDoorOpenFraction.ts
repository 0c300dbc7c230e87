import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { MOTION_DURATION_MS } from '../themes';

const OPENING_DURATION_MS = 900;

/** Returns how far the logo's door is open, rising from 0 to 1 after mount. Reanimated skips to 1 under reduced motion. */
export function useDoorOpenFraction() {
  const openFraction = useSharedValue(0);
  useEffect(() => {
    // The delay lets the screen's own transition finish.
    openFraction.set(
      withDelay(
        MOTION_DURATION_MS,
        withTiming(1, {
          duration: OPENING_DURATION_MS,
          easing: Easing.out(Easing.cubic),
        }),
      ),
    );
  }, [openFraction]);
  return openFraction;
}
