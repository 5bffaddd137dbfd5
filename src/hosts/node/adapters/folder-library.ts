import { basename } from 'node:path';
import pLimit from 'p-limit';
import { RecognitionFailure } from '@/core/api/faults';
import { MAX_PIXELS } from '@/core/api/limits';
import type { PhotoAccess, PhotoLibrary, Preferences } from '@/core/api/ports';
import { withStatedTimes } from '@/core/rules/capture-time';
import { createSignal } from '@/core/rules/signal';
import { hasStamp, locate } from '../folders/files';
import { hashOf } from '../folders/hashes';
import { openListings } from '../folders/listings';
import { pathOf, placeOf, type WatchedFolder } from '../folders/places';
import { timesStatedIn } from '../pictures/dates';
import type { Gallery } from '../pictures/gallery';

export interface FolderLibrary extends PhotoLibrary {
  /**
   * The file that an id names. Null when there is none, or it is anything but a picture in a folder.
   * Rejects when its folder is out of reach. The file system takes it through `onDisk`.
   */
  fileOf(id: string): Promise<string | null>;
  folders(): readonly WatchedFolder[];
  /** After a folder has joined, left or moved. They come in the order in which they joined. */
  setFolders(folders: readonly WatchedFolder[]): Promise<void>;
  close(): Promise<void>;
}

/** Enough to keep Node's threads for files busy. More would only make a thumbnail wait behind them. */
const FILES_AT_ONCE = 16;

export function createFolderLibrary(
  first: readonly WatchedFolder[],
  preferences: Preferences,
  gallery: Gallery,
): FolderLibrary {
  const changes = createSignal();
  const inTurn = pLimit(FILES_AT_ONCE);
  let folders = first;
  let listings = openListings(folders, changes.send);

  async function fileOf(id: string): Promise<string | null> {
    const place = placeOf(folders, id);
    return place ? locate(place.folder.path, place.within) : null;
  }

  async function requestAccess(): Promise<PhotoAccess> {
    await preferences.set('access', 'all');
    return 'all';
  }

  return {
    fileOf,
    close: async () => listings.close(),
    folders: () => folders,
    async setFolders(next) {
      listings.close();
      folders = next;
      listings = openListings(folders, changes.send);
      changes.send();
    },
    folderNames: () => folders.map(({ path }) => basename(path)),
    getAccess: async () => ((await preferences.get('access')) ? 'all' : 'undetermined'),
    requestAccess,
    widenAccess: async () => void (await requestAccess()),
    list: () => listings.list(),
    listChanged: () => listings.listChanged(),
    coverage: () => listings.coverage(),
    whyUnlisted: (id) => listings.whyUnlisted(id),
    isGone: (id) =>
      fileOf(id).then(
        (file) => !file,
        () => false,
      ),
    hashesOf: (pictures) =>
      inTurn.map(pictures, async ({ id, stamp }) => {
        const file = await fileOf(id).catch(() => null);
        return file && hashOf(file, stamp);
      }),
    captureTimesOf: (assets) =>
      inTurn.map(assets, async ({ id, createdAt }) => {
        // What is wrong with a file is told when it is read.
        const stated = await timesStatedIn(pathOf(folders, id) ?? '').catch(() => undefined);
        return stated ? withStatedTimes(createdAt, stated) : createdAt;
      }),
    async greyPixels({ id, stamp }, view) {
      const file = await fileOf(id).catch(() => null);
      if (!file) return null;
      try {
        const pixels = await gallery.render(file, view);
        // Checked after reading, so that a file written meanwhile is not taken for the one asked for.
        return (await hasStamp(file, stamp)) ? pixels : null;
      } catch (error) {
        if (error instanceof RecognitionFailure) return null;
        throw error;
      }
    },
    affordablePixels: MAX_PIXELS,
    onChange: changes.listen,
  };
}
