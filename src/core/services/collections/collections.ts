import { SMART_COLLECTIONS, type Collection, type Collections, type Undo } from '@/core/api';
import type { Clock } from '@/core/api/ports';
import {
  deleteCollection,
  insertCollection,
  loadCollection,
  loadCollections,
  renameCollection,
  type OwnCollection,
} from '@/core/store/collections/collections';
import {
  handPickedContents,
  savedSearchContents,
  smartContents,
  type CollectionContents,
} from '@/core/store/collections/contents';
import { collectionsHolding, membersOf, putIn, takeOut } from '@/core/store/collections/members';
import { freeName, refusalOf } from '@/core/store/collections/names';
import type { Db } from '@/core/store/schema';
import type { Store } from '@/core/store/store';
import type { PremiumGate } from '../premium/entitlement';

interface CollectionsDeps {
  store: Store;
  clock: Clock;
  gate: PremiumGate;
  newId(): string;
}

type Cover = Pick<Collection, 'locked' | 'count' | 'covers'>;

const COVERS = 3;

export function createCollections({ store, clock, gate, newId }: CollectionsDeps): Collections {
  const { db } = store;
  const { now } = clock;
  const write = <Value>(work: (tx: Db) => Promise<Value>): Promise<Value> =>
    store.write(['collections'], work);
  const undoBy =
    (work: (tx: Db) => Promise<unknown>): Undo =>
    async () =>
      void (await write(work));
  const contentsOf = ({ id, search }: OwnCollection): CollectionContents =>
    search ? savedSearchContents(db, search) : handPickedContents(db, id);

  /** A collection that fills itself needs Premium. */
  async function coverOf(
    contents: CollectionContents,
    { fillsItself }: { fillsItself: boolean },
  ): Promise<Cover> {
    if (fillsItself && !gate.isPremium()) return { locked: true, count: 0, covers: [] };
    const { items } = await contents.list({ limit: COVERS });
    return { locked: false, count: await contents.count(), covers: items };
  }

  return {
    async list() {
      const collections: Collection[] = [];
      for (const id of SMART_COLLECTIONS) {
        const cover = await coverOf(smartContents(db, id, now()), { fillsItself: true });
        collections.push({ kind: 'smart', id, ...cover });
      }
      for (const own of (await loadCollections(db)).sort((a, b) => a.name.localeCompare(b.name))) {
        const { id, name, search } = own;
        const shown = {
          id,
          name,
          ...(await coverOf(contentsOf(own), { fillsItself: search !== null })),
        };
        collections.push(
          search ? { ...shown, kind: 'search', search } : { ...shown, kind: 'manual' },
        );
      }
      return collections;
    },
    async shots(id, slice) {
      const smart = SMART_COLLECTIONS.find((name) => name === id);
      if (smart) {
        gate.requirePremium();
        return smartContents(db, smart, now()).list(slice);
      }
      const own = await loadCollection(db, id);
      if (own.search) gate.requirePremium();
      return contentsOf(own).list(slice);
    },
    holding: (screenshotId) => collectionsHolding(db, screenshotId),
    create: (typed, search) =>
      write(async (tx) => {
        if (search) gate.requirePremium();
        const collection = { id: newId(), name: typed.trim(), search: search ?? null };
        const error = await refusalOf(tx, collection.name);
        if (error) return { ok: false, error };
        await insertCollection(tx, collection, now());
        return { ok: true, value: collection.id };
      }),
    rename: (id, typed) =>
      write(async (tx) => {
        const error = await refusalOf(tx, typed.trim(), id);
        if (error) return { ok: false, error };
        await renameCollection(tx, id, typed.trim(), now());
        return { ok: true, value: undefined };
      }),
    delete: (id) =>
      write(async (tx) => {
        const members = await membersOf(tx, id);
        const deleted = await deleteCollection(tx, id, now());
        return undoBy(async (later) => {
          const name = await freeName(later, deleted.name, id);
          await insertCollection(later, { ...deleted, name }, now());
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
