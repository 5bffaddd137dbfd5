import type { Span } from '@/core/api/model';
import { wordsFor } from '../languages/scan';
import { lineAfter, lineBefore, skipOn } from '../text/spans';
import type { Clues } from './clues';
import { isCommonWord } from './ordinary-words';
import {
  endsItsRow,
  fillsItsRow,
  isLabelledAs,
  openingOf,
  SAYS_SOMETHING,
  statingWords,
} from './place';

/** How a value stands to a label, from the surest way to the loosest. */
export type Tie =
  /** "PIN: 4821", on one row or on two. */
  | 'beside'
  /** "The PIN for the side door is 4821", or "4821 is your PIN". */
  | 'stated'
  /** "What's the PIN?", and in a later sentence "try 4821". */
  | 'answer'
  /** Alone on a row further down. */
  | 'row'
  /** "Type 4821 when it asks for a PIN". */
  | 'sentence'
  /** In the row under a row of headings. */
  | 'column'
  | 'near';

/** In characters, between a label and its value. */
const REACH = { stated: 120, led: 30, statedBackwards: 45, sentence: 60, answer: 120 };
/** "No, it's 4821" has so few characters before its verb. */
const SHORT_CLAUSE = 16;
/** Neither "(case sensitive)" nor "no." parts a label from its value. */
const REMARK = /\([^()\n]{1,40}\)|^ n[or°º]\.?(?= ?$)/i;
/** The stop of "Rs. 2500" or "Mr. Lee" ends nothing. */
const FULL_STOP = /(?:^|[^\s.]{3})\.\s(?!\d)|[!?。]/;
/** The rest of a question, then at most a name and a time, and the start of the reply. */
const TO_THE_REPLY = /^[^\n.。]{0,40}[?\n](?:[^\n]{0,24}\n){0,4}[^\n]{0,40}$/;

const askingWords = wordsFor((words) => words.secrets.asks);

export const isSure = (tie: Tie): boolean => tie === 'beside' || tie === 'stated';

/** Whether the screen, and not the writer, ended the row at this line break. */
function isWrapped(plain: string, lineBreak: number): boolean {
  if (/[a-zà-ÿ]/.test(plain.charAt(lineBreak + 1))) return true;
  const row = lineBefore(plain, lineBreak, 14);
  const lastWord = / ([a-zà-ÿ]+)$/.exec(row)?.[1];
  return lastWord ? isCommonWord(lastWord) : /^[\u3041-\ud7a3 、,]{14}$/.test(row);
}

export function isOneSentence({ plain }: Clues, { start, end }: Span): boolean {
  const stretch = plain.slice(start, end);
  if (FULL_STOP.test(stretch)) return false;
  for (let at = stretch.indexOf('\n'); at >= 0; at = stretch.indexOf('\n', at + 1))
    if (!isWrapped(plain, start + at)) return false;
  return true;
}

export function isAskedFor({ lower }: Clues, label: Span): boolean {
  const rest = lineAfter(lower, label.end, 40);
  return (
    rest.includes('?') ||
    askingWords().all(`${lineBefore(lower, label.start, 40)} ${rest}`).length > 0
  );
}

function tieToEarlierLabel(clues: Clues, label: Span, value: Span): Tie {
  const { opening, start } = openingOf(clues, value.start);
  const gap = clues.plain.slice(label.end, value.start);
  if (gap.length > REACH.stated + SHORT_CLAUSE) return fillsItsRow(clues, value) ? 'row' : 'near';

  const inOneSentence = isOneSentence(clues, { start: label.end, end: start });
  if (inOneSentence) {
    const between = clues.plain.slice(label.end, start).replace(REMARK, '');
    if (!SAYS_SOMETHING.test(between) && !/[,;.]/.test(between)) return 'beside';
    // "Password del wifi" is one label.
    if (between.length <= ' del wi-fi'.length && isLabelledAs(clues, value, 'network'))
      return 'beside';
    if (opening !== 'none' && between.length <= (opening === 'lead' ? REACH.led : REACH.stated))
      return 'stated';
  }
  const clause = { start: Math.max(label.end, start - SHORT_CLAUSE), end: start };
  const isReply =
    (opening === 'is' && !isOneSentence(clues, clause)) ||
    (TO_THE_REPLY.test(gap) && isAskedFor(clues, label));
  if (isReply && gap.length <= REACH.answer) return 'answer';
  if (fillsItsRow(clues, value)) return 'row';
  if (inOneSentence && gap.length <= REACH.sentence && !/[.\n] ?$/.test(gap)) return 'sentence';
  const isUnderLastHeading =
    /^ ?\n[^\n:]{1,40}$/.test(gap) && opening === 'none' && endsItsRow(clues, value);
  return isUnderLastHeading ? 'column' : 'near';
}

function tieToLaterLabel(clues: Clues, label: Span, value: Span): Tie {
  const { plain, lower } = clues;
  const gap = plain.slice(value.end, label.start);
  if (/^\n[^\n]{0,20}$/.test(gap) && fillsItsRow(clues, value)) return 'column';
  const isStated =
    gap.length <= REACH.statedBackwards &&
    !FULL_STOP.test(gap) &&
    statingWords().at(lower, skipOn(lower, value.end, ' \n"”」】])'));
  if (isStated) return 'stated';
  const between = { start: value.end, end: label.start };
  return gap.length <= REACH.sentence && isOneSentence(clues, between) ? 'sentence' : 'near';
}

export function tieOf(clues: Clues, label: Span, value: Span): Tie {
  return value.start < label.start
    ? tieToLaterLabel(clues, label, value)
    : tieToEarlierLabel(clues, label, value);
}
