import DoorOpen from 'lucide-react-native/icons/door-open';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, EmptyState, Sheet, Toolbar } from '../../components';
import { useToday } from '../../hooks/useOfficeTime';
import type { RoomSchedule, Slot } from '../../services/api/types';
import { getLastBookableDate } from './bookingHorizon';
import { DateStrip } from './DateStrip';
import { RoomList } from './RoomList';
import {
  buildReservation,
  extendSlot,
  getDurationMinutes,
  type Reservation,
} from './slots';
import { useSchedule } from './useSchedule';
import { useScheduleDate } from './useScheduleDate';

interface SlotPickerSheetProps {
  title: string;
  current: Reservation;
  editedBookingId?: string;
  onSelect(reservation: Reservation): void;
  onClose(): void;
}

/** Picks another room, date or time, and keeps the duration as far as slots are free. */
export function SlotPickerSheet({
  title,
  current,
  editedBookingId,
  onSelect,
  onClose,
}: SlotPickerSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const [date, setDate] = useScheduleDate(current.date);
  const { query, schedules } = useSchedule(date, editedBookingId);
  const dateProps = { value: date, minDate: today, onChange: setDate };

  const selectSlot = useCallback(
    (slot: Slot, { room, slots }: RoomSchedule) => {
      const range = extendSlot(slots, slot, getDurationMinutes(current));
      onClose();
      onSelect(buildReservation(room, date, range));
    },
    [current, date, onClose, onSelect],
  );

  return (
    <Sheet hasList title={title} onClose={onClose}>
      <Toolbar>
        <DateField
          label={t('rooms.pickDate')}
          isLabelHidden
          maxDate={getLastBookableDate(today)}
          {...dateProps}
        />
      </Toolbar>
      <DateStrip {...dateProps} />
      <RoomList
        query={query}
        schedules={[
          ...schedules.filter(({ room }) => room.id === current.roomId),
          ...schedules.filter(({ room }) => room.id !== current.roomId),
        ]}
        emptyState={
          <EmptyState icon={DoorOpen} message={t('rooms.form.noRooms')} />
        }
        selection={date === current.date ? current : undefined}
        isSlotEnabled={isSlotFree}
        onSlotPress={selectSlot}
      />
    </Sheet>
  );
}

function isSlotFree(slot: Slot): boolean {
  return slot.status === 'free';
}
