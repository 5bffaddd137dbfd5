import { sql } from 'kysely';
import type { Delivery, Reminders, Undo } from '../api';
import { shifted } from '../calendar';
import type { Core } from '../core';
import { MAX_NOTE_LENGTH } from '../limits';
import type { NotificationResponse, NotificationTarget } from '../ports';
import { insertRows, rowsOf } from '../store/bulk';
import type { Db, ReminderRow } from '../store/schema';
import { keyOf, SHOT_COLUMNS, stillAttached, toShot, VISIBLE, type ShotRow } from '../store/shots';
import { defaultReminderTime, tomorrowMorning } from './default-time';
import { notificationIdOf, type Notifier } from './notifier';

export function createReminders(
  core: Core,
  notifier: Notifier,
): Reminders & { respond(response: NotificationResponse): Promise<void> } {
  const { notifications, clock, device } = core.ports;
  let onOpen: ((target: NotificationTarget) => void) | undefined;
  let unopened: NotificationTarget | undefined;

  async function delivery(): Promise<Delivery> {
    return {
      permission: await notifications.getPermission(),
      exact: (await notifications.exactAlarms?.isAllowed()) ?? true,
    };
  }

  const take = (tx: Db, id: string): Promise<ReminderRow[]> =>
    tx.deleteFrom('reminders').where('id', '=', id).returningAll().execute();

  /** Ends a reminder, or moves it, and withdraws its notification if that is on show. */
  async function settle(id: string, moveTo?: number): Promise<Undo> {
    await notifications.cancel(notificationIdOf(id));
    const before = await core.erase(['reminders'], async (tx) => {
      const rows = await take(tx, id);
      if (moveTo)
        await insertRows(
          tx,
          'reminders',
          rows.map((row) => ({ ...row, fire_at: moveTo })),
        );
      return rows;
    });
    // A notification's button may leave the app only a moment to run.
    await notifier.reconcile();
    return () =>
      core.write(['reminders'], async (tx) => {
        await take(tx, id);
        await insertRows(tx, 'reminders', await stillAttached(tx, before));
      });
  }

  const snooze: Reminders['snooze'] = (id, until) =>
    settle(
      id,
      until === 'hour' ? shifted(clock.now(), { hours: 1 }) : tomorrowMorning(clock.now()),
    );

  return {
    async list(screenshotId) {
      const rows = await rowsOf<ShotRow & { reminderId: string; fireAt: number; note: string }>(
        core.db,
        sql`
          select ${SHOT_COLUMNS}, r.id as reminderId, r.fire_at as fireAt, r.note
          from reminders as r cross join screenshots as s using (key)
          where ${VISIBLE} and s.id = coalesce(${screenshotId ?? null}, s.id) order by r.fire_at`,
      );
      return rows.map((row) => ({
        id: row.reminderId,
        shot: toShot(row),
        fireAt: row.fireAt,
        note: row.note,
        overdue: row.fireAt <= clock.now(),
      }));
    },
    defaultTime: (details) => defaultReminderTime(details, clock.now()),
    async save({ id = core.newId(), screenshotId, fireAt, note }) {
      if (!(fireAt > clock.now())) return { ok: false, error: 'in_the_past' };
      await core.erase(['reminders'], async (tx) => {
        const key = await keyOf(tx, screenshotId);
        await take(tx, id);
        await insertRows(tx, 'reminders', [
          { id, key, fire_at: Math.round(fireAt), note: note.trim().slice(0, MAX_NOTE_LENGTH) },
        ]);
      });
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
      else if (permission === 'denied') await device.openSettings?.();
      else if (!exact) await notifications.exactAlarms?.request();
      core.changes.send(['reminders']);
    },
    onOpen(listener) {
      onOpen = listener;
      if (unopened) listener(unopened);
      unopened = undefined;
      return () => (onOpen = undefined);
    },
    async respond({ action, target }) {
      if (action !== 'open' && target.kind === 'reminder') {
        await (action === 'snooze' ? snooze(target.reminderId, 'hour') : settle(target.reminderId));
      } else if (onOpen) onOpen(target);
      else unopened = target;
    },
  };
}
