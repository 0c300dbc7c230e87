import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Lock from 'lucide-react-native/icons/lock';
import Repeat from 'lucide-react-native/icons/repeat';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Card,
  DetailRow,
  ListCard,
  Notice,
  Row,
  Text,
} from '../../components';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import type { Booking } from '../../services/api/types';
import {
  BOOKING_STATUS_TONES,
  getBookingStatus,
} from '../../utils/bookingStatus';

// A longer title would fill a small screen at the display size.
const MAX_DISPLAY_TITLE_LENGTH = 60;

/** A meeting's status, title, room, time and agenda. */
export const MeetingSummary = memo(function MeetingSummaryContent({
  booking,
}: {
  booking: Booking;
}) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const status = getBookingStatus(booking, useNow());
  const title = booking.redacted ? t('meetings.privateTitle') : booking.title;
  return (
    <>
      <Row gap="sm" wrap>
        <Badge
          label={t(`meetings.status.${status}`)}
          tone={BOOKING_STATUS_TONES[status]}
        />
        {booking.private && !booking.redacted ? (
          <Badge label={t('meetings.detail.private')} tone="textSecondary" />
        ) : null}
      </Row>
      <Text
        role="heading"
        variant={
          title.length > MAX_DISPLAY_TITLE_LENGTH ? 'heading' : 'display'
        }
      >
        {title}
      </Text>
      {booking.cancelled ? (
        <Notice
          icon={CalendarX}
          tone="error"
          message={t('meetings.detail.cancelledNotice')}
        />
      ) : null}
      {booking.redacted ? (
        <Notice
          icon={Lock}
          tone="textSecondary"
          message={t('meetings.detail.redactedNotice')}
        />
      ) : null}
      <ListCard>
        <DetailRow
          icon={DoorOpen}
          label={t('meetings.detail.room')}
          value={booking.roomName}
        />
        <DetailRow
          icon={CalendarDays}
          label={t('meetings.detail.date')}
          value={formatDate(booking.date, 'long')}
        />
        <DetailRow
          icon={Clock}
          label={t('meetings.detail.time')}
          value={formatTimeRange(booking)}
        />
        {booking.frequency ? (
          <DetailRow
            icon={Repeat}
            label={t('meetings.detail.repeats')}
            value={t(`meetings.frequency.${booking.frequency}`)}
          />
        ) : null}
      </ListCard>
      {booking.agenda ? (
        <Card>
          <Text variant="caption" color="textSecondary">
            {t('meetings.detail.agenda')}
          </Text>
          <Text selectable>{booking.agenda}</Text>
        </Card>
      ) : null}
    </>
  );
});
