import type { Secret } from '@/core/api/model';
import type { Role } from '../languages/secrets/types';
import {
  hasAnotherMeaning,
  isQuantity,
  labelledValues,
  matchesIn,
  matchesNear,
  namesAnotherCode,
  type Candidate,
  type Written,
} from './candidates';
import { distanceTo, type Clues } from './clues';
import {
  ENOUGH_POINTS,
  pointsWithLabel,
  pointsWithoutLabel,
  SAME_MESSAGE,
  type CodeLabel,
} from './code-points';
import { hasSixDigits } from './code-shapes';
import { asSecrets, bare, isYear } from './shapes';

/** Not the tail of an amount, a time, a path or a number that is partly hidden. */
const STARTS_FREE = String.raw`(?<![\d$€£¥₩+•…_/@*]|\d[.,:-]|[*•X]{2}[ -]|\.\.)`;
/** Chinese puts no space after a comma: "482913,5分钟" is no amount. */
const ENDS_FREE = String.raw`(?![\w%@€]|\*\*\*|[.:/-]\d|,\d(?!\d?[\u3041-\ud7a3]))`;
const FORMS = [
  // 482 913, or a box for each digit
  String.raw`(?<![A-Za-z])(?:\d(?: \d){3,7}|\d{1,5}(?: \d{2,5}| ?- ?\d{1,6}){1,5})`,
  // K4F 9TD
  String.raw`(?<![A-Za-z])(?=[A-Z]{0,3}\d)(?=\d{0,3}[A-Z])[A-Z\d]{3,4} (?=[A-Z]{0,3}\d)[A-Z\d]{3,4}`,
  // G-482913, 48A21, #1204#7731
  String.raw`(?<![A-Za-z])[#*]?[A-Z\d]{1,20}(?:[#*-][A-Z\d]{1,8}){0,4}`,
  // Kq7x9P
  String.raw`(?<![A-Za-z])[A-Za-z]{0,6}\d{1,6}[A-Za-z][A-Za-z\d]{0,8}`,
  // "is482913", where a space was lost
  String.raw`(?<=[a-z]{2})(?<!xx)\d{4,8}`,
];
const CODE = new RegExp(
  `(?=[A-Z\\d#*]|\\b[a-z])${STARTS_FREE}(?:${FORMS.join('|')})${ENDS_FREE}[#*]?`,
  'g',
);
const LABELS: readonly CodeLabel[] = [
  'recoveryCode',
  'pin',
  'oneTimeCode',
  'maybeOneTimeCode',
  'code',
];
/** With none of these nearby, a number without a label cannot have enough points. */
const PURPOSES: readonly Role[] = ['signIn', 'secrecy', 'authenticator', 'lock', 'enter'];
const LASTING: readonly Role[] = ['lock', 'lasting', 'giftCard', 'recoveryCode', 'network'];
const SAME_SCREEN = 400;
const NEXT_CODE = 32;

/** India calls its postcodes, which have six digits, PIN codes. */
function isPostcode(clues: Clues, { label, text }: Candidate): boolean {
  if (!/^[1-8]\d\d ?\d{3}$/.test(text) || !clues.lower.startsWith('pin', label.start)) return false;
  const toSecret = distanceTo(clues, label, 'lock', 'secrecy', 'signIn', 'cardNumber', 'giftCard');
  const toAddress = distanceTo(clues, label, 'postal');
  if (toSecret <= SAME_MESSAGE) return toAddress < toSecret;
  return toAddress <= SAME_MESSAGE || clues.lower.startsWith('pincode', label.start);
}

/** Clean up offers to archive old one-time codes, so any doubt makes a code a lasting one. */
function kindOf(clues: Clues, code: Written, label?: CodeLabel): Secret['kind'] {
  const has = (...roles: Role[]): boolean => distanceTo(clues, code, ...roles) <= SAME_MESSAGE;
  if (label === 'recoveryCode') return 'recovery';
  if (distanceTo(clues, code, ...LASTING) <= SAME_SCREEN) return 'pin';
  if (label === 'oneTimeCode') return 'code';
  if (label === 'pin' || (!label && has('pin', 'password'))) return 'pin';
  // A club's "code 4821 to log in" may be good for years, so one sign is not enough.
  const inWords = [
    has('signIn', 'oneTimeCode', 'authenticator'),
    has('shortLived'),
    has('secrecy'),
  ];
  const inForm = label === 'maybeOneTimeCode' || hasSixDigits(code.text);
  return [...inWords, inForm].filter(Boolean).length >= 2 ? 'code' : 'pin';
}

function labelledCodes(clues: Clues, role: CodeLabel): Candidate[] {
  return labelledValues(clues, { role, shape: CODE }, (candidate) => {
    const { length } = bare(candidate.text);
    if (length < 3 || length > (candidate.tie === 'beside' ? 24 : 9)) return false;
    if (isQuantity(clues, candidate) || (role === 'pin' && isPostcode(clues, candidate)))
      return false;
    // A "door code" or a "code de la porte" is as plain a label as a PIN.
    const namesALock =
      role === 'code' &&
      distanceTo(clues, candidate.label, 'lock') <= ' de la '.length &&
      !namesAnotherCode(clues, candidate);
    return pointsWithLabel(clues, candidate, namesALock ? 'pin' : role) >= ENOUGH_POINTS;
  });
}

/** "27B14, then 5590A": one label serves the codes of two doors. */
function codesLike(clues: Clues, { text, end }: Written): Written[] {
  return matchesIn(clues.plain, CODE, { start: end, end: end + 2 * NEXT_CODE }).filter(
    (next) =>
      next.start - end <= NEXT_CODE &&
      next.text.length === text.length &&
      /\d\d/.test(next.text) &&
      !isYear(next.text) &&
      !hasAnotherMeaning(clues, next),
  );
}

/** One-time codes, PINs, and the codes of doors and lockers. */
export function findLabelledCodes(clues: Clues): Secret[] {
  return LABELS.flatMap((role) =>
    labelledCodes(clues, role).flatMap((code) =>
      asSecrets(kindOf(clues, code, role), [code, ...codesLike(clues, code)]),
    ),
  );
}

export function findUnlabelledCodes(clues: Clues): Secret[] {
  return matchesNear(clues, { roles: PURPOSES, shape: CODE, reach: SAME_MESSAGE })
    .filter(
      (code) => pointsWithoutLabel(clues, code) >= ENOUGH_POINTS && !hasAnotherMeaning(clues, code),
    )
    .flatMap((code) => asSecrets(kindOf(clues, code), [code]));
}
