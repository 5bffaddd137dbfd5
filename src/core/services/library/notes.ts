import type { Clock } from '@/core/api/ports';
import { loadDrafts, saveNote } from '@/core/store/choices/notes';
import type { Store } from '@/core/store/store';

interface NotesDeps {
  store: Store;
  clock: Clock;
}

export function setNote({ store, clock }: NotesDeps, id: string, typed: string): Promise<void> {
  return store.erase(['screenshots'], (tx) => saveNote(tx, id, typed, clock.now()));
}

/** Saves the notes that were being typed when the screens last ended. If that fails, they stay drafts. */
export async function adoptDrafts({ store, clock }: NotesDeps): Promise<void> {
  if ((await loadDrafts(store.db)).length === 0) return;
  await store.erase(['screenshots'], async (tx) => {
    // Read again, since another tab may be typing.
    for (const { id, text } of await loadDrafts(tx)) await saveNote(tx, id, text, clock.now());
  });
}
