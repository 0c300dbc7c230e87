import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList } from '../../components';
import { MeetingCard } from '../../components/list-items/MeetingCard';
import { useListDayBookingsInfiniteQuery } from '../../services/api/bookingsApi';
import { getPageItems } from '../../services/api/requests';
import { useScheduleLink } from '../rooms/useScheduleLink';

/** Everyone's meetings on `date`, for HR. */
export function DayMeetingList({ date }: { date: string }) {
  const { t } = useTranslation();
  const query = useListDayBookingsInfiniteQuery(date);
  const scheduleLink = useScheduleLink();
  return (
    <QueryList
      query={query}
      getItems={data => getPageItems(data)}
      getItemKey={booking => booking.id}
      renderItem={booking => <MeetingCard booking={booking} />}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          message={t('meetings.list.emptyDay')}
          action={scheduleLink}
        />
      }
    />
  );
}
