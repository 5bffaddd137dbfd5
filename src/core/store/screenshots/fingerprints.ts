import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import { Fault } from '@/core/api/faults';
import type { Fingerprint, Instant, Look, NamedPicture } from '@/core/api/model';
import type { Breathe } from '@/core/rules/breathe';
import { listOf, rowsOf, type Where } from '../bulk';
import type { Db, Flag } from '../schema';
import { PRESENT, REMOVED } from '../states';
import { keysWhere } from './shots';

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

export function knownPicturesById(db: Db, ids: readonly string[]): Promise<KnownPicture[]> {
  return knownPictures(db, sql`s.id in ${listOf(ids)}`);
}

/** Loads any number, and lets the screen draw in between. */
export async function manyKnownPictures(
  db: Db,
  keys: readonly number[],
  breathe: Breathe,
): Promise<KnownPicture[]> {
  const pictures: KnownPicture[] = [];
  for (const step of chunk(keys, LOADED_A_STEP)) {
    if (pictures.length > 0) await breathe();
    pictures.push(...(await knownPictures(db, sql`s.key in ${listOf(step)}`)));
  }
  return pictures;
}

export async function allKnownPictures(db: Db, breathe: Breathe): Promise<KnownPicture[]> {
  return manyKnownPictures(db, await keysWhere(db, sql`true`), breathe);
}

/** An absent screenshot's last place may hold another picture by now, so all must be present. */
export async function picturesOf(db: Db, ids: readonly string[]): Promise<NamedPicture[]> {
  const pictures = await rowsOf<NamedPicture>(
    db,
    sql`select asset_id as id, stamp, name from screenshots as s where s.id in ${listOf(ids)} and +${PRESENT}`,
  );
  if (pictures.length < ids.length) throw new Fault('not_found');
  return pictures;
}

export async function saveLook(tx: Db, key: number, { digest, sketch }: Look): Promise<void> {
  await sql`
    update fingerprints set digest = ${digest}, sketch = ${sketch} where key = ${key}`.execute(tx);
}
