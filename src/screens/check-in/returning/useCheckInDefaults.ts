import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useGetCheckInDefaultsQuery } from '../../../services/api/visitorsApi';
import { buildHostValues, type CheckInFormValues } from '../checkInForm';

/** Fills in a visitor's last host and department, unless HR or a meeting has set the host. Returns the defaults. */
export function useCheckInDefaults(visitorId: string | undefined) {
  const { clearErrors, getValues, setValues } =
    useFormContext<CheckInFormValues>();
  const { currentData: defaults } = useGetCheckInDefaultsQuery(
    visitorId ?? skipToken,
  );
  const appliedRef = useRef<{ visitorId?: string; hostId: string }>(null);

  // One visitor's last host must not carry over to another visitor.
  useEffect(() => {
    const applied = appliedRef.current;
    if (applied && applied.visitorId !== visitorId) {
      appliedRef.current = null;
      if (getValues('hostId') === applied.hostId) {
        setValues({ hostId: '', hostName: '', department: '' });
      }
    }
  }, [getValues, setValues, visitorId]);

  useEffect(() => {
    if (defaults?.host && getValues('hostId') === '') {
      appliedRef.current = { visitorId, hostId: defaults.host.id };
      const department = getValues('department') || defaults.department;
      setValues(buildHostValues(defaults.host, department));
      clearErrors(['hostId', 'department']);
    }
  }, [clearErrors, defaults, getValues, setValues, visitorId]);

  return defaults;
}
