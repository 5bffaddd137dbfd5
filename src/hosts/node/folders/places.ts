import { join } from 'node:path';

/** One of a library's folders. */
export interface WatchedFolder {
  /** Absolute, with links resolved. */
  path: string;
  /** Starts the id of each picture in it: empty for a library's first folder, then `/2/`, `/3/`. */
  prefix: string;
  /** Where it was before it was moved or renamed. */
  formerPaths?: readonly string[];
}

/** The folder that a picture's id lies in, and the path from there. */
export function placeOf<Folder extends WatchedFolder>(
  folders: readonly Folder[],
  id: string,
): { folder: Folder; within: string } | undefined {
  const prefix = /^\/\d+\//.exec(id)?.[0] ?? '';
  const folder = folders.find((one) => one.prefix === prefix);
  return folder && { folder, within: id.slice(prefix.length) };
}

export function pathOf(folders: readonly WatchedFolder[], id: string): string | undefined {
  const place = placeOf(folders, id);
  return place && join(place.folder.path, place.within);
}
