import { wordsFor } from '@/core/details/scan';
import { sumOf } from '@/core/lists';
import { lineAfter, lineBefore } from '@/core/text/spans';
import { isCjk } from '@/core/text/words';
import type { Role } from '@/core/vocabulary/secrets/types';
import { namesAnotherCode, type Candidate, type Written } from './candidates';
import { distanceTo, type Clues } from './clues';
import { isCommonWord, isOrdinaryWord } from './ordinary-words';
import { bare, isYear } from './shapes';
import { fillsItsRow, isLabelledAs, isSure, openingOf } from './ties';

// No one sign makes a number a secret, so each sign gives points. "Your code is 4821" has 4 for its
// shape, 6 for its label, 2 for "your" and 2 for "is". "Code 4821" has only the first two.

export const ENOUGH_POINTS = 12;

/** By how firmly the value is tied to the label. */
const LABEL_POINTS = {
  pin: { sure: 14, loose: 8, near: 4 },
  recoveryCode: { sure: 10, loose: 6, near: 0 },
  oneTimeCode: { sure: 14, loose: 9, near: 6 },
  maybeOneTimeCode: { sure: 8, loose: 6, near: 3 },
  code: { sure: 6, loose: 4, near: 1 },
} satisfies Partial<Record<Role, object>>;
export type CodeLabel = keyof typeof LABEL_POINTS;

const CONTEXT_POINTS: readonly [Role, number][] = [
  ['secrecy', 4],
  ['signIn', 4],
  ['authenticator', 4],
  ['lock', 4],
  ['enter', 2],
  ['shortLived', 2],
  ['lasting', 2],
];
const MOST_FOR_CONTEXT = 8;
const SAME_SENTENCE = 40;
export const SAME_MESSAGE = 160;

const possessives = wordsFor((words) => words.secrets.your);

export const hasSixDigits = (text: string): boolean =>
  /^(?:[A-Z]{1,3}-)?\d{3} ?-? ?\d{3}$/.test(text);

function shapePoints(text: string): number {
  const code = bare(text);
  // A box for each digit, or a keypad's closing key.
  if (/^\d(?: \d){3,7}$|\d{3}[#*]$/.test(text)) return '0123456789'.includes(code) ? 0 : 8;
  if (hasSixDigits(text)) return code.endsWith('000') ? 2 : 6;
  if (/^\d+$/.test(code)) {
    if (code.length <= 3) return -4;
    if (isYear(text) || code.length > 8) return 0;
    // No quantity starts with a zero, and many end with two.
    if (code.startsWith('0')) return 5;
    return code.endsWith('00') ? 2 : 4;
  }
  if (!/\d/.test(code)) {
    const isNoWord = /[^AEIOUY-]{4}|^...-...$/.test(text) && !isOrdinaryWord(text);
    return isNoWord && code.length >= 5 ? -1 : -Infinity;
  }
  if (code.length === 3) return -Infinity;
  // A word with a number, such as SAVE20, or a number with its unit.
  if (/^[A-Za-z]{3,}\d+$|^\d+[A-Za-z]{3,}$|^\d+[a-z]{2}$|^\d\d?h\d\d$/.test(code)) return -4;
  // A misread digit, or the A and B of a door's keypad.
  return /^[\dOIl]{6}$|^[\dAB]{5,6}$/.test(code) ? 4 : 2;
}

/** A code is announced, or set apart. A number with a noun after it counts something. */
function placePoints(clues: Clues, value: Written): number {
  const { opening } = openingOf(clues, value.start);
  if (fillsItsRow(clues, value) || opening === 'is' || isLabelledAs(clues, value, 'enter'))
    return 2;
  if (opening !== 'none') return 1;
  const nextWord = /^ ([a-zà-ÿ]{5,})/.exec(lineAfter(clues.plain, value.end, 20))?.[1];
  return nextWord && !isCommonWord(nextWord) && distanceTo(clues, value, 'signIn', 'enter') > 1
    ? -2
    : 0;
}

function followsANoun(clues: Clues, value: Written): boolean {
  const word = /([A-Za-zÀ-ÿ]{4,})(?: ?:)? $/.exec(lineBefore(clues.plain, value.start, 24))?.[1];
  return word !== undefined && /^[A-Z]/.test(word) && placePoints(clues, value) < 2;
}

function contextPoints(clues: Clues, value: Written): number {
  const has = (role: Role): boolean => distanceTo(clues, value, role) <= SAME_MESSAGE;
  const inFavour = sumOf(CONTEXT_POINTS, ([role, points]) => (has(role) ? points : 0));
  // Bookings and offers mostly have letters in their codes.
  const against = has('otherCode') ? (/[A-Za-z].*[A-Za-z]/.test(value.text) ? 7 : 3) : 0;
  return Math.min(inFavour, MOST_FOR_CONTEXT) - against;
}

/** "Your Acme code" is someone's own, while "branch code" names some other sort. */
function ownerPoints(clues: Clues, { label }: Candidate): number {
  const before = lineBefore(clues.lower, label.start, 30);
  if (possessives().all(before).length > 0) return 2;
  // "Lockbox: code 4821"
  if (distanceTo(clues, label, 'pin') <= 30) return 4;
  const wordBefore = /([a-z\u3041-\ud7a3]+)[ -]?$/.exec(before)?.[1];
  return wordBefore && !isCommonWord(wordBefore) ? -1 : 0;
}

export function pointsWithLabel(clues: Clues, candidate: Candidate, role: CodeLabel): number {
  const { text, tie, start, label } = candidate;
  const shape = shapePoints(text);
  const isVague = role === 'code' || role === 'maybeOneTimeCode';
  // Context alone cannot make a code of a year or a word, nor of a number at the label's far edge.
  if (!isSure(tie) && shape < (tie === 'row' || tie === 'answer' ? 2 : 4)) return -Infinity;
  if (isVague && namesAnotherCode(clues, candidate)) return -Infinity;
  // In another sentence, "Case 482913" has a label of its own.
  if (
    tie === 'near' &&
    (followsANoun(clues, candidate) || (shape < 6 && placePoints(clues, candidate) < 2))
  )
    return -Infinity;
  // In "Code Netflix 4821", one word only says which code.
  const isAlmostBeside = /^ [a-z]{2,14} $/.test(clues.lower.slice(label.end, start));
  const firmness = isSure(tie) || isAlmostBeside ? 'sure' : tie === 'near' ? 'near' : 'loose';
  // "4821 is your code" announces it from behind.
  const place = isSure(tie) && start < label.start ? 2 : placePoints(clues, candidate);
  // Further off, a number that nothing announces more likely belongs to the word before it.
  const isAdrift =
    firmness !== 'sure' &&
    place <= 0 &&
    start > label.start &&
    !hasSixDigits(text) &&
    /[a-z] $/.test(lineBefore(clues.lower, start, 2));
  return (
    shape +
    place +
    LABEL_POINTS[role][firmness] +
    (isAdrift ? -2 : 0) +
    (isVague ? ownerPoints(clues, candidate) : 0) +
    Math.max(contextPoints(clues, candidate), isVague || !isSure(tie) ? -Infinity : 0)
  );
}

/** "Enter 4821 to sign in", "side gate 4821", or a number on its own row in a mail about signing in. */
export function pointsWithoutLabel(clues: Clues, value: Written): number {
  const shape = shapePoints(value.text);
  const place = placePoints(clues, value);
  // A value with a label has had its chance.
  if (shape < (isLabelledAs(clues, value, 'enter') ? 2 : 4) || isLabelledAs(clues, value, 'code'))
    return -Infinity;
  const points = shape + place + contextPoints(clues, value);
  if (isLabelledAs(clues, value, 'lock')) return points + 4;
  const startsItsRow = lineBefore(clues.plain, value.start, 1) === '';
  const standsOut =
    place > 0 ||
    (shape >= 6 && (startsItsRow || isCjk(clues.plain.charAt(value.start - 2)))) ||
    shape === 8;
  if (!standsOut || followsANoun(clues, value)) return -Infinity;
  const isCloseToItsPurpose =
    !fillsItsRow(clues, value) && distanceTo(clues, value, 'signIn', 'lock') <= SAME_SENTENCE;
  return points + (isCloseToItsPurpose ? 3 : 0);
}
