import { statSync, type Stats } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { hasReadableEnding } from '@/hosts/shared/picture-formats';
import { DATABASE_NAME } from '../adapters/database';
import type { LibraryRecord } from './catalog';

function statsOf(...path: string[]): Stats | undefined {
  try {
    return statSync(join(...path));
  } catch {
    return undefined;
  }
}

/** A writer changes the library's directory as it opens and closes, and the log in between. */
function lastWorkedOn({ directory }: LibraryRecord): number {
  const log = statsOf(directory, 'index', `${DATABASE_NAME}-wal`);
  // An empty log is a reader's.
  return Math.max(statsOf(directory)?.mtimeMs ?? 0, log?.size ? log.mtimeMs : 0);
}

/** Whether a picture has come since then. Subfolders are not looked into, as a search must be quick. */
export async function hasNewPictures(library: LibraryRecord): Promise<boolean> {
  const since = lastWorkedOn(library);
  const isNew = (...path: string[]): boolean => (statsOf(...path)?.ctimeMs ?? 0) > since;
  for (const { path } of library.folders) {
    const names = isNew(path) ? await readdir(path).catch(() => []) : [];
    if (names.some((name) => hasReadableEnding(name) && isNew(path, name))) return true;
  }
  return false;
}
