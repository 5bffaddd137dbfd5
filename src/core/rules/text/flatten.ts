import { fold } from './fold';

const WIDE = /[\uff01-\uff5e]/g;
const WIDE_DISTANCE = 0xfee0;
const foldedCharacters = new Map<string, string>();

/** One form of each space, dash, apostrophe and wide character. Every offset stays as it was. */
export function plainOf(text: string): string {
  return text
    .replace(WIDE, (wide) => String.fromCharCode(wide.charCodeAt(0) - WIDE_DISTANCE))
    .replace(/[\t\r\u00a0\u2000-\u200a\u202f\u3000]/g, ' ')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replaceAll('’', "'")
    .replaceAll('￥', '¥')
    .replaceAll('￦', '₩');
}

function foldInPlace(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = fold(character);
    if (folded.length !== 1) folded = character;
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Folds as far as it can while every offset stays as it was. */
export function lowerOf(plain: string): string {
  return plain.replace(/[^\0-\x7f]/g, foldInPlace).replace(/[A-Z]+/g, (run) => run.toLowerCase());
}
