import { readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';
import { DatabaseSync, type StatementSyncInstance } from '@photostructure/sqlite';
import { LRUCache } from 'lru-cache';
import type { DatabaseFile, SqlConnection, SqlValue } from '@/core/api/ports';
import { createPrivateFile } from './private-files';

export const DATABASE_NAME = 'library.db';

/** How long a statement waits for another process. An erasure's checkpoint waits out a search. */
const BUSY_MS = 10_000;
const MOST_STATEMENTS = 300;

export function connectTo(path: string, { readOnly = false } = {}): SqlConnection {
  const database = new DatabaseSync(path, { readOnly, timeout: BUSY_MS });
  const statements = new LRUCache<string, StatementSyncInstance>({
    max: MOST_STATEMENTS,
    memoMethod: (sql) => database.prepare(sql),
  });
  return {
    execute: async (sql, parameters) =>
      statements.memo(sql).all(...parameters) as Record<string, SqlValue>[],
    async close() {
      if (!database.isOpen) return;
      // The connection may linger (see `releaseClosedFiles`), and must not hold a lock meanwhile.
      if (database.isTransaction) database.exec('rollback');
      statements.clear();
      database.close();
    },
  };
}

/**
 * A closed connection keeps its files open until its last statement is finalised, and this binding
 * leaves that to the garbage collector alone. So the collector is run, before such files are deleted
 * or renamed: Windows would refuse, and elsewhere their text would stay readable through the handle.
 */
export async function releaseClosedFiles(): Promise<void> {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  // Native objects are finalised in the next turn.
  await setImmediate();
}

/** The database port on a file, in a directory that it has to itself. */
export function createNodeDatabase(directory: string, { readOnly = false } = {}): DatabaseFile {
  const path = join(directory, DATABASE_NAME);
  return {
    async open() {
      // SQLite gives its log and its shared memory the permissions of this file.
      if (!readOnly) createPrivateFile(path);
      return connectTo(path, { readOnly });
    },
    async destroy() {
      await releaseClosedFiles();
      rmSync(directory, { recursive: true, force: true });
    },
    async setAside() {
      await releaseClosedFiles();
      const names = readdirSync(directory);
      for (const name of names.filter((file) => file.startsWith(DATABASE_NAME)))
        renameSync(join(directory, name), join(directory, `damaged-${names.length}-${name}`));
    },
  };
}
