import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  createThemedStyles,
  MOTION_DURATION_MS,
  radii,
  sizes,
  spacing,
} from '../../themes';
import { Touchable } from '../buttons/Touchable';
import { Column } from '../layout/Flex';
import { Text } from '../text/Text';

const THUMB_SIZE = 22;

interface SwitchFieldProps {
  label: string;
  hint: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchField({
  label,
  hint,
  value,
  onChange,
}: SwitchFieldProps) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_SIZE : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Column fill>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View
          style={[styles.thumb, value && styles.checkedThumb, thumbPosition]}
        />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: 2 * (THUMB_SIZE + spacing.xs),
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textSecondary,
  },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
