import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import type { OnProgress, Topic } from '@/core/api';
import { faultCodeOf } from '@/core/api/faults';
import { compact } from '@/core/store/compact';
import type { Db } from '@/core/store/schema';
import { sweep, withErasingDeferred } from '@/core/store/search-index/sweep';
import { countShots } from '@/core/store/shots';
import type { Core } from './core';

/** Whatever can show something that the user made. */
export const CHOICE_TOPICS: readonly Topic[] = [
  'screenshots',
  'reminders',
  'collections',
  'searches',
];

export const ROWS_A_STEP = 100;
/** Erasing one text at once takes about as long as sweeping the index of this many. */
const SWEPT_FOR_ONE = 300;

/** Reports one of several stages as its share of the whole. */
export function stage(onProgress: OnProgress | undefined, index: number, of: number): OnProgress {
  return (done, total) => onProgress?.(index * total + Math.min(done, total), of * total);
}

interface Erasing {
  /** About how many texts are taken from the index. */
  erasures: number;
  onSweep?: OnProgress;
}

/** Takes from the files whatever an erasure left there, also one that an earlier run began. */
export async function finishErasing(core: Core, { erasures, onSweep }: Erasing): Promise<void> {
  await sweep(core, onSweep);
  await compact(core.db, erasures).finally(core.checkpoint);
}

export type Step = (work: (tx: Db) => Promise<void>) => Promise<void>;

/**
 * Runs long work as many short transactions, with the screen drawing in between. Lists hear of it
 * once, at the end. Afterwards no file holds any text that it deleted.
 */
export async function workInSteps(
  core: Core,
  { erasures, onSweep }: Erasing,
  work: (step: Step) => Promise<void>,
): Promise<void> {
  const deferred =
    erasures > 1 && erasures * SWEPT_FOR_ONE > (await countShots(core.db, sql`true`));
  try {
    await work(async (write) => {
      await core.write([], (tx) =>
        deferred ? withErasingDeferred(tx, () => write(tx)) : write(tx),
      );
      await core.breathe();
    });
  } finally {
    core.changes.send(CHOICE_TOPICS);
    // A full disk here must not cost the user the Undo. The next start sweeps again.
    await finishErasing(core, { erasures, onSweep }).catch((error: unknown) =>
      core.log.add({ event: 'fault', code: faultCodeOf(error) }),
    );
  }
}

/** The same for a list, each item of which may take one text from the index. */
export async function eraseInSteps<Item>(
  core: Core,
  items: readonly Item[],
  write: (tx: Db, some: Item[]) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  if (items.length === 0) return;
  // The sweep is the last quarter of the bar.
  const options = { erasures: items.length, onSweep: stage(onProgress, 3, 4) };
  await workInSteps(core, options, async (step) => {
    for (const [at, some] of chunk(items, ROWS_A_STEP).entries()) {
      onProgress?.(3 * at * ROWS_A_STEP, 4 * items.length);
      await step((tx) => write(tx, some));
    }
  });
}
