import { getOfficeTime } from '../../services/time/officeTime';
import { getHeadcount, groupParties } from './rollCallGroups';

const now = getOfficeTime('2027-01-08T10:20:00Z', 'Europe/Berlin');
const single = {
  visitId: 'single',
  partySize: 1,
  clockOutDeadline: '2027-01-08T22:59:00Z',
};
const trio = { ...single, visitId: 'trio', partySize: 3 };
const missed = {
  ...single,
  visitId: 'missed',
  clockOutDeadline: '2027-01-07T22:59:00Z',
};

test('sums party sizes in the headcount', () => {
  const groups = groupParties(
    [single, trio],
    [{ visitId: 'trio', markedAtMs: now.timestampMs }],
    now,
  );

  expect(getHeadcount(groups)).toEqual({ safeCount: 3, totalCount: 4 });
});

test('lists a missed clock-out apart from those not yet found', () => {
  const groups = groupParties([single, missed], [], now);

  expect(groups).toEqual({
    notFound: [{ entry: single }],
    mayHaveLeft: [{ entry: missed }],
    safe: [],
  });
});

test('drops a marked party that has since been clocked out', () => {
  const mark = { visitId: 'trio', markedAtMs: now.timestampMs };

  expect(groupParties([], [mark], now).safe).toEqual([]);
});

test('ignores a mark from an earlier day', () => {
  const staleMark = {
    visitId: 'missed',
    markedAtMs: Date.parse('2027-01-07T15:00:00Z'),
  };

  expect(groupParties([missed], [staleMark], now).safe).toEqual([]);
});
