import { sql } from 'kysely';
import type { Analysis, Look } from '@/core/api/model';
import { analyze } from '@/core/rules/analysis/analyze';
import { RULES_VERSION } from '@/core/rules/analysis/version';
import { lookOf, type Shown } from '@/core/rules/identity/fingerprint';
import { listOf, rowsOf } from '@/core/store/bulk';
import { saveLook } from '@/core/store/fingerprints';
import { saveAnalysis, unpackPage, type PackedPage } from '@/core/store/pages';
import type { Db } from '@/core/store/schema';
import { updateSearchIndex } from '@/core/store/search-index/search-index';
import { countShots, keysWhere } from '@/core/store/shots';
import { INDEXED } from '@/core/store/states';
import type { Core } from '../shared/core';
import { BATCH_SIZE } from './queue';

const OUTDATED = sql`${INDEXED} and s.rules_version < ${RULES_VERSION}`;
const ANALYSED_A_BREATH = 5;

export function countOutdated(db: Db): Promise<number> {
  return countShots(db, OUTDATED);
}

/** Applies the present rules to stored text: after an update, and after a restore. */
export async function reanalyze(core: Core, stop: AbortSignal, onWork: () => void): Promise<void> {
  while (!stop.aborted) {
    const pages = await rowsOf<PackedPage & Shown & { key: number; takenAt: number }>(
      core.db,
      sql`
        select s.key, s.created_at as takenAt, text, lines, codes,
          width, height, visual_hash as visualHash
        from screenshots as s indexed by screenshots_by_rules cross join pages using (key)
        where ${OUTDATED} order by s.rules_version desc, s.key desc limit ${BATCH_SIZE}`,
    );
    if (pages.length === 0) return;
    onWork();
    const locale = core.ports.system.locales()[0];
    const results: { key: number; analysis: Analysis; look: Look }[] = [];
    for (const { key, takenAt, ...page } of pages) {
      const analysis = analyze(unpackPage(page), { locale, takenAt });
      results.push({ key, analysis, look: lookOf(page) });
      if (results.length % ANALYSED_A_BREATH === 0) await core.breathe();
    }
    await core.write(['indexed'], async (tx) => {
      // Some may have been removed meanwhile.
      const keys = listOf(results.map(({ key }) => key));
      const kept = await keysWhere(tx, sql`s.key in ${keys} and +(${OUTDATED})`);
      for (const { key, analysis, look } of results.filter((one) => kept.includes(one.key))) {
        await saveAnalysis(tx, key, analysis);
        await saveLook(tx, key, look);
      }
      await updateSearchIndex(tx, kept);
    });
  }
}
