import type { Span } from '@/core/api/model';
import { wordsFor } from '../languages/scan';
import { lineBefore, skipOn } from '../text/spans';
import { isCjk } from '../text/words';
import type { Candidate, Written } from './candidates';
import { distanceTo, isCue, type Clues } from './clues';
import { endsLikeADescription, isCommonWord, isOrdinaryWord } from './ordinary-words';
import { endsItsRow, fillsItsRow, openingOf, restOfRow } from './place';
import { isAskedFor, isSure } from './ties';

/** In characters: "code du wifi" is one name, and a network's name and password are on one form. */
export const SAME_NAME = 12;
export const SAME_FORM = 80;

const continuations = wordsFor((words) => words.secrets.afterValue);

export function endsItsClause({ lower }: Clues, value: Span): boolean {
  const next = skipOn(lower, value.end, ' ');
  if (lower[next] === ':' || lower[value.end] === '(') return false;
  return !/[a-z]/.test(lower.charAt(next)) || Boolean(continuations().at(lower, next));
}

/** The few words that fill the rest of a row after a colon, or a row of their own after "is". */
export function phraseAt(clues: Clues, { start, tie }: Candidate): Written | undefined {
  const { opening } = openingOf(clues, start);
  const isSetApart =
    opening === 'sign' ||
    (opening === 'is' && /\n[A-Z]/.test(clues.plain.slice(start - 1, start + 1)));
  const text = restOfRow(clues, start);
  const isPhrase = isSure(tie) && isSetApart && /^[A-Za-zÀ-ÿ]+(?: [\wÀ-ÿ!]+){1,6}$/.test(text);
  return isPhrase ? { start, end: start + text.length, text } : undefined;
}

/** Hardly any of a passphrase's words are those that a sentence would need. */
function startsAPassphrase(clues: Clues, candidate: Candidate): boolean {
  const words = phraseAt(clues, candidate)?.text.split(' ');
  const wordsForEachOrdinary = isOrdinaryWord(candidate.text) ? 4 : 3;
  return (
    words !== undefined &&
    words.filter(isOrdinaryWord).length * wordsForEachOrdinary <= words.length
  );
}

/** "Password last changed: Monday" is about the password, and does not give it. */
function isAboutThePassword({ lower }: Clues, { label, start, tie }: Candidate): boolean {
  const words = lower.slice(label.end, start).split(/[^a-z]+/);
  return tie !== 'beside' && words.some((word) => isOrdinaryWord(word) && !isCommonWord(word));
}

/** A field's label is short. Under "Face ID & Passcode" stands only the menu's next entry. */
export function isNextInAMenu(clues: Clues, { label, start }: Candidate): boolean {
  const wordsBefore = lineBefore(clues.plain, label.start, 40).split(' ').length - 1;
  return (
    clues.plain.slice(label.end, start) === '\n' &&
    wordsBefore >= 3 &&
    distanceTo(clues, label, 'network') > SAME_NAME &&
    !isAskedFor(clues, label)
  );
}

/** With no colon and no verb, a word must be a whole reply, or the value of a form's field. */
function isUnannouncedWord(clues: Clues, candidate: Candidate, isForNetwork: boolean): boolean {
  const { text, tie, label, start, end } = candidate;
  // The other labels and the buttons of a form start with a capital.
  const isLowerCase = text === text.toLowerCase();
  if (tie === 'answer') return text.length >= 6 && isLowerCase && fillsItsRow(clues, candidate);
  // "sunflower 22" has gained a space.
  const digits = /^ \d{1,6}/.exec(restOfRow(clues, end))?.[0] ?? '';
  if (text.length < 5 || !endsItsRow(clues, { start, end: end + digits.length })) return false;
  if (isForNetwork) return true;
  const beforeLabel = lineBefore(clues.lower, label.start, 2);
  const isOnAForm = !/[a-z]/.test(beforeLabel) && distanceTo(clues, label, 'account') <= SAME_FORM;
  return isLowerCase && (isOnAForm || (beforeLabel === ', ' && text.length >= 8));
}

/** A plain word is a password only where the sentence leaves it no other part to play. */
export function isStatedWord(clues: Clues, candidate: Candidate): boolean {
  const { text, tie, label, start } = candidate;
  if (start < label.start || (!isSure(tie) && tie !== 'answer')) return false;
  if (tie === 'stated' && isAboutThePassword(clues, candidate)) return false;
  if (start - label.end <= SAME_NAME && startsAPassphrase(clues, candidate)) return true;
  const word = text.replace(/!+$/, '');
  if (!/^[A-Za-zÀ-ÿ.-]{4,}$/.test(word) || isOrdinaryWord(word) || isCue(clues, candidate))
    return false;
  if (!endsItsClause(clues, candidate)) return false;

  const { opening } = openingOf(clues, start);
  // In Chinese, Japanese and Korean, a Latin word stands out by itself.
  if (
    opening === 'sign' ||
    (isCjk(clues.lower.charAt(label.start)) &&
      (clues.plain[start - 1] !== '\n' || endsItsRow(clues, candidate)))
  )
    return isSure(tie) || fillsItsRow(clues, candidate);
  // People say much about passwords, but of a network's mostly what it is.
  const isForNetwork = distanceTo(clues, label, 'network') <= SAME_FORM;
  if (endsLikeADescription(word) && !isForNetwork) return false;
  if (opening === 'is') return true;
  // Verbs follow "to" as well, and are shorter.
  if (opening === 'lead') return isForNetwork && word.length >= 10;
  return isUnannouncedWord(clues, candidate, isForNetwork);
}
