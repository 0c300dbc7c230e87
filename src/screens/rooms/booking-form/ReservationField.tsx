import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Field } from '../../../components';
import { useFormatters } from '../../../hooks/useOfficeTime';
import { areValuesEqual } from '../../../utils/equality';
import { ChipScroller } from '../ChipScroller';
import { SlotPickerSheet } from '../SlotPickerSheet';
import { listEndMinutes, type Reservation } from '../slots';
import { useSchedule } from '../useSchedule';
import { AlternativeSlots } from './AlternativeSlots';
import { getReservation } from './bookingValues';
import { ReservationCard } from './ReservationCard';
import type { BookingFieldProps } from './useBookingForm';

/**
 * The room, the time and "Until". Only the server rejects them: a slot that the live schedule
 * shows as taken may hold the user's own booking, whose response was lost.
 */
export function ReservationField({ form, rooms, booking }: BookingFieldProps) {
  const { t } = useTranslation();
  const { formatMinute, formatDate, formatTimeRange } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value: reservation, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'reservation' });
  const { schedules } = useSchedule(reservation.date, booking?.id);
  const slots =
    schedules.find(({ room }) => room.id === reservation.roomId)?.slots ?? [];
  const endMinutes = new Set([
    reservation.endMin,
    ...listEndMinutes(slots, reservation.startMin),
  ]);

  const changeReservation = (nextReservation: Reservation) => {
    onChange(nextReservation);
    form.setValue('skipDates', []);
    form.trigger('invitees');
  };

  const openPicker = () => {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  };

  const movedFromHint =
    booking && !areValuesEqual(getReservation(booking), reservation)
      ? t('rooms.form.movedFrom', {
          room: booking.roomName,
          date: formatDate(booking.date, 'short'),
          time: formatTimeRange(booking),
        })
      : undefined;
  return (
    <>
      <Field
        label={t('rooms.form.changeSlot')}
        isLabelHidden
        hint={movedFromHint}
        error={error?.message}
      >
        <ReservationCard
          reservation={reservation}
          capacity={rooms.find(({ id }) => id === reservation.roomId)?.capacity}
          isRejected={error !== undefined}
          onPress={openPicker}
        />
      </Field>
      {error ? (
        <AlternativeSlots
          form={form}
          schedules={schedules}
          rejected={reservation}
          onSelect={changeReservation}
          onShowAll={openPicker}
        />
      ) : (
        <ChipScroller
          label={t('rooms.form.until')}
          options={[...endMinutes]
            .sort((first, second) => first - second)
            .map(value => ({ value, label: formatMinute(value) }))}
          value={reservation.endMin}
          onChange={endMin => changeReservation({ ...reservation, endMin })}
        />
      )}
      {isPickerOpen ? (
        <SlotPickerSheet
          title={t('rooms.form.changeSlot')}
          current={reservation}
          editedBookingId={booking?.id}
          onSelect={changeReservation}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </>
  );
}
