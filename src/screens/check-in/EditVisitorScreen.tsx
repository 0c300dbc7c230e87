import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FormScreen } from '../../components';
import { useFormSubmission } from '../../hooks/useFormSubmission';
import { formatApiError } from '../../i18n/errorMessages';
import type { ScreenProps } from '../../navigation/types';
import { getPhoneDigits } from '../../utils/phone';
import { ContactFields, PhoneField } from './visitor/ContactFields';
import { IdentitySection } from './visitor/IdentitySection';
import { useSaveVisitor } from './visitor/useSaveVisitor';
import { buildVisitorValues, visitorSchema } from './visitor/visitorForm';

export function EditVisitorScreen({
  navigation,
  route,
}: ScreenProps<'EditVisitor'>) {
  const { t } = useTranslation();
  const [isConfirmingPhone, setIsConfirmingPhone] = useState(false);
  const saveVisitor = useSaveVisitor();
  const form = useForm({
    resolver: zodResolver(visitorSchema),
    defaultValues: buildVisitorValues(route.params.visitor),
    mode: 'onTouched',
  });
  const submission = useFormSubmission({
    form,
    write: saveVisitor,
    successMessage: t('checkIn.editVisitor.success'),
    onSuccess: () => navigation.goBack(),
    handleError: error => {
      if (error.code === 'phone_in_use') {
        setIsConfirmingPhone(true);
        return true;
      }
      if (error.code === 'visitor_exists') {
        form.setError('name', { message: formatApiError(error) });
        return true;
      }
      return false;
    },
  });

  function saveSharedPhone() {
    setIsConfirmingPhone(false);
    form.setValue('sharedPhoneDigits', getPhoneDigits(form.getValues('phone')));
    submission.submitForm();
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        title={t('checkIn.editVisitor.title')}
        submitLabel={t('common.actions.save')}
        submission={submission}
      >
        <PhoneField />
        <ContactFields />
        <IdentitySection />
      </FormScreen>
      {isConfirmingPhone ? (
        <ConfirmSheet
          title={t('checkIn.editVisitor.sharedPhoneTitle')}
          message={t('checkIn.editVisitor.sharedPhoneMessage')}
          confirmButton={{
            label: t('checkIn.editVisitor.sharedPhoneConfirm'),
            requiresConnection: true,
            onPress: saveSharedPhone,
          }}
          onClose={() => setIsConfirmingPhone(false)}
        />
      ) : null}
    </FormProvider>
  );
}
