import { getButton, getInput, getText, signIn } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';
import { getDetail, openNewestVisitor } from '../support/visits.ts';

const SEARCH_LABEL = 'Name, phone or company';

test.describe('in a busy office', () => {
  test.use({ seed: 'office' });

  test('Visitor Search', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await getButton(page, 'Search').click();
    await expect(getText(page, 'Recent visitors')).toBeVisible();
    await inspectScreen('visitor-search');

    await getInput(page, SEARCH_LABEL).fill('Zoe');
    await expect(getButton(page, 'Clear search')).toBeVisible();
    await inspectScreen('visitor-search-no-match');

    await goOffline(page);
    await getInput(page, SEARCH_LABEL).fill('Meera');
    await expect(
      getText(page, /^This screen needs a connection/),
    ).toBeVisible();
    await inspectScreen('visitor-search-offline');
  });

  test('Visitor Profile', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await openNewestVisitor(page);
    await inspectScreen('visitor-profile');

    await getButton(page, 'Anonymize visitor').click();
    await inspectScreen('visitor-anonymize');

    await getButton(page, 'Anonymize').click();
    await expect(getText(page, /^Anonymized by/)).toBeVisible();
    await inspectScreen('visitor-profile-anonymized');

    await getButton(page, 'Back').click();
    await expect(getDetail(page, /^Host: /)).toBeVisible();
    await inspectScreen('visit-detail-anonymized');
  });
});

test('Visitor Search and Profile without data', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  await signIn(page, 'hr');
  await getButton(page, 'Search').click();
  await expect(getButton(page, 'Check in a visitor')).toBeVisible();
  await inspectScreen('visitor-search-empty');

  await hrApi.createVisitor();
  await failRequests(page, '/visitors/*');
  await getButton(page, /^Meera Iyer/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen('visitor-profile-error');

  await stallRequests(page, '/visitors/*');
  await getButton(page, 'Retry').click();
  await inspectScreen('visitor-profile-loading');
});

test('Visitor Profile without visits', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  await hrApi.createVisitor();
  await signIn(page, 'hr');
  await getButton(page, 'Search').click();
  await getButton(page, /^Meera Iyer/).click();
  await expect(getButton(page, 'Anonymize visitor')).toBeVisible();
  await inspectScreen('visitor-profile-empty');
});
