import { filterCurrentMarks, type SafeMark } from '../../redux/rollCallSlice';
import type { RollCallEntry } from '../../services/api/types';
import {
  isPastDeadline,
  type OfficeTime,
} from '../../services/time/officeTime';

export const GROUP_NAMES = ['notFound', 'mayHaveLeft', 'safe'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export interface Party {
  entry: RollCallEntry;
  /** Set for a party that is safe. */
  markedAtMs?: number;
}

export type RollCallGroups = Record<GroupName, Party[]>;

export function groupParties(
  entries: RollCallEntry[],
  marks: SafeMark[],
  now: OfficeTime,
): RollCallGroups {
  const entriesByVisitId = new Map(
    entries.map(entry => [entry.visitId, entry]),
  );
  const safe = filterCurrentMarks(marks, now.timestampMs).flatMap(
    ({ visitId, markedAtMs }) => {
      const entry = entriesByVisitId.get(visitId);
      return entry ? [{ entry, markedAtMs }] : [];
    },
  );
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
