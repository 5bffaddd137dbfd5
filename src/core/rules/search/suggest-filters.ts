import type { Filter, Suggestion } from '@/core/api';
import type { Category, Instant, Language, Span } from '@/core/api/model';
import { periodAround, type Unit } from '../calendar';
import { parseAmount } from '../details/money';
import { findPrices } from '../details/prices';
import { entriesOf, placesIn, VOCABULARIES } from '../languages';
import { scanOf, type Scan } from '../languages/scan';
import type { PeriodName } from '../languages/types';
import { lexiconOf, phrasesOf, type Found, type Lexicon } from '../text/lexicon';
import { matchAt, skipBack, skipOn, spanOf, withoutOverlaps } from '../text/spans';

type FilterPhrase = Found<Filter>;

interface Grammar {
  phrases: Lexicon<(now: Instant) => Filter>;
  months: Lexicon<number>;
  bounds: Lexicon<'min' | 'max'>;
  fillers: Lexicon<string>;
}

const LONGEST_QUERY = 200;
const PERIODS: Record<PeriodName, [Unit, number]> = {
  today: ['day', 0],
  yesterday: ['day', -1],
  thisWeek: ['week', 0],
  lastWeek: ['week', -1],
  thisMonth: ['month', 0],
  lastMonth: ['month', -1],
  thisYear: ['year', 0],
  lastYear: ['year', -1],
};
const NUMBERED_MONTH =
  /(?:(20\d\d) ?[年년] ?)?(?<!\d)(\d{1,2}|十[一二]?|[一二三四五六七八九]) ?[月월]份?(?! ?\d)/g;
const HAN_MONTHS = '一 二 三 四 五 六 七 八 九 十 十一 十二'.split(' ');
const YEAR = /(?<![\w.,$€£¥₩])20\d\d(?![\w.,])[年년]?/g;

const grammars = new Map<Language, Grammar>();

function grammarOf(language: Language): Grammar {
  const { query, dates } = VOCABULARIES[language];
  const each = <Value>(words: string, value: Value): [string, Value][] =>
    entriesOf(words).map((word) => [word, value]);
  const grammar = grammars.get(language) ?? {
    phrases: lexiconOf<(now: Instant) => Filter>([
      ...Object.entries(query.categories).flatMap(([category, words]) =>
        each(words, () => ({ category: category as Category })),
      ),
      ...Object.entries(query.periods).flatMap(([name, words]) =>
        each(words, (now: Instant) => ({
          period: periodAround(now, ...PERIODS[name as PeriodName]),
        })),
      ),
      ...each(query.reminder, () => ({ hasReminder: true })),
    ]),
    // Whole names only: a short form is too often the start of another word.
    months: lexiconOf(placesIn(dates.months.replace(/,[^|]*/g, ''))),
    bounds: lexiconOf([...each(query.over, 'min' as const), ...each(query.under, 'max' as const)]),
    fillers: phrasesOf(entriesOf(query.fillers)),
  };
  grammars.set(language, grammar);
  return grammar;
}

/** Without a year, the latest such month that has begun. */
function monthFilter(month: number, year: string | undefined, now: Instant): Filter {
  const today = new Date(now);
  const latest = today.getFullYear() - Number(month > today.getMonth() + 1);
  return {
    period: periodAround(new Date(Number(year ?? latest), month - 1, 15).getTime(), 'month'),
  };
}

function periods({ lower, takenAt: now }: Scan, grammar: Grammar): FilterPhrase[] {
  const named = grammar.months.all(lower).map(({ start, end, value }) => {
    const [tail = '', year] = matchAt(/ (?:del? )?(20\d\d)\b/y, lower, end) ?? [];
    return { start, end: end + tail.length, value: monthFilter(value, year, now) };
  });
  const numbered = [...lower.matchAll(NUMBERED_MONTH)].flatMap((match) => {
    const month = Number(match[2]) || HAN_MONTHS.indexOf(match[2] ?? '') + 1;
    return month >= 1 && month <= 12
      ? [{ ...spanOf(match), value: monthFilter(month, match[1], now) }]
      : [];
  });
  const years = [...lower.matchAll(YEAR)].flatMap((match) => {
    const period = periodAround(new Date(parseInt(match[0], 10), 6).getTime(), 'year');
    return period.from <= now ? [{ ...spanOf(match), value: { period } }] : [];
  });
  return [...named, ...numbered, ...years];
}

function amounts(scan: Scan, { bounds }: Grammar): FilterPhrase[] {
  const { lower } = scan;
  const priced = findPrices(scan).map(({ start, end, normalized }) => ({
    start,
    end,
    units: parseFloat(normalized),
    currency: normalized.slice(-3),
  }));
  const bare = [...lower.matchAll(/\d+(?:[.,]\d+){0,3}/g)].map((match) => ({
    ...spanOf(match),
    units: (parseAmount(match[0], 'USD') ?? NaN) / 100,
    currency: undefined,
  }));
  return withoutOverlaps([...priced, ...bare], lower.length).flatMap(
    ({ start, end, units, currency }) => {
      const following = bounds.at(lower, skipOn(lower, end, ' '));
      const bound =
        bounds.before(lower, skipBack(lower, start, ' ')) ??
        (following && lower.charCodeAt(following.start) > 0x3000 ? following : undefined);
      if (!bound || Number.isNaN(units)) return [];
      const value = { amount: { [bound.value]: units, ...(currency && { currency }) } };
      return [{ start: Math.min(start, bound.start), end: Math.max(end, bound.end), value }];
    },
  );
}

function withFillers({ lower }: Scan, { fillers }: Grammar, phrase: Span): Span {
  let { start } = phrase;
  for (let lead; (lead = fillers.before(lower, skipBack(lower, start, ' ')));) start = lead.start;
  // Particles follow their word, with no space.
  return { start, end: fillers.at(lower, phrase.end)?.end ?? phrase.end };
}

/** The filters that a query's words may mean: all of them together, then each alone. */
export function suggestFilters(
  query: string,
  { language, locale, now }: { language: Language; locale: string; now: Instant },
): Suggestion[] {
  if (query.length > LONGEST_QUERY) return [];
  const scan = scanOf(query, { locale, takenAt: now }, language);
  const grammar = grammarOf(language);
  const phrases = grammar.phrases
    .all(scan.lower)
    .map((found) => ({ ...found, value: found.value(now) }));
  const numeric = /\d/.test(scan.lower) ? amounts(scan, grammar) : [];
  const all = withoutOverlaps([...numeric, ...phrases, ...periods(scan, grammar)], query.length);
  const kindOf = (phrase: FilterPhrase): string => Object.keys(phrase.value).join();
  const offered = all.filter(
    (phrase) => all.find((other) => kindOf(other) === kindOf(phrase)) === phrase,
  );

  const suggest = (taken: FilterPhrase[]): Suggestion => {
    let rest = query;
    for (const { start, end } of taken.map((phrase) => withFillers(scan, grammar, phrase)))
      rest = rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end);
    return {
      filter: Object.assign({}, ...taken.map((phrase) => phrase.value)),
      rest: rest.replace(/\s+/g, ' ').trim(),
    };
  };
  return [...(offered.length > 1 ? [offered] : []), ...offered.map((phrase) => [phrase])].map(
    suggest,
  );
}
