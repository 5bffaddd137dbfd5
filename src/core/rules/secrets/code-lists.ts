import { sumBy } from 'es-toolkit/math/sumBy';
import type { Secret } from '@/core/api/model';
import type { Role } from '../languages/secrets/types';
import { matchesIn, type Written } from './candidates';
import { detailAt, distanceTo, type Clues } from './clues';
import { isLabelledAs } from './place';
import { asSecrets, isYear } from './shapes';

/** A row of digits in small groups counts as one word. */
const WORD = /^\d{3}(?: \d{2,3}){1,3}$|(?<![\w@/])[A-Za-z\d][A-Za-z\d-]{2,60}(?![\w@/])/gm;
/** Between two codes of a list: spaces, commas, bullets, and the next one's number. */
const SEPARATOR = /^[^\w\u3041-\ud7a3]{1,6}(?:\d\d?[^\w\u3041-\ud7a3]{1,4})?$/;
const TWO_EVEN_HALVES = /^(?:[a-z]{4}-[a-z]{4}|[a-z]{5}-[a-z]{5})$/i;
const AUTHENTICATOR_CODE = /^\d{3} \d{3}(?=(?: \d\d?s?)?$)/gm;
const TOPICS: readonly Role[] = ['recoveryCode', 'secrecy', 'authenticator', 'oneTimeCode'];
const REACH = 400;
const FEWEST_CHARACTERS = 12;

function isCode(clues: Clues, word: Written): boolean {
  if (!/\d/.test(word.text) && !TWO_EVEN_HALVES.test(word.text)) return false;
  const kind = detailAt(clues, word)?.kind;
  return kind !== 'date' && kind !== 'link';
}

/** Now and then a random code has no digit. It is still as long as the code beside it. */
function isLike(word: Written, code: Written | undefined): boolean {
  if (code?.text.length !== word.text.length || /^[A-Z][a-z]+$/.test(word.text)) return false;
  return /\d/.test(code.text) && /[A-Za-z]/.test(code.text);
}

function isRecoveryList(clues: Clues, list: readonly Written[]): boolean {
  const codes = list.filter(({ text }) => text.length > 3 && !isYear(text));
  const characters = sumBy(codes, ({ text }) => text.length);
  const isNear = (...roles: Role[]): boolean =>
    codes.some((code) => distanceTo(clues, code, ...roles) <= REACH);
  if (codes.length < 2 || characters < FEWEST_CHARACTERS) return false;
  if (isNear('recoveryCode')) return true;
  // Where the heading is off the screen, the list must speak for itself.
  const isEven = codes.every(({ text }) => text.length === codes[0]?.text.length);
  return isEven && codes.length >= 3 && characters >= 2 * FEWEST_CHARACTERS && isNear(...TOPICS);
}

/** Lists of recovery codes, in rows, in columns or in a sentence. */
export function findCodeLists(clues: Clues): Secret[] {
  if (!TOPICS.some((role) => clues.cues.has(role))) return [];
  const { plain } = clues;
  const codes = matchesIn(plain, WORD).filter(
    (word, at, words) =>
      isCode(clues, word) || isLike(word, words[at - 1]) || isLike(word, words[at + 1]),
  );
  const lists: Written[][] = [];
  codes.forEach((code, at) => {
    const previous = codes[at - 1];
    if (previous && SEPARATOR.test(plain.slice(previous.end, code.start))) lists.at(-1)?.push(code);
    else lists.push([code]);
  });
  return asSecrets('recovery', lists.filter((list) => isRecoveryList(clues, list)).flat());
}

/** An authenticator app shows a code under each account, and often the seconds that it has left. */
export function findAuthenticatorCodes(clues: Clues): Secret[] {
  const isNamed = clues.cues.has('authenticator');
  if (!isNamed && !clues.plain.includes('@')) return [];
  const codes = matchesIn(clues.plain, AUTHENTICATOR_CODE).filter(
    (code) => !isLabelledAs(clues, code, 'otherCode', 'otherValue'),
  );
  return isNamed || codes.length >= 2 ? asSecrets('code', codes) : [];
}
