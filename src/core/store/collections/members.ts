import { sql } from 'kysely';
import type { Instant } from '@/core/api/model';
import { insertRows, listOf, rowsOf, type Where } from '../bulk';
import { dateChoice } from '../choices/choices';
import type { Db } from '../schema';
import { keysOf } from '../screenshots/shots';
import { REMOVED } from '../states';

export const isMemberOf = (id: string): Where =>
  sql`s.key in (select key from collection_items where collection_id = ${id})`;

async function screenshotsWhere(db: Db, where: Where): Promise<{ keys: number[]; ids: string[] }> {
  const rows = await rowsOf<{ key: number; id: string }>(
    db,
    sql`select s.key, s.id from screenshots as s where ${where}`,
  );
  return { keys: rows.map(({ key }) => key), ids: rows.map(({ id }) => id) };
}

export async function membersOf(db: Db, id: string): Promise<string[]> {
  return (await screenshotsWhere(db, isMemberOf(id))).ids;
}

/** The ids of the collections that a screenshot was put in. */
export async function collectionsHolding(db: Db, screenshotId: string): Promise<string[]> {
  const keys = listOf(await keysOf(db, [screenshotId]));
  const items = await db
    .selectFrom('collection_items')
    .selectAll()
    .where('key', 'in', keys)
    .execute();
  return items.map((item) => item.collection_id);
}

/** Answers with the screenshots that were not in it yet. */
export async function putIn(
  tx: Db,
  id: string,
  screenshotIds: readonly string[],
  now: Instant,
): Promise<string[]> {
  const { keys, ids } = await screenshotsWhere(
    tx,
    sql`s.id in ${listOf(screenshotIds)} and not ${REMOVED} and not ${isMemberOf(id)}
      and exists (select 1 from collections where id = ${id} and search is null)`,
  );
  await insertRows(
    tx,
    'collection_items',
    keys.map((key) => ({ collection_id: id, key })),
  );
  await dateChoice(tx, keys, `collection:${id}`, now);
  return ids;
}

/** Answers with the screenshots that were in it. */
export async function takeOut(
  tx: Db,
  id: string,
  screenshotIds: readonly string[],
  now: Instant,
): Promise<string[]> {
  const { keys, ids } = await screenshotsWhere(
    tx,
    sql`s.id in ${listOf(screenshotIds)} and ${isMemberOf(id)}`,
  );
  await tx
    .deleteFrom('collection_items')
    .where('collection_id', '=', id)
    .where('key', 'in', listOf(keys))
    .execute();
  await dateChoice(tx, keys, `collection:${id}`, now);
  return ids;
}
