import type { Reminder, Reminders } from '@/core/api';
import type { Clock } from '@/core/api/ports';
import { maskNote } from '@/core/rules/secrets';
import { remindersOnShow } from '@/core/store/choices/reminders';
import type { Db } from '@/core/store/schema';

/** Lists and notifications both come from here, so a reminder that is not listed never fires. */
export function createReminderList(db: Db, clock: Clock): Reminders['list'] {
  /** Looking for secrets is slow, and the list is asked for at every change. */
  let masked = new Map<string, string>();

  return async (screenshotId) => {
    const stored = await remindersOnShow(db, screenshotId);
    const known = masked;
    // An erased note must not linger in memory.
    if (screenshotId === undefined) masked = new Map();
    return stored.map(({ id, shot, fireAt, note, secrets }): Reminder => {
      const maskedNote = known.get(secrets + note) ?? maskNote(note, JSON.parse(secrets));
      masked.set(secrets + note, maskedNote);
      return { id, shot, fireAt, note, maskedNote, overdue: fireAt <= clock.now() };
    });
  };
}
