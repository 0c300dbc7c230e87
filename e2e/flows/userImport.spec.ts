import { getButton, getText } from '../support/actions.ts';
import { getRow, openUserImport, pickCsvFile } from '../support/admin.ts';
import { expect, test } from '../support/fixtures.ts';

const HEADER = '\uFEFFEmail;Name;Department';
const NEW_ROW = 'ines.diaz@foyer.example;Inés Díaz;Finance';
const CHANGED_ROW = 'priya.nair@foyer.example;Priya Nair;Research';

function buildRows(rowCount: number): string[] {
  return Array.from(
    { length: rowCount },
    (_, index) => `user${index}@foyer.example;User ${index};Sales`,
  );
}

test.beforeEach(({ page }) => openUserImport(page));

test('imports new and changed users', async ({ page }) => {
  await pickCsvFile(page, [HEADER, NEW_ROW, CHANGED_ROW]);

  await getButton(page, 'Import 2 users').click();

  await expect(getRow(page, 'Inés Díaz')).toContainText('Finance');
  await expect(getRow(page, 'Priya Nair')).toContainText('Research');
});

test('writes nothing during the preview', async ({ page, hrApi }) => {
  await pickCsvFile(page, [HEADER, NEW_ROW]);

  await expect(getButton(page, 'Import 1 user')).toBeVisible();
  expect(await hrApi.requestJson('GET', '/users?q=ines')).toMatchObject({
    items: [],
  });
});

test('has nothing to import from the same file a second time', async ({
  page,
}) => {
  await pickCsvFile(page, [HEADER, NEW_ROW]);
  await getButton(page, 'Import 1 user').click();
  await getButton(page, 'Import').click();

  await pickCsvFile(page, [HEADER, NEW_ROW]);

  await expect(getText(page, /^Nothing to import/)).toBeVisible();
});

test('opens on the one invalid row of 10,000 and offers no import', async ({
  page,
}) => {
  await pickCsvFile(page, [
    HEADER,
    ...buildRows(9_999),
    'not-an-email;Last User;Sales',
  ]);

  await expect(getText(page, 'Row 10001')).toBeInViewport();
  await expect(getButton(page, /^Import/)).toBeHidden();
});

test('scrolls to the last of 10,000 rows', async ({ page }) => {
  await pickCsvFile(page, [HEADER, ...buildRows(10_000)]);
  await getText(page, 'Row 2').hover();

  // The list's height is an estimate until its last rows are measured.
  await expect(async () => {
    await page.mouse.wheel(0, 2_000_000);
    expect(await getText(page, 'Row 10001').isVisible()).toBe(true);
  }).toPass();
});

test('names a missing column', async ({ page }) => {
  await pickCsvFile(page, ['Name;Department', 'Inés Díaz;Finance']);

  await expect(getText(page, /^The “email” column is missing/)).toBeVisible();
});

test('deletes the picked copy after the import', async ({ page }) => {
  const fileRequest = page.waitForRequest(/^blob:/);
  await pickCsvFile(page, [HEADER, NEW_ROW]);
  const fileUrl = (await fileRequest).url();
  const isFileReadable = () =>
    page.evaluate(
      url =>
        fetch(url).then(
          () => true,
          () => false,
        ),
      fileUrl,
    );
  expect(await isFileReadable()).toBe(true);

  await getButton(page, 'Import 1 user').click();

  await expect.poll(isFileReadable).toBe(false);
});
