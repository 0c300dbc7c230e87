import type { RoomSchedule } from '../../../services/api/types';
import { areValuesEqual } from '../../../utils/equality';
import {
  buildReservation,
  extendSlot,
  getDurationMinutes,
  type Reservation,
} from '../slots';

const ALTERNATIVE_COUNT = 4;
const SAME_ROOM_COUNT = 2;

/**
 * Returns the free times nearest to `rejected` that are as long and seat `peopleCount`:
 * first in the same room, then in the others, smallest first.
 */
export function findAlternatives(
  schedules: RoomSchedule[],
  rejected: Reservation,
  peopleCount: number,
): Reservation[] {
  const durationMinutes = getDurationMinutes(rejected);
  const getDistance = ({ startMin }: Reservation) =>
    Math.abs(startMin - rejected.startMin);
  const candidates = schedules
    .filter(({ room }) => room.capacity >= peopleCount)
    .flatMap(({ room, slots }) =>
      slots
        .filter(slot => slot.status === 'free')
        .map(slot => extendSlot(slots, slot, durationMinutes))
        .filter(range => getDurationMinutes(range) >= durationMinutes)
        .map(range => ({
          capacity: room.capacity,
          reservation: buildReservation(room, rejected.date, range),
        })),
    )
    .sort(
      (first, second) =>
        getDistance(first.reservation) - getDistance(second.reservation) ||
        first.capacity - second.capacity,
    )
    .map(({ reservation }) => reservation)
    // The schedule shows the rejected time as free until it is refetched.
    .filter(reservation => !areValuesEqual(reservation, rejected));

  const sameRoom = candidates.filter(
    ({ roomId }) => roomId === rejected.roomId,
  );
  const otherRooms = candidates.filter(
    ({ roomId }) => roomId !== rejected.roomId,
  );
  return [...sameRoom.slice(0, SAME_ROOM_COUNT), ...otherRooms].slice(
    0,
    ALTERNATIVE_COUNT,
  );
}
