import type { Secret, Span } from '@/core/model';
import type { Role } from '@/core/vocabulary/secrets/types';
import { labelledValues, namesAnotherCode, type Candidate } from './candidates';
import { distanceTo, type Clues } from './clues';
import { isOrdinaryWord } from './ordinary-words';
import { asSecrets, bare, isStandIn, looksRandom, withItsRest } from './shapes';
import { fillsItsRow, isSure } from './ties';

const FORMS = [
  // JBSW Y3DP EHPK 3PXP, in either case
  /[A-Z\d]{4,5}(?: [A-Z\d]{4,6}){2,12}(?:\n[A-Z\d]{4}(?: [A-Z\d]{4}){1,12})?(?: \d{1,3}$)?/,
  /(?![a-z]{4} \d{4} )[a-z\d]{4}(?: [a-z\d]{4}){3,12}(?:\n[a-z\d]{4}(?: [a-z\d]{4}){1,12})?/,
  // AQ7X-KD92LM-4PZT, which may wrap or gain a space at a hyphen
  /[A-Z\d]{2,8}(?:\s?-\s?[A-Z\d]{3,8}){2,12}/,
  /[A-Za-z\d][\w+/.~-]{6,400}[A-Za-z\d]={0,2}/,
];
const LONG_CODE = new RegExp(
  `(?<![\\wÀ-ÿ+/.@-])(?:${FORMS.map((form) => form.source).join('|')})(?![\\w@(-])`,
  'gm',
);
const IN_GROUPS = /^(?:\w{2,8}[ -]){2,12}\w{2,8}$/;
const SHORTEST = { recoveryCode: 8, giftCode: 10, key: 16 };
const REACH = 240;

/** Whether a machine made it up. Words, dates, paths and SUMMER2027 are not. */
function isGenerated(clues: Clues, candidate: Candidate): boolean {
  const { text, tie } = candidate;
  if (isStandIn(text) || /^\d{1,4}[./-]\d\d?[./-]\d|\.[a-z]{2,4}(?:\/|$)/.test(text)) return false;
  // A name in a program: "collect-v8-coverage".
  if (/^[a-z]{4,}[_-]\D*\d?\D*[_-][a-z]{5,}$/.test(text)) return false;
  const groups = text.split(/[\s-]+/);
  if (groups.length >= 3 && groups.filter(isOrdinaryWord).length >= groups.length / 3) return false;
  if (looksRandom(text) || /^\d+$/.test(bare(text))) return true;
  const standsOut = isSure(tie) || fillsItsRow(clues, candidate);
  const isEven = groups.length >= 3 && groups.every(({ length }) => length === groups[0]?.length);
  if (isEven) return /\d/.test(text) || (standsOut && /[^aeiouy\s-]{4}|-/i.test(text));
  return standsOut && bare(text).length >= SHORTEST.key && /\d|[^aeiouy\W_]{6}/i.test(text);
}

/** Gift cards' codes, single recovery codes, and keys that only their label tells from a hash. */
export function findLongCodes(clues: Clues): Secret[] {
  const labelledAs = (role: Role, shortest: number, fits: (code: Candidate) => boolean): Span[] =>
    labelledValues(
      clues,
      { role, shape: LONG_CODE },
      (code) => bare(code.text).length >= shortest && fits(code) && isGenerated(clues, code),
    );
  const follows = (code: Candidate): boolean =>
    code.start > code.label.start ||
    isSure(code.tie) ||
    (fillsItsRow(clues, code) && IN_GROUPS.test(code.text));
  const isMoreThanANumber = (code: Candidate): boolean => /[A-Za-z]/.test(code.text);
  const isOwn = (code: Candidate): boolean =>
    follows(code) && (isMoreThanANumber(code) || code.tie !== 'near');
  const isSureWith =
    (...roles: Role[]) =>
    (code: Candidate): boolean =>
      (isSure(code.tie) || code.tie === 'row') &&
      distanceTo(clues, code.label, ...roles) <= REACH &&
      !namesAnotherCode(clues, code);

  const keys = [
    ...labelledAs('key', SHORTEST.key, isOwn),
    ...labelledAs('key', SHORTEST.recoveryCode, ({ tie }) => tie === 'beside'),
    ...labelledAs(
      'maybeKey',
      SHORTEST.key,
      (code) =>
        (isSure(code.tie) || (code.tie !== 'near' && looksRandom(code.text))) &&
        isMoreThanANumber(code) &&
        follows(code),
    ),
    ...labelledAs('code', SHORTEST.key, isSureWith('enter', 'secrecy')),
    // The alphabet of an authenticator's setup key has no 0, 1, 8 or 9, but a recogniser's does.
    ...labelledAs(
      'authenticator',
      SHORTEST.key,
      (code) =>
        follows(code) && /^(?:[A-Z\d\s-]+|[a-z\d\s]+)$/.test(code.text) && isMoreThanANumber(code),
    ),
  ];
  return [
    ...asSecrets('recovery', labelledAs('recoveryCode', SHORTEST.recoveryCode, isOwn)),
    ...asSecrets(
      'key',
      keys.map((key) => withItsRest(clues.plain, key)),
    ),
    ...asSecrets('card', [
      ...labelledAs('giftCard', SHORTEST.giftCode, isOwn),
      ...labelledAs('code', SHORTEST.recoveryCode, isSureWith('giftCard')),
    ]),
  ];
}
