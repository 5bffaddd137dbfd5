import type { PassedOverReason } from '@/core/api/model';
import { endWatch, type Watch } from './system-watch';

/** What is remembered of a directory between listings. Its pictures are not: the database has them. */
export interface Directory {
  /** By name: each subdirectory, and why each thing that was passed over was. */
  entries: Map<string, Entry>;
  watch: Watch;
}

export type Entry = Directory | PassedOverReason;

/** Where an entry is kept. `path` starts at the watched folder, for which it is empty. */
export interface Spot {
  parent: Directory;
  name: string;
  path: string;
}

export const emptyDirectory = (): Directory => ({ entries: new Map(), watch: null });

export const entryAt = ({ parent, name }: Spot): Entry | undefined => parent.entries.get(name);

export const joined = (path: string, rest: string): string =>
  path && rest ? `${path}/${rest}` : path || rest;

/** The spot of a path, or of the first step on the way to it that is no known directory. */
export function spotOf(root: Spot, path: string): Spot {
  let spot = root;
  for (const name of path ? path.split('/') : []) {
    const parent = entryAt(spot);
    if (typeof parent !== 'object') break;
    spot = { parent, name, path: joined(spot.path, name) };
  }
  return spot;
}

/** Calls `visit` with an entry and all beneath it. */
export function forEachEntry(
  entry: Entry | undefined,
  path: string,
  visit: (entry: Entry, path: string) => void,
): void {
  if (entry) visit(entry, path);
  if (typeof entry !== 'object') return;
  for (const [name, child] of entry.entries) forEachEntry(child, joined(path, name), visit);
}

export function endWatches(spot: Spot): void {
  forEachEntry(entryAt(spot), '', (entry) => typeof entry === 'object' && endWatch(entry.watch));
}

export function replaceEntry(spot: Spot, reason: PassedOverReason | undefined): void {
  endWatches(spot);
  if (reason) spot.parent.entries.set(spot.name, reason);
  else spot.parent.entries.delete(spot.name);
}
