import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { RecognitionFailure } from '@/core/api/faults';
import { createNodeDatabase } from '@/hosts/node/adapters/database';
import { libraryIdOf } from '@/hosts/node/libraries/keys';
import { CARRIED_PREFERENCES, checksumOf } from '@/hosts/shared/carry-over';
import { browserFixture } from './browser-fixture';
import { openLauncher, temporaryHome } from './desktop';

/** The database and its log, out of the browser's pool of files. */
export function databaseFiles(version) {
  const used = browserFixture(version).files.filter(({ bytes }) => bytes.length > 4096);
  return Object.fromEntries(
    used.map(({ bytes }) => [bytes.toString('latin1', 1, bytes.indexOf(0)), bytes.subarray(4096)]),
  );
}

/** The same after these statements, for another state that the version could leave. */
export async function databaseFilesAfter(version, ...statements) {
  const directory = temporaryHome(databaseFiles(version));
  const database = await createNodeDatabase(directory).open();
  for (const statement of [...statements, 'pragma wal_checkpoint(truncate)'])
    await database.execute(statement, []);
  await database.close();
  return { 'library.db': readFileSync(join(directory, 'library.db')) };
}

export function offeredFile(name, content) {
  async function read(offset, length) {
    const bytes = new Uint8Array(content.subarray(offset, offset + length));
    return { bytes, checksum: await checksumOf(bytes) };
  }
  return { name, size: content.length, read };
}

/** A launcher on an earlier version's folder, and a page whose browser holds that version's library. */
export async function openVisit(version) {
  const earlier = browserFixture(version);
  const launcher = await openLauncher();
  const { desktop, folder } = launcher;
  earlier.putPictures(folder);
  const read = [];
  desktop.ports.recognizer.recognize = async ({ id }) => {
    read.push(id);
    throw new RecognitionFailure('unreadable');
  };
  const { calls } = await launcher.connect();
  const app = await desktop.app();
  const places = ({ items }) => items.map((item) => (item.shot ?? item).picture.id).sort();

  const offer = ({ files = databaseFiles(version), preferences = {}, path = folder } = {}) => ({
    libraryId: libraryIdOf(path),
    preferences: Object.fromEntries(
      Object.entries({ ...earlier.localStorage, ...preferences }).filter(([key]) =>
        CARRIED_PREFERENCES.includes(key),
      ),
    ),
    files: Object.entries(files).map(([name, content]) => offeredFile(name, content)),
  });

  return {
    ...launcher,
    ...{ earlier, calls, app, read, offer },
    async carry({ way = 'bring', ...changes } = {}) {
      const outcome = await calls.carryOver.take(offer(changes), way);
      await app.indexing.settled();
      return outcome;
    },
    find: (query) => app.search.find(query, {}, { limit: 1000 }).then(places),
    shelf: (name) => app.library.list(name, {}, { limit: 1000 }).then(places),
    filesOfLibrary: () => readdirSync(desktop.directory, { recursive: true }),
  };
}
