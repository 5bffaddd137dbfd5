import type { Choices } from '@/core/api/model';
import { joinNotes, type ChoicesById } from '../identity/merge-choices';

export type Revert = (all: ChoicesById) => void;

const FIELDS = ['note', 'category', 'total', 'reviewState', 'cleanup'] as const;

function takingOver(kept: Choices, copy: Choices): Choices {
  return {
    ...kept,
    note: joinNotes(kept.note, copy.note),
    category: kept.category ?? copy.category,
    total: kept.total ?? copy.total,
    reminders: [...kept.reminders, ...copy.reminders],
    collectionIds: [...new Set([...kept.collectionIds, ...copy.collectionIds])],
  };
}

function cleared(copy: Choices): Choices {
  return {
    ...copy,
    note: '',
    reminders: [],
    collectionIds: [],
    reviewState: 'archived',
    cleanup: 'copy',
  };
}

/** Takes back the change from `before` to `after`, and leaves what the user has done since. */
function reverted(now: Choices, before: Choices, after: Choices): Choices {
  const untouched = FIELDS.filter((field) => now[field] === after[field]);
  const isIn = ({ collectionIds }: Choices, id: string): boolean => collectionIds.includes(id);
  return {
    ...now,
    note: after.note ? now.note : joinNotes(before.note, now.note),
    ...Object.fromEntries(untouched.map((field) => [field, before[field]])),
    collectionIds: [...new Set([...before.collectionIds, ...now.collectionIds])].filter((id) =>
      isIn(isIn(now, id) === isIn(after, id) ? before : now, id),
    ),
  };
}

/** Moves what the user made of one copy to the kept one. */
export function clearCopy(all: ChoicesById, keptId: string, copyId: string): Revert {
  const [kept, copy] = [all.get(keptId), all.get(copyId)];
  if (!kept || !copy || kept === copy) return () => undefined;
  const [keptAfter, copyAfter] = [takingOver(kept, copy), cleared(copy)];
  all.set(keptId, keptAfter).set(copyId, copyAfter);

  return (later) => {
    const [keptNow, copyNow] = [later.get(keptId), later.get(copyId)];
    // With the copy gone, what it held has nowhere else to be.
    if (!copyNow) return;
    const wasMoved = ({ id }: { id: string }): boolean =>
      copy.reminders.some((one) => one.id === id);
    const held = keptNow?.reminders ?? [];
    const reminders = [...copyNow.reminders, ...held.filter(wasMoved)];
    later.set(copyId, { ...reverted(copyNow, copy, copyAfter), reminders });
    const own = held.filter((reminder) => !wasMoved(reminder));
    if (keptNow) later.set(keptId, { ...reverted(keptNow, kept, keptAfter), reminders: own });
  };
}
