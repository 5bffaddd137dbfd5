import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { MAX_PIXELS } from '@/core/api/limits';
import type { PhotoAccess, PhotoLibrary, Preferences } from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import { assetOf } from '../folders/assets';
import { listPictures, locate, stampOf } from '../folders/folder';
import { hashOf } from '../folders/hashes';
import { placeOf, type WatchedFolder } from '../folders/places';
import { watchFolder } from '../folders/watch';
import type { Gallery } from '../pictures/gallery';
import { greyPixelsOf } from '../pictures/renderings';

export interface FolderLibrary extends PhotoLibrary {
  /** The file that an id names. Null when there is none, or it is anything but a picture in a folder. */
  fileOf(id: string): Promise<string | null>;
  folders(): readonly WatchedFolder[];
  /** After a folder has joined, left or moved. */
  setFolders(folders: readonly WatchedFolder[]): Promise<void>;
  close(): Promise<void>;
}

export function createFolderLibrary(
  first: readonly WatchedFolder[],
  preferences: Preferences,
  gallery: Gallery,
): FolderLibrary {
  const changes = createSignal();
  let folders = first;
  let watches = folders.map(({ path }) => watchFolder(path, changes.send));
  const close = async (): Promise<void> => void (await Promise.all(watches.map((stop) => stop())));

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
    close,
    folders: () => folders,
    async setFolders(next) {
      await close();
      folders = next;
      watches = folders.map(({ path }) => watchFolder(path, changes.send));
      changes.send();
    },
    folderNames: () => folders.map(({ path }) => basename(path)),
    getAccess: async () => ((await preferences.get('access')) ? 'all' : 'undetermined'),
    requestAccess,
    widenAccess: async () => void (await requestAccess()),
    async list() {
      const lists = folders.map(async ({ path, prefix }) =>
        (await listPictures(path)).map((file) => assetOf({ ...file, path: prefix + file.path })),
      );
      return (await Promise.all(lists)).flat();
    },
    isGone: (id) =>
      fileOf(id).then(
        (file) => !file,
        () => false,
      ),
    hashesOf: (pictures) =>
      Promise.all(
        pictures.map(async ({ id, stamp }) => {
          const file = await fileOf(id);
          return file && hashOf(file, stamp);
        }),
      ),
    async greyPixels({ id, stamp }, view) {
      const file = await fileOf(id);
      if (!file) return null;
      const pixels = await gallery
        .open(file)
        .then((picture) => greyPixelsOf(picture, view))
        .catch(() => null);
      // Checked after reading, so that a file written meanwhile is not taken for the one asked for.
      return pixels && stampOf(await stat(file)) === stamp ? pixels : null;
    },
    affordablePixels: MAX_PIXELS,
    onChange: changes.listen,
  };
}
