import { MAX_PIXELS } from '@/core/api/limits';
import type { Asset } from '@/core/api/model';
import type { PhotoAccess, PhotoLibrary, Preferences } from '@/core/api/ports';
import { captureTime } from '@/core/rules/capture-time';
import type { Launcher } from '../launcher/client';
import type { ListedFile } from '../launcher/protocol';
import { fetchPicture } from '../launcher/requests';
import { download } from './files';

const nameOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export function assetOf({ path, bornAt, modifiedAt, size, stamp, inode }: ListedFile): Asset {
  const name = nameOf(path);
  const createdAt = captureTime(name, [bornAt, modifiedAt]);
  return {
    id: path,
    name,
    folder: path.slice(0, -name.length - 1),
    createdAt,
    modifiedAt,
    width: 0,
    height: 0,
    // A deleted file's inode goes to the next new one, which only its birth tells apart.
    file: { size, stamp, serial: bornAt && inode ? `${inode} ${bornAt}` : null },
  };
}

export function createWebPhotos(launcher: Launcher, preferences: Preferences): PhotoLibrary {
  async function requestAccess(): Promise<PhotoAccess> {
    await preferences.set('access', 'all');
    return 'all';
  }
  return {
    folderName: launcher.name,
    getAccess: async () => ((await preferences.get('access')) ? 'all' : 'undetermined'),
    requestAccess,
    widenAccess: async () => void (await requestAccess()),
    list: async () => (await launcher.list()).map(assetOf),
    isGone: (id) => launcher.isMissing(id).catch(() => false),
    hashesOf: launcher.hashesOf,
    greyPixels: launcher.greyPixels,
    affordablePixels: MAX_PIXELS,
    onChange: launcher.onChange,
    pictureUri: ({ id, stamp }, size) => launcher.pictureUrl(id, stamp, size),
    async share(ids) {
      const files: File[] = [];
      for (const id of ids) {
        const picture = await fetchPicture(launcher.pictureUrl(id, '', 'full'));
        files.push(new File([picture], nameOf(id), { type: picture.type }));
      }
      // Most desktop browsers have no share sheet.
      if (!navigator.canShare?.({ files })) return files.forEach(download);
      await navigator.share({ files }).catch((error: Error) => {
        if (error.name !== 'AbortError') throw error;
      });
    },
  };
}
