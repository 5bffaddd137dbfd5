import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { idOf, loadRecord, type FolderRecord, type LibraryRecord } from './catalog';
import { areAlike } from './directories';
import { libraryIdOf } from './keys';
import { findRenamed, hasLeft, type Place } from './match-folder';
import { Refusal } from './refusal';

// Changes to which folders a library has. They alter its record in memory, and nothing on disk.

export async function newLibrary(catalog: string, place: Place): Promise<LibraryRecord> {
  const directoryFor = (seed: string): string => join(catalog, libraryIdOf(seed));
  // A library that began at this path and moved away has taken its directory's name and key along.
  const isTaken = await loadRecord(directoryFor(place.path));
  const seed = isTaken ? `${place.path} ${randomUUID()}` : place.path;
  const directory = directoryFor(seed);
  const library = { directory, seed, folders: [], prefixesGiven: 0, joining: [] };
  addFolder(library, place);
  return library;
}

/** Answers with the folder's prefix in this library. */
export function addFolder(library: LibraryRecord, folder: Place | FolderRecord): string {
  const number = ++library.prefixesGiven;
  const prefix = number === 1 ? '' : `/${number}/`;
  const history = { formerPaths: [], formerIdentities: [], since: Date.now() };
  library.folders.push({ ...history, ...folder, prefix });
  return prefix;
}

export function addLibrary(library: LibraryRecord, other: LibraryRecord): void {
  const prefixes = other.folders.map((folder) => [folder.prefix, addFolder(library, folder)]);
  library.joining.push({ id: idOf(other), prefixes: Object.fromEntries(prefixes) });
}

export function moveFolder(folder: FolderRecord, to: Place): void {
  const [samePath, sameDirectory] = [
    folder.path === to.path,
    areAlike(folder.identity, to.identity),
  ];
  if (samePath && sameDirectory) return;
  if (!samePath) folder.formerPaths = [...new Set([...folder.formerPaths, folder.path])];
  if (!sameDirectory) folder.formerIdentities.push(folder.identity);
  Object.assign(folder, to, { since: Date.now() });
}

/** Follows the folders that were renamed where they were, or that moved along with the named one. */
export async function followTheOthers(library: LibraryRecord, named: Place): Promise<void> {
  for (const folder of library.folders) {
    if (!(await hasLeft({ library, folder }))) continue;
    const place = await findRenamed({ library, folder }, [folder.path, named.path]);
    if (place) moveFolder(folder, place);
  }
  // One that was moved onto another's path has replaced it.
  const { folders } = library;
  library.folders = folders.filter(
    ({ path, since }) => !folders.some((other) => other.path === path && other.since > since),
  );
}

export function dropFolder(library: LibraryRecord, path: string): void {
  const leaving = library.folders.find((folder) => folder.path === path);
  const others = library.folders.filter((folder) => folder !== leaving);
  if (!leaving) throw new Refusal(`${path} is not one of this library's folders.`);
  if (others.length === 0) throw new Refusal(`${path} is this library's only folder.`);
  if (library.joining.some(({ prefixes }) => Object.values(prefixes).includes(leaving.prefix)))
    throw new Refusal(`${path} is still joining with a library of its own, and cannot leave yet.`);
  // A folder remembers the directories that it once was, and such a directory joins when it is named.
  // The one that leaves may be among them.
  library.folders = others.map((folder) => ({ ...folder, formerIdentities: [] }));
}
