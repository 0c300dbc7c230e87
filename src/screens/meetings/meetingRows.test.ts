import {
  createTestBooking,
  createTestTime,
  TEST_DATE,
} from '../../testing/bookingFixtures';
import { buildMeetingRows } from './meetingRows';

describe('buildMeetingRows', () => {
  const morning = createTestBooking({ id: 'morning' });
  const noon = createTestBooking({ id: 'noon', startMin: 720, endMin: 780 });
  const late = createTestBooking({ id: 'late', startMin: 960, endMin: 1020 });
  const tomorrow = createTestBooking({ id: 'tomorrow', date: '2027-07-07' });

  it('puts the first meeting on top and groups the rest by day', () => {
    const rows = buildMeetingRows(
      [morning, noon, late, tomorrow],
      createTestTime(630),
    );

    expect(rows).toMatchObject([
      { type: 'next', booking: morning },
      { type: 'day', date: TEST_DATE, isFirst: true },
      { type: 'meeting', booking: noon },
      { type: 'meeting', booking: late },
      { type: 'day', date: '2027-07-07', isFirst: false },
      { type: 'meeting', booking: tomorrow },
    ]);
  });

  it('drops a meeting when it ends', () => {
    expect(
      buildMeetingRows([morning, noon], createTestTime(660)),
    ).toMatchObject([{ type: 'next', booking: noon }, { type: 'noOthers' }]);
  });

  it('is empty when every meeting has ended', () => {
    expect(buildMeetingRows([morning], createTestTime(660))).toEqual([]);
  });
});
