import { zodResolver } from '@hookform/resolvers/zod';
import Building from 'lucide-react-native/icons/building-2';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormSheet, FormTextField } from '../../../components';
import {
  optionalEmailSchema,
  optionalPhoneSchema,
  optionalShortTextSchema,
  shortTextSchema,
} from '../../../utils/fieldSchemas';
import type { GuestInput } from './bookingValues';

const guestSchema = z.object({
  name: shortTextSchema,
  company: optionalShortTextSchema,
  email: optionalEmailSchema,
  phone: optionalPhoneSchema,
});

interface GuestSheetProps {
  /** The guest to edit. Without it, the sheet adds one. */
  guest: GuestInput | undefined;
  onSave(guest: GuestInput): void;
  onClose(): void;
}

/** Changes a guest of the booking form. Nothing is sent until that form is submitted. */
export function GuestSheet({ guest, onSave, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(guestSchema),
    defaultValues: { name: '', company: '', email: '', phone: '', ...guest },
  });
  const submitForm = () =>
    form.handleSubmit(values => {
      onSave({ ...guest, ...values });
      onClose();
    })();

  return (
    <FormSheet
      title={t(guest ? 'rooms.guest.editTitle' : 'rooms.guest.add')}
      message={t('rooms.guest.message')}
      submitLabel={t('common.actions.done')}
      submission={{
        submitForm,
        isSubmitting: false,
        control: form.control,
      }}
      requiresConnection={false}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="name"
        nextName="company"
        kind="name"
        icon={UserRound}
        label={t('rooms.guest.name')}
        isRequired
        autoFocus={!guest}
      />
      <FormTextField
        form={form}
        name="company"
        nextName="email"
        kind="name"
        icon={Building}
        label={t('rooms.guest.company')}
      />
      <FormTextField
        form={form}
        name="email"
        nextName="phone"
        kind="email"
        icon={Mail}
        label={t('rooms.guest.email')}
        hint={t('rooms.guest.emailHint')}
      />
      <FormTextField
        form={form}
        name="phone"
        kind="phone"
        icon={Phone}
        label={t('rooms.guest.phone')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
