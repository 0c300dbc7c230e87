import type { Locator } from '@playwright/test';
import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getText,
  getToast,
  signIn,
} from '../support/actions.ts';
import {
  fillCheckInForm,
  getSignaturePad,
  SAMPLE_VISITOR,
  startCheckIn,
  takeIdPhoto,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';
import { createGuestMeeting, openNewestVisitor } from '../support/visits.ts';

const LONG_TEXT = 'Wolfeschlegelsteinhausen Bergerdorff '
  .repeat(6)
  .slice(0, 200);

function scrollToCenter(target: Locator) {
  return target.evaluate(element =>
    element.scrollIntoView({ block: 'center' }),
  );
}

test('New Check-in for a first visit', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  await hrApi.requestJson('PUT', '/visitor-notice', {
    text: 'Please wear your badge and stay with your host. We keep your details for safety and security.',
  });
  await startCheckIn(page);
  await expect(getSignaturePad(page)).toBeVisible();
  await inspectScreen('check-in-empty');

  await getInput(page, 'Email').fill('meera@northwind');
  await getButton(page, 'Check in').click();
  await inspectScreen('check-in-invalid');
  await scrollToCenter(getSignaturePad(page));
  await inspectScreen('check-in-invalid-signature');

  await getButton(page, /^Host:/).click();
  await expect(getSheet(page)).toContainText('Daniel Okafor');
  await inspectScreen('check-in-host-picker');
  await getButton(page, 'Close').click();
  await getButton(page, /^ID type:/).click();
  await inspectScreen('check-in-id-type');
});

test('New Check-in while submitting', async ({ page, inspectScreen }) => {
  await startCheckIn(page);
  await fillCheckInForm(page);
  await takeIdPhoto(page);
  await inspectScreen('check-in-signed');

  await failRequests(page, '/visits', 'POST');
  await getButton(page, 'Check in').click();
  await expect(getToast(page)).toBeVisible();
  await inspectScreen('check-in-failed');

  await stallRequests(page, '/visits', 'POST');
  await getButton(page, 'Check in').click();
  await inspectScreen('check-in-submitting');
});

test('New Check-in while loading and offline', async ({
  page,
  inspectScreen,
}) => {
  await stallRequests(page, '/{purposes,visitor-notice}');
  await startCheckIn(page);
  await scrollToCenter(getInput(page, 'Department'));
  await inspectScreen('check-in-loading');

  await goOffline(page);
  await inspectScreen('check-in-offline');
});

test('New Check-in with failed reads and a denied camera', async ({
  page,
  inspectScreen,
}) => {
  await page.context().grantPermissions([]);
  await failRequests(page, '/{purposes,visitor-notice,visitors*}');
  await startCheckIn(page);
  await getInput(page, 'Phone').fill(SAMPLE_VISITOR.phone);
  await expect(getButton(page, /^Couldn't check/)).toBeVisible();
  await inspectScreen('check-in-error');

  await getRadio(page, 'Other').click();
  await inspectScreen('check-in-other-purpose');

  await getButton(page, 'Add ID photo (optional)').click();
  await scrollToCenter(getText(page, /^Foyer can't use the camera/));
  await inspectScreen('check-in-camera-denied');
});

test('New Check-in for a returning visitor', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  await hrApi.createVisit();
  await startCheckIn(page);
  await getInput(page, 'Phone').fill('07700 900123');
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen('check-in-offer');

  await getButton(page, 'Use existing visitor').click();
  await expect(getButton(page, /^Already inside/)).toBeVisible();
  await inspectScreen('check-in-returning');

  await getButton(page, 'Edit details').click();
  await inspectScreen('check-in-returning-expanded');
});

test('New Check-in with 200-character values', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  const { phone } = await hrApi.createVisitor();
  await hrApi.createVisitor({
    name: LONG_TEXT,
    company: LONG_TEXT,
    email: `${'reception'.repeat(6)}@northwind.example`,
    allowSharedPhone: true,
  });
  await hrApi.requestJson('POST', '/purposes', { label: LONG_TEXT });
  await startCheckIn(page);
  await getInput(page, 'Phone').fill(phone);
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen('check-in-offer-several');

  await getButton(getSheet(page), /^Wolfe/).click();
  await inspectScreen('check-in-long');
});

test('New Check-in for an expected guest', async ({
  page,
  hrApi,
  inspectScreen,
}) => {
  const booking = await createGuestMeeting(hrApi, ['Hana Sato']);
  await signIn(page, 'hr');
  await getButton(page, /^Hana Sato, Expected/).click();
  await expect(getSignaturePad(page)).toBeVisible();
  await inspectScreen('check-in-guest');

  await fillCheckInForm(page, { name: 'Hana Sato' });
  await hrApi.requestJson('POST', `/bookings/${booking.id}/cancel`);
  await getButton(page, 'Check in').click();
  await expect(getToast(page)).toBeVisible();
  await inspectScreen('check-in-guest-cancelled');
});

test('Edit visitor', async ({ page, hrApi, inspectScreen }) => {
  const { phone } = await hrApi.createVisitor({
    name: 'Tom Berg',
    phone: '+44 20 7946 0000',
  });
  await hrApi.createVisit();
  await signIn(page, 'hr');
  await openNewestVisitor(page);
  await getButton(page, 'Edit visitor').click();
  await inspectScreen('edit-visitor');

  await getInput(page, 'Phone').fill('123');
  await getButton(page, 'Save').click();
  await inspectScreen('edit-visitor-invalid');

  await getInput(page, 'Phone').fill(phone);
  await getButton(page, 'Save').click();
  await expect(getSheet(page)).toBeVisible();
  await inspectScreen('edit-visitor-shared-phone');
});
