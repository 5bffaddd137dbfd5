import { asFault, Fault, type FaultCode } from '@/core/api/faults';
import type { System } from '@/core/api/ports';

/** Work that no caller waits for, and whose errors would otherwise reach nobody. */
export interface Background {
  /** For upkeep that the next start or foreground repeats. */
  detach(work: Promise<unknown>): void;
  /** Logs an error's code, and hands one that is no `Fault` to the host. Answers with the fault to show. */
  report(error: unknown): Fault;
  /** Resolves when no detached work is left. */
  quiet(): Promise<void>;
  /** Work that is still detached will find the database closed, which is no news. */
  close(): void;
}

interface BackgroundDeps {
  system: Pick<System, 'reportError'>;
  log: { add(event: { event: 'fault'; code: FaultCode }): void };
}

export function createBackground({ system, log }: BackgroundDeps): Background {
  /** Each piece of work, and the promise that it has ended and been reported. */
  const detached = new Map<Promise<unknown>, Promise<unknown>>();
  let closed = false;

  function report(error: unknown): Fault {
    const fault = asFault(error);
    log.add({ event: 'fault', code: fault.code });
    if (!(error instanceof Fault)) system.reportError(error);
    return fault;
  }

  return {
    report,
    detach(work) {
      // Callers of a coalesced job share one promise, whose error is to be reported once.
      if (detached.has(work)) return;
      const ended = work
        .catch((error: unknown) => closed || report(error))
        .finally(() => detached.delete(work));
      detached.set(work, ended);
    },
    async quiet() {
      while (detached.size > 0) await Promise.all(detached.values());
    },
    close() {
      closed = true;
    },
  };
}
