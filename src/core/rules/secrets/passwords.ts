import type { Secret, Span } from '@/core/api/model';
import type { Role } from '../languages/secrets/types';
import { lineAfter, lineBefore, matchAt } from '../text/spans';
import { isQuantity, labelledValues, namesAnotherCode, type Candidate } from './candidates';
import { cueBefore, detailAt, distanceTo, isCue, type Clues } from './clues';
import { isCommonWord, isOrdinaryWord } from './ordinary-words';
import { openingOf, restOfRow } from './place';
import { asSecrets, isNoPassword, isYear } from './shapes';
import {
  endsItsClause,
  isNextInAMenu,
  isStatedWord,
  phraseAt,
  SAME_FORM,
  SAME_NAME,
} from './stated-words';
import { isSure } from './ties';

const FORMS = [
  // In quotation marks, a password may hold anything.
  /(?<=(?:^|[^\w"'])["'“„「«`] ?)[^\s"'”“」»`:,][^\n"'”“」»`]{2,63}?(?= ?["'”“」»`])/,
  // A word before a colon is a label, though no space follows it.
  /[A-Za-zÀ-ÿ-]{2,20}(?=[:=])/,
  // Brackets around it and a sentence's punctuation after it are not its own.
  /(?:[\w!#$%&*+<@^~À-ÿ]|(?<=\s)\?)[!-&(-+\--:=-~À-ÿ£€]{1,126}[\w!#$%&*+=@^~À-ÿ£€]/,
];
const PASSWORD = new RegExp(FORMS.map((form) => form.source).join('|'), 'g');
const WORDS_WITH_HYPHENS = /\b[a-z]{3,12}(?:-[a-z]{3,12}){2,5}\b/g;
/** A generated password may hold punctuation, where a connection string goes on with ";Name=". */
const AFTER_PUNCTUATION = /[,;<'](?![/,;)]|[\w ]{1,30}[=:])[!-~]{1,64}(?!\S)/y;
/** More of a password after a space, as in "4F7A 92BC". */
const NEXT_GROUP = / (?:[A-Z]{2,4}|[A-Za-z]{0,20}\d[\w!#$%&*@]{1,20})(?![^\s,.]|[.,]\d)/y;
const MOST_GROUPS = 8;
/** Small letters with a digit, as people choose passwords and as no code is printed. */
const CHOSEN = /^(?=.*[a-z])(?=.*\d)[^=(]{6,}$/;
const LABELS: readonly Role[] = ['password', 'maybePassword', 'pin', 'code'];

const isUnlikeAWord = (text: string): boolean =>
  /[A-Za-zÀ-ÿ]/.test(text) && /[\d_@#$%&*+^~]|[a-z][A-Z]|!.|\w{3}-\w{3,12}-\w{3}/.test(text);

function isQuoted({ plain }: Clues, { start, end }: Span): boolean {
  return (
    /["'“„「«`] ?$/.test(lineBefore(plain, start, 2)) &&
    /^ ?["'”“」»`]/.test(lineAfter(plain, end, 2))
  );
}

/** "Password netflix Popcorn22" says what it is, and "the password for HomeNet5" only whose. */
function followsItsOwner(clues: Clues, candidate: Candidate): boolean {
  const { start, label } = candidate;
  const wordBefore = /([A-Za-zÀ-ÿ]+)\W{1,2}$/.exec(clues.plain.slice(label.end, start))?.[1] ?? '';
  return start - label.end <= 20 && !isCommonWord(wordBefore) && endsItsClause(clues, candidate);
}

function isNumericPassword(clues: Clues, candidate: Candidate): boolean {
  const { text, tie, start, label } = candidate;
  if (text.length < 4 || isQuantity(clues, candidate)) return false;
  if (isSure(tie))
    return !isYear(text) || (tie === 'beside' && openingOf(clues, start).opening !== 'lead');
  if (isYear(text) || start < label.start) return false;
  return tie === 'sentence' ? followsItsOwner(clues, candidate) : endsItsClause(clues, candidate);
}

function isMixedPassword(clues: Clues, candidate: Candidate): boolean {
  const { text, tie, start, label } = candidate;
  // "hashedPassword" names a variable, and "WiFi" no password.
  if (/^[a-z_]*(?:Pass|_pass)[A-Za-z]*$/.test(text) || isCue(clues, candidate)) return false;
  // Names such as "iCloud" are written like that too.
  if (/^[A-Za-z]+$/.test(text))
    return (
      (isSure(tie) || tie === 'answer') && start > label.start && endsItsClause(clues, candidate)
    );
  if (isSure(tie)) return text.length >= 4;
  if (text.length < 7 || text.includes('=')) return false;
  if (start < label.start) return tie === 'sentence' && openingOf(clues, start).opening === 'lead';
  const isInTheSentence = tie === 'sentence' || (tie === 'row' && isQuoted(clues, candidate));
  return !isInTheSentence || followsItsOwner(clues, candidate);
}

function isPassword(clues: Clues, candidate: Candidate): boolean {
  const { text, tie, label, start, end } = candidate;
  if (tie === 'near' || isNoPassword(text)) return false;
  // "passwordField" is a name in a program, while "Password4821x" has lost a space.
  const joinsTheLabel = /^[A-Za-z][.(-]?$/.test(clues.plain.slice(label.end - 1, start));
  if (end === label.start || (joinsTheLabel && !/^[A-Z\d].*\d/.test(text))) return false;
  // Portuguese calls a place in a queue a "senha" too.
  if (/^[A-Z]{1,2}-?\d{2,4}$/.test(text) && distanceTo(clues, label, 'queue') <= SAME_FORM)
    return false;
  if (isSure(tie) && start > label.start && isQuoted(clues, candidate))
    return !isOrdinaryWord(text);
  if (/^[\d#*-]+$/.test(text)) return isNumericPassword(clues, candidate);
  if (/^[A-Za-zÀ-ÿ]+$/.test(text) && isNextInAMenu(clues, candidate)) return false;
  return isUnlikeAWord(text) ? isMixedPassword(clues, candidate) : isStatedWord(clues, candidate);
}

function withItsGroups(clues: Clues, password: Candidate): Span {
  let end = password.end + (matchAt(AFTER_PUNCTUATION, clues.plain, password.end)?.[0].length ?? 0);
  for (let groups = 0; groups < MOST_GROUPS; groups++) {
    const length = matchAt(NEXT_GROUP, clues.plain, end)?.[0].length;
    if (!length) break;
    const group = { start: end, end: end + length };
    if (isQuantity(clues, group) || detailAt(clues, group)?.kind === 'date') break;
    end = group.end;
  }
  // In a field of its own, one more word is a part of it that gained a space.
  const lastWord = /^ [a-z]{2,20}$/.exec(restOfRow(clues, end))?.[0] ?? '';
  const isInAField = password.tie === 'beside' && clues.plain[password.start - 1] === '\n';
  return { start: password.start, end: isInAField ? end + lastWord.length : end };
}

/** Whether a vague label, such as "pass", "key" or "code", stands for a password here. */
function meansAPassword(clues: Clues, candidate: Candidate, role: Role): boolean {
  const { label, tie, text, start } = candidate;
  if (namesAnotherCode(clues, candidate)) return false;
  if (distanceTo(clues, label, 'network') <= SAME_NAME) return true;
  const comesAfter = (other: Role): boolean =>
    tie === 'beside' &&
    label.start - (cueBefore(clues, other, label.start)?.end ?? -Infinity) <= SAME_FORM;
  const looksChosen = (isSure(tie) || tie === 'answer') && CHOSEN.test(text);
  if (role === 'code') return looksChosen && comesAfter('network');
  if (role === 'pin') return looksChosen;
  const isStatedNumber =
    tie === 'beside' && /^\d{5,12}$/.test(text) && openingOf(clues, start).opening === 'is';
  return looksChosen || isStatedNumber || comesAfter('network') || comesAfter('account');
}

export function findPasswords(clues: Clues): Secret[] {
  const roles = LABELS.filter((role) => role !== 'code' || clues.cues.has('network'));
  const passwords = roles
    .flatMap((role) =>
      labelledValues(
        clues,
        { role, shape: PASSWORD },
        (value) =>
          isPassword(clues, value) && (role === 'password' || meansAPassword(clues, value, role)),
      ),
    )
    .map((password) => phraseAt(clues, password) ?? withItsGroups(clues, password));
  // Some services send a few words where others send digits.
  const sentWords = labelledValues(
    clues,
    { role: 'oneTimeCode', shape: WORDS_WITH_HYPHENS },
    ({ tie }) => isSure(tie) || tie === 'row',
  );
  return asSecrets('password', [...passwords, ...sentWords]);
}
