import {
  getButton,
  getInput,
  getRadio,
  openTab,
  signIn,
} from '../support/actions.ts';
import { getMeetingCard, submitBooking } from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';

test('suggests the earliest time, smallest sufficient room first', async ({
  page,
  hrApi,
}) => {
  await hrApi.createRoom({ name: 'Booth', capacity: 2 });
  await hrApi.createRoom({ name: 'Boardroom', capacity: 12 });
  await hrApi.createRoom({ name: 'Huddle', capacity: 4 });
  await signIn(page, 'employee');

  await getButton(page, 'Book a room').click();
  await getButton(page, /^Increase People/).click();
  await getRadio(page, '2 h').click();

  // The document order of recycled rows is not their visual order.
  const listTopLabels = () =>
    getButton(page, /, Free/).evaluateAll(rows =>
      rows
        .sort(
          (first, second) =>
            first.getBoundingClientRect().y - second.getBoundingClientRect().y,
        )
        .slice(0, 2)
        .map(row => row.ariaLabel),
    );
  await expect
    .poll(listTopLabels)
    .toEqual([
      'Huddle, Free now, 11:00, 14:00, Today · 4 seats',
      'Boardroom, Free now, 11:00, 14:00, Today · 12 seats',
    ]);
});

test('lets HR book a suggestion from Meetings', async ({ page, hrApi }) => {
  await hrApi.createRoom();
  await signIn(page, 'hr');
  await openTab(page, 'Meetings');

  await getButton(page, 'Book a room').click();
  await getButton(page, /^Boardroom, Free, 12:00, 13:00, Today/).click();
  await getInput(page, 'Title').fill('Release check');
  await submitBooking(page);

  await expect(getMeetingCard(page, 'Release check')).toContainText(
    '12:00 – 13:00 · Boardroom',
  );
});
