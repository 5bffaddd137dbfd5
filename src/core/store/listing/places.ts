import { sql } from 'kysely';
import type { Asset, Fingerprint } from '@/core/api/model';
import { stampOf } from '@/core/rules/identity/fingerprint';
import { isEdited, type Listed } from '@/core/rules/listing/listed';
import { listOf, rowsOf, updateRows, type Where } from '../bulk';
import type { Db, ScreenshotRow } from '../schema';
import type { KnownPicture } from '../screenshots/fingerprints';
import { keysWhere } from '../screenshots/shots';
import { ABSENT, forgetFailures, markEdited, markPresent, PRESENT } from '../states';

/** Where a screenshot's picture was at the last listing. */
export type LastPlace = [key: number, assetId: string, stamp: string];

/** A screenshot, and its picture as it is listed now. */
type Relisted = [KnownPicture, Listed];

/** The columns that say where a picture is. */
export function placeColumnsOf(asset: Asset): Partial<ScreenshotRow> {
  const { id, name, folder, modifiedAt } = asset;
  return { asset_id: id, stamp: stampOf(asset), name, folder, modified_at: modifiedAt };
}

/** Of the present screenshots after this key, in the order of their keys. */
export async function lastPlaces(db: Db, afterKey: number, limit: number): Promise<LastPlace[]> {
  const [packed] = await rowsOf<{ rows: string }>(
    db,
    sql`
      select json_group_array(json_array(key, asset_id, stamp)) as rows from (
        select * from screenshots as s where key > ${afterKey} and ${PRESENT}
        order by key limit ${limit}
      )`,
  );
  return JSON.parse(packed?.rows ?? '[]');
}

/** Of the present screenshots at these places and beneath them. */
export async function lastPlacesAt(db: Db, places: readonly string[]): Promise<LastPlace[]> {
  // "0" is the character after "/", so all that lies beneath "trips" sorts between "trips/" and "trips0".
  const [packed] = await rowsOf<{ rows: string }>(
    db,
    sql`
      select json_group_array(json_array(key, asset_id, stamp)) as rows
      from (
        select distinct s.key, asset_id, stamp
        from json_each(${JSON.stringify(places)}) as place cross join screenshots as s
        where +${PRESENT} and (
          asset_id = place.value or (asset_id > place.value || '/' and asset_id < place.value || '0'))
      )`,
  );
  return JSON.parse(packed?.rows ?? '[]');
}

/** The absent screenshots that share with one of these pictures any of the marks by which listings are matched. */
export async function absentKeysLike(db: Db, listed: readonly Listed[]): Promise<number[]> {
  const any = (mark: keyof Fingerprint): Where =>
    listOf(listed.flatMap((picture) => picture[mark] ?? []));
  const absentBy = (index: string): Where =>
    sql`select key from screenshots as s indexed by ${sql.id(index)} where ${ABSENT}`;
  const rows = await rowsOf<{ key: number }>(
    db,
    sql`
      ${absentBy('screenshots_by_place')} and asset_id in ${any('assetId')}
      union ${absentBy('screenshots_absent_by_name')} and name in ${any('name')}
      union ${absentBy('screenshots_absent_by_change')} and modified_at in ${any('modifiedAt')}
      union select key from fingerprints cross join screenshots as s using (key)
      where (hash in ${any('hash')} or origin in ${any('origin')}) and +${ABSENT}`,
  );
  return rows.map(({ key }) => key);
}

export function absentKeys(db: Db): Promise<number[]> {
  return keysWhere(db, ABSENT);
}

/** Brings rows up to date with their pictures, which may have moved, returned or been edited. */
export async function followPictures(tx: Db, pairs: readonly Relisted[]): Promise<void> {
  const keysOf = (some: readonly Relisted[]): number[] => some.map(([{ key }]) => key);
  await updateRows(
    tx,
    'screenshots',
    pairs.map(([row, { asset }]) => ({
      key: row.key,
      ...placeColumnsOf(asset),
      width: asset.width || row.width,
      height: asset.height || row.height,
    })),
  );
  await updateRows(
    tx,
    'fingerprints',
    pairs.map(([row, found]) => ({
      key: row.key,
      origin: found.origin,
      hash: found.hash ?? (isEdited(row, found) ? null : row.hash),
    })),
  );
  await markPresent(tx, keysOf(pairs));
  await forgetFailures(tx, keysOf(pairs));
  await markEdited(tx, keysOf(pairs.filter(([row, found]) => isEdited(row, found))));
}
