import accounts from '../../dev/accounts.json' with { type: 'json' };
import {
  createUser,
  openForgotPassword,
  replaceTemporaryPassword,
  signInAsNewUser,
  submitPasswordCode,
} from '../support/accounts.ts';
import {
  getButton,
  getInput,
  getText,
  signIn,
  submitCredentials,
} from '../support/actions.ts';
import { test } from '../support/fixtures.ts';
import { testWithMail } from '../support/mailFixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';

const LONG_TEXT = 'Wolfeschlegelsteinhausen '.repeat(8).trim();

test('Sign-in', async ({ page, inspectScreen }) => {
  await page.goto('/');
  await getButton(page, 'Sign in').waitFor();
  await inspectScreen('sign-in');

  await getButton(page, 'Sign in').click();
  await inspectScreen('sign-in-invalid');

  await submitCredentials(page, { ...accounts.hr, password: 'wrong-password' });
  await getText(page, 'Email or password incorrect').waitFor();
  await inspectScreen('sign-in-rejected');

  await goOffline(page);
  await inspectScreen('sign-in-offline');
});

testWithMail('Forgot password', async ({ page, inspectScreen }) => {
  await openForgotPassword(page);
  await getInput(page, 'Work email').fill(accounts.employee.email);
  await inspectScreen('password-forgot');

  await getButton(page, 'Send code').click();
  await getInput(page, '8-digit code').fill('4821');
  await inspectScreen('password-code');

  await submitPasswordCode(page, '48210000');
  await getText(page, 'This code is incorrect or has expired').waitFor();
  await inspectScreen('password-code-invalid');

  await stallRequests(page, '/auth/password-reset', 'POST');
  await submitPasswordCode(page, '48210001');
  await inspectScreen('password-code-submitting');
});

test('Forgot password without mail', async ({ page, inspectScreen }) => {
  await failRequests(page, '/auth/options');
  await openForgotPassword(page);
  await getButton(page, 'Retry').waitFor();
  await inspectScreen('password-forgot-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await getButton(page, 'Back to sign in').waitFor();
  await inspectScreen('password-forgot-without-mail');
});

test('First password', async ({ page, hrApi, inspectScreen }) => {
  const { temporaryPassword } = await createUser(hrApi, {
    displayName: LONG_TEXT,
    department: LONG_TEXT,
  });
  await page.goto('/');
  await signInAsNewUser(page, temporaryPassword);
  await getText(page, 'Choose your password').waitFor();
  await inspectScreen('password-first');

  await replaceTemporaryPassword(page, temporaryPassword);
  await getButton(page, 'Open profile').click();
  await inspectScreen('profile-long');
});

test('Profile', async ({ page, inspectScreen }) => {
  await signIn(page, 'hr');
  await getButton(page, 'Open profile').click();
  await inspectScreen('profile');

  const rowsBySheet = {
    appearance: /^Appearance/,
    language: /^Language/,
    about: /^About/,
    'sign-out': /^Sign out/,
  };
  for (const [sheetName, rowName] of Object.entries(rowsBySheet)) {
    await getButton(page, rowName).click();
    await inspectScreen(`profile-${sheetName}`);
    await getButton(page, 'Close').click();
  }

  await getButton(page, 'Change password').click();
  await getButton(page, 'Save password').click();
  await inspectScreen('password-change-invalid');
});
