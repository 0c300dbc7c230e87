import type { Page } from '@playwright/test';
import { NEW_USER } from './accounts.ts';
import { getButton, getInput, getText, signIn } from './actions.ts';

type AdminSection = 'Rooms' | 'Users' | 'Purposes' | 'Visitor notice';

/** Finds a list row by the start of its text. */
export function getRow(page: Page, title: string) {
  return getButton(page, new RegExp(`^${title}`));
}

/** Signs in as HR and opens the Admin menu, or one of its sections. */
export async function openAdmin(page: Page, section?: AdminSection) {
  await signIn(page, 'hr');
  await getButton(page, 'Admin').click();
  await page.getByRole('heading', { name: 'Admin' }).waitFor();
  if (section) {
    await getRow(page, section).click();
  }
}

export async function openUser(page: Page, displayName: string) {
  await openAdmin(page, 'Users');
  await getRow(page, displayName).click();
}

export async function submitNewUser(page: Page, email = NEW_USER.email) {
  await getInput(page, 'Name').fill(NEW_USER.displayName);
  await getInput(page, 'Email').fill(email);
  await getInput(page, 'Department').fill(NEW_USER.department);
  await getButton(page, 'Add user').click();
}

export async function submitNewRoom(page: Page, name: string) {
  await getInput(page, 'Name').fill(name);
  await getInput(page, 'Seats').fill('6');
  await getButton(page, 'Add room').click();
}

export function readTemporaryPassword(page: Page): Promise<string> {
  return getText(page, /^\w{4}-\w{4}-\w{4}$/).innerText();
}

export async function openUserImport(page: Page) {
  await openAdmin(page, 'Users');
  await getButton(page, 'Import').click();
}

export async function pickCsvFile(page: Page, lines: string[]) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, /^Choose (a|another) file$/).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'colleagues.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
