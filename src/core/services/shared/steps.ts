import { chunk } from 'es-toolkit/array/chunk';
import pLimit from 'p-limit';
import type { OnProgress, Topic } from '@/core/api';
import type { Breathe } from '@/core/rules/breathe';
import { compact } from '@/core/store/compact';
import type { Db } from '@/core/store/schema';
import { countAllShots } from '@/core/store/screenshots/shots';
import { sweep, withErasingDeferred } from '@/core/store/search-index/sweep';
import type { Announce, Store } from '@/core/store/store';
import type { Background } from './background';
import type { FollowUps } from './follow-ups';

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

type Step = (write: (tx: Db) => Promise<void>) => Promise<void>;

/** Long work, done as many short transactions with the screen drawing in between. */
export interface Steps {
  /** For commands of many transactions, which must not run into each other. */
  alone<Value>(command: () => Promise<Value>): Promise<Value>;
  /**
   * Lists hear of the work once, at the end, when the reader and the notifications follow it too.
   * Afterwards no file holds any text that it deleted.
   */
  run(erasing: Erasing, work: (step: Step) => Promise<void>): Promise<void>;
  /** The same for a list, each item of which may take one text from the index. */
  erase<Item>(
    items: readonly Item[],
    write: (tx: Db, some: Item[]) => Promise<void>,
    onProgress?: OnProgress,
  ): Promise<void>;
  /** Takes from the files whatever an erasure left there, also one that an earlier run began. */
  finishErasing(erasing: Erasing): Promise<void>;
}

interface StepsDeps {
  store: Store;
  announce: Announce;
  followUps: FollowUps;
  background: Pick<Background, 'report'>;
  breathe: Breathe;
}

export function createSteps({ store, announce, followUps, background, breathe }: StepsDeps): Steps {
  async function finishErasing({ erasures, onSweep }: Erasing): Promise<void> {
    await sweep(store, breathe, onSweep);
    await compact(store.db, erasures).finally(store.checkpoint);
  }

  const run: Steps['run'] = async ({ erasures, onSweep }, work) => {
    const deferred = erasures > 1 && erasures * SWEPT_FOR_ONE > (await countAllShots(store.db));
    try {
      await work(async (write) => {
        await store.write([], (tx) =>
          deferred ? withErasingDeferred(tx, () => write(tx)) : write(tx),
        );
        await breathe();
      });
    } finally {
      followUps.startReading();
      followUps.reconcileNotifications();
      announce(CHOICE_TOPICS);
      // A full disk here must not cost the user the Undo. The next start sweeps again.
      await finishErasing({ erasures, onSweep }).catch(background.report);
    }
  };

  return {
    alone: pLimit(1),
    run,
    async erase(items, write, onProgress) {
      if (items.length === 0) return;
      // The sweep is the last quarter of the bar.
      await run({ erasures: items.length, onSweep: stage(onProgress, 3, 4) }, async (step) => {
        for (const [at, some] of chunk(items, ROWS_A_STEP).entries()) {
          onProgress?.(3 * at * ROWS_A_STEP, 4 * items.length);
          await step((tx) => write(tx, some));
        }
      });
    },
    finishErasing,
  };
}
