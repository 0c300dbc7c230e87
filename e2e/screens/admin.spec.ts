import { getButton, getInput, getSheet, getText } from '../support/actions.ts';
import { getRow, openAdmin } from '../support/admin.ts';
import { test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';

const LONG_TEXT = 'Quarterly planning suite '.repeat(8).trim();

test('Admin in a new office', async ({ page, inspectScreen }) => {
  await openAdmin(page);
  await inspectScreen('admin-menu');

  await getRow(page, 'Rooms').click();
  await getText(page, /^No rooms yet/).waitFor();
  await inspectScreen('admin-rooms-empty');

  await getButton(page, 'Add room').click();
  await getText(page, '16 slots a day').waitFor();
  await inspectScreen('admin-room-new');

  await getInput(page, 'Minutes per slot').fill('5');
  await getButton(page, 'Add room').click();
  await getText(page, /^Choose 15 to 240 minutes/).waitFor();
  await inspectScreen('admin-room-invalid');

  await goOffline(page);
  await getInput(page, 'Minutes per slot').fill('50');
  await getButton(page, /^Couldn't load the slots/).waitFor();
  await inspectScreen('admin-room-offline');
});

test('Rooms Admin', async ({ page, hrApi, inspectScreen }) => {
  await hrApi.createBooking((await hrApi.createRoom()).id);
  await hrApi.createRoom({ name: 'Huddle', capacity: 4, slotMinutes: 30 });
  const { id } = await hrApi.createRoom({ name: LONG_TEXT });
  await hrApi.requestJson('PATCH', `/rooms/${id}`, { active: false });
  await openAdmin(page, 'Rooms');
  await getRow(page, 'Boardroom').waitFor();
  await inspectScreen('admin-rooms');

  await getRow(page, 'Boardroom').click();
  await getInput(page, 'Minutes per slot').fill('45');
  await getButton(page, 'Save').click();
  await getSheet(page).waitFor();
  await inspectScreen('admin-room-impact');

  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Deactivate room').click();
  await getSheet(page).waitFor();
  await inspectScreen('admin-room-deactivate');

  await getButton(page, 'Deactivate').click();
  await getButton(page, 'Reactivate room').waitFor();
  await inspectScreen('admin-room-deactivated');
});

test('Rooms Admin without data', async ({ page, inspectScreen }) => {
  await failRequests(page, '/rooms*');
  await openAdmin(page, 'Rooms');
  await getButton(page, 'Retry').waitFor();
  await inspectScreen('admin-rooms-error');

  await stallRequests(page, '/rooms*');
  await getButton(page, 'Retry').click();
  await inspectScreen('admin-rooms-loading');

  await goOffline(page);
  await inspectScreen('admin-rooms-offline');
});

test('Purposes', async ({ page, hrApi, inspectScreen }) => {
  await hrApi.requestJson('POST', '/purposes', { label: LONG_TEXT });
  await openAdmin(page, 'Purposes');
  await getRow(page, 'Delivery').click();
  await inspectScreen('admin-purpose-edit');

  await page.getByRole('switch').click();
  await getButton(page, 'Save').click();
  await getText(page, 'Deactivated').waitFor();
  await inspectScreen('admin-purposes');

  await getButton(page, 'Add purpose').click();
  await getInput(page, 'Name').fill('Other');
  await getButton(page, 'Save').click();
  await getText(page, /^This name is reserved/).waitFor();
  await inspectScreen('admin-purpose-invalid');
});

test('Visitor notice', async ({ page, inspectScreen }) => {
  await openAdmin(page, 'Visitor notice');
  await getInput(page, 'Notice').waitFor();
  await inspectScreen('admin-notice-empty');

  await getInput(page, 'Notice').fill(
    'Please wear your badge and stay with your host. We keep your details for safety and audits.',
  );
  await stallRequests(page, '/visitor-notice', 'PUT');
  await getButton(page, 'Save').click();
  await inspectScreen('admin-notice-submitting');
});
