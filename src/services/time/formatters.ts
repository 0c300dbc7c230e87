import type { TFunction } from 'i18next';
import moment from 'moment-timezone';
import { createNumberFormatter } from '../../i18n/numberFormatter';
import type { DateRange, TimeRange } from '../api/types';
import './momentLocales';
import { countDaysBetween, getOfficeTime, type Instant } from './officeTime';

interface FormatOptions {
  t: TFunction;
  language: string;
  timeZone: string;
  today: string;
  uses24HourClock: boolean;
}

export type Formatters = ReturnType<typeof createFormatters>;

/** Returns functions that write instants in office time, and day keys and minutes as they are. */
export function createFormatters({
  t,
  language,
  timeZone,
  today,
  uses24HourClock,
}: FormatOptions) {
  const timePattern = uses24HourClock
    ? 'HH:mm'
    : t('common.dateFormats.time12');
  const relativeDayNames = new Map([
    [-1, t('common.time.yesterday')],
    [0, t('common.time.today')],
    [1, t('common.time.tomorrow')],
  ]);

  /** Formats a day key with a moment pattern. */
  const formatDatePattern = (date: string, pattern: string) =>
    moment.utc(date).locale(language).format(pattern);

  /** "Friday, 8 January" or "8 Jan", with the year if it is not the current one. */
  const formatDate = (date: string, length: 'long' | 'short') => {
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return formatDatePattern(
      date,
      t(
        isCurrentYear
          ? `common.dateFormats.${length}`
          : `common.dateFormats.${length}WithYear`,
      ),
    );
  };

  /** As formatDate, but "Yesterday", "Today" or "Tomorrow" where they apply. */
  const formatRelativeDate = (date: string, length: 'long' | 'short') =>
    relativeDayNames.get(countDaysBetween(today, date)) ??
    formatDate(date, length);

  const formatDateRange = ({ from, to }: DateRange) =>
    from === to
      ? formatDate(from, 'short')
      : `${formatDate(from, 'short')} – ${formatDate(to, 'short')}`;

  const formatMinute = (minute: number) =>
    moment.utc(0).add(minute, 'minutes').locale(language).format(timePattern);

  const formatTimeRange = ({ startMin, endMin }: TimeRange) =>
    `${formatMinute(startMin)} – ${formatMinute(endMin)}`;

  const formatTime = (instant: Instant) =>
    formatMinute(getOfficeTime(instant, timeZone).minute);

  const getDayKey = (instant: Instant) => getOfficeTime(instant, timeZone).date;

  /** "11:02" today, and "7 Jan, 11:02" on another day. */
  const formatTimestamp = (instant: Instant) => {
    const date = getDayKey(instant);
    return date === today
      ? formatTime(instant)
      : `${formatDate(date, 'short')}, ${formatTime(instant)}`;
  };

  const formatDuration = (totalMinutes: number) => {
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('common.time.minutes', { minutes });
    }
    return minutes === 0
      ? t('common.time.hours', { hours })
      : t('common.time.hoursAndMinutes', { hours, minutes });
  };

  const formatNumber = createNumberFormatter(language);

  return {
    formatDate,
    formatDatePattern,
    formatDateRange,
    formatDuration,
    formatMinute,
    formatNumber,
    formatRelativeDate,
    formatTime,
    formatTimeRange,
    formatTimestamp,
    getDayKey,
  };
}
