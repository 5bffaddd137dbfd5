export type InTurn = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** Runs jobs one after another, in the order in which they were asked for. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Runs a job in turns, and lets all who ask before a run starts share that run. */
export function coalesce(job: () => Promise<void>): () => Promise<void> {
  const inTurn = takeTurns();
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= inTurn(() => {
      waiting = null;
      return job();
    }));
}
