import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen, useToast } from '../../components';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { formatApiError } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/types';
import type { ApiError } from '../../services/api/apiError';
import { CheckInFields } from './CheckInFields';
import { buildInitialValues, checkInSchema } from './checkInForm';
import type { VisitorOfferHandle } from './returning/VisitorOffer';
import type { PaperRef } from './signature/SignaturePad';
import { useSaveCheckIn } from './useSaveCheckIn';
import { GuestNotice } from './visit/GuestNotice';

export function NewCheckInScreen({
  navigation,
  route,
}: ScreenProps<'NewCheckIn'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { visitor, guest } = route.params ?? {};
  const offerRef = useRef<VisitorOfferHandle>(null);
  const paperRef: PaperRef = useRef(null);
  const [guestWarning, setGuestWarning] = useState<string>();
  const { saveCheckIn, createdVisitorId } = useSaveCheckIn(paperRef);
  const form = useForm({
    resolver: zodResolver(checkInSchema),
    defaultValues: buildInitialValues({ visitor, guest }),
    mode: 'onTouched',
    // Focusing the first invalid text input would scroll past an invalid picker above it.
    shouldFocusError: false,
  });

  /** Makes the next submit an ordinary check-in. */
  function unlinkGuest(message: string) {
    form.setValue('guestId', null);
    setGuestWarning(message);
    showToast({ kind: 'error', message });
  }

  function handleError(error: ApiError): boolean {
    if (error.code === 'phone_in_use' || error.code === 'visitor_exists') {
      form.setError(error.code === 'phone_in_use' ? 'phone' : 'name', {
        message: formatApiError(error),
      });
      offerRef.current?.openOffer();
    } else if (error.code === 'guest_already_arrived') {
      unlinkGuest(t('checkIn.guest.arrived'));
    } else if (error.fieldErrors.some(({ field }) => field === 'guestId')) {
      unlinkGuest(t('checkIn.guest.removed'));
    } else {
      return false;
    }
    return true;
  }

  const submission = useFormSubmission({
    form,
    write: values => {
      // The lookup is about to find the visitor that this write creates.
      offerRef.current?.closeOffer();
      return saveCheckIn(values);
    },
    onSuccess: visit =>
      navigation.replace('VisitDetail', {
        visitId: visit.id,
        isNewCheckIn: true,
      }),
    handleError,
  });

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('checkIn.title')}
        submitLabel={t('checkIn.submit')}
        submission={submission}
        showsTimeZone={Boolean(guest)}
      >
        {guest ? <GuestNotice guest={guest} warning={guestWarning} /> : null}
        <CheckInFields
          guest={guest}
          createdVisitorId={createdVisitorId}
          offerRef={offerRef}
          paperRef={paperRef}
        />
      </FormScreen>
    </FormProvider>
  );
}
