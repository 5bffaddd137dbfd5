import type { Span } from '@/core/api/model';
import { foldLetters, isCjk, wordLocator } from '../text/words';

const SEPARATOR = /[ |]/;

/** How much of a word folds into its first `folded` letters. */
function unfoldedLength(word: string, folded: number): number {
  if (folded === 0 || foldLetters(word).length === word.length) return folded;
  let length = 0;
  while (length < word.length && foldLetters(word.slice(0, length + 1)).length <= folded) length++;
  return length;
}

/**
 * Takes spans of a text's folded words back to the text. A highlight runs to the end of its word,
 * except in Chinese, Japanese and Korean, and neighbours join.
 */
export function highlightsIn(text: string, words: string, spans: readonly Span[]): Span[] {
  if (spans.length === 0) return [];
  const spanOfWord = wordLocator(text);
  let [counted, index] = [0, -1];
  /** The word that holds a folded offset, and how far into it that is. Offsets never go back far. */
  const wordAt = (offset: number): Span & { into: number } => {
    if (offset < counted) [counted, index] = [0, -1];
    const passed = words.slice(counted, offset).split(SEPARATOR);
    const into = passed[passed.length - 1]?.length ?? 0;
    index += passed.length - 1;
    counted = offset - into;
    return { ...spanOfWord(index), into };
  };

  const highlights: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.start - b.start)) {
    const [first, last] = [wordAt(span.start), wordAt(span.end)];
    const start = first.start + unfoldedLength(text.slice(first.start, first.end), first.into);
    const lastWord = text.slice(last.start, last.end);
    const end = isCjk(lastWord) ? last.start + unfoldedLength(lastWord, last.into) : last.end;
    const previous = highlights[highlights.length - 1];
    if (previous && (start <= previous.end || /^ +$/.test(text.slice(previous.end, start))))
      previous.end = Math.max(previous.end, end);
    else if (end > start) highlights.push({ start, end });
  }
  return highlights;
}
