import { watch, type FSWatcher, type WatchEventType } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { basename, sep } from 'node:path';
import { isWatchLimit } from './errors';
import { nameFromBytes, onDisk } from './raw-names';

/** There one watch covers a whole tree. Elsewhere Node imitates that with a watch on every file. */
const WATCHES_TREES = process.platform === 'darwin' || process.platform === 'win32';

/** Linux's numbers for NFS, SMB, CIFS, SMB2, FUSE and 9P, where another machine's changes send no event. */
const SILENT_FILE_SYSTEMS = [0x6969, 0x517b, 0xff534d42, 0xfe534d42, 0x65735546, 0x01021997];

/** `refused` when the system has no watch left. */
export type Watch = FSWatcher | 'refused' | null;

/** The path starts at the directory. It is empty when anything may have changed, the directory included. */
export type OnEvent = (type: WatchEventType, path: string) => void;

export function watchDirectory(directory: string, isRoot: boolean, onEvent: OnEvent): Watch {
  if (WATCHES_TREES && !isRoot) return null;
  const options = { encoding: 'buffer', recursive: WATCHES_TREES } as const;
  try {
    return watch(onDisk(directory), options, (type, bytes) => {
      const path = bytes ? nameFromBytes(bytes).replaceAll(sep, '/') : '';
      // A directory that is moved, deleted or unmounted says so under its own name.
      onEvent(type, type === 'rename' && path === basename(directory) ? '' : path);
    }).on('error', () => onEvent('rename', ''));
  } catch (error) {
    // Listing the directory meets any other cause too.
    return isWatchLimit(error) ? 'refused' : null;
  }
}

export function endWatch(ending: Watch): void {
  if (ending !== 'refused') ending?.close();
}

export const isSilent = (directory: string): Promise<boolean> =>
  statfs(directory).then(
    ({ type }) => SILENT_FILE_SYSTEMS.includes(type),
    () => false,
  );
