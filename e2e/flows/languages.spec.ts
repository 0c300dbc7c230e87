import {
  getButton,
  getInput,
  getRadio,
  getText,
  getToast,
  openTab,
  readPhoneStorage,
  signIn,
} from '../support/actions.ts';
import { TODAY } from '../support/ApiClient.ts';
import { getSlots, listOwnBookings } from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';
import { selectLanguage } from '../support/languages.ts';

for (const { locale, expected } of [
  { locale: 'es-MX', expected: 'Iniciar sesión' },
  { locale: 'hi-IN', expected: 'साइन इन करें' },
  { locale: 'bn-BD', expected: 'সাইন ইন করুন' },
]) {
  test.describe(`on a phone set to ${locale}`, () => {
    test.use({ locale });

    test("follows the phone's language", async ({ page }) => {
      await page.goto('/');

      await expect(getButton(page, expected)).toBeVisible();
    });
  });
}

test('applies the selected language to the mounted screens and their dates', async ({
  page,
}) => {
  await signIn(page, 'hr');

  await selectLanguage(page, 'Español');
  await getButton(page, 'Atrás').click();

  await expect(getText(page, 'viernes, 8 de enero')).toBeVisible();
});

test('keeps the selected language after a restart', async ({ page }) => {
  await signIn(page, 'employee');
  await selectLanguage(page, 'हिन्दी');
  await expect.poll(() => readPhoneStorage(page)).toMatch(/language\W+hi/);

  await page.reload();

  await expect(getButton(page, 'प्रोफ़ाइल खोलें')).toBeVisible();
});

test("returns to the phone's language", async ({ page }) => {
  await signIn(page, 'employee');
  await selectLanguage(page, 'Español');

  await getButton(page, /^Idioma/).click();
  await getRadio(page, 'Del teléfono').click();

  await expect(getButton(page, 'Sign out')).toBeVisible();
});

test('sends an ASCII day key when booking in Bengali', async ({
  page,
  hrApi,
  employeeApi,
}) => {
  await hrApi.createRoom();
  await signIn(page, 'employee');
  await selectLanguage(page, 'বাংলা');
  await getButton(page, 'ফিরে যান').click();

  await openTab(page, 'রুম');
  await getSlots(page, 'Boardroom', '14:00').click();
  await getInput(page, 'শিরোনাম').fill('Release check');
  await getButton(page, 'রুম বুক করুন').click();

  await expect(getToast(page)).toContainText('রুম বুক হয়েছে');
  expect(await listOwnBookings(employeeApi)).toMatchObject([{ date: TODAY }]);
});
