import {
  getButton,
  getInput,
  getSheet,
  getText,
  signIn,
} from '../support/actions.ts';
import { checkInNewVisitor } from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests } from '../support/network.ts';
import { createGuestMeeting, openNewestVisit } from '../support/visits.ts';

test('saves edited notes', async ({ page, hrApi }) => {
  await hrApi.createVisit({ notes: 'Laptop' });
  await signIn(page, 'hr');
  await openNewestVisit(page);

  await getButton(page, 'Edit notes: Laptop').click();
  await getInput(page, 'Notes').fill('Parking bay 4');
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit notes: Parking bay 4')).toBeVisible();
});

test('keeps typed notes when the visit changes elsewhere', async ({
  page,
  hrApi,
}) => {
  const visit = await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisit(page);
  await getButton(page, 'Add a note').click();
  await getInput(page, 'Notes').fill('Parking bay 4');

  await hrApi.requestJson('POST', `/visits/${visit.id}/clock-out`);

  await expect(page.getByText(/^Left · /)).toBeAttached();
  await expect(getInput(page, 'Notes')).toHaveValue('Parking bay 4');
});

test('enlarges the signature on a tap', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisit(page);

  await getButton(page, 'Signature, tap to enlarge').click();

  await expect(
    getSheet(page).getByRole('img', { name: 'Signature' }),
  ).toBeVisible();
});

test('reloads a failed signature on a tap', async ({ page, hrApi }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await failRequests(page, '/files/*');
  await openNewestVisit(page);
  await expect(getButton(page, /Tap to retry/)).toBeVisible();
  await page.unrouteAll();

  await getButton(page, /Tap to retry/).click();

  await expect(getButton(page, 'Signature, tap to enlarge')).toBeVisible();
});

test('opens the dialer and the mail app from the contact rows', async ({
  page,
  hrApi,
}) => {
  const visitor = await hrApi.createVisitor({
    email: 'meera@northwind.example',
  });
  await hrApi.createVisit({ visitorId: visitor.id });
  await signIn(page, 'hr');
  await openNewestVisit(page);
  const openedUrls: string[] = [];
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  devTools.on('Page.windowOpen', ({ url }) => openedUrls.push(url));
  devTools.on('Page.frameRequestedNavigation', ({ url }) =>
    openedUrls.push(url),
  );

  await getButton(page, /^Email: /).click();
  await getButton(page, /^Phone: /).click();

  await expect
    .poll(() => openedUrls)
    .toEqual(['mailto:meera@northwind.example', 'tel:+447700900123']);
});

test('shows the notice that was signed, not its later version', async ({
  page,
  hrApi,
}) => {
  const notice = await hrApi.requestJson<{ id: string }>(
    'PUT',
    '/visitor-notice',
    { text: 'Wear your badge.' },
  );
  await hrApi.createVisit({ noticeId: notice.id });
  await hrApi.requestJson('PUT', '/visitor-notice', { text: 'No photos.' });
  await signIn(page, 'hr');

  await openNewestVisit(page);

  await expect(getText(page, 'Wear your badge.')).toBeVisible();
});

test("opens the meeting of a guest's visit", async ({ page, hrApi }) => {
  const booking = await createGuestMeeting(hrApi, ['Meera Iyer']);
  await hrApi.createVisit({ guestId: booking.guests[0]?.id });
  await signIn(page, 'hr');
  await openNewestVisit(page);

  await getButton(page, 'Meeting: Design review').click();

  await expect(getText(page, /^Arrived/)).toBeVisible();
});

test('opens an empty form for the next visitor after a check-in', async ({
  page,
}) => {
  await signIn(page, 'hr');
  await checkInNewVisitor(page);

  await getButton(page, 'Next visitor').click();

  await expect(getInput(page, 'Phone')).toHaveValue('');
});
