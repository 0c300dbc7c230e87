import {
  getButton,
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

test("lets HR cancel someone else's meeting from Everyone", async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await employeeApi.createBooking((await hrApi.createRoom()).id);
  await signIn(page, 'hr');
  await openTab(page, 'Meetings');
  await getRadio(page, 'Everyone').click();
  await getMeetingCard(page, 'Design review').click();

  await getButton(page, 'Cancel meeting').click();
  await getButton(getSheet(page), 'Cancel meeting').click();

  await expect(getText(page, 'This meeting was cancelled.')).toBeVisible();
  await expect(getButton(page, 'Edit meeting')).toBeHidden();
});

test('offers a member no way to change the meeting', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await hrApi.createBooking((await hrApi.createRoom()).id, {
    memberIds: [employeeApi.session.user.id],
  });

  await openOwnMeeting(page, 'Design review');

  await expect(getText(page, 'Organizer')).toBeVisible();
  await expect(getButton(page, /^(Edit|Move|Cancel)/)).toHaveCount(0);
});

test("shows only the room, time and organizer of someone else's private meeting", async ({
  page,
  hrApi,
}) => {
  await hrApi.createBooking((await hrApi.createRoom()).id, { private: true });
  await openSchedule(page);

  await getSlots(page, 'Boardroom', '14:00').click();

  await expect(getText(page, 'Private meeting')).toBeVisible();
  await expect(getText(page, 'Sara Lind')).toBeVisible();
  await expect(getText(page, 'Design review')).toBeHidden();
});

test('shows a guest as Arrived when HR checks them in', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const booking = await employeeApi.createBooking(
    (await hrApi.createRoom()).id,
    { guests: [{ name: 'Meera Iyer' }] },
  );
  await openOwnMeeting(page, 'Design review');
  await expect(getText(page, 'Guest')).toBeVisible();

  await hrApi.createVisit({ guestId: booking.guests[0]?.id });

  await expect(getText(page, 'Arrived')).toBeVisible();
});

test.describe('at 14:50', () => {
  test.use({ startTime: '2027-01-08T13:50:00Z' });

  test('frees the later slots of a meeting that is ended early', async ({
    page,
    hrApi,
    employeeApi,
  }) => {
    await employeeApi.createBooking((await hrApi.createRoom()).id, {
      startMin: 840,
      endMin: 1020,
    });
    await openSchedule(page);
    await getSlots(page, 'Boardroom', '15:00').click();

    await getButton(page, 'End now').click();
    await getButton(page, 'End meeting').click();

    await expect(getText(page, 'Past')).toBeVisible();
    await getButton(page, 'Back').click();
    await expect(getSlots(page, 'Boardroom', '1[456]:00')).toHaveText([
      /Past/,
      /Free/,
      /Free/,
    ]);
  });
});
