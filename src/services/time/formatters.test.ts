import { i18n } from '../../i18n';
import { createFormatters } from './formatters';

function createTestFormatters({
  language = 'en',
  uses24HourClock = true,
} = {}) {
  return createFormatters({
    t: i18n.getFixedT(language),
    language,
    timeZone: 'Europe/Berlin',
    today: '2027-01-08',
    uses24HourClock,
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

describe.each([
  {
    language: 'es',
    longDate: 'lunes, 15 de marzo',
    shortDate: '6 abr. 2026',
    timeRange: '10:00 am – 2:05 pm',
    duration: '2 h 15 min',
    number: '1.234.567',
  },
  {
    language: 'hi',
    longDate: 'सोमवार, 15 मार्च',
    shortDate: '6 अप्रै. 2026',
    timeRange: '10:00 am – 2:05 pm',
    duration: '2 घं. 15 मि.',
    number: '12,34,567',
  },
  {
    language: 'bn',
    longDate: 'সোমবার, 15 মার্চ',
    shortDate: '6 এপ্রিল 2026',
    timeRange: '10:00 AM – 2:05 PM',
    duration: '2 ঘ. 15 মি.',
    number: '12,34,567',
  },
])('in $language', ({ language, ...expected }) => {
  const formatters = createTestFormatters({ language, uses24HourClock: false });

  test('writes a long date', () => {
    expect(formatters.formatDate('2027-03-15', 'long')).toBe(expected.longDate);
  });

  test('writes a short date of another year', () => {
    expect(formatters.formatDate('2026-04-06', 'short')).toBe(
      expected.shortDate,
    );
  });

  test('writes 12-hour times', () => {
    expect(formatters.formatTimeRange({ startMin: 600, endMin: 845 })).toBe(
      expected.timeRange,
    );
  });

  test('writes a duration', () => {
    expect(formatters.formatDuration(135)).toBe(expected.duration);
  });

  test('writes a number in grouped Latin digits', () => {
    expect(formatters.formatNumber(1_234_567)).toBe(expected.number);
  });
});
