import type { Core } from '../core';
import { applyLimit, freeSlots, nextBatch, type Job } from './queue';
import { readOne } from './read-one';

export interface Reading {
  stop: AbortSignal;
  /** Resolves when more has been queued, which may be newer than the batch in hand. */
  moreQueued(): Promise<void>;
}

/** Reads batch after batch, as many at once as the recogniser can, until none is left. */
export async function readQueue(core: Core, { stop, moreQueued }: Reading): Promise<void> {
  const { recognizer, clock } = core.ports;
  const running = new Map<number, { job: Job; done: Promise<void> }>();
  const faults: unknown[] = [];
  const began = clock.now();
  let batch: Job[] = [];
  let count = 0;
  let news: Promise<void> | undefined;

  async function take(): Promise<Job | undefined> {
    // One that ends during these queries is counted twice, which only makes the loop ask again.
    const busy = new Map(running);
    const reserved = [...busy.values()].filter(({ job }) => !job.reread).length;
    const full = (await freeSlots(core, core.db)) <= reserved;
    if (batch.length === 0 || full) {
      await applyLimit(core);
      batch = (await nextBatch(core.db)).filter(
        (job) => !busy.has(job.key) && (job.reread || !full),
      );
    }
    return batch.shift();
  }

  function start(job: Job): void {
    count++;
    const done = readOne(core, job, stop)
      .catch((error: unknown) => void faults.push(error))
      .then(core.breathe)
      .finally(() => running.delete(job.key));
    running.set(job.key, { job, done });
  }

  const ends = (): Promise<void>[] => [...running.values()].map(({ done }) => done);
  try {
    while (!stop.aborted && faults.length === 0) {
      const arrival = (news ??= moreQueued().then(() => {
        batch = [];
        news = undefined;
      }));
      const underWay = ends();
      const job = running.size < recognizer.concurrency ? await take() : undefined;
      if (job) start(job);
      else if (underWay.length > 0) await Promise.race([...underWay, arrival]);
      else break;
    }
  } finally {
    await Promise.all(ends());
  }
  if (count > 0) core.log.add({ event: 'read', count, ms: clock.now() - began });
  if (faults.length > 0) throw faults[0];
}
