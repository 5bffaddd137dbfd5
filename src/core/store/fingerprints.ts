import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import type { Fingerprint, Instant, Look } from '@/core/api/model';
import { listOf, rowsOf, type Where } from './bulk';
import type { Db, Flag } from './schema';
import { PRESENT, REMOVED } from './states';

/** A screenshot of this library. */
export interface KnownPicture extends Fingerprint {
  key: number;
  id: string;
  stamp: string;
  seenAt: Instant;
  present: Flag;
  removed: Flag;
}

const LOADED_A_STEP = 2_000;

/** The names are the same in `unclaimed`. */
export const FINGERPRINT_COLUMNS = sql.raw(`
  asset_id as assetId, name, created_at as createdAt, modified_at as modifiedAt, width, height,
  hash, origin, digest, sketch`);

/** The condition may also name the `fingerprints` table, as `f`. */
export function knownPictures(db: Db, where: Where): Promise<KnownPicture[]> {
  return rowsOf<KnownPicture>(
    db,
    sql`
      select s.key, s.id, s.stamp, f.seen_at as seenAt, ${PRESENT} as present, ${REMOVED} as removed,
        ${FINGERPRINT_COLUMNS}
      from screenshots as s cross join fingerprints as f using (key) where ${where}`,
  );
}

/** Loads any number, and lets the screen draw in between. */
export async function manyKnownPictures(
  { db, breathe }: { db: Db; breathe(): Promise<void> },
  keys: readonly number[],
): Promise<KnownPicture[]> {
  const pictures: KnownPicture[] = [];
  for (const step of chunk(keys, LOADED_A_STEP)) {
    if (pictures.length > 0) await breathe();
    pictures.push(...(await knownPictures(db, sql`s.key in ${listOf(step)}`)));
  }
  return pictures;
}

export async function saveLook(tx: Db, key: number, { digest, sketch }: Look): Promise<void> {
  await sql`
    update fingerprints set digest = ${digest}, sketch = ${sketch} where key = ${key}`.execute(tx);
}
