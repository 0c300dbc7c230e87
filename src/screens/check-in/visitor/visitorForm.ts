import * as z from 'zod';
import type { LocalFile } from '../../../platform/types';
import type { Schemas, Visitor } from '../../../services/api/types';
import {
  optionalEmailSchema,
  optionalShortTextSchema,
  phoneSchema,
  shortTextSchema,
  withFieldError,
} from '../../../utils/fieldSchemas';

/** The fields that New Check-in and Edit visitor share. */
export const visitorSchema = z
  .object({
    /** Null for a first-time visitor. */
    existingVisitor: z.custom<Visitor | null>(),
    phone: phoneSchema,
    /** The digits of the number that HR confirmed as shared with another visitor. */
    sharedPhoneDigits: z.string(),
    name: shortTextSchema,
    email: optionalEmailSchema,
    company: optionalShortTextSchema,
    idType: z
      .custom<Schemas['IDType'] | null>()
      .refine(idType => idType !== null, withFieldError('required')),
    /** Empty keeps an existing visitor's number. */
    idNumber: optionalShortTextSchema,
    /** The stored photo, or '' if there is none or HR removed it. */
    idPhotoPath: z.string(),
    /** A new photo, which replaces the stored one. */
    idPhotoFile: z.custom<LocalFile | null>(),
  })
  .refine(values => values.existingVisitor !== null || values.idNumber !== '', {
    path: ['idNumber'],
    ...withFieldError('required'),
  });

export type VisitorFormValues = z.input<typeof visitorSchema>;
export type ValidVisitorValues = z.output<typeof visitorSchema>;

export const EMPTY_VISITOR_VALUES: VisitorFormValues = {
  existingVisitor: null,
  phone: '',
  sharedPhoneDigits: '',
  name: '',
  email: '',
  company: '',
  idType: null,
  idNumber: '',
  idPhotoPath: '',
  idPhotoFile: null,
};

/** Returns the stored details of `visitor`. Of `entered`, it keeps a new ID and what the record lacks. */
export function buildVisitorValues(
  visitor: Visitor,
  entered = EMPTY_VISITOR_VALUES,
): ValidVisitorValues {
  const enteredIdType = entered.idNumber === '' ? null : entered.idType;
  return {
    existingVisitor: visitor,
    phone: visitor.phone,
    sharedPhoneDigits: '',
    name: visitor.name,
    email: visitor.email ?? entered.email,
    company: visitor.company ?? entered.company,
    idType: enteredIdType ?? visitor.idType,
    idNumber: entered.idNumber,
    idPhotoPath: visitor.idPhotoPath ?? '',
    idPhotoFile: entered.idPhotoFile,
  };
}
