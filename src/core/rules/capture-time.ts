import { DateTime } from 'luxon';
import type { Instant } from '@/core/api/model';

const STAMP =
  /(?<!\d)(20\d\d)[-_.]?(\d\d)[-_.]?(\d\d)(\D{0,12}?)(?:(\d\d?)[-_.:](\d\d)[-_.:](\d\d)|(\d\d)(\d\d)(\d\d))(\D{0,7})/;
const DATE = /(?<![\da-f])(20\d\d)([-_.]?)(\d\d)\2(\d\d)(?![\da-f])/;
const AFTERNOON = /\bp\.?\s?m\b|午後|下午|오후/i;
const MORNING = /\ba\.?\s?m\b|午前|上午|오전/i;

const DAY = 86_400_000;
const FURTHEST_ZONES = 26 * 3_600_000;

/** The time that systems write into a capture's name. Unlike a file's own times, it survives copying. */
function timeInName(name: string): Instant | null {
  const parts = STAMP.exec(name)
    ?.slice(1)
    .filter((part) => part !== undefined);
  if (!parts) return null;
  const [year, month, day, , clock = 0, minute, second] = parts.map(Number);
  const words = `${parts[3]} ${parts[7]}`;
  const hour = AFTERNOON.test(words) ? (clock % 12) + 12 : MORNING.test(words) ? clock % 12 : clock;
  const time = DateTime.fromObject({ year, month, day, hour, minute, second });
  return time.isValid ? time.toMillis() : null;
}

/** A name with a day and no time, as in `IMG-20250506-WA0007.jpg`. */
function dayInName(name: string): DateTime | null {
  const [, year, , month, day] = DATE.exec(name) ?? [];
  const start = year ? DateTime.fromISO(`${year}-${month}-${day}`) : null;
  return start?.isValid ? start : null;
}

/** Clocks that were never set, and disks that keep no such time, say 1970. */
const isReal = (time: Instant | null): time is Instant => time !== null && time > DAY;

/** No file is older than its capture. A local time that is some hours later was written further east. */
const unlessJustAfter = (written: Instant, filed: Instant): Instant =>
  written - filed > FURTHEST_ZONES ? written : Math.min(written, filed);

/** From what a listing tells: the name's time, else the name's day, else the earliest of the file's times. */
export function captureTime(name: string, times: readonly (Instant | null)[]): Instant {
  const earliest = Math.min(...times.filter(isReal));
  const named = timeInName(name);
  if (named !== null) return unlessJustAfter(named, earliest);
  // A day alone may also be that of a coming flight, so it counts only where the file is a later copy.
  const day = dayInName(name);
  if (day && day.endOf('day').toMillis() < earliest) return day.set({ hour: 12 }).toMillis();
  return Number.isFinite(earliest) ? earliest : 0;
}

/** The times in a picture's metadata, as they are written there, surest first. */
export interface StatedTimes {
  taken: readonly string[];
  /** When a program last saved it, which may be long after the capture. */
  saved: readonly string[];
}

/** ISO 8601, the same with EXIF's colons in the day, or the form of e-mails. Without an offset, it is local. */
function parseStated(written: string): Instant | null {
  const text = written.trim();
  const iso = text.replace(/^(\d{4})[-:](\d\d)[-:](\d\d)[ T]/, '$1-$2-$3T');
  const time = /^\d{4}-\d\d-\d\d/.test(iso) ? DateTime.fromISO(iso) : DateTime.fromRFC2822(text);
  return time.isValid ? time.toMillis() : null;
}

/** Corrects a listing's capture time by what the picture says of itself. */
export function withStatedTimes(listed: Instant, { taken, saved }: StatedTimes): Instant {
  const stated = taken.map(parseStated).find(isReal);
  if (stated) return unlessJustAfter(stated, listed);
  const known = [listed, ...saved.map(parseStated)].filter(isReal);
  return known.length > 0 ? Math.min(...known) : listed;
}
