import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Users from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, MenuRow, Text } from '../../components';
import { getPageItems } from '../../services/api/requests';
import { useListRoomsQuery } from '../../services/api/roomsApi';
import { useListUsersInfiniteQuery } from '../../services/api/usersApi';

/** The steps that a new office has yet to take. Renders nothing once it has a room and a second user. */
export function SetupCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: rooms } = useListRoomsQuery({});
  const { data: users } = useListUsersInfiniteQuery({ q: '' });
  const needsRoom = rooms?.items.length === 0;
  const needsColleague = users !== undefined && getPageItems(users).length < 2;

  if (!needsRoom && !needsColleague) {
    return null;
  }
  return (
    <Card tone="info" style={styles.card}>
      <Text role="heading" variant="heading">
        {t('dashboard.setup.title')}
      </Text>
      {needsRoom ? (
        <MenuRow
          icon={DoorOpen}
          label={t('dashboard.setup.addRoom')}
          description={t('dashboard.setup.addRoomDescription')}
          onPress={() => navigation.navigate('RoomForm')}
        />
      ) : null}
      {needsColleague ? (
        <MenuRow
          icon={Users}
          label={t('dashboard.setup.addColleagues')}
          description={t('dashboard.setup.addColleaguesDescription')}
          onPress={() => navigation.navigate('UsersAdmin')}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});
