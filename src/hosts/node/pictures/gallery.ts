import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { openPicture, type OpenPicture } from './decode';
import type { DecodeHeic } from './heic';
import { thumbnailOf } from './renderings';

/** Pictures for the process that answers searches. No decoding holds up its main thread. */
export interface Gallery {
  /** With `unwanted`, a picture that still waits for its turn is dropped. */
  open(file: string, unwanted?: AbortSignal): Promise<OpenPicture>;
  thumbnail(file: string, stamp: string, unwanted?: AbortSignal): Promise<Uint8Array<ArrayBuffer>>;
  forgetThumbnails(): void;
}

/** Some 400 thumbnails. */
const CACHED_BYTES = 16_000_000;
/** Each takes a reader, and 200 MB for a photo. */
const HEIC_AT_ONCE = 2;

const createCache = (): LRUCache<string, Uint8Array<ArrayBuffer>> =>
  new LRUCache({ maxSize: CACHED_BYTES, sizeCalculation: (bytes) => bytes.length });

export function createGallery(decodeHeic: DecodeHeic): Gallery {
  const inTurn = pLimit(HEIC_AT_ONCE);
  let thumbnails = createCache();

  const open: Gallery['open'] = (file, unwanted) =>
    openPicture(file, (...picture) =>
      inTurn(() => {
        unwanted?.throwIfAborted();
        return decodeHeic(...picture);
      }),
    );

  return {
    open,
    async thumbnail(file, stamp, unwanted) {
      // One that is under way when all are forgotten ends in the old cache.
      const [cache, key] = [thumbnails, `${stamp} ${file}`];
      const bytes = cache.get(key) ?? new Uint8Array(await thumbnailOf(await open(file, unwanted)));
      cache.set(key, bytes);
      return bytes;
    },
    forgetThumbnails: () => void (thumbnails = createCache()),
  };
}
