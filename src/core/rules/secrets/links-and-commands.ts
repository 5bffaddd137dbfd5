import type { Secret, Span } from '@/core/api/model';
import type { Role } from '../languages/secrets/types';
import { matchesIn } from './candidates';
import { cueBefore, type Clues } from './clues';
import { fillsItsRow } from './place';
import { asSecrets, isStandIn, looksRandom, withItsRest } from './shapes';

/** The first group is the secret, and ends the match. A pattern runs only where the text has its sign. */
const PLACES: readonly { sign: string; pattern: RegExp }[] = [
  // postgres://app:secret@host
  { sign: '://', pattern: /:\/\/[\w.%+-]{0,64}:([^\s/]{3,128})(?=@[\w[])/g },
  { sign: 'hooks', pattern: /(?:hooks\.slack\.com\/services|\/api\/webhooks)\/([\w/-]{16,200})/g },
  // A link that signs its holder in.
  {
    sign: '/',
    pattern:
      /\/(?:[a-z]{1,12}[_-])?(?:reset|magic|verify|confirm|activate|login|signin|auth|token)(?:[_-][a-z]{1,12})?\/(?:\w{1,6}\/)?((?=[A-Za-z_-]{0,40}\d)[\w-]{12,400})/g,
  },
  { sign: 'Basic ', pattern: /[Aa]uthorization["']?: ?["']?Basic ([\w+/=]{8,400})/g },
  { sign: 'curl ', pattern: / (?:-u|--user) ["']?[\w.@-]{1,64}:([^\s"']{3,128})/g },
  {
    sign: ' -p',
    pattern: /(?:mysql[^\n]{0,80} -p|(?:sshpass|login[^\n]{0,80}) -p )["']?([^\s"']{3,128})/g,
  },
];

const LINK_PART = /(?<=[/=#])[\w%-]{16,400}/g;
const WORDS_OF_A_HEADLINE = /(?:-[a-z]{3,20}){2}-/;
const PURPOSES: readonly Role[] = ['signIn', 'password', 'secrecy'];
const REACH = 80;

function secretsInPlaces(plain: string): Span[] {
  return PLACES.filter(({ sign }) => plain.includes(sign))
    .flatMap(({ pattern }) => [...plain.matchAll(pattern)])
    .flatMap((match) => {
      const [whole, value = ''] = match;
      if (isStandIn(value) || /^pass(?:word)?$/i.test(value)) return [];
      const end = match.index + whole.length;
      return [{ start: end - value.length, end }];
    });
}

/** "Tap to sign in: …" makes a key of whatever is random in the link. */
function keysInAnnouncedLinks(clues: Clues): Span[] {
  const isAnnounced = ({ start }: Span): boolean =>
    PURPOSES.some((role) => {
      const cue = cueBefore(clues, role, start);
      // Alone on its row, it is only a page's button.
      return cue && start - cue.end <= REACH && !fillsItsRow(clues, cue);
    });
  return clues.details
    .filter((detail) => detail.kind === 'link' && isAnnounced(detail))
    .flatMap((link) => matchesIn(clues.plain, LINK_PART, link))
    .filter(({ text }) => looksRandom(text) && !WORDS_OF_A_HEADLINE.test(text))
    .map((key) => withItsRest(clues.plain, key));
}

/** Secrets that their place in a link, a connection string or a command gives away. */
export function findInLinksAndCommands(clues: Clues): Secret[] {
  return asSecrets('key', [...secretsInPlaces(clues.plain), ...keysInAnnouncedLinks(clues)]);
}
