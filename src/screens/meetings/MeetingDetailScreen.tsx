import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  QueryView,
  Screen,
  ScreenHeader,
  ScrollContent,
  SkeletonBlock,
  TimeZoneNote,
} from '../../components';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useNow } from '../../hooks/useOfficeTime';
import type { ScreenProps } from '../../navigation/types';
import { useGetBookingQuery } from '../../services/api/bookingsApi';
import type { Booking, User } from '../../services/api/types';
import type { OfficeTime } from '../../services/time/officeTime';
import { getBookingStatus } from '../../utils/bookingStatus';
import { MeetingActions } from './MeetingActions';
import { MeetingPeople } from './MeetingPeople';
import { MeetingSummary } from './MeetingSummary';

const skeleton = (
  <>
    <SkeletonBlock height={68} />
    <SkeletonBlock height={134} />
    <SkeletonBlock height={176} />
  </>
);

export function MeetingDetailScreen({
  navigation,
  route,
}: ScreenProps<'MeetingDetail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const now = useNow();
  const query = useGetBookingQuery(route.params.bookingId);
  const booking = query.currentData;
  const isEditable = booking && canEditBooking(booking, user, now);

  const editButton = isEditable ? (
    <IconButton
      icon={Pencil}
      accessibilityLabel={t('meetings.detail.edit')}
      onPress={() => navigation.navigate('EditBooking', { booking })}
    />
  ) : null;
  return (
    <Screen
      header={
        <ScreenHeader title={t('meetings.detail.title')} actions={editButton} />
      }
      footer={isEditable ? <MeetingActions booking={booking} /> : null}
    >
      <TimeZoneNote />
      <QueryView query={query} skeleton={skeleton}>
        {loadedBooking => (
          <ScrollContent onRefresh={query.refetch}>
            <MeetingSummary booking={loadedBooking} />
            <MeetingPeople booking={loadedBooking} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

/** The organizer and HR can change a booking until it ends. The server enforces the same rule. */
function canEditBooking(booking: Booking, user: User, now: OfficeTime) {
  const isOpen = ['booked', 'ongoing'].includes(getBookingStatus(booking, now));
  return isOpen && (user.role === 'hr' || user.id === booking.organizerId);
}
