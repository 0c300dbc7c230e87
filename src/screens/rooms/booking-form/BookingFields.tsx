import TypeIcon from 'lucide-react-native/icons/type';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SwitchField } from '../../../components';
import { InviteesField } from './InviteesField';
import { ReservationField } from './ReservationField';
import { SeriesFields } from './SeriesFields';
import type { BookingFieldProps, BookingForm } from './useBookingForm';

/** The fields of New Booking and Edit meeting. Only a new booking can start a series. */
export function BookingFields(props: BookingFieldProps) {
  const { t } = useTranslation();
  const { form, booking } = props;
  return (
    <>
      <ReservationField {...props} />
      <FormTextField
        form={form}
        name="title"
        icon={TypeIcon}
        label={t('rooms.form.title')}
        placeholder={t('rooms.form.titlePlaceholder')}
        nextName="agenda"
        isRequired
        autoFocus={!booking}
      />
      <FormTextField
        form={form}
        name="agenda"
        kind="multiline"
        label={t('rooms.form.agenda')}
      />
      <InviteesField {...props} />
      {booking ? null : <SeriesFields form={form} />}
      <PrivateField form={form} />
    </>
  );
}

function PrivateField({ form }: { form: BookingForm }) {
  const { t } = useTranslation();
  const { field } = useController({ control: form.control, name: 'isPrivate' });
  return (
    <SwitchField
      label={t('rooms.form.private')}
      hint={t('rooms.form.privateHint')}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
