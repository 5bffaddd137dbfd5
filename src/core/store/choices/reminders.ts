import { sql } from 'kysely';
import type { Reminder, ReminderDraft } from '@/core/api';
import type { Instant } from '@/core/api/model';
import { insertRows, rowsOf } from '../bulk';
import type { Db } from '../schema';
import { SECRETS_COLUMN } from '../screenshots/pages';
import { SHOT_COLUMNS, toShot, type ShotRow } from '../screenshots/shots';
import { VISIBLE } from '../states';
import { dateChoice } from './choices';

type StoredReminder = Required<ReminderDraft>;

interface ReminderOnShow extends Omit<Reminder, 'maskedNote' | 'overdue'> {
  /** What `maskNote` needs to know of its screenshot, as JSON. */
  secrets: string;
}

/** Earliest first; of one screenshot when it is named. */
export async function remindersOnShow(db: Db, screenshotId?: string): Promise<ReminderOnShow[]> {
  const rows = await rowsOf<
    ShotRow & { reminderId: string; fireAt: Instant; note: string; secrets: string }
  >(
    db,
    sql`
      select ${SHOT_COLUMNS}, ${SECRETS_COLUMN}, r.id as reminderId, r.fire_at as fireAt, r.note
      from reminders as r cross join screenshots as s using (key)
      where ${VISIBLE} and s.id = coalesce(${screenshotId ?? null}, s.id) order by r.fire_at`,
  );
  return rows.map((row) => {
    const { reminderId: id, fireAt, note, secrets } = row;
    return { id, shot: toShot(row), fireAt, note, secrets };
  });
}

export function loadReminder(db: Db, id: string): Promise<StoredReminder | undefined> {
  return db
    .selectFrom('reminders as r')
    .innerJoin('screenshots as s', 's.key', 'r.key')
    .select(['r.id', 's.id as screenshotId', 'r.fire_at as fireAt', 'r.note'])
    .where('r.id', '=', id)
    .executeTakeFirst();
}

export async function endReminder(tx: Db, id: string, now: Instant): Promise<void> {
  const row = await tx
    .deleteFrom('reminders')
    .where('id', '=', id)
    .returning('key')
    .executeTakeFirst();
  if (row) await dateChoice(tx, [row.key], `reminder:${id}`, now);
}

/** Sets a reminder on the screenshot with this key, in place of any with the same id. */
export async function putReminder(
  tx: Db,
  key: number,
  { id, fireAt, note }: StoredReminder,
  now: Instant,
): Promise<void> {
  await endReminder(tx, id, now);
  await insertRows(tx, 'reminders', [{ id, key, fire_at: Math.round(fireAt), note }]);
  await dateChoice(tx, [key], `reminder:${id}`, now);
}
