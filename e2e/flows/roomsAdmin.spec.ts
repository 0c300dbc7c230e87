import type { Page } from '@playwright/test';
import { getButton, getInput, getSheet, getText } from '../support/actions.ts';
import { getRow, openAdmin, submitNewRoom } from '../support/admin.ts';
import { expect, test } from '../support/fixtures.ts';

async function openBoardroom(page: Page) {
  await openAdmin(page, 'Rooms');
  await getRow(page, 'Boardroom').click();
}

test('lists an added room', async ({ page }) => {
  await openAdmin(page, 'Rooms');
  await getButton(page, 'Add room').click();

  await submitNewRoom(page, 'Studio');

  await expect(getRow(page, 'Studio')).toContainText('6 seats · 30 min slots');
});

test('previews the slots of a 45-minute room', async ({ page }) => {
  await openAdmin(page, 'Rooms');
  await getButton(page, 'Add room').click();

  await page.getByRole('radio', { name: '45 min' }).click();

  await expect(getText(page, '10 slots a day')).toBeVisible();
  await expect(page.getByRole('group').last()).toHaveAccessibleName(
    '16:45 – 17:30',
  );
});

test('saves a new slot length after showing the affected bookings', async ({
  page,
  hrApi,
}) => {
  await hrApi.createBooking((await hrApi.createRoom()).id);
  await openBoardroom(page);
  await getInput(page, 'Minutes per slot').fill('45');

  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toContainText('This affects 1 upcoming booking');
  await getButton(page, 'Save anyway').click();

  await expect(getRow(page, 'Boardroom')).toContainText('45 min slots');
});

test('keeps typed text when the room changes on another phone', async ({
  page,
  hrApi,
}) => {
  const room = await hrApi.createRoom();
  await openBoardroom(page);
  await getInput(page, 'Name').fill('Library');

  await hrApi.requestJson('PATCH', `/rooms/${room.id}`, { capacity: 20 });

  await expect(getInput(page, 'Seats')).toHaveValue('20');
  await expect(getInput(page, 'Name')).toHaveValue('Library');
});

test('deactivates a room after showing its upcoming bookings', async ({
  page,
  hrApi,
}) => {
  await hrApi.createBooking((await hrApi.createRoom()).id);
  await openBoardroom(page);

  await getButton(page, 'Deactivate room').click();
  await expect(getSheet(page)).toContainText('Its 1 upcoming booking stays');
  await getButton(page, 'Deactivate').click();

  await expect(getButton(page, 'Reactivate room')).toBeVisible();
  expect(await hrApi.requestJson('GET', '/rooms')).toEqual({ items: [] });
});

test('reactivates a room', async ({ page, hrApi }) => {
  const room = await hrApi.createRoom();
  await hrApi.requestJson('PATCH', `/rooms/${room.id}`, { active: false });
  await openBoardroom(page);

  await getButton(page, 'Reactivate room').click();

  await expect(getButton(page, 'Deactivate room')).toBeVisible();
  expect(await hrApi.requestJson('GET', '/rooms')).toEqual({ items: [room] });
});
