import { getButton, getInput, getToast } from '../support/actions.ts';
import { getRow, openAdmin } from '../support/admin.ts';
import { expect, test } from '../support/fixtures.ts';

test.describe('Purposes', () => {
  test.beforeEach(({ page }) => openAdmin(page, 'Purposes'));

  test('adds a purpose', async ({ page }) => {
    await getButton(page, 'Add purpose').click();

    await getInput(page, 'Name').fill('Audit');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Audit')).toBeVisible();
  });

  test('renames a purpose', async ({ page }) => {
    await getRow(page, 'Delivery').click();

    await getInput(page, 'Name').fill('Courier');
    await getButton(page, 'Save').click();

    await expect(getButton(page, 'Courier')).toBeVisible();
    await expect(getRow(page, 'Delivery')).toBeHidden();
  });

  test('switches a purpose off and on', async ({ page }) => {
    for (const expectedName of ['Delivery Deactivated', 'Delivery']) {
      await getRow(page, 'Delivery').click();

      await page.getByRole('switch').click();
      await getButton(page, 'Save').click();

      await expect(getButton(page, expectedName)).toBeVisible();
    }
  });
});

test('saves the visitor notice', async ({ page, hrApi }) => {
  const text = 'Wear your badge.\nNo photos, please.';
  await openAdmin(page, 'Visitor notice');

  await getInput(page, 'Notice').fill(text);
  await getButton(page, 'Save').click();

  await expect(getToast(page)).toHaveText('Visitor notice saved');
  expect(await hrApi.requestJson('GET', '/visitor-notice')).toMatchObject({
    text,
  });
});
