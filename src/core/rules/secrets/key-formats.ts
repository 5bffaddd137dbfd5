import type { Secret, Span } from '@/core/api/model';
import { matchAt, spanOf } from '../text/spans';
import type { Clues } from './clues';
import { asSecrets, isStandIn, looksRandom, withItsRest } from './shapes';

/** How services start their keys, so that scanners can tell them. */
const PREFIXES = [
  '[sr]k[_ ](?:live|test)[_ ]',
  'sk-',
  'gh[pousr]_',
  'github_pat_',
  'glpat-',
  'xox[abeprs]-',
  'xapp-',
  'A[KS]IA(?=[A-Z\\d]{16})',
  'AIza',
  'GOCSPX-',
  'ya29\\.',
  'SG\\.',
  '(?:hf|npm|gsk|whsec|shpat|sbp|ntn|dop_v1|dckr_pat|lin_api)_',
  '(?:pypi|xai|pplx|xkeysib|tskey)-',
  'AGE-SECRET-KEY-',
  '[xyz]prv',
  // A JSON Web Token, and a Telegram bot's token.
  '(?<!base64,)eyJ',
  '\\d{8,10}:AA',
];
const PREFIXED = new RegExp(`\\b(?:${PREFIXES.join('|')})([\\w+/.-]{11,2000}[\\w=]={0,2})`, 'g');
const PRIVATE_KEY = /BEGIN [A-Z ]{0,20}PRIVATE ?KEY(?: BLOCK)?[ -]{0,8}(?:\s{1,2}|\\n)?/g;
/** Up to the closing line, or as far as the screen shows rows of the key. */
const KEY_BODY = /[^]{1,6000}?(?=\s?-{1,6} ?END )|(?:[\w+/=\\]{16,200}\s?){1,100}/y;

function privateKeys(plain: string): Span[] {
  const headers = [...plain.matchAll(PRIVATE_KEY)].map(spanOf);
  return headers.flatMap(({ end: start }, at) => {
    const body = matchAt(KEY_BODY, plain.slice(start, headers[at + 1]?.start), 0)?.[0].trimEnd();
    return body && /\w{16}/.test(body) ? [{ start, end: start + body.length }] : [];
  });
}

/** Keys that their form gives away, with no label. */
export function findFormattedKeys({ plain }: Clues): Secret[] {
  const prefixed = [...plain.matchAll(PREFIXED)]
    .filter(([, rest = '']) => (/\d|[A-Z]{6}/.test(rest) || looksRandom(rest)) && !isStandIn(rest))
    .map((match) => withItsRest(plain, spanOf(match)));
  return asSecrets('key', [...privateKeys(plain), ...prefixed]);
}
