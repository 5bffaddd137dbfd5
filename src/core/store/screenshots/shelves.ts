import { sql } from 'kysely';
import type { Filter, Shelf, Shot, Slice, SliceRequest } from '@/core/api';
import type { Period } from '@/core/api/model';
import { rowsOf, type Where } from '../bulk';
import type { Db } from '../schema';
import { FAILED, INDEXED, PRESENT, REMOVED, SEARCHABLE, VISIBLE } from '../states';
import { CATEGORY, countShots, listShots, matching } from './shots';

const SHELVES: Record<Shelf, Where> = {
  library: sql`${VISIBLE} and s.review_state != 'archived'`,
  inbox: sql`${PRESENT} and ${INDEXED} and s.review_state = 'unreviewed'`,
  archived: sql`${VISIBLE} and s.review_state = 'archived'`,
  removed: sql`${PRESENT} and ${REMOVED}`,
  failed: sql`+${PRESENT} and ${FAILED}`,
};

export function onShelf(shelf: Shelf, filter: Filter = {}): Where {
  return sql`${SHELVES[shelf]} and ${matching(filter)}`;
}

export function listShelf(
  db: Db,
  shelf: Shelf,
  filter: Filter,
  slice: SliceRequest,
): Promise<Slice<Shot>> {
  return listShots(db, onShelf(shelf, filter), slice);
}

export function countShelf(db: Db, shelf: Shelf, filter?: Filter): Promise<number> {
  return countShots(db, onShelf(shelf, filter));
}

/** All that fit the filter, archived or not. */
export function listMatching(db: Db, filter: Filter, slice: SliceRequest): Promise<Slice<Shot>> {
  return listShots(db, sql`${VISIBLE} and ${matching(filter)}`, slice);
}

type Tallied = Pick<Shot, 'createdAt' | 'category' | 'reviewState'>;

/** Enough of each indexed screenshot of a period to count it in a review. */
export function indexedIn(db: Db, period: Period): Promise<Tallied[]> {
  return rowsOf<Tallied>(
    db,
    sql`
      select s.created_at as createdAt, ${CATEGORY} as category, s.review_state as reviewState
      from screenshots as s where ${matching({ period })} and ${SEARCHABLE}`,
  );
}
