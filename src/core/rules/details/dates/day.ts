import type { Instant, Span } from '@/core/api/model';

/** A date as it is written. The year may be left open. */
export interface WrittenDate extends Span {
  year?: number;
  month: number;
  day: number;
}

export type Day = Required<Omit<WrittenDate, keyof Span>>;

const DAY = 24 * 60 * 60 * 1000;
/** People keep what is to come, so a day in the past counts as this many times further away. */
const PAST_WEIGHT = 2;

const serial = ({ year, month, day }: Day): number => Date.UTC(year, month - 1, day) / DAY;

export function dayOf(time: Instant, daysLater = 0): Day {
  const date = new Date(time);
  date.setHours(12);
  date.setDate(date.getDate() + daysLater);
  return { year: date.getFullYear(), month: date.getMonth() + 1, day: date.getDate() };
}

/** From 1, Monday, to 7. */
export function weekdayOf(day: Day): number {
  return new Date(serial(day) * DAY).getUTCDay() || 7;
}

export function exists({ year = 2000, month, day }: Omit<WrittenDate, keyof Span>): boolean {
  const plausible = year >= 1900 && year < 2100 && month >= 1 && month <= 12;
  return plausible && new Date(serial({ year, month, day }) * DAY).getUTCDate() === day;
}

/** Two digits mean a year up to twenty after the capture. */
export function fullYear(written: string, takenAt: Instant): number {
  const year = Number(written);
  if (written.length > 2) return year;
  return 2000 + year <= dayOf(takenAt).year + 20 ? 2000 + year : 1900 + year;
}

/** The year nearest to the capture, of those in which the date falls on its weekday. */
export function likelyYear(
  { month, day }: Omit<Day, 'year'>,
  takenAt: Instant,
  weekday?: number,
): number {
  const captured = dayOf(takenAt);
  const distance = (date: Day): number => {
    const days = serial(date) - serial(captured);
    return days < 0 ? -PAST_WEIGHT * days : days;
  };
  const dates = [-3, -2, -1, 0, 1, 2, 3]
    .map((offset) => ({ year: captured.year + offset, month, day }))
    .filter(exists)
    .sort((a, b) => distance(a) - distance(b));
  const fitting = dates.slice(0, 2).find((date) => weekdayOf(date) === weekday);
  return (fitting ?? dates[0] ?? captured).year;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function isoOf({ year, month, day }: Day): string {
  return `${year}-${twoDigits(month)}-${twoDigits(day)}`;
}
