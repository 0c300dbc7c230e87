import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../components/feedback/ToastProvider';
import { buildPhoneUrl } from '../utils/phone';

/** Returns functions that open the phone's dialer and mail app. */
export function useContactLinks() {
  const { t } = useTranslation();
  const showToast = useToast();
  const openUrl = (url: string) =>
    Linking.openURL(url).catch(() =>
      showToast({ kind: 'error', message: t('common.linkFailed') }),
    );
  return {
    callPhone: (phone: string) => openUrl(buildPhoneUrl(phone)),
    composeEmail: (email: string) =>
      openUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),
  };
}
