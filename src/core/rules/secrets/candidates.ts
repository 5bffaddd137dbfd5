import type { Span } from '@/core/api/model';
import { wordsFor } from '../languages/scan';
import type { Role } from '../languages/secrets/types';
import { matchAt, skipOn } from '../text/spans';
import { cueAfter, cueBefore, cuesOf, detailAt, distanceTo, type Clues } from './clues';
import { isLabelledAs, isNumbered } from './place';
import { isOneSentence, isSure, tieOf, type Tie } from './ties';

export interface Written extends Span {
  text: string;
}

/** Something of the right shape, near a label. */
export interface Candidate extends Written {
  label: Span;
  tie: Tie;
}

const REACH = { before: 80, after: 240 };
const LONGEST_VALUE = 200;
const REST_OF_WORD = /[!-~]{0,32}/y;

const units = wordsFor((words) => words.secrets.units);

export function isQuantity({ lower }: Clues, { end }: Span): boolean {
  return /\d/.test(lower.charAt(end - 1)) && Boolean(units().at(lower, skipOn(lower, end, ' ')));
}

/** Whether the text says what the value is: a price, a quantity, a room's number, a user's name. */
export function hasAnotherMeaning(clues: Clues, value: Span): boolean {
  return (
    Boolean(detailAt(clues, value)) ||
    isQuantity(clues, value) ||
    isNumbered(clues, value) ||
    isLabelledAs(clues, value, 'lastDigits', 'otherCode', 'otherValue', 'account', 'network')
  );
}

/** Whether another meaning has a firmer claim on the value than its label has. */
function isSomethingElse(clues: Clues, candidate: Candidate): boolean {
  const { tie, label, start } = candidate;
  if (tie === 'beside') return false;
  // The rest of a phone's number, which the screen wrapped.
  if (/ \d{3,5}\n\d{3}/.test(clues.plain.slice(Math.max(0, start - 7), start + 3))) return true;
  // In "the PIN for your account is 4821", the account only says which PIN.
  const between = { start: label.end, end: start - 1 };
  const isInOneClause =
    isOneSentence(clues, between) && !/[,;] /.test(clues.plain.slice(label.end, start));
  const isClaimed = isSure(tie) || tie === 'row' || isLabelledAs(clues, candidate, 'network');
  if (!isClaimed || !isInOneClause) return hasAnotherMeaning(clues, candidate);
  const kind = detailAt(clues, candidate)?.kind;
  return kind === 'price' || kind === 'link' || isLabelledAs(clues, candidate, 'lastDigits');
}

/** Whether the label is part of a longer name: "error code", "código de error". */
export function namesAnotherCode(clues: Clues, { label, start }: Candidate): boolean {
  const { lower } = clues;
  const earlier = cueBefore(clues, 'otherCode', label.start);
  if (earlier && /^[ の_-]?$/.test(lower.slice(earlier.end, label.start))) return true;
  const later = cueAfter(clues, 'otherCode', label.end);
  if (!later || (start > label.start && later.start >= start)) return false;
  return /^[ -](?:d[a-z']{1,4} ?)?$/.test(lower.slice(label.end, later.start));
}

/** The matches of a global expression in a stretch of the text. */
export function matchesIn(text: string, shape: RegExp, stretch?: Span): Written[] {
  const part = text.slice(stretch?.start, stretch?.end);
  const matches: Written[] = [];
  shape.lastIndex = 0;
  for (let match = shape.exec(part); match; match = shape.exec(part)) {
    const start = (stretch?.start ?? 0) + match.index;
    matches.push({ start, end: start + match[0].length, text: match[0] });
  }
  return matches;
}

/** What has the shape and lies within reach of a cue. Most texts have no cue, and are not searched. */
export function matchesNear(
  clues: Clues,
  { roles, shape, reach }: { roles: readonly Role[]; shape: RegExp; reach: number },
): Written[] {
  if (!roles.some((role) => clues.cues.has(role))) return [];
  return matchesIn(clues.plain, shape).filter(
    (match) => distanceTo(clues, match, ...roles) <= reach,
  );
}

/**
 * The values that have the shape and fit, for each label of a role. A label that surely has its
 * value claims no looser one. Its search stops at its neighbours, so that a text full of labels is
 * read only twice.
 */
export function labelledValues(
  clues: Clues,
  { role, shape }: { role: Role; shape: RegExp },
  fits: (candidate: Candidate) => boolean,
): Candidate[] {
  const { plain } = clues;
  return cuesOf(clues, role).flatMap((label, place, labels) => {
    const from = Math.max(label.start - REACH.before, labels[place - 1]?.end ?? 0);
    const nextLabel = labels[place + 1]?.start ?? Infinity;
    const lastStart = Math.min(label.end + REACH.after, nextLabel);
    const limit = Math.min(lastStart + LONGEST_VALUE, nextLabel);
    // The next label may be part of the value, as in "mypassword1".
    const to = limit + (matchAt(REST_OF_WORD, plain, limit)?.[0].length ?? 0);
    const values = [
      // A match at the very edge may be the tail of something longer.
      ...matchesIn(plain, shape, { start: from, end: label.start }).filter(
        ({ start }) => start === 0 || start > from,
      ),
      ...matchesIn(plain, shape, { start: label.end, end: to }).filter(
        ({ start }) => start <= lastStart,
      ),
    ]
      .map((value): Candidate => ({ ...value, label, tie: tieOf(clues, label, value) }))
      .filter((candidate) => fits(candidate) && !isSomethingElse(clues, candidate));
    // Under a row of headings, the value right after the label is the first column's.
    const hasItsValue = values.some(({ tie }) => isSure(tie));
    return values.filter(({ tie }) => !hasItsValue || isSure(tie) || tie === 'column');
  });
}
