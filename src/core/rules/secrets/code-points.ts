import { sumBy } from 'es-toolkit/math/sumBy';
import { wordsFor } from '../languages/scan';
import type { Role } from '../languages/secrets/types';
import { lineAfter, lineBefore } from '../text/spans';
import { isCjk } from '../text/words';
import { namesAnotherCode, type Candidate, type Written } from './candidates';
import { cueAfter, distanceTo, type Clues } from './clues';
import { NEVER, SHAPE, shapePoints } from './code-shapes';
import { isCommonWord } from './ordinary-words';
import { fillsItsRow, isLabelledAs, openingOf } from './place';
import { isSure } from './ties';

// No one sign makes a number a secret, so each sign gives points. "Your code is 4821" has 4 for its
// shape, 6 for its label, 2 for "your" and 2 for "is". "Code 4821" has only the first two.

export const ENOUGH_POINTS = 12;

const PLACE = { besideItsPurpose: 3, announced: 2, afterASign: 1, besideANoun: -2 };
const OWNER = { aLock: 4, someone: 2, unknownWord: -1 };

type Firmness = 'sure' | 'loose' | 'near';

/** By how firmly the value is tied to the label. */
const LABEL_POINTS = {
  pin: { sure: 14, loose: 8, near: 4 },
  recoveryCode: { sure: 10, loose: 6, near: 0 },
  oneTimeCode: { sure: 14, loose: 9, near: 6 },
  maybeOneTimeCode: { sure: 8, loose: 6, near: 3 },
  code: { sure: 6, loose: 4, near: 1 },
} satisfies Partial<Record<Role, Record<Firmness, number>>>;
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

/** Bookings and offers mostly have letters in their codes. */
const HAS_LETTERS = /[A-Za-z].*[A-Za-z]/;
const LIKE_A_BOOKING = /^(?=.*[A-Z].*[A-Z])[A-Z\d]{6,12}$/;

const possessives = wordsFor((words) => words.secrets.your);

/** A code is announced, or set apart. A number with a noun after it counts something. */
function placePoints(clues: Clues, value: Written): number {
  const { opening } = openingOf(clues, value.start);
  if (fillsItsRow(clues, value) || opening === 'is' || isLabelledAs(clues, value, 'enter'))
    return PLACE.announced;
  if (opening !== 'none') return PLACE.afterASign;
  const nextWord = /^ ([a-zà-ÿ]{5,})/.exec(lineAfter(clues.plain, value.end, 20))?.[1];
  return nextWord && !isCommonWord(nextWord) && distanceTo(clues, value, 'signIn', 'enter') > 1
    ? PLACE.besideANoun
    : 0;
}

/** "Case 482913" has a label of its own, though no vocabulary lists it. */
function followsANoun(clues: Clues, value: Written): boolean {
  const word = /([A-Za-zÀ-ÿ]{4,})(?: ?:)? $/.exec(lineBefore(clues.plain, value.start, 24))?.[1];
  return word !== undefined && /^[A-Z]/.test(word) && placePoints(clues, value) < PLACE.announced;
}

function contextPoints(clues: Clues, value: Written): number {
  const has = (role: Role): boolean => distanceTo(clues, value, role) <= SAME_MESSAGE;
  const inFavour = sumBy(CONTEXT_POINTS, ([role, points]) => (has(role) ? points : 0));
  const against = has('otherTopic') ? (HAS_LETTERS.test(value.text) ? 7 : 3) : 0;
  return Math.min(inFavour, MOST_FOR_CONTEXT) - against;
}

/** "Your Acme code" is someone's own, while "branch code" names some other sort. */
function ownerPoints(clues: Clues, { label }: Candidate): number {
  const before = lineBefore(clues.lower, label.start, 30);
  if (possessives().all(before).length > 0) return OWNER.someone;
  // "Lockbox: code 4821"
  if (distanceTo(clues, label, 'pin') <= 30) return OWNER.aLock;
  const wordBefore = /([a-z\u3041-\ud7a3]+)[ -]?$/.exec(before)?.[1];
  return wordBefore && !isCommonWord(wordBefore) ? OWNER.unknownWord : 0;
}

function firmnessOf({ lower }: Clues, { tie, label, start }: Candidate): Firmness {
  // In "Code Netflix 4821", one word only says which code.
  if (isSure(tie) || /^ [a-z]{2,14} $/.test(lower.slice(label.end, start))) return 'sure';
  return tie === 'near' ? 'near' : 'loose';
}

/** Away from its label, a value must look like a code and belong to nothing else. */
function loosePoints(clues: Clues, candidate: Candidate): number {
  const { text, tie, start, label } = candidate;
  const shape = shapePoints(text);
  const place = placePoints(clues, candidate);
  if (shape < (tie === 'row' || tie === 'answer' ? SHAPE.mixed : SHAPE.digits)) return NEVER;
  const isPlainNumber = shape < SHAPE.sixDigits;
  if (
    tie === 'near' &&
    (followsANoun(clues, candidate) || (isPlainNumber && place < PLACE.announced))
  )
    return NEVER;
  const followsAWord =
    place <= 0 && start > label.start && /[a-z] /.test(lineBefore(clues.lower, start, 2));
  return shape + place + (isPlainNumber && followsAWord ? PLACE.besideANoun : 0);
}

export function pointsWithLabel(clues: Clues, candidate: Candidate, role: CodeLabel): number {
  const { text, start, label } = candidate;
  const firmness = firmnessOf(clues, candidate);
  // "4821 is your code" announces it from behind.
  const own =
    firmness === 'sure'
      ? shapePoints(text) + (start < label.start ? PLACE.announced : placePoints(clues, candidate))
      : loosePoints(clues, candidate);
  const points = own + LABEL_POINTS[role][firmness];
  if (points === NEVER) return NEVER;
  if (role !== 'code' && role !== 'maybeOneTimeCode')
    // No subject nearby makes "your PIN is 4821" harmless.
    return firmness === 'sure' && points >= ENOUGH_POINTS
      ? points
      : points + contextPoints(clues, candidate);
  if (namesAnotherCode(clues, candidate)) return NEVER;
  // A "confirmation code" with letters names a booking, unless there is word of typing it in.
  const isForTyping =
    distanceTo(clues, candidate, 'signIn', 'secrecy', 'shortLived', 'enter') <= SAME_MESSAGE;
  if (role === 'maybeOneTimeCode' && LIKE_A_BOOKING.test(text) && !isForTyping) return NEVER;
  return points + ownerPoints(clues, candidate) + contextPoints(clues, candidate);
}

function standsOut(clues: Clues, value: Written): boolean {
  // "… 482913 to sign in", whatever the verb before it.
  const purpose = cueAfter(clues, 'signIn', value.end);
  if (purpose && purpose.start - value.end <= ' para '.length) return true;
  if (followsANoun(clues, value)) return false;
  const shape = shapePoints(value.text);
  const before = lineBefore(clues.plain, value.start, 2);
  // "4821 - use this to sign in"
  const opensItsMessage =
    before === '' && distanceTo(clues, value, 'enter', 'signIn') <= ' - please '.length;
  return (
    placePoints(clues, value) > 0 ||
    opensItsMessage ||
    shape === SHAPE.keyedIn ||
    (shape === SHAPE.sixDigits && isCjk(before))
  );
}

/** "Enter 4821 to sign in", "side gate 4821", or a number on its own row in a mail about signing in. */
export function pointsWithoutLabel(clues: Clues, value: Written): number {
  const shape = shapePoints(value.text);
  if (shape < SHAPE.mixed || (shape < SHAPE.digits && !isLabelledAs(clues, value, 'enter')))
    return NEVER;
  // What is called a code has been judged with that label.
  if (isLabelledAs(clues, value, 'code')) return NEVER;
  const points = shape + placePoints(clues, value) + contextPoints(clues, value);
  if (isLabelledAs(clues, value, 'lock')) return points + LABEL_POINTS.code.loose;
  if (!standsOut(clues, value)) return NEVER;
  const isBesideItsPurpose =
    (shape === SHAPE.sixDigits && isLabelledAs(clues, value, 'enter')) ||
    (!fillsItsRow(clues, value) && distanceTo(clues, value, 'signIn', 'lock') <= SAME_SENTENCE);
  return points + (isBesideItsPurpose ? PLACE.besideItsPurpose : 0);
}
