import * as z from 'zod';
import { i18n } from '../../../i18n';
import type {
  Booking,
  Frequency,
  Person,
  Room,
  Schemas,
} from '../../../services/api/types';
import {
  longTextSchema,
  shortTextSchema,
  withFieldError,
} from '../../../utils/fieldSchemas';
import { buildReservation, type Reservation } from '../slots';

export type GuestInput = Schemas['GuestInput'];

/** Everyone who takes a seat beside the organizer. */
export interface Invitees {
  members: Person[];
  guests: GuestInput[];
}

const valuesSchema = z.object({
  reservation: z.custom<Reservation>(),
  title: shortTextSchema,
  agenda: longTextSchema,
  invitees: z.custom<Invitees>(),
  isPrivate: z.boolean(),
  frequency: z.custom<Frequency | 'once'>(),
  untilDate: z.string(),
  /** The taken dates of a series that the user agreed to leave out. */
  skipDates: z.array(z.string()),
});

export type BookingValues = z.infer<typeof valuesSchema>;

/** `booking` is the booking that the form edits, if any. */
export function createBookingSchema(rooms: Room[], booking?: Booking) {
  return valuesSchema
    .refine(
      ({ frequency, untilDate, reservation }) =>
        frequency === 'once' || untilDate > reservation.date,
      { path: ['untilDate'], ...withFieldError('before_start') },
    )
    .superRefine(({ reservation, invitees }, context) => {
      const room = rooms.find(({ id }) => id === reservation.roomId);
      const limit = room && getInviteeLimit(room, booking);
      if (limit !== undefined && countInvitees(invitees) > limit) {
        context.addIssue({
          code: 'custom',
          path: ['invitees'],
          message: i18n.t('rooms.members.max', { count: limit }),
        });
      }
    });
}

export function countInvitees({ members, guests }: Invitees): number {
  return members.length + guests.length;
}

/** A booking that stays in its room keeps its seats after the room's capacity is reduced. */
export function getInviteeLimit(room: Room, booking?: Booking): number {
  const keptSeatCount =
    booking?.roomId === room.id ? countInvitees(booking) : 0;
  return Math.max(room.capacity - 1, keptSeatCount);
}

export function getNewBookingValues(reservation: Reservation): BookingValues {
  return {
    reservation,
    title: '',
    agenda: '',
    invitees: { members: [], guests: [] },
    isPrivate: false,
    frequency: 'once',
    untilDate: reservation.date,
    skipDates: [],
  };
}

export function getReservation(booking: Booking): Reservation {
  const room = { id: booking.roomId, name: booking.roomName };
  return buildReservation(room, booking.date, booking);
}

export function getBookingValues(booking: Booking): BookingValues {
  return {
    ...getNewBookingValues(getReservation(booking)),
    title: booking.title,
    agenda: booking.agenda ?? '',
    invitees: { members: booking.members, guests: booking.guests },
    isPrivate: booking.private,
  };
}
