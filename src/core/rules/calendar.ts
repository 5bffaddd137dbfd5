import { DateTime, type DateTimeMaybeValid, type DurationLike } from 'luxon';
import type { Instant, Period } from '@/core/api/model';

// Luxon does arithmetic in the system's zone and nothing else: Hermes lacks what its formatting needs.

export type Unit = 'day' | 'week' | 'month' | 'year';

/** With a locale named, luxon does not start Intl to ask for one, which is slow. */
const localTime = (time: Instant): DateTimeMaybeValid =>
  DateTime.fromMillis(time, { locale: 'en' });

/** Transfers between phones and file systems drop the fraction of a second. */
export const secondOf = (time: Instant): number => Math.floor(time / 1000);

export function shifted(time: Instant, by: DurationLike): Instant {
  return localTime(time).plus(by).toMillis();
}

/** The local day, week from Monday, month or year that holds `time`, or the one `offset` after it. */
export function periodAround(time: Instant, unit: Unit, offset = 0): Period {
  const start = (steps: number): Instant =>
    localTime(time)
      .plus({ [unit]: steps })
      .startOf(unit)
      .toMillis();
  return { from: start(offset), to: start(offset + 1) };
}

export function atHour(day: Instant, hour: number): Instant {
  return localTime(day).startOf('day').set({ hour }).toMillis();
}

/** The local date, as `2027-01-08`. */
export function isoDay(time: Instant): string {
  return localTime(time).toISODate() ?? '';
}

/** A date detail's moment in local time: midnight where it has no time. */
export function momentOf(normalized: string): { time: Instant; hasTime: boolean } {
  return { time: DateTime.fromISO(normalized).toMillis(), hasTime: normalized.includes('T') };
}
