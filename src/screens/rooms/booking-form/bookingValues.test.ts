import {
  createTestBooking,
  createTestRoom,
  TEST_DATE,
} from '../../../testing/bookingFixtures';
import {
  createBookingSchema,
  getBookingValues,
  type BookingValues,
} from './bookingValues';

describe('createBookingSchema', () => {
  const guests = ['Hana', 'Elena', 'Tomás'].map(name => ({ id: name, name }));
  const booking = createTestBooking({ roomId: 'Huddle', guests });
  const values = getBookingValues(booking);
  const schema = createBookingSchema(
    [createTestRoom('Huddle', 2), createTestRoom('Studio', 3)],
    booking,
  );
  const listMessages = (change: Partial<BookingValues>) =>
    schema
      .safeParse({ ...values, ...change })
      .error?.issues.map(issue => issue.message) ?? [];

  it('accepts the invitees that a booking had before its room shrank', () => {
    expect(listMessages({})).toEqual([]);
  });

  it('rejects a move to a room with too few seats', () => {
    const reservation = { ...values.reservation, roomId: 'Studio' };

    expect(listMessages({ reservation })).toEqual(['Max 2 members']);
  });

  it('rejects a series that ends on its first date', () => {
    expect(listMessages({ frequency: 'weekly', untilDate: TEST_DATE })).toEqual(
      ['Pick a later end date'],
    );
  });
});
