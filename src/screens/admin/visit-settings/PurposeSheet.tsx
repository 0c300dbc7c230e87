import { zodResolver } from '@hookform/resolvers/zod';
import Tag from 'lucide-react-native/icons/tag';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormSheet, FormTextField, SwitchField } from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { Purpose } from '../../../services/api/types';
import {
  useCreatePurposeMutation,
  useUpdatePurposeMutation,
} from '../../../services/api/visitSettingsApi';
import { shortTextSchema } from '../../../utils/fieldSchemas';
import { getChangedFields } from '../getChangedFields';

const purposeSchema = z.object({ label: shortTextSchema, active: z.boolean() });

interface PurposeSheetProps {
  /** The purpose to edit. Without one, the sheet adds a purpose. */
  purpose: Purpose | undefined;
  onClose(): void;
}

export function PurposeSheet({ purpose, onClose }: PurposeSheetProps) {
  const { t } = useTranslation();
  const [createPurpose] = useCreatePurposeMutation();
  const [updatePurpose] = useUpdatePurposeMutation();
  const form = useForm({
    resolver: zodResolver(purposeSchema),
    defaultValues: {
      label: purpose?.label ?? '',
      active: purpose?.active ?? true,
    },
  });
  const submission = useFormSubmission({
    form,
    write: (values, idempotencyKey) =>
      purpose
        ? updatePurpose({
            id: purpose.id,
            body: getChangedFields(purpose, values),
          }).unwrap()
        : createPurpose({
            body: { label: values.label },
            idempotencyKey,
          }).unwrap(),
    onSuccess: onClose,
    successMessage: t(
      purpose ? 'admin.purposes.saved' : 'admin.purposes.added',
    ),
  });
  return (
    <FormSheet
      title={t(
        purpose ? 'admin.purposes.editTitle' : 'admin.purposes.newTitle',
      )}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="label"
        icon={Tag}
        label={t('admin.purposes.label')}
        hint={purpose ? t('admin.purposes.renameHint') : undefined}
        isRequired
        autoFocus={!purpose}
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
      {purpose ? (
        <Controller
          control={form.control}
          name="active"
          render={({ field }) => (
            <SwitchField
              label={t('admin.purposes.active')}
              hint={t('admin.purposes.activeHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      ) : null}
    </FormSheet>
  );
}
