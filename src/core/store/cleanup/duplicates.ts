import { sql } from 'kysely';
import type { Duplicate } from '@/core/rules/cleanup/best-copy';
import {
  comparedPictureOf,
  type ComparedPicture,
  type ComparedSource,
} from '@/core/rules/cleanup/likeness';
import { profileOf, type Profile, type ProfileSource } from '@/core/rules/cleanup/profile';
import { NOTE_MARK } from '@/core/rules/search/searched-words';
import { listOf, rowsOf } from '../bulk';
import type { Db, Flag } from '../schema';
import { onShelf } from '../screenshots/shelves';
import { CARED_FOR, countShots, SHOT_COLUMNS, toShot, type ShotRow } from '../screenshots/shots';
import { SEARCHABLE } from '../states';

/** Duplicates are looked for among those that are read, and not archived. */
const COMPARABLE = sql`${onShelf('library')} and ${SEARCHABLE}`;
const PICTURES = sql`screenshots as s cross join pages as p using (key) left join fingerprints as f using (key)`;
const PICTURE_COLUMNS = sql`s.key, s.name, s.width, s.height, f.hash as fileHash`;

export function countComparable(db: Db): Promise<number> {
  return countShots(db, COMPARABLE);
}

/** Newest first. */
export async function loadProfiles(
  db: Db,
  limit: number,
  beforeKey = Number.MAX_SAFE_INTEGER,
): Promise<Profile[]> {
  const rows = await rowsOf<ProfileSource>(
    db,
    sql`
      select ${PICTURE_COLUMNS}, p.visual_hash as visualHash,
        coalesce(substr(w.words, 1, instr(w.words, ${NOTE_MARK})), '') as foldedWords
      from ${PICTURES} left join search_words as w using (key)
      where ${COMPARABLE} and s.key < ${beforeKey} order by s.key desc limit ${limit}`,
  );
  return rows.map(profileOf);
}

export async function loadCompared(
  db: Db,
  keys: readonly number[],
): Promise<Map<number, ComparedPicture>> {
  const rows = await rowsOf<ComparedSource>(
    db,
    sql`
      select ${PICTURE_COLUMNS}, s.asset_id as id, s.stamp, p.text, p.lines, p.codes
      from ${PICTURES} where s.key in ${listOf(keys)}`,
  );
  return new Map(rows.map((row) => [row.key, comparedPictureOf(row)]));
}

/** Leaves out what was archived or removed while the search ran. */
export async function loadDuplicates(db: Db, keys: readonly number[]): Promise<Duplicate[]> {
  const rows = await rowsOf<ShotRow & { caredFor: Flag }>(
    db,
    sql`
      select ${SHOT_COLUMNS}, ${CARED_FOR} as caredFor from screenshots as s
      where s.key in ${listOf(keys)} and ${COMPARABLE}`,
  );
  return rows.map((row) => ({ key: row.key, shot: toShot(row), caredFor: row.caredFor === 1 }));
}
