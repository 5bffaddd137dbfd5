import type { Stats } from 'node:fs';
import { lstat, readdir, stat } from 'node:fs/promises';
import { join, sep } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { chunk } from 'es-toolkit/array/chunk';
import type { PassedOverReason } from '@/core/api/model';
import { isDenied, isMissing } from './errors';
import { isTruePath, mayRead } from './files';
import { isSkippedName, kindOf } from './names';
import { nameFromBytes, onDisk } from './raw-names';
import { endWatch, type Watch } from './system-watch';
import { emptyDirectory, entryAt, joined, replaceEntry, type Directory, type Spot } from './tree';

export interface Walk {
  root: string;
  /** Whether a path belongs to another watched folder. */
  isLeftOut(path: string): boolean;
  watch(path: string): Watch;
  onPicture(path: string, stats: Stats): void;
}

const FILES_AT_ONCE = 64;
const READABLE_BY_ALL = 0o444;

function reasonFor(error: unknown, { path }: Spot): PassedOverReason | undefined {
  // Anything but the system's own answer is a mistake of ours.
  if (!(error as NodeJS.ErrnoException).syscall) throw error;
  if (isDenied(error)) return 'not_permitted';
  return isMissing(error) && path ? undefined : 'unreachable';
}

/** Links are not followed, since they can lead out of the folder, or in a circle. */
async function reasonForLink(file: string): Promise<PassedOverReason> {
  if (kindOf(file) !== 'not_a_picture') return 'link';
  const target = await stat(onDisk(file)).catch(() => null);
  return target?.isDirectory() ? 'link' : 'not_a_picture';
}

/** Undefined for a picture that can be read. */
async function lookAtFile(
  walk: Walk,
  path: string,
  stats: Stats,
): Promise<PassedOverReason | undefined> {
  if (stats.isSymbolicLink()) return reasonForLink(join(walk.root, path));
  const kind = stats.isFile() ? kindOf(path) : 'not_a_picture';
  if (kind !== 'picture') return kind;
  // One that may not be read is listed all the same, so that its text and its note stay in view.
  walk.onPicture(path, stats);
  const isOpenToAll = (stats.mode & READABLE_BY_ALL) === READABLE_BY_ALL;
  return isOpenToAll || (await mayRead(join(walk.root, path))) ? undefined : 'not_permitted';
}

/** Watched before it is read, so that nothing can change unseen in between. */
function watchedDirectory(walk: Walk, spot: Spot): Directory {
  const known = entryAt(spot);
  const directory = typeof known === 'object' ? known : emptyDirectory();
  // The old watch may be on a directory that has given up this name since.
  const oldWatch = directory.watch;
  directory.watch = walk.watch(spot.path);
  endWatch(oldWatch);
  spot.parent.entries.set(spot.name, directory);
  return directory;
}

async function enter(walk: Walk, spot: Spot): Promise<void> {
  const parent = watchedDirectory(walk, spot);
  const inside = (name: string): Spot => ({ parent, name, path: joined(spot.path, name) });
  // With the dot, this also fails for a directory that may be listed but not entered.
  const itself = onDisk(`${join(walk.root, spot.path)}${sep}.`);
  const gone = new Set(parent.entries.keys());
  const subdirectories: Spot[] = [];
  const all = await readdir(itself, { withFileTypes: true, encoding: 'buffer' });
  for (const [at, some] of chunk(all, FILES_AT_ONCE).entries()) {
    if (at > 0) await nextTurn();
    const looks: Promise<void>[] = [];
    for (const found of some) {
      const child = inside(nameFromBytes(found.name));
      if (isSkippedName(child.name) || walk.isLeftOut(child.path)) continue;
      gone.delete(child.name);
      const kind = kindOf(child.name);
      if (found.isDirectory()) subdirectories.push(child);
      else if (found.isFile() && kind !== 'picture') replaceEntry(child, kind);
      else looks.push(look(walk, child));
    }
    await Promise.all(looks);
  }
  for (const name of gone) replaceEntry(inside(name), undefined);
  for (const child of subdirectories) await look(walk, child);
}

/**
 * Finds the pictures at a spot and beneath it, and brings the tree up to date. A name that is `hearsay`
 * comes from an event: after `a.png` became `A.png`, a disk that ignores case still answers to both.
 */
export async function look(walk: Walk, spot: Spot, source?: 'hearsay'): Promise<void> {
  const file = join(walk.root, spot.path);
  try {
    const stats = await lstat(onDisk(file));
    if (source && !stats.isSymbolicLink() && !(await isTruePath(file)))
      replaceEntry(spot, undefined);
    else if (stats.isDirectory()) await enter(walk, spot);
    else replaceEntry(spot, spot.path ? await lookAtFile(walk, spot.path, stats) : 'unreachable');
  } catch (error) {
    replaceEntry(spot, reasonFor(error, spot));
  }
}
