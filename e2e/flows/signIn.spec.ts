import accounts from '../../dev/accounts.json' with { type: 'json' };
import {
  getButton,
  getText,
  readPhoneStorage,
  signIn,
  submitCredentials,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { goOffline } from '../support/network.ts';

test('opens the HR tabs for an HR user', async ({ page }) => {
  await signIn(page, 'hr');

  await expect(page.getByRole('tab')).toHaveText([
    'Home',
    'Visits',
    'Rooms',
    'Meetings',
  ]);
});

test('opens the employee tabs for an employee', async ({ page }) => {
  await signIn(page, 'employee');

  await expect(page.getByRole('tab')).toHaveText(['Meetings', 'Rooms']);
});

test('rejects a wrong password', async ({ page }) => {
  await page.goto('/');

  await submitCredentials(page, {
    email: accounts.hr.email,
    password: 'wrong-password',
  });

  await expect(getText(page, 'Email or password incorrect')).toBeVisible();
});

test('disables Sign in while offline', async ({ page }) => {
  await page.goto('/');

  await goOffline(page);

  await expect(getButton(page, 'Sign in')).toBeDisabled();
});

test('stays signed in after a restart', async ({ page }) => {
  await signIn(page, 'hr');
  await expect.poll(() => readPhoneStorage(page)).toContain(accounts.hr.email);

  await page.reload();

  await expect(getText(page, 'Good morning, Sara')).toBeVisible();
});
