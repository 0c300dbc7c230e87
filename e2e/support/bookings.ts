import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types.ts';
import {
  getButton,
  getInput,
  getRadio,
  getSheet,
  getToast,
  openTab,
  signIn,
} from './actions.ts';
import type { ApiClient, LoginName } from './ApiClient.ts';

export async function openSchedule(
  page: Page,
  loginName: LoginName = 'employee',
) {
  await signIn(page, loginName);
  await openTab(page, 'Rooms');
}

/** Finds a room's slots, or the one that starts at `startTime`. Its text is the time and the status. */
export function getSlots(
  scope: Page | Locator,
  roomName: string,
  startTime = '\\d',
): Locator {
  return getButton(scope, new RegExp(`^${roomName}, ${startTime}`));
}

export function getMeetingCard(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${title}, `));
}

export async function openOwnMeeting(page: Page, title: string) {
  await signIn(page, 'employee');
  await getMeetingCard(page, title).first().click();
}

/** Opens New Booking from a Boardroom slot of the schedule, and types the title. */
export async function startBooking(
  page: Page,
  startTime = '14:00',
  title = 'Release check',
) {
  await getSlots(page, 'Boardroom', startTime).click();
  await getInput(page, 'Title').fill(title);
}

export async function submitBooking(page: Page) {
  await getButton(page, 'Book room').click();
  await expect(getToast(page)).toContainText('Room booked');
}

export async function saveChanges(page: Page) {
  await getButton(page, 'Save changes').click();
  await expect(getToast(page)).toHaveText('Meeting updated');
}

export async function addMembers(page: Page, names: string[]) {
  await getButton(page, 'Add members').click();
  for (const name of names) {
    await getSheet(page).getByRole('checkbox', { name }).click();
  }
  await getButton(getSheet(page), 'Done').click();
}

/** `textsByLabel` holds the text for each input of the guest sheet. */
export async function addGuest(
  page: Page,
  textsByLabel: Record<string, string>,
) {
  await getButton(page, 'Add guest').click();
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getInput(getSheet(page), label).fill(text);
  }
  await getButton(getSheet(page), 'Done').click();
}

export async function repeatWeekly(page: Page, untilDate: string) {
  await getButton(page, /^Repeat: /).click();
  await getRadio(page, 'Every week').click();
  await getButton(page, /^Repeat until: /).click();
  await page.getByLabel('Repeat until', { exact: true }).fill(untilDate);
}

export async function listOwnBookings(api: ApiClient) {
  const { items } = await api.requestJson<Schemas['BookingPage']>(
    'GET',
    '/bookings/mine',
  );
  return items;
}
