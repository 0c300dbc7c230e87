import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEntranceProgress } from '../../hooks/useEntranceStyle';
import { createThemedStyles, MOTION_DURATION_MS } from '../../themes';

const RADIUS = 200;

interface RippleProps {
  center: { left: number; top: number };
  borderRadius: number;
  onEnd(): void;
}

/** A circle that grows from `center` and fades, clipped to its parent. */
export function Ripple({ center, borderRadius, onEnd }: RippleProps) {
  const styles = useStyles();
  const progress = useEntranceProgress();
  const growthStyle = useAnimatedStyle(() => ({
    opacity: 0.25 * (1 - progress.get()),
    transform: [{ scale: progress.get() }],
  }));

  const handleEnd = useEffectEvent(onEnd);
  useEffect(() => {
    const timer = setTimeout(() => handleEnd(), MOTION_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <View style={[StyleSheet.absoluteFill, styles.clip, { borderRadius }]}>
      <Animated.View style={[styles.circle, center, growthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  clip: { overflow: 'hidden' },
  circle: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    margin: -RADIUS,
    borderRadius: RADIUS,
    backgroundColor: colors.textPrimary,
  },
}));
