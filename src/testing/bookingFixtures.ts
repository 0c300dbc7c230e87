import type { Booking, Room, RoomSchedule, Slot } from '../services/api/types';
import { getInstant, getOfficeTime } from '../services/time/officeTime';

export const TEST_DATE = '2027-07-06';

const TIME_ZONE = 'Europe/Berlin';

export function createTestTime(minute: number, date = TEST_DATE) {
  return getOfficeTime(getInstant(date, minute, TIME_ZONE), TIME_ZONE);
}

/** Returns consecutive 60-minute slots from 10:00. */
export function createTestSlots(...statuses: Slot['status'][]): Slot[] {
  return statuses.map((status, index) => ({
    startMin: 600 + index * 60,
    endMin: 660 + index * 60,
    status,
  }));
}

/** Returns a room whose ID is its name. */
export function createTestRoom(name: string, capacity: number): Room {
  return { id: name, name, capacity, slotMinutes: 60, active: true };
}

export function createTestSchedule(
  name: string,
  capacity: number,
  ...statuses: Slot['status'][]
): RoomSchedule {
  return {
    room: createTestRoom(name, capacity),
    slots: createTestSlots(...statuses),
  };
}

/** Returns a booking of Huddle from 10:00 to 11:00 on TEST_DATE unless `fields` say otherwise. */
export function createTestBooking(fields: Partial<Booking> = {}): Booking {
  return {
    id: 'booking-1',
    roomId: 'Huddle',
    roomName: 'Huddle',
    date: TEST_DATE,
    startMin: 600,
    endMin: 660,
    status: 'booked',
    title: 'Design review',
    organizerId: 'user-1',
    organizerName: 'Daniel Okafor',
    organizerDepartment: 'Engineering',
    memberIds: [],
    members: [],
    guests: [],
    private: false,
    redacted: false,
    cancelled: false,
    createdAt: '2027-07-01T08:00:00Z',
    ...fields,
  };
}
