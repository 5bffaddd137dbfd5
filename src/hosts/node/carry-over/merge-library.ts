import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { CarryReport, OnProgress, OpenApp, OtherLibrary } from '@/core/api';
import type { Ports } from '@/core/api/ports';
import { createNodeDatabase } from '../adapters/database';
import { createLocalStore } from '../adapters/local-store';
import { createFilePreferences } from '../adapters/preferences';
import { keepDamaged } from './keep-damaged';
import { syncDirectory } from './sync-to-disk';

/** The preference that outlives the database to say that "Delete all" was used. */
export const DELETED_ALL = 'deleted-all';

/** The part of a `Desktop` that a merge needs. */
export interface Destination {
  directory: string;
  ports: Pick<Ports, 'preferences'>;
  app(): Promise<OpenApp>;
}

export interface Source {
  /** Laid out as a library's: `index/library.db` and `preferences/<key>`. */
  directory: string;
  /** From the prefixes of its pictures' ids to those of the same folders here. */
  prefixes: ReadonlyMap<string, string>;
  onProgress?: OnProgress;
}

/** What was written is not what was meant to be. The original must be kept. */
export class Unverified extends Error {}

/** No folder has it, so a picture with this prefix is known again by its content alone. */
const NO_FOLDER = '/0/';

function placesUnder(prefixes: Source['prefixes']): OtherLibrary['placeHere'] {
  return (assetId) => {
    const id = assetId.replace(/^(\/\d+\/)?/, (prefix) => prefixes.get(prefix) ?? NO_FOLDER);
    return { id, folder: id.split('/').slice(0, -1).join('/') };
  };
}

/** Resolves only when all of another library is in this one, and on disk. It deletes nothing. */
export async function mergeLibrary(
  desktop: Destination,
  { directory, prefixes, onProgress }: Source,
): Promise<CarryReport> {
  const app = await desktop.app();
  const preferences = createFilePreferences(join(directory, 'preferences'));

  const deletedAt = await preferences.get(DELETED_ALL);
  if (deletedAt) await desktop.ports.preferences.set(DELETED_ALL, deletedAt);

  const purchase = await createLocalStore(preferences).current();
  if (purchase && !app.premium.current().isPremium) await app.premium.purchase(purchase.plan);

  const index = join(directory, 'index');
  const other: OtherLibrary = {
    database: createNodeDatabase(index),
    preferences,
    hadAccess: Boolean(await preferences.get('access')),
    placeHere: placesUnder(prefixes),
  };
  if (!(await app.absorb(other, onProgress)).ok)
    throw new Unverified(`Not all of the library in ${directory} was found after the merge.`);
  const indexHere = join(desktop.directory, 'index');
  const anyDamaged = await keepDamaged(index, indexHere);
  const written = [indexHere, join(desktop.directory, 'preferences'), desktop.directory];
  for (const path of written.filter(existsSync)) await syncDirectory(path);
  return { damagedIn: anyDamaged ? indexHere : null };
}
