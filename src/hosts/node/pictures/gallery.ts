import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Render, Rendering } from './renderings';

/** Whatever the launcher shows or compares of a picture. */
export interface Gallery {
  /** With `unwanted`, a picture that still waits for its turn is dropped. */
  render(file: string, rendering: Rendering, unwanted?: AbortSignal): ReturnType<Render>;
  thumbnail(file: string, stamp: string, unwanted?: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
  forgetThumbnails(): void;
}

/** Some 400 thumbnails. */
const CACHED_BYTES = 16_000_000;
/** Each takes a process, and 200 MB for a HEIC photo. */
const AT_ONCE = 3;

const createCache = (): LRUCache<string, Uint8Array<ArrayBuffer>> =>
  new LRUCache({ maxSize: CACHED_BYTES, sizeCalculation: (bytes) => bytes.length });

export function createGallery(renderOne: Render): Gallery {
  const inTurn = pLimit(AT_ONCE);
  let thumbnails = createCache();

  const render: Gallery['render'] = (file, rendering, unwanted) =>
    inTurn(() => {
      unwanted?.throwIfAborted();
      return renderOne(file, rendering);
    });

  return {
    render,
    async thumbnail(file, stamp, unwanted) {
      // One that is under way when all are forgotten ends in the old cache.
      const [cache, key] = [thumbnails, `${stamp} ${file}`];
      const bytes = cache.get(key) ?? new Uint8Array(await render(file, 'thumbnail', unwanted));
      cache.set(key, bytes);
      return bytes;
    },
    forgetThumbnails: () => void (thumbnails = createCache()),
  };
}
