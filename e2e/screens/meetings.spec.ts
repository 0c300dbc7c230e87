import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getText,
  openTab,
  signIn,
} from '../support/actions.ts';
import {
  getMeetingCard,
  getSlots,
  openOwnMeeting,
  openSchedule,
} from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests, goOffline, stallRequests } from '../support/network.ts';

test.describe('in the sample office', () => {
  test.use({ seed: 'office' });

  test('my meetings and an ongoing one', async ({ page, inspectScreen }) => {
    await signIn(page, 'employee');
    await expect(getText(page, 'Later today')).toBeVisible();
    await inspectScreen('meetings');

    await getMeetingCard(page, 'Northwind kickoff').click();
    await getButton(page, 'End now').click();
    await inspectScreen('meeting-end-sheet');

    await getButton(page, 'Keep going').click();
    await goOffline(page);
    await inspectScreen('meeting-offline');
  });

  test("everyone's meetings", async ({ page, inspectScreen }) => {
    await signIn(page, 'hr');
    await openTab(page, 'Meetings');
    await expect(getText(page, 'Later today')).toBeVisible();
    await inspectScreen('meetings-hr');

    await getRadio(page, 'Everyone').click();
    await expect(getMeetingCard(page, 'Design review')).toBeVisible();
    await inspectScreen('meetings-everyone');

    await getMeetingCard(page, 'Design review').click();
    await expect(getText(page, 'Organizer')).toBeVisible();
    await inspectScreen('meeting');
  });

  test('moving a meeting', async ({ page, inspectScreen }) => {
    await openOwnMeeting(page, 'Sprint planning');
    await getButton(page, 'Move').click();
    const slot = getSlots(getSheet(page), 'Boardroom', '12:00');
    await expect(slot).toBeVisible();
    await inspectScreen('meeting-move-sheet');

    await slot.click();
    await expect(getInput(page, 'Title')).toBeVisible();
    await inspectScreen('meeting-move-form');
  });

  test('cancelling a meeting', async ({ page, inspectScreen }) => {
    await openOwnMeeting(page, 'Sprint planning');
    await getButton(page, 'Cancel meeting').click();
    await inspectScreen('meeting-cancel-sheet');

    await getButton(getSheet(page), 'Cancel meeting').click();
    await expect(getText(page, 'Cancelled')).toBeVisible();
    await inspectScreen('meeting-cancelled');
  });

  test("someone else's private meeting", async ({ page, inspectScreen }) => {
    await openSchedule(page);
    await getSlots(page, 'Studio', '11:30').click();
    await expect(getText(page, 'Private meeting')).toBeVisible();
    await inspectScreen('meeting-redacted');

    await getButton(page, 'Back').click();
    await stallRequests(page, '/bookings/*');
    await getSlots(page, 'Studio', '10:45').click();
    await expect(page.getByRole('progressbar')).toBeVisible();
    await inspectScreen('meeting-loading');
  });
});

test('my meetings without data', async ({ page, inspectScreen }) => {
  await failRequests(page, '/bookings/mine*');
  await signIn(page, 'employee');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await inspectScreen('meetings-error');

  await stallRequests(page, '/bookings/mine*');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await inspectScreen('meetings-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(getText(page, 'You have no upcoming meetings.')).toBeVisible();
  await inspectScreen('meetings-empty');
});

test.describe('on a phone with a 12-hour clock in another time zone', () => {
  test.use({ locale: 'en-US', timezoneId: 'America/Los_Angeles' });

  test('200-character values', async ({
    page,
    hrApi,
    employeeApi,
    inspectScreen,
  }) => {
    const longText = 'Quarterly international planning '
      .repeat(7)
      .slice(0, 200);
    const room = await hrApi.createRoom({ name: longText, capacity: 500 });
    const { guests } = await employeeApi.createBooking(room.id, {
      startMin: 720,
      endMin: 780,
      title: longText,
      private: true,
      guests: [{ name: longText, company: longText }],
    });
    await employeeApi.createBooking(room.id, { title: longText });
    await hrApi.createVisit({ guestId: guests[0]?.id });
    await signIn(page, 'employee');
    await expect(getText(page, '1 guest has arrived')).toBeVisible();
    await inspectScreen('meetings-long');

    await openTab(page, 'Rooms');
    const slot = getSlots(page, longText, '12:00');
    await expect(slot).toBeVisible();
    await inspectScreen('schedule-long');

    await slot.click();
    await expect(getText(page, 'Arrived')).toBeVisible();
    await inspectScreen('meeting-long');

    await getButton(page, 'Edit meeting').click();
    await expect(getText(page, '1 of 499')).toBeVisible();
    await inspectScreen('meeting-edit-long');
  });
});
