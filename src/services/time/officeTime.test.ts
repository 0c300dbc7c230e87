import {
  getInstant,
  getMonthStart,
  getOfficeTime,
  getTimeStatus,
} from './officeTime';

test('derives the date and minute in the office time zone', () => {
  expect(
    getOfficeTime('2027-01-11T20:30:00Z', 'Pacific/Auckland'),
  ).toMatchObject({ date: '2027-01-12', minute: 570 });
});

test.each([
  ['2027-03-28', '2027-03-28T08:00:00.000Z'],
  ['2027-10-31', '2027-10-31T09:00:00.000Z'],
])('finds 10:00 on the daylight saving change of %s', (date, expected) => {
  expect(getInstant(date, 600, 'Europe/Berlin').toISOString()).toBe(expected);
});

test.each([
  ['2027-07-06T07:59:59Z', 'booked'],
  ['2027-07-06T08:00:00Z', 'ongoing'],
  ['2027-07-06T09:00:00Z', 'past'],
])('at %s a booking of 10:00–11:00 is %s', (instant, expected) => {
  const now = getOfficeTime(instant, 'Europe/Berlin');

  expect(getTimeStatus('2027-07-06', { startMin: 600, endMin: 660 }, now)).toBe(
    expected,
  );
});

test('finds the start of an earlier month from the 31st', () => {
  expect(getMonthStart('2027-01-31', -11)).toBe('2026-02-01');
});
