import { isAbsolute, relative, sep } from 'node:path';
import { isSkippedPath } from './names';
import type { WatchedFolder } from './places';

/** The path by which a listing of one folder comes upon another. */
function wayTo(inner: WatchedFolder, outer: WatchedFolder): string | undefined {
  const way = relative(outer.path, inner.path).replaceAll(sep, '/');
  // A way out of the folder starts with two dots, which is a hidden name too.
  return isAbsolute(way) || isSkippedPath(way) ? undefined : way;
}

/**
 * Where one watched folder lies in another, their common pictures belong to the one that joined
 * first, and so keep their ids. Answers with the folders to list, and the paths that each leaves out.
 */
export function withoutOverlap(
  folders: readonly WatchedFolder[],
): { folder: WatchedFolder; leftOut: string[] }[] {
  return folders.flatMap((folder, at) => {
    const earlier = folders.slice(0, at);
    if (earlier.some((outer) => wayTo(folder, outer) !== undefined)) return [];
    return { folder, leftOut: earlier.flatMap((inner) => wayTo(inner, folder) ?? []) };
  });
}
