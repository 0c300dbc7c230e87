import { skipToken } from '@reduxjs/toolkit/query';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import type { ExpectedGuest } from '../../../services/api/types';
import { useFindReturningVisitorsQuery } from '../../../services/api/visitorsApi';
import { getPhoneDigits, isPhoneNumber } from '../../../utils/phone';
import type { VisitorFormValues } from '../visitor/visitorForm';

export interface LookupOptions {
  /** Their email is looked up too, until HR types another phone number. */
  guest: ExpectedGuest | undefined;
  /** The visitor that an unfinished submit has created, who is not a match. */
  createdVisitorId: string | undefined;
}

/** Finds the other visitors who have the form's phone number. */
export function useVisitorLookup({ guest, createdVisitorId }: LookupOptions) {
  const { control } = useFormContext<VisitorFormValues>();
  const existingVisitor = useWatch({ control, name: 'existingVisitor' });
  const phoneDigits = getPhoneDigits(useWatch({ control, name: 'phone' }));
  const isTyping = useDebouncedValue(phoneDigits) !== phoneDigits;

  const phone = isPhoneNumber(phoneDigits) ? phoneDigits : undefined;
  const hasGuestPhone = phoneDigits === getPhoneDigits(guest?.phone ?? '');
  const email = hasGuestPhone && !existingVisitor ? guest?.email : undefined;
  const isEnabled =
    !isTyping &&
    Boolean(phone ?? email) &&
    phoneDigits !== existingVisitor?.phoneNorm;
  const query = useFindReturningVisitorsQuery(
    isEnabled ? { phone, email } : skipToken,
  );

  const ownVisitorId = existingVisitor?.id ?? createdVisitorId;
  const visitors = query.currentData?.items ?? [];
  return {
    phoneDigits,
    includesEmail: Boolean(email),
    matches: visitors.filter(({ id }) => id !== ownVisitorId),
    hasFailed: query.isError,
    repeatLookup: () => {
      if (isEnabled) {
        query.refetch();
      }
    },
  };
}
