import { sql } from 'kysely';
import type { FailureCode } from '@/core/api/faults';
import type { Asset, IndexState, Instant } from '@/core/api/model';
import { listOf, rowsOf, type Where } from '../bulk';
import type { Db, Flag } from '../schema';
import { EDITED, INDEXED, isOneOf, PRESENT, REMOVED, type Versions } from './conditions';

/** A picture that waits to be read. `id` is the library's. */
export interface Job extends Asset {
  key: number;
  stamp: string;
  /** It is indexed already, and so needs no free slot. */
  again: Flag;
  /** An earlier attempt came to nothing. */
  suspect: Flag;
}

/** The first try, and two retries on later launches. */
const MOST_ATTEMPTS = 3;

export const QUEUED: Where = sql.raw(
  `(s.index_state = 'pending' or s.reread is not null) and s.failure is null and s.absence is null`,
);
const TRY_AGAIN = sql.raw(
  `failure = null, index_state = iif(index_state = 'failed', 'pending', index_state)`,
);
const TRY_AFRESH = sql`attempts = 0, ${TRY_AGAIN}`;

const among = (keys: readonly number[]): Where => sql`s.key in ${listOf(keys)}`;

/** The picture may have been moved, edited or removed while it was read. */
const stillAsRead = ({ key, id, stamp }: Job): Where =>
  sql`s.key = ${key} and s.asset_id = ${id} and s.stamp = ${stamp} and not ${REMOVED}`;

/** Answers with the keys of the screenshots that changed. */
async function change(db: Db, assignments: Where, where: Where): Promise<number[]> {
  const query = sql<{ key: number }>`
    update screenshots as s set ${assignments} where ${where} returning key`;
  return (await rowsOf(db, query)).map((row) => row.key);
}

/** The newest screenshots that wait to be read, of all or `only` of these keys. */
export function nextJobs(
  db: Db,
  limit: number,
  { only, except }: { only?: readonly number[]; except: Versions },
): Promise<Job[]> {
  return rowsOf<Job>(
    db,
    sql`
      select key, asset_id as id, stamp, name, folder, created_at as createdAt,
        modified_at as modifiedAt, width, height, ${INDEXED} as again, attempts > 0 as suspect
      from screenshots as s indexed by screenshots_queued
      where ${QUEUED} and ${only ? among(only) : sql`true`} and not ${isOneOf(except)}
      order by key desc limit ${limit}`,
  );
}

/** Counted first, so that a picture that takes the app down cannot do so for ever. */
export async function beginAttempt(db: Db, job: Job): Promise<boolean> {
  const where = sql`${stillAsRead(job)} and ${QUEUED}`;
  return (await change(db, sql`attempts = attempts + 1`, where)).length > 0;
}

/** For an attempt that ended through no fault of the picture. */
export async function refundAttempt(db: Db, { key }: Job): Promise<void> {
  await change(db, sql`attempts = max(0, attempts - 1)`, sql`s.key = ${key}`);
}

const becomeIndexed = (now: Instant | null): Where =>
  sql`index_state = 'indexed', indexed_at = ${now}, reread = null, attempts = 0, failure = null`;

/** False where the reading is no longer wanted. */
export async function markRead(
  tx: Db,
  job: Job,
  { now, hasSlot }: { now: Instant; hasSlot: boolean },
): Promise<boolean> {
  const where = sql`${stillAsRead(job)} and (${INDEXED} or ${Number(hasSlot)})`;
  return (await change(tx, becomeIndexed(now), where)).length > 0;
}

/** For screenshots whose text comes from elsewhere. Answers with those that had none, and may have one. */
export function markTextGiven(tx: Db, keys: readonly number[]): Promise<number[]> {
  return change(tx, becomeIndexed(null), sql`${among(keys)} and not ${INDEXED} and not ${REMOVED}`);
}

/** True where the stored text is that of an older version, and has to go. */
export async function markFailed(tx: Db, job: Job, code: FailureCode): Promise<boolean> {
  // Waiting for iCloud costs no attempt. An indexed screenshot keeps one, so that each launch retries it.
  const attempts = code === 'in_cloud' ? sql`iif(${INDEXED}, 1, attempts - 1)` : sql`attempts`;
  await change(
    tx,
    sql`failure = ${code}, attempts = ${attempts}, index_state = iif(${INDEXED}, 'indexed', 'failed')`,
    stillAsRead(job),
  );
  if (code === 'in_cloud') return false;
  const outdated = sql`${stillAsRead(job)} and ${EDITED}`;
  return (await change(tx, sql`index_state = 'failed', reread = null`, outdated)).length > 0;
}

export async function markEdited(tx: Db, keys: readonly number[]): Promise<void> {
  await change(tx, sql`reread = 'edited'`, sql`${among(keys)} and +${INDEXED}`);
}

/** A picture that has moved, changed or returned may no longer be what failed. */
export async function forgetFailures(tx: Db, keys: readonly number[]): Promise<void> {
  await change(tx, TRY_AFRESH, sql`${among(keys)} and +(attempts > 0 or failure is not null)`);
}

export function requeueByHand(tx: Db, keys: readonly number[]): Promise<number[]> {
  const reread = sql`reread = iif(${INDEXED}, coalesce(reread, 'asked'), null)`;
  return change(tx, sql`${TRY_AFRESH}, ${reread}`, among(keys));
}

/** Retries what has attempts left, and gives up on what took the app down each time. */
export async function requeueAtLaunch(tx: Db, lastRun: 'left' | 'crashed'): Promise<void> {
  const cutShort = sql`attempts > 0 and failure is null`;
  if (lastRun === 'left') await change(tx, sql`attempts = attempts - 1`, cutShort);
  await change(
    tx,
    sql`failure = 'crashed', index_state = iif(${INDEXED}, 'indexed', 'failed')`,
    sql`${cutShort} and attempts >= ${MOST_ATTEMPTS}`,
  );
  await change(
    tx,
    TRY_AGAIN,
    sql`attempts > 0 and attempts < ${MOST_ATTEMPTS} and failure is not null`,
  );
}

/** Originals may have come down from iCloud since. */
export async function requeueInCloud(db: Db): Promise<void> {
  await change(db, TRY_AGAIN, sql`index_state = 'failed' and failure = 'in_cloud'`);
}

/** Counts no further than `most`. Hidden screenshots keep their slots, since they may return. */
export async function countUsedSlots(db: Db, most: number): Promise<number> {
  const [row] = await rowsOf<{ used: number }>(
    db,
    sql`select count(*) as used from (select 1 from screenshots as s where ${INDEXED} limit ${most})`,
  );
  return row?.used ?? 0;
}

/** Skips what is pending when no slot is free, and queues the newest skipped ones when some are. */
export async function fitToSlots(db: Db, slots: number): Promise<boolean> {
  const from: IndexState = slots === 0 ? 'pending' : 'skipped_limit';
  const waiting = sql`select key from screenshots as s where index_state = ${from} and ${PRESENT}`;
  if ((await rowsOf(db, sql`${waiting} limit 1`)).length === 0) return false;
  const most = slots === 0 || slots === Infinity ? -1 : slots;
  await sql`
    update screenshots set index_state = ${slots === 0 ? 'skipped_limit' : 'pending'}
    where key in (${waiting} order by key desc limit ${most})`.execute(db);
  return true;
}

/** Answers with those that were not removed yet. */
export function markRemoved(tx: Db, keys: readonly number[]): Promise<number[]> {
  return change(
    tx,
    sql`index_state = 'removed', indexed_at = null, reread = null, attempts = 0, failure = null`,
    sql`${among(keys)} and not ${REMOVED}`,
  );
}

export async function markBroughtBack(tx: Db, keys: readonly number[]): Promise<void> {
  await change(tx, sql`index_state = 'pending'`, sql`${among(keys)} and +${REMOVED}`);
}
