import { sql } from 'kysely';
import type { Analysis, Instant, Look } from '@/core/api/model';
import { RULES_VERSION } from '@/core/rules/analysis/version';
import type { Shown } from '@/core/rules/identity/fingerprint';
import type { PackedPage } from '@/core/rules/layout/packed-page';
import { listOf, rowsOf } from '../bulk';
import type { Db } from '../schema';
import { saveLook } from '../screenshots/fingerprints';
import { saveAnalysis } from '../screenshots/pages';
import { countShots, keysWhere } from '../screenshots/shots';
import { updateSearchIndex } from '../search-index/search-index';
import { INDEXED, isOneOf, QUEUED, type Versions } from '../states';

/** A stored text that the present rules have not seen. */
interface OutdatedPage extends PackedPage, Shown {
  key: number;
  stamp: string;
  takenAt: Instant;
}

export interface Reanalysis {
  key: number;
  analysis: Analysis;
  look: Look;
}

const OUTDATED = sql`${INDEXED} and s.rules_version < ${RULES_VERSION}`;

export function countOutdated(db: Db): Promise<number> {
  return countShots(db, OUTDATED);
}

export function nextOutdated(db: Db, limit: number, except: Versions): Promise<OutdatedPage[]> {
  return rowsOf(
    db,
    sql`
      select s.key, s.stamp, s.created_at as takenAt, text, lines, codes,
        width, height, visual_hash as visualHash
      from screenshots as s indexed by screenshots_by_rules cross join pages using (key)
      where ${OUTDATED} and not ${isOneOf(except)}
      order by s.rules_version desc, s.key desc limit ${limit}`,
  );
}

export async function saveReanalyses(tx: Db, results: readonly Reanalysis[]): Promise<void> {
  // Some may have been removed meanwhile.
  const keys = listOf(results.map(({ key }) => key));
  const kept = await keysWhere(tx, sql`s.key in ${keys} and +(${OUTDATED})`);
  for (const { key, analysis, look } of results.filter((one) => kept.includes(one.key))) {
    await saveAnalysis(tx, key, analysis);
    await saveLook(tx, key, look);
  }
  await updateSearchIndex(tx, kept);
}

/** Whether any of these is still to be read or analysed. */
export async function isAnyUnfinished(db: Db, versions: Versions): Promise<boolean> {
  if (versions.size === 0) return false;
  return (await countShots(db, sql`${isOneOf(versions)} and ((${QUEUED}) or (${OUTDATED}))`)) > 0;
}
