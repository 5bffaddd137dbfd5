import { LANGUAGES, type Language } from '@/core/api/model';
import { lazy, VOCABULARIES } from '../languages';
import { fold } from '../text/fold';
import { STALE_WORDS, type StaleWords } from './stale-words';

/** A text in the form in which phrases are looked up: "Valid 10min!" is " valid # min ". */
export interface Wording {
  words: string;
}

export type Mention = (wording: Wording) => boolean;

const PIECE = /[a-z]+|[\d#]+|[\u3041-\ud7a3]+/g;
/** Such a space may be a line's end, the recogniser's, or a matter of taste. */
const SPACE_BESIDE_CJK = / (?=[\u3041-\ud7a3])|(?<=[\u3041-\ud7a3]) /g;

export function wordingOf(text: string): Wording {
  const pieces = fold(text).match(PIECE) ?? [];
  return { words: ` ${pieces.join(' ')} `.replace(/[\d#]+/g, '#').replace(SPACE_BESIDE_CJK, '') };
}

/** The space at each end of a phrase makes it match whole words, unless a star lifts it. */
function phraseOf(entry: string): string {
  let phrase = wordingOf(entry).words;
  if (entry.startsWith('*')) phrase = phrase.trimStart();
  if (entry.endsWith('*')) phrase = phrase.trimEnd();
  return phrase;
}

function mentionOfAny(lists: readonly string[]): Mention {
  const phrases = lazy(() => lists.flatMap((list) => list.split(/, |\|/)).map(phraseOf));
  return ({ words }) => phrases().some((phrase) => words.includes(phrase));
}

/** Looks in all the languages at once, since a short text's own is often guessed wrong. */
export function mentionOf(topic: keyof StaleWords): Mention {
  return mentionOfAny(LANGUAGES.map((language) => STALE_WORDS[language][topic]));
}

const MONTHS = new Map<Language, Mention>(
  LANGUAGES.map((language) => [
    language,
    mentionOfAny([VOCABULARIES[language].dates.months, VOCABULARIES.en.dates.months]),
  ]),
);

/** In one language and in English only: "out" and "ago" are months in Portuguese. */
export function mentionsMonth(wording: Wording, language: Language): boolean {
  return MONTHS.get(language)?.(wording) ?? false;
}
