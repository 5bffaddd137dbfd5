import { createContext, use, useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import type { Language } from '@/core/api/model';
import { declareLanguage } from './declare-language';
import { createFormats, type Formats } from './format';
import type { Translate } from './strings/keys';
import { createTranslate } from './translate';

export { LANGUAGE_NAMES } from './catalog';

export interface I18n {
  language: Language;
  t: Translate;
  format: Formats;
}

const I18nContext = createContext<I18n | null>(null);

interface Props {
  language: Language;
  deviceLocales: readonly string[];
  children: ReactNode;
}

export function I18nProvider({ language, deviceLocales, children }: Props): ReactElement {
  const locales = deviceLocales.join();
  const i18n = useMemo(() => {
    const format = createFormats(language, locales.split(','));
    return { language, format, t: createTranslate(language, format.number) };
  }, [language, locales]);
  useEffect(() => declareLanguage(i18n.format.locale), [i18n]);
  return <I18nContext value={i18n}>{children}</I18nContext>;
}

export function useI18n(): I18n {
  const i18n = use(I18nContext);
  if (!i18n) throw new Error('useI18n needs an I18nProvider above it.');
  return i18n;
}
