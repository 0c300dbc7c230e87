import * as z from 'zod';
import { i18n } from '../i18n';
import { formatFieldError } from '../i18n/errorMessages';
import { limits } from '../services/api/limits.gen';
import type { FieldErrorCode } from '../services/api/types';
import { isPhoneNumber } from './phone';

/** Returns zod options that translate the message at validation time. */
export function withFieldError(code: FieldErrorCode, limit?: number) {
  return { error: () => formatFieldError({ code, limit }) };
}

/** Counts code points, as the server does; `String.length` counts UTF-16 units. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

function createTextSchema({ maxLength }: { maxLength: number }) {
  return z
    .string()
    .trim()
    .refine(
      text => countCharacters(text) <= maxLength,
      withFieldError('too_long', maxLength),
    );
}

const required = withFieldError('required');

export const longTextSchema = createTextSchema(limits.LongText);

export const optionalShortTextSchema = createTextSchema(limits.ShortText);
export const shortTextSchema = optionalShortTextSchema.min(1, required);

export const optionalEmailSchema = createTextSchema(limits.Email).refine(
  text => text === '' || /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text),
  withFieldError('invalid_email'),
);
export const emailSchema = optionalEmailSchema.min(1, required);

export const optionalPhoneSchema = createTextSchema(limits.Phone).refine(
  text => text === '' || isPhoneNumber(text),
  withFieldError('invalid_phone'),
);
export const phoneSchema = optionalPhoneSchema.min(1, required);

export const passwordSchema = z.string().min(1, required);

/** The lower limit is in characters and the upper limit in bytes. */
export const newPasswordSchema = z
  .string()
  .refine(
    text => countCharacters(text) >= limits.NewPassword.minLength,
    withFieldError('too_short', limits.NewPassword.minLength),
  )
  .refine(text => new Blob([text]).size <= limits.NewPassword.maxLength, {
    error: () => i18n.t('errors.field.password_too_long'),
  });
