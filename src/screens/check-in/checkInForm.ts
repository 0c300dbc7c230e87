import * as z from 'zod';
import { i18n } from '../../i18n';
import {
  OTHER_PURPOSE,
  type ExpectedGuest,
  type Person,
  type Schemas,
  type Visitor,
} from '../../services/api/types';
import {
  longTextSchema,
  optionalShortTextSchema,
  shortTextSchema,
  withFieldError,
} from '../../utils/fieldSchemas';
import { isSignature, type Stroke } from './signature/strokes';
import {
  buildVisitorValues,
  EMPTY_VISITOR_VALUES,
  visitorSchema,
} from './visitor/visitorForm';

const GUEST_PURPOSE = 'Meeting';

export const checkInSchema = visitorSchema
  .safeExtend({
    /** A purpose label, or OTHER_PURPOSE with the text in `otherPurpose`. */
    purpose: shortTextSchema,
    otherPurpose: optionalShortTextSchema,
    hostId: shortTextSchema,
    hostName: z.string(),
    department: shortTextSchema,
    partySize: z.number(),
    strokes: z.custom<Stroke[]>().refine(isSignature, {
      error: () => i18n.t('checkIn.signature.required'),
    }),
    /** The notice that was shown when the visitor began to sign. */
    signedNotice: z.custom<Schemas['VisitorNotice'] | null>(),
    notes: longTextSchema,
    guestId: z.string().nullable(),
  })
  .refine(
    values => values.purpose !== OTHER_PURPOSE || values.otherPurpose !== '',
    { path: ['otherPurpose'], ...withFieldError('required') },
  );

export type CheckInFormValues = z.input<typeof checkInSchema>;
export type ValidCheckInValues = z.output<typeof checkInSchema>;

const EMPTY_CHECK_IN_VALUES: CheckInFormValues = {
  ...EMPTY_VISITOR_VALUES,
  purpose: '',
  otherPurpose: '',
  hostId: '',
  hostName: '',
  department: '',
  partySize: 1,
  strokes: [],
  signedNotice: null,
  notes: '',
  guestId: null,
};

export function buildHostValues(host: Person, department = host.department) {
  return { hostId: host.id, hostName: host.displayName, department };
}

function buildGuestValues(guest: ExpectedGuest) {
  return {
    guestId: guest.id,
    phone: guest.phone ?? '',
    name: guest.name,
    email: guest.email ?? '',
    company: guest.company ?? '',
    purpose: GUEST_PURPOSE,
    ...(guest.host.active && buildHostValues(guest.host)),
  };
}

export function buildInitialValues({
  visitor,
  guest,
}: {
  visitor?: Visitor;
  guest?: ExpectedGuest;
}): CheckInFormValues {
  return {
    ...EMPTY_CHECK_IN_VALUES,
    ...(guest && buildGuestValues(guest)),
    ...(visitor && buildVisitorValues(visitor)),
  };
}
