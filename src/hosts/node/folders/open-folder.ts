import type { Stats, WatchEventType } from 'node:fs';
import { lstat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Asset } from '@/core/api/model';
import { assetOf } from './assets';
import type { Changes } from './changes';
import { stampOf } from './files';
import { isSkippedPath, kindOf } from './names';
import type { WatchedFolder } from './places';
import { onDisk } from './raw-names';
import { watchDirectory, type Watch } from './system-watch';
import {
  emptyDirectory,
  endWatches,
  entryAt,
  joined,
  replaceEntry,
  spotOf,
  type Entry,
  type Spot,
} from './tree';
import { look } from './walk';

/** One watched folder. A listing starts its watches, which report to `Changes`. */
export interface OpenFolder extends WatchedFolder {
  /** The pictures at a path and beneath it. The empty path is the whole folder. */
  list(path: string): Promise<Asset[]>;
  /** What is known of a path, or of the first step on the way that leads no further. */
  entryOn(path: string): Entry | undefined;
  close(): void;
}

const ROOT_CHECK_MS = 2_000;

const markOf = (path: string): Promise<string> =>
  lstat(path).then(
    ({ dev, ino, mode }) => `${dev} ${ino} ${mode}`,
    () => 'missing',
  );

function toAsset(id: string, stats: Stats): Asset {
  return assetOf({
    path: id,
    bornAt: Math.floor(stats.birthtimeMs),
    modifiedAt: Math.floor(stats.mtimeMs),
    size: stats.size,
    stamp: stampOf(stats),
    inode: stats.ino,
  });
}

export function openFolder(
  folder: WatchedFolder,
  leftOut: readonly string[],
  changes: Changes,
): OpenFolder {
  const root: Spot = { parent: emptyDirectory(), name: '', path: '' };
  let closed = false;
  /** What stood at the folder's path when it was last listed whole. */
  let listedRoot: string | undefined;
  const isLeftOut = (path: string): boolean =>
    leftOut.some((other) => `${path}/`.startsWith(`${other}/`));

  /** A name that is no picture's has come or gone. Only a look tells a new folder from a new document. */
  async function sortOut(spot: Spot): Promise<void> {
    const stats = await lstat(onDisk(join(folder.path, spot.path))).catch(() => null);
    const mattered = (entryAt(spot) ?? 'not_a_picture') !== 'not_a_picture';
    if (mattered || stats?.isDirectory() || stats?.isSymbolicLink())
      changes.note(folder.prefix + spot.path, 'renamed');
    else replaceEntry(spot, stats ? 'not_a_picture' : undefined);
  }

  /** Node calls it a rename when a name comes or goes, and a change when a file is written. */
  function hear(type: WatchEventType, path: string): void {
    changes.countEvent();
    if (!path) return changes.noteEverything();
    const kind = kindOf(path);
    if ((type === 'change' && kind !== 'picture') || isSkippedPath(path) || isLeftOut(path)) return;
    const spot = spotOf(root, path);
    if (kind === 'not_a_picture') changes.hearOut(sortOut(spot));
    else changes.note(folder.prefix + spot.path, type === 'change' ? 'written' : 'renamed');
  }

  function watch(path: string): Watch {
    if (closed) return null;
    return watchDirectory(join(folder.path, path), !path, (type, rest) =>
      hear(type, joined(path, rest)),
    );
  }

  // No watch tells when the folder returns, or when a drive is mounted over it.
  async function checkRoot(): Promise<void> {
    if (listedRoot !== undefined && listedRoot !== (await markOf(folder.path))) {
      listedRoot = undefined;
      changes.noteEverything();
    }
    if (!closed) rootCheck.refresh();
  }
  const rootCheck = setTimeout(checkRoot, ROOT_CHECK_MS);

  return {
    ...folder,
    async list(path) {
      if (!path) listedRoot = await markOf(folder.path);
      const assets: Asset[] = [];
      const onPicture = (found: string, stats: Stats): void =>
        void assets.push(toAsset(folder.prefix + found, stats));
      const spot = spotOf(root, path);
      // Otherwise a directory on the way has gone, and all beneath it.
      if (spot.path === path)
        await look(
          { root: folder.path, isLeftOut, watch, onPicture },
          spot,
          path ? 'hearsay' : undefined,
        );
      return assets;
    },
    entryOn: (path) => entryAt(spotOf(root, path)),
    close() {
      closed = true;
      clearTimeout(rootCheck);
      endWatches(root);
    },
  };
}
