import { useState } from 'react';
import { useToday } from '../../hooks/useOfficeTime';

/** The state of a schedule's date. It is never before today, so it advances at office midnight. */
export function useScheduleDate(initialDate?: string) {
  const today = useToday();
  const [date, setDate] = useState(initialDate);
  return [date && date > today ? date : today, setDate] as const;
}
