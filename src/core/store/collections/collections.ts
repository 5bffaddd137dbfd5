import type { SavedSearch } from '@/core/api';
import { Fault } from '@/core/api/faults';
import type { Instant } from '@/core/api/model';
import { insertRows } from '../bulk';
import type { CollectionRow, Db } from '../schema';

/** A collection that the user made. */
export interface OwnCollection {
  id: string;
  name: string;
  /** Null for one that is filled by hand. */
  search: SavedSearch | null;
}

function toCollection({ id, name, search }: CollectionRow): OwnCollection {
  return { id, name, search: JSON.parse(search ?? 'null') };
}

export async function loadCollections(db: Db): Promise<OwnCollection[]> {
  return (await db.selectFrom('collections').selectAll().execute()).map(toCollection);
}

export async function loadCollection(db: Db, id: string): Promise<OwnCollection> {
  const row = await db
    .selectFrom('collections')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row) throw new Fault('not_found');
  return toCollection(row);
}

export function insertCollection(
  tx: Db,
  { id, name, search }: OwnCollection,
  now: Instant,
): Promise<void> {
  return insertRows(tx, 'collections', [
    { id, name, search: search && JSON.stringify(search), changed_at: now },
  ]);
}

export async function renameCollection(
  tx: Db,
  id: string,
  name: string,
  now: Instant,
): Promise<void> {
  await tx.updateTable('collections').set({ name, changed_at: now }).where('id', '=', id).execute();
}

/** Remembers the deletion, so that an older backup does not bring the collection back. */
export async function deleteCollection(tx: Db, id: string, now: Instant): Promise<OwnCollection> {
  const row = await tx
    .deleteFrom('collections')
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!row) throw new Fault('not_found');
  await tx.replaceInto('former_collections').values({ id, at: now }).execute();
  return toCollection(row);
}
