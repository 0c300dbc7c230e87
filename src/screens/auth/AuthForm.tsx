import type { PropsWithChildren, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  Button,
  DoorwayIllustration,
  FormScrollView,
  Screen,
  type IconComponent,
} from '../../components';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import type { FormSubmission } from '../../hooks/useFormSubmission';

interface AuthFormProps extends PropsWithChildren {
  header: ReactNode;
  icon: IconComponent;
  title: string;
  subtitle: string;
  submitLabel: string;
  submission: Omit<FormSubmission<FieldValues, unknown>, 'control'>;
}

/** The screen of one step toward a new password. Unlike FormScreen, it can be left without a prompt. */
export function AuthForm({
  header,
  icon,
  title,
  subtitle,
  submitLabel,
  submission,
  children,
}: AuthFormProps) {
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={submitLabel}
          isLoading={submission.isSubmitting}
          requiresConnection
          onPress={submission.submitForm}
        />
      }
    >
      <FormScrollView rejectionCount={submission.rejectionCount}>
        <IllustratedHeading title={title} subtitle={subtitle}>
          <DoorwayIllustration icon={icon} tone="accentText" />
        </IllustratedHeading>
        {children}
      </FormScrollView>
    </Screen>
  );
}
