import { LANGUAGES, type Span } from '@/core/api/model';
import { lazy, placesIn, VOCABULARIES } from '@/core/rules/languages';
import { wordsFor, type Scan } from '@/core/rules/languages/scan';
import { lexiconOf, type Found } from '@/core/rules/text/lexicon';
import { lineBefore, matchAt, skipBack, skipOn } from '@/core/rules/text/spans';
import { twoDigits } from './day';

export interface Time extends Span {
  /** As `14:30`. */
  value: string;
  /** Said as people plan, "at 3" or "3 pm", and not as a chat stamps its messages. */
  spoken: boolean;
}

const HALF_DAY = '午前|午后|上午|下午|早上|早晨|凌晨|中午|傍晚|晚上|朝|夜|오전|오후|아침|저녁|밤';
const LATER_HALF = /p|午后|下午|中午|晚|夜|오후|저녁|밤|tarde|noche|noite|soir|sera|abend/;
const TIME = new RegExp(
  `(${HALF_DAY})? ?(\\d{1,2})` +
    `(?::(\\d\\d)(?::\\d\\d)?|\\.(\\d\\d)(?= ?(?:uhr|[ap]m))| ?(h)(?: ?(\\d\\d))?(?![a-z])|([时点시])(?![间간])(?: ?(\\d{1,2})[分분]?| ?([半반]))?)?` +
    `(?: ?([ap])\\.? ?m(?![a-z])\\.?| ?(uhr|h|hs|horas|heures)(?![a-z]))?( de la tarde| de la noche| da tarde| da noite| du soir| di sera| abends)?(?![\\d/]|[.,]\\d)`,
  'y',
);
const TIME_BEFORE = /(?<![\d:.,/-])\d{1,2}(?::\d\d(?: ?[ap]m| uhr)?| ?[ap]m)(?=(?:,| on| ·| -)? $)/;
const BRACKETED_WEEKDAY =
  / ?\( ?(?:[月火水木金土日월화수목금토일]|(?:周|星期)?[一二三四五六日天])[^()\n]{0,3}\)/y;

export const weekdays = lazy(() =>
  lexiconOf(LANGUAGES.flatMap((language) => placesIn(VOCABULARIES[language].dates.weekdays))),
);
const connectors = wordsFor((words) => words.dates.at);
const leads = wordsFor((words) => words.dates.leads);

function timeAt(lower: string, start: number, announced: boolean): Time | undefined {
  const match = matchAt(TIME, lower, start);
  if (!match) return undefined;
  const [whole, early, hours, colon, dot, h, afterH, sign, afterSign, half, meridiem, word, late] =
    match;
  const part = early ?? meridiem ?? late;
  const spoken = !!(h ?? sign ?? word ?? late) || (!!meridiem && !colon);
  if (!colon && !spoken && !announced) return undefined;
  let hour = Number(hours);
  const minute = half ? 30 : Number(colon ?? dot ?? afterH ?? afterSign ?? 0);
  if (part && hour <= 12 && !(part === '中午' && hour > 10))
    hour = (hour % 12) + (LATER_HALF.test(part) ? 12 : 0);
  if (hour > 23 || minute > 59) return undefined;
  const end = start + whole.replace(/([ap]m)\.$/, '$1').length;
  return { start, end, value: `${twoDigits(hour)}:${twoDigits(minute)}`, spoken };
}

/** Where a date ends, with the weekday that follows it. */
export function endWithWeekday({ lower }: Scan, end: number): number {
  const bracketed = matchAt(BRACKETED_WEEKDAY, lower, end);
  if (bracketed) return end + bracketed[0].length;
  const start = skipOn(lower, end, ' ');
  return (lower.charCodeAt(start) > 0x3000 && weekdays().at(lower, start)?.end) || end;
}

export function weekdayBefore({ lower }: Scan, start: number): Found<number> | undefined {
  const article = /(?:the|den|der|le|el|dia) $/.exec(lineBefore(lower, start, 4))?.[0] ?? '';
  return weekdays().before(lower, skipBack(lower, start - article.length, ' ,.'));
}

export function timeBeside({ lower }: Scan, date: Span): Time | undefined {
  const next = lower[date.end] === 't' ? date.end + 1 : skipOn(lower, date.end, ' ,.·•|@-');
  const connector = connectors().at(lower, next);
  // "A las 18" is a time. "At 5" may be an address, and leaves the half of the day open.
  const announced = !!connector && /^(a las|alle|ore|um)/.test(connector.value);
  const after = timeAt(lower, connector ? skipOn(lower, connector.end, ' ') : next, announced);
  if (after) return { ...after, spoken: after.spoken || !!connector };
  const before = lineBefore(lower, date.start, 16);
  const found = TIME_BEFORE.exec(before);
  return found ? timeAt(lower, date.start - before.length + found.index, false) : undefined;
}

/** Whether a word such as "due", a weekday or a time vouches for a doubtful date. */
export function isVouchedFor(scan: Scan, date: Span): boolean {
  return (
    !!leads().before(scan.lower, skipBack(scan.lower, date.start, ' :')) ||
    !!weekdayBefore(scan, date.start) ||
    endWithWeekday(scan, date.end) > date.end ||
    (timeBeside(scan, date)?.start ?? 0) > date.start
  );
}
