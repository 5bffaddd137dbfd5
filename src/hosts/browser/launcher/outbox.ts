import type { Connection } from './connection';

/** Makes a call that saves a note's text. It resolves when that text, or a later one, is on its way. */
export type Post = (noteId: string, call: () => Promise<void>) => Promise<void>;

/** Keeps what the user types while the launcher is away. Of each note, only the last text is sent again. */
export function createOutbox({ isLost, onChange }: Omit<Connection, 'calls'>): Post {
  const latest = new Map<string, unknown>();

  const nextChange = (): Promise<void> =>
    new Promise((resolve) => {
      const unsubscribe = onChange(() => resolve(unsubscribe()));
    });

  return async (noteId, call) => {
    latest.set(noteId, call);
    while (latest.get(noteId) === call) {
      try {
        await call();
        if (latest.get(noteId) === call) latest.delete(noteId);
      } catch (error) {
        if (!isLost()) throw error;
        await nextChange();
      }
    }
  };
}
