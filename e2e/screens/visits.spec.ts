import {
  getButton,
  getInput,
  getRadio,
  getText,
  openTab,
  signIn,
} from '../support/actions.ts';
import {
  fillCheckInForm,
  openNewCheckIn,
  submitCheckIn,
  takeIdPhoto,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';
import {
  getVisitRows,
  openNewestVisit,
  saveClockOutTime,
} from '../support/visits.ts';

test.describe('in a busy office', () => {
  test.use({ seed: 'office' });

  test('Visits', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await openTab(page, 'Visits');
    await expect(
      page.getByRole('heading', { name: 'Today', exact: true }),
    ).toBeVisible();
    await inspectScreen('visits');

    await openTab(page, 'Home');
    await getButton(page, '1 missed clock-out').click();
    await getButton(page, 'Any date').click();
    await inspectScreen('visits-date-range');

    await getButton(page, 'Apply').click();
    await getButton(page, 'Purpose: Any purpose').click();
    await inspectScreen('visits-purpose');

    await getRadio(page, 'Interview').click();
    await expect(getButton(page, 'Clear filters')).toBeVisible();
    await inspectScreen('visits-no-match');
  });

  test('Visit Detail', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await openNewestVisit(page);
    await expect(getButton(page, /^Signature, /)).toBeVisible();
    await inspectScreen('visit-detail');

    await getButton(page, /^Signature, /).click();
    await inspectScreen('visit-detail-signature');

    await getButton(page, 'Close').click();
    await getButton(page, /^Edit notes: /).click();
    await expect(getInput(page, 'Notes')).toBeVisible();
    await inspectScreen('visit-detail-notes');

    await getButton(page, 'Close').click();
    await stallRequests(page, '/visits/*/clock-out', 'POST');
    await getButton(page, 'Clock out').click();
    await inspectScreen('visit-detail-submitting');
  });

  test('Edit clock-out', async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await getButton(page, /, Missed clock-out, /).click();
    await expect(getButton(page, /^Signature, /)).toBeVisible();
    await inspectScreen('visit-detail-missed');

    await getButton(page, 'Edit clock-out').click();
    await inspectScreen('visit-edit-clock-out');

    await saveClockOutTime(page, '09:00');
    await expect(page.getByRole('alert')).toBeVisible();
    await inspectScreen('visit-edit-clock-out-invalid');

    await saveClockOutTime(page, '17:40');
    await expect(getText(page, /^Edited by/)).toBeVisible();
    await inspectScreen('visit-detail-edited');
  });
});

test('Visits without data', async ({ page, inspectScreen }) => {
  await signIn(page, 'hr');
  await openTab(page, 'Visits');
  await expect(getButton(page, 'Check in a visitor')).toBeVisible();
  await inspectScreen('visits-empty');

  await stallRequests(page, '/visits*');
  await getRadio(page, 'Today').click();
  await inspectScreen('visits-loading');

  await failRequests(page, '/visits*');
  await getRadio(page, 'Inside').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen('visits-error');

  await goOffline(page);
  await inspectScreen('visits-offline');
});

test('Visit Detail after a check-in', async ({ page, inspectScreen }) => {
  await signIn(page, 'hr');
  await openNewCheckIn(page);
  await fillCheckInForm(page);
  await takeIdPhoto(page);
  await submitCheckIn(page);
  await expect(getText(page, 'Check-in complete')).toBeVisible();
  await expect(getButton(page, /tap to enlarge$/)).toHaveCount(2);
  await inspectScreen('visit-detail-new');

  await getButton(page, /^ID photo, /).click();
  await inspectScreen('visit-detail-id-photo');
});

test('Visit Detail without data', async ({ page, hrApi, inspectScreen }) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await failRequests(page, '/visits/*');
  await getVisitRows(page).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen('visit-detail-error');

  await stallRequests(page, '/visits/*');
  await getButton(page, 'Retry').click();
  await inspectScreen('visit-detail-loading');
});

test('Visit Detail without its signature', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await failRequests(page, '/files/*');
  await openNewestVisit(page);
  await expect(getButton(page, /Tap to retry/)).toBeVisible();
  await inspectScreen('visit-detail-image-error');

  await stallRequests(page, '/files/*');
  await getButton(page, /Tap to retry/).click();
  await inspectScreen('visit-detail-image-loading');

  await goOffline(page);
  await inspectScreen('visit-detail-offline');
});

test('200-character values', async ({ page, hrApi, inspectScreen }) => {
  const longText = 'Wolfeschlegelsteinhausen '.repeat(8);
  const visitor = await hrApi.createVisitor({
    name: longText,
    company: longText,
    email: `${'w'.repeat(60)}@northwind.example`,
  });
  await hrApi.createVisit({
    visitorId: visitor.id,
    purpose: longText,
    department: longText,
    notes: longText,
    partySize: 50,
  });
  await signIn(page, 'hr');
  await openTab(page, 'Visits');
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await inspectScreen('visits-long');

  await openNewestVisit(page);
  await inspectScreen('visit-detail-long');

  await getButton(page, /^Visitor profile: /).click();
  await expect(getButton(page, 'Anonymize visitor')).toBeVisible();
  await inspectScreen('visitor-profile-long');
});
