import { readdir, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** What a directory keeps when it is renamed, or moved on its disk. */
export interface Identity {
  inode: string;
  /** A deleted directory's inode goes to the next new one. Null where the file system keeps no such time. */
  bornAt: string | null;
}

/** Null when no directory can be reached there. The device is left out: its number can change at each mount. */
export async function identityOf(path: string): Promise<Identity | null> {
  const found = await stat(path, { bigint: true }).catch(() => null);
  if (!found?.isDirectory()) return null;
  return { inode: String(found.ino), bornAt: found.birthtimeNs ? String(found.birthtimeNs) : null };
}

export function areAlike(one: Identity, other: Identity | null): boolean {
  return one.inode === other?.inode && one.bornAt === other.bornAt;
}

export async function directoriesBeside(path: string): Promise<string[]> {
  const entries = await readdir(dirname(path), { withFileTypes: true }).catch(() => []);
  return entries
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => join(dirname(path), name));
}
