import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components';
import type { RoomSchedule, Slot } from '../../services/api/types';
import { NoRoomsState } from './NoRoomsState';
import { RoomList } from './RoomList';
import { buildReservation } from './slots';
import { useSchedule } from './useSchedule';

interface ScheduleListProps {
  date: string;
  minSeatCount: number;
  onClearFilter(): void;
}

/** Owns the query, so that a refetch does not re-render the screen's header and dates. */
export function ScheduleList({
  date,
  minSeatCount,
  onClearFilter,
}: ScheduleListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, schedules } = useSchedule(date);

  const openSlot = useCallback(
    (slot: Slot, { room }: RoomSchedule) => {
      if (slot.bookingId) {
        navigation.navigate('MeetingDetail', { bookingId: slot.bookingId });
      } else {
        navigation.navigate('NewBooking', {
          reservation: buildReservation(room, date, slot),
        });
      }
    },
    [date, navigation],
  );

  const noMatchState = (
    <EmptyState
      icon={SearchX}
      message={t('rooms.filter.noMatch')}
      action={{ label: t('rooms.filter.clear'), onPress: onClearFilter }}
    />
  );
  return (
    <RoomList
      query={query}
      schedules={schedules.filter(({ room }) => room.capacity >= minSeatCount)}
      emptyState={schedules.length === 0 ? <NoRoomsState /> : noMatchState}
      isSlotEnabled={canOpenSlot}
      onSlotPress={openSlot}
    />
  );
}

function canOpenSlot(slot: Slot): boolean {
  return slot.status === 'free' || slot.bookingId !== undefined;
}
