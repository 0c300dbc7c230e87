import {
  getButton,
  getRadio,
  getSheet,
  getText,
  getToast,
  signIn,
} from '../support/actions.ts';
import type { ApiClient } from '../support/ApiClient.ts';
import {
  listOwnBookings,
  openSchedule,
  repeatWeekly,
  startBooking,
} from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';

test.use({ startTime: '2027-07-06T07:00:00Z' });

async function listBookedDates(api: ApiClient) {
  return (await listOwnBookings(api)).map(booking => booking.date);
}

test.describe('booking three weeks, with July 13 taken', () => {
  test.beforeEach(async ({ page, hrApi }) => {
    const room = await hrApi.createRoom();
    await hrApi.createBooking(room.id, { date: '2027-07-13' });
    await openSchedule(page);
    await startBooking(page);
    await repeatWeekly(page, '2027-07-20');
    await getButton(page, 'Book room').click();
  });

  test('names the taken date and writes nothing', async ({
    page,
    employeeApi,
  }) => {
    await expect(getSheet(page)).toContainText('Tuesday, 13 July');
    expect(await listBookedDates(employeeApi)).toEqual([]);
  });

  test('books the other dates on Skip', async ({ page, employeeApi }) => {
    await getButton(page, 'Skip and book the rest').click();

    await expect(getToast(page)).toHaveText('Room booked on 2 dates');
    expect(await listBookedDates(employeeApi)).toEqual([
      '2027-07-06',
      '2027-07-20',
    ]);
  });
});

test.describe('cancelling the second of three weeks', () => {
  const cases = [
    { scope: 'Only this one', expectedDates: ['2027-07-06', '2027-07-20'] },
    { scope: 'This and following', expectedDates: ['2027-07-06'] },
  ];
  for (const { scope, expectedDates } of cases) {
    test(`"${scope}" leaves ${expectedDates.join(' and ')}`, async ({
      page,
      hrApi,
      employeeApi,
    }) => {
      await employeeApi.requestJson('POST', '/booking-series', {
        booking: {
          roomId: (await hrApi.createRoom()).id,
          date: '2027-07-06',
          startMin: 600,
          endMin: 660,
          title: 'Sprint planning',
        },
        frequency: 'weekly',
        untilDate: '2027-07-20',
      });
      await signIn(page, 'employee');
      await getButton(page, /repeats weekly$/)
        .first()
        .click();

      await getButton(page, 'Cancel meeting').click();
      await getRadio(page, scope).click();
      await getButton(getSheet(page), /^Cancel meeting/).click();

      await expect(getText(page, 'This meeting was cancelled.')).toBeVisible();
      expect(await listBookedDates(employeeApi)).toEqual(expectedDates);
    });
  }
});
