import {
  clockOutSchema,
  getClockOutTimestamp,
  getInitialSelection,
} from './clockOutForm';

const TIME_ZONE = 'Europe/Berlin';
const VISIT_DATE = '2027-01-07';
const CLOCK_IN = '2027-01-07T15:15:42.123456Z';
const CLOCK_IN_MINUTE = 16 * 60 + 15;

describe('getInitialSelection', () => {
  test("starts on the visit's day with no time", () => {
    expect(getInitialSelection({ dayKey: VISIT_DATE }, TIME_ZONE)).toEqual({
      date: VISIT_DATE,
      minute: null,
    });
  });

  test('starts at a stored clock-out, in office time', () => {
    const visit = { dayKey: VISIT_DATE, clockOut: '2027-01-07T23:30:10Z' };

    expect(getInitialSelection(visit, TIME_ZONE)).toEqual({
      date: '2027-01-08',
      minute: 30,
    });
  });
});

describe('getClockOutTimestamp', () => {
  test.each([
    ['the minute before clockIn', VISIT_DATE, -1, '2027-01-07T15:14:00.000Z'],
    ['the minute of clockIn', VISIT_DATE, 0, '2027-01-07T15:15:42.124Z'],
    ['the minute after clockIn', VISIT_DATE, 1, '2027-01-07T15:16:00.000Z'],
    [
      'the same minute a day later',
      '2027-01-08',
      0,
      '2027-01-08T15:15:00.000Z',
    ],
  ])('converts %s', (_description, date, minuteOffset, expected) => {
    const selection = { date, minute: CLOCK_IN_MINUTE + minuteOffset };

    expect(getClockOutTimestamp(selection, CLOCK_IN, TIME_ZONE)).toBe(expected);
  });
});

describe('clockOutSchema', () => {
  test('requires a time', () => {
    const { error } = clockOutSchema.safeParse({
      clockOut: { date: VISIT_DATE, minute: null },
    });

    expect(error?.issues).toMatchObject([
      { path: ['clockOut'], message: 'Required' },
    ]);
  });
});
