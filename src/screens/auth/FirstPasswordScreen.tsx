import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField, LinkButton, Row } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { selectIsOnline } from '../../redux/connectionSlice';
import { reloadSession, signOut } from '../../redux/sessionThunks';
import { useAppDispatch, useAppSelector } from '../../redux/typedHooks';
import { spacing } from '../../themes';
import { getFirstName } from '../../utils/text';
import { AuthForm } from './AuthForm';
import { useNewPasswordProps } from './useNewPasswordProps';
import { usePasswordChange } from './usePasswordChange';

/** The only screen of a session that began with a temporary password. */
export function FirstPasswordScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const { displayName } = useCurrentUser();
  const { form, submission } = usePasswordChange();
  const newPasswordProps = useNewPasswordProps(submission);

  // The password may have been saved just before the connection dropped.
  useEffect(() => {
    if (isOnline) {
      dispatch(reloadSession());
    }
  }, [dispatch, isOnline]);

  return (
    <AuthForm
      header={
        <Row style={styles.header}>
          <LinkButton
            label={t('profile.signOut.action')}
            onPress={() => dispatch(signOut())}
          />
        </Row>
      }
      icon={ShieldCheck}
      title={t('auth.firstPassword.title')}
      subtitle={t('auth.firstPassword.subtitle', {
        name: getFirstName(displayName),
      })}
      submitLabel={t('auth.firstPassword.submit')}
      submission={submission}
    >
      <FormTextField
        form={form}
        name="currentPassword"
        nextName="newPassword"
        kind="password"
        icon={KeyRound}
        label={t('auth.password.temporary')}
      />
      <FormTextField form={form} name="newPassword" {...newPasswordProps} />
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  header: { justifyContent: 'flex-end', paddingHorizontal: spacing.lg },
});
