// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import type { Language } from '@/core/api/model';
import { CATALOG } from './catalog';
import type { Key, Translate } from './strings/keys';

export function createTranslate(
  language: Language,
  formatNumber: (value: number) => string = String,
): Translate {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: { [language]: { translation: CATALOG[language] } },
    initAsync: false,
    fallbackLng: false,
    keySeparator: false,
    nsSeparator: false,
    // Strings go into text nodes, never into markup.
    interpolation: { escapeValue: false },
  });
  const translate = (key: Key, values?: Record<string, string | number>): string => {
    // Lists ask for a few strings in every row, and most need no work.
    if (!values) return CATALOG[language][key];
    const shown = Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'number' ? formatNumber(value) : value,
    ]);
    const count = typeof values.count === 'number' ? values.count : undefined;
    return i18n.t(key, { count, replace: Object.fromEntries(shown) });
  };
  return translate as Translate;
}
