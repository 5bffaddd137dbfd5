import { lstatSync, type Dirent, type Stats } from 'node:fs';
import { readdir, realpath, stat } from 'node:fs/promises';
import { isAbsolute, join, posix, relative, sep } from 'node:path';
import { hasReadableEnding } from '@/hosts/shared/picture-formats';
import type { ListedFile } from './assets';

/** Systems keep thumbnails, resource forks and half-written captures under such names. */
export const isHidden = (name: string): boolean => name.startsWith('.');

/** The change time is in it, since files from an archive can swap names and agree in all else. */
export function stampOf({ size, mtimeMs, ctimeMs }: Stats): string {
  return [size, mtimeMs, ctimeMs].map((part) => Math.floor(part).toString(36)).join('-');
}

/** Every picture in a folder and its subfolders. Links are not followed. */
export async function listPictures(root: string, within = ''): Promise<ListedFile[]> {
  const entries = await readdir(join(root, within), { withFileTypes: true }).catch(
    (error: NodeJS.ErrnoException): Dirent[] => {
      // A drive's own folders are closed to the user, and must not hide the rest.
      if (within && ['EACCES', 'EPERM', 'ENOENT'].includes(error.code ?? '')) return [];
      throw error;
    },
  );
  let files: ListedFile[] = [];
  for (const entry of entries.filter(({ name }) => !isHidden(name))) {
    const path = posix.join(within, entry.name);
    if (entry.isDirectory()) files = files.concat(await listPictures(root, path));
    const found = hasReadableEnding(path) && lstatSync(join(root, path), { throwIfNoEntry: false });
    if (found && found.isFile())
      files.push({
        path,
        bornAt: Math.floor(found.birthtimeMs),
        modifiedAt: Math.floor(found.mtimeMs),
        size: found.size,
        stamp: stampOf(found),
        inode: found.ino,
      });
  }
  return files;
}

/** The file that a listed path names. Null when there is none, or it is anything but a picture in the folder. */
export async function locate(root: string, path: string): Promise<string | null> {
  if (path.includes('\0')) return null;
  const file = await realpath(join(root, path)).catch(async (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT' && error.code !== 'ENOTDIR') throw error;
    // An unplugged folder says nothing about its files.
    await stat(root);
    return root;
  });
  const inside = relative(root, file);
  if (isAbsolute(inside) || inside.split(sep).some(isHidden) || !hasReadableEnding(inside))
    return null;
  return (await stat(file)).isFile() ? file : null;
}
