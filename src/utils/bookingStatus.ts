import type { Booking, BookingStatus } from '../services/api/types';
import { getTimeStatus, type OfficeTime } from '../services/time/officeTime';
import type { Tone } from '../themes';

export const BOOKING_STATUS_TONES: Record<BookingStatus, Tone> = {
  booked: 'info',
  ongoing: 'accentText',
  past: 'textSecondary',
  cancelled: 'error',
};

/** Returns the status at `now`. Of the statuses that the server sent, only past and cancelled are final. */
export function getBookingStatus(
  booking: Pick<Booking, 'status' | 'date' | 'startMin' | 'endMin'>,
  now: OfficeTime,
): BookingStatus {
  return booking.status === 'past' || booking.status === 'cancelled'
    ? booking.status
    : getTimeStatus(booking.date, booking, now);
}
