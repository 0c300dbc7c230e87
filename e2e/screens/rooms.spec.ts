import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getText,
  signIn,
} from '../support/actions.ts';
import {
  addGuest,
  addMembers,
  getSlots,
  openSchedule,
  repeatWeekly,
  startBooking,
  submitBooking,
} from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';

test.describe('in the sample office', () => {
  test.use({ seed: 'office' });

  test('schedule', async ({ page, inspectScreen }) => {
    await openSchedule(page);
    await expect(getText(page, 'Huddle')).toBeVisible();
    await inspectScreen('schedule');

    await getButton(page, 'Filter by seats').click();
    await inspectScreen('schedule-filter-sheet');

    await getRadio(page, 'At least 20 seats').click();
    await inspectScreen('schedule-no-match');

    await getButton(page, 'Clear filter').click();
    await goOffline(page);
    await inspectScreen('schedule-offline');
  });

  test('book a room', async ({ page, inspectScreen }) => {
    await signIn(page, 'employee');
    await getButton(page, 'Book a room').click();
    await expect(getButton(page, /, Free/).first()).toBeVisible();
    await inspectScreen('find-room');

    await goOffline(page);
    await getRadio(page, '45 min').click();
    await expect(
      getText(page, /^This screen needs a connection/),
    ).toBeVisible();
    await inspectScreen('find-room-offline');
  });

  test('new booking', async ({ page, inspectScreen }) => {
    await openSchedule(page);
    await getSlots(page, 'Huddle', '11:30').click();
    await expect(getText(page, '0 of 3')).toBeVisible();
    await inspectScreen('new-booking');

    await addGuest(page, { Company: 'Kite Studio', Email: 'hana@' });
    await expect(getText(page, 'Required')).toBeVisible();
    await inspectScreen('new-booking-guest-invalid');
  });

  test('new booking with too many people', async ({ page, inspectScreen }) => {
    await openSchedule(page);
    await getSlots(page, 'Huddle', '11:30').click();
    await addGuest(page, { Name: 'Hana Sato', Company: 'Kite Studio' });
    await getInput(page, 'Title').fill('Release check');
    await addMembers(page, ['Aoife Byrne', 'Elif Kaya', 'Grace Mensah']);
    await getButton(page, 'Book room').click();
    await expect(getText(page, 'Max 3 members')).toBeInViewport();
    await inspectScreen('new-booking-invalid');

    await getButton(page, 'Add members').click();
    await expect(getSheet(page).getByRole('checkbox').first()).toBeVisible();
    await inspectScreen('new-booking-members-sheet');
  });
});

test('new booking with taken times', async ({ page, hrApi, inspectScreen }) => {
  const room = await hrApi.createRoom();
  await hrApi.createRoom({ name: 'Library', capacity: 8 });
  await hrApi.createBooking(room.id, {
    date: '2027-01-15',
    startMin: 900,
    endMin: 960,
  });
  await openSchedule(page);
  await startBooking(page, '14:00');
  await hrApi.createBooking(room.id);
  await getButton(page, 'Book room').click();
  await expect(getText(page, 'Nearest free slots')).toBeVisible();
  await inspectScreen('new-booking-slot-taken');

  await getButton(page, '15:00 – 16:00, Boardroom').click();
  await repeatWeekly(page, '2027-01-29');
  await getButton(page, /^Repeat until: /).click();
  await page.getByRole('switch').click();
  await inspectScreen('new-booking-series');

  await getButton(page, 'Book room').click();
  await expect(getText(page, '1 date is taken')).toBeVisible();
  await inspectScreen('new-booking-dates-taken');

  await stallRequests(page, '/booking-series', 'POST');
  await getButton(page, 'Skip and book the rest').click();
  await expect(getButton(page, 'Book room')).toBeDisabled();
  await inspectScreen('new-booking-submitting');
});

test('schedule after booking', async ({ page, hrApi, inspectScreen }) => {
  await hrApi.createRoom();
  await openSchedule(page);
  await startBooking(page, '12:00');
  await submitBooking(page);
  await inspectScreen('schedule-success');
});

test('schedule without data', async ({ page, inspectScreen }) => {
  await openSchedule(page, 'hr');
  await expect(getButton(page, 'Add a room')).toBeVisible();
  await inspectScreen('schedule-empty');

  await stallRequests(page, '/schedule*');
  await getRadio(page, 'Saturday, 9 January').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspectScreen('schedule-loading');

  await failRequests(page, '/schedule*');
  await getRadio(page, 'Sunday, 10 January').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen('schedule-error');
});

test('book a room without a fitting room', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  await signIn(page, 'employee');
  await getButton(page, 'Book a room').click();
  await expect(getText(page, 'No rooms yet. Ask HR to add one.')).toBeVisible();
  await inspectScreen('find-room-empty');

  await hrApi.createRoom({ name: 'Booth', capacity: 1 });
  await expect(getText(page, 'The largest room has 1 seat.')).toBeVisible();
  await inspectScreen('find-room-no-match');
});
