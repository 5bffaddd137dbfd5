import { createHmac, randomBytes } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

export interface Keys {
  /** Names the folder's library in the browser. */
  libraryId: string;
  /** Admits a browser to this folder and no other. */
  key: string;
}

/** Derives a folder's keys from a secret that only this user can read, so they last across launches. */
export async function loadKeys(directory: string, folder: string): Promise<Keys> {
  const path = join(directory, 'secret');
  await mkdir(directory, { recursive: true, mode: 0o700 });
  let secret = await readFile(path, 'utf8').catch(() => '');
  if (!secret) await writeFile(path, (secret = randomBytes(32).toString('hex')), { mode: 0o600 });
  const derive = (key: string, purpose: string): string =>
    createHmac('sha256', key).update(`${purpose} ${folder}`).digest('hex').slice(0, 32);
  // The id does without the secret, so that losing the secret loses no library.
  return { libraryId: derive('', 'library'), key: derive(secret, 'key') };
}
