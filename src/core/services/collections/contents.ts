import { sql } from 'kysely';
import type { SavedSearch, Shot, Slice, SliceRequest, SmartKey } from '@/core/api';
import type { Instant } from '@/core/api/model';
import { isoDay, periodAround } from '@/core/rules/calendar';
import { isSearchable, parseQuery } from '@/core/rules/search/query';
import type { Where } from '@/core/store/bulk';
import { createMatcher } from '@/core/store/search/matcher';
import { countShots, listShots, matching, shotsByKey } from '@/core/store/shots';
import { VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';
import { isMemberOf } from './members';

/** What a collection holds at this moment. */
export interface Contents {
  premium: boolean;
  count(): Promise<number>;
  list(slice: SliceRequest): Promise<Slice<Shot>>;
}

export function hasDetail(where: Where): Where {
  return sql`exists (select 1 from details where details.key = s.key and ${where})`;
}

export function hasDateFrom(time: Instant): Where {
  return hasDetail(sql`kind = 'date' and normalized >= ${isoDay(time)}`);
}

const RULES: Record<SmartKey, (now: Instant) => Where> = {
  receiptsThisMonth: (now) => matching({ category: 'receipt', period: periodAround(now, 'month') }),
  travelPlans: (now) => sql`${matching({ category: 'travel' })} and ${hasDateFrom(now)}`,
  savedLinks: () => hasDetail(sql`kind = 'link'`),
};

function selection({ db }: Core, rule: Where, premium: boolean): Contents {
  const where = sql`${VISIBLE} and ${rule}`;
  return {
    premium,
    count: () => countShots(db, where),
    list: (slice) => listShots(db, where, slice),
  };
}

export function smart(core: Core, key: SmartKey): Contents {
  return selection(core, RULES[key](core.ports.clock.now()), true);
}

export function handPicked(core: Core, id: string): Contents {
  return selection(core, isMemberOf(id), false);
}

/** Near matches are guesses, and are left out. */
export function savedSearch(core: Core, { query, filter }: SavedSearch): Contents {
  if (!isSearchable(query)) return selection(core, matching(filter), true);
  const matcher = createMatcher(core.db, parseQuery(query));
  return {
    premium: true,
    count: async () => (await matcher.find(filter, { limit: 1e9 }, 'inside')).items.length,
    async list(slice) {
      const { items, next } = await matcher.find(filter, slice, 'inside');
      const shots = await shotsByKey(
        core.db,
        items.map((match) => match.key),
      );
      return { items: items.flatMap((match) => shots.get(match.key) ?? []), next };
    },
  };
}
