import type { AppOptions, NotificationTexts, Reminder } from '@/core/api';
import type { Language } from '@/core/api/model';
import type { Clock, Notifications, PlannedNotification, System } from '@/core/api/ports';
import { coalesce } from '@/core/rules/coalesce';
import { interfaceLanguage } from '@/core/rules/locale';
import {
  isOfAReminder,
  planReminder,
  planWeeklyReview,
  signature,
} from '@/core/rules/notifications';
import type { Db } from '@/core/store/schema';
import type { Announce } from '@/core/store/store';
import type { CurrentSettings } from '../settings/settings';
import type { Background } from '../shared/background';
import { createReminderList } from './reminder-list';

export interface Notifier {
  /** Makes what the system holds and shows agree with the listed reminders. A second call changes nothing. */
  reconcile(): Promise<void>;
  close(): void;
}

interface NotifierDeps {
  db: Db;
  notifications: Notifications;
  clock: Clock;
  system: Pick<System, 'locales'>;
  settings: CurrentSettings;
  announce: Announce;
  background: Pick<Background, 'detach'>;
}

/** Timers overflow at 25 days. */
const LONGEST_WAIT = 24 * 60 * 60 * 1000;

export function createNotifier(deps: NotifierDeps, options: AppOptions): Notifier {
  const { db, notifications, clock, system, settings, announce, background } = deps;
  const listReminders = createReminderList(db, clock);
  const reconcile = coalesce(reconcileNow);
  let spoken: { language: Language; texts: NotificationTexts } | undefined;
  let cancelTimer = (): void => undefined;
  let closed = false;

  async function currentTexts(): Promise<NotificationTexts> {
    const language = interfaceLanguage(settings.current().language, system.locales());
    if (spoken?.language === language) return spoken.texts;
    const texts = options.notificationTexts(language);
    await notifications.setLabels(texts);
    spoken = { language, texts };
    return texts;
  }

  /** When a reminder comes due the lists change, and there is room for another in the system's. */
  function onDue(): void {
    background.detach(reconcile());
    announce(['reminders']);
  }

  async function reconcileNow(): Promise<void> {
    const texts = await currentTexts();
    const now = clock.now();
    const stored = await listReminders();
    const plan = (reminder: Reminder): PlannedNotification => planReminder(texts, reminder);
    const upcoming = stored.filter((reminder) => reminder.fireAt > now);

    cancelTimer();
    if (closed) return;
    if (upcoming[0]) {
      const wait = Math.min(upcoming[0].fireAt - now, LONGEST_WAIT);
      cancelTimer = clock.after(wait, onDue);
    }

    const review = settings.current().weeklyReview ? [planWeeklyReview(texts, now)] : [];
    const allowed = (await notifications.getPermission()) === 'granted';
    const wanted = [...review, ...upcoming.map(plan)].slice(
      0,
      allowed ? notifications.capacity : 0,
    );
    // One that is due may still be on its way, as inexact alarms are.
    const due = stored.filter((reminder) => reminder.fireAt <= now).map(plan);
    // One on show goes with its reminder, whether that was ended, moved, erased or hidden.
    for (const id of allowed ? await notifications.listShown() : [])
      if (isOfAReminder(id) && !due.some((one) => one.id === id)) await notifications.cancel(id);
    const right = new Set([...wanted, ...due].map(signature));
    const scheduled = await notifications.listScheduled();
    for (const notification of scheduled)
      if (!right.has(signature(notification))) await notifications.cancel(notification.id);
    const present = new Set(scheduled.map(signature));
    const missed = due.filter(({ id }) => notifications.wasMissed?.(id));
    for (const notification of [...missed, ...wanted])
      if (!present.has(signature(notification))) await notifications.schedule(notification);
  }

  return {
    reconcile,
    close() {
      closed = true;
      cancelTimer();
    },
  };
}
