import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { createNumberFormatter } from './numberFormatter';
import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources,
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

i18n.services.formatter?.addCached('number', createNumberFormatter);
