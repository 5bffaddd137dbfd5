import type { Span } from '@/core/api/model';

export interface Found<Value> extends Span {
  value: Value;
}

/** Folded phrases with their meanings, to be found in folded text. Latin ones match whole words. */
export interface Lexicon<Value = true> {
  /** The longest one that starts at an offset. */
  at(text: string, start: number): Found<Value> | undefined;
  /** The longest one that ends at an offset. */
  before(text: string, end: number): Found<Value> | undefined;
  /** From left to right, without overlaps. */
  all(text: string): Found<Value>[];
}

function isLetter(text: string, at: number): boolean {
  const code = text.charCodeAt(at);
  return code >= 97 && code <= 122;
}

function splitsAWord(text: string, at: number): boolean {
  return isLetter(text, at) && isLetter(text, at - 1);
}

/** Where a phrase may start: a Latin word, or any other character that is no digit or space. */
const HEAD = /[a-z]+|[^a-z\d\s]/g;
let lastHeads = { text: '', heads: [] as string[] };

/** Several lexicons search one text in a row, and share this work. */
function headsOf(text: string): string[] {
  if (lastHeads.text !== text) lastHeads = { text, heads: text.match(HEAD) ?? [] };
  return lastHeads.heads;
}

export function lexiconOf<Value>(entries: Iterable<readonly [string, Value]>): Lexicon<Value> {
  const values = new Map(entries);
  const lengths = [...new Set([...values.keys()].map((phrase) => phrase.length))].sort(
    (a, b) => b - a,
  );
  const heads = new Set([...values.keys()].map((phrase) => phrase.match(HEAD)?.[0]));

  function longest(text: string, edge: number, direction: 1 | -1): Found<Value> | undefined {
    if (splitsAWord(text, edge)) return undefined;
    for (const length of lengths) {
      const other = edge + direction * length;
      if (other < 0 || other > text.length) continue;
      const start = direction > 0 ? edge : other;
      const value = values.get(text.slice(start, start + length));
      if (value !== undefined && !splitsAWord(text, other))
        return { start, end: start + length, value };
    }
    return undefined;
  }

  return {
    at: (text, start) => longest(text, start, 1),
    before: (text, end) => longest(text, end, -1),
    all(text) {
      const found: Found<Value>[] = [];
      let [start, covered] = [-1, 0];
      for (const head of headsOf(text).filter(heads.has, heads)) {
        do start = text.indexOf(head, start + 1);
        while (splitsAWord(text, start) || (start >= 0 && splitsAWord(text, start + head.length)));
        const match = start >= covered && longest(text, start, 1);
        if (!match) continue;
        found.push(match);
        covered = match.end;
      }
      return found;
    },
  };
}

export function phrasesOf(phrases: readonly string[]): Lexicon<string> {
  return lexiconOf(phrases.map((phrase) => [phrase, phrase]));
}
