import { sql } from 'kysely';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import { rowsOf } from '@/core/store/bulk';
import { dateChoice } from '@/core/store/choices';
import { updateSearchIndex } from '@/core/store/search-index/search-index';
import { keyOf } from '@/core/store/shots';
import { REMOVED } from '@/core/store/states';
import type { Core } from '../shared/core';

export function setNote(core: Core, id: string, typed: string): Promise<void> {
  return core.erase(['screenshots'], async (tx) => {
    const key = await keyOf(tx, id);
    await sql`
      update screenshots set note = substr(${typed.trim()}, 1, max(${MAX_NOTE_LENGTH}, length(note)))
      where key = ${key}`.execute(tx);
    await tx.deleteFrom('note_drafts').where('key', '=', key).execute();
    await dateChoice(tx, [key], 'note', core.ports.clock.now());
    await updateSearchIndex(tx, [key]);
  });
}

/** One statement, so that it is on its way before a closing page can stop it. */
export async function draftNote({ db }: Core, id: string, text: string): Promise<void> {
  await sql`
    replace into note_drafts select key, ${text} from screenshots as s
    where id = ${id} and not ${REMOVED}`.execute(db);
}

/** Saves the notes that were being typed when the app last ended. One that fails stays a draft. */
export async function adoptDrafts(core: Core): Promise<void> {
  const drafts = sql<{ id: string; text: string }>`
    select id, text from note_drafts cross join screenshots using (key)`;
  core.detach(
    rowsOf(core.db, drafts).then((rows) =>
      Promise.all(rows.map(({ id, text }) => setNote(core, id, text))),
    ),
  );
  await core.quiet();
}
