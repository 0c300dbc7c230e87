import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components';
import { signOut } from '../../redux/sessionThunks';
import { useAppDispatch } from '../../redux/typedHooks';

/** Confirms a sign-out, which also works offline. */
export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ConfirmSheet
      title={t('profile.signOut.title')}
      message={t('profile.signOut.message')}
      confirmButton={{
        variant: 'danger',
        label: t('profile.signOut.action'),
        isLoading: isSigningOut,
        onPress: () => {
          setIsSigningOut(true);
          dispatch(signOut());
        },
      }}
      onClose={onClose}
    />
  );
}
