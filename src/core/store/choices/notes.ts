import { sql } from 'kysely';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import type { Instant } from '@/core/api/model';
import { rowsOf } from '../bulk';
import type { Db } from '../schema';
import { keyOf } from '../screenshots/shots';
import { updateSearchIndex } from '../search-index/search-index';
import { REMOVED } from '../states';
import { dateChoice } from './choices';

/** A note that a merge made longer than the limit may keep its length. */
export async function saveNote(tx: Db, id: string, typed: string, now: Instant): Promise<void> {
  const key = await keyOf(tx, id);
  await sql`
    update screenshots set note = substr(${typed.trim()}, 1, max(${MAX_NOTE_LENGTH}, length(note)))
    where key = ${key}`.execute(tx);
  await tx.deleteFrom('note_drafts').where('key', '=', key).execute();
  await dateChoice(tx, [key], 'note', now);
  await updateSearchIndex(tx, [key]);
}

/** One statement, so that it is on its way before a closing app can stop it. */
export async function saveDraft(db: Db, id: string, text: string): Promise<void> {
  await sql`
    replace into note_drafts select key, ${text} from screenshots as s
    where id = ${id} and not ${REMOVED}`.execute(db);
}

/** Each with its screenshot's id. */
export function loadDrafts(db: Db): Promise<{ id: string; text: string }[]> {
  return rowsOf(db, sql`select id, text from note_drafts cross join screenshots using (key)`);
}
