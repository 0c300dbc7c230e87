import type { Page } from '@playwright/test';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import { createUser } from '../support/accounts.ts';
import {
  getButton,
  getInput,
  getSheet,
  getText,
  submitCredentials,
} from '../support/actions.ts';
import {
  getRow,
  openAdmin,
  openUser,
  readTemporaryPassword,
  submitNewUser,
} from '../support/admin.ts';
import { captureSharedFile } from '../support/downloads.ts';
import { expect, test } from '../support/fixtures.ts';

const LAST_HR_MESSAGE = /^You're the only active HR user/;

async function changeRole(page: Page, role: 'Employee' | 'HR') {
  await getButton(page, 'Edit user').click();
  await page.getByRole('radio', { name: role }).click();
  await getButton(page, 'Save').click();
}

async function deactivateUser(page: Page) {
  await getButton(page, 'Deactivate').click();
  await getButton(page, /^Deactivate (my )?account$/).click();
}

test('finds users by department', async ({ page }) => {
  await openAdmin(page, 'Users');
  await expect(getRow(page, 'Daniel Okafor')).toBeVisible();

  await getInput(page, 'Name, email or department').fill('design');

  await expect(getRow(page, 'Daniel Okafor')).toBeHidden();
  await expect(getRow(page, 'Priya Nair')).toBeVisible();
});

test("shares a new user's temporary password", async ({ page }) => {
  await openAdmin(page, 'Users');
  await getButton(page, 'Add user').click();
  await submitNewUser(page);
  const temporaryPassword = await readTemporaryPassword(page);

  const { content } = await captureSharedFile(page, 'Share');

  expect(content.toString()).toContain(
    `Temporary password: ${temporaryPassword}\nValid until 11 Jan`,
  );
});

test('rejects an email that another user has', async ({ page }) => {
  await openAdmin(page, 'Users');
  await getButton(page, 'Add user').click();

  await submitNewUser(page, accounts.employee.email.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText('This is already in use');
});

test("applies a role change on the user's open phone", async ({
  page,
  openSecondPhone,
}) => {
  const employeePhone = await openSecondPhone('employee');
  await openUser(page, 'Daniel Okafor');

  await changeRole(page, 'HR');

  await expect(
    employeePhone.getByRole('tab', { name: 'Visits' }),
  ).toBeVisible();
});

test('keeps a concurrent change to a field that was not edited', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await openUser(page, 'Daniel Okafor');
  await getButton(page, 'Edit user').click();
  await getInput(page, 'Department').fill('Research');
  await hrApi.requestJson('PATCH', `/users/${employeeApi.session.user.id}`, {
    role: 'hr',
  });

  await getButton(page, 'Save').click();

  await expect(getText(page, 'HR · Research')).toBeVisible();
});

test("lists a user's upcoming bookings before deactivation", async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await employeeApi.createBooking((await hrApi.createRoom()).id);
  await openUser(page, 'Daniel Okafor');

  await getButton(page, 'Deactivate').click();

  await expect(getButton(page, 'Deactivate account')).toBeVisible();
  await expect(getRow(page, 'Design review')).toBeVisible();
});

test("signs a deactivated user's open phone out", async ({
  page,
  openSecondPhone,
}) => {
  const employeePhone = await openSecondPhone('employee');
  await openUser(page, 'Daniel Okafor');

  await deactivateUser(page);

  await expect(getButton(employeePhone, 'Sign in')).toBeVisible();
});

test('reactivates a user', async ({ page, hrApi, employeeApi }) => {
  const userPath = `/users/${employeeApi.session.user.id}`;
  await hrApi.requestJson('PATCH', userPath, { active: false });
  await openUser(page, 'Daniel Okafor');

  await getButton(page, 'Reactivate account').click();

  await expect(getButton(page, 'Deactivate')).toBeVisible();
  expect(await hrApi.requestJson('GET', userPath)).toMatchObject({
    active: true,
  });
});

test('makes a user choose a password after a reset', async ({
  page,
  openSecondPhone,
}) => {
  const employeePhone = await openSecondPhone('employee');
  await openUser(page, 'Daniel Okafor');

  await getButton(page, 'Reset password').click();
  await getButton(getSheet(page), 'Reset password').click();
  await submitCredentials(employeePhone, {
    email: accounts.employee.email,
    password: await readTemporaryPassword(page),
  });

  await expect(getText(employeePhone, 'Choose your password')).toBeVisible();
});

test('refuses to demote the last HR user', async ({ page }) => {
  await openUser(page, 'Sara Lind');

  await changeRole(page, 'Employee');

  await expect(getText(page, LAST_HR_MESSAGE)).toBeVisible();
});

test('refuses to deactivate the last HR user', async ({ page }) => {
  await openUser(page, 'Sara Lind');

  await deactivateUser(page);

  await expect(getText(page, LAST_HR_MESSAGE)).toBeVisible();
});

test('opens the employee tabs when HR demotes their own account', async ({
  page,
  hrApi,
}) => {
  await createUser(hrApi, { role: 'hr' });
  await openUser(page, 'Sara Lind');

  await changeRole(page, 'Employee');

  await expect(page.getByRole('tab')).toHaveText(['Meetings', 'Rooms']);
});

test('signs out when HR deactivates their own account', async ({
  page,
  hrApi,
}) => {
  await createUser(hrApi, { role: 'hr' });
  await openUser(page, 'Sara Lind');

  await deactivateUser(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});
