import { sql } from 'kysely';
import type { Filter, Holdings, Library, Shelf } from '@/core/api';
import { listOf, rowsOf, type Where } from '@/core/store/bulk';
import { countShots, listShots, matching } from '@/core/store/shots';
import { FAILED, INDEXED, PRESENT, REMOVED, VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';
import { draftNote, setNote } from './notes';
import { deleteFromPhotos, picturesOf } from './photos';
import { bringBack, remove } from './remove';
import { setField } from './set-field';
import { getShotDetail } from './shot-detail';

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

export function createLibrary(core: Core): Library {
  const { db } = core;
  const among = (ids: readonly string[]): Where => sql`${VISIBLE} and s.id in ${listOf(ids)}`;

  return {
    list: (shelf, filter, slice) => listShots(db, onShelf(shelf, filter), slice),
    count: (shelf, filter) => countShots(db, onShelf(shelf, filter)),
    get: (id) => getShotDetail(core, id),
    setReviewState: async (ids, state) =>
      (await setField(core, among(ids), 'reviewState', state)).undo,
    keepAllBefore: (time) =>
      setField(core, sql`${SHELVES.inbox} and s.created_at < ${time}`, 'reviewState', 'kept'),
    setCategory: async (ids, category) =>
      (await setField(core, among(ids), 'category', category)).undo,
    setNote: (id, note) => setNote(core, id, note),
    draftNote: (id, text) => draftNote(core, id, text),
    async holdings(ids) {
      const [holdings] = await rowsOf<Holdings>(
        db,
        sql`
          select total(s.note != '') as notes,
            total((select count(*) from reminders where reminders.key = s.key)) as reminders,
            total(coalesce(s.manual_category, s.manual_total) is not null
              or s.key in (select key from collection_items)) as organized
          from screenshots as s where ${among(ids)}`,
      );
      return holdings as Holdings;
    },
    remove: (ids, onProgress) => remove(core, ids, onProgress),
    bringBack: (ids) => bringBack(core, ids),
    picturesOf: (ids) => picturesOf(db, ids),
    deleteFromPhotos: (ids) => deleteFromPhotos(core, ids),
  };
}
