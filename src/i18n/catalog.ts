import type { Language } from '@/core/api/model';
import { de } from './strings/de';
import { en } from './strings/en';
import { es } from './strings/es';
import { fr } from './strings/fr';
import { it } from './strings/it';
import { ja } from './strings/ja';
import type { StringsWithoutSingular } from './strings/keys';
import { ko } from './strings/ko';
import { pt } from './strings/pt';
import { zh } from './strings/zh';

export const CATALOG: Record<Language, StringsWithoutSingular> = {
  en,
  es,
  fr,
  de,
  it,
  pt,
  ja,
  zh,
  ko,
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
