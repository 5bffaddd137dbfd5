import { hashDistance } from '../layout/visual-hash';
import { sumOf } from '../lists';
import type { PlacedCode } from '../model';
import { sharedWords, wordSet } from '../text/similarity';
import { foldWords } from '../text/words';
import { isNamedAfter, type FileName } from './copy-names';
import { isSameFormat, isSameShape, type Format } from './format';
import { areLevel, type ScaledLine } from './places';
import { sayTheSame } from './same-text';

/** All that is known of what a picture shows. */
export interface Look extends FileName, Format {
  text: string;
  lines: ScaledLine[];
  codes: PlacedCode[];
  hash: string | null;
}

export const CELLS_A_HASH_ROW = 8;
/** The share of the hash's cells that resizing may clearly change. */
const MOST_HASH_DISTANCE = 0.02;
const TELLING = { characters: 20, shades: 5 };

export function hashBelowStatusBar(hash: string | null): string {
  return hash?.slice(CELLS_A_HASH_ROW) ?? '';
}

/** Two sketches on white under the word "Notes" agree in all that is stored, and prove nothing. */
function isTelling({ lines, hash }: Look): boolean {
  return (
    sumOf(lines, ({ text }) => text.length) >= TELLING.characters ||
    new Set(hash ?? '').size >= TELLING.shades
  );
}

function barcodesOf({ codes }: Look): string {
  return JSON.stringify(codes.map(({ value }) => value).sort());
}

function hashesAreClose({ hash: one }: Look, { hash: other }: Look): boolean {
  return !one || !other || hashDistance(one, other) <= MOST_HASH_DISTANCE;
}

function shareMostWords(one: Look, other: Look): boolean {
  const [oneWords, otherWords] = [wordSet(foldWords(one.text)), wordSet(foldWords(other.text))];
  return 2 * sharedWords(oneWords, otherWords) > Math.min(oneWords.size, otherWords.size);
}

/** Each line with its frame. An age that grows longer moves its row, so there only the text counts. */
function outlineOf(lines: readonly ScaledLine[]): string {
  const ticking = lines.filter(({ ticks }) => ticks);
  return JSON.stringify(
    lines.map((line) => (ticking.some((age) => areLevel(age, line)) ? line.text : line)),
  );
}

/** Frames and hash count too: they show a sign, a tick or a picture that was not read. */
function areExactlyAlike(one: Look, other: Look): boolean {
  if (outlineOf(one.lines) !== outlineOf(other.lines)) return false;
  return one.lines.some(({ ticks }) => ticks)
    ? hashesAreClose(one, other)
    : hashBelowStatusBar(one.hash) === hashBelowStatusBar(other.hash);
}

function areOneResized(one: Look, other: Look): boolean {
  if (!hashesAreClose(one, other)) return false;
  // Small print is misread after resizing, names and amounts too. Only the files' names excuse that.
  const namedAsCopies = isNamedAfter(one, other) || isNamedAfter(other, one);
  return (namedAsCopies && shareMostWords(one, other)) || sayTheSame(one.lines, other.lines);
}

export function areCopies(one: Look, other: Look): boolean {
  if (!isSameShape(one, other) || barcodesOf(one) !== barcodesOf(other)) return false;
  if (!isTelling(one) || !isTelling(other)) return false;
  // Captures from one device have one format. Equal pixels read equally, so any difference is real.
  return isSameFormat(one, other) ? areExactlyAlike(one, other) : areOneResized(one, other);
}
