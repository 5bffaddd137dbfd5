import { sql } from 'kysely';
import type { StaleShot } from '../api';
import { shifted } from '../calendar';
import { hasDateFrom, hasDetail } from '../collections/contents';
import type { Core } from '../core';
import { onShelf } from '../library/library';
import type { Instant } from '../model';
import { CARED_FOR, listShots, matching, type Where } from '../store/shots';

const MOST_SUGGESTED = 500;

const STALE: Record<StaleShot['reason'], (now: Instant) => Where> = {
  past_trip: (now) => sql`
    ${matching({ category: 'travel' })} and s.created_at < ${shifted(now, { days: -7 })}
    and ${hasDetail(sql`kind = 'date'`)} and not ${hasDateFrom(shifted(now, { days: -7 }))}`,
  old_code: (now) => sql`
    s.sensitive and s.created_at < ${shifted(now, { days: -1 })} and not exists (
      select 1 from pages, json_each(pages.secrets) as secret
      where pages.key = s.key and secret.value ->> 'kind' != 'code')`,
};

export async function findStale(core: Core): Promise<StaleShot[]> {
  const stale: StaleShot[] = [];
  for (const reason of ['old_code', 'past_trip'] as const) {
    const where = sql`${onShelf('library')} and ${STALE[reason](core.ports.clock.now())} and not ${CARED_FOR}`;
    const { items } = await listShots(core.db, where, { limit: MOST_SUGGESTED });
    const named = new Set(stale.map(({ shot }) => shot.id));
    for (const shot of items) if (!named.has(shot.id)) stale.push({ shot, reason });
  }
  return stale;
}
