import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet, Row } from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useWrite } from '../../../hooks/useWrite';
import type { User } from '../../../services/api/types';
import {
  useResetUserPasswordMutation,
  useUpdateUserMutation,
} from '../../../services/api/usersApi';

export function UserActions({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOwnAccount = useCurrentUser().id === user.id;
  if (!user.active) {
    return <ReactivateButton user={user} />;
  }
  return (
    <Row gap="sm" wrap>
      {/* A reset of one's own password would end the session before the new password is read. */}
      {isOwnAccount ? (
        <Button
          variant="secondary"
          label={t('auth.changePassword.title')}
          fill
          onPress={() => navigation.navigate('ChangePassword')}
        />
      ) : (
        <ResetPasswordButton user={user} />
      )}
      <Button
        variant="danger"
        label={t('admin.deactivate')}
        fill
        requiresConnection
        onPress={() => navigation.navigate('DeactivateUser', { user })}
      />
    </Row>
  );
}

function ReactivateButton({ user }: { user: User }) {
  const { t } = useTranslation();
  const [updateUser] = useUpdateUserMutation();
  const { runWrite, isWriting } = useWrite({
    write: () => updateUser({ id: user.id, body: { active: true } }).unwrap(),
    successMessage: t('admin.users.reactivated'),
  });
  return (
    <Button
      label={t('admin.users.reactivate')}
      isLoading={isWriting}
      requiresConnection
      onPress={runWrite}
    />
  );
}

function ResetPasswordButton({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resetUserPassword] = useResetUserPasswordMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { runWrite, isWriting } = useWrite({
    write: () => resetUserPassword(user.id).unwrap(),
    onSuccess: userWithPassword => {
      setIsConfirming(false);
      navigation.navigate('TemporaryPassword', { user: userWithPassword });
    },
  });
  return (
    <>
      <Button
        variant="secondary"
        label={t('admin.passwordReset.action')}
        fill
        requiresConnection
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('admin.passwordReset.title')}
          message={t('admin.passwordReset.message', { name: user.displayName })}
          confirmButton={{
            label: t('admin.passwordReset.action'),
            isLoading: isWriting,
            requiresConnection: true,
            onPress: runWrite,
          }}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
