import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { stampOf } from './files';
import { onDisk } from './raw-names';

/** Half of SHA-256's digits tell any two files apart. */
const DIGITS = 32;

/** A picture's size and hash. Null when it cannot be read, or is no longer the version asked for. */
export async function hashOf(file: string, stamp: string): Promise<string | null> {
  const hash = createHash('sha256');
  const stats = await pipeline(createReadStream(onDisk(file), { highWaterMark: 2 ** 18 }), hash)
    .then(() => stat(onDisk(file)))
    .catch(() => null);
  return stats && stampOf(stats) === stamp
    ? `${stats.size}-${hash.digest('hex').slice(0, DIGITS)}`
    : null;
}
