import type { Breathe } from '@/core/rules/breathe';
import { countStates, fitToSlots, nextJobs, type Job } from '@/core/store/states';
import { countFreeSlots } from './free-limit';
import type { Postponed } from './postponed';
import { readOne, type ReadOneDeps } from './read-one';

export interface ReadQueueDeps extends ReadOneDeps {
  breathe: Breathe;
}

interface QueueRun {
  stop: AbortSignal;
  postponed: Postponed;
  /** Resolves when more has been queued, which may be newer than the batch in hand. */
  moreQueued(): Promise<void>;
  /** While indexing is held: the keys that the user has asked for by hand. */
  only(): readonly number[] | undefined;
}

const BATCH_SIZE = 20;

/** Reads batch after batch, as many at once as the recogniser can, until none is left. */
export async function readQueue(deps: ReadQueueDeps, run: QueueRun): Promise<void> {
  const { store, recognizer, clock, gate, log, announce, breathe } = deps;
  const { stop, postponed, moreQueued, only } = run;
  const { db } = store;
  const running = new Map<number, { job: Job; done: Promise<void> }>();
  const faults: unknown[] = [];
  const began = clock.now();
  let batch: Job[] = [];
  const outcomes = { read: 0, failed: 0, dropped: 0 };
  let news: Promise<void> | undefined;

  async function take(): Promise<Job | undefined> {
    // One that ends during these queries is counted twice, which only makes the loop ask again.
    const busy = new Map(running);
    const reserved = [...busy.values()].filter(({ job }) => !job.again).length;
    const full = (await countFreeSlots(db, gate)) <= reserved;
    if (batch.length === 0 || full) {
      if (await fitToSlots(db, await countFreeSlots(db, gate))) announce(['indexed']);
      const next = await nextJobs(db, BATCH_SIZE, { only: only(), except: postponed.versions });
      batch = next.filter((job) => !busy.has(job.key) && (job.again || !full));
    }
    // One that may have taken the app down is read alone, so that no other shares the blame.
    const company = [batch[0], ...[...busy.values()].map(({ job }) => job)];
    if (busy.size > 0 && company.some((job) => job?.suspect)) return undefined;
    return batch.shift();
  }

  function start(job: Job): void {
    const done = readOne(deps, job, run)
      .then((outcome) => void outcomes[outcome]++)
      .catch((error: unknown) => void faults.push(error))
      .then(breathe)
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
  const { read, failed } = outcomes;
  if (read + failed > 0) {
    log.add({ event: 'read', count: read, failed, ms: clock.now() - began });
    log.add({ event: 'totals', ...(await countStates(db)) });
  }
  if (faults.length > 0) throw faults[0];
}
