import accounts from '../../dev/accounts.json' with { type: 'json' };
import {
  createUser,
  NEW_PASSWORD,
  NEW_USER,
  openForgotPassword,
  requestPasswordCode,
  signInAsNewUser,
  submitPasswordCode,
} from '../support/accounts.ts';
import {
  getButton,
  getInput,
  getText,
  getToast,
  signIn,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { readPasswordCode, testWithMail } from '../support/mailFixtures.ts';
import { failRequests } from '../support/network.ts';

const { email, password } = accounts.employee;

testWithMail(
  'signs in with an emailed code and a new password',
  async ({ page, inbox }) => {
    await requestPasswordCode(page, email);

    await submitPasswordCode(page, await readPasswordCode(inbox));

    await expect(getText(page, 'Good morning, Daniel')).toBeVisible();
  },
);

testWithMail(
  'rejects a code after a new one was sent',
  async ({ page, inbox }) => {
    await requestPasswordCode(page, email);
    const firstCode = await readPasswordCode(inbox);
    await getButton(page, 'Send a new code').click();
    await getToast(page).waitFor();
    await readPasswordCode(inbox, 2);

    await submitPasswordCode(page, firstCode);

    await expect(
      getText(page, 'This code is incorrect or has expired'),
    ).toBeVisible();
  },
);

testWithMail(
  'returns to Sign-in if signing in fails after the code is used',
  async ({ page, inbox }) => {
    await requestPasswordCode(page, email);
    await failRequests(page, '/auth/login', 'POST');

    await submitPasswordCode(page, await readPasswordCode(inbox));

    await expect(getText(page, 'Welcome to Foyer')).toBeVisible();
  },
);

testWithMail(
  'lets an imported user set a first password',
  async ({ page, inbox, hrApi }) => {
    const form = new FormData();
    form.append(
      'file',
      new Blob([`email,name,department\n${NEW_USER.email},Inés Díaz,Finance`]),
    );
    await hrApi.requestJson('POST', '/users/import', form);
    await requestPasswordCode(page, NEW_USER.email);

    await submitPasswordCode(page, await readPasswordCode(inbox));

    await expect(getText(page, 'Good morning, Inés')).toBeVisible();
  },
);

testWithMail(
  'clears the typed code when a new one is sent',
  async ({ page }) => {
    await requestPasswordCode(page, email);
    await getInput(page, '8-digit code').fill('4821');

    await getButton(page, 'Send a new code').click();

    await expect(getInput(page, '8-digit code')).toBeEmpty();
  },
);

test('says to ask HR if the office has no mail', async ({ page }) => {
  await openForgotPassword(page);

  await expect(getText(page, /^Ask HR to reset your password/)).toBeVisible();
});

test('lets a user with a temporary password sign out', async ({
  page,
  hrApi,
}) => {
  const { temporaryPassword } = await createUser(hrApi);
  await page.goto('/');
  await signInAsNewUser(page, temporaryPassword);

  await getButton(page, 'Sign out').click();

  await expect(getText(page, 'Welcome to Foyer')).toBeVisible();
});

test.describe('Change password', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, 'employee');
    await getButton(page, 'Open profile').click();
    await getButton(page, 'Change password').click();
    await getInput(page, 'New password').fill(NEW_PASSWORD);
  });

  test('saves the new password', async ({ page, server }) => {
    await getInput(page, 'Current password').fill(password);

    await getButton(page, 'Save password').click();

    await expect(getToast(page)).toHaveText('Password saved');
    await expect(
      await page.request.post(`${server.apiUrl}/auth/login`, {
        data: { email, password: NEW_PASSWORD },
      }),
    ).toBeOK();
  });

  test('rejects a wrong current password on its field', async ({ page }) => {
    await getInput(page, 'Current password').fill('wrong-password');

    await getButton(page, 'Save password').click();

    await expect(page.getByRole('alert')).toHaveText('This is incorrect');
  });
});
