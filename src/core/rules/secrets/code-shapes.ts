import { isOrdinaryWord } from './ordinary-words';
import { bare, isYear } from './shapes';

/** The points of what nothing can make a code. */
export const NEVER = -Infinity;

/** How much each shape looks like a code, in points. */
export const SHAPE = {
  /** A box for each digit, or a keypad's closing key: "4 8 2 1", "4821#". */
  keyedIn: 8,
  sixDigits: 6,
  /** No quantity starts with a zero. */
  leadingZero: 5,
  digits: 4,
  roundNumber: 2,
  /** R7KQ2 */
  mixed: 2,
  yearOrLongNumber: 0,
  /** RKQTM */
  letters: -1,
  threeDigits: -4,
  /** SAVE20, or a number with its unit. */
  wordAndNumber: -4,
};

export const hasSixDigits = (text: string): boolean =>
  /^(?:[A-Z]{1,3}-)?\d{3} ?-? ?\d{3}$/.test(text);

function numberPoints(digits: string): number {
  if (digits.length <= 3) return SHAPE.threeDigits;
  if (isYear(digits) || digits.length > 8) return SHAPE.yearOrLongNumber;
  if (digits.startsWith('0')) return SHAPE.leadingZero;
  return digits.endsWith('00') ? SHAPE.roundNumber : SHAPE.digits;
}

export function shapePoints(text: string): number {
  const code = bare(text);
  // "1 2 3 4" numbers pages or keys.
  if (/^\d(?: \d){3,7}$/.test(text))
    return '01234567890'.includes(code) ? SHAPE.yearOrLongNumber : SHAPE.keyedIn;
  if (/\d{3}[#*]$/.test(text)) return SHAPE.keyedIn;
  if (hasSixDigits(text)) return code.endsWith('000') ? SHAPE.roundNumber : SHAPE.sixDigits;
  if (/^\d+$/.test(code)) return numberPoints(code);
  if (code.length <= 3) return NEVER;
  if (!/\d/.test(code)) {
    const isNoWord =
      code.length >= 5 && /[^AEIOUY-]{4}|^...-...$/.test(text) && !isOrdinaryWord(text);
    return isNoWord ? SHAPE.letters : NEVER;
  }
  if (/^[A-Za-z]{3,}\d+$|^\d+[A-Za-z]{3,}$|^\d+[a-z]{2}$|^\d\d?h\d\d$/.test(code))
    return SHAPE.wordAndNumber;
  // A misread digit, or the one letter of a door's keypad.
  return /^[\dOIl]{6}$|^(?=.{5,6}$)\d*[A-E]\d*$/.test(code) ? SHAPE.digits : SHAPE.mixed;
}
