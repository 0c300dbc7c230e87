import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  QueryView,
  Screen,
  ScreenHeader,
  SkeletonRows,
} from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { useListRoomsQuery } from '../../../services/api/roomsApi';
import { RoomForm } from './RoomForm';

/** Edits the room of the route's `roomId`, or adds a room if there is none. */
export function RoomFormScreen({ route }: ScreenProps<'RoomForm'>) {
  const roomId = route.params?.roomId;
  const { t } = useTranslation();
  const query = useListRoomsQuery({ includeInactive: true }, { skip: !roomId });
  const room = query.data?.items.find(({ id }) => id === roomId);

  if (room || !roomId) {
    return <RoomForm room={room} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('admin.rooms.editTitle')} />}>
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() => (
          <EmptyState icon={DoorOpen} message={t('errors.request.not_found')} />
        )}
      </QueryView>
    </Screen>
  );
}
