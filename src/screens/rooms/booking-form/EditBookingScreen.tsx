import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { FormScreen, Notice } from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { ScreenProps } from '../../../navigation/types';
import { useUpdateBookingMutation } from '../../../services/api/bookingsApi';
import { BookingFields } from './BookingFields';
import { buildBookingPatch } from './bookingRequests';
import { getBookingValues } from './bookingValues';
import { useBookingForm } from './useBookingForm';

export function EditBookingScreen({
  navigation,
  route,
}: ScreenProps<'EditBooking'>) {
  const { t } = useTranslation();
  const { booking, moveTarget } = route.params;
  const [updateBooking] = useUpdateBookingMutation();
  const savedValues = getBookingValues(booking);
  const { form, rooms, showServerError } = useBookingForm(
    { ...savedValues, reservation: moveTarget ?? savedValues.reservation },
    booking,
  );
  const submission = useFormSubmission({
    form,
    write: values =>
      updateBooking({
        id: booking.id,
        body: buildBookingPatch(savedValues, values),
      }).unwrap(),
    handleError: showServerError,
    onSuccess: () => navigation.goBack(),
    successMessage: t('rooms.form.saved'),
  });

  return (
    <FormScreen
      title={t(moveTarget ? 'meetings.move.title' : 'meetings.detail.edit')}
      submitLabel={t('rooms.form.save')}
      submission={submission}
      startsDirty={moveTarget !== undefined}
      showsTimeZone
    >
      {booking.seriesId ? (
        <Notice
          icon={Repeat}
          tone="info"
          message={t('rooms.form.onlyThisDate')}
        />
      ) : null}
      <BookingFields form={form} rooms={rooms} booking={booking} />
    </FormScreen>
  );
}
