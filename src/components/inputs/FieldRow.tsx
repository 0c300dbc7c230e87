import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../themes';

const MIN_FIELD_WIDTH = 150;

/** Places fields side by side, and stacks them on a narrow screen or with large text. */
export function FieldRow({ children }: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.cell, { flexBasis }]}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    rowGap: spacing.lg,
  },
  cell: { flexGrow: 1, flexShrink: 1 },
});
