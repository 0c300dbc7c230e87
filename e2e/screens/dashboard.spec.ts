import type { Schemas } from '../../src/services/api/types.ts';
import { getButton, getInput, getText, signIn } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';
import { createGuestMeeting, getVisitRows } from '../support/visits.ts';

test.describe('in a busy office', () => {
  test.use({ seed: 'office' });

  test('HR Home', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await expect(getText(page, 'Expected today')).toBeVisible();
    await inspectScreen('home');

    await goOffline(page);
    await getVisitRows(page).nth(6).scrollIntoViewIfNeeded();
    await inspectScreen('home-offline');
  });
});

test('HR Home in a new office', async ({ page, hrApi, inspectScreen }) => {
  const users = await hrApi.requestJson<Schemas['UserPage']>('GET', '/users');
  for (const { id } of users.items.filter(user => user.role === 'employee')) {
    await hrApi.requestJson('PATCH', `/users/${id}`, { active: false });
  }
  await stallRequests(page, '/dashboard');
  await signIn(page, 'hr');
  await inspectScreen('home-loading');

  await failRequests(page, '/dashboard');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen('home-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await expect(
    getButton(page, /^Add (a meeting room|your colleagues)/),
  ).toHaveCount(2);
  await inspectScreen('home-empty');
});

test('Expected today', async ({ page, hrApi, inspectScreen }) => {
  await createGuestMeeting(
    hrApi,
    Array.from({ length: 100 }, (_, index) => `Workshop guest ${index + 1}`),
  );
  await signIn(page, 'hr');
  await getButton(page, 'See all 100').click();
  await expect(getButton(page, /, Expected, /).nth(5)).toBeVisible();
  await inspectScreen('expected-guests');

  await getInput(page, 'Guest, company or host').fill('Zoe');
  await expect(getButton(page, 'Clear search')).toBeVisible();
  await inspectScreen('expected-guests-no-match');
});
