import { sumBy } from 'es-toolkit/math/sumBy';
import { sql } from 'kysely';
import type { IndexStatus } from '@/core/api';
import type { IndexState } from '@/core/api/model';
import { rowsOf, type Where } from '../bulk';
import type { Db, ScreenshotRow } from '../schema';

export const STATE_COLUMNS = 's.index_state as indexState, s.failure';

export const PRESENT: Where = sql.raw('(s.absence is null)');
export const ABSENT: Where = sql.raw('(s.absence is not null)');
/** Absent under full access, and not merely out of sight. */
export const LOST: Where = sql.raw(`(s.absence is not null and s.absence in ('gone', 'vanished'))`);
export const VANISHED: Where = sql.raw(`(s.absence = 'vanished')`);

export const PENDING: Where = sql.raw(`(s.index_state = 'pending')`);
export const INDEXED: Where = sql.raw(`(s.index_state = 'indexed')`);
export const REMOVED: Where = sql.raw(`(s.index_state = 'removed')`);
/** Its last reading failed, whether or not an earlier one left it a text. */
export const FAILED: Where = sql.raw('(s.failure is not null)');
/** The picture has changed since its text was read. */
export const EDITED: Where = sql.raw(`(s.reread is 'edited')`);

/** May stand in a list. */
export const VISIBLE: Where = sql.raw(`(s.absence is null and s.index_state != 'removed')`);
/** Present and indexed. The plus signs leave SQLite free to go by key, and not by state. */
export const SEARCHABLE: Where = sql.raw(`(+s.absence is null and +s.index_state = 'indexed')`);

/** Screenshots' keys, each with the stamp that its picture had at the time. */
export type Versions = ReadonlyMap<number, string>;

/** It is among them, and its picture has not changed since. */
export function isOneOf(versions: Versions): Where {
  if (versions.size === 0) return sql`false`;
  return sql`((s.key, s.stamp) in (
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify([...versions])})))`;
}

export type StateCounts = Omit<
  IndexStatus,
  'access' | 'phase' | 'fault' | 'outdated' | 'passedOver' | 'watchLimited'
>;

export async function countStates(db: Db): Promise<StateCounts> {
  type Group = Pick<ScreenshotRow, 'index_state' | 'absence'>;
  const groups = await rowsOf<Group & { count: number; failedAgain: number }>(
    db,
    sql`
      select index_state, absence, count(*) as count,
        (select count(*) from screenshots as s where ${FAILED} and ${SEARCHABLE}) as failedAgain
      from screenshots group by 1, 2`,
  );
  const present = (state: IndexState): number =>
    groups.find((group) => group.index_state === state && !group.absence)?.count ?? 0;
  const counts = {
    indexed: present('indexed'),
    pending: present('pending'),
    failed: present('failed'),
    overLimit: present('skipped_limit'),
  };
  return {
    ...counts,
    total: sumBy(Object.values(counts), (count) => count),
    failed: counts.failed + (groups[0]?.failedAgain ?? 0),
    removed: present('removed'),
    vanished: sumBy(groups, (group) => (group.absence === 'vanished' ? group.count : 0)),
  };
}
