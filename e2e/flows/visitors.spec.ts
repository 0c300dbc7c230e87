import { getButton, getInput, getText, signIn } from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createCourierVisit,
  createRepeatedVisits,
  getDetail,
  openNewestVisitor,
  scrollUntilVisible,
} from '../support/visits.ts';

const VISITOR_ROW_NAME = /\+44 7700/;

test('lists recent visitors before anything is typed', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisit();
  await createCourierVisit(hrApi);
  await signIn(page, 'hr');

  await getButton(page, 'Search').click();

  await expect(getButton(page, VISITOR_ROW_NAME)).toHaveText([
    /Chen Wei/,
    /Meera Iyer/,
  ]);
});

test('finds INÉS DÍAZ by "diaz"', async ({ page, hrApi }) => {
  await hrApi.createVisitor({ name: 'INÉS DÍAZ' });
  await createCourierVisit(hrApi);
  await signIn(page, 'hr');
  await getButton(page, 'Search').click();

  await getInput(page, 'Name, phone or company').fill('diaz');

  await expect(getButton(page, VISITOR_ROW_NAME)).toHaveText([/INÉS DÍAZ/]);
});

test('opens the profile from a search result', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await getButton(page, 'Search').click();

  await getButton(page, VISITOR_ROW_NAME).click();

  await expect(getDetail(page, 'Passport: ••••4821')).toBeVisible();
  await expect(getText(page, '1 visit')).toBeVisible();
});

test("loads a visitor's older visits while scrolling", async ({
  page,
  hrApi,
}) => {
  const oldestVisit = await hrApi.createVisit({ purpose: 'Interview' });
  await createRepeatedVisits(hrApi, oldestVisit.visitorId);
  await signIn(page, 'hr');
  await openNewestVisitor(page);

  await scrollUntilVisible(page, getText(page, 'Interview'));

  await expect(getButton(page, /^Interview, /)).toHaveCount(1);
});
