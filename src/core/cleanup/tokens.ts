import { plainOf } from '../text/flatten';
import { fold } from '../text/fold';

/** A word, a run of Chinese, Japanese or Korean, or a number with its sign and currency. */
export interface Token {
  /** Without what two readings of the same pixels commonly disagree on. */
  spelling: string;
  /** Set for a token so short that it may be an icon, which recognisers take for characters. */
  short: ShortKind | null;
}

/** What a short token is if it is text: "3" or "B8", "Li", "ok", "林", or nothing that has a meaning. */
export type ShortKind = 'code' | 'name' | 'word' | 'cjk' | 'scrap';

const CJK = '\\u3041-\\u30fa\\u30fc\\u3400-\\u9fff\\uac00-\\ud7a3々';
const LETTER = 'A-Za-zÀ-ÖØ-öø-\\u1fff';
const CURRENCY = '[$£¥¢\\u20a0-\\u20bf]';
const BEFORE_A_NUMBER = `(?:[-+] ?)?(?:[A-Z]{0,2}${CURRENCY} ?|[A-Z]{3} )?(?:[-+] ?)?(?:\\B\\.)?`;
const NUMBER = `\\d(?:[\\d${LETTER}]|[.,:'/]\\d| \\d{3}\\b)*`;
const AFTER_A_NUMBER = `(?: ?(?:${CURRENCY}|[%円元원]))?(?:-(?!\\d))?`;
const AMOUNT = BEFORE_A_NUMBER + NUMBER + AFTER_A_NUMBER;
/** Accounts write a negative amount in brackets. */
const TOKEN = new RegExp(`\\((?=[^)]{3})${AMOUNT}\\)|${AMOUNT}|[\\d${LETTER}]+|[${CJK}]+`, 'g');
const IS_CJK = new RegExp(`^[${CJK}]`);
const MAY_BE_AN_ICON = new RegExp(`^(?:[\\d${LETTER}]{1,2}|[${CJK}])$`);

function shortKindOf(written: string): ShortKind | null {
  if (!MAY_BE_AN_ICON.test(written)) return null;
  if (IS_CJK.test(written)) return 'cjk';
  if (/^[A-Z\d]+$|^\d[a-z]$/.test(written)) return 'code';
  if (/^\p{Lu}\p{Ll}$/u.test(written)) return 'name';
  return /^\p{Ll}{2}$/u.test(written) ? 'word' : 'scrap';
}

function spellingOf(written: string): string {
  // The same characters come out simplified at one size, and traditional at another.
  if (IS_CJK.test(written)) return fold(written);
  // 9,50 is 9.50, and 14:02 is often read as 1402. But 1,250 need not be 1.250.
  if (/\d/.test(written)) return written.replace(/,(?!\d{3})/g, '.').replace(/[ :]/g, '');
  if (written === 'O') return '0';
  // Accents are easily missed, above all on capitals. Inside a name, one may be all the difference.
  const word =
    written === written.toLowerCase()
      ? fold(written)
      : written.replace(/[À-Ý]/g, (capital) => fold(capital).toUpperCase());
  // These capitals have the shape of a small letter.
  return word.replaceAll('I', 'l').replace(/[COSUVWXZ]/g, (capital) => capital.toLowerCase());
}

/** Punctuation counts only as a part of a number. */
export function tokensOf(text: string): Token[] {
  return (plainOf(text).match(TOKEN) ?? []).map((written) => ({
    spelling: spellingOf(written),
    short: shortKindOf(written),
  }));
}
