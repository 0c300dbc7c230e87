import { getButton, getText, signIn } from '../support/actions.ts';
import { expect, test as base } from '../support/fixtures.ts';
import { TestServer } from '../support/TestServer.ts';

// The phone uses a second server instance, while the API fixtures write through the first.
const test = base.extend({
  baseURL: async ({ server, startTime }, provide) => {
    const secondInstance = new TestServer();
    await secondInstance.startServer({
      seed: 'none',
      startTime,
      settings: { DATABASE_URL: server.databaseUrl },
    });
    await provide(secondInstance.previewUrl);
    await secondInstance.stopServer();
  },
});

test('shows a check-in and its clock-out made on another instance', async ({
  page,
  hrApi,
}) => {
  await signIn(page, 'hr');
  await expect(getText(page, /^No visits yet/)).toBeVisible();

  const visit = await hrApi.createVisit();
  await expect(getButton(page, /^Meera Iyer, Inside/)).toBeVisible();

  await hrApi.requestJson('POST', `/visits/${visit.id}/clock-out`);
  await expect(getButton(page, /^Meera Iyer, Left/)).toBeVisible();
});

test('shows a booking and its cancellation made on another instance', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  const room = await hrApi.createRoom();
  await signIn(page, 'employee');

  const booking = await hrApi.createBooking(room.id, {
    memberIds: [employeeApi.session.user.id],
  });
  await expect(getText(page, 'Design review')).toBeVisible();

  await hrApi.requestJson('POST', `/bookings/${booking.id}/cancel`);
  await expect(getText(page, 'Design review')).toBeHidden();
});
