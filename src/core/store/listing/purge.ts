import { sql } from 'kysely';
import type { Instant } from '@/core/api/model';
import { listOf, rowsOf, type Where } from '../bulk';
import { HAS_CHOICES } from '../choices/choices';
import { takeRows } from '../choices/take-rows';
import { putUnclaimed } from '../choices/unclaimed';
import type { Db } from '../schema';
import { countShots, keysWhere } from '../screenshots/shots';
import { forgetSearchesOf } from '../search-index/recent';
import { ABSENT_SINCE, PENDING, PRESENT, VANISHED, type Absentee } from '../states';

/** Screenshots that go at the user's own command, with all that is stored of them. */
export type Forgotten = { kind: 'deleted'; ids: readonly string[] } | { kind: 'vanished' };

/** Screenshots whose pictures are gone. What the user made of them waits for their return. */
interface Gone {
  kind: 'gone';
  keys: readonly number[];
  /** One that was gone by then no longer waits for a reading. */
  overdueAt: Instant;
}

/** Screenshots in a place that is no longer read. What the user made of them waits too. */
interface Skipped {
  kind: 'skipped';
  keys: readonly number[];
}

export type PurgeTarget = Forgotten | Gone | Skipped;

/** A picture that came as this one left is still unread. It may be an edit, which only the text can show. */
const AWAITS_A_READING = sql`(${HAS_CHOICES} and ${ABSENT_SINCE} <= (
  select max(seen_at) from screenshots as s cross join fingerprints using (key)
  where ${PENDING} and ${PRESENT}))`;

const stillAbsent = (keys: readonly number[]): Where =>
  sql`s.key in ${listOf(keys)} and not ${PRESENT}`;

function conditionOf(target: PurgeTarget): Where {
  if (target.kind === 'deleted') return sql`s.id in ${listOf(target.ids)}`;
  if (target.kind === 'vanished') return VANISHED;
  if (target.kind === 'skipped') return stillAbsent(target.keys);
  return sql`${stillAbsent(target.keys)}
    and (${ABSENT_SINCE} <= ${target.overdueAt} or ${AWAITS_A_READING} is not true)`;
}

export function keysToPurge(db: Db, target: PurgeTarget): Promise<number[]> {
  return keysWhere(db, conditionOf(target));
}

/** Deletes some of `keysToPurge`, and their text. Whatever is kept of them waits until `expiresAt`. */
export async function purgeRows(
  tx: Db,
  target: PurgeTarget,
  some: readonly number[],
  expiresAt: Instant | null,
): Promise<void> {
  // A key may have gone to another screenshot meanwhile.
  const keys = await keysWhere(tx, sql`s.key in ${listOf(some)} and +(${conditionOf(target)})`);
  await forgetSearchesOf(tx, keys);
  const isShelved = target.kind === 'gone' || target.kind === 'skipped';
  const belongings = await takeRows(tx, keys, isShelved ? HAS_CHOICES : sql`false`);
  await putUnclaimed(
    tx,
    belongings.map((one) => ({ ...one, expiresAt })),
  );
}

/** Where some present screenshots are: one in each absentee's folder, and any in an absentee's very place. */
export function presentBeside(
  db: Db,
  absent: readonly Absentee[],
): Promise<{ id: string; folder: string }[]> {
  const present = sql`select asset_id as id, folder from screenshots as s where +${PRESENT}`;
  return rowsOf(
    db,
    sql`
      ${present} and asset_id in ${listOf(absent.map(({ assetId }) => assetId))}
      union all ${present} and folder in ${listOf(absent.map(({ folder }) => folder))} group by folder`,
  );
}

export function countStillAbsent(db: Db, keys: readonly number[]): Promise<number> {
  return countShots(db, stillAbsent(keys));
}

export function countPresent(db: Db): Promise<number> {
  return countShots(db, PRESENT);
}

export function countPending(db: Db): Promise<number> {
  return countShots(db, sql`${PENDING} and ${PRESENT}`);
}
