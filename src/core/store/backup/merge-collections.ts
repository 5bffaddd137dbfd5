import type { SavedCollection } from '@/core/rules/backup/backup-format';
import { fold } from '@/core/rules/text/fold';
import { freeName } from '../collections/names';
import type { Db } from '../schema';

type Incoming = Omit<SavedCollection, 'screenshotIds'>;

/** Answers with the id that the collection has here. */
async function mergeOne(tx: Db, { id, name, search, changedAt }: Incoming): Promise<string> {
  const present = await tx.selectFrom('collections').selectAll().execute();
  const own = present.find((other) => other.id === id);
  if (own && own.changed_at >= changedAt) return id;
  if (!own) {
    const former = await tx
      .selectFrom('former_collections')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirst();
    if (former && former.at >= changedAt) return former.merged_into ?? id;
    const namesake = present.find((other) => fold(other.name) === fold(name));
    if (namesake && !namesake.search && !search) {
      const merger = { id, at: changedAt, merged_into: namesake.id };
      await tx.replaceInto('former_collections').values(merger).execute();
      return namesake.id;
    }
  }
  const changes = { name: await freeName(tx, name, id), changed_at: changedAt };
  await tx
    .insertInto('collections')
    .values({ id, search: search && JSON.stringify(search), ...changes })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
  return id;
}

/** Hand-filled collections of one name become one. Answers with the id here of each saved one. */
export async function mergeCollections(
  tx: Db,
  collections: readonly Incoming[],
): Promise<Map<string, string>> {
  const ids = new Map<string, string>();
  for (const saved of collections) ids.set(saved.id, await mergeOne(tx, saved));
  return ids;
}
