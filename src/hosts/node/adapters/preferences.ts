import { join } from 'node:path';
import type { Preferences } from '@/core/api/ports';
import { readIfThere, writePrivateFile } from './private-files';

/** One small file for each key. */
export function createFilePreferences(directory: string): Preferences {
  return {
    get: (key) => readIfThere(join(directory, key)),
    set: (key, value) => writePrivateFile(join(directory, key), value),
  };
}
