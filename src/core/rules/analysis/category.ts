import { sum } from 'es-toolkit/math/sum';
import {
  LANGUAGES,
  type Category,
  type Detail,
  type DetailKind,
  type Language,
} from '@/core/api/model';
import { isCurrency } from '../details/money';
import { inAllLanguages, lazy, VOCABULARIES } from '../languages';
import type { Scan } from '../languages/scan';
import { groupBy } from '../lists';
import { countWords, foldWords, isCjk, splitWords } from '../text/words';

interface Keyword {
  /** As it stands in folded words, with a space for each edge that it must respect. */
  needle: string;
  category: Category;
  /** Null for a word that is sure, and counts in any language. */
  onlyIn: Language | null;
}

const SURE = 3;
/** A long text holds a few hints of everything. */
const LONG_TEXT = 50;
/** A link is the main content when this few words stand around it, or twice as many with a hint. */
const WORDS_AROUND_A_LINK = 12;
const ROUTE = /\b([A-Z]{3}) ?(?:[→➔➝➜✈⇒]\ufe0f?|-+>) ?([A-Z]{3})\b/g;
/** Three capitals that are converted, and not flown between. */
const NO_AIRPORTS =
  /BTC|ETH|RMB|PDF|PNG|JPG|SVG|GIF|DOC|CSV|XML|TXT|MOV|WAV|RGB|HEX|USB|UTC|GMT|[ECMP][SD]T|CET|MON|TUE|WED|THU|FRI|OLD|NEW|OFF|ENG/;
const FLIGHT_NUMBER = /\b(?:Vol|VOL) [A-Z][A-Z\d] ?\d{2,4}\b/;
const STOP = /^[012]?\d:([0-5]\d)(?: ?[AP]M)? [^\s\da-z][^\n:?!]{1,50}$/gm;
const DURATION = /(?<![\d:])0:[0-5]\d(?![\d:])|\d ?(?:min\b|分|분)/;
const STACK_FRAME = /\bat [\w$.<>]{3,120} ?\([^()\n]{1,160}:\d+\)|File "[^"\n]{1,200}", line \d/;

/** By first word. What has no such word stands under "*" (compounds) and "cjk". */
const keywords = lazy(() => {
  const all = LANGUAGES.flatMap((language) =>
    Object.entries(VOCABULARIES[language].categories).flatMap(([category, { sure, hints }]) =>
      [sure, hints].flatMap((list) =>
        list.split(', ').map((entry): Keyword => {
          const folded = foldWords(entry);
          const open = entry.startsWith('*') ? folded.trimStart() : folded;
          const needle = isCjk(folded.trim()) ? folded.trim() : open;
          return {
            needle,
            category: category as Category,
            onlyIn: list === sure ? null : language,
          };
        }),
      ),
    ),
  );
  return groupBy(all, ({ needle }) =>
    needle.startsWith(' ') ? needle.split(' ')[1] : isCjk(needle) ? '*cjk' : '*',
  );
});

const lookalikes = lazy(() => inAllLanguages((words) => words.lookalikes));

function keywordScores(words: string, language: Language): Map<Category, number> {
  const heads = new Set([...splitWords(words), '*', /[\u3041-\ud7a3]/.test(words) ? '*cjk' : '']);
  const weights = new Map<Category, Map<string, number>>();
  for (const head of heads) {
    for (const { needle, category, onlyIn } of keywords().get(head) ?? []) {
      if ((onlyIn && onlyIn !== language && onlyIn !== 'en') || !words.includes(needle)) continue;
      const found = weights.get(category) ?? new Map<string, number>();
      weights.set(category, found.set(needle, Math.max(found.get(needle) ?? 0, onlyIn ? 1 : SURE)));
    }
  }
  return new Map([...weights].map(([category, found]) => [category, sum([...found.values()])]));
}

function hasRoute(plain: string): boolean {
  return [...plain.matchAll(ROUTE)].some(
    ([, ...codes]) => codes.every((code) => !NO_AIRPORTS.test(code)) && !codes.every(isCurrency),
  );
}

/** A journey planner's rows: a time, then a place. A diary has such rows too, but at round times. */
function isTimetable(plain: string, hinted: boolean): boolean {
  const minutes = [...plain.matchAll(STOP)].map(([, minute]) => Number(minute));
  const odd = minutes.filter((minute) => minute % 5 !== 0).length;
  return minutes.length >= 4 && 2 * odd >= minutes.length && (hinted || DURATION.test(plain));
}

/** The first rule that holds: receipt, travel, shopping, link, work. */
export function categorize({ plain, language }: Scan, details: readonly Detail[]): Category {
  const has = (kind: DetailKind): boolean => details.some((detail) => detail.kind === kind);
  // The words inside a link say nothing of the screenshot.
  const links = details.filter((detail) => detail.kind === 'link');
  const prose = [...links, undefined]
    .map((link, at) => plain.slice(links[at - 1]?.end, link?.start))
    .join(' ');
  const words = lookalikes().reduce((rest, word) => rest.replaceAll(word, '_'), foldWords(prose));
  const length = countWords(words);
  const scores = keywordScores(words, language);
  const speaksOf = (category: Category, more = 0): boolean =>
    (scores.get(category) ?? 0) + more >= (length > LONG_TEXT ? SURE : 2) &&
    // Hints give way to a sure word of a later category.
    ((scores.get(category) ?? 0) + more >= SURE || Math.max(...scores.values()) < SURE);

  if (has('price') && speaksOf('receipt')) return 'receipt';
  if (speaksOf('travel') || has('flight') || hasRoute(plain) || FLIGHT_NUMBER.test(plain))
    return 'travel';
  if (isTimetable(plain, scores.has('travel'))) return 'travel';
  if (has('order_number') || speaksOf('shopping', has('price') && scores.has('shopping') ? 1 : 0))
    return 'shopping';
  const room = WORDS_AROUND_A_LINK * links.length * (scores.has('link') ? 2 : 1);
  const isContact = has('phone') || has('address');
  if (
    links.length > 0 &&
    ((length <= room && !isContact && !speaksOf('work')) || (scores.get('link') ?? 0) >= SURE)
  )
    return 'link';
  return speaksOf('work') || STACK_FRAME.test(plain) ? 'work' : 'other';
}
