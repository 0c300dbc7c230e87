import {
  getButton,
  getInput,
  getText,
  openTab,
  signIn,
} from '../support/actions.ts';
import { expect, test } from '../support/fixtures.ts';
import {
  createCourierVisit,
  createGuestMeeting,
  createMissedVisit,
  getVisitRows,
  openNewestVisit,
} from '../support/visits.ts';

test('shows zero counters and the first step in an empty office', async ({
  page,
}) => {
  await signIn(page, 'hr');

  await expect(getButton(page, /: 0$/)).toHaveCount(4);
  await expect(getText(page, 'No visits yet — tap New Check-in')).toBeVisible();
});

test('opens the matching visits from each tile', async ({
  page,
  server,
  hrApi,
}) => {
  await createMissedVisit(server, hrApi);
  const courierVisit = await createCourierVisit(hrApi);
  await hrApi.requestJson('POST', `/visits/${courierVisit.id}/clock-out`);
  await signIn(page, 'hr');
  const expectedRowsByTile = {
    'Inside now: 1': [/Meera Iyer/],
    "Today's visits: 1": [/Chen Wei/],
    'Total visits: 2': [/Chen Wei/, /Meera Iyer/],
  };

  for (const [tileName, expectedRows] of Object.entries(expectedRowsByTile)) {
    await openTab(page, 'Home');
    await getButton(page, tileName).click();

    await expect(getButton(page, 'Export')).toBeVisible();
    await expect(getVisitRows(page)).toHaveText(expectedRows);
  }
});

test("opens everyone's meetings from Meetings today", async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await employeeApi.createBooking((await hrApi.createRoom()).id);
  await signIn(page, 'hr');

  await getButton(page, 'Meetings today: 1').click();

  await expect(getText(page, 'Design review')).toBeVisible();
});

test('opens only the missed clock-outs from their notice', async ({
  page,
  server,
  hrApi,
}) => {
  await createMissedVisit(server, hrApi);
  await createCourierVisit(hrApi);
  await signIn(page, 'hr');

  await getButton(page, '1 missed clock-out').click();

  await expect(getVisitRows(page)).toHaveText([/Meera Iyer/]);
});

test('shows a check-in from elsewhere without a refresh', async ({
  page,
  hrApi,
}) => {
  await signIn(page, 'hr');
  await expect(getButton(page, 'Inside now: 0')).toBeVisible();

  await hrApi.createVisit();

  await expect(getButton(page, 'Inside now: 1')).toBeVisible();
  await expect(getButton(page, /^Meera Iyer, Inside/)).toBeVisible();
});

test('shows a clock-out on a second phone without a refresh', async ({
  page,
  hrApi,
  openSecondPhone,
}) => {
  await hrApi.createVisit();
  const secondPhone = await openSecondPhone('hr');
  await expect(getButton(secondPhone, 'Inside now: 1')).toBeVisible();
  await signIn(page, 'hr');
  await openNewestVisit(page);

  await getButton(page, 'Clock out').click();

  await expect(getButton(secondPhone, 'Inside now: 0')).toBeVisible();
  await expect(getButton(secondPhone, /^Meera Iyer, Left/)).toBeVisible();
});

test('opens the room form from the setup card', async ({ page }) => {
  await signIn(page, 'hr');

  await getButton(page, /^Add a meeting room/).click();

  await expect(getButton(page, 'Add room')).toBeVisible();
});

test('removes the setup card once the office has a room', async ({
  page,
  hrApi,
}) => {
  await signIn(page, 'hr');
  await expect(getText(page, 'Set up your office')).toBeVisible();

  await hrApi.createRoom();

  await expect(getText(page, 'Set up your office')).toBeHidden();
});

test("starts an expected guest's check-in with one tap", async ({
  page,
  hrApi,
}) => {
  await createGuestMeeting(hrApi, ['Hana Sato']);
  await signIn(page, 'hr');

  await getButton(
    page,
    'Hana Sato, Expected, 14:00, 15:00, Boardroom · to see Sara Lind',
  ).click();

  await expect(getInput(page, 'Name')).toHaveValue('Hana Sato');
});

test('hides Expected today when the only meeting is cancelled', async ({
  page,
  hrApi,
}) => {
  const booking = await createGuestMeeting(hrApi, ['Hana Sato']);
  await signIn(page, 'hr');
  await expect(getText(page, 'Expected today')).toBeVisible();

  await hrApi.requestJson('POST', `/bookings/${booking.id}/cancel`, {});

  await expect(getText(page, 'Expected today')).toBeHidden();
});

test('finds one of 100 expected guests by name', async ({ page, hrApi }) => {
  const otherNames = Array.from({ length: 99 }, (_, index) => `Guest ${index}`);
  await createGuestMeeting(hrApi, [...otherNames, 'Zoë Müller']);
  await signIn(page, 'hr');

  await getButton(page, 'See all 100').click();
  await getInput(page, 'Guest, company or host').fill('zoe');

  await expect(getButton(page, /, Expected, /)).toHaveText([/Zoë Müller/]);
});
