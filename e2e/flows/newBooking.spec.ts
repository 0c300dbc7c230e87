import {
  getButton,
  getInput,
  getRadio,
  getText,
  getToast,
  openTab,
  signIn,
} from '../support/actions.ts';
import { TODAY } from '../support/ApiClient.ts';
import {
  addGuest,
  addMembers,
  getSlots,
  listOwnBookings,
  openSchedule,
  startBooking,
  submitBooking,
} from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';
import { dropNextResponse, goOffline } from '../support/network.ts';

const SLOT_TAKEN_MESSAGE = 'Slot just taken — pick another';

test('books from the schedule with 2 taps and a title', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await hrApi.createRoom();
  await openSchedule(page);

  await getSlots(page, 'Boardroom', '12:00').click();
  await expect(getInput(page, 'Title')).toBeFocused();
  await page.keyboard.type('Release check');
  await getButton(page, 'Book room').click();

  await expect(getSlots(page, 'Boardroom', '12:00')).toContainText('Booked');
  expect(await listOwnBookings(employeeApi)).toMatchObject([
    { title: 'Release check', date: TODAY, startMin: 720, endMin: 780 },
  ]);
});

test('Acceptance check 8: Double booking', async ({
  page,
  hrApi,
  openSecondPhone,
}) => {
  await hrApi.createRoom();
  await signIn(page, 'employee');
  const phones = [page, await openSecondPhone('colleague')];
  for (const phone of phones) {
    await openTab(phone, 'Rooms');
    await startBooking(phone);
  }

  const messages = await Promise.all(
    phones.map(async phone => {
      await getButton(phone, 'Book room').click();
      return getText(phone, /^(Room booked|Slot just taken)/).textContent();
    }),
  );

  expect(messages.sort()).toEqual(['Room booked', SLOT_TAKEN_MESSAGE]);
});

test('Acceptance check 12: Members limit', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await hrApi.createRoom({ capacity: 4 });
  for (const name of ['Ravi', 'Elif']) {
    await hrApi.requestJson('POST', '/users', {
      email: `${name}@foyer.example`,
      displayName: name,
      role: 'employee',
      department: 'Finance',
    });
  }
  await openSchedule(page);
  await startBooking(page);

  await addMembers(page, ['Priya', 'Sara', 'Ravi', 'Elif']);
  await getButton(page, 'Book room').click();

  await expect(getText(page, 'Max 3 members')).toBeInViewport();
  expect(await listOwnBookings(employeeApi)).toEqual([]);
});

test('counts guests against the members limit', async ({ page, hrApi }) => {
  await hrApi.createRoom({ capacity: 3 });
  await openSchedule(page);
  await startBooking(page);
  await addMembers(page, ['Priya', 'Sara']);

  await addGuest(page, { Name: 'Hana Sato' });

  await expect(getText(page, 'Max 2 members')).toBeVisible();
});

test('saves every field of the form', async ({ page, hrApi, employeeApi }) => {
  await hrApi.createRoom();
  await openSchedule(page);
  await startBooking(page, '14:00');

  await getRadio(page, '16:00').click();
  await getInput(page, 'Agenda').fill('Go or no-go');
  await addMembers(page, ['Priya']);
  await addGuest(page, { Name: 'Hana Sato', Email: 'hana@kite.example' });
  await page.getByRole('switch', { name: 'Private meeting' }).click();
  await submitBooking(page);

  expect(await listOwnBookings(employeeApi)).toMatchObject([
    {
      startMin: 840,
      endMin: 960,
      agenda: 'Go or no-go',
      members: [{ displayName: 'Priya Nair' }],
      guests: [{ name: 'Hana Sato', email: 'hana@kite.example' }],
      private: true,
    },
  ]);
});

test('books a nearby slot with the same content after a conflict', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const room = await hrApi.createRoom();
  await openSchedule(page);
  await startBooking(page, '14:00', 'Release check');
  await hrApi.createBooking(room.id, { startMin: 840, endMin: 900 });
  await getButton(page, 'Book room').click();
  await expect(getText(page, SLOT_TAKEN_MESSAGE)).toBeVisible();

  await getButton(page, '15:00 – 16:00, Boardroom').click();
  await expect(getText(page, SLOT_TAKEN_MESSAGE)).toBeHidden();
  await submitBooking(page);

  expect(await listOwnBookings(employeeApi)).toMatchObject([
    { title: 'Release check', startMin: 900 },
  ]);
});

test('books once on Retry after a lost response', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await hrApi.createRoom();
  await openSchedule(page);
  await startBooking(page, '14:00');
  await expect(getRadio(page, '16:00')).toBeVisible();
  await dropNextResponse(page, '/bookings');
  await getButton(page, 'Book room').click();
  // Until loses its options once the live schedule shows the slot as taken.
  await expect(getRadio(page, '16:00')).toBeHidden();

  await getButton(page, 'Retry').click();

  await expect(getToast(page)).toHaveText('Room booked');
  expect(await listOwnBookings(employeeApi)).toHaveLength(1);
});

test('explains a room that was deactivated meanwhile', async ({
  page,
  hrApi,
}) => {
  const room = await hrApi.createRoom();
  await openSchedule(page);
  await startBooking(page);
  await hrApi.requestJson('PATCH', `/rooms/${room.id}`, { active: false });

  await getButton(page, 'Book room').click();

  await expect(
    getText(page, 'This has been deactivated. Choose another.'),
  ).toBeVisible();
});

test('blocks booking while offline', async ({ page, hrApi }) => {
  await hrApi.createRoom();
  await openSchedule(page);
  await startBooking(page);
  await goOffline(page);

  await getButton(page, 'Book room').click({ force: true });

  await expect(getToast(page)).toHaveText('Internet needed');
});
