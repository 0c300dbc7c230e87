import packageJson from '../../package.json' with { type: 'json' };
import { signOut } from '../support/accounts.ts';
import {
  getButton,
  getSheet,
  getText,
  readPhoneStorage,
  signIn,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { goOffline } from '../support/network.ts';

test('revokes the token on sign-out', async ({ page, server }) => {
  await signIn(page, 'employee');
  const token = await page.evaluate(() => localStorage.getItem('token'));
  const getSessionStatus = async () =>
    (
      await fetch(`${server.apiUrl}/auth/session`, {
        headers: { Authorization: `Bearer ${token}` },
      })
    ).status;
  expect(await getSessionStatus()).toBe(200);

  await signOut(page);

  expect(await getSessionStatus()).toBe(401);
});

test('erases the cached data on sign-out', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await expect.poll(() => readPhoneStorage(page)).toContain('Meera Iyer');

  await signOut(page);

  await expect
    .poll(() => readPhoneStorage(page))
    .not.toMatch(/Meera Iyer|Sara Lind/);
});

test('signs out while offline', async ({ page }) => {
  await signIn(page, 'employee');
  await goOffline(page);

  await signOut(page);

  expect(await page.evaluate(() => localStorage.getItem('token'))).toBeNull();
});

test('keeps the chosen appearance after a restart', async ({ page }) => {
  await signIn(page, 'employee');
  await getButton(page, 'Open profile').click();
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await expect.poll(() => readPhoneStorage(page)).toContain('light');

  await page.reload();

  await expect(getText(page, 'Good morning, Daniel')).toHaveCSS(
    'color',
    'rgb(0, 0, 0)',
  );
});

test("shows the app's version and the office time zone", async ({ page }) => {
  await signIn(page, 'employee');
  await getButton(page, 'Open profile').click();

  await getButton(page, 'About Foyer').click();

  await expect(getSheet(page)).toContainText(packageJson.version);
  await expect(getSheet(page)).toContainText('Europe/Berlin');
});
