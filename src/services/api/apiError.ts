import type { FieldError, Schemas } from './types';

export interface ApiError {
  /** The HTTP status, or 0 if no response arrived. */
  status: number;
  code: Schemas['ProblemCode'] | 'network' | 'timeout';
  fieldErrors: FieldError[];
  takenDates?: string[];
}

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'fieldErrors' in error;
}

/** Treats anything but an ApiError, such as a failed screen capture, as an internal error. */
export function toApiError(error: unknown): ApiError {
  return isApiError(error)
    ? error
    : { status: 0, code: 'internal', fieldErrors: [] };
}

/** Reports whether repeating the same request can succeed. */
export function isRetryable({ status, code }: ApiError): boolean {
  return (status === 0 || status >= 500) && code !== 'not_implemented';
}
