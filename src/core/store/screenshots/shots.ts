import { sql, type RawBuilder } from 'kysely';
import type { Filter, Shot, Slice, SliceRequest } from '@/core/api';
import { Fault } from '@/core/api/faults';
import { parseMoney } from '@/core/rules/details/money';
import { listOf, rowsOf, type Where } from '../bulk';
import { firstKeyAt } from '../keys';
import type { Db, Flag } from '../schema';
import { INDEXED, REMOVED, STATE_COLUMNS, VISIBLE } from '../states';

export type ShotRow = Omit<Shot, 'picture' | 'sensitive' | 'hasReminder' | 'total'> & {
  key: number;
  assetId: string;
  stamp: string;
  sensitive: Flag;
  hasReminder: Flag;
  total: string | null;
};

export const CATEGORY = sql.raw('coalesce(s.manual_category, s.auto_category)');
export const TOTAL = sql.raw('coalesce(s.manual_total, s.total)');

/** The user has put work of their own into it. */
export const CARED_FOR: Where = sql`(
  s.note != '' or s.manual_total is not null
  or exists (select 1 from reminders where reminders.key = s.key)
  or exists (select 1 from collection_items where collection_items.key = s.key))`;

export const SHOT_COLUMNS = sql.raw(`
  s.key, s.id, s.asset_id as assetId, s.stamp, s.name, s.created_at as createdAt, s.width, s.height,
  ${STATE_COLUMNS}, s.review_state as reviewState, s.title, s.sensitive,
  coalesce(s.manual_category, s.auto_category) as category,
  coalesce(s.manual_total, s.total) as total,
  exists (select 1 from reminders where reminders.key = s.key) as hasReminder`);

const MOST_IN_A_ROW = 1e6;

export function toShot(row: ShotRow): Shot {
  return {
    id: row.id,
    picture: { id: row.assetId, stamp: row.stamp },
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
    category && sql`${CATEGORY} = ${category} and (${INDEXED} or s.manual_category is not null)`,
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

/** Whatever their states. */
export function countAllShots(db: Db): Promise<number> {
  return countShots(db, sql`true`);
}

export async function shotsByKey(db: Db, keys: readonly number[]): Promise<Map<number, Shot>> {
  const rows = await rowsOf<ShotRow>(
    db,
    sql`select ${SHOT_COLUMNS} from screenshots as s where s.key in ${listOf(keys)}`,
  );
  return new Map(rows.map((row) => [row.key, toShot(row)]));
}

export async function keysWhere(db: Db, where: Where): Promise<number[]> {
  const [packed] = await rowsOf<{ keys: string }>(
    db,
    sql`select json_group_array(s.key) as keys from screenshots as s where ${where}`,
  );
  return JSON.parse(packed?.keys ?? '[]');
}

/** Of those that have a row and are not removed. */
export function keysOf(db: Db, ids: readonly string[]): Promise<number[]> {
  return keysWhere(db, sql`s.id in ${listOf(ids)} and not ${REMOVED}`);
}

export async function keyOf(db: Db, id: string): Promise<number> {
  const [key] = await keysOf(db, [id]);
  if (key === undefined) throw new Fault('not_found');
  return key;
}

/** Those of these ids whose screenshots may stand in a list. */
export async function idsOnShow(db: Db, ids: readonly string[]): Promise<Set<string>> {
  const rows = await rowsOf<{ id: string }>(
    db,
    sql`select id from screenshots as s where s.id in ${listOf(ids)} and ${VISIBLE}`,
  );
  return new Set(rows.map(({ id }) => id));
}
