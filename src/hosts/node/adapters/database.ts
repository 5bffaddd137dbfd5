import { mkdirSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync, type StatementSyncInstance } from '@photostructure/sqlite';
import type { DatabaseFile, SqlConnection, SqlValue } from '@/core/api/ports';

export const DATABASE_NAME = 'library.db';

export function connectTo(path: string): SqlConnection {
  const database = new DatabaseSync(path);
  const statements = new Map<string, StatementSyncInstance>();
  return {
    async execute(sql, parameters) {
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement.all(...parameters) as Record<string, SqlValue>[];
    },
    async close() {
      if (database.isOpen) database.close();
    },
  };
}

/** The database port on a file, in a directory that it has to itself. */
export function createNodeDatabase(directory: string): DatabaseFile {
  return {
    async open() {
      mkdirSync(directory, { recursive: true });
      return connectTo(join(directory, DATABASE_NAME));
    },
    destroy: async () => rmSync(directory, { recursive: true, force: true }),
    async setAside() {
      const names = readdirSync(directory);
      for (const name of names.filter((file) => file.startsWith(DATABASE_NAME)))
        renameSync(join(directory, name), join(directory, `damaged-${names.length}-${name}`));
    },
  };
}
