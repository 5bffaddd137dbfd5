import type { Detail, Instant, Language } from '@/core/api/model';
import { languageOf, regionOf } from '../locale';
import { lowerOf, plainOf } from '../text/flatten';
import { phrasesOf, type Lexicon } from '../text/lexicon';
import { inAllLanguages, lazy, type Selector } from '.';
import { detectLanguage } from './detect-language';

export interface Circumstances {
  /** The phone's, which need not be the screenshot's. */
  locale: string;
  takenAt: Instant;
}

/** A text made ready for the finders. Its three forms share their offsets. */
export interface Scan {
  text: string;
  plain: string;
  lower: string;
  language: Language;
  /** The text is in another language than the phone. */
  foreign: boolean;
  region: string;
  takenAt: Instant;
}

export type Finding = Omit<Detail, 'raw'>;

export function scanOf(text: string, { locale, takenAt }: Circumstances, known?: Language): Scan {
  const plain = plainOf(text);
  const lower = lowerOf(plain);
  const own = languageOf(locale);
  const language = known ?? detectLanguage(plain, lower, own);
  return {
    text,
    plain,
    lower,
    language,
    foreign: language !== own,
    region: regionOf(locale),
    takenAt,
  };
}

/** One kind of word from all the languages. */
export function wordsFor(pick: Selector): () => Lexicon<string> {
  return lazy(() => phrasesOf(inAllLanguages(pick)));
}
