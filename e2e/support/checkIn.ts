import { expect, type Locator, type Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types.ts';
import { getButton, getInput, getRadio, getSheet, signIn } from './actions.ts';
import { SAMPLE_PNG, type ApiClient } from './ApiClient.ts';

/** The visitor that `ApiClient.createVisitor` creates by default. */
export const SAMPLE_VISITOR = {
  phone: '+44 7700 900123',
  name: 'Meera Iyer',
  company: 'Northwind',
  idNumber: 'X0004821',
};

type VisitorFields = Partial<typeof SAMPLE_VISITOR>;

/** The points of a signature, as fractions of the pad's width and height. */
const SIGNATURE_POINTS = [
  [0.24, 0.15],
  [0.27, 0.85],
  [0.34, 0.25],
  [0.38, 0.75],
  [0.45, 0.45],
  [0.5, 0.75],
  [0.58, 0.15],
  [0.58, 0.8],
  [0.7, 0.5],
  [0.82, 0.5],
] as const;

export function getSignaturePad(page: Page): Locator {
  return page.getByRole('img', { name: /^Signature pad/ });
}

/** Scrolls the pad into view, and returns a function from fractions of its size to page coordinates. */
export async function locateSignaturePad(page: Page) {
  const pad = getSignaturePad(page);
  await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) {
    throw new Error('the signature pad has no bounding box');
  }
  return (widthFraction: number, heightFraction: number) => ({
    x: box.x + widthFraction * box.width,
    y: box.y + heightFraction * box.height,
  });
}

export async function drawSignature(page: Page) {
  const getPoint = await locateSignaturePad(page);
  const start = getPoint(0.18, 0.68);
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  for (const [widthFraction, heightFraction] of SIGNATURE_POINTS) {
    const { x, y } = getPoint(widthFraction, heightFraction);
    await page.mouse.move(x, y);
  }
  await page.mouse.up();
}

/** Opens New Check-in with the tab bar's center button. */
export async function openNewCheckIn(page: Page) {
  await getButton(page, 'New Check-in').last().click();
  await expect(getInput(page, 'Phone')).toBeFocused();
}

/** Signs in as HR and opens New Check-in. */
export async function startCheckIn(page: Page) {
  await signIn(page, 'hr');
  await openNewCheckIn(page);
}

/** Types the sample visitor's number and accepts the offer. */
export async function selectExistingVisitor(page: Page) {
  await getInput(page, 'Phone').fill(SAMPLE_VISITOR.phone);
  await getButton(page, 'Use existing visitor').click();
}

export async function selectHost(page: Page, hostName: string) {
  await getButton(page, /^Host:/).click();
  await getSheet(page).getByRole('radio', { name: hostName }).click();
}

export async function fillIdentity(page: Page, idNumber: string) {
  await getButton(page, /^ID type:/).click();
  await getSheet(page).getByRole('radio', { name: 'Passport' }).click();
  await getInput(page, 'ID number').fill(idNumber);
}

/** Taps a button that opens the camera, and answers the preview's file chooser with `image`. */
export async function takeIdPhoto(
  page: Page,
  buttonName = 'Add ID photo (optional)',
  image: Buffer = SAMPLE_PNG,
) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await fileChooser.setFiles({
    name: 'id.png',
    mimeType: 'image/png',
    buffer: image,
  });
}

/** Completes the open form for a new visitor who has a Meeting with Daniel Okafor. */
export async function fillCheckInForm(page: Page, fields: VisitorFields = {}) {
  const { phone, name, company, idNumber } = { ...SAMPLE_VISITOR, ...fields };
  await getInput(page, 'Phone').fill(phone);
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Company').fill(company);
  await getRadio(page, 'Meeting').click();
  await selectHost(page, 'Daniel Okafor');
  await fillIdentity(page, idNumber);
  await drawSignature(page);
}

/** Waits until Visit Detail has replaced the form. */
export function waitForCheckIn(page: Page): Promise<void> {
  return expect(getSignaturePad(page)).toBeHidden();
}

export async function submitCheckIn(page: Page) {
  await getButton(page, 'Check in').click();
  await waitForCheckIn(page);
}

/** Checks a new visitor in from any HR tab, and ends on Visit Detail. */
export async function checkInNewVisitor(page: Page, fields?: VisitorFields) {
  await openNewCheckIn(page);
  await fillCheckInForm(page, fields);
  await submitCheckIn(page);
}

export async function listVisitors(hrApi: ApiClient) {
  const { items } = await hrApi.requestJson<Schemas['VisitorPage']>(
    'GET',
    '/visitors',
  );
  return items;
}

/** Returns the visits, newest first. */
export async function listVisits(hrApi: ApiClient) {
  const { items } = await hrApi.requestJson<Schemas['VisitPage']>(
    'GET',
    '/visits',
  );
  return items;
}
