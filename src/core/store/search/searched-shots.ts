import { sql } from 'kysely';
import type { Shot } from '@/core/api';
import type { Searched } from '@/core/rules/search/snippet';
import { listOf, type Where } from '../bulk';
import type { Db } from '../schema';
import { SHOT_COLUMNS, toShot, type ShotRow } from '../screenshots/shots';

/** A screenshot with all that its snippet and highlights are made from. */
interface SearchedShot extends Searched {
  shot: Shot;
}

type Row = ShotRow & Omit<Searched, 'secrets'> & { secrets: string };

function toSearchedShot(row: Row): SearchedShot {
  const { text, note, words } = row;
  return { shot: toShot(row), text, note, words, secrets: JSON.parse(row.secrets) };
}

async function load(db: Db, where: Where): Promise<Map<number, SearchedShot>> {
  const { rows } = await sql<Row>`
    select ${SHOT_COLUMNS}, s.note, w.words,
      coalesce(p.text, '') as text, coalesce(p.secrets, '[]') as secrets
    from screenshots as s cross join search_words as w using (key) left join pages as p using (key)
    where ${where}`.execute(db);
  return new Map(rows.map((row) => [row.key, toSearchedShot(row)]));
}

export function searchedShotsByKey(
  db: Db,
  keys: readonly number[],
): Promise<Map<number, SearchedShot>> {
  return load(db, sql`s.key in ${listOf(keys)}`);
}

/** Undefined where it has neither text nor note. */
export async function searchedShot(db: Db, id: string): Promise<SearchedShot | undefined> {
  const [found] = (await load(db, sql`s.id = ${id}`)).values();
  return found;
}
