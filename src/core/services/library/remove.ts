import type { OnProgress, Undo } from '@/core/api';
import type { Clock, System } from '@/core/api/ports';
import { removeRows, undoRemoval, type Erased } from '@/core/store/choices/removal';
import type { Db } from '@/core/store/schema';
import { countFreeSlots } from '../indexing/free-limit';
import type { PremiumGate } from '../premium/entitlement';
import type { Steps } from '../shared/steps';

interface RemovalDeps {
  steps: Steps;
  clock: Clock;
  system: Pick<System, 'clearCaches'>;
  gate: PremiumGate;
}

export async function remove(
  { steps, clock, system, gate }: RemovalDeps,
  ids: readonly string[],
  onProgress?: OnProgress,
): Promise<Undo> {
  const erased: Erased[] = [];

  async function putBack(tx: Db, some: Erased): Promise<void> {
    await undoRemoval(tx, some, { freeSlots: await countFreeSlots(tx, gate), now: clock.now() });
  }

  const undo: Undo = (onUndoProgress) =>
    steps.alone(() =>
      steps.run({ erasures: 0 }, async (step) => {
        const total = erased.length;
        // A step leaves the list once it is back, so a failed undo can go on, and none runs twice.
        for (const next of [...erased]) {
          onUndoProgress?.(total - erased.length, total);
          await step((tx) => putBack(tx, next));
          erased.shift();
        }
      }),
    );
  const began = clock.now();
  const eraseSome = async (tx: Db, some: string[]): Promise<void> =>
    void erased.push(await removeRows(tx, some, began));
  await steps.alone(() => steps.erase(ids, eraseSome, onProgress));
  // A backup that was last shared or picked may still lie in a cache.
  await system.clearCaches();
  return undo;
}
