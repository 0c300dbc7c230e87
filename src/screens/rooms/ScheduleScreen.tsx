import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, TabHeader, TimeZoneNote } from '../../components';
import { useToday } from '../../hooks/useOfficeTime';
import type { TabScreenProps } from '../../navigation/types';
import type { RoomSchedule, Slot } from '../../services/api/types';
import { DateButton } from './DateButton';
import { DateStrip } from './DateStrip';
import { NoRoomsState } from './NoRoomsState';
import { RoomList } from './RoomList';
import { ANY_SEAT_COUNT, SeatFilterButton, SeatFilterChip } from './SeatFilter';
import { buildReservation } from './slots';
import { useSchedule } from './useSchedule';
import { useScheduleDate } from './useScheduleDate';

export function ScheduleScreen({ navigation }: TabScreenProps<'Rooms'>) {
  const { t } = useTranslation();
  const [date, setDate] = useScheduleDate();
  const [minSeatCount, setMinSeatCount] = useState(ANY_SEAT_COUNT);
  const { query, schedules } = useSchedule(date);
  const dateProps = { value: date, minDate: useToday(), onChange: setDate };
  const filterProps = { minSeatCount, onChange: setMinSeatCount };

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

  const headerActions = (
    <>
      <SeatFilterButton {...filterProps} />
      <DateButton {...dateProps} />
    </>
  );
  const noMatchState = (
    <EmptyState
      icon={SearchX}
      message={t('rooms.filter.noMatch')}
      action={{
        label: t('rooms.filter.clear'),
        onPress: () => setMinSeatCount(ANY_SEAT_COUNT),
      }}
    />
  );
  return (
    <Screen
      header={
        <TabHeader title={t('common.tabs.rooms')} actions={headerActions} />
      }
    >
      <TimeZoneNote />
      <DateStrip {...dateProps} />
      <SeatFilterChip {...filterProps} />
      <RoomList
        query={query}
        schedules={schedules.filter(
          ({ room }) => room.capacity >= minSeatCount,
        )}
        emptyState={schedules.length === 0 ? <NoRoomsState /> : noMatchState}
        isSlotEnabled={canOpenSlot}
        onSlotPress={openSlot}
      />
    </Screen>
  );
}

function canOpenSlot(slot: Slot): boolean {
  return slot.status === 'free' || slot.bookingId !== undefined;
}
