import { sql } from 'kysely';
import type { SavedSearch, Shot, Slice, SliceRequest, SmartKey } from '@/core/api';
import type { Instant } from '@/core/api/model';
import { isoDay, periodAround } from '@/core/rules/calendar';
import { isSearchable, parseQuery } from '@/core/rules/search/query';
import type { Where } from '../bulk';
import type { Db } from '../schema';
import { countShots, listShots, matching, shotsByKey } from '../screenshots/shots';
import { createMatcher } from '../search/matcher';
import { VISIBLE } from '../states';
import { isMemberOf } from './members';

/** What a collection holds at this moment. */
export interface CollectionContents {
  count(): Promise<number>;
  list(slice: SliceRequest): Promise<Slice<Shot>>;
}

function hasDetail(where: Where): Where {
  return sql`exists (select 1 from details where details.key = s.key and ${where})`;
}

function hasDateFrom(time: Instant): Where {
  return hasDetail(sql`kind = 'date' and normalized >= ${isoDay(time)}`);
}

const SMART: Record<SmartKey, (now: Instant) => Where> = {
  receiptsThisMonth: (now) => matching({ category: 'receipt', period: periodAround(now, 'month') }),
  travelPlans: (now) => sql`${matching({ category: 'travel' })} and ${hasDateFrom(now)}`,
  savedLinks: () => hasDetail(sql`kind = 'link'`),
};

function selection(db: Db, rule: Where): CollectionContents {
  const where = sql`${VISIBLE} and ${rule}`;
  return {
    count: () => countShots(db, where),
    list: (slice) => listShots(db, where, slice),
  };
}

export function smartContents(db: Db, key: SmartKey, now: Instant): CollectionContents {
  return selection(db, SMART[key](now));
}

export function handPickedContents(db: Db, id: string): CollectionContents {
  return selection(db, isMemberOf(id));
}

/** Near matches are guesses, and are left out. */
export function savedSearchContents(db: Db, { query, filter }: SavedSearch): CollectionContents {
  if (!isSearchable(query)) return selection(db, matching(filter));
  const matcher = createMatcher(db, parseQuery(query));
  return {
    count: async () => (await matcher.find(filter, { limit: 1e9 }, 'inside')).items.length,
    async list(slice) {
      const { items, next } = await matcher.find(filter, slice, 'inside');
      const shots = await shotsByKey(
        db,
        items.map((match) => match.key),
      );
      return { items: items.flatMap((match) => shots.get(match.key) ?? []), next };
    },
  };
}
