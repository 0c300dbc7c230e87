import { Children, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  createThemedStyles,
  radii,
  spacing,
  useTheme,
  type Tone,
} from '../../themes';

interface CardProps extends ViewProps {
  /** The color of the status bar on the left edge. */
  tone?: Tone;
}

export function Card({ tone, style, children, ...props }: CardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, tone && styles.cardWithStatusBar, style]}
      {...props}
    >
      {tone ? (
        <View style={[styles.statusBar, { backgroundColor: colors[tone] }]} />
      ) : null}
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.listCard}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.dividedRow}>{row}</View>
      ))}
    </Card>
  );
}

const STATUS_BAR_WIDTH = 5;

const useStyles = createThemedStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md,
  },
  cardWithStatusBar: { paddingLeft: spacing.md + STATUS_BAR_WIDTH },
  statusBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: STATUS_BAR_WIDTH,
  },
  listCard: { paddingVertical: 0 },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
}));
