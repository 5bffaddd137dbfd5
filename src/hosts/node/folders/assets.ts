import type { Asset } from '@/core/api/model';
import { captureTime } from '@/core/rules/capture-time';
import { legible } from './raw-names';

export interface ListedFile {
  /** From the folder, with forward slashes. */
  path: string;
  /** Zero where the file system keeps no such time. */
  bornAt: number;
  modifiedAt: number;
  size: number;
  /** Changes with a write, and with a rename. */
  stamp: string;
  inode: number;
}

export function assetOf({ path, bornAt, modifiedAt, size, stamp, inode }: ListedFile): Asset {
  const name = path.slice(path.lastIndexOf('/') + 1);
  return {
    id: path,
    name: legible(name),
    folder: path.slice(0, -name.length - 1),
    createdAt: captureTime(name, [bornAt, modifiedAt]),
    modifiedAt,
    width: 0,
    height: 0,
    // A deleted file's inode goes to the next new one, which only its birth tells apart.
    file: { size, stamp, serial: bornAt && inode ? `${inode} ${bornAt}` : null },
  };
}
