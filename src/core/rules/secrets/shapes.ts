import type { Secret, Span } from '@/core/api/model';
import { matchAt } from '../text/spans';

/** What documentation and forms show in place of a secret. */
const PLACEHOLDER =
  /^[*•●·._x#-]+$|x{6}|\*{4}|•{3}|…|\.{3}$|^(?:your|my|insert|enter|replace)[_ -][a-z_ -]+$|[_-]here$|^change_?me$|^<.*>?$|^\$\{|^\{\{|^%\w+%$/i;
/** A variable, a property or a call, which stands for a secret that is kept elsewhere. */
const EXPRESSION =
  /^\$[A-Za-z_]+$|^\$\(|^[A-Za-z_][\w.]*[([](?:$|["')\]]|[A-Za-z_.]+[,)\]]?$)|^(?:process|os|env|self|this|req|request|config|settings|secrets|var|import|user|data|form|props|args)\.[A-Za-z_]/;
/** A mail address, a link, a file, a time, a date, a version, a range, or "8-digit". */
const OTHER_THING =
  /^[\w.+-]+@[\w-]+\.[a-z.]{2,}$|:\/\/|^www\.|\.(?:com|org|net|txt|pdf|[jt]sx?|py)$|^\d\d?:\d\d|^\d{1,4}[./-]\d\d?[./-]\d{2,4}$|^v?\d+(?:\.\d+)+$|^\d\d?[-~]\d\d?$|^\d{1,3}\+?-[a-z]+$/i;
const MORE_OF_A_KEY = /[ \n]([\w+/=.-]{3,400})(?!\S)/y;
const MOST_PIECES = 12;

export const isYear = (text: string): boolean => /^(?:19[5-9]|20[0-4])\d$/.test(text);

/** Without the spaces and signs that only group a code, or end it on a keypad. */
export const bare = (text: string): string => text.replace(/[\s#*-]/g, '');

export const isStandIn = (text: string): boolean => PLACEHOLDER.test(text) || EXPRESSION.test(text);

export const isNoPassword = (text: string): boolean => isStandIn(text) || OTHER_THING.test(text);

/** Letters and digits, or the two cases, take turns more often than in a word with a number. */
export function looksRandom(text: string): boolean {
  const turns = text.match(/[A-Za-z](?=-?\d)|\d(?=-?[A-Za-z])/g)?.length ?? 0;
  const capitals = text.match(/[a-z][A-Z](?![a-z]{2})/g)?.length ?? 0;
  return turns + capitals >= 2;
}

/** A long key goes on where the screen wrapped it, or the recogniser saw a space. */
export function withItsRest(plain: string, key: Span): Span {
  let { end } = key;
  for (let pieces = 0; pieces < MOST_PIECES; pieces++) {
    const [whole, piece] = matchAt(MORE_OF_A_KEY, plain, end) ?? [];
    if (!whole || !piece || /=[^=]/.test(piece)) break;
    const isTail = /[A-Za-z]\d|\d[A-Za-z]|=$/.test(piece) && plain[end + whole.length] !== ' ';
    if (!isTail && !looksRandom(piece)) break;
    end += whole.length;
  }
  return { start: key.start, end };
}

export function asSecrets(kind: Secret['kind'], spans: readonly Span[]): Secret[] {
  return spans.map(({ start, end }) => ({ kind, start, end }));
}
