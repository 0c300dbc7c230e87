import type { Visit } from '../../services/api/types';
import {
  isPastDeadline,
  type OfficeTime,
} from '../../services/time/officeTime';

export type VisitStatus = Visit['status'] | 'missed';

/** Returns the status at `now`, so that a visit becomes a missed clock-out without a request. */
export function getVisitStatus(
  visit: Pick<Visit, 'status' | 'missedClockOut' | 'clockOutDeadline'>,
  now: OfficeTime,
): VisitStatus {
  if (visit.status === 'left') {
    return 'left';
  }
  return visit.missedClockOut || isPastDeadline(visit, now)
    ? 'missed'
    : 'inside';
}
