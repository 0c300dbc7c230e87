import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useGetCheckInDefaultsQuery } from '../../../services/api/visitorsApi';
import { buildHostValues, type CheckInFormValues } from '../checkInForm';

/** Fills in a visitor's last host and department, once, unless HR or a meeting has set the host. Returns the defaults. */
export function useCheckInDefaults(visitorId: string | undefined) {
  const { clearErrors, getValues, setValues } =
    useFormContext<CheckInFormValues>();
  const { currentData: defaults } = useGetCheckInDefaultsQuery(
    visitorId ?? skipToken,
  );
  const appliedRef = useRef<{ visitorId?: string; hostId?: string }>({});

  useEffect(() => {
    const applied = appliedRef.current;
    const hostId = getValues('hostId');
    const isHostChosen = hostId !== '' && hostId !== applied.hostId;
    if (defaults?.host && visitorId !== applied.visitorId && !isHostChosen) {
      appliedRef.current = { visitorId, hostId: defaults.host.id };
      setValues(buildHostValues(defaults.host, defaults.department));
      clearErrors(['hostId', 'department']);
    }
  }, [clearErrors, defaults, getValues, setValues, visitorId]);

  return defaults;
}
