import type { Stats } from 'node:fs';
import { open, realpath, stat } from 'node:fs/promises';
import { isAbsolute, join, relative, sep } from 'node:path';
import { isDenied, isMissing } from './errors';
import { isSkippedName, kindOf } from './names';
import { onDisk } from './raw-names';

/** The change time is in it, since files from an archive can swap names and agree in all else. */
export function stampOf({ size, mtimeMs, ctimeMs }: Stats): string {
  return [size, mtimeMs, ctimeMs].map((part) => Math.floor(part).toString(36)).join('-');
}

export const hasStamp = (file: string, stamp: string): Promise<boolean> =>
  stat(onDisk(file)).then(
    (stats) => stampOf(stats) === stamp,
    () => false,
  );

export const mayRead = (file: string): Promise<boolean> =>
  open(onDisk(file)).then(
    (handle) => handle.close().then(() => true),
    (error: unknown) => !isDenied(error),
  );

/** False for a path through a link, and for one that only a disk which ignores case would find. */
export async function isTruePath(path: string): Promise<boolean> {
  const asked = Buffer.from(onDisk(path));
  return asked.equals(await realpath(asked, 'buffer'));
}

/** The file that a listed path names. Null when there is none, or it is anything but a picture in the folder. */
export async function locate(root: string, path: string): Promise<string | null> {
  const file = join(root, path);
  const inside = relative(root, file);
  const isOutside = isAbsolute(inside) || inside.split(sep).some(isSkippedName);
  if (isOutside || path.includes('\0') || kindOf(inside) !== 'picture') return null;
  try {
    return (await isTruePath(file)) && (await stat(onDisk(file))).isFile() ? file : null;
  } catch (error) {
    if (!isMissing(error)) throw error;
    // An unplugged folder says nothing about its files.
    await stat(root);
    return null;
  }
}
