import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import type { PictureRef } from '@/core/api/model';
import { locate, stampOf } from './folder';

/** Half of SHA-256's digits tell any two files apart. */
const DIGITS = 32;

/** A picture's size and hash. Null when it cannot be read, or is no longer the version asked for. */
export async function hashOf(folder: string, { id, stamp }: PictureRef): Promise<string | null> {
  const file = await locate(folder, id);
  if (!file) return null;
  const hash = createHash('sha256');
  const stats = await pipeline(createReadStream(file, { highWaterMark: 2 ** 18 }), hash)
    .then(() => stat(file))
    .catch(() => null);
  return stats && stampOf(stats) === stamp
    ? `${stats.size}-${hash.digest('hex').slice(0, DIGITS)}`
    : null;
}
