import type { PropsWithChildren, ReactNode } from 'react';
import type { FormSubmission } from '../../hooks/useFormSubmission';
import { Button } from '../buttons/Button';
import { TimeZoneNote } from '../feedback/TimeZoneNote';
import { ScreenHeader } from '../headers/ScreenHeader';
import { DiscardChangesGuard } from '../modals/DiscardChangesGuard';
import { FormScrollView } from './FormScrollView';
import { Screen } from './Screen';

interface FormScreenProps extends PropsWithChildren {
  title: string;
  submitLabel: string;
  submission: FormSubmission;
  headerActions?: ReactNode;
  showsTimeZone?: boolean;
}

/** A form with its pinned submit button. Leaving it with unsaved changes asks first. */
export function FormScreen({
  title,
  submitLabel,
  submission,
  headerActions,
  showsTimeZone,
  children,
}: FormScreenProps) {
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
      <DiscardChangesGuard submission={submission} />
    </Screen>
  );
}
