import type { Page } from '@playwright/test';
import {
  getButton,
  getRadio,
  getText,
  openTab,
  signIn,
} from '../support/actions.ts';
import { getSlots } from '../support/bookings.ts';
import { expect, test } from '../support/fixtures.ts';
import { selectLanguage } from '../support/languages.ts';

// en-US selects 12-hour times, which are the widest.
test.use({ seed: 'office', locale: 'en-US' });

const LABELS_BY_LANGUAGE = {
  es: {
    language: 'Español',
    back: 'Atrás',
    visits: 'Visitas',
    rooms: 'Salas',
    meetings: 'Agenda',
    reports: 'Informes',
    rollCall: 'Recuento',
    newCheckIn: 'Nueva entrada',
    expectedToday: 'Previstos hoy',
    byPurpose: 'Por motivo',
    notFound: 'Sin localizar',
    inside: 'Dentro',
    host: 'Anfitrión',
    signHere: 'Firme aquí',
    free: 'Libre',
    everyone: 'De todos',
    ongoing: 'En curso',
    addGuest: 'Añadir invitado',
    organizer: 'Organizador',
  },
  hi: {
    language: 'हिन्दी',
    back: 'वापस',
    visits: 'विज़िट',
    rooms: 'रूम',
    meetings: 'मीटिंग',
    reports: 'रिपोर्ट',
    rollCall: 'रोल कॉल',
    newCheckIn: 'नया चेक-इन',
    expectedToday: 'आज आने वाले',
    byPurpose: 'उद्देश्य के अनुसार',
    notFound: 'अभी नहीं मिले',
    inside: 'अंदर',
    host: 'होस्ट',
    signHere: 'यहाँ हस्ताक्षर करें',
    free: 'खाली',
    everyone: 'सबकी',
    ongoing: 'जारी',
    addGuest: 'मेहमान जोड़ें',
    organizer: 'आयोजक',
  },
  bn: {
    language: 'বাংলা',
    back: 'ফিরে যান',
    visits: 'ভিজিট',
    rooms: 'রুম',
    meetings: 'মিটিং',
    reports: 'রিপোর্ট',
    rollCall: 'রোল কল',
    newCheckIn: 'নতুন চেক-ইন',
    expectedToday: 'আজ আসার কথা',
    byPurpose: 'উদ্দেশ্য অনুযায়ী',
    notFound: 'এখনও খোঁজ মেলেনি',
    inside: 'ভেতরে',
    host: 'হোস্ট',
    signHere: 'এখানে সই করুন',
    free: 'খালি',
    everyone: 'সবার',
    ongoing: 'চলছে',
    addGuest: 'অতিথি যোগ করুন',
    organizer: 'আয়োজক',
  },
};

async function openHomeInLanguage(
  page: Page,
  labels: { language: string; back: string },
) {
  await signIn(page, 'hr');
  await selectLanguage(page, labels.language);
  await getButton(page, labels.back).click();
}

/** Finds the first visit or meeting row whose label includes `status`. */
function getRowWithStatus(page: Page, status: string) {
  return getButton(page, new RegExp(`, ${status}`)).first();
}

for (const [language, labels] of Object.entries(LABELS_BY_LANGUAGE)) {
  test.describe(`in ${language}`, () => {
    test('HR Home, Roll call and Reports', async ({ page, inspectScreen }) => {
      await openHomeInLanguage(page, labels);
      await expect(getText(page, labels.expectedToday)).toBeVisible();
      await inspectScreen(`${language}-home`);

      await getButton(page, labels.rollCall).click();
      await expect(getText(page, labels.notFound)).toBeVisible();
      await inspectScreen(`${language}-roll-call`);

      await getButton(page, labels.back).click();
      await getButton(page, labels.reports).click();
      await expect(getText(page, labels.byPurpose)).toBeVisible();
      await inspectScreen(`${language}-reports`);
    });

    test('Visits, Visit Detail and New Check-in', async ({
      page,
      inspectScreen,
    }) => {
      await openHomeInLanguage(page, labels);
      await openTab(page, labels.visits);
      await expect(getRowWithStatus(page, labels.inside)).toBeVisible();
      await inspectScreen(`${language}-visits`);

      await getRowWithStatus(page, labels.inside).click();
      await expect(getText(page, labels.host)).toBeVisible();
      await inspectScreen(`${language}-visit-detail`);

      await getButton(page, labels.back).click();
      await getButton(page, labels.newCheckIn).last().click();
      await getText(page, labels.signHere).scrollIntoViewIfNeeded();
      await inspectScreen(`${language}-check-in`);
    });

    test('Rooms and New Booking', async ({ page, inspectScreen }) => {
      await openHomeInLanguage(page, labels);
      await openTab(page, labels.rooms);
      const freeSlot = getSlots(page, '.+')
        .filter({ hasText: labels.free })
        .first();
      await expect(freeSlot).toBeVisible();
      await inspectScreen(`${language}-rooms`);

      await freeSlot.click();
      await getButton(page, labels.addGuest).scrollIntoViewIfNeeded();
      await inspectScreen(`${language}-booking`);
    });

    test('Meetings and Meeting Detail', async ({ page, inspectScreen }) => {
      await openHomeInLanguage(page, labels);
      await openTab(page, labels.meetings);
      await getRadio(page, labels.everyone).click();
      await expect(getRowWithStatus(page, labels.ongoing)).toBeVisible();
      await inspectScreen(`${language}-meetings`);

      await getRowWithStatus(page, labels.ongoing).click();
      await expect(getText(page, labels.organizer)).toBeVisible();
      await inspectScreen(`${language}-meeting-detail`);
    });
  });
}
