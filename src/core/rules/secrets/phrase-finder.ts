import type { Found } from '../text/lexicon';

export interface Phrase<Meaning> {
  /** Folded, like the text that is searched. */
  text: string;
  meaning: Meaning;
  /** It may start inside a word, as "passwort" does in "Gästepasswort". */
  openStart: boolean;
  openEnd: boolean;
}

/** Finds phrases from left to right, the longest at each place, with all the meanings of each. */
export type PhraseFinder<Meaning> = (lower: string) => Found<Meaning>[];

/** A tree with one character a step, so that a thousand phrases cost no more to find than ten. */
interface Node<Meaning> {
  next: Map<string, Node<Meaning>>;
  phrases?: Phrase<Meaning>[];
}

const SKIPPED = '';
/** The recogniser adds and drops spaces, and takes some characters for others. */
const READ_AS: Partial<Record<string, string>> = {
  ' ': SKIPPED,
  '-': SKIPPED,
  _: SKIPPED,
  '\n': SKIPPED,
  '0': 'o',
  '1': 'i',
  l: 'i',
  バ: 'パ',
};
/** As in "482 - 913". */
const MOST_SKIPPED = 3;

/** Asked at every character of every text, so it uses no regular expression. */
function splitsAWord(lower: string, at: number): boolean {
  const before = lower.charAt(at - 1);
  const after = lower.charAt(at);
  if (before >= 'a' && before <= 'z') return after >= 'a' && after <= 'z';
  return before >= '0' && before <= '9' && after >= '0' && after <= '9';
}

function treeOf<Meaning>(phrases: readonly Phrase<Meaning>[]): Node<Meaning> {
  const root: Node<Meaning> = { next: new Map() };
  for (const phrase of phrases) {
    let node = root;
    for (const written of phrase.text.split('')) {
      const character = READ_AS[written] ?? written;
      if (character === SKIPPED) continue;
      const child = node.next.get(character) ?? { next: new Map() };
      node.next.set(character, child);
      node = child;
    }
    (node.phrases ??= []).push(phrase);
  }
  return root;
}

function longestAt<Meaning>(
  root: Node<Meaning>,
  lower: string,
  start: number,
): Found<Phrase<Meaning>[]> | undefined {
  let longest: Found<Phrase<Meaning>[]> | undefined;
  let node: Node<Meaning> | undefined = root;
  let skipped = 0;
  for (let at = start; node && at < lower.length && skipped <= MOST_SKIPPED; at++) {
    const written = lower.charAt(at);
    const character = READ_AS[written] ?? written;
    if (character === SKIPPED) {
      skipped++;
      continue;
    }
    // The "s" of "portail s'ouvre" makes no plural.
    const startsAnotherWord = skipped > 0 && lower[at + 1] === "'";
    skipped = 0;
    node = node.next.get(character);
    if (!node?.phrases || startsAnotherWord) continue;
    const fitting = splitsAWord(lower, at + 1)
      ? node.phrases.filter((phrase) => phrase.openEnd)
      : node.phrases;
    if (fitting.length > 0) longest = { start, end: at + 1, value: fitting };
  }
  return longest;
}

/** Unlike a lexicon, it finds a phrase however it is spaced, and with a few letters misread. */
export function phraseFinder<Meaning>(phrases: readonly Phrase<Meaning>[]): PhraseFinder<Meaning> {
  const atWords = treeOf(phrases);
  const insideWords = treeOf(phrases.filter((phrase) => phrase.openStart));
  return (lower) => {
    const found: Found<Meaning>[] = [];
    for (let at = 0; at < lower.length;) {
      const tree = splitsAWord(lower, at) ? insideWords : atWords;
      const first = lower.charAt(at);
      const match = tree.next.has(READ_AS[first] ?? first) ? longestAt(tree, lower, at) : undefined;
      at = match?.end ?? at + 1;
      if (!match) continue;
      for (const value of new Set(match.value.map((phrase) => phrase.meaning)))
        found.push({ start: match.start, end: match.end, value });
    }
    return found;
  };
}
