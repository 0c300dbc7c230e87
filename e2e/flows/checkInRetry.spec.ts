import { getButton, getInput, getToast } from '../support/actions.ts';
import {
  fillCheckInForm,
  listVisitors,
  listVisits,
  startCheckIn,
  submitCheckIn,
  takeIdPhoto,
  waitForCheckIn,
} from '../support/checkIn.ts';
import { expect, test } from '../support/fixtures.ts';
import { dropNextResponse, failRequests } from '../support/network.ts';

test.beforeEach(async ({ page }) => {
  await startCheckIn(page);
  await fillCheckInForm(page);
});

for (const path of ['/visitors', '/visits']) {
  test(`creates one visit on Retry after a lost ${path} response`, async ({
    page,
    hrApi,
  }) => {
    await dropNextResponse(page, path);
    await getButton(page, 'Check in').click();

    await getButton(getToast(page), 'Retry').click();
    await waitForCheckIn(page);

    expect(await listVisits(hrApi)).toHaveLength(1);
    expect(await listVisitors(hrApi)).toMatchObject([{ visitCount: 1 }]);
  });

  test(`saves a name corrected after a lost ${path} response`, async ({
    page,
    hrApi,
  }) => {
    await dropNextResponse(page, path);
    await getButton(page, 'Check in').click();
    await expect(getButton(getToast(page), 'Retry')).toBeVisible();

    await getInput(page, 'Name').fill('Meera Ayer');
    await submitCheckIn(page);

    expect(await listVisitors(hrApi)).toMatchObject([
      { name: 'Meera Ayer', visitCount: 1 },
    ]);
  });
}

test('shows that the visitor is inside after a lost /visits response', async ({
  page,
}) => {
  await dropNextResponse(page, '/visits');

  await getButton(page, 'Check in').click();

  await expect(getButton(page, /^Already inside/)).toBeVisible();
});

test('repeats only the failed request on Retry', async ({ page }) => {
  await takeIdPhoto(page);
  await failRequests(page, '/visits', 'POST');
  await getButton(page, 'Check in').click();
  await expect(getToast(page)).toContainText('Something went wrong');
  await page.unrouteAll();
  const writtenPaths: string[] = [];
  page.on('request', request => {
    if (request.method() !== 'GET') {
      writtenPaths.push(new URL(request.url()).pathname);
    }
  });

  await submitCheckIn(page);

  expect(writtenPaths).toEqual(['/api/visits']);
});

test('keeps the photo and the signature after a failed upload', async ({
  page,
  hrApi,
}) => {
  await takeIdPhoto(page);
  await failRequests(page, '/files', 'POST');
  await getButton(page, 'Check in').click();
  await expect(getToast(page)).toContainText('Something went wrong');
  await page.unrouteAll();

  await submitCheckIn(page);

  expect(await listVisitors(hrApi)).toMatchObject([
    { visitCount: 1, idPhotoPath: expect.any(String) },
  ]);
});
