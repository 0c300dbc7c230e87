import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  IconButton,
  ListCard,
  Notice,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonBlock,
  SkeletonRows,
  TimeZoneNote,
} from '../../../components';
import {
  USER_HEADING_AVATAR_SIZE,
  UserHeading,
} from '../../../components/headers/UserHeading';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useFormatters } from '../../../hooks/useOfficeTime';
import type { ScreenProps } from '../../../navigation/types';
import type { User } from '../../../services/api/types';
import { useGetUserQuery } from '../../../services/api/usersApi';
import { OrganizerBookingList } from './OrganizerBookingList';
import { UserActions } from './UserActions';

const skeleton = (
  <>
    <SkeletonBlock height={USER_HEADING_AVATAR_SIZE} isCircle />
    <SkeletonRows rowCount={4} />
  </>
);

export function UserDetailScreen({
  navigation,
  route,
}: ScreenProps<'UserDetail'>) {
  const { t } = useTranslation();
  const query = useGetUserQuery(route.params.userId);
  const user = query.currentData;
  const editButton = user ? (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('admin.users.editTitle')}
      onPress={() => navigation.navigate('UserForm', { user })}
    />
  ) : null;
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('admin.users.detailTitle')}
          actions={editButton}
        />
      }
      footer={user ? <UserActions user={user} /> : null}
    >
      <TimeZoneNote />
      <QueryView query={query} skeleton={skeleton}>
        {loadedUser => (
          <OrganizerBookingList userId={loadedUser.id} skeleton={skeleton}>
            <UserDetails user={loadedUser} />
          </OrganizerBookingList>
        )}
      </QueryView>
    </Screen>
  );
}

function UserDetails({ user }: { user: User }) {
  const { t } = useTranslation();
  const { composeEmail } = useContactLinks();
  const { formatDate, getDayKey } = useFormatters();
  return (
    <>
      {user.active ? null : (
        <Notice
          icon={UserRoundX}
          tone="warning"
          message={t('admin.users.deactivatedNotice')}
        />
      )}
      <UserHeading user={user} />
      <ListCard>
        <DetailRow
          icon={Mail}
          label={t('admin.users.email')}
          value={user.email}
          onPress={() => composeEmail(user.email)}
        />
        <DetailRow
          icon={CalendarPlus}
          label={t('admin.users.createdAt')}
          value={formatDate(getDayKey(user.createdAt), 'short')}
        />
      </ListCard>
    </>
  );
}
