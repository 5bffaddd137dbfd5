import { Fault } from '@/core/api/faults';
import { isAnyUnfinished } from '@/core/store/reading/outdated';
import type { Background } from '../shared/background';
import type { Loop } from './loop';
import { createPostponed } from './postponed';
import { readQueue, type ReadQueueDeps } from './read-queue';
import { reanalyze } from './reanalyze';

/** Analyses outdated texts again, and then reads the pictures that wait. */
export interface ReadingLoop {
  loop: Loop;
  isReanalyzing(): boolean;
  /** There may be more to read, also for a run that is under way. */
  wake(): void;
  /** Reads these queued pictures now, whatever holds the others back. */
  readByHand(keys: readonly number[]): void;
  /** Gives the pictures that tripped a bug another turn. */
  tryAgain(): void;
  /** Drops the readings in flight. */
  abort(): void;
  /** Aborts, and starts nothing until `release` has been called as often. */
  suspend(): Promise<void>;
  release(): void;
}

interface Options {
  loopOf(job: () => Promise<void>): Loop;
  /** The rows are in step with a library that can be reached. */
  canRead(): boolean;
  /** By a pause, a stop, or automatic indexing that is off. */
  isHeld(): boolean;
}

export function createReadingLoop(
  deps: ReadQueueDeps & { background: Background },
  { loopOf, canRead, isHeld }: Options,
): ReadingLoop {
  const { store, background } = deps;
  const postponed = createPostponed(background);
  const askedFor = new Set<number>();
  let reanalyzing = false;
  let suspensions = 0;
  let run = new AbortController();
  let onQueued = (): void => undefined;

  const only = (): number[] | undefined => (isHeld() ? [...askedFor] : undefined);
  const moreQueued = (): Promise<void> => new Promise((resolve) => (onQueued = resolve));

  const loop = loopOf(async () => {
    if (suspensions > 0) return;
    run = new AbortController();
    const stop = run.signal;
    const onWork = (): void => void (reanalyzing = true);
    await reanalyze(deps, { stop, postponed, onWork }).finally(() => (reanalyzing = false));
    if (!canRead() || only()?.length === 0) return;
    // This run may go on for an hour, and what stopped the last one must not be shown meanwhile.
    loop.fault = undefined;
    await readQueue(deps, { stop, postponed, only, moreQueued });
    // All else is read by now. Without a fault, the status would say "indexing" for ever.
    if (!stop.aborted && (await isAnyUnfinished(store.db, postponed.versions)))
      throw new Fault('unexpected');
  });

  function wake(): void {
    onQueued();
    background.detach(loop.run());
  }

  return {
    loop,
    isReanalyzing: () => reanalyzing,
    wake,
    readByHand(keys) {
      for (const key of keys) askedFor.add(key);
      postponed.tryAgain(keys);
      wake();
      background.detach(loop.run().finally(() => keys.forEach((key) => askedFor.delete(key))));
    },
    tryAgain: () => postponed.tryAgain(),
    abort: () => run.abort(),
    suspend() {
      suspensions++;
      run.abort();
      return loop.run();
    },
    release: () => void suspensions--,
  };
}
