import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  LinkButton,
  QueryList,
  SectionHeader,
  SkeletonBlock,
  SkeletonRows,
} from '../../components';
import { MeetingCard } from '../../components/list-items/MeetingCard';
import { useFormatters, useNow, useToday } from '../../hooks/useOfficeTime';
import { useListMyBookingsInfiniteQuery } from '../../services/api/bookingsApi';
import { getPageItems } from '../../services/api/requests';
import { arePropsEqual } from '../../utils/equality';
import { useScheduleLink } from '../rooms/useScheduleLink';
import { buildMeetingRows, type MeetingRow } from './meetingRows';
import { NextMeetingCard } from './NextMeetingCard';

/** The upcoming meetings that the user organizes or is a member of. */
export function MyMeetingList() {
  const { t } = useTranslation();
  const query = useListMyBookingsInfiniteQuery();
  const now = useNow();
  const scheduleLink = useScheduleLink();
  return (
    <QueryList
      query={query}
      skeleton={
        <>
          <SkeletonBlock height={144} />
          <SkeletonRows rowCount={4} />
        </>
      }
      getItems={data => buildMeetingRows(getPageItems(data), now)}
      getItemKey={row => row.key}
      getItemType={row => row.type}
      renderItem={row => <ListRow row={row} />}
      emptyState={
        <EmptyState
          icon={CalendarDays}
          message={t('meetings.list.empty')}
          action={scheduleLink}
        />
      }
    />
  );
}

const ListRow = memo(function ListRowContent({ row }: { row: MeetingRow }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const today = useToday();
  const scheduleLink = <LinkButton {...useScheduleLink()} />;
  switch (row.type) {
    case 'next':
      return <NextMeetingCard booking={row.booking} />;
    case 'meeting':
      return <MeetingCard booking={row.booking} />;
    case 'day':
      return (
        <SectionHeader
          title={
            row.date === today
              ? t('meetings.list.laterToday')
              : formatRelativeDate(row.date, 'long')
          }
          action={row.isFirst ? scheduleLink : undefined}
        />
      );
    case 'noOthers':
      return (
        <SectionHeader
          title={t('meetings.list.noOthers')}
          action={scheduleLink}
        />
      );
  }
}, arePropsEqual);
