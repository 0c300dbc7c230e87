import { execFileSync } from 'node:child_process';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import {
  replaceTemporaryPassword,
  signInAsNewUser,
  signOut,
} from '../support/accounts.ts';
import { getButton, getInput, getToast, signIn } from '../support/actions.ts';
import {
  getRow,
  readTemporaryPassword,
  submitNewRoom,
  submitNewUser,
} from '../support/admin.ts';
import { ApiClient, TODAY } from '../support/ApiClient.ts';
import { expect, test } from '../support/fixtures.ts';
import { getBuildPath } from '../support/paths.ts';

test.use({ seed: 'none' });

function createFirstUser(databaseUrl: string) {
  const { email, displayName, department, password } = accounts.hr;
  execFileSync(
    getBuildPath('foyer'),
    [
      'create-user',
      `--email=${email}`,
      `--name=${displayName}`,
      `--department=${department}`,
      '--role=hr',
    ],
    { input: password, env: { ...process.env, DATABASE_URL: databaseUrl } },
  );
}

test("goes from an empty database to a new employee's first booking", async ({
  page,
  server,
}) => {
  await test.step('the operator creates the first HR user', () =>
    createFirstUser(server.databaseUrl));

  await test.step('HR adds a room', async () => {
    await signIn(page, 'hr');
    await getRow(page, 'Add a meeting room').click();
    await submitNewRoom(page, 'Studio');
  });

  const temporaryPassword = await test.step('HR adds an employee', async () => {
    await getRow(page, 'Add your colleagues').click();
    await getButton(page, 'Add user').click();
    await submitNewUser(page);
    return readTemporaryPassword(page);
  });

  await test.step('HR signs out', async () => {
    await getButton(page, 'Done').click();
    await getRow(page, 'Inés Díaz').waitFor();
    await getButton(page, 'Back').click();
    await signOut(page);
  });

  await test.step('the employee sets a password and books the room', async () => {
    await signInAsNewUser(page, temporaryPassword);
    await replaceTemporaryPassword(page, temporaryPassword);
    await getButton(page, 'Book a room').first().click();
    await getButton(page, /Studio/)
      .first()
      .click();
    await getInput(page, 'Title').fill('First day');
    await getButton(page, 'Book room').click();
    await expect(getToast(page)).toHaveText('Room booked');
  });

  const hrApi = await ApiClient.signIn(server.apiUrl, 'hr');
  expect(
    await hrApi.requestJson('GET', `/bookings?date=${TODAY}`),
  ).toMatchObject({
    items: [
      { title: 'First day', roomName: 'Studio', organizerName: 'Inés Díaz' },
    ],
  });
});
