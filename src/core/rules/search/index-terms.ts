import { isCjk, splitWords } from '../text/words';

/*
 * The terms of the full-text index. They only narrow a search: the stored words decide.
 *
 *   3xga    three words or more start with "ga"; for CJK, a character or a pair occurs that often
 *   2yreon  two words or more have a long prefix that starts with "re" and ends with "on"
 *   gate2   "ate2" occurs, once the spaces are taken out; likewise any three characters
 *   c22     "22" starts a part of a code, as in "b22"
 *
 * FTS5 keeps a few terms as signposts after they are deleted, so no term holds more than four
 * characters of a text. It deletes by term, so any change here needs the index rebuilt.
 */

const GRAM = 4;
const LONGEST_COUNTED_PREFIX = 12;
export const HIGHEST_COUNT = 64;
const CODE = /\d\D|\D\d/;
const SURROGATE = /[\ud800-\udfff]/g;

/** Terms are cut by code unit, which must not split a rare character in two. */
function withoutSurrogates(text: string): string {
  return text.replace(SURROGATE, '〓');
}

function prefixTerm(word: string, length: number): string {
  return length <= GRAM
    ? `x${word.slice(0, length)}`
    : `y${word.slice(0, 2)}${word.slice(length - 2, length)}`;
}

/** The offsets at which a word changes between letters and digits. */
function codeParts(word: string): number[] {
  const offsets: number[] = [];
  if (!CODE.test(word)) return offsets;
  for (let at = 1; at < word.length - 1; at++) {
    if (CODE.test(word.slice(at - 1, at + 1))) offsets.push(at);
  }
  return offsets;
}

/** Every term of one screenshot's words, parted by spaces. */
export function indexTerms(words: string): string {
  const terms: string[] = [];
  const counts = new Map<string, number>();
  const count = (term: string): void => {
    const times = (counts.get(term) ?? 0) + 1;
    counts.set(term, times);
    // A long prefix's first occurrence needs no term: its grams find it.
    if (times === 1 ? term[0] === 'x' : times <= HIGHEST_COUNT) terms.push(times + term);
  };

  let letters = '';
  let previous = '';
  const endLetters = (): void => {
    for (let at = 0; at + GRAM - 1 <= letters.length; at++) {
      terms.push(`g${letters.slice(at, at + GRAM - 1)} g${letters.slice(at, at + GRAM)}`);
    }
    letters = '';
  };

  for (const original of splitWords(words)) {
    const word = withoutSurrogates(original);
    if (isCjk(original)) {
      endLetters();
      for (const character of word) {
        count(`x${character}`);
        if (previous) count(`x${previous}${character}`);
        previous = character;
      }
    } else {
      previous = '';
      letters += word;
      const longest = Math.min(word.length, LONGEST_COUNTED_PREFIX);
      for (let length = 1; length <= longest; length++) count(prefixTerm(word, length));
      for (const at of codeParts(word)) terms.push(`c${word.slice(at, at + 2)}`);
    }
  }
  endLetters();
  return terms.join(' ');
}

/** An FTS5 query. Folded words hold letters and digits only, so none needs quoting. */
export type Condition = string;

export function allOf(conditions: readonly Condition[]): Condition {
  return `(${[...new Set(conditions)].join(' AND ')})`;
}

export function anyOf(conditions: readonly Condition[]): Condition {
  return `(${[...new Set(conditions)].join(' OR ')})`;
}

/** Pieces of one size that cover a word, or the start and the end of a long one. */
function cover(word: string, size: number): string[] {
  const pieces = [word.slice(-size)];
  for (let at = 0; at + size < word.length && pieces.length < 4; at += size) {
    pieces.push(word.slice(at, at + size));
  }
  return pieces;
}

/** Holds where `times` words or more start with this one, or where a CJK run occurs that often. */
export function startsWords(original: string, times = 1): Condition {
  const word = withoutSurrogates(original);
  const level = Math.min(times, HIGHEST_COUNT);
  if (isCjk(original)) return allOf(cover(word, 2).map((pair) => `${level}x${pair}`));
  const start =
    level + prefixTerm(word, Math.min(word.length, level > 1 ? LONGEST_COUNTED_PREFIX : GRAM));
  return word.length <= GRAM
    ? start
    : allOf([start, occurs(original.slice(Math.min(GRAM, word.length - GRAM)))]);
}

/** Holds where three letters or more, or any CJK, occur once the spaces are taken out. */
export function occurs(original: string): Condition {
  if (isCjk(original)) return startsWords(original);
  const word = withoutSurrogates(original);
  return allOf(cover(word, GRAM).map((gram) => `g${gram}`));
}

/** Holds where two characters start a part of a code. */
export function startsCodePart(pair: string): Condition {
  return `c${pair}`;
}
