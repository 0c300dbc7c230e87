import type { Page } from '@playwright/test';
import { getButton, getInput, signIn } from '../support/actions.ts';
import { listVisitors, takeIdPhoto } from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { getDetail, openNewestVisitor } from '../support/visits.ts';

async function saveVisitor(page: Page) {
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Check in again')).toBeVisible();
}

async function addIdPhoto(page: Page) {
  await takeIdPhoto(page);
  await saveVisitor(page);
  await expect(getButton(page, /^ID photo/)).toBeVisible();
}

test.beforeEach(async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisitor(page);
  await getButton(page, 'Edit visitor').click();
});

test('keeps the ID number when other details change', async ({
  page,
  hrApi,
}) => {
  await getInput(page, 'Name').fill('Meera Ayer');

  await saveVisitor(page);

  expect(await listVisitors(hrApi)).toMatchObject([
    { name: 'Meera Ayer', idNumberMasked: '••••4821' },
  ]);
});

test('changes a re-entered ID number', async ({ page }) => {
  await getInput(page, 'ID number').fill('P1239876');

  await saveVisitor(page);

  await expect(getDetail(page, 'Passport: ••••9876')).toBeVisible();
});

test('replaces the ID photo', async ({ page, hrApi }) => {
  await addIdPhoto(page);
  const [original] = await listVisitors(hrApi);
  await getButton(page, 'Edit visitor').click();

  await takeIdPhoto(page, 'Retake ID photo');
  await saveVisitor(page);

  const [updated] = await listVisitors(hrApi);
  expect(updated).toHaveProperty('idPhotoPath');
  expect(updated?.idPhotoPath).not.toBe(original?.idPhotoPath);
});

test('removes the ID photo', async ({ page, hrApi }) => {
  await addIdPhoto(page);
  await getButton(page, 'Edit visitor').click();

  await getButton(page, 'Remove ID photo').click();
  await saveVisitor(page);

  const [visitor] = await listVisitors(hrApi);
  expect(visitor).not.toHaveProperty('idPhotoPath');
});

test("saves another visitor's number after a confirmation", async ({
  page,
  hrApi,
}) => {
  const phone = '+44 20 7946 0000';
  await hrApi.createVisitor({ name: 'Tom Berg', phone });
  await getInput(page, 'Phone').fill(phone);

  await getButton(page, 'Save').click();
  await getButton(page, 'Save shared number').click();

  await expect(getButton(page, `Phone: ${phone}`)).toBeVisible();
});

test("rejects another visitor's name and number", async ({ page, hrApi }) => {
  await hrApi.createVisitor({ name: 'Tom Berg', allowSharedPhone: true });
  await getInput(page, 'Name').fill('Tom Berg');

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText(/already exists/);
});
