import type { Undo } from '@/core/api';
import type { Clock } from '@/core/api/ports';
import {
  revertField,
  setField,
  type FieldChoice,
  type Selection,
} from '@/core/store/choices/fields';
import type { Store } from '@/core/store/store';

/** Makes one choice for many screenshots. The undo touches only those that it changed. */
export async function choose(
  { store, clock }: { store: Store; clock: Clock },
  selection: Selection,
  choice: FieldChoice,
): Promise<{ count: number; undo: Undo }> {
  const changed = await store.write(['screenshots'], (tx) =>
    setField(tx, selection, choice, clock.now()),
  );
  return {
    count: changed.length,
    undo: () =>
      store.write(['screenshots'], (tx) => revertField(tx, changed, choice.field, clock.now())),
  };
}
