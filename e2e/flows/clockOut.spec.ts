import { getButton, getSheet, getText, signIn } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline } from '../support/network.ts';
import {
  createMissedVisit,
  fillPicker,
  getDetail,
  openNewestVisit,
  saveClockOutTime,
} from '../support/visits.ts';

test('Acceptance check 2: Clock-out', async ({ page, hrApi }) => {
  const visit = await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisit(page);

  await getButton(page, 'Clock out').click();

  await expect(getDetail(page, /^Clock-out: 11:2\d$/)).toBeVisible();
  expect(await hrApi.requestJson('GET', `/visits/${visit.id}`)).toMatchObject({
    status: 'left',
    clockOut: expect.any(String),
    clockOutEdited: false,
  });
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Inside now: 0')).toBeVisible();
});

test('Acceptance check 3: Edit a missed clock-out', async ({
  page,
  server,
  hrApi,
}) => {
  const visit = await createMissedVisit(server, hrApi);
  await signIn(page, 'hr');
  await openNewestVisit(page);
  await getButton(page, 'Edit clock-out').click();

  await saveClockOutTime(page, '16:14');

  await expect(
    getText(page, 'Clock-out must be later than clock-in'),
  ).toBeVisible();

  await saveClockOutTime(page, '17:30');

  await expect(getDetail(page, 'Clock-out: 17:30')).toBeVisible();
  expect(await hrApi.requestJson('GET', `/visits/${visit.id}`)).toMatchObject({
    status: 'left',
    clockOut: '2027-01-07T16:30:00Z',
    clockOutEdited: true,
  });
});

test('records no edit when a clock-out is saved unchanged', async ({
  page,
  hrApi,
}) => {
  const visit = await hrApi.createVisit();
  await hrApi.requestJson('POST', `/visits/${visit.id}/clock-out`);
  await signIn(page, 'hr');
  await openNewestVisit(page);
  await getButton(page, 'Edit clock-out').click();

  await getButton(page, 'Save').click();

  await expect(getSheet(page)).toBeHidden();
  expect(await hrApi.requestJson('GET', `/visits/${visit.id}`)).toMatchObject({
    clockOutEdited: false,
  });
});

test.describe('a visit that is inside', () => {
  test.beforeEach(async ({ page, hrApi }) => {
    await hrApi.createVisit();
    await signIn(page, 'hr');
    await openNewestVisit(page);
  });

  test('blocks Clock out while offline', async ({ page }) => {
    await goOffline(page);

    await getButton(page, 'Clock out').click({ force: true });

    await expect(getText(page, 'Internet needed')).toBeVisible();
  });

  test('clocks out on Retry after a server error', async ({ page }) => {
    await failRequests(page, '/visits/*/clock-out', 'POST');
    await getButton(page, 'Clock out').click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await page.unrouteAll();

    await getButton(page, 'Retry').click();

    await expect(getText(page, /^Left · /)).toBeVisible();
  });
});

test.describe('a missed clock-out', () => {
  test.beforeEach(async ({ page, server, hrApi }) => {
    await createMissedVisit(server, hrApi);
    await signIn(page, 'hr');
    await openNewestVisit(page);
  });

  test('offers only Edit clock-out', async ({ page }) => {
    await expect(getButton(page, /clock.out$/i)).toHaveText(['Edit clock-out']);
  });

  test('rejects a time in the future', async ({ page }) => {
    await getButton(page, 'Edit clock-out').click();

    await fillPicker(page, 'Date', '2027-01-08');
    await saveClockOutTime(page, '12:00');

    await expect(getText(page, 'This time is in the future')).toBeVisible();
  });

  test('marks a clock-out on a later day', async ({ page }) => {
    await getButton(page, 'Edit clock-out').click();

    await fillPicker(page, 'Date', '2027-01-08');
    await saveClockOutTime(page, '00:30');

    await expect(getDetail(page, 'Clock-out: 00:30 +1d')).toBeVisible();
  });

  test('accepts the minute of the clock-in', async ({ page }) => {
    await getButton(page, 'Edit clock-out').click();

    // The picker opens at 16:15 and reports only changes.
    await fillPicker(page, 'Time', '16:16');
    await saveClockOutTime(page, '16:15');

    await expect(getDetail(page, 'Clock-out: 16:15')).toBeVisible();
  });

  test('shows an audit line for each edit', async ({ page }) => {
    for (const time of ['17:30', '17:45']) {
      await getButton(page, 'Edit clock-out').click();
      await saveClockOutTime(page, time);
      await expect(getSheet(page)).toBeHidden();
    }

    await expect(getText(page, /^Clock-out (set|changed) /)).toHaveText([
      'Clock-out set to 7 Jan, 17:30',
      'Clock-out changed from 7 Jan, 17:30 to 7 Jan, 17:45',
    ]);
    await expect(
      getText(page, /^Edited by Sara Lind on 8 Jan at 11:2\d$/),
    ).toHaveCount(2);
  });
});
