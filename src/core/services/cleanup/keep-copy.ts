import { chunk } from 'es-toolkit/array/chunk';
import type { Copies, Undo } from '@/core/api';
import type { Clock } from '@/core/api/ports';
import { clearCopy, type Revert } from '@/core/rules/cleanup/clear-copy';
import { editChoices } from '@/core/store/choices/edit-choices';
import type { Db } from '@/core/store/schema';
import { idsOnShow } from '@/core/store/screenshots/shots';
import { ROWS_A_STEP, type Steps } from '../shared/steps';

async function withKeptCopyOnShow(tx: Db, groups: readonly Copies[]): Promise<Copies[]> {
  const onShow = await idsOnShow(
    tx,
    groups.map(({ keep }) => keep),
  );
  return groups.filter(({ keep }) => onShow.has(keep));
}

/** Archives each group's other copies, and moves what the user made of them to the kept one. */
export async function archiveCopies(
  { steps, clock }: { steps: Steps; clock: Clock },
  groups: readonly Copies[],
): Promise<Undo> {
  const { now } = clock;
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

  const run = (writes: typeof undoSteps): Promise<void> =>
    steps.alone(() =>
      steps.run({ erasures: 0 }, async (step) => {
        for (const write of writes) await step(write);
      }),
    );
  await run(chunk(groups, ROWS_A_STEP).map((some) => (tx) => clear(tx, some)));
  return () => run(undoSteps);
}
