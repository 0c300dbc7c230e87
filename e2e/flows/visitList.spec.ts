import {
  getButton,
  getRadio,
  getText,
  openTab,
  signIn,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import { goOffline } from '../support/network.ts';
import {
  createCourierVisit,
  createMissedVisit,
  createRepeatedVisits,
  fillPicker,
  getVisitRows,
  scrollUntilVisible,
} from '../support/visits.ts';

test.describe("with yesterday's meeting and today's delivery", () => {
  test.beforeEach(async ({ page, server, hrApi }) => {
    await createMissedVisit(server, hrApi);
    await createCourierVisit(hrApi);
    await signIn(page, 'hr');
    await openTab(page, 'Visits');
  });

  test('Acceptance check 6: Purpose filter', async ({ page }) => {
    await expect(getVisitRows(page)).toHaveCount(2);

    await getButton(page, 'Purpose: Any purpose').click();
    await getRadio(page, 'Delivery').click();

    await expect(getVisitRows(page)).toHaveText([/Chen Wei/]);
  });

  test('groups visits by day', async ({ page }) => {
    await expect(page.getByRole('heading')).toHaveText([
      'Visits',
      'Today',
      'Yesterday',
    ]);
  });

  test('filters by date range', async ({ page }) => {
    await getButton(page, 'Any date').click();
    await fillPicker(page, 'To', '2027-01-07');
    await getButton(page, 'Apply').click();

    await expect(getVisitRows(page)).toHaveText([/Meera Iyer/]);
  });

  test('clears combined filters that match nothing', async ({ page }) => {
    await getRadio(page, 'Today').click();
    await getButton(page, 'Purpose: Any purpose').click();
    await getRadio(page, 'Meeting').click();

    await getButton(page, 'Clear filters').click();

    await expect(getVisitRows(page)).toHaveCount(2);
  });
});

test('matches free-text purposes with the filter Other', async ({
  page,
  hrApi,
}) => {
  await hrApi.createVisit();
  await createCourierVisit(hrApi, { purpose: 'Fire inspection' });
  await signIn(page, 'hr');
  await openTab(page, 'Visits');

  await getButton(page, 'Purpose: Any purpose').click();
  await getRadio(page, 'Other').click();

  await expect(getVisitRows(page)).toHaveText([/Chen Wei/]);
});

test('updates the Inside list without a refresh', async ({ page, hrApi }) => {
  await signIn(page, 'hr');
  await getButton(page, 'Inside now: 0').click();
  const emptyMessage = getText(page, 'No visitors are inside right now');
  await expect(emptyMessage).toBeVisible();

  const visit = await hrApi.createVisit();
  await expect(getVisitRows(page)).toHaveText([/Meera Iyer/]);

  await hrApi.requestJson('POST', `/visits/${visit.id}/clock-out`);
  await expect(emptyMessage).toBeVisible();
});

test('loads older visits while scrolling', async ({ page, hrApi }) => {
  await createCourierVisit(hrApi);
  const visitor = await hrApi.createVisitor();
  await createRepeatedVisits(hrApi, visitor.id);
  await signIn(page, 'hr');
  await openTab(page, 'Visits');

  await scrollUntilVisible(page, getText(page, 'Chen Wei'));

  await expect(getButton(page, /^Chen Wei, /)).toHaveCount(1);
});

test.describe('shortly before 23:59', () => {
  test.use({ startTime: '2027-01-08T22:54:00Z' });

  test('flags a missed clock-out at its deadline without a request', async ({
    page,
    hrApi,
  }) => {
    await hrApi.createVisit();
    await page.clock.install();
    await signIn(page, 'hr');
    await openTab(page, 'Visits');
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
    await goOffline(page);
    await expect(getButton(page, /^Meera Iyer, Inside/)).toBeVisible();

    await page.clock.fastForward('05:00');

    await expect(
      getButton(page, /^Meera Iyer, Missed clock-out/),
    ).toBeVisible();
  });
});

test.describe('in an Auckland office', () => {
  test.use({
    startTime: '2027-01-11T20:30:00Z',
    settings: { OFFICE_TIME_ZONE: 'Pacific/Auckland' },
  });

  test("uses the office's date and time, not the phone's", async ({
    page,
    hrApi,
  }) => {
    const visit = await hrApi.createVisit();
    await signIn(page, 'hr');

    await getButton(page, "Today's visits: 1").click();

    await expect(getButton(page, /^Meera Iyer, Inside, 09:30, /)).toBeVisible();
    expect(visit.dayKey).toBe('2027-01-12');
  });
});
