import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import type { Copies, Undo } from '@/core/api';
import type { Choices } from '@/core/api/model';
import { joinNotes } from '@/core/rules/identity/merge-choices';
import { listOf, rowsOf } from '@/core/store/bulk';
import { editChoices, type ChoicesById } from '@/core/store/edit-choices';
import type { Db } from '@/core/store/schema';
import { VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';
import { ROWS_A_STEP, workInSteps } from '../shared/steps';

type Revert = (all: ChoicesById) => void;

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
function clearCopy(all: ChoicesById, keptId: string, copyId: string): Revert {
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

async function withKeptCopyOnShow(tx: Db, groups: readonly Copies[]): Promise<Copies[]> {
  const kept = listOf(groups.map(({ keep }) => keep));
  const rows = await rowsOf<{ id: string }>(
    tx,
    sql`select id from screenshots as s where s.id in ${kept} and ${VISIBLE}`,
  );
  return groups.filter(({ keep }) => rows.some(({ id }) => id === keep));
}

export async function archiveCopies(core: Core, groups: readonly Copies[]): Promise<Undo> {
  const { now } = core.ports.clock;
  const undoSteps: ((tx: Db) => Promise<void>)[] = [];

  async function clear(tx: Db, some: readonly Copies[]): Promise<void> {
    const valid = await withKeptCopyOnShow(tx, some);
    const ids = valid.flatMap(({ keep, others }) => [keep, ...others]);
    const reverts: Revert[] = [];
    await editChoices(tx, ids, now(), (all) => {
      for (const { keep, others } of valid)
        for (const id of others) reverts.unshift(clearCopy(all, keep, id));
    });
    undoSteps.unshift((later) =>
      editChoices(later, ids, now(), (all) => reverts.forEach((revert) => revert(all))),
    );
  }

  const run = (steps: typeof undoSteps): Promise<void> =>
    core.alone(() =>
      workInSteps(core, { erasures: 0 }, async (step) => {
        for (const write of steps) await step(write);
      }),
    );
  await run(chunk(groups, ROWS_A_STEP).map((some) => (tx) => clear(tx, some)));
  return () => run(undoSteps);
}
