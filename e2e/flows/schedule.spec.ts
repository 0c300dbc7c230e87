import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getText,
  openTab,
  signIn,
} from '../support/actions.ts';
import {
  getMeetingCard,
  getSlots,
  openSchedule,
  startBooking,
  submitBooking,
} from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';
import { goOffline } from '../support/network.ts';

test('Acceptance check 7: Slot generation', async ({ page, hrApi }) => {
  await hrApi.createRoom({ slotMinutes: 60 });

  await openSchedule(page);

  const slots = getSlots(page, 'Boardroom');
  await expect(slots).toHaveCount(8);
  await expect(slots.first()).toHaveAccessibleName(/10:00 – 11:00/);
  await expect(slots.last()).toHaveAccessibleName(/17:00 – 18:00/);
});

test('Acceptance check 9: Ongoing status', async ({ page, hrApi, server }) => {
  const room = await hrApi.createRoom();
  await hrApi.createBooking(room.id, { startMin: 660, endMin: 720 });
  await page.clock.install();
  await openSchedule(page);
  const slot = getSlots(page, 'Boardroom', '11:00');
  await expect(slot).toContainText('Ongoing');

  await server.setTime('2027-01-08T11:01:00Z');
  await page.clock.fastForward('41:00');

  await expect(slot).toContainText('Past');
  await expect(slot).toHaveCSS('background-color', 'rgb(46, 46, 46)');
});

test('changes Booked to Ongoing while offline', async ({ page, hrApi }) => {
  const room = await hrApi.createRoom();
  await hrApi.createBooking(room.id, { startMin: 720, endMin: 840 });
  await page.clock.install();
  await openSchedule(page);
  const secondSlot = getSlots(page, 'Boardroom', '13:00');
  await expect(secondSlot).toContainText('Booked');
  await goOffline(page);

  await page.clock.fastForward('41:00');

  await expect(secondSlot).toContainText('Ongoing');
});

test('shows a booking on a second phone without a refresh', async ({
  page,
  hrApi,
  openSecondPhone,
}) => {
  await hrApi.createRoom();
  const secondPhone = await openSecondPhone('colleague');
  await openTab(secondPhone, 'Rooms');
  const slot = getSlots(secondPhone, 'Boardroom', '14:00');
  await expect(slot).toContainText('Free');

  await openSchedule(page);
  await startBooking(page, '14:00');
  await submitBooking(page);

  await expect(slot).toContainText('Booked');
});

test('frees a slot that someone else cancels without a refresh', async ({
  page,
  hrApi,
}) => {
  const booking = await hrApi.createBooking((await hrApi.createRoom()).id);
  await openSchedule(page);
  const slot = getSlots(page, 'Boardroom', '14:00');
  await expect(slot).toContainText('Booked');

  await hrApi.requestJson('POST', `/bookings/${booking.id}/cancel`);

  await expect(slot).toContainText('Free');
});

test('shows the date chosen in the date picker', async ({ page, hrApi }) => {
  const room = await hrApi.createRoom();
  await hrApi.createBooking(room.id, { date: '2027-03-28' });
  await openSchedule(page);

  await getButton(page, 'Pick a date').click();
  await getSheet(page).getByLabel('Pick a date').fill('2027-03-28');
  await getButton(page, 'Done').click();

  await expect(getRadio(page, 'Sunday, 28 March')).toBeInViewport();
  await expect(getSlots(page, 'Boardroom', '14:00')).toContainText('Booked');
});

test('filters rooms by seats', async ({ page, hrApi }) => {
  await hrApi.createRoom({ name: 'Huddle', capacity: 4 });
  await hrApi.createRoom({ name: 'Studio', capacity: 6 });
  await openSchedule(page);

  await getButton(page, 'Filter by seats').click();
  await getRadio(page, 'At least 6 seats').click();

  await expect(getText(page, 'Studio')).toBeVisible();
  await expect(getText(page, 'Huddle')).toBeHidden();
});

test('mounts only the rooms near the viewport, of 50', async ({
  page,
  hrApi,
}) => {
  for (let roomNumber = 101; roomNumber <= 150; roomNumber += 1) {
    await hrApi.createRoom({ name: `Room ${roomNumber}`, slotMinutes: 15 });
  }
  await openSchedule(page);
  await getText(page, 'Room 101').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 10_000);
    expect(await getText(page, 'Room 150').isVisible()).toBe(true);
  }).toPass();

  expect(await getText(page, /^Room \d+$/).count()).toBeLessThan(20);
});

test('leads HR from an empty schedule to the room form', async ({ page }) => {
  await openSchedule(page, 'hr');

  await getButton(page, 'Add a room').click();

  await expect(getInput(page, 'Name')).toBeVisible();
});

test.describe('at 16:10', () => {
  test.use({ startTime: '2027-01-08T15:10:00Z' });

  test('opens a row at the current time', async ({ page, hrApi }) => {
    await hrApi.createRoom({ slotMinutes: 15 });

    await openSchedule(page);

    await expect(getSlots(page, 'Boardroom', '16:00')).toBeInViewport();
  });
});

test.describe('at 23:50', () => {
  test.use({ startTime: '2027-01-08T22:50:00Z' });

  test('selects the next day at office midnight', async ({ page, server }) => {
    await page.clock.install();
    await openSchedule(page);
    await expect(getRadio(page, 'Friday, 8 January')).toBeChecked();

    await server.setTime('2027-01-08T23:01:00Z');
    await page.clock.fastForward('11:00');

    await expect(getRadio(page, 'Saturday, 9 January')).toBeChecked();
  });
});

test.describe('on a phone in Los Angeles, where it is still July 5', () => {
  const startTime = '2027-07-06T05:00:00Z';
  test.use({ startTime, timezoneId: 'America/Los_Angeles' });
  test.beforeEach(({ page }) => page.clock.install({ time: startTime }));

  test('opens the schedule on July 6', async ({ page }) => {
    await openSchedule(page);

    await expect(getRadio(page, 'Tuesday, 6 July')).toBeChecked();
    await expect(getText(page, 'Office time (Europe/Berlin)')).toBeVisible();
  });

  test('shows office time on every screen', async ({
    page,
    hrApi,
    employeeApi,
  }) => {
    await employeeApi.createBooking((await hrApi.createRoom()).id, {
      date: '2027-07-06',
      startMin: 600,
      endMin: 660,
    });

    await signIn(page, 'employee');
    await expect(getMeetingCard(page, 'Design review')).toContainText(
      '10:00 – 11:00',
    );
    await openTab(page, 'Rooms');
    await getButton(page, 'Boardroom, 10:00 – 11:00, Booked').click();
    await expect(getText(page, '10:00 – 11:00')).toBeVisible();
    await getButton(page, 'Edit meeting').click();
    await expect(getButton(page, /Change room or time$/)).toContainText(
      '10:00 – 11:00',
    );
  });
});
