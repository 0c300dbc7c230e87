import { expect, type Locator, type Page } from '@playwright/test';
import accounts from '../../dev/accounts.json' with { type: 'json' };
import type { LoginName } from './ApiClient.ts';

type Scope = Page | Locator;

/** Finds a button by its whole accessible name. */
export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(scope: Scope, name: string): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getInput(scope: Scope, name: string): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds whole text on the current screen. Other screens stay mounted, hidden from screen readers. */
export function getText(page: Page, text: string | RegExp): Locator {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export function getToast(page: Page): Locator {
  return page.getByRole('status');
}

export function getSheet(page: Page): Locator {
  return page.getByRole('dialog');
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function submitCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
) {
  await getInput(page, 'Email').fill(email);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens the app and signs in with a test login. */
export async function signIn(page: Page, loginName: LoginName) {
  await page.goto('/');
  await submitCredentials(page, accounts[loginName]);
  await expect(page.getByRole('tablist')).toBeVisible();
}

/** Returns everything that the app has written to the phone's storage. */
export function readPhoneStorage(page: Page): Promise<string> {
  return page.evaluate(() => localStorage.getItem('persist:foyer') ?? '');
}
