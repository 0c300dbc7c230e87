import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getText,
  signIn,
} from '../support/actions.ts';
import {
  drawSignature,
  fillCheckInForm,
  listVisitors,
  listVisits,
  openNewCheckIn,
  SAMPLE_VISITOR,
  selectExistingVisitor,
  startCheckIn,
  submitCheckIn,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createMissedVisit,
  getDetail,
  getVisitRows,
  openNewestVisitor,
} from '../support/visits.ts';

test('Acceptance check 4: Repeat check-in', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisitor(page);

  await getButton(page, 'Check in again').click();
  await getRadio(page, 'Interview').click();
  await getButton(page, 'Increase Party size').click();
  await drawSignature(page);
  await submitCheckIn(page);
  await getButton(page, 'Back').click();

  await expect(getVisitRows(page)).toHaveCount(2);
  expect(await listVisitors(hrApi)).toMatchObject([{ visitCount: 2 }]);
});

test('Acceptance check 5: Duplicate phone', async ({ page, hrApi }) => {
  const { phone } = await hrApi.createVisitor();
  await startCheckIn(page);

  await getInput(page, 'Phone').fill(phone);

  await expect(getText(page, 'Use existing visitor?')).toBeVisible();
});

test('checks a returning visitor in with the phone number, 4 taps and a signature', async ({
  page,
  hrApi,
}) => {
  const { visitorId } = await hrApi.createVisit({ department: 'Recruiting' });
  await signIn(page, 'hr');

  await openNewCheckIn(page);
  await page.keyboard.type('07700900123');
  await getButton(page, 'Use existing visitor').click();
  await expect(getButton(page, 'Host: Sara Lind')).toBeVisible();
  await getRadio(page, 'Delivery').click();
  await drawSignature(page);
  await submitCheckIn(page);

  const [visit] = await listVisits(hrApi);
  expect(visit).toMatchObject({
    visitorId,
    purpose: 'Delivery',
    department: 'Recruiting',
  });
});

test('requires a purpose and a new signature for Check in again', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisitor(page);
  await getButton(page, 'Check in again').click();
  await expect(getButton(page, 'Host: Sara Lind')).toBeVisible();

  await getButton(page, 'Check in').click();

  await expect(page.getByRole('alert')).toHaveText([
    'Required',
    'Ask the visitor to sign',
  ]);
});

test('fills in the last host from cached defaults', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisitor(page);
  await getButton(page, 'Check in again').click();
  await expect(getButton(page, 'Host: Sara Lind')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Check in again').click();

  await expect(getButton(page, 'Host: Sara Lind')).toBeVisible();
  await expect(getInput(page, 'Department')).toHaveValue('People team');
});

test('shows the stored number for a national spelling', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisitor();
  await startCheckIn(page);

  await getInput(page, 'Phone').fill('07700 900123');

  await expect(getSheet(page)).toContainText('+44 7700 900123');
});

test('creates a second visitor for "Someone else on this number"', async ({
  page,
  hrApi,
}) => {
  const firstVisitor = await hrApi.createVisitor();
  await startCheckIn(page);
  await getInput(page, 'Phone').fill(firstVisitor.phone);

  await getButton(page, 'Someone else on this number').click();
  await fillCheckInForm(page, { name: 'Tom Berg' });
  await submitCheckIn(page);

  expect(await listVisitors(hrApi)).toEqual([
    expect.objectContaining({ name: 'Tom Berg', phone: firstVisitor.phone }),
    firstVisitor,
  ]);
});

test('offers every visitor on a shared number', async ({ page, hrApi }) => {
  const { phone } = await hrApi.createVisitor();
  await hrApi.createVisitor({
    name: 'Tom Berg',
    idNumber: 'T7777',
    allowSharedPhone: true,
  });
  await startCheckIn(page);

  await getInput(page, 'Phone').fill(phone);
  await expect(getButton(page, /^Meera Iyer/)).toBeVisible();
  await getButton(page, /^Tom Berg/).click();

  await expect(getDetail(page, 'Passport: ••••7777')).toBeVisible();
});

for (const { code, name } of [
  { code: 'phone_in_use', name: 'M. Iyer' },
  { code: 'visitor_exists', name: 'Meera Iyer' },
]) {
  test(`opens the offer again after ${code}`, async ({ page, hrApi }) => {
    const { id, phone } = await hrApi.createVisitor();
    await startCheckIn(page);
    await getInput(page, 'Phone').fill(phone);
    await getButton(page, 'Close').click();
    await fillCheckInForm(page, { name });

    await getButton(page, 'Check in').click();
    await getButton(page, 'Use existing visitor').click();
    await submitCheckIn(page);

    expect(await listVisitors(hrApi)).toMatchObject([
      { id, name: 'Meera Iyer', visitCount: 1 },
    ]);
  });
}

test('does not open a late offer over the host picker', async ({
  page,
  hrApi,
}) => {
  await startCheckIn(page);
  await getInput(page, 'Phone').fill(SAMPLE_VISITOR.phone);
  await getButton(page, /^Host:/).click();

  await hrApi.createVisitor();

  await expect(page.getByText(/belongs to an earlier visitor/)).toHaveCount(1);
  await expect(getText(page, 'Use existing visitor?')).toBeHidden();
});

test('restores the typed number with Change visitor', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisitor();
  await startCheckIn(page);
  await getInput(page, 'Phone').fill('07700 900123');
  await getButton(page, 'Use existing visitor').click();

  await getButton(page, 'Change visitor').click();

  await expect(getInput(page, 'Phone')).toHaveValue('07700 900123');
  await expect(getInput(page, 'Name')).toHaveValue('');
});

test('clears the last host with Change visitor', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await startCheckIn(page);
  await selectExistingVisitor(page);
  await expect(getButton(page, 'Host: Sara Lind')).toBeVisible();

  await getButton(page, 'Change visitor').click();

  await expect(getButton(page, 'Host: Who are they visiting?')).toBeVisible();
});

test("saves a returning visitor's corrected details", async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisit();
  await startCheckIn(page);
  await selectExistingVisitor(page);

  await getButton(page, 'Edit details').click();
  await getInput(page, 'Company').fill('Southgate');
  await getRadio(page, 'Meeting').click();
  await drawSignature(page);
  await submitCheckIn(page);

  expect(await listVisitors(hrApi)).toMatchObject([
    { name: 'Meera Iyer', company: 'Southgate', idNumberMasked: '••••4821' },
  ]);
});

test('links to the visit of a visitor who is already inside', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisit({ purpose: 'Maintenance' });
  await startCheckIn(page);
  await selectExistingVisitor(page);

  await getButton(page, /^Already inside/).click();

  await expect(getDetail(page, 'Purpose: Maintenance')).toBeVisible();
});

test("adds a visit while yesterday's stays a missed clock-out", async ({
  page,
  server,
  hrApi,
}) => {
  await createMissedVisit(server, hrApi);
  await startCheckIn(page);
  await selectExistingVisitor(page);
  await expect(getButton(page, /^Already inside/)).toBeVisible();

  await getRadio(page, 'Meeting').click();
  await drawSignature(page);
  await submitCheckIn(page);

  expect(await listVisits(hrApi)).toMatchObject([
    { dayKey: '2027-01-08', missedClockOut: false },
    { dayKey: '2027-01-07', missedClockOut: true },
  ]);
});
