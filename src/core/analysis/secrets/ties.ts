import { wordsFor } from '@/core/details/scan';
import type { Span } from '@/core/model';
import { lineAfter, lineBefore, skipBack, skipOn } from '@/core/text/spans';
import type { Role } from '@/core/vocabulary/secrets/types';
import { cueBefore, type Clues } from './clues';

/** How a value stands to a label, from the surest way to the loosest. */
export const TIES = [
  /** "PIN: 4821", on one row or on two. */
  'beside',
  /** "The PIN for the side door is 4821", or "4821 is your PIN". */
  'stated',
  /** "What's the PIN?", and in a later sentence "try 4821". */
  'answer',
  /** Alone on a row further down. */
  'row',
  /** "Type 4821 when it asks for a PIN". */
  'sentence',
  /** In the row under a row of headings. */
  'column',
  'near',
] as const;
export type Tie = (typeof TIES)[number];

/** What announces a value: a colon or the like, a word like "is", or one like "to". */
export type Opening = 'sign' | 'is' | 'lead' | 'none';

const REACH = {
  stated: 120,
  led: 30,
  sentence: 60,
  statedBackwards: 45,
  answer: 120,
  shortClause: 16,
};
const AROUND_A_VALUE = ' \n"\'“”„«»「『【[(<*`、';
const SIGNS = ':=→⇒>- ';
const SAYS_SOMETHING = /[A-Za-z\dÀ-ÿ\u3041-\ud7a3]/;
/** Neither "(case sensitive)" nor "no." parts a label from its value. */
const REMARK = /\([^()\n]{1,40}\)|^ n[or°º]\.?(?= ?$)/i;
/** A row that starts in lower case goes on with the sentence above it. */
const SENTENCE_END = /[^\s.]{3}\.\s(?!\d)|[!?。]|\n(?![a-zà-ÿ])/;
/** The rest of a question, then at most a name and a time, and the start of the reply. */
const QUESTION = /^[^\n.。]{0,40}[?\n](?:[^\n]{0,24}\n){0,4}[^\n]{0,40}$/;

const statingWords = wordsFor((words) => words.secrets.is);
const leadingWords = wordsFor((words) => words.secrets.leads);
const askingWords = wordsFor((words) => words.secrets.asks);
const numberWords = wordsFor((words) => words.labels.number);

export const isSure = (tie: Tie): boolean => tie === 'beside' || tie === 'stated';

/** What announces the value at an offset, and where that starts. */
export function openingOf({ lower }: Clues, offset: number): { opening: Opening; start: number } {
  const afterSign = skipBack(lower, offset, AROUND_A_VALUE);
  const start = skipBack(lower, afterSign, SIGNS);
  const stating = statingWords().before(lower, start);
  const word = stating ?? leadingWords().before(lower, start);
  if (start < afterSign) return { opening: 'sign', start: word?.start ?? start };
  if (!word) return { opening: 'none', start };
  return { opening: stating ? 'is' : 'lead', start: word.start };
}

export function endsItsRow({ plain }: Clues, { end }: Span): boolean {
  // A chat puts the time beside a message.
  return !SAYS_SOMETHING.test(lineAfter(plain, end, 20).replace(/\d\d?:\d\d(?: ?[AP]M)?/i, ''));
}

export function fillsItsRow(clues: Clues, value: Span): boolean {
  return !SAYS_SOMETHING.test(lineBefore(clues.plain, value.start, 20)) && endsItsRow(clues, value);
}

/** Whether a word of these roles is the value's own label, as in "Order no. 48213". */
export function isLabelledAs(clues: Clues, value: Span, ...roles: Role[]): boolean {
  const { lower } = clues;
  const afterNumberWord = skipBack(lower, value.start, ' \n:=#.°"“(*');
  const numberWord = numberWords().before(lower, afterNumberWord);
  const labelEnd = numberWord ? skipBack(lower, numberWord.start, ' ') : afterNumberWord;
  return roles.some((role) => (cueBefore(clues, role, value.start)?.end ?? -1) >= labelEnd);
}

/** Whether its row calls the value a number of any sort: "Terminal no. 48213". */
export function isNumbered({ lower }: Clues, { start }: Span): boolean {
  const word = numberWords().before(lower, skipBack(lower, start, ' :#.°'));
  return word !== undefined && !statingWords().before(lower, word.end);
}

function isAskedFor({ lower }: Clues, label: Span): boolean {
  const rest = lineAfter(lower, label.end, 40);
  return (
    rest.includes('?') ||
    askingWords().all(`${lineBefore(lower, label.start, 40)} ${rest}`).length > 0
  );
}

function tieToEarlierLabel(clues: Clues, label: Span, value: Span): Tie {
  const { plain } = clues;
  const { opening, start } = openingOf(clues, value.start);
  const gap = plain.slice(label.end, value.start);
  const between = plain.slice(label.end, start).replace(REMARK, '');
  const inOneSentence = !SENTENCE_END.test(between);
  if (inOneSentence && !SAYS_SOMETHING.test(between) && !/[,;]/.test(between)) return 'beside';
  const reach = opening === 'lead' ? REACH.led : REACH.stated;
  if (inOneSentence && opening !== 'none' && between.length <= reach) return 'stated';

  const opensAClause =
    opening === 'is' &&
    SENTENCE_END.test(plain.slice(label.end, start + 1).slice(-REACH.shortClause));
  if (
    gap.length <= REACH.answer &&
    (opensAClause || (QUESTION.test(gap) && isAskedFor(clues, label)))
  )
    return 'answer';
  if (fillsItsRow(clues, value)) return 'row';
  if (gap.length <= REACH.sentence && !SENTENCE_END.test(gap)) return 'sentence';
  const isUnderLastHeading =
    /^ ?\n[^\n:]{1,40}$/.test(gap) && opening === 'none' && endsItsRow(clues, value);
  return isUnderLastHeading ? 'column' : 'near';
}

function tieToLaterLabel(clues: Clues, label: Span, value: Span): Tie {
  const { plain, lower } = clues;
  const gap = plain.slice(value.end, label.start);
  if (/^\n[^\n]{0,20}$/.test(gap) && fillsItsRow(clues, value)) return 'column';
  if (gap.length > REACH.sentence || SENTENCE_END.test(gap)) return 'near';
  const stating = statingWords().at(lower, skipOn(lower, value.end, ' "”」】])'));
  return stating && gap.length <= REACH.statedBackwards ? 'stated' : 'sentence';
}

export function tieOf(clues: Clues, label: Span, value: Span): Tie {
  return value.start < label.start
    ? tieToLaterLabel(clues, label, value)
    : tieToEarlierLabel(clues, label, value);
}
