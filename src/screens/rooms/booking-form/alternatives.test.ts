import type { RoomSchedule } from '../../../services/api/types';
import {
  createTestSchedule,
  TEST_DATE,
} from '../../../testing/bookingFixtures';
import { findAlternatives } from './alternatives';

/** Lists the alternatives for 3 people to Huddle from 11:00 to `endMin`. */
function listAlternatives(schedules: RoomSchedule[], endMin = 720) {
  const rejected = {
    roomId: 'Huddle',
    roomName: 'Huddle',
    date: TEST_DATE,
    startMin: 660,
    endMin,
  };
  return findAlternatives(schedules, rejected, 3).map(
    ({ roomName, startMin }) => `${roomName} ${startMin}`,
  );
}

describe('findAlternatives', () => {
  it('offers the two nearest times of the same room first', () => {
    const schedules = [
      createTestSchedule('Studio', 6, 'booked', 'free'),
      createTestSchedule(
        'Huddle',
        4,
        'free',
        'booked',
        'booked',
        'free',
        'free',
      ),
    ];

    expect(listAlternatives(schedules)).toEqual([
      'Huddle 600',
      'Huddle 780',
      'Studio 660',
    ]);
  });

  it('offers the rooms with enough seats, smallest first', () => {
    const schedules = [
      createTestSchedule('Boardroom', 12, 'past', 'free'),
      createTestSchedule('Booth', 2, 'past', 'free'),
      createTestSchedule('Studio', 3, 'past', 'free'),
    ];

    expect(listAlternatives(schedules)).toEqual([
      'Studio 660',
      'Boardroom 660',
    ]);
  });

  it('omits gaps shorter than the rejected time', () => {
    const schedules = [
      createTestSchedule('Huddle', 4, 'free', 'booked', 'free', 'free'),
    ];

    expect(listAlternatives(schedules, 780)).toEqual(['Huddle 720']);
  });

  it('omits the rejected time while the schedule still shows it as free', () => {
    const schedules = [createTestSchedule('Huddle', 4, 'past', 'free')];

    expect(listAlternatives(schedules)).toEqual([]);
  });
});
