import { wordsFor, type Scan } from '@/core/rules/languages/scan';
import { lineAfter, lineBefore, skipBack, spanOf } from '@/core/rules/text/spans';
import { exists, fullYear, type WrittenDate } from './day';
import { endWithWeekday, isVouchedFor, weekdayBefore } from './surroundings';

type Order = 'dmy' | 'mdy' | 'ymd';

const NO_NUMBER_BEFORE = '(?<![\\da-z#_]|[\\da-z][./]|\\d[,:]|[a-z]-)';
const THREE_PARTS = new RegExp(
  `${NO_NUMBER_BEFORE}(\\d{4}|\\d{1,2})( ?[./-] ?)(\\d{1,2})( ?[./-] ?)(\\d{4}|\\d{1,2})(?![\\da-su-z%]|[./,]\\d)`,
  'g',
);
const TWO_PARTS = new RegExp(
  `${NO_NUMBER_BEFORE}(\\d{1,2})([./-])(\\d{1,2})(?![\\da-z%/]|[.,]\\d)(\\.?)`,
  'g',
);
const MONTH_FIRST = /US|PH|PR|CA/;
const YEAR_FIRST = /JP|CN|TW|KR|HU|LT|MN/;
const RATIOS = /^(24\/7|16\/9|18\/9|21\/9|16\/10)$/;

const counters = wordsFor((words) => words.dates.counters);

/** The phone's region decides, unless the text is in a language that has only one order. */
function usualOrder({ language, foreign, region }: Scan): Order {
  if (language !== 'en' && (foreign || region === 'CA'))
    return /ja|zh|ko/.test(language) ? 'ymd' : 'dmy';
  if (YEAR_FIRST.test(region)) return 'ymd';
  return MONTH_FIRST.test(region) ? 'mdy' : 'dmy';
}

function isCounted({ lower }: Scan, start: number): boolean {
  return !!counters().before(lower, skipBack(lower, start, ' :.'));
}

function withYear(scan: Scan, match: RegExpExecArray): WrittenDate | undefined {
  const [, a = '', mark = '', b = '', secondMark = '', c = ''] = match;
  const span = spanOf(match);
  const sign = mark.trim();
  if (sign !== secondMark.trim() || isCounted(scan, span.start)) return undefined;
  // A longer chain of numbers is a phone or a code. Two whole dates with a dash are a range.
  const around = `${lineBefore(scan.lower, span.start, 2)}|${lineAfter(scan.lower, span.end, 2)}`;
  if (sign === '-' && /\d-\||\|-\d/.test(around)) return undefined;

  const usual = usualOrder(scan);
  let orders: Order[] = [sign === '.' && usual === 'mdy' ? 'dmy' : usual, 'dmy', 'mdy'];
  // These languages have no AM or PM, so such a stamp comes from an app that writes as America does.
  if (
    sign === '/' &&
    /de|fr|it|ja|zh|ko/.test(scan.language) &&
    /^,? \d\d?:\d\d ?[ap]m/.test(lineAfter(scan.lower, span.end, 11))
  )
    orders.unshift('mdy');
  if (a.length === 4) orders = ['ymd'];
  else if (c.length === 4)
    orders = orders.map((order) => (order === 'ymd' ? (sign === '.' ? 'dmy' : 'mdy') : order));
  else {
    // "1.2.13" is a version and "2-1-10" a record. Padded to six digits they are dates.
    const padded = (a + b + c).length === 6;
    if (mark !== sign || !(sign === '/' || padded || isVouchedFor(scan, span))) return undefined;
  }
  const readings = orders.flatMap((order) => {
    const [year = '', month, day] = { ymd: [a, b, c], mdy: [c, a, b], dmy: [c, b, a] }[order];
    return year.length < 2
      ? []
      : [{ ...span, year: fullYear(year, scan.takenAt), month: Number(month), day: Number(day) }];
  });
  const possible = readings.filter(exists);
  // A weekday beside the date settles its order.
  const weekday = weekdayBefore(scan, span.start)?.value;
  return (
    possible.find(
      ({ year, month, day }) => (new Date(year, month - 1, day).getDay() || 7) === weekday,
    ) ?? possible[0]
  );
}

/** With nothing to vouch for it, "3/4" is a fraction and "7/20" a score, but "22/04" is a date. */
function standsAlone({ lower }: Scan, match: RegExpExecArray): boolean {
  const [, a = '', , b = ''] = match;
  if (a.startsWith('0') || b.startsWith('0') || Number(a) > 12) return true;
  const { start, end } = spanOf(match);
  const endsASentence =
    /\p{L}/u.test(lineBefore(lower, start, 20)) && !/^ ?[a-z]/.test(lineAfter(lower, end, 2));
  return Number(b) > 12 && Number(b) % 5 !== 0 && Number(b) !== 16 && endsASentence;
}

function withoutYear(scan: Scan, match: RegExpExecArray): WrittenDate | undefined {
  const [, a = '', sign, b = '', dot] = match;
  const written = `${a}${sign}${b}`;
  const span = {
    start: match.index,
    end: match.index + written.length + (sign === '.' && dot ? 1 : 0),
  };
  const dayFirst = { ...span, day: Number(a), month: Number(b) };
  const monthFirst = { ...span, day: Number(b), month: Number(a) };
  if (!exists(dayFirst) && !exists(monthFirst)) return undefined;
  if (endWithWeekday(scan, span.end) > span.end) return [monthFirst].find(exists);
  if (RATIOS.test(written) || isCounted(scan, span.start)) return undefined;
  const padded = written.length === 5;
  const usual = usualOrder(scan);
  if (sign === '-')
    return padded && usual === 'ymd' && isVouchedFor(scan, span)
      ? [monthFirst].find(exists)
      : undefined;
  if (sign === '.')
    return dot && scan.language === 'de' && (padded || isVouchedFor(scan, span))
      ? [dayFirst].find(exists)
      : undefined;
  const isShare =
    /^(1\/[2348]|2\/3|3\/4)$/.test(written) &&
    /^ (?!at |a las |um )[a-z]/.test(lineAfter(scan.lower, span.end, 7));
  if (isShare || !(standsAlone(scan, match) || isVouchedFor(scan, span))) return undefined;
  return (usual === 'dmy' ? [dayFirst, monthFirst] : [monthFirst, dayFirst]).find(exists);
}

export function numericDates(scan: Scan): WrittenDate[] {
  return [
    ...[...scan.lower.matchAll(THREE_PARTS)].flatMap((match) => withYear(scan, match) ?? []),
    ...[...scan.lower.matchAll(TWO_PARTS)].flatMap((match) => withoutYear(scan, match) ?? []),
  ];
}
