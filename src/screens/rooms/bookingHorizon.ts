import { addDays } from '../../services/time/officeTime';

const MAX_DAYS_AHEAD = 365;

export function getLastBookableDate(today: string): string {
  return addDays(today, MAX_DAYS_AHEAD);
}
