import { createUser } from '../support/accounts.ts';
import { getButton, getInput, getText } from '../support/actions.ts';
import {
  getRow,
  openAdmin,
  openUser,
  openUserImport,
  pickCsvFile,
  readTemporaryPassword,
  submitNewUser,
} from '../support/admin.ts';
import { test } from '../support/fixtures.ts';
import { goOffline, stallRequests } from '../support/network.ts';

const LONG_TEXT = 'Wolfeschlegelsteinhausen '.repeat(8).trim();
const IMPORT_HEADER = 'email,name,department,role';
const UNCHANGED_ROW = 'daniel.okafor@foyer.example,Daniel Okafor,Engineering,';
const VALID_ROWS = [
  UNCHANGED_ROW,
  'ines.diaz@foyer.example,Inés Díaz,Finance,',
  'ravi.shah@foyer.example,Ravi Shah,People team,hr',
  `long@foyer.example,${LONG_TEXT},${LONG_TEXT},`,
  'priya.nair@foyer.example,Priya Nair,Research,',
];

test('Users Admin', async ({ page, hrApi, inspectScreen }) => {
  const { id } = await createUser(hrApi, {
    displayName: LONG_TEXT,
    department: LONG_TEXT,
    email: `${'w'.repeat(60)}@foyer.example`,
  });
  await hrApi.requestJson('PATCH', `/users/${id}`, { active: false });
  await openAdmin(page, 'Users');
  await getRow(page, 'Sara Lind').waitFor();
  await inspectScreen('users');

  await getInput(page, 'Name, email or department').fill('nobody');
  await getButton(page, 'Clear search').waitFor();
  await inspectScreen('users-no-match');

  await getButton(page, 'Clear search').click();
  await getRow(page, LONG_TEXT).click();
  await getText(page, /^This account is deactivated/).waitFor();
  await goOffline(page);
  await inspectScreen('user-deactivated-long-offline');
});

test('New user', async ({ page, hrApi, inspectScreen }) => {
  await page.route(/\/api\/users\?/, route =>
    route.fulfill({ json: { items: [hrApi.session.user], nextCursor: null } }),
  );
  await openAdmin(page, 'Users');
  await getText(page, /^It's just you so far/).waitFor();
  await inspectScreen('users-without-colleagues');

  await getButton(page, 'Add user').click();
  await submitNewUser(page, 'ines.diaz');
  await inspectScreen('user-new-invalid');

  await submitNewUser(page);
  await readTemporaryPassword(page);
  await inspectScreen('user-temporary-password');
});

test('User', async ({ page, hrApi, employeeApi, inspectScreen }) => {
  await employeeApi.createBooking((await hrApi.createRoom()).id);
  await openUser(page, 'Daniel Okafor');
  await getRow(page, 'Design review').waitFor();
  await inspectScreen('user');

  await getButton(page, 'Reset password').click();
  await inspectScreen('user-reset-password');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Deactivate').click();
  await inspectScreen('user-deactivate');
});

test('User while loading', async ({ page, inspectScreen }) => {
  await stallRequests(page, '/users/*');
  await openUser(page, 'Daniel Okafor');
  await inspectScreen('user-loading');
});

test('Own account', async ({ page, inspectScreen }) => {
  await openUser(page, 'Sara Lind');
  await getButton(page, 'Deactivate').click();
  await getButton(page, 'Deactivate my account').click();
  await getText(page, /^You're the only active HR user/).waitFor();
  await inspectScreen('user-deactivate-last-hr');

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit user').click();
  await page.getByRole('radio', { name: 'Employee' }).click();
  await inspectScreen('user-edit-own-role');
});

test('User import', async ({ page, inspectScreen }) => {
  await openUserImport(page);
  await getText(page, /^This office sends no email/).waitFor();
  await inspectScreen('user-import');

  await pickCsvFile(page, ['name', 'Inés Díaz']);
  await getText(page, "This file can't be imported").waitFor();
  await inspectScreen('user-import-refused');

  await pickCsvFile(page, [IMPORT_HEADER, UNCHANGED_ROW]);
  await getText(page, /^Nothing to import/).waitFor();
  await inspectScreen('user-import-unchanged');

  await pickCsvFile(page, [
    IMPORT_HEADER,
    ...VALID_ROWS,
    'elif.kaya,Elif Kaya,Sales,admin',
    'ines.diaz@foyer.example,,Finance,',
  ]);
  await getText(page, 'Row 8').waitFor();
  await inspectScreen('user-import-invalid');

  await pickCsvFile(page, [IMPORT_HEADER, ...VALID_ROWS]);
  await getButton(page, 'Import 4 users').waitFor();
  await inspectScreen('user-import-preview');
});
