import type { Secret, Span } from '@/core/api/model';
import type { Role } from '../languages/secrets/types';
import { lineBefore, skipBack } from '../text/spans';
import { hasAnotherMeaning, matchesNear, type Written } from './candidates';
import { distanceTo, type Clues } from './clues';
import { endsItsRow } from './place';
import { asSecrets, isNoPassword } from './shapes';

/** A word of letters and something else. Brackets and slashes would make it code or a path. */
const MIXED_WORD =
  /(?<![!-9;-~])(?=[\w!#$%&*@^-]{0,30}[a-z])(?=[A-Za-z_-]{0,30}[\d!#$%&*@])[\w!#$%&*@^-]{7,32}(?![!-+\--~])/g;
const TOPICS: readonly Role[] = ['account', 'network', 'password', 'signIn'];
const REACH = 160;

/** Sites ask a password for a digit and a sign. Among names, only "sam#4821" and "node@20" have both. */
const meetsPasswordRules = ({ text }: Written): boolean =>
  /\d/.test(text) && /.[!$&*^]|[A-Z].*@|@.*[a-z]|@\d{3}|.#(?!\d{4}$)/.test(text);

/** "admin / hunter22", or a mail address with a word after or under it. */
function followsAName(clues: Clues, word: Span): boolean {
  const { plain } = clues;
  const nameEnd = skipBack(plain, word.start, ' \n/|:');
  const name = lineBefore(plain, nameEnd, 60);
  if (/\w@[\w-]+\.[a-z.]+$/.test(name)) return true;
  const row = { start: nameEnd - name.length, end: nameEnd };
  return (
    / [/|]\s$/.test(plain.slice(nameEnd, word.start)) &&
    distanceTo(clues, row, 'account', 'network') === 0
  );
}

/** Passwords with no label of their own, as people jot them down beside a user's name. */
export function findLogins(clues: Clues): Secret[] {
  const words = matchesNear(clues, { roles: TOPICS, shape: MIXED_WORD, reach: REACH }).filter(
    (word) =>
      /\d/.test(word.text) &&
      !/^[@#]/.test(word.text) &&
      !isNoPassword(word.text) &&
      !hasAnotherMeaning(clues, word),
  );
  const sure = words.filter((word) => meetsPasswordRules(word) || followsAName(clues, word));
  // Beside one password, the others of a list need not be as plain to see.
  const listed = words.filter((word) => endsItsRow(clues, word));
  // "Mail - tulip22" and "Bank - rose77", under a heading such as "Passwords".
  const entries = listed.filter(
    (word) =>
      lineBefore(clues.plain, word.start, 3) === ' - ' &&
      distanceTo(clues, word, 'password') <= REACH,
  );
  return sure.length > 0 || entries.length >= 2 ? asSecrets('password', [...sure, ...listed]) : [];
}
