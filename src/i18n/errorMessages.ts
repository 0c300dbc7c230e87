import type { ApiError } from '../services/api/apiError';
import type { FieldError } from '../services/api/types';
import { i18n } from '.';

export function formatFieldError({
  code,
  limit,
}: Omit<FieldError, 'field'>): string {
  return i18n.t(`errors.field.${code}`, { limit });
}

export function formatApiError(error: ApiError): string {
  const [fieldError] = error.fieldErrors;
  return fieldError
    ? formatFieldError(fieldError)
    : i18n.t(`errors.request.${error.code}`);
}
