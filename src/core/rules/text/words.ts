import type { Span } from '@/core/api/model';
import { fold } from './fold';

// Explicit ranges, not Unicode properties: stored words are mapped back to their text by number,
// so every engine, of any age, must cut a text at the same places.
const CJK =
  '\u1100-\u11ff\u2e80-\u2fdf\u3005-\u3007\u3041-\u3096\u309d-\u309f\u30a1-\u30fa\u30fc-\u30ff' +
  '\u3105-\u318e\u31f0-\u31ff\u3400-\u9fff\uac00-\ud7a3\uf900-\ufaff\uff66-\uffdc\ud840-\ud8bf';
const CJK_TAIL = '\udc00-\udfff\u3099\u309a\ufe00-\ufe0f';
const ALPHABETIC =
  '0-9A-Za-z²³µ¹À-ÖØ-öø-ʯ\u0386-\u10ff\u1200-\u1fbc\u2160-\u217f\u2460-\u2473' +
  '\ufb00-\ufb06０-９Ａ-Ｚａ-ｚ';

const WORD = new RegExp(
  `[${ALPHABETIC}][${ALPHABETIC}\u0300-\u036f]*|[${CJK}][${CJK_TAIL}${CJK}]*`,
  'g',
);
const CJK_START = new RegExp(`^[${CJK}]`);
const CLAUSE_END = /[、。，．｡､！？；：,!?;:「」『』（）()【】]/;
const PLAIN = /^[a-z0-9\t|]*$/;
const NOT_OF_A_WORD = /[^\p{L}\p{N}\p{M}\t|]/gu;

/** Whether a word is a run of Chinese, Japanese or Korean, which a match may enter anywhere. */
export function isCjk(word: string): boolean {
  return word.charCodeAt(0) >= 0x1100 && CJK_START.test(word);
}

/** Where each word stands. A run of Chinese, Japanese or Korean is one word. */
export function wordSpans(text: string): Span[] {
  let end = 0;
  return (text.match(WORD) ?? []).map((word) => {
    const start = text.indexOf(word, end);
    end = start + word.length;
    return { start, end };
  });
}

/** Finds the word of each index, and reads no further into the text than it is asked to. */
export function wordLocator(text: string): (index: number) => Span {
  const ends: number[] = [];
  return (index) => {
    WORD.lastIndex = ends[ends.length - 1] ?? 0;
    while (ends.length < index && WORD.test(text)) ends.push(WORD.lastIndex);
    WORD.lastIndex = index === 0 ? 0 : (ends[index - 1] ?? text.length);
    const start = WORD.exec(text)?.index ?? 0;
    return { start, end: WORD.lastIndex };
  };
}

/** Folds, and drops the spaces and signs that a few letters unfold into, as ŀ does. */
export function foldLetters(letters: string): string {
  const folded = fold(letters);
  return PLAIN.test(folded) ? folded : folded.replace(NOT_OF_A_WORD, '');
}

/**
 * The folded words of a text, with one separator before each and one at the end: a space, or `|`
 * where punctuation parts two runs of CJK. A space between such runs is often the recogniser's.
 */
export function foldWords(text: string): string {
  let joined = '';
  let cjkEnd = -1;
  for (const { start, end } of wordSpans(text)) {
    const word = text.slice(start, end);
    const cjk = isCjk(word);
    joined +=
      (cjk && cjkEnd >= 0 && CLAUSE_END.test(text.slice(cjkEnd, start)) ? '|' : '\t') + word;
    cjkEnd = cjk ? end : -1;
  }
  return `${foldLetters(joined).replaceAll('\t', ' ')} `;
}

/** The words in what `foldWords` made. */
export function splitWords(folded: string): string[] {
  return folded.split(/[ |\n]/).filter((word) => word !== '');
}

/** Words as a reader counts them. In Chinese and Japanese, two characters make a word. */
export function countWords(text: string): number {
  return (
    text.match(/[\u3041-\u30ff\u3400-\u9fff]{1,2}|[A-Za-z\dÀ-\u1fff가-힣][^\s\u3001-\u9fff]*/g)
      ?.length ?? 0
  );
}
