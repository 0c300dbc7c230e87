import {
  getButton,
  getText,
  openTab,
  readPhoneStorage,
  signIn,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { goOffline, goOnline, restartOffline } from '../support/network.ts';

test.beforeEach(async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await expect(getText(page, 'Meera Iyer')).toBeVisible();
});

test('shows the last loaded data after an offline cold start', async ({
  page,
}) => {
  await restartOffline(page, 'getDashboard');

  await expect(getText(page, 'Meera Iyer')).toBeVisible();
});

test('names the office time of the data in the banner', async ({ page }) => {
  await goOffline(page);

  await expect(
    getText(page, /^You're offline · showing data from 11:2\d$/),
  ).toBeVisible();
});

test('says that a screen never loaded needs a connection', async ({ page }) => {
  await goOffline(page);

  await openTab(page, 'Rooms');

  await expect(getText(page, /^This screen needs a connection/)).toBeVisible();
});

test('keeps a closed screen readable after an event invalidates it', async ({
  page,
  hrApi,
}) => {
  await getButton(page, /^Meera Iyer/).click();
  await expect(getText(page, '••••4821')).toBeVisible();
  await getButton(page, 'Back').click();
  const courier = await hrApi.createVisitor({
    name: 'Chen Wei',
    phone: '5550001',
  });
  await hrApi.createVisit({ visitorId: courier.id });
  await expect(getText(page, 'Chen Wei')).toBeVisible();

  await goOffline(page);
  await getButton(page, /^Meera Iyer/).click();

  await expect(getText(page, '••••4821')).toBeVisible();
});

test('loads what it missed when the connection returns', async ({
  page,
  hrApi,
}) => {
  await restartOffline(page, 'getDashboard');
  const courier = await hrApi.createVisitor({
    name: 'Chen Wei',
    phone: '5550001',
  });
  await hrApi.createVisit({ visitorId: courier.id });

  await goOnline(page);

  await expect(getText(page, 'Chen Wei')).toBeVisible();
});

test('shows the banner when the server stops', async ({ page, server }) => {
  await server.stopServer();

  await expect(getText(page, /^You're offline/)).toBeVisible();
});

test('stores neither the token nor an image with the cache', async ({
  page,
}) => {
  await getButton(page, /^Meera Iyer/).click();
  await expect(page.locator('img[src^="data:image"]')).toBeAttached();
  await getButton(page, 'Back').click();
  await openTab(page, 'Rooms');
  await expect.poll(() => readPhoneStorage(page)).toContain('getSchedule');

  const storedText = await readPhoneStorage(page);

  expect(storedText).not.toContain(
    await page.evaluate(() => localStorage.token),
  );
  expect(storedText).not.toContain('data:image');
});
