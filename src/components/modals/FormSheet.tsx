import { useState } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Button } from '../buttons/Button';
import { Sheet, type SheetProps } from './Sheet';
import { useDiscardPrompt } from './useDiscardPrompt';

interface FormSheetProps<Input extends FieldValues, Output> extends Omit<
  SheetProps,
  'hasList'
> {
  submission: Pick<
    FormSubmission<Input, Output>,
    'submitForm' | 'isSubmitting' | 'control'
  >;
  submitLabel?: string;
  /** False for a form that only changes local state. */
  requiresConnection?: boolean;
}

/** A sheet with a short form. Closing it with unsaved changes asks first. */
export function FormSheet<Input extends FieldValues, Output>({
  submission,
  submitLabel,
  requiresConnection = true,
  footer,
  onClose,
  ...sheetProps
}: FormSheetProps<Input, Output>) {
  const { isDirty } = useFormState({ control: submission.control });
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const prompt = useDiscardPrompt({
    onDiscard: onClose,
    onKeep: () => setIsConfirmingDiscard(false),
  });

  const requestClose = () => {
    if (!isDirty) {
      onClose();
    } else if (!submission.isSubmitting) {
      setIsConfirmingDiscard(true);
    }
  };

  if (isConfirmingDiscard) {
    return <Sheet {...prompt} />;
  }
  const buttons = (
    <>
      <Button
        label={submitLabel ?? t('common.actions.save')}
        isLoading={submission.isSubmitting}
        requiresConnection={requiresConnection}
        onPress={submission.submitForm}
      />
      {footer}
    </>
  );
  return <Sheet footer={buttons} onClose={requestClose} {...sheetProps} />;
}
