import type { System } from '@/core/api/ports';
import { analyze } from '@/core/rules/analysis/analyze';
import type { Breathe } from '@/core/rules/breathe';
import { lookOf } from '@/core/rules/identity/fingerprint';
import { unpackPage } from '@/core/rules/layout/packed-page';
import { nextOutdated, saveReanalyses, type Reanalysis } from '@/core/store/reading/outdated';
import type { Store } from '@/core/store/store';
import type { Postponed } from './postponed';

interface ReanalysisDeps {
  store: Store;
  system: Pick<System, 'locales'>;
  breathe: Breathe;
}

interface ReanalysisRun {
  stop: AbortSignal;
  postponed: Postponed;
  onWork(): void;
}

const ANALYSED_A_STEP = 20;
const ANALYSED_A_BREATH = 5;

/** Applies the present rules to stored text: after an update, and after a restore. */
export async function reanalyze(
  { store, system, breathe }: ReanalysisDeps,
  { stop, postponed, onWork }: ReanalysisRun,
): Promise<void> {
  while (!stop.aborted) {
    const pages = await nextOutdated(store.db, ANALYSED_A_STEP, postponed.versions);
    if (pages.length === 0) return;
    onWork();
    const locale = system.locales()[0];
    const results: Reanalysis[] = [];
    for (const page of pages) {
      try {
        const analysis = analyze(unpackPage(page), { locale, takenAt: page.takenAt });
        results.push({ key: page.key, analysis, look: lookOf(page) });
      } catch (error) {
        postponed.add([page], error);
      }
      if (results.length % ANALYSED_A_BREATH === 0) await breathe();
    }
    await store
      .write(['indexed'], (tx) => saveReanalyses(tx, results))
      .catch((error: unknown) => postponed.add(pages, error));
  }
}
