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

/** Saves the notes that were being typed when the app last ended. One that fails stays a draft. */
export async function adoptDrafts(deps: NotesDeps): Promise<void> {
  const drafts = await loadDrafts(deps.store.db);
  await Promise.all(drafts.map(({ id, text }) => setNote(deps, id, text)));
}
