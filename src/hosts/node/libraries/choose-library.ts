import { withoutOverlap } from '../folders/nesting';
import { loadCatalog, saveRecord, tryWriterLock, withCatalog, type LibraryRecord } from './catalog';
import { matchFolder, type Place, type FolderMatch } from './match-folder';
import {
  addFolder,
  addLibrary,
  dropFolder,
  followTheOthers,
  moveFolder,
  newLibrary,
} from './membership';
import { Refusal } from './refusal';

/** The folders of one command line. */
export interface Named {
  first: Place;
  further: readonly Place[];
  /** The path of one to take out, which need not exist any more. */
  leaving?: string;
}

interface Plan {
  library: LibraryRecord;
  /** The libraries that further folders bring along. */
  brought: LibraryRecord[];
  isChanged: boolean;
}

function accept({ library, folder, as }: FolderMatch, place: Place): LibraryRecord {
  if (as === 'same') moveFolder(folder, place);
  else addFolder(library, place);
  return library;
}

function isReadAlready({ folders }: LibraryRecord, { path }: Place): boolean {
  const candidate = { path, prefix: '' };
  return !withoutOverlap([...folders, candidate]).some(({ folder }) => folder === candidate);
}

async function planFor(catalog: string, { first, further, leaving }: Named): Promise<Plan> {
  const libraries = await loadCatalog(catalog);
  const asStored = libraries.map((library) => JSON.stringify(library));
  const known = await matchFolder(libraries, first);
  const library = known ? accept(known, first) : await newLibrary(catalog, first);
  const brought: LibraryRecord[] = [];

  for (const place of further) {
    const others = libraries.filter((other) => other !== library && !brought.includes(other));
    const found = await matchFolder([library, ...others], place);
    if (found?.library === library) accept(found, place);
    else if (found) {
      brought.push(found.library);
      addLibrary(library, accept(found, place));
    } else if (!isReadAlready(library, place)) addFolder(library, place);
  }
  if (leaving) dropFolder(library, leaving);
  await followTheOthers(library, first);
  return { library, brought, isChanged: !asStored.includes(JSON.stringify(library)) };
}

function refuseIfBusy({ directory, folders, joining }: LibraryRecord): void {
  const named = `The library of ${folders[0]?.path}`;
  const lock = tryWriterLock(directory);
  if (!lock) throw new Refusal(`${named} is open elsewhere. Stop it, so that it can join.`);
  lock.release();
  if (joining.length > 0)
    throw new Refusal(`${named} has yet to take in another. Open it once, so that it can join.`);
}

export async function hasLibrary(catalog: string, place: Place): Promise<boolean> {
  return (await matchFolder(await loadCatalog(catalog), place)) !== null;
}

/** Finds or makes the first folder's library, and records each folder that has moved, joined or left. */
export async function chooseLibrary(
  catalog: string,
  named: Named,
): Promise<{ library: LibraryRecord; isChanged: boolean }> {
  const atAGlance = await planFor(catalog, named);
  if (!atAGlance.isChanged) return atAGlance;
  return withCatalog(catalog, async () => {
    // Another launch may have come first.
    const plan = await planFor(catalog, named);
    plan.brought.forEach(refuseIfBusy);
    await saveRecord(plan.library);
    return plan;
  });
}
