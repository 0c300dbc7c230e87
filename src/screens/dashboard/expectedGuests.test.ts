import type { ExpectedGuest } from '../../services/api/types';
import { getOfficeTime } from '../../services/time/officeTime';
import { filterGuests, sortGuests } from './expectedGuests';

function createTestGuest(fields: Partial<ExpectedGuest>): ExpectedGuest {
  return {
    id: 'guest-id',
    name: 'Hana Sato',
    bookingId: 'booking-id',
    meetingTitle: 'Design review',
    roomName: 'Boardroom',
    date: '2027-01-08',
    startMin: 600,
    endMin: 660,
    host: {
      id: 'host-id',
      displayName: 'Priya Nair',
      department: 'Design',
      active: true,
    },
    ...fields,
  };
}

describe('sortGuests', () => {
  test('moves the guest of an ended meeting behind the others', () => {
    const ended = createTestGuest({ startMin: 600, endMin: 660 });
    const ongoing = createTestGuest({ startMin: 660, endMin: 720 });
    const upcoming = createTestGuest({ startMin: 840, endMin: 900 });
    const now = getOfficeTime('2027-01-08T11:20:00Z', 'UTC');

    expect(sortGuests([ended, ongoing, upcoming], now)).toEqual([
      ongoing,
      upcoming,
      ended,
    ]);
  });
});

describe('filterGuests', () => {
  const guest = createTestGuest({ name: 'INÉS O’DALAIGH', company: 'Kite' });

  test.each(['', 'ines', "o'dal", 'kite', 'priya'])(
    'matches "%s"',
    searchTerm => {
      expect(filterGuests([guest], searchTerm)).toEqual([guest]);
    },
  );

  test('omits a guest who does not match', () => {
    expect(filterGuests([guest], 'hana')).toEqual([]);
  });
});
