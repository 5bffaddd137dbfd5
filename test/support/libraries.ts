import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { releaseClosedFiles } from '@/hosts/node/adapters/database';
import { followRecord } from '@/hosts/node/cli/follow-record';
import { findFolders } from '@/hosts/node/cli/named-folders';
import { openDesktop } from '@/hosts/node/desktop/desktop';
import { pathOf } from '@/hosts/node/folders/places';
import { chooseLibrary } from '@/hosts/node/libraries/choose-library';
import { recognitionOf } from '@test/fakes/ports/recognizer';
import { createTrayFake } from './desktop';

/** The libraries of one user, worked on in this process. A picture's bytes are the text that it shows. */
export function librariesOf(home, catalog = join(home, 'catalog')) {
  const inHome = (path) => join(home, path);

  async function choose([first, ...further], leaving) {
    const named = await findFolders(inHome(first), further.map(inHome), leaving && inHome(leaving));
    return (await chooseLibrary(catalog, named)).library;
  }

  /** Opens these folders' library, brings it up to date, does the work, and closes it. */
  async function open(folders, work = () => undefined) {
    const library = await choose(folders);
    const desktop = await openDesktop({
      directory: library.directory,
      folders: library.folders,
      systemTray: createTrayFake(),
    });
    desktop.ports.recognizer.recognize = async ({ id }) =>
      recognitionOf(readFileSync(pathOf(library.folders, id), 'utf8'));
    try {
      await followRecord(desktop);
      const app = await desktop.app();
      await app.indexing.requestAccess();
      await app.indexing.settled();
      return await work(app, library);
    } finally {
      await desktop.close();
      await releaseClosedFiles();
    }
  }

  async function shotsByPath(app, library) {
    const { items } = await app.library.list('library', {}, { limit: 1000 });
    const shots = await Promise.all(items.map(({ id }) => app.library.get(id)));
    const placeOf = (shot) => pathOf(library.folders, shot.picture.id).slice(home.length + 1);
    return new Map(shots.map((shot) => [placeOf(shot), shot]));
  }

  return {
    catalog,
    choose,
    open,
    setNote: (folders, path, note) =>
      open(folders, async (app, library) =>
        app.library.setNote((await shotsByPath(app, library)).get(path).id, note),
      ),
    /** The note of every picture that these folders' library shows, by its path from the home. */
    notes: (...folders) =>
      open(folders, async (app, library) =>
        Object.fromEntries(
          [...(await shotsByPath(app, library))].map(([path, { note }]) => [path, note]),
        ),
      ),
  };
}
