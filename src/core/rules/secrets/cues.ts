import { LANGUAGES } from '@/core/api/model';
import { entriesOf, lazy, VOCABULARIES } from '../languages';
import type { Role } from '../languages/secrets/types';
import type { Found } from '../text/lexicon';
import { phraseFinder, type Phrase } from './phrase-finder';

/** A label of these roles and this length is unmistakable, even with no space around it. */
const SURE_LABELS: readonly Role[] = [
  'password',
  'oneTimeCode',
  'maybeOneTimeCode',
  'pin',
  'cardNumber',
  'cardCheck',
  'recoveryCode',
];
const UNMISTAKABLE_LENGTH = 8;
const WITH_PLURALS: readonly Role[] = ['lock', 'lasting', 'signIn', 'otherCode'];

const isUnmistakable = (role: Role, text: string): boolean =>
  SURE_LABELS.includes(role) && text.length >= UNMISTAKABLE_LENGTH;

function spellingsOf(role: Role, text: string): string[] {
  // A text is folded without a change of length, so it keeps its ß.
  const spellings = [text, text.replace('ss', 'ß')];
  // For that reason too, the half-width kana of text messages keep their voicing marks apart.
  if (/[ァ-ヺ]/.test(text)) spellings.push(text.normalize('NFD'));
  // "Pasword", "Passvvord", and "code sécurité" for "code de sécurité".
  if (isUnmistakable(role, text))
    spellings.push(
      text.replace(/(.)\1/, '$1'),
      text.replace('w', 'vv'),
      text.replace(/ d[ei] | d'/, ' '),
    );
  if (WITH_PLURALS.includes(role) && /^[a-z]{4,}$/.test(text)) spellings.push(`${text}s`);
  return [...new Set(spellings)];
}

function phrasesOf(role: Role, entry: string): Phrase<Role>[] {
  const phrase = entry.replace(/^\*/, '');
  const openEnd = isUnmistakable(role, phrase);
  const openStart = openEnd || phrase !== entry;
  // A topic names codes too: "booking code".
  const meanings: Role[] = role === 'otherTopic' ? [role, 'otherCode'] : [role];
  return spellingsOf(role, phrase).flatMap((text) =>
    meanings.map((meaning) => ({ text, meaning, openStart, openEnd })),
  );
}

const cueFinder = lazy(() =>
  phraseFinder(
    LANGUAGES.flatMap((language) => Object.entries(VOCABULARIES[language].secrets.cues)).flatMap(
      ([role, words]) => entriesOf(words).flatMap((entry) => phrasesOf(role as Role, entry)),
    ),
  ),
);

/** The words of any language that bear on secrets, once for each of their roles. */
export function findCues(lower: string): Found<Role>[] {
  return cueFinder()(lower);
}
