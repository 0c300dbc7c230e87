import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ListCard,
  Notice,
  PersonRow,
  Screen,
  ScreenHeader,
  Text,
  TimeZoneNote,
} from '../../../components';
import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useWrite } from '../../../hooks/useWrite';
import type { ScreenProps } from '../../../navigation/types';
import { endSession } from '../../../redux/sessionSlice';
import { useAppDispatch } from '../../../redux/typedHooks';
import { toApiError } from '../../../services/api/apiError';
import { useUpdateUserMutation } from '../../../services/api/usersApi';
import { OrganizerBookingList } from './OrganizerBookingList';

export function DeactivateUserScreen({
  navigation,
  route,
}: ScreenProps<'DeactivateUser'>) {
  const { user } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOwnAccount = useCurrentUser().id === user.id;
  const [updateUser, { error }] = useUpdateUserMutation();
  const { runWrite, isWriting } = useWrite({
    write: () => updateUser({ id: user.id, body: { active: false } }).unwrap(),
    onSuccess: () =>
      isOwnAccount
        ? dispatch(endSession({ isExpired: false }))
        : navigation.goBack(),
    successMessage: t('admin.deactivation.done'),
    handleError: ({ code }) => code === 'last_hr_user',
  });
  const footer = (
    <>
      {toApiError(error).code === 'last_hr_user' ? (
        <Notice
          icon={CircleAlert}
          tone="error"
          message={t('admin.users.lastHrUser')}
        />
      ) : null}
      <Button
        variant="danger"
        label={t(
          isOwnAccount
            ? 'admin.deactivation.submitOwn'
            : 'admin.deactivation.submit',
        )}
        isLoading={isWriting}
        requiresConnection
        onPress={runWrite}
      />
    </>
  );
  return (
    <Screen
      header={<ScreenHeader title={t('admin.deactivation.title')} />}
      footer={footer}
    >
      <TimeZoneNote />
      <OrganizerBookingList userId={user.id}>
        <ListCard>
          <PersonRow name={user.displayName} detail={user.email} />
        </ListCard>
        <Notice
          icon={TriangleAlert}
          tone="warning"
          message={t(
            isOwnAccount
              ? 'admin.deactivation.warningOwn'
              : 'admin.deactivation.warning',
          )}
        />
        <Text color="textSecondary">{t('admin.deactivation.records')}</Text>
      </OrganizerBookingList>
    </Screen>
  );
}
