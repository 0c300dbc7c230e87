import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { usePlatform } from '../platform/PlatformContext';
import { selectClockOffsetMs, selectTimeZone } from '../redux/clockSlice';
import { useAppSelector } from '../redux/typedHooks';
import { createFormatters, type Formatters } from '../services/time/formatters';
import {
  getOfficeTime,
  MINUTE_MS,
  type OfficeTime,
} from '../services/time/officeTime';
import { createRequiredContext } from '../utils/createRequiredContext';
import { useIsForeground } from './useIsForeground';

const [NowContext, useNow] = createRequiredContext<OfficeTime>('NowContext');
const [TodayContext, useToday] = createRequiredContext<string>('TodayContext');
const [FormattersContext, useFormatters] =
  createRequiredContext<Formatters>('FormattersContext');

/** `useNow` re-renders its caller every minute; `useToday` and `useFormatters` do so at office midnight. */
export { useFormatters, useNow, useToday };

export function OfficeTimeProvider({ children }: PropsWithChildren) {
  const { t, i18n } = useTranslation();
  const uses24HourClock = usePlatform().locale.uses24HourClock();
  const timeZone = useAppSelector(selectTimeZone);
  const serverMinuteMs = useServerMinuteMs();
  const now = useMemo(
    () => getOfficeTime(serverMinuteMs, timeZone),
    [serverMinuteMs, timeZone],
  );
  const formatters = useMemo(
    () =>
      createFormatters({
        t,
        language: i18n.language,
        timeZone,
        today: now.date,
        uses24HourClock,
      }),
    [t, i18n.language, timeZone, now.date, uses24HourClock],
  );
  return (
    <NowContext value={now}>
      <TodayContext value={now.date}>
        <FormattersContext value={formatters}>{children}</FormattersContext>
      </TodayContext>
    </NowContext>
  );
}

/** Returns the start of the server's current minute. */
function useServerMinuteMs(): number {
  const offsetMs = useAppSelector(selectClockOffsetMs);
  // Timers stop in the background, so returning from it restarts this one.
  const isForeground = useIsForeground();
  const [tickCount, setTickCount] = useState(0);

  useEffect(() => {
    const delayMs = MINUTE_MS - ((Date.now() + offsetMs) % MINUTE_MS);
    const timer = setTimeout(() => setTickCount(tickCount + 1), delayMs);
    return () => clearTimeout(timer);
  }, [offsetMs, isForeground, tickCount]);

  return Math.floor((Date.now() + offsetMs) / MINUTE_MS) * MINUTE_MS;
}
