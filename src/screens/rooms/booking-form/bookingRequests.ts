import type { Schemas } from '../../../services/api/types';
import { areValuesEqual } from '../../../utils/equality';
import { formatVisitorName } from '../../../utils/visitorName';
import type { BookingValues } from './bookingValues';

export function buildBookingRequest(
  values: BookingValues,
): Schemas['CreateBookingRequest'] {
  const { members, guests } = values.invitees;
  return {
    ...getReservationFields(values),
    title: values.title,
    agenda: values.agenda,
    memberIds: members.map(member => member.id),
    guests: guests.map(guest => ({
      id: guest.id,
      // The server requires a name, and ignores that of an anonymized guest.
      name: formatVisitorName(guest.name),
      company: guest.company,
      email: guest.email,
      phone: guest.phone,
    })),
    private: values.isPrivate,
  };
}

/**
 * Returns only the changed fields, so that someone else's edit of the others survives.
 * The room and time change together, so that two moves never combine.
 */
export function buildBookingPatch(
  initialValues: BookingValues,
  values: BookingValues,
): Schemas['UpdateBookingRequest'] {
  const initialRequest = buildBookingRequest(initialValues);
  const request = buildBookingRequest(values);
  const getChangedValue = <Name extends keyof typeof request>(name: Name) =>
    areValuesEqual(initialRequest[name], request[name])
      ? undefined
      : request[name];
  const isMoved = !areValuesEqual(
    initialValues.reservation,
    values.reservation,
  );
  return {
    ...(isMoved ? getReservationFields(values) : {}),
    title: getChangedValue('title'),
    agenda: getChangedValue('agenda'),
    memberIds: getChangedValue('memberIds'),
    guests: getChangedValue('guests'),
    private: getChangedValue('private'),
  };
}

function getReservationFields({ reservation }: BookingValues) {
  const { roomId, date, startMin, endMin } = reservation;
  return { roomId, date, startMin, endMin };
}
