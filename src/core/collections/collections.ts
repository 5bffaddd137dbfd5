import { sql } from 'kysely';
import {
  SMART_COLLECTIONS,
  type Collection,
  type Collections,
  type NameRefusal,
  type SavedSearch,
  type Undo,
} from '../api';
import type { Core } from '../core';
import { Fault } from '../faults';
import { insertRows, listOf, rowsOf } from '../store/bulk';
import type { CollectionItemRow, CollectionRow, Db } from '../store/schema';
import { keysOf, stillAttached } from '../store/shots';
import { fold } from '../text/fold';
import { handPicked, savedSearch, smart, type Contents } from './contents';

const COVERS = 3;

async function refusalOf(db: Db, name: string, ownId = ''): Promise<NameRefusal | undefined> {
  if (name === '') return 'name_empty';
  const others = await db
    .selectFrom('collections')
    .select('name')
    .where('id', '!=', ownId)
    .execute();
  return others.some((other) => fold(other.name) === fold(name)) ? 'name_taken' : undefined;
}

async function putBack(tx: Db, items: readonly CollectionItemRow[]): Promise<void> {
  await insertRows(tx, 'collection_items', await stillAttached(tx, items));
}

function takeOut(tx: Db, id: string, keys: readonly number[]): Promise<CollectionItemRow[]> {
  return tx
    .deleteFrom('collection_items')
    .where('collection_id', '=', id)
    .where('key', 'in', listOf(keys))
    .returningAll()
    .execute();
}

export function createCollections(core: Core): Collections {
  const { db } = core;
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
          .set({ name: typed.trim() })
          .where('id', '=', id)
          .execute();
        return { ok: true, value: undefined };
      }),
    delete: (id) =>
      write(async (tx) => {
        const items = await tx
          .selectFrom('collection_items')
          .selectAll()
          .where('collection_id', '=', id)
          .execute();
        const rows = await tx
          .deleteFrom('collections')
          .where('id', '=', id)
          .returningAll()
          .execute();
        return undoBy(async (later) => {
          await insertRows(later, 'collections', rows);
          await putBack(later, items);
        });
      }),
    add: (id, screenshotIds) =>
      write(async (tx) => {
        const added = await rowsOf<{ key: number }>(
          tx,
          sql`
            insert or ignore into collection_items
            select id, value from collections, ${listOf(await keysOf(tx, screenshotIds))}
            where id = ${id} and search is null returning key`,
        );
        return undoBy((later) =>
          takeOut(
            later,
            id,
            added.map((item) => item.key),
          ),
        );
      }),
    take: (id, screenshotIds) =>
      write(async (tx) => {
        const taken = await takeOut(tx, id, await keysOf(tx, screenshotIds));
        return undoBy((later) => putBack(later, taken));
      }),
  };
}
