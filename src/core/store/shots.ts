import { sql, type RawBuilder } from 'kysely';
import type { Filter, Shot, Slice, SliceRequest } from '../api';
import { parseMoney } from '../details/money';
import { Fault } from '../faults';
import { listOf, rowsOf } from './bulk';
import type { Db, Flag } from './schema';

/** A condition on the `screenshots` table under the name `s`. */
export type Where = RawBuilder<unknown>;

export type ShotRow = Omit<Shot, 'picture' | 'sensitive' | 'hasReminder' | 'total'> & {
  key: number;
  stamp: string;
  sensitive: Flag;
  hasReminder: Flag;
  total: string | null;
};

export const CATEGORY = sql.raw('coalesce(s.manual_category, s.auto_category)');
export const TOTAL = sql.raw('coalesce(s.manual_total, s.total)');
export const VISIBLE: Where = sql.raw(`s.absence is null and s.index_state != 'removed'`);

/** The user has put work of their own into it. */
export const CARED_FOR: Where = sql`(
  s.note != '' or s.manual_total is not null
  or exists (select 1 from reminders where reminders.key = s.key)
  or exists (select 1 from collection_items where collection_items.key = s.key))`;

export const SHOT_COLUMNS = sql.raw(`
  s.key, s.id, s.name, s.created_at as createdAt, cast(s.modified_at as text) as stamp, s.width, s.height,
  s.index_state as indexState, s.failure, s.review_state as reviewState, s.title, s.sensitive,
  coalesce(s.manual_category, s.auto_category) as category,
  coalesce(s.manual_total, s.total) as total,
  exists (select 1 from reminders where reminders.key = s.key) as hasReminder`);

/** A key is the second of capture, or the next free number. Milliseconds would make the index a third larger. */
export const firstKeyAt = (time: number): number => Math.floor(time / 1000);
const MOST_IN_A_ROW = 1e6;

export function toShot(row: ShotRow): Shot {
  return {
    id: row.id,
    picture: { id: row.id, stamp: row.stamp },
    name: row.name,
    createdAt: row.createdAt,
    width: row.width,
    height: row.height,
    indexState: row.indexState,
    failure: row.failure,
    category: row.category,
    reviewState: row.reviewState,
    title: row.title,
    sensitive: row.sensitive === 1,
    hasReminder: row.hasReminder === 1,
    total: row.total === null ? null : parseMoney(row.total),
  };
}

function costs({ min = 0, max = Number.MAX_VALUE, currency }: Filter['amount'] & object): Where {
  const fits = (price: RawBuilder<unknown>): Where =>
    sql`cast(${price} as real) between ${min} and ${max} and instr(${price}, ${currency ?? ' '})`;
  return sql`iif(${TOTAL} is not null, ${fits(TOTAL)}, exists (
    select 1 from details where details.key = s.key and kind = 'price' and ${fits(sql`normalized`)}
  ))`;
}

/** `key` names the key in the outer table of a join, so that most rows are never looked up. */
export function matching(filter: Filter, key = 's.key'): Where {
  const { category, period, hasReminder, amount } = filter;
  const column = sql.raw(key);
  const conditions = [
    period &&
      sql`${column} >= cast(${firstKeyAt(period.from)} as integer) and ${column} < cast(${firstKeyAt(period.to) + MOST_IN_A_ROW} as integer)
        and s.created_at >= ${period.from} and s.created_at < ${period.to}`,
    hasReminder && sql`+${column} in (select key from reminders)`,
    category &&
      sql`${CATEGORY} = ${category} and (s.index_state = 'indexed' or s.manual_category is not null)`,
    amount && costs(amount),
  ].filter(Boolean);
  return conditions.length > 0 ? sql.join(conditions, sql` and `) : sql`true`;
}

/** Newest first. */
export async function listShots(
  db: Db,
  where: Where,
  { cursor, limit }: SliceRequest,
): Promise<Slice<Shot>> {
  const rows = await rowsOf<ShotRow>(
    db,
    sql`
      select ${SHOT_COLUMNS} from screenshots as s
      where s.key < ${Number(cursor ?? Number.MAX_SAFE_INTEGER)} and ${where}
      order by s.key desc limit ${limit + 1}`,
  );
  const next = rows.length > limit ? String(rows[limit - 1]?.key) : null;
  return { items: rows.slice(0, limit).map(toShot), next };
}

export async function countShots(db: Db, where: Where): Promise<number> {
  const [row] = await rowsOf<{ count: number }>(
    db,
    sql`select count(*) as count from screenshots as s where ${where}`,
  );
  return row?.count ?? 0;
}

export async function shotsByKey(db: Db, keys: readonly number[]): Promise<Map<number, Shot>> {
  const rows = await rowsOf<ShotRow>(
    db,
    sql`select ${SHOT_COLUMNS} from screenshots as s where s.key in ${listOf(keys)}`,
  );
  return new Map(rows.map((row) => [row.key, toShot(row)]));
}

/** Of those that have a row and are not removed. */
export async function keysOf(db: Db, ids: readonly string[]): Promise<number[]> {
  const rows = await db
    .selectFrom('screenshots')
    .select('key')
    .where('id', 'in', listOf(ids))
    .where('index_state', '!=', 'removed')
    .execute();
  return rows.map((row) => row.key);
}

export async function keyOf(db: Db, id: string): Promise<number> {
  const [key] = await keysOf(db, [id]);
  if (key === undefined) throw new Fault('not_found');
  return key;
}

/** The rows whose screenshot is still there, as an undo must check. */
export async function stillAttached<Row extends { key: number }>(
  db: Db,
  rows: readonly Row[],
): Promise<Row[]> {
  const present = await db
    .selectFrom('screenshots')
    .select('key')
    .where('key', 'in', listOf(rows.map((row) => row.key)))
    .where('index_state', '!=', 'removed')
    .execute();
  const keys = new Set(present.map((row) => row.key));
  return rows.filter((row) => keys.has(row.key));
}
