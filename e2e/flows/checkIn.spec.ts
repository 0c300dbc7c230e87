import {
  getButton,
  getInput,
  getRadio,
  getText,
  getToast,
  readPhoneStorage,
  signIn,
} from '../support/actions.ts';
import {
  checkInNewVisitor,
  fillCheckInForm,
  listVisitors,
  listVisits,
  selectHost,
  startCheckIn,
  submitCheckIn,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { goOffline } from '../support/network.ts';
import { getVisitRows } from '../support/visits.ts';

test('Acceptance check 1: First HR check-in', async ({ page }) => {
  await signIn(page, 'hr');

  await checkInNewVisitor(page);
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Total visits: 1')).toBeVisible();
  await expect(getButton(page, "Today's visits: 1")).toBeVisible();
  await expect(getButton(page, 'Inside now: 1')).toBeVisible();
  await expect(getVisitRows(page)).toHaveText([/Meera Iyer/]);
});

test('Acceptance check 11: Offline', async ({ page, hrApi }) => {
  await startCheckIn(page);
  await fillCheckInForm(page);

  await goOffline(page);
  await getButton(page, 'Check in').click({ force: true });

  await expect(getToast(page)).toHaveText('Internet needed');
  await expect(getButton(page, 'Check in')).toBeDisabled();
  expect(await listVisitors(hrApi)).toEqual([]);
});

test('saves every field of the form', async ({ page, hrApi }) => {
  await startCheckIn(page);
  await fillCheckInForm(page);
  await getInput(page, 'Email').fill('meera@northwind.example');
  await getRadio(page, 'Other').click();
  await getInput(page, 'Reason for the visit').fill('Fire inspection');
  await getInput(page, 'Department').fill('Facilities');
  await getButton(page, 'Increase Party size').click();
  await getInput(page, 'Notes').fill('Parking bay 4');

  await submitCheckIn(page);

  expect(await listVisitors(hrApi)).toMatchObject([
    {
      name: 'Meera Iyer',
      phone: '+44 7700 900123',
      email: 'meera@northwind.example',
      company: 'Northwind',
      idType: 'passport',
      idNumberMasked: '••••4821',
    },
  ]);
  expect(await listVisits(hrApi)).toMatchObject([
    {
      purpose: 'Fire inspection',
      hostName: 'Daniel Okafor',
      department: 'Facilities',
      partySize: 2,
      notes: 'Parking bay 4',
    },
  ]);
});

test('marks every required field of an empty form', async ({ page }) => {
  await startCheckIn(page);
  await getRadio(page, 'Other').click();

  await getButton(page, 'Check in').click();

  // Phone, name, reason, host, department, ID type and ID number.
  await expect(getText(page, 'Required')).toHaveCount(7);
});

test('fills the department from the host', async ({ page }) => {
  await startCheckIn(page);
  await selectHost(page, 'Daniel Okafor');

  await selectHost(page, 'Priya Nair');

  await expect(getInput(page, 'Department')).toHaveValue('Design');
});

test('deselects a purpose that HR deactivates', async ({ page, hrApi }) => {
  const { id } = await hrApi.requestJson<{ id: string }>('POST', '/purposes', {
    label: 'Audit',
  });
  await startCheckIn(page);
  await fillCheckInForm(page);
  await getRadio(page, 'Audit').click();

  await hrApi.requestJson('PATCH', `/purposes/${id}`, { active: false });
  await expect(getText(page, 'Audit')).toBeHidden();
  await getButton(page, 'Check in').click();

  await expect(getText(page, 'Required')).toBeVisible();
});

test('keeps special characters in a name and a company', async ({
  page,
  hrApi,
}) => {
  const fields = { name: "O'Dalaigh", company: 'Pike & Rowe <UK>' };
  await signIn(page, 'hr');

  await checkInNewVisitor(page, fields);

  await expect(getButton(page, /^Visitor profile: /)).toHaveText(
    /O'Dalaigh.*Pike & Rowe <UK>/,
  );
  expect(await listVisitors(hrApi)).toMatchObject([fields]);
});

test("keeps the full ID number out of the phone's storage", async ({
  page,
}) => {
  await signIn(page, 'hr');

  await checkInNewVisitor(page, { idNumber: 'ZQ7654821' });

  await expect.poll(() => readPhoneStorage(page)).toContain('••••4821');
  expect(await readPhoneStorage(page)).not.toContain('ZQ765');
});

test('asks before discarding a changed form', async ({ page }) => {
  await startCheckIn(page);
  await selectHost(page, 'Daniel Okafor');

  await getButton(page, 'Back').click();

  await expect(getText(page, 'Discard changes?')).toBeVisible();
});
