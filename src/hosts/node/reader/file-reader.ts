import type { ChildProcess } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { RecognitionFailure } from '@/core/api/faults';
import type { Recognizer } from '@/core/api/ports';
import { headerOf } from '../pictures/decode';
import type { Render } from '../pictures/renderings';
import { withPatience } from './patience';
import { createPool } from './pool';

/** Each holds its own models, about 300 MB. */
const MOST_READERS = 4;
/** Several times what the largest picture takes. */
const LONGEST_DECODING_MS = 120_000;

/** Reads files in other processes, each of which runs `serveReadings`. */
export function createFileRecognizer(
  startReader: () => ChildProcess,
  fileOf: (id: string) => Promise<string | null>,
): Recognizer {
  const pool = createPool(startReader);
  return {
    concurrency: Math.min(MOST_READERS, availableParallelism()),
    async recognize({ id }, { locale, signal, onProgress }) {
      const file = await fileOf(id);
      if (!file) throw new RecognitionFailure('unreadable');
      return withPatience(await headerOf(file), onProgress, (onStep) =>
        pool.run((api) => api.read(file, locale), signal, onStep),
      );
    },
    release: pool.release,
  };
}

/**
 * Decodes in other processes, since 600 thumbnails made here would leave 90 MB with the allocator.
 * They are its own, so that a picture that the user waits for does not wait for a reading.
 */
export function createRenderer(startReader: () => ChildProcess): {
  render: Render;
  release(): Promise<void>;
} {
  const pool = createPool(startReader);
  return {
    render: (file, rendering) =>
      pool.run((api) => api.render(file, rendering), AbortSignal.timeout(LONGEST_DECODING_MS)),
    release: pool.release,
  };
}
