import { LANGUAGES, type Language } from '@/core/api/model';

const HOME_REGIONS: Record<Language, string> = {
  en: 'US',
  es: 'ES',
  fr: 'FR',
  de: 'DE',
  it: 'IT',
  pt: 'BR',
  ja: 'JP',
  zh: 'CN',
  ko: 'KR',
};

export function languageOf(locale: string): Language | undefined {
  const code = locale.toLowerCase().split(/[-_]/)[0];
  return LANGUAGES.find((language) => language === code);
}

/** The chosen language, else the first of the user's locales that the app speaks, else English. */
export function interfaceLanguage(
  chosen: Language | 'system',
  locales: readonly string[],
): Language {
  return chosen === 'system' ? (locales.map(languageOf).find(Boolean) ?? 'en') : chosen;
}

export function homeRegion(language: Language): string {
  return HOME_REGIONS[language];
}

export function regionOf(locale: string): string {
  const region = /^[a-z]+(?:[-_][a-z]{4})?[-_]([a-z]{2}|\d{3})(?![a-z])/i.exec(locale)?.[1];
  return region?.toUpperCase() ?? homeRegion(languageOf(locale) ?? 'en');
}
