import type { Page } from '@playwright/test';
import type { Booking, Schemas } from '../../src/services/api/types.ts';
import {
  getButton,
  getInput,
  getText,
  getToast,
  openTab,
  signIn,
} from '../support/actions.ts';
import type { ApiClient } from '../support/ApiClient.ts';
import {
  drawSignature,
  fillIdentity,
  listVisitors,
  listVisits,
  submitCheckIn,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';

const GUEST_ROW_NAME = /^Hana Sato, Expected/;

async function inviteGuest(
  hrApi: ApiClient,
  employeeApi: ApiClient,
  fields: Partial<Schemas['GuestInput']>,
) {
  const room = await hrApi.createRoom();
  return employeeApi.createBooking(room.id, {
    guests: [{ name: 'Hana Sato', ...fields }],
  });
}

/** Takes two taps from HR Home, and draws the signature. */
async function signAsReturningGuest(page: Page) {
  await getButton(page, GUEST_ROW_NAME).click();
  await getButton(page, 'Use existing visitor').click();
  await drawSignature(page);
}

/** Collects the text of every response that the app receives, the event stream included. */
async function recordResponses(page: Page): Promise<string[]> {
  const responseTexts: string[] = [];
  await page.exposeFunction('recordResponse', (text: string) =>
    responseTexts.push(text),
  );
  await page.addInitScript(`
    window.XMLHttpRequest = class extends XMLHttpRequest {
      constructor() {
        super();
        this.addEventListener('progress', () => recordResponse(this.responseText));
      }
    };
  `);
  return responseTexts;
}

test('shows the employee that their guest has arrived, and no visitor or visit data', async ({
  page,
  hrApi,
  openSecondPhone,
}) => {
  await hrApi.createRoom();
  const responseTexts = await recordResponses(page);
  await signIn(page, 'employee');
  await openTab(page, 'Rooms');
  await getButton(page, 'Boardroom, 14:00 – 15:00, Free').click();
  await getInput(page, 'Title').fill('Contract review');
  await getButton(page, 'Add guest').click();
  await getInput(page, 'Name').fill('Hana Sato');
  await getButton(page, 'Done').click();
  await getButton(page, 'Book room').click();
  await getButton(page, 'Boardroom, 14:00 – 15:00, Booked').click();
  await expect(getText(page, 'Organizer')).toBeVisible();

  const hrPage = await openSecondPhone('hr');
  await getButton(hrPage, GUEST_ROW_NAME).click();
  await getInput(hrPage, 'Phone').fill('+44 7700 900777');
  await fillIdentity(hrPage, 'TK5550199');
  await getInput(hrPage, 'Notes').fill('Needs an escort');
  await drawSignature(hrPage);
  await submitCheckIn(hrPage);

  await expect(getText(page, 'Arrived')).toBeVisible();
  const [visit] = await listVisits(hrApi);
  const receivedText = responseTexts.join('\n');
  expect(receivedText).toContain('"topic":"bookings"');
  expect(receivedText).toContain('arrivedAt');
  for (const privateText of [
    visit?.id,
    visit?.visitorId,
    visit?.signaturePath,
    '7700 900777',
    '••••',
    'Needs an escort',
    '"topic":"visit',
  ]) {
    expect(receivedText).not.toContain(privateText);
  }
});

for (const [field, value] of [
  ['phone', '07700 900123'],
  ['email', 'hana@kiso.example'],
] as const) {
  test(`checks in a returning guest matched by ${field} with 3 taps and a signature`, async ({
    page,
    hrApi,
    employeeApi,
  }) => {
    const visitor = await hrApi.createVisitor({
      name: 'Hana Sato',
      email: 'hana@kiso.example',
    });
    const earlierVisit = await hrApi.createVisit({
      visitorId: visitor.id,
      purpose: 'Interview',
    });
    await hrApi.requestJson('POST', `/visits/${earlierVisit.id}/clock-out`);
    await inviteGuest(hrApi, employeeApi, { [field]: value });
    await signIn(page, 'hr');

    await signAsReturningGuest(page);
    await submitCheckIn(page);

    const [visit] = await listVisits(hrApi);
    expect(visit).toMatchObject({
      visitorId: visitor.id,
      purpose: 'Meeting',
      hostName: 'Daniel Okafor',
      department: 'Engineering',
    });
    await expect(getButton(page, /^Meeting: Design review/)).toBeVisible();
  });
}

test.describe('a guest who is no longer expected', () => {
  let booking: Booking;

  test.beforeEach(async ({ page, hrApi, employeeApi }) => {
    const { phone } = await hrApi.createVisitor({ name: 'Hana Sato' });
    booking = await inviteGuest(hrApi, employeeApi, { phone });
    await signIn(page, 'hr');
    await signAsReturningGuest(page);
  });

  test('can be checked in after the meeting is cancelled', async ({
    page,
    hrApi,
  }) => {
    await hrApi.requestJson('POST', `/bookings/${booking.id}/cancel`);

    await getButton(page, 'Check in').click();
    await expect(getToast(page)).toContainText('no longer expected');
    await submitCheckIn(page);

    expect(await listVisits(hrApi)).toMatchObject([
      { visitorName: 'Hana Sato' },
    ]);
  });

  test('gets no second visit after another desk has checked them in', async ({
    page,
    hrApi,
  }) => {
    const [visitor] = await listVisitors(hrApi);
    await hrApi.createVisit({
      visitorId: visitor?.id,
      guestId: booking.guests[0]?.id,
    });

    await getButton(page, 'Check in').click();

    await expect(getToast(page)).toContainText('already been checked in');
    expect(await listVisits(hrApi)).toHaveLength(1);
  });
});
