import { useTranslation } from 'react-i18next';
import { useFormatters, useNow } from '../../hooks/useOfficeTime';
import { OTHER_PURPOSE, type Visit } from '../../services/api/types';
import {
  countDaysBetween,
  countMinutesBetween,
} from '../../services/time/officeTime';
import type { Tone } from '../../themes';
import { getVisitStatus, type VisitStatus } from './visitStatus';

/** Shown in place of a clock-out that is not set. */
export const EMPTY_TIME = '–';

const STATUS_TONES: Record<VisitStatus, Tone> = {
  inside: 'accentText',
  left: 'textSecondary',
  missed: 'warning',
};

/** Returns the live status and the display texts that a visit's rows and its detail screen share. */
export function useVisitSummary(visit: Visit) {
  const { t } = useTranslation();
  const { formatTime, getDayKey } = useFormatters();
  const now = useNow();
  const status = getVisitStatus(visit, now);

  function formatClockOut(clockOut: string) {
    const time = formatTime(clockOut);
    const dayCount = countDaysBetween(visit.dayKey, getDayKey(clockOut));
    return dayCount > 0
      ? t('visits.row.timeOnLaterDay', { time, dayCount })
      : time;
  }

  return {
    status,
    badge: { label: t(`visits.status.${status}`), tone: STATUS_TONES[status] },
    purposeText:
      visit.purpose === OTHER_PURPOSE
        ? t('common.otherPurpose')
        : visit.purpose,
    clockInText: formatTime(visit.clockIn),
    clockOutText: visit.clockOut ? formatClockOut(visit.clockOut) : undefined,
    durationMinutes: countMinutesBetween(
      visit.clockIn,
      visit.clockOut ?? now.timestampMs,
    ),
  };
}
