import { expect, type Page } from '@playwright/test';
import { getText, readPhoneStorage } from './actions.ts';

/** Turns on airplane mode and waits for the banner. */
export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(getText(page, /^You're offline/)).toBeVisible();
}

export async function goOnline(page: Page) {
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().setOffline(false);
  await expect(getText(page, /^You're offline/)).toBeHidden();
}

/** Waits until `storedText` is in the phone's storage, then starts the app again without a network. */
export async function restartOffline(page: Page, storedText: string) {
  await expect.poll(() => readPhoneStorage(page)).toContain(storedText);
  // Unlike a phone, the browser needs its network to load the app itself.
  await page.route('**/api/**', route => route.abort());
  await page.context().setOffline(false);
  await page.reload();
  await expect(getText(page, /^You're offline/)).toBeVisible();
}

/** Leaves requests to an API path, such as '/visits*', unanswered. */
export async function stallRequests(
  page: Page,
  pathGlob: string,
  method = 'GET',
) {
  await page.route(`**/api${pathGlob}`, route =>
    route.request().method() === method ? undefined : route.fallback(),
  );
}

/** Answers requests to an API path with a 500. `page.unrouteAll()` ends that. */
export async function failRequests(
  page: Page,
  pathGlob: string,
  method = 'GET',
) {
  const problem = {
    title: 'Internal Server Error',
    status: 500,
    code: 'internal',
    detail: 'injected failure',
    errors: [],
  };
  await page.route(`**/api${pathGlob}`, route =>
    route.request().method() === method
      ? route.fulfill({
          status: 500,
          contentType: 'application/problem+json',
          body: JSON.stringify(problem),
        })
      : route.fallback(),
  );
}

/** Lets the next POST to an API path reach the server, and drops its response. */
export async function dropNextResponse(page: Page, pathGlob: string) {
  let hasDropped = false;
  await page.route(`**/api${pathGlob}`, async route => {
    if (hasDropped || route.request().method() !== 'POST') {
      return route.fallback();
    }
    hasDropped = true;
    await route.fetch();
    return route.abort();
  });
}
