import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { readIfThere, writePrivateFile } from '../adapters/private-files';

// Where a library's writer can be called. One that was killed leaves this behind, so it counts only
// while the writer's lock is held.

const fileIn = (directory: string): string => join(directory, 'origin');

export const readOrigin = (directory: string): Promise<string | null> =>
  readIfThere(fileIn(directory));

export const publishOrigin = (directory: string, origin: string): Promise<void> =>
  writePrivateFile(fileIn(directory), origin);

export const withdrawOrigin = (directory: string): Promise<void> =>
  rm(fileIn(directory), { force: true });
