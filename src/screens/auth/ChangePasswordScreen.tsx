import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';
import { FormScreen, FormTextField, Notice } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useNewPasswordProps } from './useNewPasswordProps';
import { usePasswordChange } from './usePasswordChange';

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const { form, submission } = usePasswordChange(navigation.goBack);
  const newPasswordProps = useNewPasswordProps(submission);
  return (
    <FormScreen
      title={t('auth.changePassword.title')}
      submitLabel={t('auth.changePassword.submit')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        kind="password"
        icon={KeyRound}
        label={t('auth.password.current')}
        autoFocus
      />
      <FormTextField form={form} name="newPassword" {...newPasswordProps} />
      <Notice
        icon={Info}
        tone="textSecondary"
        message={t('auth.changePassword.otherSessions')}
      />
    </FormScreen>
  );
}
