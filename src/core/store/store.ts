import { sql } from 'kysely';
import type { Topic } from '@/core/api';
import type { Db } from './schema';

/** Tells the screens what has changed. Nothing in the core listens, so it starts no work. */
export type Announce = (topics: readonly Topic[]) => void;

type Write = <Value>(topics: readonly Topic[], work: (tx: Db) => Promise<Value>) => Promise<Value>;

/** How services reach the database. They hand `db` or `tx` to the store's functions, and never query it. */
export interface Store {
  db: Db;
  /** One transaction, then one change event. */
  write: Write;
  /** A write that deletes text: afterwards no file holds it. */
  erase: Write;
  /** Empties the write-ahead log, which still holds deleted text. */
  checkpoint(): Promise<void>;
}

export function createStore(db: Db, announce: Announce): Store {
  const write: Write = async (topics, work) => {
    const value = await db.transaction().execute(work);
    if (topics.length > 0) announce(topics);
    return value;
  };

  async function checkpoint(): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }

  return {
    db,
    write,
    async erase(topics, work) {
      const value = await write(topics, work);
      await checkpoint();
      return value;
    },
    checkpoint,
  };
}
