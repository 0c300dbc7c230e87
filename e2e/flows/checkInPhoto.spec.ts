import type { Page } from '@playwright/test';
import { getButton, getText } from '../support/actions.ts';
import {
  fillCheckInForm,
  listVisitors,
  listVisits,
  startCheckIn,
  submitCheckIn,
  takeIdPhoto,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';

/** Tracks the preview's temporary files, which are object URLs. Returns a function that reports whether each still exists. */
function trackTemporaryFiles(page: Page) {
  const urls = new Set<string>();
  page.on('request', request => {
    if (request.url().startsWith('blob:')) {
      urls.add(request.url());
    }
  });
  return () =>
    page.evaluate(
      fileUrls =>
        Promise.all(
          fileUrls.map(url =>
            fetch(url).then(
              () => true,
              () => false,
            ),
          ),
        ),
      [...urls],
    );
}

test('checks in without a photo when the camera is denied', async ({
  page,
  hrApi,
}) => {
  // Chromium denies every permission that is not in the list.
  await page.context().grantPermissions([]);
  await startCheckIn(page);
  await fillCheckInForm(page);

  await getButton(page, 'Add ID photo (optional)').click();
  await expect(getText(page, /^Foyer can't use the camera/)).toBeVisible();
  await submitCheckIn(page);

  expect(await listVisits(hrApi)).toHaveLength(1);
});

test('does not upload a removed photo', async ({ page, hrApi }) => {
  await startCheckIn(page);
  await fillCheckInForm(page);
  await takeIdPhoto(page);

  await getButton(page, 'Remove ID photo').click();
  await submitCheckIn(page);

  const [visitor] = await listVisitors(hrApi);
  expect(visitor).not.toHaveProperty('idPhotoPath');
});

test('deletes the photo and the signature after the check-in', async ({
  page,
}) => {
  const checkFilesExist = trackTemporaryFiles(page);
  await startCheckIn(page);
  await fillCheckInForm(page);
  await takeIdPhoto(page);

  await submitCheckIn(page);

  await expect.poll(checkFilesExist).toEqual([false, false]);
});

test('deletes the first photo after a retake', async ({ page }) => {
  const checkFilesExist = trackTemporaryFiles(page);
  await startCheckIn(page);
  await takeIdPhoto(page);

  await takeIdPhoto(page, 'Retake ID photo');

  await expect.poll(checkFilesExist).toEqual([false, true]);
});

test('deletes the photo of a discarded form', async ({ page }) => {
  const checkFilesExist = trackTemporaryFiles(page);
  await startCheckIn(page);
  await takeIdPhoto(page);

  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect.poll(checkFilesExist).toEqual([false]);
});
