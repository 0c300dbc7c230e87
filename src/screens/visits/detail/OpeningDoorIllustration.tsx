import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { Icon } from '../../../components';
import {
  createThemedStyles,
  MOTION_DURATION_MS,
  radii,
  useTheme,
} from '../../../themes';

const WIDTH = 88;
const HEIGHT = 80;
const DOORWAY_WIDTH = 40;

// The doors wait for the screen transition to end.
const DOOR_DELAY_MS = 300;
const DOOR_DURATION_MS = 2 * MOTION_DURATION_MS;
const CHECK_DELAY_MS = DOOR_DELAY_MS + MOTION_DURATION_MS;

/** The logo's doors slide open on a lit check mark. Under reduced motion, Reanimated shows only the last frame. */
export function OpeningDoorIllustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  const openProgress = useSharedValue(0);
  const checkScale = useSharedValue(0);

  useEffect(() => {
    openProgress.set(
      withDelay(DOOR_DELAY_MS, withTiming(1, { duration: DOOR_DURATION_MS })),
    );
    checkScale.set(
      withDelay(
        CHECK_DELAY_MS,
        withSpring(1, { duration: DOOR_DURATION_MS, dampingRatio: 0.5 }),
      ),
    );
  }, [checkScale, openProgress]);

  const lightStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const doorStyle = useAnimatedStyle(() => ({
    width: ((1 - openProgress.get()) * DOORWAY_WIDTH) / 2,
  }));
  const checkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: checkScale.get() }],
  }));

  return (
    <View aria-hidden style={styles.illustration}>
      <Animated.View style={[StyleSheet.absoluteFill, lightStyle]}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Path d="M24 68h40l12 12H12Z" fill={colors.primary} opacity={0.3} />
          <Path
            d="M44 2v5M22 10l3 4M66 10l-3 4M11 29l5 1M77 29l-5 1"
            stroke={colors.accentText}
            strokeLinecap="round"
            strokeWidth={2}
          />
        </Svg>
      </Animated.View>
      <View style={styles.doorway}>
        <Animated.View style={checkStyle}>
          <Icon icon={Check} color="onPrimary" size={28} />
        </Animated.View>
        <Animated.View style={[styles.door, styles.leftDoor, doorStyle]} />
        <Animated.View style={[styles.door, styles.rightDoor, doorStyle]} />
      </View>
      <View style={styles.floor} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    width: WIDTH,
    height: HEIGHT,
  },
  doorway: {
    alignItems: 'center',
    justifyContent: 'center',
    width: DOORWAY_WIDTH,
    height: 52,
    overflow: 'hidden',
    borderTopLeftRadius: DOORWAY_WIDTH / 2,
    borderTopRightRadius: DOORWAY_WIDTH / 2,
    backgroundColor: colors.primary,
  },
  door: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    backgroundColor: colors.onPrimary,
  },
  leftDoor: { left: 0 },
  rightDoor: { right: 0 },
  floor: {
    width: 64,
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.accentText,
  },
}));
