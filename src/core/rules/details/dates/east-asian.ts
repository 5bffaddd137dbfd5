import type { Scan } from '@/core/rules/languages/scan';
import { matchAt, spanOf } from '@/core/rules/text/spans';
import { dayOf, exists, fullYear, type WrittenDate } from './day';

const NUMERALS = '〇一二三四五六七八九';
const SMALL = '\\d{1,2}|[一二三]?十[一二三四五六七八九]?|[一二三四五六七八九]';
/** Each era with the year before its first. */
const ERAS: Record<string, number> = { 令和: 2018, 平成: 1988, 昭和: 1925, 民国: 1911 };
const NEARBY_YEARS: Record<string, number> = {
  去年: -1,
  昨年: -1,
  작년: -1,
  今年: 0,
  올해: 0,
  明年: 1,
  来年: 1,
  내년: 1,
};
const DATE = new RegExp(
  `(?:(${Object.keys(ERAS).join('|')})? ?(\\d{1,4}|[${NUMERALS}零十]{1,4}|元) ?[年년]|(${Object.keys(NEARBY_YEARS).join('|')}))?` +
    `[ の的,]{0,2}(?<!\\d)(${SMALL}) ?[月월][ の]?(${SMALL})(?: ?[日号일]|(?![\\d:.,%a-z\\u3400-\\ud7a3]))`,
  'g',
);
const RANGE = /( ?(?:[~〜至到-]|から|부터) ?)(\d{1,2})[日号일]/y;

function digitsOf(written: string): string {
  const [tens, units] = written.split('十');
  const spelled = units === undefined ? written : (tens || '一') + (units || '〇');
  return spelled.replace(/\D/g, (numeral) =>
    String(numeral === '元' ? 1 : Math.max(0, NUMERALS.indexOf(numeral))),
  );
}

function yearOf([, era, written, nearby]: RegExpExecArray, { takenAt }: Scan): number | undefined {
  if (nearby) return dayOf(takenAt).year + (NEARBY_YEARS[nearby] ?? 0);
  if (!written) return undefined;
  const digits = digitsOf(written);
  // Three digits count from the founding of the Republic of China, whether that is said or not.
  const base = ERAS[era ?? (digits.length === 3 ? '民国' : '')];
  return base ? base + Number(digits) : fullYear(digits, takenAt);
}

/** Dates written with 年月日 or 년월일. */
export function eastAsianDates(scan: Scan): WrittenDate[] {
  if (!/[月월]/.test(scan.lower)) return [];
  return [...scan.lower.matchAll(DATE)].flatMap((match) => {
    const { end } = spanOf(match);
    const date = {
      start: end - match[0].replace(/^[ の的,]+/, '').length,
      end,
      year: yearOf(match, scan),
      month: Number(digitsOf(match[4] ?? '')),
      day: Number(digitsOf(match[5] ?? '')),
    };
    const [range, dash = '', last] = matchAt(RANGE, scan.lower, end) ?? [];
    const until = range
      ? [{ ...date, start: end + dash.length, end: end + range.length, day: Number(last) }]
      : [];
    return [date, ...until].filter(exists);
  });
}
