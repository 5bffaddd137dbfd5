import { hashDistance } from '../layout/visual-hash';
import { sharedWords } from '../text/similarity';

export interface Look {
  words: ReadonlySet<string>;
  hash: string | null;
}

/** With fewer words than this, the same text says little: two photos under one toolbar. */
const TELLING_WORDS = 12;
const SHARED_WORDS = 0.9;
/** The share of the visual hashes' cells that may differ, with telling text and without. */
const HASH_DISTANCE = { withText: 0.15, alone: 0.03 };
const EDGE = 24;

/**
 * Two keys, of which near duplicates share at least one: all of their numbers, with the start or
 * the end of their words. So two receipts that differ in one amount never meet.
 */
export function bucketsOf(folded: string, hash: string | null): [string, string] {
  const digits = folded.replace(/\D+/g, '');
  const marks = folded.length < 2 * EDGE && hash ? hash : folded;
  return [`<${marks.slice(0, EDGE)}${digits}`, `>${marks.slice(-EDGE)}${digits}`];
}

export function looksAlike(one: Look, other: Look): boolean {
  const shared = sharedWords(one.words, other.words);
  if (shared < SHARED_WORDS * (one.words.size + other.words.size - shared)) return false;
  const telling = shared >= TELLING_WORDS;
  if (!one.hash || !other.hash) return telling;
  return hashDistance(one.hash, other.hash) <= HASH_DISTANCE[telling ? 'withText' : 'alone'];
}
