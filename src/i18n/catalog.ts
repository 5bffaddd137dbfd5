import type { Language } from '@/core/model';
import type { StringsWithoutSingular } from './keys';
import { en } from './strings/en';

export const CATALOG: Record<Language, StringsWithoutSingular> = {
  en,
  es: en,
  fr: en,
  de: en,
  it: en,
  pt: en,
  ja: en,
  zh: en,
  ko: en,
};

/** Each language by its own name, so that a reader finds theirs in any interface. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  pt: 'Português',
  ja: '日本語',
  zh: '中文',
  ko: '한국어',
};
