import { commonHanForm } from './han-forms';

const NOT_ASCII = /[\u0080-\uffff]/;
/** Accents and variation selectors. The voicing marks of kana are neither: バ is not パ. */
const MARKS = /[\u0300-\u036f\ufe00-\ufe0f]/g;
const HAN = /[\u3400-\u9fff]|[\ud840-\ud8bf][\udc00-\udfff]/g;

/** Letters that Unicode does not decompose. */
const SPELLED: Record<string, string> = {
  ß: 'ss',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
};
const SPELLED_LETTER = new RegExp(`[${Object.keys(SPELLED).join('')}]`, 'g');

/**
 * Drops the differences that nobody means when they compare text: case, accents, width, ligatures,
 * and traditional or Japanese against simplified Chinese. The length may change.
 */
export function fold(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .normalize('NFC')
    .replace(SPELLED_LETTER, (letter) => SPELLED[letter] ?? letter)
    .replace(HAN, commonHanForm);
}
