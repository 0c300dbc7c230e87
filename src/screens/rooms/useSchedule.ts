import { useMemo } from 'react';
import { useNow } from '../../hooks/useOfficeTime';
import { useGetScheduleQuery } from '../../services/api/bookingsApi';
import { getScheduleAt } from './slots';

/** Loads every room's slots on `date`. Their statuses follow the clock without a request. */
export function useSchedule(date: string, editedBookingId?: string) {
  const query = useGetScheduleQuery(date);
  const now = useNow();
  const schedules = useMemo(
    () =>
      (query.currentData?.items ?? []).map(schedule =>
        getScheduleAt(schedule, date, now, editedBookingId),
      ),
    [date, editedBookingId, now, query.currentData],
  );
  return { query, schedules };
}
