import type { Span } from '@/core/api/model';
import { wordsFor } from '../languages/scan';
import type { Role } from '../languages/secrets/types';
import { lineAfter, lineBefore, skipBack } from '../text/spans';
import { cueBefore, type Clues } from './clues';

// What stands right beside a value, whichever label claims it.

/** What announces a value: a colon or the like, a word like "is", or one like "to". */
export type Opening = 'sign' | 'is' | 'lead' | 'none';

export const SAYS_SOMETHING = /[A-Za-z\dÀ-ÿ\u3041-\ud7a3]/;
const BEFORE_A_VALUE = ' \n"\'“”„«»「『【[(<*`、';
const SIGNS = ':=→⇒>- ';
const MESSAGE_TIME = / \d\d?:\d\d(?: ?[AP]M)?$/i;

export const statingWords = wordsFor((words) => words.secrets.is);
const adverbs = wordsFor((words) => words.secrets.adverbs);
const leadingWords = wordsFor((words) => words.secrets.leads);
const numberWords = wordsFor((words) => words.labels.number);

/** What announces the value at an offset, and where that starts. */
export function openingOf({ lower }: Clues, offset: number): { opening: Opening; start: number } {
  const afterSign = skipBack(lower, offset, BEFORE_A_VALUE);
  const start = skipBack(lower, afterSign, SIGNS);
  const adverb = adverbs().before(lower, start);
  const verbEnd = adverb ? skipBack(lower, adverb.start, ' \n') : start;
  const stating = statingWords().before(lower, verbEnd);
  const word = stating ?? leadingWords().before(lower, start);
  if (start < afterSign) return { opening: 'sign', start: word?.start ?? start };
  if (!word) return { opening: 'none', start };
  return { opening: stating ? 'is' : 'lead', start: word.start };
}

/** The rest of a row, without the time that a chat puts beside a message. */
export function restOfRow({ plain }: Clues, offset: number): string {
  return lineAfter(plain, offset, 80).replace(MESSAGE_TIME, '');
}

export function endsItsRow(clues: Clues, { end }: Span): boolean {
  return !SAYS_SOMETHING.test(restOfRow(clues, end));
}

export function fillsItsRow(clues: Clues, value: Span): boolean {
  return !SAYS_SOMETHING.test(lineBefore(clues.plain, value.start, 20)) && endsItsRow(clues, value);
}

/** Whether a word of these roles is the value's own label, as in "Order no. 48213". */
export function isLabelledAs(clues: Clues, value: Span, ...roles: Role[]): boolean {
  const { lower } = clues;
  const cueEnd = Math.max(
    ...roles.map((role) => cueBefore(clues, role, value.start)?.end ?? -Infinity),
  );
  if (value.start - cueEnd > 20) return false;
  const wordEnd = skipBack(lower, value.start, ' \n:=#.°"“(*');
  const word =
    numberWords().before(lower, wordEnd) ??
    statingWords().before(lower, wordEnd) ??
    adverbs().before(lower, wordEnd);
  return cueEnd >= (word ? skipBack(lower, word.start, ' ') : wordEnd);
}

/** Whether its row calls the value a number of any sort: "Terminal no. 48213". */
export function isNumbered({ lower }: Clues, { start }: Span): boolean {
  const word = numberWords().before(lower, skipBack(lower, start, ' :#.°'));
  return word !== undefined && !statingWords().before(lower, word.end);
}
