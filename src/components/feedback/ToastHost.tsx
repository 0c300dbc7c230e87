import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createThemedStyles, radii, sizes, spacing } from '../../themes';
import { LinkButton } from '../buttons/LinkButton';
import { Icon } from '../icons/Icon';
import { Row } from '../layout/Flex';
import { Text } from '../text/Text';
import type { ToastContent } from './ToastProvider';

const ICONS = {
  success: { icon: CircleCheck, color: 'accentText' },
  offline: { icon: WifiOff, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

const config = {
  message: ({
    props,
    isVisible,
  }: ToastConfigParams<{ toast?: ToastContent }>) =>
    isVisible && props.toast ? <ToastMessage {...props.toast} /> : null,
};

/** Draws toasts. The app has one host, and each sheet another, because a modal covers the app's. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast type="message" config={config} topOffset={top + spacing.sm} />;
}

function ToastMessage({ kind, message, onRetry }: ToastContent) {
  const styles = useStyles();
  const { t } = useTranslation();
  const handleRetry = () => {
    Toast.hide();
    onRetry?.();
  };
  return (
    // A short success toast covers only the title. A wider one would cover the back button.
    <Row
      role="status"
      style={[styles.toast, kind !== 'success' && styles.belowHeader]}
    >
      <Icon {...ICONS[kind]} />
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {onRetry ? (
        <LinkButton label={t('common.actions.retry')} onPress={handleRetry} />
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles(colors => ({
  toast: {
    maxWidth: '92%',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 16px ${colors.shadow}`,
  },
  belowHeader: { marginTop: sizes.header - spacing.sm },
  message: { paddingVertical: spacing.md },
}));
