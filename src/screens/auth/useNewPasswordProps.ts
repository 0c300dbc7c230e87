import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { limits } from '../../services/api/limits.gen';

/** Returns the FormTextField props of a new password that is its form's last field. */
export function useNewPasswordProps(submission: { submitForm(): void }) {
  const { t } = useTranslation();
  return {
    kind: 'newPassword',
    icon: Lock,
    label: t('auth.password.new'),
    hint: t('auth.password.hint', { limit: limits.NewPassword.minLength }),
    returnKeyType: 'done',
    onSubmitEditing: submission.submitForm,
  } as const;
}
