import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, type Database } from '@/core/store/database';
import type { Db } from '@/core/store/schema';
import { wallClock } from '../adapters/clock';
import { createNodeDatabase, DATABASE_NAME } from '../adapters/database';
import { tryWriterLock } from './catalog';
import { patiently } from './lock';

/** Null while the database is of an older version, and its writer has yet to upgrade it. */
async function tryToOpen(directory: string): Promise<Database | null> {
  const open = (readOnly: boolean): Promise<Database> =>
    openDatabase(createNodeDatabase(join(directory, 'index'), { readOnly }), wallClock);
  try {
    return await open(true);
  } catch (error) {
    // Opening writes nothing but an upgrade, and that is for whoever holds the writer's lock.
    if (!String(error).includes('readonly database')) throw error;
    const lock = tryWriterLock(directory);
    return lock && open(false).finally(lock.release);
  }
}

/** Reads a library's database beside its writer. Null where it has no database yet. */
export async function readLibrary<Value>(
  directory: string,
  read: (db: Db) => Promise<Value>,
): Promise<Value | null> {
  if (!existsSync(join(directory, 'index', DATABASE_NAME))) return null;
  const { db, close } = await patiently(() => tryToOpen(directory));
  return read(db).finally(close);
}
