import Building from 'lucide-react-native/icons/building-2';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import User from 'lucide-react-native/icons/user-round';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components';
import type { VisitorFormValues } from './visitorForm';

export function PhoneField({ autoFocus }: { autoFocus?: boolean }) {
  const { t } = useTranslation();
  return (
    <FormTextField
      form={useFormContext<VisitorFormValues>()}
      name="phone"
      nextName="name"
      kind="phone"
      icon={Phone}
      label={t('checkIn.visitor.phone')}
      isRequired
      autoFocus={autoFocus}
    />
  );
}

/** The fields that follow PhoneField. */
export function ContactFields() {
  const { t } = useTranslation();
  const form = useFormContext<VisitorFormValues>();
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="email"
        kind="name"
        icon={User}
        label={t('checkIn.visitor.name')}
        isRequired
      />
      <FormTextField
        form={form}
        name="email"
        nextName="company"
        kind="email"
        icon={Mail}
        label={t('checkIn.visitor.email')}
      />
      <FormTextField
        form={form}
        name="company"
        kind="name"
        icon={Building}
        label={t('checkIn.visitor.company')}
        returnKeyType="done"
      />
    </>
  );
}
