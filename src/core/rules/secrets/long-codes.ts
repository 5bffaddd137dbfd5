import type { Secret } from '@/core/api/model';
import type { Role } from '../languages/secrets/types';
import { labelledValues, namesAnotherCode, type Candidate } from './candidates';
import { distanceTo, type Clues } from './clues';
import { isOrdinaryWord } from './ordinary-words';
import { fillsItsRow } from './place';
import { asSecrets, bare, isStandIn, looksRandom, withItsRest } from './shapes';
import { isSure } from './ties';

const FORMS = [
  // JBSW Y3DP EHPK 3PXP, in either case
  /[A-Z\d]{4,5}(?: [A-Z\d]{4,6}){2,12}(?:\n[A-Z\d]{4}(?: [A-Z\d]{4}){1,12})?(?: [A-Z\d]{1,3}$)?/,
  /(?![a-z]{4} \d{4} )[a-z\d]{4}(?: [a-z\d]{4}){3,12}(?:\n[a-z\d]{4}(?: [a-z\d]{4}){1,12})?/,
  // AQ7X-KD92LM-4PZT, which may wrap or gain a space at a hyphen
  /[A-Z\d]{2,8}(?:\s?-\s?[A-Z\d]{3,8}){2,12}/,
  /[A-Za-z\d][\w+/.~-]{6,400}[A-Za-z\d]={0,2}/,
];
const LONG_CODE = new RegExp(
  `(?<![\\wÀ-ÿ+/.@-])(?:${FORMS.map((form) => form.source).join('|')})(?![\\w@(-])`,
  'gm',
);
const PRODUCT_KEY = /^[A-Z\d]{5}(?:-[A-Z\d]{5}){4}$/;
const IN_GROUPS = /^(?:\w{2,8}[ -]){2,12}\w{2,8}$/;
const KEY_LENGTH = 16;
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
  return standsOut && bare(text).length >= KEY_LENGTH && /\d|[^aeiouy\W_]{6}/i.test(text);
}

const hasLetters = ({ text }: Candidate): boolean => /[A-Za-z]/.test(text);

/** Above its label, only a row of groups counts. Far from it, a mere number does not. */
function belongsToItsLabel(clues: Clues, code: Candidate): boolean {
  if (isSure(code.tie)) return true;
  if (code.tie === 'near' && !hasLetters(code)) return false;
  return code.start > code.label.start || (fillsItsRow(clues, code) && IN_GROUPS.test(code.text));
}

/** "Key" and "token" have other meanings, so a loose value must look random. */
function isVaguelyLabelledKey(clues: Clues, code: Candidate): boolean {
  const isLikely = isSure(code.tie) || (code.tie !== 'near' && looksRandom(code.text));
  return isLikely && hasLetters(code) && belongsToItsLabel(clues, code);
}

/** The key that sets up an authenticator app is written in one case. */
function isSetupKey(clues: Clues, code: Candidate): boolean {
  const isInOneCase = /^(?:[A-Z\d\s-]+|[a-z\d\s]+)$/.test(code.text);
  return isInOneCase && hasLetters(code) && belongsToItsLabel(clues, code);
}

/** Whether words of these roles explain what is only called a code. */
function isExplainedBy(clues: Clues, code: Candidate, roles: readonly Role[]): boolean {
  const isTied = isSure(code.tie) || code.tie === 'row';
  return (
    isTied && distanceTo(clues, code.label, ...roles) <= REACH && !namesAnotherCode(clues, code)
  );
}

interface Rule {
  role: Role;
  kind: Secret['kind'];
  shortest: number;
  fits(clues: Clues, code: Candidate): boolean;
}

const RULES: readonly Rule[] = [
  { role: 'recoveryCode', kind: 'recovery', shortest: 8, fits: belongsToItsLabel },
  { role: 'key', kind: 'key', shortest: KEY_LENGTH, fits: belongsToItsLabel },
  { role: 'key', kind: 'key', shortest: 8, fits: (_, { tie }) => tie === 'beside' },
  { role: 'maybeKey', kind: 'key', shortest: KEY_LENGTH, fits: isVaguelyLabelledKey },
  { role: 'authenticator', kind: 'key', shortest: KEY_LENGTH, fits: isSetupKey },
  {
    role: 'password',
    kind: 'password',
    shortest: KEY_LENGTH,
    fits: (_, { tie, text }) => isSure(tie) && IN_GROUPS.test(text),
  },
  { role: 'giftCard', kind: 'card', shortest: 10, fits: belongsToItsLabel },
  {
    role: 'code',
    kind: 'card',
    shortest: 8,
    fits: (clues, code) => isExplainedBy(clues, code, ['giftCard']),
  },
  {
    role: 'code',
    kind: 'key',
    shortest: KEY_LENGTH,
    fits: (clues, code) =>
      PRODUCT_KEY.test(code.text) || isExplainedBy(clues, code, ['enter', 'secrecy']),
  },
];

/** Gift cards' codes, single recovery codes, and keys that only their label tells from a hash. */
export function findLongCodes(clues: Clues): Secret[] {
  return RULES.flatMap(({ role, kind, shortest, fits }) => {
    const codes = labelledValues(
      clues,
      { role, shape: LONG_CODE },
      (code) => bare(code.text).length >= shortest && fits(clues, code) && isGenerated(clues, code),
    );
    const whole = kind === 'key' ? codes.map((key) => withItsRest(clues.plain, key)) : codes;
    return asSecrets(kind, whole);
  });
}
