import { sql } from 'kysely';
import { parseQuery } from '@/core/rules/search/query';
import { listOf } from '../bulk';
import type { Db } from '../schema';

const MOST_RECENT = 8;

export async function recentSearches(db: Db): Promise<string[]> {
  const rows = await db
    .selectFrom('recent_searches')
    .select('query')
    .orderBy('turn', 'desc')
    .execute();
  return rows.map((row) => row.query);
}

export async function rememberSearch(tx: Db, query: string): Promise<void> {
  await sql`replace into recent_searches (query) values (${query})`.execute(tx);
  await sql`
    delete from recent_searches where turn not in (
      select turn from recent_searches order by turn desc limit ${MOST_RECENT})`.execute(tx);
}

export async function forgetAllSearches(tx: Db): Promise<void> {
  await tx.deleteFrom('recent_searches').execute();
}

/** A search for a screenshot's words is a trace of its text, and goes with it. */
export async function forgetSearchesOf(tx: Db, keys: readonly number[]): Promise<void> {
  const texts = await tx
    .selectFrom('search_words')
    .select('words')
    .where('key', 'in', listOf(keys))
    .execute();
  const traces = (await recentSearches(tx)).filter((query) => {
    const typed = parseQuery(query).flatMap((term) => term.words);
    return texts.some(({ words }) =>
      typed.every((word) => words.replaceAll(' ', '').includes(word)),
    );
  });
  await tx.deleteFrom('recent_searches').where('query', 'in', listOf(traces)).execute();
}
