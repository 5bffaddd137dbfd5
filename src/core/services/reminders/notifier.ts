import type { AppOptions, NotificationTexts, Reminder } from '@/core/api';
import type { Language } from '@/core/api/model';
import type { PlannedNotification } from '@/core/api/ports';
import { coalesce } from '@/core/rules/coalesce';
import { interfaceLanguage } from '@/core/rules/locale';
import { MORNING_HOUR } from '@/core/rules/reminder-times';
import type { Core } from '../shared/core';
import { createReminderList } from './listed';

export interface Notifier {
  /** Makes what the system holds and shows agree with the listed reminders. A second call changes nothing. */
  reconcile(): Promise<void>;
  close(): void;
}

/** Timers overflow at 25 days. */
const LONGEST_WAIT = 24 * 60 * 60 * 1000;

/** A reminder's notification has the reminder's id after this. */
const REMINDER = 'reminder-';

function weeklyReview(texts: NotificationTexts, now: number): PlannedNotification {
  return {
    // Android does not move an alarm when the zone changes. A new id has it set again.
    id: `review${new Date(now).getTimezoneOffset()}`,
    title: texts.reviewTitle,
    body: texts.reviewBody,
    trigger: { weekday: 1, hour: MORNING_HOUR, minute: 0 },
    target: { kind: 'review' },
  };
}

function signature({ id, title, body, trigger, target }: PlannedNotification): string {
  const when = 'at' in trigger ? trigger.at : [trigger.weekday, trigger.hour, trigger.minute];
  return JSON.stringify([id, title, body, when, target.kind === 'reminder' && target.screenshotId]);
}

export function createNotifier(core: Core, options: AppOptions): Notifier {
  const { notifications, clock } = core.ports;
  const listReminders = createReminderList(core);
  let spoken: { language: Language; texts: NotificationTexts } | undefined;
  let cancelTimer = (): void => undefined;
  let closed = false;

  async function currentTexts(): Promise<NotificationTexts> {
    const language = interfaceLanguage(
      core.settings.current().language,
      core.ports.system.locales(),
    );
    if (spoken?.language === language) return spoken.texts;
    const texts = options.notificationTexts(language);
    await notifications.setLabels(texts);
    spoken = { language, texts };
    return texts;
  }

  async function reconcile(): Promise<void> {
    const texts = await currentTexts();
    const now = clock.now();
    const stored = await listReminders();
    const plan = ({ id, maskedNote, fireAt, shot }: Reminder): PlannedNotification => ({
      id: REMINDER + id,
      title: texts.reminderTitle,
      body: maskedNote || texts.reminderBody,
      trigger: { at: fireAt },
      target: { kind: 'reminder', reminderId: id, screenshotId: shot.id },
    });
    const upcoming = stored.filter((reminder) => reminder.fireAt > now);

    // When one comes due the lists change, and there is room for another in the system's.
    cancelTimer();
    if (closed) return;
    if (upcoming[0]) {
      const wait = Math.min(upcoming[0].fireAt - now, LONGEST_WAIT);
      cancelTimer = clock.after(wait, () => core.changes.send(['reminders']));
    }

    const review = core.settings.current().weeklyReview ? [weeklyReview(texts, now)] : [];
    const allowed = (await notifications.getPermission()) === 'granted';
    const wanted = [...review, ...upcoming.map(plan)].slice(
      0,
      allowed ? notifications.capacity : 0,
    );
    // One that is due may still be on its way, as inexact alarms are.
    const due = stored.filter((reminder) => reminder.fireAt <= now).map(plan);
    // One on show goes with its reminder, whether that was ended, moved, erased or hidden.
    for (const id of allowed ? await notifications.listShown() : [])
      if (id.startsWith(REMINDER) && !due.some((one) => one.id === id))
        await notifications.cancel(id);
    const right = new Set([...wanted, ...due].map(signature));
    const scheduled = await notifications.listScheduled();
    for (const notification of scheduled)
      if (!right.has(signature(notification))) await notifications.cancel(notification.id);
    const present = new Set(scheduled.map(signature));
    for (const notification of wanted)
      if (!present.has(signature(notification))) await notifications.schedule(notification);
  }

  return {
    reconcile: coalesce(reconcile),
    close() {
      closed = true;
      cancelTimer();
    },
  };
}
