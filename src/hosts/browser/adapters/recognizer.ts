import type { PhotoLibrary, Recognizer } from '@/core/api/ports';
import { createPool } from '@/hosts/node/reader/pool';

/** Four bring the page to about 1.5 GB. */
const MOST_WORKERS = 4;

export function createWebRecognizer(photos: PhotoLibrary): Recognizer {
  const pool = createPool(() => {
    const worker = new Worker('/workers/reader.js', { type: 'module' });
    const died = new Promise((resolve) => worker.addEventListener('error', resolve));
    return { endpoint: worker, died, terminate: () => worker.terminate() };
  });
  return {
    concurrency: Math.min(MOST_WORKERS, navigator.hardwareConcurrency),
    recognize: ({ id }, options) =>
      pool.read(photos.pictureUri({ id, stamp: '' }, 'full'), options),
    release: pool.release,
  };
}
