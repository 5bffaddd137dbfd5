import type { Span } from '@/core/api/model';
import { isCjk } from '../text/words';
import { allOf, occurs, startsCodePart, startsWords, type Condition } from './index-terms';
import type { Term } from './query';

/** One way in which a term can stand in a screenshot's folded words. */
export interface Variant {
  /** Holds for every screenshot in which `find` finds something, and for a few others. */
  condition: Condition;
  /** The condition also holds wherever the first tier finds the term. */
  coversFirstTier?: true;
  find(words: string): Span[];
}

const SHORTEST_INSIDE = 3;
/** From these lengths on, letters that run across a space do not do so by chance. */
const UNMISTAKABLE = { letters: 8, digits: 7, digitsFromWordStart: 4 };

/** Finds a string. A space at either end stands for a word's edge, and is no part of the span. */
export function literal(needle: string): Variant['find'] {
  const lead = needle.startsWith(' ') ? 1 : 0;
  const length = needle.trimEnd().length;
  return (words) => {
    const spans: Span[] = [];
    for (let at = words.indexOf(needle); at >= 0; at = words.indexOf(needle, at + length)) {
      spans.push({ start: at + lead, end: at + length });
    }
    return spans;
  };
}

export function pattern(
  source: string,
  accepts: (words: string, span: Span) => boolean = () => true,
): Variant['find'] {
  const regex = new RegExp(source, 'g');
  return (words) => {
    const spans: Span[] = [];
    for (let found = regex.exec(words); found; found = regex.exec(words)) {
      const span = { start: found.index, end: regex.lastIndex };
      if (accepts(words, span)) spans.push(span);
      else regex.lastIndex = found.index + 1;
    }
    return spans;
  };
}

/** Chinese, Japanese and Korean have no edges that a match must respect. */
function edge(word: string | undefined): string {
  return isCjk(word ?? '') ? '' : ' ';
}

/** Holds where the first tier finds a term this many times. */
export function foundTimes(term: Term, times: number): Condition {
  return allOf(term.words.slice(0, 4).map((word) => startsWords(word, times)));
}

/** The first tier: at the start of a word, or anywhere in CJK. A quoted phrase also ends at one. */
export function needleOf({ words, quoted }: Term): string {
  return edge(words[0]) + words.join(' ') + (quoted ? edge(words.at(-1)) : '');
}

export function prefixVariant(term: Term): Variant {
  return { condition: foundTimes(term, 1), find: literal(needleOf(term)) };
}

/** The words, with neighbours of one script joined. */
function stretches(words: readonly string[]): string[] {
  const joined: string[] = [];
  for (const word of words) {
    const last = joined.at(-1);
    if (last !== undefined && isCjk(last) === isCjk(word)) joined[joined.length - 1] = last + word;
    else joined.push(word);
  }
  return joined;
}

/** Tells "hydepark" in "Hyde Park" from "tea" in "white apple". */
function isMeant({ words: typed, quoted }: Term): (words: string, span: Span) => boolean {
  const letters = typed.join('');
  const hasDigit = /\d/.test(letters);
  const unmistakable = letters.length >= (hasDigit ? UNMISTAKABLE.digits : UNMISTAKABLE.letters);
  const numeric = hasDigit && letters.length >= UNMISTAKABLE.digitsFromWordStart;
  return (words, { start, end }) => {
    const starts = words[start - 1] === ' ' || !edge(typed[0]);
    const ends = words[end] === ' ' || !edge(typed.at(-1));
    if (starts && ends) return true;
    if (quoted) return false;
    const found = words.slice(start, end);
    return unmistakable || (numeric && starts) || found === letters || found === typed.join(' ');
  };
}

/** The same letters wherever they start, and however the recogniser or the user spaced them. */
function respaced(term: Term): Variant[] {
  const long = stretches(term.words).filter((run) => isCjk(run) || run.length >= SHORTEST_INSIDE);
  if (long.length === 0) return [];
  const source = term.words.map((word) => [...word].join(' ?')).join('[ |]?');
  return [
    {
      condition: allOf(long.slice(0, 4).map(occurs)),
      coversFirstTier: true,
      find: pattern(source, isMeant(term)),
    },
  ];
}

/** One or two letters are inside nearly everything, so they need a neighbour or a code around them. */
function short({ words, quoted }: Term, previous: Term | undefined): Variant[] {
  const word = words.join('');
  if (quoted || words.length > 1 || word.length >= SHORTEST_INSIDE || isCjk(word)) return [];
  const variants: Variant[] = [];
  const before = previous?.words.at(-1) ?? '';
  const joined = before + word;
  if (before && !isCjk(before)) {
    const inside = joined.length >= SHORTEST_INSIDE;
    const condition = inside ? occurs(joined) : startsWords(joined);
    variants.push({ condition, find: literal(inside ? joined : ` ${joined}`) });
  }
  if (/^\w\w$/.test(word)) {
    const otherKind = /^\d/.test(word) ? /[a-z]/ : /\d/;
    const find = pattern(word, (text, { start }) => otherKind.test(text.charAt(start - 1)));
    variants.push({ condition: startsCodePart(word), find });
  }
  return variants;
}

/** The second tier: inside a word or a code. */
export function insideVariants(term: Term, previous: Term | undefined): Variant[] {
  return [...respaced(term), ...short(term, previous)];
}
