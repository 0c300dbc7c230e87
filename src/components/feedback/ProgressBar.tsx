import { StyleSheet, View } from 'react-native';
import { getTint, radii, useTheme, type ColorName } from '../../themes';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** A decorative bar. The text beside it states the value. */
export function ProgressBar({ fraction, color = 'primary' }: ProgressBarProps) {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={[styles.bar, { backgroundColor: getTint(colors[color]) }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${fraction * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full, overflow: 'hidden' },
});
