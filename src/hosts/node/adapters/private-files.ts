import { mkdirSync, writeFileSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import pLimit from 'p-limit';

// Whatever the app keeps on disk is for this user alone.
const [PRIVATE_DIRECTORY, PRIVATE_FILE] = [0o700, 0o600];

const inTurn = pLimit(1);

function makeDirectoryFor(path: string): void {
  mkdirSync(dirname(path), { recursive: true, mode: PRIVATE_DIRECTORY });
}

/** Makes an empty file where there is none. One that exists is not opened: closing it would drop its locks. */
export function createPrivateFile(path: string): void {
  makeDirectoryFor(path);
  try {
    writeFileSync(path, '', { flag: 'wx', mode: PRIVATE_FILE });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
  }
}

/** A reader sees the old text or the new, even after a power cut. The caller keeps other processes out. */
export function writePrivateFile(path: string, text: string): Promise<void> {
  return inTurn(async () => {
    const draft = `${path}.draft`;
    makeDirectoryFor(path);
    await writeFile(draft, text, { mode: PRIVATE_FILE, flush: true });
    await rename(draft, path);
  });
}

export function readIfThere(path: string): Promise<string | null> {
  return readFile(path, 'utf8').catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}
