import type { Secret } from '@/core/api/model';
import { lowerOf } from '../text/flatten';
import { detailAt, type Clues } from './clues';
import { phraseFinder, type Phrase } from './phrase-finder';

/** A secret as it is written, in the forms that `plainOf` gives. */
export interface KnownSecret {
  kind: Secret['kind'];
  text: string;
}

const SHORTEST = 3;
/** From this length on, a secret is no part of another word or number by chance. */
const UNMISTAKABLE_LENGTH = 8;
/** A longer secret is looked for in pieces, which bounds the work at each place in the text. */
const LONGEST_PIECE = 32;

function phrasesOf(secret: KnownSecret): Phrase<KnownSecret>[] {
  // "4821#" is also "4821", and "Tulip22!" may have ended a sentence.
  const value = lowerOf(secret.text).replace(/[\s-]|^[#*]|[#*!]$/g, '');
  if (value.length < SHORTEST) return [];
  const isOpen = value.length >= UNMISTAKABLE_LENGTH;
  const count = Math.ceil(value.length / LONGEST_PIECE);
  const edge = (piece: number): number => Math.round((piece * value.length) / count);
  return Array.from({ length: count }, (_, piece) => ({
    text: value.slice(edge(piece), edge(piece + 1)),
    meaning: secret,
    openStart: isOpen,
    openEnd: isOpen,
  }));
}

/** Every place where one of these secrets stands, in any case and however it is spaced. */
export function findRepeats(clues: Clues, secrets: readonly KnownSecret[]): Secret[] {
  if (secrets.length === 0) return [];
  const phrases = new Map(secrets.flatMap(phrasesOf).map((phrase) => [phrase.text, phrase]));
  return phraseFinder([...phrases.values()])(clues.lower)
    .filter((repeat) => {
      // Hiding the year of a date would tell that the PIN is 2027.
      const detail = detailAt(clues, repeat);
      const isPartOfIt = detail && detail.end - detail.start > repeat.end - repeat.start;
      return !(isPartOfIt && (detail.kind === 'date' || detail.kind === 'price'));
    })
    .map(({ start, end, value }) => ({ kind: value.kind, start, end }));
}
