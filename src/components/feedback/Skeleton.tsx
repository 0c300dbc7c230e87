import { useEffect, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../../themes';

const PULSE_DURATION_MS = 800;

/** The pulsing container of SkeletonBlocks, announced as "Loading". */
export function Skeleton({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  /** Shares the width of a Row with its siblings. */
  fill?: boolean;
  isCircle?: boolean;
}

export function SkeletonBlock({ height, fill, isCircle }: SkeletonBlockProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.block,
        { height },
        fill && styles.fill,
        isCircle && styles.circle,
      ]}
    />
  );
}

/** The blocks of a list of cards. */
export function SkeletonRows({
  rowCount = 6,
  rowHeight = 64,
}: {
  rowCount?: number;
  rowHeight?: number;
}) {
  return Array.from({ length: rowCount }, (_, index) => (
    <SkeletonBlock key={index} height={rowHeight} />
  ));
}

const useStyles = createThemedStyles(colors => ({
  skeleton: {
    flexShrink: 1,
    gap: spacing.sm,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
  },
  block: { borderRadius: radii.card, backgroundColor: colors.surface },
  fill: { flex: 1 },
  circle: { alignSelf: 'center', aspectRatio: 1, borderRadius: radii.full },
}));
