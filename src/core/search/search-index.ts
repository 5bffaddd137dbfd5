import { sql } from 'kysely';
import type { Db } from '../store/schema';
import { foldWords } from '../text/words';
import { indexTerms } from './index-terms';
import { addToVocabulary, takeFromVocabulary } from './vocabulary';

/** Parts the text's words from the note's, so that no match runs from one into the other. */
export const NOTE_MARK = '\n';

interface Entry {
  key: number;
  text: string | null;
  note: string | null;
  words: string | null;
}

async function add(db: Db, key: number, words: string): Promise<void> {
  await sql`insert into search_words values (${key}, ${words})`.execute(db);
  await sql`
    insert into search_terms (rowid, terms)
    values (cast(${key} as integer), ${indexTerms(words)})`.execute(db);
  await addToVocabulary(db, words);
}

async function erase(db: Db, key: number, words: string): Promise<void> {
  await sql`delete from search_words where key = ${key}`.execute(db);
  await sql`
    insert into search_terms (search_terms, rowid, terms)
    values ('delete', cast(${key} as integer), ${indexTerms(words)})`.execute(db);
  await takeFromVocabulary(db, words);
}

/**
 * Makes the index agree with these screenshots' rows: it adds, replaces or erases, and leaves alone
 * what has not changed. Call it in the transaction that wrote or deleted a page, a note or a row.
 */
export async function updateSearchIndex(db: Db, keys: readonly number[]): Promise<void> {
  // FTS5 writes a segment of its own whenever a rowid is lower than the one before.
  const ascending = [...new Set(keys)].sort((a, b) => a - b);
  const { rows } = await sql<Entry>`
    select listed.value as key, pages.text, screenshots.note, search_words.words
    from json_each(${JSON.stringify(ascending)}) as listed
    left join screenshots on screenshots.key = listed.value
    left join pages on pages.key = screenshots.key
    left join search_words on search_words.key = listed.value
    order by listed.key`.execute(db);

  for (const { key, text, note, words: before } of rows) {
    const after = text || note ? foldWords(text ?? '') + NOTE_MARK + foldWords(note ?? '') : null;
    if (after === before) continue;
    if (before !== null) await erase(db, key, before);
    if (after !== null) await add(db, key, after);
  }
}
