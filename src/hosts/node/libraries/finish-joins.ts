import { join } from 'node:path';
import { releaseClosedFiles } from '../adapters/database';
import {
  catalogOf,
  deleteLibrary,
  loadCatalog,
  loadRecord,
  saveRecord,
  withCatalog,
  type LibraryRecord,
} from './catalog';
import { Refusal } from './refusal';

/** Resolves only when all of the library in `directory` is in the writer's own. */
export type Merge = (source: {
  directory: string;
  prefixes: ReadonlyMap<string, string>;
}) => Promise<unknown>;

/** Works on a library's record while no other process can change it. */
export function withRecord<Value>(
  directory: string,
  work: (library: LibraryRecord) => Promise<Value>,
): Promise<Value> {
  return withCatalog(catalogOf(directory), async () => {
    const libraries = await loadCatalog(catalogOf(directory));
    const library = libraries.find((one) => one.directory === directory);
    if (!library) throw new Refusal('This library has just joined another. Try again.');
    return work(library);
  });
}

/** For the writer: merges the libraries that have joined. One that cannot be merged stays whole, and apart. */
export async function finishJoins(library: LibraryRecord, merge: Merge): Promise<void> {
  for (const { id, prefixes } of library.joining) {
    const directory = join(catalogOf(library.directory), id);
    const conclude = (prefixesToDrop: string[]): Promise<void> =>
      withRecord(library.directory, (record) =>
        saveRecord({
          ...record,
          joining: record.joining.filter((one) => one.id !== id),
          folders: record.folders.filter(({ prefix }) => !prefixesToDrop.includes(prefix)),
        }),
      );

    // Without its record, it was merged already by a writer that died while deleting it.
    const other = await loadRecord(directory);
    try {
      if (other) await merge({ directory, prefixes: new Map(Object.entries(prefixes)) });
    } catch (cause) {
      await conclude(Object.values(prefixes));
      const path = other?.folders[0]?.path;
      throw new Refusal(`${path} could not join, and keeps its own library.`, { cause });
    }
    await releaseClosedFiles();
    await deleteLibrary(directory);
    await conclude([]);
  }
}
