import { inAllLanguages, lazy } from '../languages';
import { fold } from '../text/fold';

const commonWords = lazy(() => new Set(inAllLanguages((words) => words.common)));
const notValues = lazy(
  () => new Set(inAllLanguages(({ buttons, secrets }) => `${buttons}, ${secrets.notValues}`)),
);
const endings = lazy(() =>
  [...notValues()].filter((entry) => entry.startsWith('*')).map((entry) => entry.slice(1)),
);

/** An article, a pronoun or another of a language's most frequent words. */
export function isCommonWord(word: string): boolean {
  return commonWords().has(fold(word));
}

/** A word that forms and messages put beside "password": "incorrect", "show", "the". */
export function isOrdinaryWord(word: string): boolean {
  return isCommonWord(word) || notValues().has(fold(word));
}

/** Ends as participles and adverbs do, so that after "is" it most likely describes something. */
export function endsLikeADescription(word: string): boolean {
  const folded = fold(word);
  return endings().some((ending) => folded.endsWith(ending));
}
