import { sql } from 'kysely';
import { FREE_LIMIT, type IndexStatus } from '../api';
import type { Core } from '../core';
import { sumOf } from '../lists';
import type { Asset, IndexState } from '../model';
import { listOf, rowsOf } from '../store/bulk';
import type { Db, ScreenshotRow } from '../store/schema';

export type Job = Asset & Pick<ScreenshotRow, 'key' | 'reread'>;

export const BATCH_SIZE = 20;
/** The first try, and two retries on later launches. */
const MOST_ATTEMPTS = 3;

/** The newest screenshots that wait to be read. */
export function nextBatch(db: Db): Promise<Job[]> {
  return rowsOf<Job>(
    db,
    sql`
      select key, id, name, folder, created_at as createdAt, modified_at as modifiedAt,
        width, height, reread
      from screenshots indexed by screenshots_queued
      where (index_state = 'pending' or reread is not null) and failure is null and absence is null
      order by key desc limit ${BATCH_SIZE}`,
  );
}

/** How many more may be indexed. Hidden screenshots keep their slots, since they may return. */
export async function freeSlots({ premium }: Core, db: Db): Promise<number> {
  if (premium.current().isPremium) return Infinity;
  const [row] = await rowsOf<{ used: number }>(
    db,
    sql`select count(*) as used from (
      select 1 from screenshots where index_state = 'indexed' limit ${FREE_LIMIT})`,
  );
  return FREE_LIMIT - (row?.used ?? 0);
}

async function anyIn(db: Db, state: IndexState): Promise<boolean> {
  const query = sql`select 1 from screenshots where index_state = ${state} and absence is null limit 1`;
  return (await rowsOf(db, query)).length > 0;
}

/** Skips what is pending when no slot is free, and queues the newest skipped ones when some are. */
export async function applyLimit(core: Core): Promise<void> {
  const slots = await freeSlots(core, core.db);
  if (!(await anyIn(core.db, slots === 0 ? 'pending' : 'skipped_limit'))) return;
  const change =
    slots === 0
      ? sql`update screenshots set index_state = 'skipped_limit' where index_state = 'pending'`
      : sql`update screenshots set index_state = 'pending' where key in (
          select key from screenshots where index_state = 'skipped_limit' and absence is null
          order by key desc limit ${Math.min(slots, Number.MAX_SAFE_INTEGER)})`;
  await core.write(['indexed'], (tx) => change.execute(tx));
}

/** A launch retries what has attempts left, and gives up on what took the app down each time. */
export async function requeueAtLaunch(core: Core): Promise<void> {
  await core.write(['indexed'], (tx) =>
    sql`
      update screenshots set
        failure = iif(attempts < ${MOST_ATTEMPTS}, null, coalesce(failure, 'crashed')),
        index_state = iif(index_state = 'indexed', 'indexed', iif(attempts < ${MOST_ATTEMPTS}, 'pending', 'failed'))
      where attempts > 0 and (attempts < ${MOST_ATTEMPTS}) = (failure is not null)`.execute(tx),
  );
}

/** Originals may have come down from iCloud since. */
export async function requeueInCloud(core: Core): Promise<void> {
  await sql`
    update screenshots set failure = null, index_state = 'pending'
    where index_state = 'failed' and failure = 'in_cloud'`.execute(core.db);
}

export async function requeueByHand(core: Core, ids: readonly string[]): Promise<void> {
  await core.write(['screenshots'], (tx) =>
    sql`
      update screenshots set attempts = 0, failure = null,
        reread = iif(index_state = 'indexed', coalesce(reread, 'edited'), null),
        index_state = iif(index_state = 'failed', 'pending', index_state)
      where id in ${listOf(ids)}`.execute(tx),
  );
}

export async function countStates(
  db: Db,
): Promise<Omit<IndexStatus, 'access' | 'phase' | 'fault' | 'outdated'>> {
  const groups = await rowsOf<Pick<ScreenshotRow, 'index_state' | 'absence'> & { count: number }>(
    db,
    sql`select index_state, absence, count(*) as count from screenshots group by 1, 2`,
  );
  const shown = (state: IndexState): number =>
    groups.find((group) => group.index_state === state && !group.absence)?.count ?? 0;
  const counts = {
    indexed: shown('indexed'),
    pending: shown('pending'),
    failed: shown('failed'),
    overLimit: shown('skipped_limit'),
  };
  return {
    ...counts,
    total: sumOf(Object.values(counts), (count) => count),
    vanished: sumOf(groups, (group) => (group.absence === 'vanished' ? group.count : 0)),
  };
}
