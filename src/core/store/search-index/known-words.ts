import { sql, type RawBuilder } from 'kysely';
import { startsWords } from '@/core/rules/search/index-terms';
import type { SimilarWord } from '@/core/rules/search/near-variants';
import { isCjk, splitWords } from '@/core/rules/text/words';
import type { Db } from '../schema';

// The words that occur in the library, kept in `search_vocabulary`. Typos are looked up among them.

const SHORTEST = 3;
const LONGEST = 32;
const SHORTEST_WITH_A_TYPO = 4;
/** From this length on, a word with a typo may also be unfinished. */
const SHORTEST_UNFINISHED = 6;
const MOST_SIMILAR_WORDS = 8;
/** Uses are counted up to here, so that a common word costs no write. */
const COMMON = 8;
/** Stands for the uses of a common word that may have lost its last. */
const IN_DOUBT = COMMON + 1;
const LOOKED_UP_A_STEP = 1_000;
const SHAPE_ALPHABET = [...'abcdefghjklmnopqrstuvwxyz234679'];
const LOOK_ALIKES: Record<string, string> = { 0: 'o', 1: 'l', i: 'l', 5: 's', 8: 'b' };

/** Words that a recogniser confuses have one shape: "reservati0n" and "reservation". */
function shapeOf(word: string): string {
  return word.replace(/[01i58]/g, (character) => LOOK_ALIKES[character] ?? character);
}

/** A table of each word, its shape, and how many of the texts have it. */
function entriesOf(texts: readonly string[]): RawBuilder<unknown> {
  const uses = new Map<string, number>();
  for (const words of texts)
    for (const word of new Set(splitWords(words))) uses.set(word, (uses.get(word) ?? 0) + 1);
  const kept = [...uses.keys()]
    .filter((word) => word.length >= SHORTEST && word.length <= LONGEST)
    .filter((word) => !isCjk(word) && /\D/.test(word));
  const shapes = shapeOf(kept.join(' ')).split(' ');
  const entries = JSON.stringify(kept.map((word, index) => [shapes[index], word, uses.get(word)]));
  return sql`(select value ->> 0 as shape, value ->> 1 as word, value ->> 2 as texts from json_each(${entries}))`;
}

export async function addKnownWords(db: Db, texts: readonly string[]): Promise<void> {
  await sql`
    insert into search_vocabulary (shape, word, uses)
    select shape, word, min(texts, ${COMMON}) from ${entriesOf(texts)} where true
    on conflict do update set uses = min(uses + excluded.uses, ${COMMON}) where uses < ${COMMON}
  `.execute(db);
}

/** Whether a common word is still in use, only the index can say. */
async function lookUp(db: Db, doubtful: readonly { shape: string; word: string }[]): Promise<void> {
  const entries = sql`json_each(${JSON.stringify(
    doubtful.map(({ shape, word }) => [shape, word, startsWords(word), ` ${word} `]),
  )})`;
  await sql`
    delete from search_vocabulary where (shape, word) in (
      select value ->> 0, value ->> 1 from ${entries} where not exists (
        select 1 from search_terms as t cross join search_words as w on w.key = t.rowid
        where search_terms match value ->> 2 and instr(w.words, value ->> 3)))`.execute(db);
  await sql`
    update search_vocabulary set uses = ${COMMON}
    where (shape, word) in (select value ->> 0, value ->> 1 from ${entries})`.execute(db);
}

/** With `lookUpLater`, the common words wait for `settleKnownWords`. */
export async function takeKnownWords(
  db: Db,
  texts: readonly string[],
  { lookUpLater }: { lookUpLater: boolean },
): Promise<void> {
  const taken = entriesOf(texts);
  const listed = sql`(shape, word) in (select shape, word from ${taken})`;
  await sql`
    update search_vocabulary as v set uses = iif(uses < ${COMMON}, uses - texts, ${IN_DOUBT})
    from ${taken} as taken where v.shape = taken.shape and v.word = taken.word and uses != ${IN_DOUBT}
  `.execute(db);
  await sql`delete from search_vocabulary where ${listed} and uses <= 0`.execute(db);
  if (!lookUpLater) await settleKnownWords(db, sql`and ${listed}`);
}

/** Looks up some of the words in doubt. False when there was none. */
export async function settleKnownWords(
  db: Db,
  which: RawBuilder<unknown> = sql`limit ${LOOKED_UP_A_STEP}`,
): Promise<boolean> {
  const { rows } = await sql<{ shape: string; word: string }>`
    select shape, word from search_vocabulary where uses = ${IN_DOUBT} ${which}`.execute(db);
  if (rows.length > 0) await lookUp(db, rows);
  return rows.length > 0;
}

/** The shapes one typo away: a letter dropped, added, changed or swapped, or "rn" for "m". */
function typosOf(shape: string): string[] {
  const typos = [shape.replace('rn', 'm'), shape.replace('m', 'rn'), shape.replace('vv', 'w')];
  for (let at = 0; at <= shape.length; at++) {
    const head = shape.slice(0, at);
    const rest = shape.slice(at);
    const tail = rest.slice(1);
    typos.push(head + tail, head + rest.charAt(1) + rest.charAt(0) + rest.slice(2));
    for (const letter of SHAPE_ALPHABET) typos.push(head + letter + rest, head + letter + tail);
  }
  return typos;
}

/** Misread ones come first, and then the most used. */
export async function findSimilarWords(db: Db, word: string): Promise<SimilarWord[]> {
  if (word.length < SHORTEST || word.length > LONGEST) return [];
  const shape = shapeOf(word);
  // A number with another digit is another number.
  const typos = word.length >= SHORTEST_WITH_A_TYPO && /\D/.test(word) ? typosOf(shape) : [];
  // An unfinished word keeps its last letter, or it would stand for all that starts like it.
  const open = word.length >= SHORTEST_UNFINISHED ? shape.slice(-1) : '';
  const { rows } = await sql<{ similar: string; whole: number }>`
    select substr(word, 1, length(value)) as similar, min(shape = value) as whole
    from json_each(${JSON.stringify([shape, ...typos])}) cross join search_vocabulary
    where shape between value and iif(substr(value, -1) = ${open}, value || char(1114111), value)
    group by similar having instr(similar, ${word}) = 0
    order by max(value = ${shape}) desc, max(uses) desc, similar
    limit ${MOST_SIMILAR_WORDS}`.execute(db);
  return rows.map(({ similar, whole }) => ({ word: similar, whole: whole === 1 }));
}
