import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getText,
} from '../support/actions.ts';
import {
  addGuest,
  getSlots,
  listOwnBookings,
  openOwnMeeting,
  saveChanges,
} from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';

test("keeps someone else's change to a field that the edit leaves alone", async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const { id } = await employeeApi.createBooking((await hrApi.createRoom()).id);
  await openOwnMeeting(page, 'Design review');
  await getButton(page, 'Edit meeting').click();
  await getInput(page, 'Title').fill('Final review');
  await hrApi.requestJson('PATCH', `/bookings/${id}`, { agenda: 'Budget' });

  await saveChanges(page);

  await expect(getText(page, 'Final review')).toBeVisible();
  await expect(getText(page, 'Budget')).toBeVisible();
});

test('moves a meeting to another room, date and time, keeping its duration', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await hrApi.createRoom({ name: 'Huddle', slotMinutes: 30 });
  await employeeApi.createBooking((await hrApi.createRoom()).id);
  await openOwnMeeting(page, 'Design review');

  await getButton(page, 'Move').click();
  await getRadio(page, 'Monday, 11 January').click();
  await getButton(getSheet(page), 'Huddle, 10:00 – 10:30, Free').click();
  await saveChanges(page);

  expect(await listOwnBookings(employeeApi)).toMatchObject([
    { roomName: 'Huddle', date: '2027-01-11', startMin: 600, endMin: 660 },
  ]);
});

test('rejects a move onto a slot that was just taken', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const room = await hrApi.createRoom();
  await employeeApi.createBooking(room.id, { startMin: 840, endMin: 900 });
  await openOwnMeeting(page, 'Design review');
  await getButton(page, 'Move').click();
  await getSlots(getSheet(page), 'Boardroom', '12:00').click();
  await expect(getInput(page, 'Title')).toBeVisible();
  await hrApi.createBooking(room.id, { startMin: 720, endMin: 780 });

  await getButton(page, 'Save changes').click();

  await expect(getText(page, 'Slot just taken — pick another')).toBeVisible();
  expect(await listOwnBookings(employeeApi)).toMatchObject([{ startMin: 840 }]);
});

test('extends an ongoing meeting', async ({ page, hrApi, employeeApi }) => {
  await employeeApi.createBooking((await hrApi.createRoom()).id, {
    startMin: 660,
    endMin: 720,
  });
  await openOwnMeeting(page, 'Design review');
  await getButton(page, 'Edit meeting').click();

  await getRadio(page, '13:00').click();
  await saveChanges(page);

  await expect(getText(page, '11:00 – 13:00')).toBeVisible();
});

test('renames a meeting that no longer fits its room', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const room = await hrApi.createRoom();
  await employeeApi.createBooking(room.id, { guests: [{ name: 'Hana Sato' }] });
  await hrApi.requestJson('PATCH', `/rooms/${room.id}`, {
    capacity: 1,
    slotMinutes: 45,
  });
  await openOwnMeeting(page, 'Design review');
  await getButton(page, 'Edit meeting').click();
  await expect(getText(page, 'Today · 1 seat')).toBeVisible();

  await getInput(page, 'Title').fill('Final review');
  await saveChanges(page);

  await expect(getText(page, 'Final review')).toBeVisible();
});

test('keeps an anonymized guest anonymized when another is added', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const { guests } = await employeeApi.createBooking(
    (await hrApi.createRoom()).id,
    { guests: [{ name: 'Meera Iyer' }] },
  );
  const visit = await hrApi.createVisit({ guestId: guests[0]?.id });
  await hrApi.requestJson('POST', `/visits/${visit.id}/clock-out`);
  await hrApi.requestJson('POST', `/visitors/${visit.visitorId}/anonymize`);
  await openOwnMeeting(page, 'Design review');
  await expect(getText(page, 'Anonymized visitor')).toBeVisible();
  await getButton(page, 'Edit meeting').click();

  await addGuest(page, { Name: 'Hana Sato' });
  await saveChanges(page);

  expect(await listOwnBookings(employeeApi)).toMatchObject([
    { guests: [{ id: guests[0]?.id, name: '' }, { name: 'Hana Sato' }] },
  ]);
});
