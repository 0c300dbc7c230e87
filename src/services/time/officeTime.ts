import moment from 'moment-timezone';
import type { TimeRange } from '../api/types';

const DAY_KEY_FORMAT = 'YYYY-MM-DD';

export const MINUTE_MS = 60_000;

/** An ISO timestamp, milliseconds since the epoch, or a Date. */
export type Instant = string | number | Date;

/** An instant with its date and minute of the day in the office time zone. */
export interface OfficeTime {
  timestampMs: number;
  date: string;
  minute: number;
}

export function getOfficeTime(instant: Instant, timeZone: string): OfficeTime {
  const time = moment.tz(instant, timeZone);
  return {
    timestampMs: time.valueOf(),
    date: time.format(DAY_KEY_FORMAT),
    minute: time.hour() * 60 + time.minute(),
  };
}

/** Returns the instant at which the office's clocks show `minute` on `date`. */
export function getInstant(
  date: string,
  minute: number,
  timeZone: string,
): Date {
  const wallTime = moment
    .utc(date)
    .add(minute, 'minutes')
    .format('YYYY-MM-DD HH:mm');
  return moment.tz(wallTime, timeZone).toDate();
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(DAY_KEY_FORMAT);
}

/** Returns the first day of the month that is `monthOffset` months after that of `date`. */
export function getMonthStart(date: string, monthOffset: number): string {
  return moment
    .utc(date)
    .startOf('month')
    .add(monthOffset, 'months')
    .format(DAY_KEY_FORMAT);
}

export function countDaysBetween(from: string, to: string): number {
  return moment.utc(to).diff(moment.utc(from), 'days');
}

/** Returns the whole minutes from `start` to `end`, and at least 0. */
export function countMinutesBetween(start: Instant, end: Instant): number {
  return Math.max(
    0,
    moment(end)
      .startOf('minute')
      .diff(moment(start).startOf('minute'), 'minutes'),
  );
}

function hasReached(now: OfficeTime, date: string, minute: number): boolean {
  return now.date > date || (now.date === date && now.minute >= minute);
}

/** Returns the status at `now` of a booking on `date`, so that it changes without a request. */
export function getTimeStatus(
  date: string,
  range: TimeRange,
  now: OfficeTime,
): 'booked' | 'ongoing' | 'past' {
  if (hasReached(now, date, range.endMin)) {
    return 'past';
  }
  return hasReached(now, date, range.startMin) ? 'ongoing' : 'booked';
}

/** Reports whether a visit that is still inside has become a missed clock-out. */
export function isPastDeadline(
  visit: { clockOutDeadline: string },
  now: OfficeTime,
): boolean {
  return now.timestampMs >= Date.parse(visit.clockOutDeadline);
}
