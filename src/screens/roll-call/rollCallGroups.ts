import { filterCurrentMarks, type SafeMark } from '../../redux/rollCallSlice';
import type { RollCallEntry } from '../../services/api/types';
import {
  isPastDeadline,
  type OfficeTime,
} from '../../services/time/officeTime';

export const GROUP_NAMES = ['notFound', 'mayHaveLeft', 'safe'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

/** `markedAtMs` is set for a party that is safe. */
export type Party = Pick<SafeMark, 'entry'> & Partial<SafeMark>;

export type RollCallGroups = Record<GroupName, Party[]>;

export function groupParties(
  entries: RollCallEntry[],
  marks: SafeMark[],
  now: OfficeTime,
): RollCallGroups {
  const safe = filterCurrentMarks(marks, now.timestampMs);
  const safeVisitIds = new Set(safe.map(({ entry }) => entry.visitId));
  const unmarked = entries
    .filter(entry => !safeVisitIds.has(entry.visitId))
    .map(entry => ({ entry }));
  return {
    notFound: unmarked.filter(({ entry }) => !isPastDeadline(entry, now)),
    mayHaveLeft: unmarked.filter(({ entry }) => isPastDeadline(entry, now)),
    safe,
  };
}

export function countPeople(parties: Party[]): number {
  return parties.reduce((count, { entry }) => count + entry.partySize, 0);
}

/** The total leaves out unmarked missed clock-outs, who are counted apart. */
export function getHeadcount({ notFound, safe }: RollCallGroups) {
  const safeCount = countPeople(safe);
  return { safeCount, totalCount: safeCount + countPeople(notFound) };
}
