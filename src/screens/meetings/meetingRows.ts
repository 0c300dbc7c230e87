import type { Booking } from '../../services/api/types';
import type { OfficeTime } from '../../services/time/officeTime';
import { getBookingStatus } from '../../utils/bookingStatus';

export type MeetingRow = { key: string } & (
  | { type: 'next' | 'meeting'; booking: Booking }
  | { type: 'day'; date: string; isFirst: boolean }
  | { type: 'noOthers' }
);

/** Returns the rows of My Meetings: the ongoing or next meeting, then the rest by day. `bookings` are earliest first. */
export function buildMeetingRows(
  bookings: Booking[],
  now: OfficeTime,
): MeetingRow[] {
  const [nextBooking, ...laterBookings] = bookings.filter(
    booking => getBookingStatus(booking, now) !== 'past',
  );
  if (!nextBooking) {
    return [];
  }
  const rows: MeetingRow[] = [
    { type: 'next', key: 'next', booking: nextBooking },
  ];
  laterBookings.forEach((booking, index) => {
    const { date } = booking;
    if (date !== laterBookings[index - 1]?.date) {
      rows.push({ type: 'day', key: date, date, isFirst: index === 0 });
    }
    rows.push({ type: 'meeting', key: booking.id, booking });
  });
  if (laterBookings.length === 0) {
    rows.push({ type: 'noOthers', key: 'noOthers' });
  }
  return rows;
}
