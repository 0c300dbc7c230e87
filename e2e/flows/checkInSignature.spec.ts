import type { Page } from '@playwright/test';
import type { VisitDetail } from '../../src/services/api/types.ts';
import {
  getButton,
  getInput,
  getText,
  readPhoneStorage,
} from '../support/actions.ts';
import type { ApiClient } from '../support/ApiClient.ts';
import {
  drawSignature,
  fillCheckInForm,
  getSignaturePad,
  listVisitors,
  listVisits,
  locateSignaturePad,
  startCheckIn,
  submitCheckIn,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { failRequests } from '../support/network.ts';

/** Swipes a finger down the middle of the pad, and returns how far the pad has moved on screen. */
async function swipeDownPad(page: Page): Promise<number> {
  const getPoint = await locateSignaturePad(page);
  const devTools = await page.context().newCDPSession(page);
  for (const [index, heightFraction] of [0.1, 0.3, 0.6, 0.9].entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [getPoint(0.5, heightFraction)],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(getSignaturePad(page)).toHaveAccessibleName(/signed/);
  const padTop = await getSignaturePad(page).evaluate(
    pad => pad.getBoundingClientRect().top,
  );
  return padTop - getPoint(0, 0).y;
}

/** Returns the RGBA values of an image's top left and center pixels. */
async function readPixels(page: Page, image: Response) {
  const bytes = [...new Uint8Array(await image.arrayBuffer())];
  return page.evaluate(async imageBytes => {
    const bitmap = await createImageBitmap(
      new Blob([new Uint8Array(imageBytes)]),
    );
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(bitmap, 0, 0);
    const getPixel = (x: number, y: number) => [
      ...(context?.getImageData(x, y, 1, 1).data ?? []),
    ];
    return { corner: getPixel(0, 0), center: getPixel(width / 2, height / 2) };
  }, bytes);
}

function setNotice(hrApi: ApiClient, text: string) {
  return hrApi.requestJson('PUT', '/visitor-notice', { text });
}

test.describe('a fast vertical stroke in the dark theme', () => {
  test.use({ hasTouch: true });

  test('does not scroll the form', async ({ page }) => {
    await startCheckIn(page);

    expect(await swipeDownPad(page)).toBeCloseTo(0);
  });

  test('is uploaded as dark ink on opaque white', async ({ page, hrApi }) => {
    await startCheckIn(page);
    await fillCheckInForm(page);
    await getButton(page, 'Clear signature').click();

    await swipeDownPad(page);
    await submitCheckIn(page);

    const [visit] = await listVisits(hrApi);
    const image = await hrApi.sendRequest(
      'GET',
      `/files/${visit?.signaturePath}`,
    );
    expect(await readPixels(page, image)).toEqual({
      corner: [255, 255, 255, 255],
      center: [17, 17, 17, 255],
    });
  });
});

test('scrolls again after a stroke', async ({ page }) => {
  await startCheckIn(page);
  await drawSignature(page);
  await expect(getSignaturePad(page)).toHaveAccessibleName(/signed/);

  await expect(async () => {
    await page.mouse.wheel(0, -2_000);
    await expect(getInput(page, 'Phone')).toBeInViewport({ timeout: 1_000 });
  }).toPass();
});

test('rejects a cleared signature', async ({ page, hrApi }) => {
  await startCheckIn(page);
  await fillCheckInForm(page);

  await getButton(page, 'Clear signature').click();
  await getButton(page, 'Check in').click();

  await expect(getText(page, 'Ask the visitor to sign')).toBeVisible();
  expect(await listVisitors(hrApi)).toEqual([]);
});

test('saves the notice that was shown at signing, not a later edit', async ({
  page,
  hrApi,
}) => {
  await setNotice(hrApi, 'Wear your badge.');
  await startCheckIn(page);
  await fillCheckInForm(page);
  await setNotice(hrApi, 'No photography.');
  await expect.poll(() => readPhoneStorage(page)).toContain('No photography.');
  await expect(getText(page, 'Wear your badge.')).toBeVisible();

  await submitCheckIn(page);

  const [visit] = await listVisits(hrApi);
  const { noticeText } = await hrApi.requestJson<VisitDetail>(
    'GET',
    `/visits/${visit?.id}`,
  );
  expect(noticeText).toBe('Wear your badge.');
});

test('shows the edited notice after Clear', async ({ page, hrApi }) => {
  await setNotice(hrApi, 'Wear your badge.');
  await startCheckIn(page);
  await drawSignature(page);
  await setNotice(hrApi, 'No photography.');

  await getButton(page, 'Clear signature').click();

  await expect(getText(page, 'No photography.')).toBeVisible();
});

test('withholds the pad until the notice has loaded', async ({ page }) => {
  await failRequests(page, '/visitor-notice');
  await startCheckIn(page);

  await expect(
    getButton(page, /^Couldn't load the visitor notice/),
  ).toBeVisible();
  await expect(getSignaturePad(page)).toBeHidden();
});
