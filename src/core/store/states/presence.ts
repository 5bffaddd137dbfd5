import { sql } from 'kysely';
import type { Instant } from '@/core/api/model';
import { listOf, rowsOf, type Where } from '../bulk';
import type { Db, ScreenshotRow } from '../schema';
import { LOST } from './conditions';

export type Absence = NonNullable<ScreenshotRow['absence']>;

export interface Absentee {
  key: number;
  assetId: string;
  folder: string;
  verdict: Absence;
  since: Instant;
}

export async function markAbsent(
  tx: Db,
  keys: readonly number[],
  verdict: Absence,
  now: Instant,
): Promise<void> {
  await sql`
    update screenshots set absence = ${verdict}, absent_at = ${now}
    where key in ${listOf(keys)}`.execute(tx);
}

export async function markPresent(tx: Db, keys: readonly number[]): Promise<void> {
  await sql`
    update screenshots set absence = null, absent_at = null
    where key in ${listOf(keys)} and +absence is not null`.execute(tx);
}

/** The absent screenshots that do not wait for the user. */
export function undecidedAbsentees(db: Db): Promise<Absentee[]> {
  return rowsOf<Absentee>(
    db,
    sql`
      select key, asset_id as assetId, folder, absence as verdict, absent_at as since
      from screenshots where absence is not null and absence in ('unlisted', 'gone')`,
  );
}

/** The time of an absent screenshot's verdict. */
export const ABSENT_SINCE = sql.raw('s.absent_at');

export function lostBetween(from: Instant, to: Instant): Where {
  return sql`${ABSENT_SINCE} between ${from} and ${to} and +${LOST}`;
}
