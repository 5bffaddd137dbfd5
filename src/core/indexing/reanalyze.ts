import { sql } from 'kysely';
import { analyze } from '../analysis/analyze';
import { RULES_VERSION } from '../analysis/version';
import type { Core } from '../core';
import type { Analysis } from '../model';
import { updateSearchIndex } from '../search/search-index';
import { rowsOf } from '../store/bulk';
import { saveAnalysis, unpackPage, type PackedPage } from '../store/pages';
import type { Db } from '../store/schema';
import { countShots, stillAttached } from '../store/shots';
import { BATCH_SIZE } from './queue';

const OUTDATED = sql`s.index_state = 'indexed' and s.rules_version < ${RULES_VERSION}`;
const ANALYSED_A_BREATH = 5;

export function countOutdated(db: Db): Promise<number> {
  return countShots(db, OUTDATED);
}

/** Applies the present rules to stored text: after an update, and after a restore. */
export async function reanalyze(core: Core, stop: AbortSignal, onWork: () => void): Promise<void> {
  while (!stop.aborted) {
    const pages = await rowsOf<PackedPage & { key: number; takenAt: number }>(
      core.db,
      sql`
        select s.key, s.created_at as takenAt, text, lines, codes
        from screenshots as s indexed by screenshots_by_rules cross join pages using (key)
        where ${OUTDATED} order by s.rules_version desc, s.key desc limit ${BATCH_SIZE}`,
    );
    if (pages.length === 0) return;
    onWork();
    const locale = core.ports.device.locales()[0];
    const results: { key: number; analysis: Analysis }[] = [];
    for (const { key, takenAt, ...page } of pages) {
      results.push({ key, analysis: analyze(unpackPage(page), { locale, takenAt }) });
      if (results.length % ANALYSED_A_BREATH === 0) await core.breathe();
    }
    await core.write(['indexed'], async (tx) => {
      const kept = await stillAttached(tx, results);
      for (const { key, analysis } of kept) await saveAnalysis(tx, key, analysis);
      await updateSearchIndex(
        tx,
        kept.map(({ key }) => key),
      );
    });
  }
}
