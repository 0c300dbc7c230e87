import type { Slot } from '../../services/api/types';
import {
  createTestRoom,
  createTestSlots,
  createTestTime,
  TEST_DATE,
} from '../../testing/bookingFixtures';
import {
  extendSlot,
  getAvailability,
  getScheduleAt,
  listEndMinutes,
  type Availability,
} from './slots';

describe('getScheduleAt', () => {
  const booking = {
    bookingId: 'booking-1',
    bookingStartMin: 660,
    bookingEndMin: 750,
  };
  const schedule = {
    room: createTestRoom('Huddle', 4),
    slots: createTestSlots('free', 'booked', 'booked', 'free').map(slot =>
      slot.status === 'booked' ? { ...slot, ...booking } : slot,
    ),
  };
  const listStatuses = (minute: number, editedBookingId?: string) =>
    getScheduleAt(
      schedule,
      TEST_DATE,
      createTestTime(minute),
      editedBookingId,
    ).slots.map(slot => slot.status);

  it('keeps the running slot free until it ends', () => {
    expect(listStatuses(659)).toEqual(['free', 'booked', 'booked', 'free']);
  });

  it("marks all of a booking's slots as ongoing at its start", () => {
    expect(listStatuses(660)).toEqual(['past', 'ongoing', 'ongoing', 'free']);
  });

  it('marks a slot as past when its booking ends within it', () => {
    expect(listStatuses(750)).toEqual(['past', 'past', 'past', 'free']);
  });

  it('frees the slots of the edited booking', () => {
    expect(listStatuses(660, 'booking-1')).toEqual([
      'past',
      'free',
      'free',
      'free',
    ]);
  });
});

describe('getAvailability', () => {
  it.each<[Slot['status'][], Availability]>([
    [['past', 'free', 'free'], { kind: 'freeAllDay' }],
    [['past', 'free', 'booked'], { kind: 'freeUntil', minute: 720 }],
    [['ongoing', 'booked', 'free'], { kind: 'freeFrom', minute: 720 }],
    [['past', 'ongoing', 'booked'], { kind: 'fullyBooked' }],
    [['past', 'past'], { kind: 'closed' }],
  ])('describes %j as %j', (statuses, expected) => {
    expect(getAvailability(createTestSlots(...statuses))).toEqual(expected);
  });
});

describe('listEndMinutes', () => {
  it('stops at the next taken slot', () => {
    const slots = createTestSlots('free', 'free', 'free', 'booked', 'free');

    expect(listEndMinutes(slots, 660)).toEqual([720, 780]);
  });

  it('omits ends that have passed', () => {
    const slots = createTestSlots('past', 'free', 'free');

    expect(listEndMinutes(slots, 600)).toEqual([720, 780]);
  });

  it('is empty when the first slot is taken', () => {
    expect(listEndMinutes(createTestSlots('booked', 'free'), 600)).toEqual([]);
  });
});

describe('extendSlot', () => {
  const slots = createTestSlots('free', 'free', 'free', 'booked');
  const firstSlot = { startMin: 600, endMin: 660 };

  it('rounds the duration up to whole slots', () => {
    expect(extendSlot(slots, firstSlot, 90).endMin).toBe(720);
  });

  it('shortens the duration to the free slots', () => {
    expect(extendSlot(slots, firstSlot, 240).endMin).toBe(780);
  });
});
