import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import UserCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import {
  Column,
  Icon,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../components';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import type { Booking } from '../../services/api/types';
import { createThemedStyles, getTint, spacing } from '../../themes';
import { getBookingStatus } from '../../utils/bookingStatus';
import { joinDetails } from '../../utils/text';
import { getDurationMinutes } from '../rooms/slots';

/** The ongoing or next meeting, at the top of My Meetings. */
export function NextMeetingCard({ booking }: { booking: Booking }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTimeRange } = useFormatters();
  const now = useNow();
  const status = getBookingStatus(booking, now);
  const isOngoing = status === 'ongoing';
  const color = isOngoing ? 'onPrimary' : 'textPrimary';
  const statusColor = isOngoing ? 'onPrimary' : 'info';
  const statusLabel = t(`meetings.status.${status}`);
  const countdown = useCountdownText(booking, isOngoing);
  const timeRange = formatTimeRange(booking);
  const arrivedCount = booking.guests.filter(guest => guest.arrivedAt).length;
  const arrivals =
    arrivedCount > 0 &&
    t('meetings.next.arrivedGuests', { count: arrivedCount });
  const { title, roomName } = booking;

  return (
    <Touchable
      aria-label={[title, statusLabel, timeRange, roomName, countdown, arrivals]
        .filter(Boolean)
        .join(', ')}
      style={[styles.card, isOngoing && styles.ongoing]}
      onPress={() =>
        navigation.navigate('MeetingDetail', { bookingId: booking.id })
      }
    >
      <Row style={styles.statusRow}>
        <Text variant="label" color={statusColor}>
          {statusLabel}
        </Text>
        <Text variant="label" color={statusColor} align="right">
          {countdown}
        </Text>
      </Row>
      <Column gap="xs">
        <Text variant="title" color={color} numberOfLines={2}>
          {title}
        </Text>
        <Row gap="sm">
          <Icon icon={Clock} color={color} size={18} />
          <Text color={color} numberOfLines={2}>
            {joinDetails(timeRange, roomName)}
          </Text>
        </Row>
        {arrivals ? (
          <Row gap="sm">
            <Icon icon={UserCheck} color={color} size={18} />
            <Text color={color}>{arrivals}</Text>
          </Row>
        ) : null}
      </Column>
      {isOngoing ? (
        <ProgressBar
          color="onPrimary"
          fraction={
            (now.minute - booking.startMin) / getDurationMinutes(booking)
          }
        />
      ) : null}
    </Touchable>
  );
}

/** Returns the time left, the time until the start, or the date of a meeting after today. */
function useCountdownText(booking: Booking, isOngoing: boolean): string {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate } = useFormatters();
  const now = useNow();
  if (booking.date !== now.date) {
    return formatRelativeDate(booking.date, 'long');
  }
  return isOngoing
    ? t('meetings.next.timeLeft', {
        duration: formatDuration(booking.endMin - now.minute),
      })
    : t('meetings.next.startsIn', {
        duration: formatDuration(booking.startMin - now.minute),
      });
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg + 2,
    backgroundColor: getTint(colors.info),
  },
  ongoing: { backgroundColor: colors.primary },
  statusRow: { justifyContent: 'space-between' },
}));
