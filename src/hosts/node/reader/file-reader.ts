import { availableParallelism } from 'node:os';
import type { Worker } from 'node:worker_threads';
import { proxy } from 'comlink';
import { RecognitionFailure } from '@/core/api/faults';
import type { Recognizer } from '@/core/api/ports';
import { headerOf } from '../pictures/decode';
import type { DecodeHeic } from '../pictures/heic';
import { withPatience } from './patience';
import { createPool } from './pool';

/** Each holds its own models, about 300 MB. */
const MOST_THREADS = 4;
/** Several times what the largest picture takes. */
const LONGEST_DECODING_MS = 120_000;

/** Reads files on worker threads, each of which runs `serveReadings`. */
export function createFileRecognizer(
  startThread: () => Worker,
  fileOf: (id: string) => Promise<string | null>,
): Recognizer {
  const pool = createPool(startThread);
  return {
    concurrency: Math.min(MOST_THREADS, availableParallelism()),
    async recognize({ id }, { locale, signal, onProgress }) {
      const file = await fileOf(id);
      if (!file) throw new RecognitionFailure('unreadable');
      return withPatience(await headerOf(file), onProgress, (onStep) =>
        pool.run((api) => api.read(file, locale, proxy(onStep)), signal),
      );
    },
    release: pool.release,
  };
}

/** Has threads of its own, so that a picture that the user waits for does not wait for a reading. */
export function createHeicDecoder(startThread: () => Worker): {
  decode: DecodeHeic;
  release(): Promise<void>;
} {
  const pool = createPool(startThread);
  return {
    decode: (file, page) =>
      pool.run((api) => api.decodeHeic(file, page), AbortSignal.timeout(LONGEST_DECODING_MS)),
    release: pool.release,
  };
}
