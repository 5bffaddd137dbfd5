import { foldLetters, foldWords, isCjk, splitWords, wordSpans } from '../text/words';

/** One thing that a screenshot must hold. */
export interface Term {
  /** Folded. Several for a quoted phrase, or for a number such as "42.50" or "3月". */
  words: string[];
  quoted: boolean;
}

/** What is typed past this is ignored. */
const LONGEST_QUERY = 200;
const QUOTE = /["“”„«»＂「」『』]/;
/** A Korean keyboard shows the first letter of the next syllable on its own. */
const UNFINISHED_SYLLABLE = /([가-힣] ?)[ㄱ-ㅎ]$/;
const HAN_OR_HANGUL = /^[\u3400-\u9fff가-힣]/;

/** Whether two words of a query are one number, or a number and its unit. */
function belongTogether(before: string, gap: string, after: string): boolean {
  if (!/\d$/.test(before)) return false;
  return gap === '' ? HAN_OR_HANGUL.test(after) : /^\S$/.test(gap) && /^\d/.test(after);
}

function looseTerms(text: string): Term[] {
  const terms: Term[] = [];
  let lastEnd = 0;
  for (const { start, end } of wordSpans(text)) {
    const word = foldLetters(text.slice(start, end));
    if (word === '') continue;
    const last = terms.at(-1)?.words;
    if (last && belongTogether(last.at(-1) ?? '', text.slice(lastEnd, start), word))
      last.push(word);
    else terms.push({ words: [word], quoted: false });
    lastEnd = end;
  }
  return terms;
}

/** The distinct terms of any string. A quote that is not closed is only punctuation. */
export function parseQuery(query: string): Term[] {
  const parts = query.slice(0, LONGEST_QUERY).replace(UNFINISHED_SYLLABLE, '$1').split(QUOTE);
  const terms = parts.flatMap((part, index) =>
    index % 2 === 1 && index < parts.length - 1
      ? [{ words: splitWords(foldWords(part)), quoted: true }]
      : looseTerms(part),
  );
  const distinct = new Map(terms.map((term) => [`${term.quoted} ${term.words.join(' ')}`, term]));
  return [...distinct.values()].filter((term) => term.words.length > 0);
}

/** "C++" is long enough, though only one of its characters is searched for. */
/** Whether the query is long enough to run: two characters, or one of Chinese, Japanese or Korean. */
export function isSearchable(query: string): boolean {
  const [first] = parseQuery(query);
  return first !== undefined && (query.trim().length >= 2 || first.words.some(isCjk));
}
