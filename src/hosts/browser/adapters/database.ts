import { wrap } from 'comlink';
import { Fault, revive } from '@/core/api/faults';
import type { DatabaseFile } from '@/core/api/ports';
import type { SqliteApi } from './sqlite.worker';

/** SQLite in a worker, on the browser's private file system. One tab at a time can hold a library. */
export async function createWebDatabase(libraryId: string): Promise<DatabaseFile> {
  const worker = new Worker('/workers/sqlite.js', { type: 'module' });
  const sqlite = wrap<SqliteApi>(worker);
  await new Promise((resolve, reject) => {
    worker.onerror = () => reject(new Fault('storage_unavailable'));
    sqlite.start(libraryId).catch(revive).then(resolve, reject);
  }).catch((error: unknown) => {
    worker.terminate();
    throw error;
  });
  // Otherwise the browser may clear the library when the disk runs low.
  void navigator.storage.persist();
  return {
    async open() {
      await sqlite.open();
      return {
        execute: (sql, parameters) => sqlite.execute(sql, parameters),
        close: () => sqlite.close(),
      };
    },
    destroy: () => sqlite.destroy(),
    setAside: () => sqlite.setAside(),
  };
}
