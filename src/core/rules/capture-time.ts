import { DateTime } from 'luxon';
import type { Instant } from '@/core/api/model';

const STAMP =
  /(?<!\d)(20\d\d)[-_.]?(\d\d)[-_.]?(\d\d)(\D{0,12}?)(?:(\d\d?)[-_.:](\d\d)[-_.:](\d\d)|(\d\d)(\d\d)(\d\d))(\D{0,7})/;
const AFTERNOON = /\bp\.?\s?m\b|午後|下午|오후/i;
const MORNING = /\ba\.?\s?m\b|午前|上午|오전/i;

/** The time that systems write into a capture's name. Unlike a file's own times, it survives copying. */
export function timeInName(name: string): Instant | null {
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

const DAY = 86_400_000;

/** The earliest of a file's times, unless its name shows that it is a later copy. */
export function captureTime(name: string, times: readonly (Instant | null)[]): Instant {
  const earliest = Math.min(...times.map((time) => (time && time > DAY ? time : Infinity)));
  const named = timeInName(name);
  // A name's time moves with the zone, so it counts only where it differs by more than zones do.
  if (named !== null && Math.abs(named - earliest) > 1.5 * DAY) return named;
  return Number.isFinite(earliest) ? earliest : 0;
}
