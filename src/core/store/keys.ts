import { sql } from 'kysely';
import type { Instant } from '@/core/api/model';
import { secondOf } from '@/core/rules/calendar';
import { listOf, rowsOf } from './bulk';
import type { Db } from './schema';

/** A key is the second of capture, or the next free number. Milliseconds would make the index a third larger. */
export const firstKeyAt = (time: Instant): number => secondOf(time);

function deal(wishes: readonly number[], taken: ReadonlySet<number>): number[] {
  let key = -Infinity;
  return wishes.map((wish) => {
    key = Math.max(wish, key + 1);
    while (taken.has(key)) key++;
    return key;
  });
}

/** Up to this many wishes are looked up one by one, which spares loading the keys of a whole library. */
const FEW = 16;
const LEAP = 256;

/** Files that were copied together fill a long run of keys, which this crosses in leaps. */
async function firstFreeKey(db: Db, from: number): Promise<number> {
  const [found] = await rowsOf<{ key: number }>(
    db,
    sql`
      with recursive tried (at) as (
        select cast(${from} as integer)
        union all
        select at + iif(
          (select count(*) from screenshots where key >= at and key < at + ${sql.lit(LEAP)}) = ${sql.lit(LEAP)},
          ${sql.lit(LEAP)}, 1)
        from tried where exists (select 1 from screenshots where key = at)
      ) select max(at) as key from tried`,
  );
  return found?.key ?? from;
}

/** Gives each wish the first free key from it on. The wishes come in ascending order. */
export async function freeKeys(db: Db, wishes: readonly number[]): Promise<number[]> {
  if (wishes.length <= FEW) {
    const keys: number[] = [];
    for (const wish of wishes)
      keys.push(await firstFreeKey(db, Math.max(wish, (keys.at(-1) ?? -Infinity) + 1)));
    return keys;
  }
  const hoped = deal(wishes, new Set());
  // Mostly all of them are free, and then no key is loaded.
  const [packed] = await rowsOf<{ keys: string }>(
    db,
    sql`
      select iif(
        exists (select 1 from screenshots where key in ${listOf(hoped)}),
        (select json_group_array(key) from screenshots where key >= ${hoped[0] ?? 0}),
        '[]') as keys`,
  );
  return deal(wishes, new Set(JSON.parse(packed?.keys ?? '[]')));
}
