import type { WatchedFolder } from '../folders/places';
import { libraryIdOf } from '../libraries/keys';

/** The folder that had this id, where it is now or where it once was. */
export function folderOfEarlierId(
  folders: readonly WatchedFolder[],
  libraryId: string,
): WatchedFolder | undefined {
  return (
    folders.find(({ path }) => libraryIdOf(path) === libraryId) ??
    folders.find(({ formerPaths }) => formerPaths?.map(libraryIdOf).includes(libraryId))
  );
}
