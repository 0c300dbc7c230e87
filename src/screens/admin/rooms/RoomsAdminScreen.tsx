import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  QueryList,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useListRoomsQuery } from '../../../services/api/roomsApi';
import type { Room } from '../../../services/api/types';
import { ADMIN_CARD_HEIGHT, AdminCard } from '../AdminCard';

export function RoomsAdminScreen({ navigation }: ScreenProps<'RoomsAdmin'>) {
  const { t } = useTranslation();
  const query = useListRoomsQuery({ includeInactive: true });
  return (
    <Screen
      header={<ScreenHeader title={t('admin.rooms.title')} />}
      footer={
        <Button
          icon={Plus}
          label={t('admin.rooms.add')}
          onPress={() => navigation.navigate('RoomForm')}
        />
      }
    >
      <QueryList
        query={query}
        skeleton={<SkeletonRows rowHeight={ADMIN_CARD_HEIGHT} />}
        getItems={data => data.items}
        getItemKey={room => room.id}
        renderItem={room => <RoomCard {...room} />}
        emptyState={
          <EmptyState icon={DoorOpen} message={t('admin.rooms.empty')} />
        }
      />
    </Screen>
  );
}

const RoomCard = memo(({ id, name, capacity, slotMinutes, active }: Room) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AdminCard
      icon={DoorOpen}
      title={name}
      detail={t('admin.rooms.summary', { count: capacity, slotMinutes })}
      isDeactivated={!active}
      onPress={() => navigation.navigate('RoomForm', { roomId: id })}
    />
  );
});
