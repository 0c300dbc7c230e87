import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  FieldRow,
  FormTextField,
  SectionHeader,
  StepperField,
} from '../../../components';
import { limits } from '../../../services/api/limits.gen';
import type { CheckInFormValues } from '../checkInForm';
import { HostField } from './HostField';
import { PurposeField } from './PurposeField';

interface VisitSectionProps {
  /** Called before the host sheet opens. */
  onOpenPicker(): void;
}

export function VisitSection({ onOpenPicker }: VisitSectionProps) {
  const { t } = useTranslation();
  const form = useFormContext<CheckInFormValues>();
  return (
    <>
      <SectionHeader title={t('checkIn.visit.heading')} />
      <PurposeField />
      <HostField onOpenPicker={onOpenPicker} />
      <FieldRow>
        <FormTextField
          form={form}
          name="department"
          kind="name"
          label={t('checkIn.visit.department')}
          isRequired
          returnKeyType="done"
        />
        <Controller
          control={form.control}
          name="partySize"
          render={({ field }) => (
            <StepperField
              label={t('checkIn.visit.partySize')}
              isRequired
              range={limits.PartySize}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </FieldRow>
    </>
  );
}
