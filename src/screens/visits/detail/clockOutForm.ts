import * as z from 'zod';
import type { Visit } from '../../../services/api/types';
import { getInstant, getOfficeTime } from '../../../services/time/officeTime';
import { withFieldError } from '../../../utils/fieldSchemas';

const selectionSchema = z.object({
  date: z.string(),
  minute: z.number().nullable(),
});

/** An office date and a minute of that day, which is null until a time is chosen. */
export type ClockOutSelection = z.infer<typeof selectionSchema>;
type CompleteSelection = { date: string; minute: number };

function hasMinute(
  selection: ClockOutSelection,
): selection is CompleteSelection {
  return selection.minute !== null;
}

/** The server checks the time against `clockIn` and its own clock. */
export const clockOutSchema = z.object({
  clockOut: selectionSchema.refine(hasMinute, withFieldError('required')),
});

/** Starts at the stored clock-out, or on the visit's day with no time, so that no guess is saved by accident. */
export function getInitialSelection(
  visit: Pick<Visit, 'dayKey' | 'clockOut'>,
  timeZone: string,
): ClockOutSelection {
  if (!visit.clockOut) {
    return { date: visit.dayKey, minute: null };
  }
  const { date, minute } = getOfficeTime(visit.clockOut, timeZone);
  return { date, minute };
}

/**
 * Returns the ISO timestamp of a selection. The minute of `clockIn` starts before `clockIn` itself,
 * which has seconds, so selecting that minute gives the millisecond after `clockIn`.
 */
export function getClockOutTimestamp(
  { date, minute }: CompleteSelection,
  clockIn: string,
  timeZone: string,
): string {
  const clockInTime = getOfficeTime(clockIn, timeZone);
  const isClockInMinute =
    date === clockInTime.date && minute === clockInTime.minute;
  const instant = isClockInMinute
    ? new Date(clockInTime.timestampMs + 1)
    : getInstant(date, minute, timeZone);
  return instant.toISOString();
}
