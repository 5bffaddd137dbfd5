import type { Delivery, ReminderDraft, Reminders, Undo } from '@/core/api';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import type { NotificationResponse, NotificationTarget } from '@/core/api/ports';
import { shifted } from '@/core/rules/calendar';
import { tomorrowMorning } from '@/core/rules/reminder-times';
import { createMailbox } from '@/core/rules/signal';
import { insertRows } from '@/core/store/bulk';
import { dateChoice } from '@/core/store/choices';
import type { Db } from '@/core/store/schema';
import { keyOf, keysOf } from '@/core/store/shots';
import type { Core } from '../shared/core';
import { createReminderList } from './listed';
import type { Notifier } from './notifier';

type Stored = Required<ReminderDraft>;

/** A system may deliver a moment early. */
const EARLY = 2_000;

function load(db: Db, id: string): Promise<Stored | undefined> {
  return db
    .selectFrom('reminders as r')
    .innerJoin('screenshots as s', 's.key', 'r.key')
    .select(['r.id', 's.id as screenshotId', 'r.fire_at as fireAt', 'r.note'])
    .where('r.id', '=', id)
    .executeTakeFirst();
}

export function createReminders(
  core: Core,
  notifier: Notifier,
): Reminders & { respond(response: NotificationResponse): Promise<void> } {
  const { notifications, clock } = core.ports;
  const opened = createMailbox<NotificationTarget>();

  async function delivery(): Promise<Delivery> {
    return {
      permission: await notifications.getPermission(),
      exact: (await notifications.exactAlarms?.isAllowed()) ?? true,
    };
  }

  async function end(tx: Db, id: string): Promise<void> {
    const row = await tx
      .deleteFrom('reminders')
      .where('id', '=', id)
      .returning('key')
      .executeTakeFirst();
    if (row) await dateChoice(tx, [row.key], `reminder:${id}`, clock.now());
  }

  async function put(tx: Db, key: number, { id, fireAt, note }: Stored): Promise<void> {
    await end(tx, id);
    await insertRows(tx, 'reminders', [{ id, key, fire_at: Math.round(fireAt), note }]);
    await dateChoice(tx, [key], `reminder:${id}`, clock.now());
  }

  /** Ends a reminder, or moves it. */
  async function settle(id: string, moveTo?: number): Promise<Undo> {
    const before = await core.erase(['reminders'], async (tx) => {
      const stored = await load(tx, id);
      if (stored && moveTo)
        await put(tx, await keyOf(tx, stored.screenshotId), { ...stored, fireAt: moveTo });
      else await end(tx, id);
      return stored;
    });
    // A notification's button may leave the app only a moment to run.
    await notifier.reconcile();
    return () =>
      core.write(['reminders'], async (tx) => {
        if (!before) return;
        for (const key of await keysOf(tx, [before.screenshotId])) await put(tx, key, before);
      });
  }

  const snooze: Reminders['snooze'] = (id, until) =>
    settle(
      id,
      until === 'hour' ? shifted(clock.now(), { hours: 1 }) : tomorrowMorning(clock.now()),
    );

  return {
    list: createReminderList(core),
    async save({ id = core.newId(), screenshotId, fireAt, note }) {
      if (!(fireAt > clock.now())) return { ok: false, error: 'in_the_past' };
      const stored = { id, screenshotId, fireAt, note: note.trim().slice(0, MAX_NOTE_LENGTH) };
      await core.erase(['reminders'], async (tx) => put(tx, await keyOf(tx, screenshotId), stored));
      if ((await notifications.getPermission()) === 'undetermined') {
        await notifications.requestPermission();
        core.changes.send(['reminders']);
      }
      await notifier.reconcile();
      return { ok: true, value: await delivery() };
    },
    cancel: (id) => settle(id),
    complete: (id) => settle(id),
    snooze,
    delivery,
    async improveDelivery() {
      const { permission, exact } = await delivery();
      if (permission === 'undetermined') await notifications.requestPermission();
      else if (permission === 'denied') await notifications.openSettings?.();
      else if (!exact) await notifications.exactAlarms?.request();
      core.changes.send(['reminders']);
    },
    onOpen: opened.listen,
    async respond({ action, target }) {
      if (action !== 'open' && target.kind === 'reminder') {
        // The reminder may have been moved since this notification came.
        const stored = await load(core.db, target.reminderId);
        if (stored && stored.fireAt > clock.now() + EARLY) return;
        await (action === 'snooze' ? snooze(target.reminderId, 'hour') : settle(target.reminderId));
      } else opened.send(target);
    },
  };
}
