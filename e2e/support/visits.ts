import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types.ts';
import { getButton, getSheet } from './actions.ts';
import type { ApiClient } from './ApiClient.ts';
import type { TestServer } from './TestServer.ts';

/** The rows of visits on the current screen. */
export function getVisitRows(page: Page): Locator {
  return getButton(page, /, (Inside|Left|Missed clock-out), /);
}

/** Finds a labelled value, such as "Purpose: Meeting". */
export function getDetail(page: Page, name: string | RegExp): Locator {
  return page.getByRole('group', { name, exact: true });
}

export async function openNewestVisit(page: Page) {
  await getVisitRows(page).first().click();
  await expect(getDetail(page, /^Clock-in: /)).toBeVisible();
}

/** Opens the profile of the newest visit's visitor. */
export async function openNewestVisitor(page: Page) {
  await openNewestVisit(page);
  await getButton(page, /^Visitor profile: /).click();
  await expect(getVisitRows(page).first()).toBeAttached();
}

/** Sets a date or time field of the open sheet. */
export async function fillPicker(page: Page, label: string, value: string) {
  const field = getButton(getSheet(page), new RegExp(`^${label}: `));
  if ((await field.getAttribute('aria-expanded')) !== 'true') {
    await field.click();
  }
  await getSheet(page).getByLabel(label, { exact: true }).fill(value);
}

export async function saveClockOutTime(page: Page, time: string) {
  await fillPicker(page, 'Time', time);
  await getButton(page, 'Save').click();
}

/** Scrolls the current list until it renders `target`. */
export async function scrollUntilVisible(page: Page, target: Locator) {
  await page.mouse.move(200, 500);
  await expect
    .poll(async () => {
      await page.mouse.wheel(0, 5_000);
      return target.isVisible();
    })
    .toBe(true);
}

/** Checks in Chen Wei, a second visitor beside the default Meera Iyer. */
export async function createCourierVisit(
  hrApi: ApiClient,
  fields: Partial<Schemas['CreateVisitRequest']> = {},
) {
  const visitor = await hrApi.createVisitor({
    name: 'Chen Wei',
    phone: '+44 7700 900456',
    company: 'Swift Couriers',
  });
  return hrApi.createVisit({
    visitorId: visitor.id,
    purpose: 'Delivery',
    ...fields,
  });
}

/** Checks in Meera Iyer on 7 January at 16:15, then returns the clock to 8 January at 11:20. */
export async function createMissedVisit(server: TestServer, hrApi: ApiClient) {
  await server.setTime('2027-01-07T15:15:05Z');
  const visit = await hrApi.createVisit();
  await server.setTime('2027-01-08T10:20:00Z');
  return visit;
}

/** Books the Boardroom from 14:00 to 15:00 with outside guests. */
export async function createGuestMeeting(
  hrApi: ApiClient,
  guestNames: string[],
) {
  const room = await hrApi.createRoom({ capacity: guestNames.length + 1 });
  return hrApi.createBooking(room.id, {
    guests: guestNames.map(name => ({ name })),
  });
}

/** Creates more visits than the first page of a list holds. */
export function createRepeatedVisits(hrApi: ApiClient, visitorId: string) {
  return Promise.all(
    Array.from({ length: 30 }, () => hrApi.createVisit({ visitorId })),
  );
}
