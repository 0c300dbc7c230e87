import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../components';
import { useNow } from '../../hooks/useOfficeTime';
import type { Booking } from '../../services/api/types';
import { getBookingStatus } from '../../utils/bookingStatus';
import { getReservation } from '../rooms/booking-form/bookingValues';
import { SlotPickerSheet } from '../rooms/SlotPickerSheet';
import { CancelMeetingSheet } from './CancelMeetingSheet';
import { EndMeetingSheet } from './EndMeetingSheet';

/** Cancels a meeting, and moves it before its start or ends it afterwards. */
export function MeetingActions({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'move' | 'end' | 'cancel' | null>(
    null,
  );
  const timeAction =
    getBookingStatus(booking, useNow()) === 'ongoing' ? 'end' : 'move';
  const closeSheet = () => setOpenSheet(null);
  return (
    <Row gap="sm" wrap>
      <Button
        variant="secondary"
        label={t(`meetings.${timeAction}.action`)}
        fill
        requiresConnection
        onPress={() => setOpenSheet(timeAction)}
      />
      <Button
        variant="danger"
        label={t('meetings.cancel.action')}
        fill
        requiresConnection
        onPress={() => setOpenSheet('cancel')}
      />
      {openSheet === 'move' ? (
        <SlotPickerSheet
          title={t('meetings.move.title')}
          current={getReservation(booking)}
          editedBookingId={booking.id}
          onSelect={moveTarget =>
            navigation.navigate('EditBooking', { booking, moveTarget })
          }
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'end' ? (
        <EndMeetingSheet bookingId={booking.id} onClose={closeSheet} />
      ) : null}
      {openSheet === 'cancel' ? (
        <CancelMeetingSheet booking={booking} onClose={closeSheet} />
      ) : null}
    </Row>
  );
}
