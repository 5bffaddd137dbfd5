import { sql } from 'kysely';
import { rowsOf } from '../bulk';
import type { Db } from '../schema';
import { NotKept } from './not-kept';

/** An ordinary commit can be lost in a power cut. After this, every commit so far is safe from one. */
export async function flushToDisk(db: Db): Promise<void> {
  // Without this, macOS leaves what is synced in the drive's cache.
  await sql`pragma checkpoint_fullfsync = on`.execute(db);
  const [frames] = await rowsOf<{ log: number; checkpointed: number }>(
    db,
    sql`pragma wal_checkpoint(full)`,
  ).finally(() => sql`pragma checkpoint_fullfsync = off`.execute(db));
  if (!frames || frames.checkpointed !== frames.log) throw new NotKept();
}
