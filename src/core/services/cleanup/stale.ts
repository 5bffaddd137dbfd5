import type { StaleShot } from '@/core/api';
import type { Instant } from '@/core/api/model';
import type { Breathe } from '@/core/rules/breathe';
import { whyStale } from '@/core/rules/cleanup/stale-rules';
import { loadMaybeStale } from '@/core/store/cleanup/stale';
import type { Db } from '@/core/store/schema';

const ROWS_A_STEP = 100;

/** Every screenshot that has served its purpose: old codes, then past trips, each newest first. */
export async function findStale(db: Db, now: Instant, breathe: Breathe): Promise<StaleShot[]> {
  const found: Record<StaleShot['reason'], StaleShot[]> = { old_code: [], past_trip: [] };
  let beforeKey = Number.MAX_SAFE_INTEGER;
  for (;;) {
    const candidates = await loadMaybeStale(db, ROWS_A_STEP, beforeKey);
    for (const { key, shot, evidence } of candidates) {
      const reason = whyStale(evidence, now);
      if (reason) found[reason].push({ shot, reason });
      beforeKey = key;
    }
    if (candidates.length < ROWS_A_STEP) return [...found.old_code, ...found.past_trip];
    await breathe();
  }
}
