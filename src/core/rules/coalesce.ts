import pLimit from 'p-limit';

/** Runs a job in turns, and lets all who ask before a run starts share that run. */
export function coalesce(job: () => Promise<void>): () => Promise<void> {
  const inTurn = pLimit(1);
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return job();
    }));
}
