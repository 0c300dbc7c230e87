import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useEntranceStyle } from '../../hooks/useEntranceStyle';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { ToastHost } from '../feedback/ToastHost';
import { Column, Row } from '../layout/Flex';
import { Text } from '../text/Text';

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  message?: string;
  /** Buttons, pinned below the content. */
  footer?: ReactNode;
  /** Gives the children the full height and no ScrollView, as a virtualized list needs. */
  hasList?: boolean;
}

/**
 * A bottom sheet, open while it is mounted. iOS cannot present one modal while it dismisses another,
 * so a flow of several steps keeps one Sheet mounted and changes its content.
 */
export function Sheet({
  title,
  onClose,
  message,
  footer,
  hasList,
  children,
}: SheetProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const entranceStyle = useEntranceStyle();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top + spacing.xl }]}
      >
        <Pressable
          accessible={false}
          focusable={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Animated.View
          style={[
            styles.sheet,
            hasList && styles.fullHeight,
            { paddingBottom: bottomInset + spacing.md },
            entranceStyle,
          ]}
        >
          <Row gap="xs" style={styles.header}>
            <Column fill>
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
            </Column>
            <IconButton
              icon={X}
              color="textSecondary"
              accessibilityLabel={t('common.actions.close')}
              onPress={onClose}
            />
          </Row>
          {hasList ? (
            <Column fill>{children}</Column>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {message ? <Text color="textSecondary">{message}</Text> : null}
              {children}
            </ScrollView>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentWidth,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheetBackground,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
}));
