import type { Page } from '@playwright/test';
import {
  getButton,
  getText,
  readPhoneStorage,
  signIn,
} from '../support/actions.ts';
import { connectToDatabase } from '../support/database.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createCourierVisit,
  getDetail,
  openNewestVisitor,
} from '../support/visits.ts';

test.describe('Acceptance check 10: Employee restriction', () => {
  test('the app shows nothing of visitors', async ({ page, hrApi }) => {
    const visit = await hrApi.createVisit();
    await signIn(page, 'employee');
    await expect.poll(() => readPhoneStorage(page)).toContain('Daniel Okafor');

    await page.goto(`/visitors/${visit.visitorId}`);

    await expect(page.getByRole('tab')).toHaveText(['Meetings', 'Rooms']);
    await expect(page.getByText(/Meera|visit|check-in/i)).toHaveCount(0);
  });

  test('the API answers 403', async ({ hrApi, employeeApi }) => {
    const visit = await hrApi.createVisit();
    const paths = [
      '/dashboard',
      '/visitors',
      `/visitors/${visit.visitorId}`,
      `/visitors/${visit.visitorId}/visits`,
      '/visits',
      `/visits/${visit.id}`,
      `/files/${visit.signaturePath}`,
    ];

    for (const path of paths) {
      const response = await employeeApi.sendRequest('GET', path);
      expect(response.status, path).toBe(403);
    }
  });

  test('PostgreSQL denies the read', async ({ server, hrApi }) => {
    await hrApi.createVisit();
    const client = await connectToDatabase(server.databaseUrl);

    try {
      await client.query('SET ROLE foyer_employee');
      for (const table of ['visitors', 'visits']) {
        await expect(client.query(`SELECT * FROM ${table}`)).rejects.toThrow(
          `permission denied for table ${table}`,
        );
      }
    } finally {
      await client.end();
    }
  });
});

test.describe('anonymization', () => {
  test.beforeEach(async ({ page, hrApi }) => {
    await createCourierVisit(hrApi);
    await hrApi.createVisit({ notes: 'Needs step-free access' });
    await signIn(page, 'hr');
    await openNewestVisitor(page);
  });

  test('changes nothing when the confirmation is cancelled', async ({
    page,
    hrApi,
  }) => {
    await getButton(page, 'Anonymize visitor').click();

    await getButton(page, 'Cancel').click();

    expect(await hrApi.requestJson('GET', '/visitors?q=meera')).toMatchObject({
      items: [{ name: 'Meera Iyer' }],
    });
  });

  test('shows who anonymized the visitor and when', async ({ page }) => {
    await anonymizeVisitor(page);

    await expect(
      getText(page, /^Anonymized by Sara Lind on 8 Jan at 11:2\d$/),
    ).toBeVisible();
  });

  test('offers no edit or check-in afterwards', async ({ page }) => {
    await anonymizeVisitor(page);

    await expect(getButton(page, 'Edit visitor')).toBeHidden();
    await expect(getButton(page, 'Check in again')).toBeHidden();
  });

  test('keeps the visit and the counters', async ({ page }) => {
    await anonymizeVisitor(page);

    await getButton(page, 'Back').click();
    await expect(getDetail(page, 'Host: Sara Lind')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getButton(page, /^Anonymized visitor, Inside/)).toBeVisible();
    await expect(getButton(page, 'Total visits: 2')).toBeVisible();
  });

  test("removes the details from the phone's storage, closed screens included", async ({
    page,
  }) => {
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await getButton(page, 'Search').click();
    await getButton(page, /^Meera Iyer .*1 visit/).click();
    await expect.poll(() => readPhoneStorage(page)).toContain('step-free');

    await anonymizeVisitor(page);

    await expect
      .poll(() => readPhoneStorage(page))
      .not.toMatch(/Meera|Northwind|7700 900123|step-free/);
  });

  test("removes the details from another HR phone's storage", async ({
    page,
    openSecondPhone,
  }) => {
    const otherPhone = await openSecondPhone('hr');
    await openNewestVisitor(otherPhone);
    await expect
      .poll(() => readPhoneStorage(otherPhone))
      .toContain('listVisitorVisits');
    await otherPhone.reload();

    await anonymizeVisitor(page);

    await expect
      .poll(() => readPhoneStorage(otherPhone))
      .not.toContain('Meera');
  });

  test('stores the roll call again afterwards', async ({ page }) => {
    await anonymizeVisitor(page);

    await expect.poll(() => readPhoneStorage(page)).toContain('anonymizedAt');
    await expect.poll(() => readPhoneStorage(page)).toContain('getRollCall');
  });
});

async function anonymizeVisitor(page: Page) {
  await getButton(page, 'Anonymize visitor').click();
  await getButton(page, 'Anonymize').click();
  await expect(getText(page, 'Anonymized visitor')).toBeVisible();
}
