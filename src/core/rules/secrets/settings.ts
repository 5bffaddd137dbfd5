import type { Secret, Span } from '@/core/api/model';
import { lineBefore, matchAt } from '../text/spans';
import { matchesIn } from './candidates';
import type { Clues } from './clues';
import { isOrdinaryWord } from './ordinary-words';
import { isStandIn, looksRandom, withItsRest } from './shapes';

// Programs name things in English, whatever the language around them.

const SIGN = /(?:=>?|:)(?![=/:]) ?/g;
/** A quick test, which spares most colons the slow one. */
const NAME_END =
  /(?:pass|word|wd|pw|phrase|secret|token|key|base|auth|salt|sig|ture|code|jwt|otp|ion|id|ials?)\W{0,3}$/;
const NAME = /([?&#]?)([A-Za-z][\w.-]{0,60})["']?\]? ?$/;

/** What a value may hold, by where it stands. */
const VALUES = {
  link: /[\w%+/=.~-]{4,2000}/y,
  quoted: /[^\n"'`]{3,2000}/y,
  environment: /[^\s"'`]{3,2000}(?:(?: [A-Za-z\d]{2,20}){1,7}$)?/my,
  bare: /[^\s"'`;,]{3,2000}/y,
};
type Place = keyof typeof VALUES;
/** The start of a value is enough to judge it by. */
const JUDGED_LENGTH = 80;

// Names are compared in lower case, with `_` between their words.
const PASSWORD_NAME = /(?:password|passwd|passphrase|passcode|_pass|_pwd|_pw)$/;
const KEY_NAME = /(?:secret|token|apikey|_key|_key_base|_auth|_salt|credentials?)$/;
const SURE_KEY_NAME = /secret|api_?key/;
const COOKIE_NAME = /^(?:session|j?sessionid|phpsessid)$/;
const LINK_KEY_NAME = /(?:^|_)(?:key|auth|code|sig|signature|jwt|sid)$/;
const PUBLIC_NAME =
  /public|publishable|site_key|page_token|(?:primary|foreign|cache|idempotency|partition|sort)_key/;

function kindInLink(name: string, value: string): Secret['kind'] | undefined {
  if (PASSWORD_NAME.test(`_${name}`) || name === 'otp') return 'password';
  if (KEY_NAME.test(name)) return value.length >= 6 ? 'key' : undefined;
  const mayBeAKey = LINK_KEY_NAME.test(name) || COOKIE_NAME.test(name);
  return mayBeAKey && value.length >= 12 && looksRandom(value) ? 'key' : undefined;
}

function kindOf(name: string, value: string, place: Place): Secret['kind'] | undefined {
  const isAPathOrASwitch = /^[.~]?\/[a-z]+[/.]|^\w+:\/\/|^(?:true|false|null|none)$/i.test(value);
  if (isAPathOrASwitch || isStandIn(value) || PUBLIC_NAME.test(name)) return undefined;
  if (place === 'link') return kindInLink(name, value);
  // In source code, a word outside quotation marks is a variable or a type.
  const isLiteral = place !== 'bare' || /\d/.test(value);
  if (PASSWORD_NAME.test(name))
    return isLiteral && !/password\W?$/i.test(value) ? 'password' : undefined;
  if (!KEY_NAME.test(name) && !COOKIE_NAME.test(name)) return undefined;
  if (value.length >= 12 && looksRandom(value)) return 'key';
  if (!isLiteral || /\s/.test(value)) return undefined;
  if (SURE_KEY_NAME.test(name))
    return value.length >= 6 && !isOrdinaryWord(value) ? 'key' : undefined;
  return value.length >= 10 && /\d/.test(value) && /[a-z]/i.test(value) ? 'key' : undefined;
}

function placeOf(plain: string, writtenName: string, sign: Span): Place {
  if (/["'`]/.test(plain.charAt(sign.end))) return 'quoted';
  const isConstant = /^[A-Z\d_]+$/.test(writtenName);
  return isConstant && (writtenName.includes('_') || plain[sign.start] === '=')
    ? 'environment'
    : 'bare';
}

function assignedAt({ plain, lower }: Clues, sign: Span): Secret | undefined {
  if (!NAME_END.test(lineBefore(lower, sign.start, 9))) return undefined;
  const [, linkMark, written] = NAME.exec(lineBefore(plain, sign.start, 48)) ?? [];
  if (!written) return undefined;
  const name = written
    .replace(/([a-z])([A-Z])/g, '$1_$2')
    .replace(/[.-]/g, '_')
    .toLowerCase();
  const place = linkMark ? 'link' : placeOf(plain, written, sign);
  // "Password: …" is how people write too, and takes the rules for prose.
  if (place === 'bare' && /^pass[a-z]+$/.test(name)) return undefined;

  const start = place === 'quoted' ? sign.end + 1 : sign.end;
  const judged = matchAt(VALUES[place], plain.slice(start, start + JUDGED_LENGTH), 0)?.[0];
  const kind = judged && kindOf(name, judged, place);
  if (!kind) return undefined;
  const value = {
    start,
    end: start + (matchAt(VALUES[place], plain, start)?.[0] ?? judged).length,
  };
  return { kind, ...(kind === 'key' ? withItsRest(plain, value) : value) };
}

/** Values that are set under a secret's name: in environment files, source code and links. */
export function findSettings(clues: Clues): Secret[] {
  const secrets: Secret[] = [];
  for (const sign of matchesIn(clues.plain, SIGN)) {
    const isInASecret = sign.start < (secrets.at(-1)?.end ?? 0);
    const secret = isInASecret ? undefined : assignedAt(clues, sign);
    if (secret) secrets.push(secret);
  }
  return secrets;
}
