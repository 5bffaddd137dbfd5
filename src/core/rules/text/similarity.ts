import { isCjk, splitWords } from './words';

/** The distinct words of folded text. A run of CJK counts as its pairs of characters. */
export function wordSet(folded: string): Set<string> {
  const words = new Set<string>();
  for (const word of splitWords(folded)) {
    if (word.length <= 2 || !isCjk(word)) words.add(word);
    else for (let at = 1; at < word.length; at++) words.add(word.slice(at - 1, at + 1));
  }
  return words;
}

export function sharedWords(one: ReadonlySet<string>, other: ReadonlySet<string>): number {
  let shared = 0;
  for (const word of one) if (other.has(word)) shared++;
  return shared;
}
