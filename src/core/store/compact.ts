import { sql } from 'kysely';
import { rowsOf } from './bulk';
import type { Db } from './schema';

/** The new file is built in memory, and about 50 MB of it take a second. */
const MOST_BYTES = { forEachErasure: 20e6, inAll: 150e6 };

/**
 * When SQLite moves rows between pages, it may leave a copy in a page's unused space, which deleting
 * the row does not reach. Only writing the file anew does, so that is done wherever it is affordable.
 */
export async function compact(db: Db, erasures: number): Promise<void> {
  const affordable = Math.min(erasures * MOST_BYTES.forEachErasure, MOST_BYTES.inAll);
  const isAffordable = sql`
    select 1 from pragma_page_count, pragma_freelist_count, pragma_page_size
    where (page_count - freelist_count) * page_size <= ${affordable}`;
  if ((await rowsOf(db, isAffordable)).length > 0) await sql`vacuum`.execute(db);
}
