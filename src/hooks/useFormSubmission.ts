import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import type {
  Control,
  FieldPath,
  FieldValues,
  UseFormReturn,
} from 'react-hook-form';
import { formatFieldError } from '../i18n/errorMessages';
import type { ApiError } from '../services/api/apiError';
import { useWrite } from './useWrite';

interface SubmissionOptions<Input extends FieldValues, Output, Result> {
  form: UseFormReturn<Input, unknown, Output>;
  /** `idempotencyKey` stays the same until the values change or a write succeeds. */
  write(values: Output, idempotencyKey: string): Promise<Result>;
  onSuccess?(result: Result): void;
  successMessage?: string;
  /** Sees an error first, and returns true if it has shown it. */
  handleError?(error: ApiError): boolean;
}

export interface FormSubmission<Input extends FieldValues, Output> {
  /** Lets a child read the form's state without re-rendering the whole form. */
  control: Control<Input, unknown, Output>;
  submitForm(): void;
  isSubmitting: boolean;
  /** Increases whenever the form or the server rejects the values. */
  rejectionCount: number;
  /** Reports whether a write has succeeded. Unlike state, it is current inside `onSuccess`. */
  getIsSaved(): boolean;
}

/** Validates a form, writes it with `useWrite`, and shows the server's field errors on the fields of the same name. */
export function useFormSubmission<Input extends FieldValues, Output, Result>({
  form,
  write,
  onSuccess,
  successMessage,
  handleError,
}: SubmissionOptions<Input, Output, Result>): FormSubmission<Input, Output> {
  const [rejectionCount, setRejectionCount] = useState(0);
  const lastAttemptRef = useRef<{
    serializedValues: string;
    idempotencyKey: string;
  }>(null);
  const isSavedRef = useRef(false);

  const countRejection = () => setRejectionCount(count => count + 1);

  function getIdempotencyKey(values: Output): string {
    const serializedValues = JSON.stringify(values);
    if (lastAttemptRef.current?.serializedValues !== serializedValues) {
      lastAttemptRef.current = { serializedValues, idempotencyKey: nanoid() };
    }
    return lastAttemptRef.current.idempotencyKey;
  }

  function isFormField(name: string): name is FieldPath<Input> {
    return name in form.getValues();
  }

  function showFieldErrors({ fieldErrors }: ApiError): boolean {
    for (const fieldError of fieldErrors) {
      if (isFormField(fieldError.field)) {
        form.setError(fieldError.field, {
          message: formatFieldError(fieldError),
        });
      }
    }
    return (
      fieldErrors.length > 0 &&
      fieldErrors.every(({ field }) => isFormField(field))
    );
  }

  const { runWrite, isWriting } = useWrite({
    write: (values: Output) => write(values, getIdempotencyKey(values)),
    successMessage,
    onSuccess: result => {
      isSavedRef.current = true;
      lastAttemptRef.current = null;
      onSuccess?.(result);
    },
    handleError: error => {
      countRejection();
      return handleError?.(error) || showFieldErrors(error);
    },
    retryWrite: submitForm,
  });

  function submitForm() {
    form.handleSubmit(values => runWrite(values), countRejection)();
  }

  return {
    submitForm,
    isSubmitting: isWriting,
    rejectionCount,
    control: form.control,
    getIsSaved: () => isSavedRef.current,
  };
}
