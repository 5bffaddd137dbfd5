import type { Detail, Secret, Span } from '@/core/api/model';
import { findDetails } from '../details';
import { scanOf, type Circumstances, type Scan } from '../languages/scan';
import { plainOf } from '../text/flatten';
import { findCards } from './cards';
import { cluesOf, type Clues } from './clues';
import { findAuthenticatorCodes, findCodeLists } from './code-lists';
import { findFormattedKeys } from './key-formats';
import { findInLinksAndCommands } from './links-and-commands';
import { findLogins } from './logins';
import { findLongCodes } from './long-codes';
import { findPasswords } from './passwords';
import { findRepeats, type KnownSecret } from './repeats';
import { findSeedPhrases } from './seed-phrases';
import { findSettings } from './settings';
import { asSecrets } from './shapes';
import { findLabelledCodes, findUnlabelledCodes } from './short-codes';

const findWifiCodes = ({ details }: Clues): Secret[] =>
  asSecrets(
    'password',
    details.filter(({ kind }) => kind === 'wifi'),
  );

/** Where two find the same value, the earlier gives it its kind: it has the surer signs. */
const FINDERS = [
  findWifiCodes,
  findFormattedKeys,
  findSettings,
  findInLinksAndCommands,
  findSeedPhrases,
  findCodeLists,
  findCards,
  findLongCodes,
  findLabelledCodes,
  findPasswords,
  findUnlabelledCodes,
  findAuthenticatorCodes,
  findLogins,
];

/** A note's dates and prices only rule values out, so it does not matter how they are read. */
const ANY_CIRCUMSTANCES: Circumstances = { locale: 'en-US', takenAt: Date.UTC(2027, 0) };

/** Joins secrets that overlap, so that no part of either shows, and puts all in the text's order. */
function merged(secrets: readonly Secret[]): Secret[] {
  const apart: Secret[] = [];
  for (const secret of [...secrets].sort((a, b) => a.start - b.start)) {
    const last = apart.at(-1);
    if (last && secret.start < last.end) last.end = Math.max(last.end, secret.end);
    else apart.push({ ...secret });
  }
  return apart;
}

function knownFrom(text: string, secrets: readonly Secret[]): KnownSecret[] {
  return secrets.map(({ kind, start, end }) => ({ kind, text: plainOf(text.slice(start, end)) }));
}

/** Every place where a secret stands, in order and apart. `known` ones come from another text. */
export function findSecrets(
  scan: Scan,
  details: readonly Detail[],
  known: readonly KnownSecret[] = [],
): Secret[] {
  const clues = cluesOf(scan, details);
  const stated = FINDERS.flatMap((find) => find(clues));
  return merged([...stated, ...findRepeats(clues, [...known, ...knownFrom(scan.text, stated)])]);
}

/** Every offset and every row stays as it was. */
export function maskSecrets(text: string, secrets: readonly Span[]): string {
  let masked = '';
  for (const { start, end } of secrets)
    masked += text.slice(masked.length, start) + text.slice(start, end).replace(/[^\n]/g, '•');
  return masked + text.slice(masked.length);
}

/** The user's note without the secrets that it states, or that its screenshot holds. */
export function maskNote(
  note: string,
  { text, secrets }: { text: string; secrets: readonly Secret[] },
): string {
  const scan = scanOf(note, ANY_CIRCUMSTANCES);
  return maskSecrets(note, findSecrets(scan, findDetails(scan), knownFrom(text, secrets)));
}
