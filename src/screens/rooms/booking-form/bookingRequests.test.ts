import { createTestBooking, TEST_DATE } from '../../../testing/bookingFixtures';
import { buildBookingPatch } from './bookingRequests';
import { getBookingValues } from './bookingValues';

describe('buildBookingPatch', () => {
  const anonymizedGuest = { id: 'guest-1', name: '' };
  const values = getBookingValues(
    createTestBooking({ agenda: 'Budget', guests: [anonymizedGuest] }),
  );

  it('is empty when nothing has changed', () => {
    expect(buildBookingPatch(values, values)).toEqual({});
  });

  it('holds a cleared agenda', () => {
    expect(buildBookingPatch(values, { ...values, agenda: '' })).toEqual({
      agenda: '',
    });
  });

  it('holds the whole reservation when a part of it has changed', () => {
    const reservation = { ...values.reservation, endMin: 720 };

    expect(buildBookingPatch(values, { ...values, reservation })).toEqual({
      roomId: 'Huddle',
      date: TEST_DATE,
      startMin: 600,
      endMin: 720,
    });
  });

  it('sends an anonymized guest with their ID and a label', () => {
    const invitees = {
      members: [],
      guests: [anonymizedGuest, { name: 'Hana' }],
    };

    expect(buildBookingPatch(values, { ...values, invitees })).toEqual({
      guests: [{ id: 'guest-1', name: 'Anonymized visitor' }, { name: 'Hana' }],
    });
  });
});
