import { getOfficeTime } from '../../services/time/officeTime';
import { getVisitStatus } from './visitStatus';

const insideVisit = {
  status: 'inside',
  missedClockOut: false,
  clockOutDeadline: '2027-01-08T22:59:00Z',
} as const;
const beforeDeadline = getOfficeTime('2027-01-08T22:58:00Z', 'Europe/Berlin');
const atDeadline = getOfficeTime(insideVisit.clockOutDeadline, 'Europe/Berlin');

test('is inside before the deadline', () => {
  expect(getVisitStatus(insideVisit, beforeDeadline)).toBe('inside');
});

test('is missed from the deadline on', () => {
  expect(getVisitStatus(insideVisit, atDeadline)).toBe('missed');
});

test("follows the server's flag when the app's clock lags", () => {
  const visit = { ...insideVisit, missedClockOut: true };

  expect(getVisitStatus(visit, beforeDeadline)).toBe('missed');
});

test('stays left after the deadline', () => {
  const visit = { ...insideVisit, status: 'left' } as const;

  expect(getVisitStatus(visit, atDeadline)).toBe('left');
});
