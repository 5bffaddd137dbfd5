import { LANGUAGES, type Language, type Span } from '@/core/api/model';
import { lazy, placesIn, VOCABULARIES, type Selector } from '@/core/rules/languages';
import type { Scan } from '@/core/rules/languages/scan';
import { groupBy } from '@/core/rules/lists';
import { lexiconOf, type Found, type Lexicon } from '@/core/rules/text/lexicon';
import { lineBefore, matchAt } from '@/core/rules/text/spans';
import { exists, fullYear, type WrittenDate } from './day';

/** A month or a day, and the languages in which the word means it. */
interface Meaning {
  place: number;
  languages: Language[];
}

const ORDINAL = '(?:st|nd|rd|th|er|\\.?o|°)?';
const NO_QUANTITY = '(?![\\da-z%€]|[:.,/]\\d| ?(?:%|€|[ap]m\\b|min|km\\b|kg\\b|uhr))';
const JOINT = /(?: of | de | di |\. ?|[ /-]| {2,4})?$/;
const DAY_BEFORE = new RegExp(`(?<![\\da-z$€£#]|\\d[:.,])(\\d{1,2})${ORDINAL}$`);
const RANGE_BEFORE =
  /(?<![\da-z]|\d[:.,/-])(\d{1,2})(?:st|nd|rd|th|er|\.)?(?: ?- ?| (?:to|al|au|a|bis|bis zum) )$/;
const YEAR_BEFORE = /(?<!\d)((?:19|20)\d\d)([ /-]|, )$/;
const DAY_AFTER = new RegExp(
  `(\\.? {0,2}|[/-]| the )(\\d{1,2})${ORDINAL}(?:(?=,\\d{4})|${NO_QUANTITY})`,
  'y',
);
const RANGE_AFTER = new RegExp(`( ?- ?| to )(\\d{1,2})${ORDINAL}${NO_QUANTITY}`, 'y');
const YEAR_AFTER = new RegExp(
  `(?:\\.? ?,? {0,2}|[/-]|\\.? (?:del?|of) )((?:19|20)\\d\\d)${NO_QUANTITY}|(?:[/-]|,? ')(\\d\\d)${NO_QUANTITY}`,
  'y',
);
/** Short months that are everyday words in another language: "5 min ago", "4 out of 5". */
const ALSO_WORDS =
  /^(ago|set|sett|out|mag|gen|lug|ott|mars|mai|mayo|dez|marco|julio|abr|dic|ene|giu)$/;

function meaningsOf(pick: Selector<string>): Lexicon<Meaning> {
  const words = LANGUAGES.flatMap((language) =>
    placesIn(pick(VOCABULARIES[language])).map(([word, place]) => ({ word, place, language })),
  );
  return lexiconOf(
    [...groupBy(words, ({ word }) => word)].map(([word, uses]) => [
      word,
      { place: uses[0]?.place ?? 0, languages: uses.map(({ language }) => language) },
    ]),
  );
}

export const months = lazy(() => meaningsOf((words) => words.dates.months));
const spelledDays = lazy(() => meaningsOf((words) => words.dates.spelledDays));

function spelled(
  day: Found<Meaning> | undefined,
  month: Found<Meaning>,
  scan: Scan,
): Found<number> | undefined {
  const agrees =
    day?.value.languages.includes(scan.language) && month.value.languages.includes(scan.language);
  return day && agrees ? { ...day, value: day.value.place } : undefined;
}

function dayBefore(scan: Scan, month: Found<Meaning>): Found<number> | undefined {
  const end = month.start - (JOINT.exec(lineBefore(scan.lower, month.start, 4))?.[0].length ?? 0);
  const digits = DAY_BEFORE.exec(lineBefore(scan.lower, end, 7));
  if (digits) return { start: end - digits[0].length, end, value: Number(digits[1]) };
  return spelled(spelledDays().before(scan.lower, end), month, scan);
}

function dayAfter(scan: Scan, month: Found<Meaning>): Found<number> | undefined {
  const [whole, gap = '', digits] = matchAt(DAY_AFTER, scan.lower, month.end) ?? [];
  if (whole)
    return { start: month.end + gap.length, end: month.end + whole.length, value: Number(digits) };
  const lead = scan.language === 'en' && matchAt(/ (?:the )?/y, scan.lower, month.end)?.[0];
  const isVerb = scan.plain.startsWith('may', month.start) && lead === ' ';
  return lead && !isVerb
    ? spelled(spelledDays().at(scan.lower, month.end + lead.length), month, scan)
    : undefined;
}

function yearAfter(scan: Scan, end: number): { end: number; year?: number } {
  const [whole = '', long, short] = matchAt(YEAR_AFTER, scan.lower, end) ?? [];
  const written = long ?? short;
  // In "3 Jan-15 Feb" the 15 is the next date's day.
  if (!written || (short && monthFollows(scan, end + whole.length))) return { end };
  return { end: end + whole.length, year: fullYear(written, scan.takenAt) };
}

function monthFollows({ lower }: Scan, at: number): boolean {
  return !!months().at(lower, at + (matchAt(/\.? ?(?:de |of )?/y, lower, at)?.[0].length ?? 0));
}

function dayFirst(scan: Scan, month: Found<Meaning>, day: Found<number>): WrittenDate[] {
  const date = {
    start: day.start,
    ...yearAfter(scan, month.end),
    month: month.value.place,
    day: day.value,
  };
  const [range, from = ''] = RANGE_BEFORE.exec(lineBefore(scan.lower, day.start, 16)) ?? [];
  if (!range || Number(from) >= day.value) return [date];
  const start = day.start - range.length;
  return [{ ...date, start, end: start + from.length, day: Number(from) }, date];
}

function monthFirst(
  scan: Scan,
  month: Found<Meaning>,
  day: Found<number>,
  free: number,
): WrittenDate[] {
  const date = { start: month.start, end: day.end, month: month.value.place, day: day.value };
  const [range, dash = '', to] =
    (scan.lower[month.end] !== '-' && matchAt(RANGE_AFTER, scan.lower, day.end)) || [];
  if (range && Number(to) > day.value) {
    const last = yearAfter(scan, day.end + range.length);
    return [
      { ...date, year: last.year },
      { ...date, ...last, start: day.end + dash.length, day: Number(to) },
    ];
  }
  const after = yearAfter(scan, day.end);
  const [lead = '', year] =
    (!after.year && YEAR_BEFORE.exec(lineBefore(scan.lower, month.start, 7))) || [];
  const start = month.start - lead.length;
  return [year && start >= free ? { ...date, start, year: Number(year) } : { ...date, ...after }];
}

function isMonthHere(scan: Scan, month: Found<Meaning>, date: Span & { year?: number }): boolean {
  const word = scan.lower.slice(month.start, month.end);
  if (date.year || scan.lower.endsWith(' de ', month.start)) return true;
  if (word === 'may')
    return !matchAt(/may (?:be|not|have|also|contain|apply|need)\b/y, scan.plain, month.start);
  return !ALSO_WORDS.test(word) || month.value.languages.includes(scan.language);
}

export function namedMonthDates(scan: Scan): WrittenDate[] {
  const dates: WrittenDate[] = [];
  for (const month of months().all(scan.lower)) {
    const free = dates.at(-1)?.end ?? 0;
    const [before, after] = [dayBefore(scan, month), dayAfter(scan, month)];
    // In "mar 12 gen" the first word is a weekday. In "Gate 4 March 12, 2027" the 4 is no day.
    const american =
      after && !monthFollows(scan, after.end) ? monthFirst(scan, month, after, free) : [];
    const european = before && before.start >= free ? dayFirst(scan, month, before) : [];
    const spaced = scan.lower[month.end] === ' ';
    const prefersAmerican =
      american.length > 0 && spaced && (american[0]?.year ?? scan.region === 'US');
    const read = prefersAmerican || european.length === 0 ? american : european;
    dates.push(...read.filter((date) => exists(date) && isMonthHere(scan, month, date)));
  }
  return dates;
}
