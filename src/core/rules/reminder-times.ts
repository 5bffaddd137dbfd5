import type { Detail, Instant } from '@/core/api/model';
import { atHour, momentOf, shifted } from './calendar';

export const MORNING_HOUR = 9;

export function tomorrowMorning(now: Instant): Instant {
  return atHour(shifted(now, { days: 1 }), MORNING_HOUR);
}

/** 09:00 on the first date still ahead, or an hour before an event for which that is too late. */
export function defaultReminderTime(details: readonly Detail[], now: Instant): Instant {
  for (const detail of details) {
    if (detail.kind !== 'date') continue;
    const { time, hasTime } = momentOf(detail.normalized);
    const morning = atHour(time, MORNING_HOUR);
    const ahead = shifted(time, { hours: -1 });
    const choice = (hasTime ? [Math.min(morning, ahead), ahead] : [morning]).find((at) => at > now);
    if (choice) return choice;
  }
  return tomorrowMorning(now);
}
