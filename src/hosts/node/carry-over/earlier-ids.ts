import { createHmac } from 'node:crypto';
import type { WatchedFolder } from '../folders/places';

/** What version 1.1 and earlier called a folder's library. Browsers hold these ids, so it cannot change. */
export function earlierIdOf(realPath: string): string {
  return createHmac('sha256', '').update(`library ${realPath}`).digest('hex').slice(0, 32);
}

/** The folder that had this id, where it is now or where it once was. */
export function folderOfEarlierId(
  folders: readonly WatchedFolder[],
  libraryId: string,
): WatchedFolder | undefined {
  return (
    folders.find(({ path }) => earlierIdOf(path) === libraryId) ??
    folders.find(({ formerPaths }) => formerPaths?.map(earlierIdOf).includes(libraryId))
  );
}
