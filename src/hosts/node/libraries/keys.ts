import { createHmac, randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { readIfThere, writePrivateFile } from '../adapters/private-files';
import { withLock } from './lock';

// Both are derived from a library's seed, which is the path that its first folder had at the start.
// Versions that kept the library in the browser derived them alike, and browsers still hold both, so
// neither can change.

const derive = (secret: string, purpose: string, seed: string): string =>
  createHmac('sha256', secret).update(`${purpose} ${seed}`).digest('hex').slice(0, 32);

/** It does without the secret, so that losing the secret loses no library. */
export const libraryIdOf = (seed: string): string => derive('', 'library', seed);

/** What admits a browser to this library and no other. It comes from a secret that only this user can read. */
export function loadKey(directory: string, seed: string): Promise<string> {
  const path = join(directory, 'secret');
  return withLock(`${path}.lock`, async () => {
    let secret = await readIfThere(path);
    if (!secret) await writePrivateFile(path, (secret = randomBytes(32).toString('hex')));
    return derive(secret, 'key', seed);
  });
}
