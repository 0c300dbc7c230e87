export const LANGUAGES = ['en', 'es', 'hi', 'bn'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  hi: 'हिन्दी',
  bn: 'বাংলা',
};

/** Returns the first of the phone's languages that Foyer has, or English. */
export function findSupportedLanguage(languageCodes: string[]): Language {
  return (
    languageCodes.flatMap(code =>
      LANGUAGES.filter(language => language === code),
    )[0] ?? 'en'
  );
}
