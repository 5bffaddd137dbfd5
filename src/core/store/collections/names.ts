import type { NameRefusal } from '@/core/api';
import { fold } from '@/core/rules/text/fold';
import type { Db } from '../schema';

export async function refusalOf(
  db: Db,
  name: string,
  ownId = '',
): Promise<NameRefusal | undefined> {
  if (name === '') return 'name_empty';
  const others = await db
    .selectFrom('collections')
    .select('name')
    .where('id', '!=', ownId)
    .execute();
  return others.some((other) => fold(other.name) === fold(name)) ? 'name_taken' : undefined;
}

/** For a collection that returns, and finds its name taken: "Japan (2)". */
export async function freeName(db: Db, wish: string, ownId: string): Promise<string> {
  let name = wish;
  for (let number = 2; (await refusalOf(db, name, ownId)) === 'name_taken'; number++)
    name = `${wish} (${number})`;
  return name;
}
