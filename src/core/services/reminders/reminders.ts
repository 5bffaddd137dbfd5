import type { Delivery, Reminders, Undo } from '@/core/api';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import type {
  Clock,
  NotificationResponse,
  Notifications,
  NotificationTarget,
} from '@/core/api/ports';
import { shifted } from '@/core/rules/calendar';
import { tomorrowMorning } from '@/core/rules/reminder-times';
import { createMailbox } from '@/core/rules/signal';
import { endReminder, loadReminder, putReminder } from '@/core/store/choices/reminders';
import type { Db } from '@/core/store/schema';
import { keyOf, keysOf } from '@/core/store/screenshots/shots';
import type { Announce, Store } from '@/core/store/store';
import type { FollowUps } from '../shared/follow-ups';
import type { Notifier } from './notifier';
import { createReminderList } from './reminder-list';

export interface ReminderKeeper extends Reminders {
  /** Asks for leave to notify, unless the user has answered before. */
  askPermissionOnce(): Promise<void>;
  /** Acts on a tapped notification, or on one of its buttons. */
  respond(response: NotificationResponse): Promise<void>;
}

interface RemindersDeps {
  store: Store;
  notifications: Notifications;
  clock: Clock;
  notifier: Pick<Notifier, 'reconcile'>;
  followUps: Pick<FollowUps, 'reconcileNotifications'>;
  announce: Announce;
  newId(): string;
}

/** A system may deliver a moment early. */
const EARLY = 2_000;

export function createReminders(deps: RemindersDeps): ReminderKeeper {
  const { store, notifications, clock, notifier, followUps, announce, newId } = deps;
  const opened = createMailbox<NotificationTarget>();

  async function delivery(): Promise<Delivery> {
    return {
      permission: await notifications.getPermission(),
      exact: (await notifications.exactAlarms?.isAllowed()) ?? true,
    };
  }

  function change<Value>(work: (tx: Db) => Promise<Value>): Promise<Value> {
    // An erasure can fail after its transaction was committed.
    return store.erase(['reminders'], work).finally(followUps.reconcileNotifications);
  }

  function applyPermission(): void {
    followUps.reconcileNotifications();
    announce(['reminders']);
  }

  async function askPermissionOnce(): Promise<void> {
    if ((await notifications.getPermission()) !== 'undetermined') return;
    await notifications.requestPermission();
    applyPermission();
  }

  /** Ends a reminder, or moves it. */
  async function settle(id: string, moveTo?: number): Promise<Undo> {
    const before = await change(async (tx) => {
      const stored = await loadReminder(tx, id);
      if (stored && moveTo) {
        const key = await keyOf(tx, stored.screenshotId);
        await putReminder(tx, key, { ...stored, fireAt: moveTo }, clock.now());
      } else await endReminder(tx, id, clock.now());
      return stored;
    });
    // A notification's button may leave the app only a moment to run.
    await notifier.reconcile();
    return () =>
      change(async (tx) => {
        if (!before) return;
        for (const key of await keysOf(tx, [before.screenshotId]))
          await putReminder(tx, key, before, clock.now());
      });
  }

  const snooze: Reminders['snooze'] = (id, until) =>
    settle(
      id,
      until === 'hour' ? shifted(clock.now(), { hours: 1 }) : tomorrowMorning(clock.now()),
    );

  return {
    list: createReminderList(store.db, clock),
    async save({ id = newId(), screenshotId, fireAt, note }) {
      if (!(fireAt > clock.now())) return { ok: false, error: 'in_the_past' };
      const stored = { id, screenshotId, fireAt, note: note.trim().slice(0, MAX_NOTE_LENGTH) };
      await change(async (tx) =>
        putReminder(tx, await keyOf(tx, screenshotId), stored, clock.now()),
      );
      await askPermissionOnce();
      await notifier.reconcile();
      return { ok: true, value: await delivery() };
    },
    cancel: (id) => settle(id),
    complete: (id) => settle(id),
    snooze,
    delivery,
    askPermissionOnce,
    async improveDelivery() {
      const { permission, exact } = await delivery();
      if (permission === 'undetermined') await notifications.requestPermission();
      else if (permission === 'denied') await notifications.openSettings?.();
      else if (!exact) await notifications.exactAlarms?.request();
      applyPermission();
    },
    onOpen: opened.listen,
    async respond({ action, target }) {
      if (action !== 'open' && target.kind === 'reminder') {
        // The reminder may have been moved since this notification came.
        const stored = await loadReminder(store.db, target.reminderId);
        if (stored && stored.fireAt > clock.now() + EARLY) return;
        await (action === 'snooze' ? snooze(target.reminderId, 'hour') : settle(target.reminderId));
      } else opened.send(target);
    },
  };
}
