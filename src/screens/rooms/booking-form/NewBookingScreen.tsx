import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen, useToast } from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { ScreenProps } from '../../../navigation/types';
import type { ApiError } from '../../../services/api/apiError';
import {
  useCreateBookingMutation,
  useCreateSeriesMutation,
} from '../../../services/api/bookingsApi';
import { BookingFields } from './BookingFields';
import { buildBookingRequest } from './bookingRequests';
import { getNewBookingValues, type BookingValues } from './bookingValues';
import { TakenDatesSheet } from './TakenDatesSheet';
import { useBookingForm } from './useBookingForm';

export function NewBookingScreen({
  navigation,
  route,
}: ScreenProps<'NewBooking'>) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createBooking] = useCreateBookingMutation();
  const [createSeries] = useCreateSeriesMutation();
  const [takenDates, setTakenDates] = useState<string[]>([]);
  const { form, rooms, showServerError } = useBookingForm(
    getNewBookingValues(route.params.reservation),
  );

  /** Resolves to the number of booked dates. */
  async function bookDates(values: BookingValues, idempotencyKey: string) {
    const { frequency, untilDate, skipDates } = values;
    const booking = buildBookingRequest(values);
    if (frequency === 'once') {
      await createBooking({ body: booking, idempotencyKey }).unwrap();
      return 1;
    }
    const body = { booking, frequency, untilDate, skipDates };
    const series = await createSeries({ body, idempotencyKey }).unwrap();
    return series.dates.length;
  }

  function showSeriesError(error: ApiError): boolean {
    if (error.takenDates) {
      setTakenDates(error.takenDates);
      return true;
    }
    const areAllDatesSkipped =
      error.fieldErrors[0]?.code === 'before_start' &&
      form.getValues('skipDates').length > 0;
    if (areAllDatesSkipped) {
      form.setError('untilDate', { message: t('rooms.series.allTaken') });
    }
    return areAllDatesSkipped;
  }

  const submission = useFormSubmission({
    form,
    write: bookDates,
    handleError: error => showSeriesError(error) || showServerError(error),
    onSuccess: dateCount => {
      navigation.popToTop();
      showToast({
        kind: 'success',
        message: t('rooms.form.booked', { count: dateCount }),
      });
    },
  });

  function skipTakenDates() {
    form.setValue('skipDates', [...form.getValues('skipDates'), ...takenDates]);
    setTakenDates([]);
    submission.submitForm();
  }

  return (
    <FormScreen
      title={t('rooms.form.newTitle')}
      submitLabel={t('rooms.form.book')}
      submission={submission}
      showsTimeZone
    >
      <BookingFields form={form} rooms={rooms} />
      {takenDates.length > 0 ? (
        <TakenDatesSheet
          dates={takenDates}
          onSkip={skipTakenDates}
          onClose={() => setTakenDates([])}
        />
      ) : null}
    </FormScreen>
  );
}
