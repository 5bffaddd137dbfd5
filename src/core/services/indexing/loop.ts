import type { Fault } from '@/core/api/faults';
import { coalesce } from '@/core/rules/coalesce';
import type { Background } from '../shared/background';

/** A job that runs again and again, never twice at once. */
export interface Loop {
  /** Resolves after a run that began after this call, whether that failed or not. */
  run(): Promise<void>;
  /** What ended the last run, if anything did. */
  fault: Fault | undefined;
}

interface Options {
  background: Pick<Background, 'report'>;
  isClosed(): boolean;
  onEnd(): void;
}

export function createLoop(
  job: () => Promise<void>,
  { background, isClosed, onEnd }: Options,
): Loop {
  const loop: Loop = {
    fault: undefined,
    run: coalesce(async () => {
      if (isClosed()) return;
      loop.fault = await job().then(() => undefined, background.report);
      onEnd();
    }),
  };
  return loop;
}
