import { getOfficeTime } from '../services/time/officeTime';
import { createTestBooking, createTestTime } from '../testing/bookingFixtures';
import { getBookingStatus } from './bookingStatus';

describe('getBookingStatus', () => {
  it.each([
    ['07:59:59', 'booked'],
    ['08:00:00', 'ongoing'],
    ['09:00:00', 'past'],
  ])('at %s UTC reads 10:00–11:00 in Berlin as %s', (time, expected) => {
    const now = getOfficeTime(`2027-07-06T${time}Z`, 'Europe/Berlin');

    expect(getBookingStatus(createTestBooking(), now)).toBe(expected);
  });

  it.each(['past', 'cancelled'] as const)(
    "keeps the server's status %s during the booked time",
    status => {
      const booking = createTestBooking({ status });

      expect(getBookingStatus(booking, createTestTime(630))).toBe(status);
    },
  );
});
