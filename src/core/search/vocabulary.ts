import { sql, type Kysely } from 'kysely';
import type { Schema } from '../store/schema';
import { isCjk, splitWords } from '../text/words';

const SHORTEST = 3;
const LONGEST = 32;
const LOOK_ALIKES: Record<string, string> = { 0: 'o', 1: 'l', i: 'l', 5: 's', 8: 'b' };

/** Words that a recogniser confuses have one shape: "reservati0n" and "reservation". */
export function shapeOf(word: string): string {
  return word.replace(/[01i58]/g, (character) => LOOK_ALIKES[character] ?? character);
}

function entriesOf(words: string): string {
  const entries = [...new Set(splitWords(words))]
    .filter((word) => word.length >= SHORTEST && word.length <= LONGEST)
    .filter((word) => !isCjk(word) && /\D/.test(word));
  const shapes = shapeOf(entries.join(' ')).split(' ');
  return JSON.stringify(entries.map((word, index) => [shapes[index], word]));
}

export async function addToVocabulary(db: Kysely<Schema>, words: string): Promise<void> {
  await sql`
    insert into search_vocabulary (shape, word, uses)
    select value ->> 0, value ->> 1, 1 from json_each(${entriesOf(words)}) where true
    on conflict do update set uses = uses + 1`.execute(db);
}

export async function takeFromVocabulary(db: Kysely<Schema>, words: string): Promise<void> {
  const listed = sql`(shape, word) in (select value ->> 0, value ->> 1 from json_each(${entriesOf(words)}))`;
  await sql`delete from search_vocabulary where ${listed} and uses = 1`.execute(db);
  await sql`update search_vocabulary set uses = uses - 1 where ${listed}`.execute(db);
}
