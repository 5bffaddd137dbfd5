import {
  SMART_COLLECTIONS,
  type Collection,
  type Collections,
  type SavedSearch,
  type Undo,
} from '@/core/api';
import { Fault } from '@/core/api/faults';
import { insertRows, listOf } from '@/core/store/bulk';
import type { CollectionRow, Db } from '@/core/store/schema';
import { keysOf } from '@/core/store/shots';
import type { Core } from '../shared/core';
import { handPicked, savedSearch, smart, type Contents } from './contents';
import { membersOf, putIn, takeOut } from './members';
import { freeName, refusalOf } from './names';

const COVERS = 3;

export function createCollections(core: Core): Collections {
  const { db } = core;
  const { now } = core.ports.clock;
  const write = <Value>(work: (tx: Db) => Promise<Value>): Promise<Value> =>
    core.write(['collections'], work);
  const undoBy =
    (work: (tx: Db) => Promise<unknown>): Undo =>
    async () =>
      void (await write(work));
  const contentsOf = ({ id, search }: CollectionRow): Contents =>
    search === null ? handPicked(core, id) : savedSearch(core, JSON.parse(search));

  async function cover(
    contents: Contents,
  ): Promise<Pick<Collection, 'locked' | 'count' | 'covers'>> {
    if (contents.premium && !core.premium.current().isPremium)
      return { locked: true, count: 0, covers: [] };
    const { items } = await contents.list({ limit: COVERS });
    return { locked: false, count: await contents.count(), covers: items };
  }

  return {
    async list() {
      const collections: Collection[] = [];
      for (const id of SMART_COLLECTIONS)
        collections.push({ kind: 'smart', id, ...(await cover(smart(core, id))) });
      const rows = await db.selectFrom('collections').selectAll().execute();
      for (const row of rows.sort((a, b) => a.name.localeCompare(b.name))) {
        const own = { id: row.id, name: row.name, ...(await cover(contentsOf(row))) };
        const search: SavedSearch | null = JSON.parse(row.search ?? 'null');
        collections.push(search ? { ...own, kind: 'search', search } : { ...own, kind: 'manual' });
      }
      return collections;
    },
    async shots(id, slice) {
      const key = SMART_COLLECTIONS.find((name) => name === id);
      const row = await db
        .selectFrom('collections')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
      const contents = key ? smart(core, key) : row && contentsOf(row);
      if (!contents) throw new Fault('not_found');
      if (contents.premium) core.requirePremium();
      return contents.list(slice);
    },
    async holding(screenshotId) {
      const keys = listOf(await keysOf(db, [screenshotId]));
      const items = await db
        .selectFrom('collection_items')
        .selectAll()
        .where('key', 'in', keys)
        .execute();
      return items.map((item) => item.collection_id);
    },
    create: (typed, search) =>
      write(async (tx) => {
        if (search) core.requirePremium();
        const row = {
          id: core.newId(),
          name: typed.trim(),
          search: search ? JSON.stringify(search) : null,
          changed_at: now(),
        };
        const error = await refusalOf(tx, row.name);
        if (error) return { ok: false, error };
        await insertRows(tx, 'collections', [row]);
        return { ok: true, value: row.id };
      }),
    rename: (id, typed) =>
      write(async (tx) => {
        const error = await refusalOf(tx, typed.trim(), id);
        if (error) return { ok: false, error };
        await tx
          .updateTable('collections')
          .set({ name: typed.trim(), changed_at: now() })
          .where('id', '=', id)
          .execute();
        return { ok: true, value: undefined };
      }),
    delete: (id) =>
      write(async (tx) => {
        const members = await membersOf(tx, id);
        const row = await tx
          .deleteFrom('collections')
          .where('id', '=', id)
          .returningAll()
          .executeTakeFirst();
        if (!row) throw new Fault('not_found');
        await tx.replaceInto('former_collections').values({ id, at: now() }).execute();
        return undoBy(async (later) => {
          const name = await freeName(later, row.name, id);
          await insertRows(later, 'collections', [{ ...row, name, changed_at: now() }]);
          await putIn(later, id, members, now());
        });
      }),
    add: (id, screenshotIds) =>
      write(async (tx) => {
        const added = await putIn(tx, id, screenshotIds, now());
        return undoBy((later) => takeOut(later, id, added, now()));
      }),
    take: (id, screenshotIds) =>
      write(async (tx) => {
        const taken = await takeOut(tx, id, screenshotIds, now());
        return undoBy((later) => putIn(later, id, taken, now()));
      }),
  };
}
