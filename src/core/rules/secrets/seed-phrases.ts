import type { Secret, Span } from '@/core/api/model';
import { inAllLanguages, lazy } from '../languages';
import { matchesIn, type Written } from './candidates';
import { cuesOf, distanceTo, type Clues } from './clues';
import { fillsItsRow } from './place';
import { asSecrets } from './shapes';

/** Wallets draw on lists of short, plain words. One may hold a misread letter. */
const SEED_WORD = '(?:[A-Za-zà-ÿ][a-zà-ÿ01I]{1,7}[a-zà-ÿ]|[ぁ-ゖ]{3,7})(?![A-Za-zà-ÿぁ-ゖ])';
const NUMBER = String.raw`\d\d?[.):]?\s?`;
const WORD = new RegExp(SEED_WORD, 'g');
const RUN = new RegExp(`(?<![\\wÀ-ÿ'])${SEED_WORD}(?:,?\\s${SEED_WORD}){11,60}`, 'g');
const NUMBERED_RUN = new RegExp(
  `(?<!\\w)${NUMBER}${SEED_WORD}(?:,?\\s${NUMBER}${SEED_WORD}){5,32}`,
  'gi',
);
/** The lists have hardly any plurals or past tenses. */
const INFLECTED = /[^sui]s$|[^e]ed$/;
const LENGTHS = [12, 15, 18, 21, 24];
const FEWEST_WORDS = 12;
const REACH = 400;

const proseWords = lazy(() => new Set(inAllLanguages((words) => words.secrets.prose)));

/** The stretches of a run that hold no word of a sentence, a heading or a button. */
function stretchesOf(plain: string, run: Span): Written[][] {
  const stretches: Written[][] = [[]];
  for (const word of matchesIn(plain, WORD, run)) {
    if (proseWords().has(word.text.toLowerCase())) stretches.push([]);
    // A keyboard gives the first word of a note a capital.
    else if (/^[A-Z]/.test(word.text)) stretches.push(plain[word.end] === ' ' ? [word] : []);
    else stretches.at(-1)?.push(word);
  }
  return stretches;
}

/** A remark above a phrase may end in words just like the phrase's. */
function withoutFirstRow(plain: string, words: readonly Written[]): Written[] {
  const lastOfRow = words.findIndex(({ end }) => plain[end] === '\n');
  return lastOfRow < 0 ? [] : words.slice(lastOfRow + 1);
}

function isSeedPhrase(clues: Clues, phrase: Span, words: readonly Written[]): boolean {
  const inflected = words.filter(({ text }) => INFLECTED.test(text)).length;
  const toLabel = distanceTo(clues, phrase, 'seedPhrase', 'wallet');
  if (distanceTo(clues, phrase, 'wordList') < Math.min(toLabel, REACH) && inflected > 0)
    return false;
  if (toLabel <= REACH) return inflected <= words.length / 5;
  return (
    LENGTHS.includes(words.length) &&
    inflected <= 1 &&
    fillsItsRow(clues, phrase) &&
    words.slice(1).every(({ text }) => /^[a-z]{3,8}$/.test(text)) &&
    !clues.plain.slice(phrase.start, phrase.end).includes(',') &&
    distanceTo(clues, phrase, 'wordList') > REACH
  );
}

/** The words that restore a wallet. A phrase is one secret, so that its words' lengths do not show. */
export function findSeedPhrases(clues: Clues): Secret[] {
  const { plain } = clues;
  const numbered = matchesIn(plain, NUMBERED_RUN).filter((run) => {
    const words = matchesIn(clues.lower, WORD, run).map((word) => ({
      ...word,
      text: plain.slice(word.start, word.end),
    }));
    const isWhole = words.length >= FEWEST_WORDS;
    return (isWhole || cuesOf(clues, 'seedPhrase').length > 0) && isSeedPhrase(clues, run, words);
  });
  const unnumbered = matchesIn(plain, RUN)
    .flatMap((run) => stretchesOf(plain, run))
    .flatMap((words) => [words, withoutFirstRow(plain, words)])
    .flatMap((words) => {
      const phrase = { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
      return words.length >= FEWEST_WORDS && isSeedPhrase(clues, phrase, words) ? [phrase] : [];
    });
  return asSecrets('recovery', [...numbered, ...unnumbered]);
}
