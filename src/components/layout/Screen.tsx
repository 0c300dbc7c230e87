import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { selectIsOnline } from '../../redux/connectionSlice';
import { useAppSelector } from '../../redux/typedHooks';
import { createThemedStyles, sizes, spacing } from '../../themes';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
}

/** The frame of every screen: safe areas, and a centered column on a tablet. */
export function Screen({ header, footer, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const isOnline = useAppSelector(selectIsOnline);
  const isInTab = useIsInTab();
  // The offline banner covers the top inset, and the tab bar the bottom one.
  const safeArea = {
    paddingTop: isOnline ? insets.top : 0,
    paddingBottom: isInTab ? 0 : bottomInset,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.screen, safeArea]}>
      <View style={styles.column}>
        {header}
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </View>
  );
}

/** Returns the padding of a screen's scrolling content, which clears the tab bar's center button. */
export function useContentPadding() {
  return {
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + (useIsInTab() ? sizes.tabButtonOverhang : 0),
  };
}

function useIsInTab(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.contentWidth },
  body: { flex: 1 },
  footer: {
    gap: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
