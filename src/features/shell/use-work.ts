import { useState } from 'react';
import type { OnProgress } from '@/core/api';
import { useRun } from './use-run';

export interface Work {
  busy: boolean;
  progress: { done: number; total: number };
  start(job: (onProgress: OnProgress) => Promise<unknown>): Promise<boolean>;
}

/** A command that takes long enough for its button to wait, or for a bar to fill. */
export function useWork(): Work {
  const { run } = useRun();
  const [busy, setBusy] = useState(false);
  const [progress, setProgress] = useState({ done: 0, total: 0 });
  return {
    busy,
    progress,
    async start(job) {
      if (busy) return false;
      setBusy(true);
      setProgress({ done: 0, total: 0 });
      const succeeded = await run(() => job((done, total) => setProgress({ done, total })));
      setBusy(false);
      return succeeded;
    },
  };
}
