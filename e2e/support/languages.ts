import type { Page } from '@playwright/test';
import { getButton, getRadio } from './actions.ts';

/** Selects a language from a role's home in English, and ends on Profile. */
export async function selectLanguage(page: Page, languageName: string) {
  await getButton(page, 'Open profile').click();
  await getButton(page, /^Language/).click();
  await getRadio(page, languageName).click();
}
