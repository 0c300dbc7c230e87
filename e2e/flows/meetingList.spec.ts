import { getButton, getRadio, signIn } from '../support/actions.ts';
import { getMeetingCard, getSlots } from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';

test('opens the schedule from My Meetings', async ({ page, hrApi }) => {
  await hrApi.createRoom();
  await signIn(page, 'employee');

  await getButton(page, 'Rooms schedule').click();

  await expect(getSlots(page, 'Boardroom', '12:00')).toBeVisible();
});

test("shows HR everyone's meetings of the selected day", async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const room = await hrApi.createRoom();
  await employeeApi.createBooking(room.id, { title: 'Design review' });
  await employeeApi.createBooking(room.id, {
    title: 'Sprint planning',
    date: '2027-01-11',
  });
  await signIn(page, 'hr');
  await getButton(page, 'Meetings today: 1').click();
  await expect(getMeetingCard(page, 'Design review')).toBeVisible();

  await getRadio(page, 'Monday, 11 January').click();

  await expect(getMeetingCard(page, 'Sprint planning')).toBeVisible();
  await expect(getMeetingCard(page, 'Design review')).toBeHidden();
});
