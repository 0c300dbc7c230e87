import type { Visit } from '../../services/api/types';

export interface GroupedVisit {
  visit: Visit;
  /** The group's key on its first visit, and undefined on the others. */
  heading?: string;
}

export function getYear(dayKey: string): string {
  return dayKey.slice(0, 4);
}

export function groupVisitsByDay(visits: Visit[]): GroupedVisit[] {
  return groupVisits(visits, visit => visit.dayKey);
}

export function groupVisitsByYear(visits: Visit[]): GroupedVisit[] {
  return groupVisits(visits, visit => getYear(visit.dayKey));
}

/** `visits` must be sorted by time. */
function groupVisits(
  visits: Visit[],
  getGroupKey: (visit: Visit) => string,
): GroupedVisit[] {
  const groupKeys = visits.map(getGroupKey);
  return visits.map((visit, index) => ({
    visit,
    heading:
      groupKeys[index] === groupKeys[index - 1] ? undefined : groupKeys[index],
  }));
}
