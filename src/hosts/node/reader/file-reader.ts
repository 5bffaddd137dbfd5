import { availableParallelism } from 'node:os';
import type { Worker } from 'node:worker_threads';
import nodeEndpoint from 'comlink/dist/umd/node-adapter';
import { RecognitionFailure } from '@/core/api/faults';
import type { Recognizer } from '@/core/api/ports';
import { createPool } from './pool';

/** Each holds its own models, about 300 MB. */
const MOST_THREADS = 4;

/** Reads files on worker threads, each of which runs `serveReadings`. */
export function createFileRecognizer(
  startThread: () => Worker,
  fileOf: (id: string) => Promise<string | null>,
): Recognizer {
  const pool = createPool(() => {
    const worker = startThread();
    const died = new Promise((resolve) => worker.once('error', resolve));
    return { endpoint: nodeEndpoint(worker), died, terminate: () => void worker.terminate() };
  });
  return {
    concurrency: Math.min(MOST_THREADS, availableParallelism()),
    async recognize({ id }, options) {
      const file = await fileOf(id);
      if (!file) throw new RecognitionFailure('unreadable');
      return pool.read(file, options);
    },
    release: pool.release,
  };
}
