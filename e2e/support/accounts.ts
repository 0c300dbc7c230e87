import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types.ts';
import { getButton, getInput, getSheet, submitCredentials } from './actions.ts';
import type { ApiClient } from './ApiClient.ts';

export const NEW_PASSWORD = 'green door opens';

export const NEW_USER: Schemas['CreateUserRequest'] = {
  email: 'ines.diaz@foyer.example',
  displayName: 'Inés Díaz',
  department: 'Finance',
  role: 'employee',
};

export function createUser(
  hrApi: ApiClient,
  fields: Partial<Schemas['CreateUserRequest']> = {},
) {
  return hrApi.requestJson<Schemas['UserWithTemporaryPassword']>(
    'POST',
    '/users',
    { ...NEW_USER, ...fields },
  );
}

export async function signInAsNewUser(page: Page, password: string) {
  await submitCredentials(page, { email: NEW_USER.email, password });
}

export async function replaceTemporaryPassword(
  page: Page,
  temporaryPassword: string,
) {
  await getInput(page, 'Temporary password').fill(temporaryPassword);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and continue').click();
}

export async function openForgotPassword(page: Page) {
  await page.goto('/');
  await getButton(page, 'Forgot password?').click();
}

export async function requestPasswordCode(page: Page, email: string) {
  await openForgotPassword(page);
  await getInput(page, 'Work email').fill(email);
  await getButton(page, 'Send code').click();
}

export async function submitPasswordCode(page: Page, code: string) {
  await getInput(page, '8-digit code').fill(code);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();
}

/** Signs out from a role's home. */
export async function signOut(page: Page) {
  await getButton(page, 'Open profile').click();
  await getButton(page, 'Sign out').click();
  await getButton(getSheet(page), 'Sign out').click();
  await getButton(page, 'Sign in').waitFor();
}
