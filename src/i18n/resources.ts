import type { Language } from './languages';
import { bn } from './locales/bn';
import { en } from './locales/en';
import { es } from './locales/es';
import { hi } from './locales/hi';

export const resources: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  es: { translation: es },
  hi: { translation: hi },
  bn: { translation: bn },
};
