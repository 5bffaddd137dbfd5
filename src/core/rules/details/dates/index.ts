import type { Finding, Scan } from '@/core/rules/languages/scan';
import { withoutOverlaps } from '@/core/rules/text/spans';
import { exists, isoOf, likelyYear, type WrittenDate } from './day';
import { eastAsianDates } from './east-asian';
import { namedMonthDates } from './named-month';
import { numericDates } from './numeric';
import { relativeDates } from './relative';
import { endWithWeekday, timeBeside, weekdayBefore } from './surroundings';

/** "Tomorrow, 8 January" is one date. */
const NEARBY = 8;
const RANGE_JOINT = /^ ?(?:[-~→]|to|al|au|bis) ?(?:[a-z]{2,9}[.,]{0,2} )?$/;

/** In "28 Dec - 3 Jan 2027" the year at the end serves both. */
function yearFromRange(
  { lower }: Scan,
  date: WrittenDate,
  next: WrittenDate | undefined,
): number | undefined {
  if (!next?.year || !RANGE_JOINT.test(lower.slice(date.end, next.start))) return undefined;
  const year = next.year - Number(date.month > next.month);
  return exists({ ...date, year }) ? year : undefined;
}

export function findDates(scan: Scan): Finding[] {
  const { length } = scan.text;
  const written = [...eastAsianDates(scan), ...namedMonthDates(scan), ...numericDates(scan)];
  const near = new Uint8Array(length);
  for (const { start, end } of written) near.fill(1, Math.max(0, start - NEARBY), end + NEARBY);
  const relative = relativeDates(scan).filter(({ start, end }) => !near[start] && !near[end - 1]);

  let free = 0;
  return withoutOverlaps([...written, ...relative], length).map((date, at, dates) => {
    const next = dates[at + 1];
    const year =
      date.year ??
      yearFromRange(scan, date, next) ??
      likelyYear(date, scan.takenAt, weekdayBefore(scan, date.start)?.value);
    const span = { start: date.start, end: endWithWeekday(scan, date.end) };
    const beside = timeBeside(scan, span);
    const time =
      beside && beside.start >= free && beside.end <= (next?.start ?? length) ? beside : undefined;
    free = Math.max(span.end, time?.end ?? 0);
    return {
      kind: 'date',
      start: Math.min(span.start, time?.start ?? length),
      end: free,
      normalized: isoOf({ ...date, year }) + (time ? `T${time.value}` : ''),
    };
  });
}
