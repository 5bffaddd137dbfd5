import initSqlite, {
  type Database,
  type PreparedStatement,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import { LRUCache } from 'lru-cache';
import { Fault } from '@/core/api/faults';
import type { SqlValue } from '@/core/api/ports';

const FILE = '/library.db';
/** Long enough for a tab that is reloading to let go. */
const LOCK_WAIT_MS = 2000;

let pool: SAHPoolUtil;
let database: Database | undefined;
let directory: FileSystemDirectoryHandle;
const statements = new LRUCache<string, PreparedStatement>({
  max: 200,
  memoMethod: (sql) => database!.prepare(sql),
  dispose: (statement) => statement.finalize(),
});

/** Holds the library for this tab until the worker ends. */
function claim(libraryId: string): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        libraryId,
        { signal: AbortSignal.timeout(LOCK_WAIT_MS) },
        () => new Promise(() => resolve()),
      )
      .catch((cause: Error) =>
        reject(
          new Fault(cause.name === 'SecurityError' ? 'storage_unavailable' : 'database_in_use'),
        ),
      );
  });
}

const api = {
  async start(libraryId: string): Promise<void> {
    await claim(libraryId);
    Object.assign(globalThis, {
      sqlite3ApiConfig: { disable: { vfs: { opfs: true, 'opfs-wl': true } } },
    });
    try {
      directory = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(libraryId, { create: true });
      // Without `preserveOnInitFailure`, a failure to open deletes the database.
      const options = { directory: `${libraryId}/pool`, preserveOnInitFailure: true };
      pool = await (await initSqlite()).installOpfsSAHPoolVfs(options);
    } catch (cause) {
      throw new Fault(/Quota/.test(String(cause)) ? 'disk_full' : 'storage_unavailable', { cause });
    }
  },
  open(): void {
    database = new pool.OpfsSAHPoolDb(FILE);
    // A write-ahead log needs this, since the browser has no shared memory to offer.
    database.exec('pragma locking_mode = exclusive');
  },
  execute(sql: string, parameters: readonly SqlValue[]): Record<string, SqlValue>[] {
    const statement = statements.memo(sql);
    const rows = [];
    try {
      if (parameters.length > 0) statement.bind(parameters);
      while (statement.step()) rows.push(statement.get({}));
      statement.reset(true);
    } catch (error) {
      statements.delete(sql);
      // This storage fails a write for one reason: the browser gives it no more room.
      throw /SQLITE_IOERR/.test(String(error)) ? new Error('database or disk is full') : error;
    }
    return rows as Record<string, SqlValue>[];
  },
  close(): void {
    statements.clear();
    database?.close();
  },
  async destroy(): Promise<void> {
    await pool.wipeFiles();
    for await (const name of directory.keys())
      if (name !== 'pool') await directory.removeEntry(name);
  },
  async setAside(): Promise<void> {
    api.close();
    for (const name of pool.getFileNames()) {
      const copy = await directory.getFileHandle(`damaged-${Date.now()}-${name.slice(1)}`, {
        create: true,
      });
      await new Blob([(await pool.exportFile(name)) as Uint8Array<ArrayBuffer>])
        .stream()
        .pipeTo(await copy.createWritable());
    }
    await pool.wipeFiles();
  },
};

export type SqliteApi = typeof api;

expose(api);
