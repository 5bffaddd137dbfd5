import type { NotificationTexts, Reminder } from '@/core/api';
import type { PlannedNotification } from '@/core/api/ports';
import { MORNING_HOUR } from './reminder-times';

/** A reminder's notification has the reminder's id after this. */
const REMINDER = 'reminder-';

export const isOfAReminder = (notificationId: string): boolean =>
  notificationId.startsWith(REMINDER);

export function planReminder(
  texts: NotificationTexts,
  { id, maskedNote, fireAt, shot }: Reminder,
): PlannedNotification {
  return {
    id: REMINDER + id,
    title: texts.reminderTitle,
    body: maskedNote || texts.reminderBody,
    trigger: { at: fireAt },
    target: { kind: 'reminder', reminderId: id, screenshotId: shot.id },
  };
}

export function planWeeklyReview(texts: NotificationTexts, now: number): PlannedNotification {
  return {
    // Android does not move an alarm when the zone changes. A new id has it set again.
    id: `review${new Date(now).getTimezoneOffset()}`,
    title: texts.reviewTitle,
    body: texts.reviewBody,
    trigger: { weekday: 1, hour: MORNING_HOUR, minute: 0 },
    target: { kind: 'review' },
  };
}

/** Equal for two notifications that say the same at the same time. */
export function signature({ id, title, body, trigger, target }: PlannedNotification): string {
  const when = 'at' in trigger ? trigger.at : [trigger.weekday, trigger.hour, trigger.minute];
  return JSON.stringify([id, title, body, when, target.kind === 'reminder' && target.screenshotId]);
}
