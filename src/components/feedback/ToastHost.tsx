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

/** Draws toasts below the header. The app has one host, and each sheet another, because a modal covers the app's. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast type="message" config={config} topOffset={top + sizes.header} />
  );
}

function ToastMessage({ kind, message, onRetry }: ToastContent) {
  const styles = useStyles();
  const { t } = useTranslation();
  const handleRetry = () => {
    Toast.hide();
    onRetry?.();
  };
  return (
    <Row role="status" style={styles.toast}>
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
  message: { paddingVertical: spacing.md },
}));
