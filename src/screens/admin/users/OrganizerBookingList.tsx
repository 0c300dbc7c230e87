import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, Notice, QueryList, SectionHeader } from '../../../components';
import { MeetingCard } from '../../../components/list-items/MeetingCard';
import { useListOrganizerBookingsInfiniteQuery } from '../../../services/api/bookingsApi';
import { getPageItems } from '../../../services/api/requests';
import { spacing } from '../../../themes';

interface OrganizerBookingListProps extends PropsWithChildren {
  userId: string;
  skeleton?: ReactNode;
}

/** The upcoming bookings that a user organizes. The children scroll above them. */
export function OrganizerBookingList({
  userId,
  skeleton,
  children,
}: OrganizerBookingListProps) {
  const { t } = useTranslation();
  const query = useListOrganizerBookingsInfiniteQuery(userId);
  return (
    <QueryList
      query={query}
      skeleton={skeleton}
      header={
        <Column gap="sm" style={styles.header}>
          {children}
          <SectionHeader title={t('admin.users.meetings')} />
        </Column>
      }
      getItems={data => getPageItems(data)}
      getItemKey={booking => booking.id}
      renderItem={booking => <MeetingCard booking={booking} showsDate />}
      emptyState={
        <Notice
          icon={CalendarDays}
          tone="textSecondary"
          message={t('admin.users.noMeetings')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
