import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Button } from '../buttons/Button';
import { TimeZoneNote } from '../feedback/TimeZoneNote';
import { ScreenHeader } from '../headers/ScreenHeader';
import { DiscardChangesGuard } from '../modals/DiscardChangesGuard';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

interface FormScreenProps<
  Input extends FieldValues,
  Output,
> extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submission: FormSubmission<Input, Output>;
  /** True if the form's initial values already differ from the stored record. */
  startsDirty?: boolean;
  headerActions?: ReactNode;
  showsTimeZone?: boolean;
}

/** A form with its pinned submit button. Leaving it with unsaved changes asks first. */
export function FormScreen<Input extends FieldValues, Output>({
  title,
  submitLabel,
  submission,
  headerActions,
  showsTimeZone,
  children,
  startsDirty,
}: FormScreenProps<Input, Output>) {
  return (
    <Screen
      header={<ScreenHeader title={title} actions={headerActions} />}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isSubmitting}
          requiresConnection
          onPress={submission.submitForm}
        />
      }
    >
      {showsTimeZone ? <TimeZoneNote /> : null}
      <FormScrollView rejectionCount={submission.rejectionCount}>
        {children}
      </FormScrollView>
      <DiscardChangesGuard submission={submission} startsDirty={startsDirty} />
    </Screen>
  );
}
