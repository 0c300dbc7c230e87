import { getButton, getText, getToast, signIn } from '../support/actions.ts';
import { captureSharedFile } from '../support/downloads.ts';
import { expect, test } from '../support/fixtures.ts';

test.beforeEach(async ({ page, hrApi }) => {
  const courier = await hrApi.createVisitor({
    name: 'Chen Wei',
    phone: '5550001',
  });
  await hrApi.createVisit({ visitorId: courier.id, purpose: 'Delivery' });
  await hrApi.createVisit({ purpose: 'Meeting' });
  await signIn(page, 'hr');
  await getButton(page, 'Reports').click();
});

test('labels each chart column for screen readers', async ({ page }) => {
  await expect(
    page.getByRole('img', { name: '8 Jan: 2 visits. Previous period: 0' }),
  ).toBeVisible();
});

test('reports 12 months by month', async ({ page }) => {
  await page.getByRole('radio', { name: '12 months' }).click();

  await expect(page.getByRole('img', { name: 'Previous period' })).toHaveCount(
    12,
  );
});

test("opens a purpose's visits from its bar", async ({ page }) => {
  await getButton(page, 'Delivery: 1').click();

  await expect(getText(page, /^(Chen Wei|Meera Iyer)$/)).toHaveText([
    'Chen Wei',
  ]);
});

for (const kind of ['visits', 'bookings']) {
  test(`shares the ${kind} export as an XLSX file`, async ({ page }) => {
    await getButton(page, 'Export').click();

    const { name, content } = await captureSharedFile(page, `Export ${kind}`);

    expect(name).toBe(`foyer-${kind}-2027-01-08.xlsx`);
    expect(content.includes('xl/workbook.xml')).toBe(true);
  });
}

test('says to narrow the range of an export that is too large', async ({
  page,
}) => {
  const problem = {
    title: 'Bad Request',
    status: 400,
    code: 'export_too_large',
    detail: '',
    errors: [],
  };
  await page.route('**/api/exports/*', route =>
    route.fulfill({
      status: 400,
      contentType: 'application/problem+json',
      json: problem,
    }),
  );

  await getButton(page, 'Export').click();
  await getButton(page, 'Export visits').click();

  await expect(getToast(page)).toContainText('Narrow the date range');
});
