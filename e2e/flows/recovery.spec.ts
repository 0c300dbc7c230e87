import {
  getButton,
  getText,
  getToast,
  openTab,
  readPhoneStorage,
  signIn,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, stallRequests } from '../support/network.ts';

test('returns to Sign-in with a note when the session has expired', async ({
  page,
  server,
}) => {
  await signIn(page, 'hr');
  await expect.poll(() => readPhoneStorage(page)).toContain('getDashboard');

  await server.setTime('2027-02-08T10:20:00Z');
  await page.reload();

  await expect(
    getText(page, 'Your session has expired. Sign in again.'),
  ).toBeVisible();
});

test("shows the server's date when the device clock is a day wrong", async ({
  page,
}) => {
  await page.clock.setSystemTime('2027-01-09T10:20:00Z');

  await signIn(page, 'employee');

  await expect(getText(page, 'Friday, 8 January')).toBeVisible();
});

test("resets today's visits at office midnight", async ({
  page,
  server,
  hrApi,
}) => {
  await hrApi.createVisit();
  await page.clock.install();
  await signIn(page, 'hr');
  await expect(getButton(page, /Today's visits/)).toContainText('1');

  await server.setTime('2027-01-08T23:20:00Z');
  await page.clock.fastForward('13:00:00');

  await expect(getButton(page, /Today's visits/)).toContainText('0');
});

test('polls while only the event stream is unavailable', async ({
  page,
  hrApi,
}) => {
  await page.route('**/api/events', route => route.abort());
  await signIn(page, 'hr');
  await expect(getText(page, /^No visits yet/)).toBeVisible();

  await hrApi.createVisit();

  await expect(getText(page, 'Meera Iyer')).toBeVisible();
});

test('offers Retry over existing data when a refetch fails', async ({
  page,
  hrApi,
}) => {
  await signIn(page, 'hr');
  await expect(getText(page, /^No visits yet/)).toBeVisible();
  await failRequests(page, '/dashboard');

  await hrApi.createVisit();

  await expect(getButton(getToast(page), 'Retry')).toBeVisible();
  await expect(getText(page, /^No visits yet/)).toBeVisible();
});

test('keeps updating while an image download is stalled', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisit();
  await stallRequests(page, '/files/*');
  await signIn(page, 'hr');
  await getButton(page, /^Meera Iyer/).click();

  await getButton(page, 'Clock out').click();

  await expect(getText(page, /^Left/)).toBeVisible();
});

test('restarts after a render error', async ({ page }) => {
  await signIn(page, 'employee');
  await page.route('**/api/schedule*', route =>
    route.fulfill({ json: { items: [null] } }),
  );
  await openTab(page, 'Rooms');

  await getButton(page, 'Restart Foyer').click();

  await expect(getText(page, 'Good morning, Daniel')).toBeVisible();
});
