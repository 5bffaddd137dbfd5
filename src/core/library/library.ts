import { sql } from 'kysely';
import type { Filter, Holdings, Library, Shelf, Undo } from '../api';
import type { Core } from '../core';
import { purge } from '../indexing/purge';
import { MAX_NOTE_LENGTH } from '../limits';
import { groupBy } from '../lists';
import { updateSearchIndex } from '../search/search-index';
import { listOf, rowsOf } from '../store/bulk';
import type { ScreenshotRow } from '../store/schema';
import { countShots, keyOf, listShots, matching, VISIBLE, type Where } from '../store/shots';
import { remove } from './remove';
import { getShotDetail } from './shot-detail';

const SHELVES: Record<Shelf, Where> = {
  library: sql`${VISIBLE} and s.review_state != 'archived'`,
  inbox: sql`s.absence is null and s.index_state = 'indexed' and s.review_state = 'unreviewed'`,
  archived: sql`${VISIBLE} and s.review_state = 'archived'`,
  removed: sql`s.absence is null and s.index_state = 'removed'`,
  failed: sql`s.absence is null and s.index_state = 'failed'`,
};

export function onShelf(shelf: Shelf, filter: Filter = {}): Where {
  return sql`${SHELVES[shelf]} and ${matching(filter)}`;
}

export function createLibrary(core: Core): Library {
  const { db } = core;
  const among = (ids: readonly string[]): Where => sql`${VISIBLE} and s.id in ${listOf(ids)}`;

  function setColumn<Column extends 'review_state' | 'manual_category'>(
    where: Where,
    column: Column,
    value: ScreenshotRow[Column],
  ): Promise<{ count: number; undo: Undo }> {
    const set = (to: unknown, keys: readonly { key: number }[]): Where => sql`
      update screenshots set ${sql.id(column)} = ${to}
      where key in ${listOf(keys.map((row) => row.key))} and index_state != 'removed'`;
    return core.write(['screenshots'], async (tx) => {
      const before = await rowsOf<{ key: number; was: unknown }>(
        tx,
        sql`select s.key, ${sql.id(column)} as was from screenshots as s where ${where}`,
      );
      await set(value, before).execute(tx);
      const undo: Undo = () =>
        core.write(['screenshots'], async (later) => {
          for (const [was, rows] of groupBy(before, (row) => row.was))
            await set(was, rows).execute(later);
        });
      return { count: before.length, undo };
    });
  }

  return {
    list: (shelf, filter, slice) => listShots(db, onShelf(shelf, filter), slice),
    count: (shelf, filter) => countShots(db, onShelf(shelf, filter)),
    get: (id) => getShotDetail(core, id),
    setReviewState: async (ids, state) => (await setColumn(among(ids), 'review_state', state)).undo,
    keepAllBefore: (time) =>
      setColumn(
        sql`${VISIBLE} and s.review_state = 'unreviewed' and s.created_at < ${time}`,
        'review_state',
        'kept',
      ),
    setCategory: async (ids, category) =>
      (await setColumn(among(ids), 'manual_category', category)).undo,
    setNote: (id, typed) =>
      core.erase(['screenshots'], async (tx) => {
        const key = await keyOf(tx, id);
        const note = typed.trim().slice(0, MAX_NOTE_LENGTH);
        await tx.updateTable('screenshots').set({ note }).where('key', '=', key).execute();
        await updateSearchIndex(tx, [key]);
      }),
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
    bringBack: (ids) =>
      core.write(['screenshots'], async (tx) => {
        await sql`
          update screenshots set index_state = 'pending'
          where index_state = 'removed' and id in ${listOf(ids)}`.execute(tx);
      }),
    share: (ids) => core.ports.photos.share(ids),
    async deleteFromPhotos(ids) {
      const rows = await db
        .selectFrom('screenshots')
        .select('key')
        .where('id', 'in', listOf(ids))
        .execute();
      if (!(await core.ports.photos.deleteAssets?.(ids))) return false;
      await purge(
        core,
        rows.map((row) => row.key),
      );
      return true;
    },
  };
}
