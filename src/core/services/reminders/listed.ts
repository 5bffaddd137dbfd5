import { sql } from 'kysely';
import type { Reminder, Reminders } from '@/core/api';
import { maskNote } from '@/core/rules/secrets';
import { rowsOf } from '@/core/store/bulk';
import { SECRETS_COLUMN } from '@/core/store/pages';
import { SHOT_COLUMNS, toShot, type ShotRow } from '@/core/store/shots';
import { VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';

type Row = ShotRow & { reminderId: string; fireAt: number; note: string; secrets: string };

/** Lists and notifications both come from here, so a reminder that is not listed never fires. */
export function createReminderList({ db, ports: { clock } }: Core): Reminders['list'] {
  /** Looking for secrets is slow, and the list is asked for at every change. */
  let masked = new Map<string, string>();

  return async (screenshotId) => {
    const rows = await rowsOf<Row>(
      db,
      sql`
        select ${SHOT_COLUMNS}, ${SECRETS_COLUMN}, r.id as reminderId, r.fire_at as fireAt, r.note
        from reminders as r cross join screenshots as s using (key)
        where ${VISIBLE} and s.id = coalesce(${screenshotId ?? null}, s.id) order by r.fire_at`,
    );
    const known = masked;
    // An erased note must not linger in memory.
    if (screenshotId === undefined) masked = new Map();
    return rows.map((row): Reminder => {
      const { reminderId: id, fireAt, note, secrets } = row;
      const maskedNote = known.get(secrets + note) ?? maskNote(note, JSON.parse(secrets));
      masked.set(secrets + note, maskedNote);
      return { id, shot: toShot(row), fireAt, note, maskedNote, overdue: fireAt <= clock.now() };
    });
  };
}
