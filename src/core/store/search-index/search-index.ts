import { sql } from 'kysely';
import { indexTerms } from '@/core/rules/search/index-terms';
import { searchedWords } from '@/core/rules/search/searched-words';
import { insertRows, listOf } from '../bulk';
import type { Db } from '../schema';
import { addKnownWords, takeKnownWords } from './known-words';
import { isErasingDeferred } from './sweep';

interface Row {
  key: number;
  text: string | null;
  note: string | null;
  words: string | null;
}

interface Entry {
  key: number;
  words: string;
}

const termsOf = (entries: readonly Entry[]): string =>
  JSON.stringify(entries.map(({ key, words }) => [key, indexTerms(words)]));
const wordsOf = (entries: readonly Entry[]): string[] => entries.map(({ words }) => words);

async function add(db: Db, entries: readonly Entry[]): Promise<void> {
  await insertRows(db, 'search_words', entries);
  await addKnownWords(db, wordsOf(entries));
  await sql`
    insert into search_terms (rowid, terms)
    select value ->> 0, value ->> 1 from json_each(${termsOf(entries)})`.execute(db);
}

async function erase(db: Db, entries: readonly Entry[]): Promise<void> {
  const keys = listOf(entries.map(({ key }) => key));
  await db.deleteFrom('search_words').where('key', 'in', keys).execute();
  await sql`
    insert into search_terms (search_terms, rowid, terms)
    select 'delete', value ->> 0, value ->> 1 from json_each(${termsOf(entries)})`.execute(db);
  await takeKnownWords(db, wordsOf(entries), { lookUpLater: await isErasingDeferred(db) });
}

/**
 * Makes the index agree with these screenshots' rows: it adds, replaces or erases, and leaves alone
 * what has not changed. Call it in the transaction that wrote or deleted a page, a note or a row.
 */
export async function updateSearchIndex(db: Db, keys: readonly number[]): Promise<void> {
  // FTS5 writes a segment of its own whenever a rowid is lower than the one before.
  const ascending = [...new Set(keys)].sort((a, b) => a - b);
  // A text that is not analysed yet stays out: its secrets would show in the snippets.
  const { rows } = await sql<Row>`
    select listed.value as key, pages.text, screenshots.note, search_words.words
    from json_each(${JSON.stringify(ascending)}) as listed
    left join screenshots on screenshots.key = listed.value
    left join pages on pages.key = screenshots.key and screenshots.rules_version > 0
    left join search_words on search_words.key = listed.value
    order by listed.key`.execute(db);

  const [outdated, fresh]: [Entry[], Entry[]] = [[], []];
  for (const { key, text, note, words: before } of rows) {
    const after = searchedWords(text, note);
    if (after === before) continue;
    if (before !== null) outdated.push({ key, words: before });
    if (after !== null) fresh.push({ key, words: after });
  }
  if (outdated.length > 0) await erase(db, outdated);
  if (fresh.length > 0) await add(db, fresh);
}
