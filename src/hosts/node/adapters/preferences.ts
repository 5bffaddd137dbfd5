import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { writeFile } from 'atomically';
import type { Preferences } from '@/core/api/ports';

/** One small file for each key. */
export function createFilePreferences(directory: string): Preferences {
  return {
    get: (key) =>
      readFile(join(directory, key), 'utf8').catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    set: (key, value) => writeFile(join(directory, key), value, { mode: 0o600 }),
  };
}
