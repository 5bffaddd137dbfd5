import { sql } from 'kysely';
import type { PictureRef } from '@/core/api/model';
import { listOf, rowsOf } from '../bulk';
import type { Db } from '../schema';
import { keysWhere } from '../screenshots/shots';
import { PRESENT } from '../states';

type KeyedPicture = PictureRef & { key: number };

/** Of the present screenshots whose files have no hash yet, newest first. */
export async function unhashedKeys(db: Db): Promise<number[]> {
  const unhashed = sql`+${PRESENT} and s.key in (select key from fingerprints where hash is null)`;
  return (await keysWhere(db, unhashed)).sort((a, b) => b - a);
}

export function picturesToHash(db: Db, keys: readonly number[]): Promise<KeyedPicture[]> {
  return rowsOf(
    db,
    sql`select key, asset_id as id, stamp from screenshots where key in ${listOf(keys)}`,
  );
}

/** The hashes come in the order of the pictures. */
export async function saveHashes(
  db: Db,
  pictures: readonly KeyedPicture[],
  hashes: readonly (string | null)[],
): Promise<void> {
  const results = pictures.flatMap(({ key, stamp }, place) =>
    hashes[place] ? [[key, stamp, hashes[place]]] : [],
  );
  // A sync may have given the row another file meanwhile.
  await sql`
    update fingerprints set hash = result.value ->> 2
    from json_each(${JSON.stringify(results)}) as result cross join screenshots as s
    where s.key = result.value ->> 0 and s.stamp = result.value ->> 1 and fingerprints.key = s.key
  `.execute(db);
}
