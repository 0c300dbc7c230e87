import { getButton, getSheet, getText, signIn } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';

const LONG_TEXT = 'Interdepartmental '.repeat(12).slice(0, 200);

test.describe('in the sample office', () => {
  test.use({ seed: 'office' });

  test('Reports', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await getButton(page, 'Reports').click();
    await expect(getText(page, 'By purpose')).toBeVisible();
    await inspectScreen('reports');

    await page.getByRole('radio', { name: '30 days' }).click();
    await expect(
      page.getByRole('img', { name: 'Previous period' }),
    ).toHaveCount(30);
    await inspectScreen('reports-month');
    await getText(page, 'Library').scrollIntoViewIfNeeded();
    await inspectScreen('reports-bottom');

    await page.getByRole('radio', { name: 'Custom' }).click();
    await expect(getSheet(page)).toBeVisible();
    await inspectScreen('reports-date-range');
    await getButton(page, 'Close').click();

    await stallRequests(page, '/exports/*');
    await getButton(page, 'Export').click();
    await expect(getButton(page, 'Export visits')).toBeVisible();
    await inspectScreen('reports-export');
    await getButton(page, 'Export visits').click();
    await expect(getText(page, 'Preparing the file…')).toBeVisible();
    await inspectScreen('reports-export-running');
  });

  test('Roll call', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await getButton(page, 'Roll call').click();
    await getButton(page, 'Mark Omar Aziz safe').click();
    await inspectScreen('roll-call');

    await goOffline(page);
    await getButton(page, 'End roll call').click();
    await expect(getSheet(page)).toBeVisible();
    await inspectScreen('roll-call-end-offline');
  });
});

for (const { title, name, pathGlob, emptyText } of [
  {
    title: 'Reports',
    name: 'reports',
    pathGlob: '/reports*',
    emptyText: /^No visits or meetings/,
  },
  {
    title: 'Roll call',
    name: 'roll-call',
    pathGlob: '/roll-call',
    emptyText: /^No visitors were inside/,
  },
]) {
  test(`${title} without data`, async ({ page, inspectScreen }) => {
    await failRequests(page, pathGlob);
    await signIn(page, 'hr');
    await getButton(page, title).click();
    await expect(getButton(page, 'Retry')).toBeVisible();
    await inspectScreen(`${name}-error`);

    await stallRequests(page, pathGlob);
    await getButton(page, 'Retry').click();
    await inspectScreen(`${name}-loading`);

    await goOffline(page);
    await inspectScreen(`${name}-offline`);
  });

  test(`${title} empty and with long values`, async ({
    page,
    hrApi,
    inspectScreen,
  }) => {
    await signIn(page, 'hr');
    await getButton(page, title).click();
    await expect(getText(page, emptyText)).toBeVisible();
    await inspectScreen(`${name}-empty`);

    const visitor = await hrApi.createVisitor({ name: LONG_TEXT });
    await hrApi.createVisit({ visitorId: visitor.id, department: LONG_TEXT });
    await expect(getText(page, LONG_TEXT)).toBeVisible();
    await inspectScreen(`${name}-long`);
  });
}
