import { i18n } from '../../i18n';
import { createFormatters } from './formatters';

function createTestFormatters(options = {}) {
  return createFormatters({
    t: i18n.t,
    language: 'en',
    timeZone: 'Europe/Berlin',
    today: '2027-01-08',
    uses24HourClock: true,
    ...options,
  });
}

test.each([
  [true, '14:05'],
  [false, '2:05 PM'],
])(
  'writes office time with uses24HourClock %s as %s',
  (uses24HourClock, expected) => {
    expect(
      createTestFormatters({ uses24HourClock }).formatTime(
        '2027-01-08T13:05:00Z',
      ),
    ).toBe(expected);
  },
);

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-11', 'Monday, 11 January'],
  ['2026-12-17', 'Thursday, 17 December 2026'],
])('writes the date %s as %s', (date, expected) => {
  expect(createTestFormatters().formatRelativeDate(date, 'long')).toBe(
    expected,
  );
});

test('adds the date to a timestamp of another day', () => {
  expect(createTestFormatters().formatTimestamp('2027-01-07T10:02:00Z')).toBe(
    '7 Jan, 11:02',
  );
});

test.each([
  [45, '45 min'],
  [120, '2 h'],
  [135, '2 h 15 min'],
])('writes %i minutes as %s', (minutes, expected) => {
  expect(createTestFormatters().formatDuration(minutes)).toBe(expected);
});
