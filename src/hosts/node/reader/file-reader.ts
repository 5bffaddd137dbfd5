import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import type { Recognition } from '@/core/api/model';
import { createPool } from './pool';

export interface FileReader {
  concurrency: number;
  read(path: string, locale: string): Promise<Recognition>;
  close(): Promise<void>;
}

/** The web target's recogniser, on Node's threads and on files. */
export function createFileReader(): FileReader {
  const pool = createPool(() => {
    const worker = new Worker(join(__dirname, 'thread.ts'), { execArgv: ['--require', 'tsx/cjs'] });
    const died = new Promise((resolve) => worker.once('error', resolve));
    return { endpoint: nodeEndpoint(worker), died, terminate: () => void worker.terminate() };
  });
  return {
    concurrency: Math.min(4, availableParallelism()),
    read: (path, locale) =>
      pool.read(path, {
        locale,
        signal: new AbortController().signal,
        onProgress: () => undefined,
      }),
    close: pool.release,
  };
}
