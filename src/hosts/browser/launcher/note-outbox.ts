import type { Library } from '@/core/api';
import { joinNotes } from '@/core/rules/identity/merge-choices';
import type { Connection } from './connection';

type Save = (id: string, text: string) => Promise<void>;

/**
 * Keeps what the user types while the launcher is away. Of each note only the last text is sent again,
 * joined with whatever was written elsewhere meanwhile.
 */
export function createNoteOutbox({
  calls,
  isLost,
  onChange,
}: Connection): Pick<Library, 'get' | 'draftNote' | 'setNote'> {
  const { library } = calls;
  /** The newest attempt to save each note. */
  const latest = new Map<string, symbol>();
  /** Each text that this page has seen or written of the note that it opened last. */
  let own = { id: '', texts: new Set<string>() };

  const nextChange = (): Promise<void> =>
    new Promise((resolve) => {
      const unsubscribe = onChange(() => resolve(unsubscribe()));
    });

  async function withOthersText(id: string, text: string): Promise<string> {
    const stored = (await library.get(id))?.note ?? '';
    return own.id === id && !own.texts.has(stored) ? joinNotes(stored, text) : text;
  }

  async function deliver(save: Save, id: string, text: string): Promise<void> {
    const attempt = Symbol();
    const isLatest = (): boolean => latest.get(id) === attempt;
    latest.set(id, attempt);
    if (own.id === id) own.texts.add(text.trim());
    for (let hasWaited = false; isLatest(); hasWaited = true) {
      try {
        const whole = hasWaited ? await withOthersText(id, text) : text;
        if (isLatest()) await save(id, whole);
        if (isLatest()) latest.delete(id);
      } catch (error) {
        if (!isLost()) throw error;
        await nextChange();
      }
    }
  }

  return {
    async get(id) {
      const shot = await library.get(id);
      if (own.id !== id) own = { id, texts: new Set() };
      // While a text waits, the field shows that one, and the user has not seen this.
      if (shot && !latest.has(id)) own.texts.add(shot.note);
      return shot;
    },
    draftNote: (id, text) => deliver(library.draftNote, id, text),
    setNote: (id, text) => deliver(library.setNote, id, text),
  };
}
