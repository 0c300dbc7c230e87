import { useNavigation } from '@react-navigation/native';
import DoorOpen from 'lucide-react-native/icons/door-open';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';

/** The empty state of an office without an active room. Only HR can add one. */
export function NoRoomsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useCurrentUser().role === 'hr' ? (
    <EmptyState
      icon={DoorOpen}
      message={t('rooms.schedule.emptyForHr')}
      action={{
        label: t('rooms.schedule.addRoom'),
        onPress: () => navigation.navigate('RoomForm'),
      }}
    />
  ) : (
    <EmptyState
      icon={DoorOpen}
      message={t('rooms.schedule.emptyForEmployee')}
    />
  );
}
