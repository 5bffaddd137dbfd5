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

/** Gives each wish the first free key from it on. The wishes come in ascending order. */
export async function freeKeys(db: Db, wishes: readonly number[]): Promise<number[]> {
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
