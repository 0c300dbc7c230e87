import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../themes';

interface FlexProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

/** Lays its children out horizontally, centered vertically. */
export function Row({
  gap = 'md',
  fill,
  wrap,
  style,
  ...props
}: FlexProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap] },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

export function Column({
  gap,
  fill,
  centered,
  style,
  ...props
}: FlexProps & { centered?: boolean }) {
  return (
    <View
      style={[
        gap && { gap: spacing[gap] },
        fill && styles.fill,
        centered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  centered: { alignItems: 'center' },
});
