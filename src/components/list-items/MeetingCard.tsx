import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import type { Booking } from '../../services/api/types';
import {
  BOOKING_STATUS_TONES,
  getBookingStatus,
} from '../../utils/bookingStatus';
import { arePropsEqual } from '../../utils/equality';
import { joinDetails } from '../../utils/text';
import { TimeCard } from './TimeCard';

interface MeetingCardProps {
  booking: Booking;
  /** For a list that is not grouped by day. */
  showsDate?: boolean;
}

/** The list card of a meeting, which opens its detail. */
export const MeetingCard = memo(function MeetingCardContent({
  booking,
  showsDate,
}: MeetingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const { formatMinute, formatRelativeDate } = useFormatters();
  const status = getBookingStatus(booking, useNow());
  const openMeeting = useCallback(
    () => navigation.navigate('MeetingDetail', { bookingId: booking.id }),
    [booking.id, navigation],
  );
  return (
    <TimeCard
      time={formatMinute(booking.startMin)}
      timeDetail={formatMinute(booking.endMin)}
      title={booking.title}
      subtitle={joinDetails(
        showsDate && formatRelativeDate(booking.date, 'short'),
        booking.roomName,
        booking.frequency && booking.organizerId === user.id
          ? t(`meetings.card.repeats.${booking.frequency}`)
          : formatParticipants(t, booking, user.id),
      )}
      status={{
        label: t(`meetings.status.${status}`),
        tone: BOOKING_STATUS_TONES[status],
      }}
      onPress={openMeeting}
    />
  );
}, arePropsEqual);

function formatParticipants(t: TFunction, booking: Booking, userId: string) {
  const count = booking.members.length + booking.guests.length;
  if (booking.organizerId !== userId) {
    const name = booking.organizerName;
    return count === 0
      ? name
      : t('meetings.card.organizerAndOthers', { name, count });
  }
  if (count === 0) {
    return t('meetings.card.onlyYou');
  }
  const name = booking.members[0]?.displayName ?? booking.guests[0]?.name;
  return count === 1 && name
    ? t('meetings.card.youAndPerson', { name })
    : t('meetings.card.youAndOthers', { count });
}
