import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { FormSheet, FormTextField } from '../../../components';
import { useFormSubmission } from '../../../hooks/useFormSubmission';
import type { Visit } from '../../../services/api/types';
import { useUpdateVisitMutation } from '../../../services/api/visitsApi';
import { longTextSchema } from '../../../utils/fieldSchemas';

const notesSchema = z.object({ notes: longTextSchema });

interface EditNotesSheetProps {
  visit: Visit;
  onClose(): void;
}

export function EditNotesSheet({ visit, onClose }: EditNotesSheetProps) {
  const { t } = useTranslation();
  const [updateVisit] = useUpdateVisitMutation();
  const form = useForm({
    resolver: zodResolver(notesSchema),
    defaultValues: { notes: visit.notes ?? '' },
  });
  const submission = useFormSubmission({
    form,
    write: body => updateVisit({ id: visit.id, body }).unwrap(),
    successMessage: t('visits.notes.success'),
    onSuccess: onClose,
  });
  return (
    <FormSheet
      title={t('visits.notes.edit')}
      submission={submission}
      onClose={onClose}
    >
      <FormTextField
        form={form}
        name="notes"
        kind="multiline"
        label={t('visits.notes.label')}
        isLabelHidden
        autoFocus
      />
    </FormSheet>
  );
}
