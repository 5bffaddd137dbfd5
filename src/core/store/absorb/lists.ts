import { mergeCollections } from '../backup/merge-collections';
import { insertRows } from '../bulk';
import type { Db } from '../schema';
import { recentSearches, rememberSearch } from '../search-index/recent';
import { NotKept } from './not-kept';

async function idsIn(db: Db, table: 'collections' | 'former_collections'): Promise<string[]> {
  return (await db.selectFrom(table).select('id').execute()).map(({ id }) => id);
}

/** Answers with the id here of each of the other library's collections. */
export async function absorbCollections(tx: Db, other: Db): Promise<Map<string, string>> {
  const rows = await other.selectFrom('collections').selectAll().execute();
  const idsHere = await mergeCollections(
    tx,
    rows.map(({ id, name, search, changed_at: changedAt }) => ({
      id,
      name,
      changedAt,
      search: search === null ? null : JSON.parse(search),
    })),
  );
  // So that a backup of the other library does not bring back what was deleted there.
  const present = await idsIn(tx, 'collections');
  const former = await other.selectFrom('former_collections').selectAll().execute();
  await insertRows(
    tx,
    'former_collections',
    former
      .filter(({ id }) => !present.includes(id))
      .map((row) => ({ ...row, merged_into: idsHere.get(row.merged_into ?? '') ?? null })),
  );

  const known = [...present, ...(await idsIn(tx, 'former_collections'))];
  if (![...idsHere.values()].every((id) => known.includes(id))) throw new NotKept();
  return idsHere;
}

export function collectionIds(db: Db): Promise<string[]> {
  return idsIn(db, 'collections');
}

/** This library's own searches count as the more recent. */
export async function absorbRecentSearches(tx: Db, other: Db): Promise<void> {
  const newestFirst = [...(await recentSearches(tx)), ...(await recentSearches(other))];
  for (const query of newestFirst.reverse()) await rememberSearch(tx, query);
}
