import type {
  Booking,
  RoomSchedule,
  Slot,
  TimeRange,
} from '../../services/api/types';
import { getTimeStatus, type OfficeTime } from '../../services/time/officeTime';

/** The room and time of a booking. */
export type Reservation = Pick<
  Booking,
  'roomId' | 'roomName' | 'date' | 'startMin' | 'endMin'
>;

export type Availability =
  | { kind: 'freeAllDay' | 'fullyBooked' | 'closed' }
  | { kind: 'freeUntil' | 'freeFrom'; minute: number };

export function buildReservation(
  room: { id: string; name: string },
  date: string,
  { startMin, endMin }: TimeRange,
): Reservation {
  return { roomId: room.id, roomName: room.name, date, startMin, endMin };
}

/** Returns the schedule with each slot's status at `now`. The slots of `editedBookingId` count as free. */
export function getScheduleAt(
  { room, slots }: RoomSchedule,
  date: string,
  now: OfficeTime,
  editedBookingId?: string,
): RoomSchedule {
  const currentSlots = slots
    .map(slot =>
      editedBookingId && slot.bookingId === editedBookingId
        ? { startMin: slot.startMin, endMin: slot.endMin }
        : slot,
    )
    .map(slot => ({ ...slot, status: getSlotStatus(slot, date, now) }));
  return { room, slots: currentSlots };
}

function getSlotStatus(
  slot: Omit<Slot, 'status'>,
  date: string,
  now: OfficeTime,
): Slot['status'] {
  const { bookingStartMin: startMin, bookingEndMin: endMin } = slot;
  if (getTimeStatus(date, slot, now) === 'past') {
    return 'past';
  }
  return startMin === undefined || endMin === undefined
    ? 'free'
    : getTimeStatus(date, { startMin, endMin }, now);
}

/** Says when a room is next free, from the first slot that is not past. */
export function getAvailability(slots: Slot[]): Availability {
  const remainingSlots = slots.filter(slot => slot.status !== 'past');
  const freeSlot = remainingSlots.find(slot => slot.status === 'free');
  const takenSlot = remainingSlots.find(slot => slot.status !== 'free');
  if (!freeSlot) {
    return { kind: takenSlot ? 'fullyBooked' : 'closed' };
  }
  if (!takenSlot) {
    return { kind: 'freeAllDay' };
  }
  return freeSlot.startMin < takenSlot.startMin
    ? { kind: 'freeUntil', minute: takenSlot.startMin }
    : { kind: 'freeFrom', minute: freeSlot.startMin };
}

/** Returns the ends of the consecutive free slots from `startMin`, which is past for an ongoing booking. */
export function listEndMinutes(slots: Slot[], startMin: number): number[] {
  const laterSlots = slots.filter(
    slot => slot.endMin > startMin && slot.status !== 'past',
  );
  const takenIndex = laterSlots.findIndex(slot => slot.status !== 'free');
  const freeSlots =
    takenIndex === -1 ? laterSlots : laterSlots.slice(0, takenIndex);
  return freeSlots.map(slot => slot.endMin);
}

/** Extends `freeSlot` to at least `durationMinutes`, or as far as the following slots are free. */
export function extendSlot(
  slots: Slot[],
  freeSlot: TimeRange,
  durationMinutes: number,
): TimeRange {
  const { startMin } = freeSlot;
  const endMinutes = listEndMinutes(slots, startMin);
  const endMin =
    endMinutes.find(minute => minute - startMin >= durationMinutes) ??
    Math.max(freeSlot.endMin, ...endMinutes);
  return { startMin, endMin };
}

export function getDurationMinutes({ startMin, endMin }: TimeRange): number {
  return endMin - startMin;
}
