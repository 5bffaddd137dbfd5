import { sql } from 'kysely';
import type { OnProgress } from '@/core/api';
import type { Breathe } from '@/core/rules/breathe';
import { rowsOf } from '../bulk';
import type { Db } from '../schema';
import type { Store } from '../store';
import { settleKnownWords } from './known-words';

/*
 * The index usually erases a text at once, by rewriting each page that holds one of its terms. For
 * thousands of texts it is far quicker to mark them as deleted, and then rewrite the index once.
 * The database records that such a sweep is due, so that one cut short is taken up again.
 */

const PAGES_A_STEP = 200;
const USUAL = { 'secure-delete': 1, automerge: 4, crisismerge: 16, hashsize: 2 ** 20 };
/** A step writes one segment and merges none, since the sweep would do that again. */
const DEFERRING = { 'secure-delete': 0, automerge: 0, crisismerge: 128, hashsize: 2 ** 24 };

async function tell(tx: Db, command: string, value: number): Promise<void> {
  await sql`
    insert into search_terms (search_terms, rank)
    values (${command}, cast(${value} as integer))`.execute(tx);
}

async function numberFrom(db: Db, query: string): Promise<number> {
  const [row] = await rowsOf<{ value: number }>(db, sql.raw(`select (${query}) as value`));
  return row?.value ?? 0;
}

export async function isErasingDeferred(db: Db): Promise<boolean> {
  const setting = `select v from search_terms_config where k = 'secure-delete'`;
  return (await numberFrom(db, setting)) === 0;
}

async function deferring(tx: Db, work: () => Promise<void>): Promise<void> {
  for (const [name, value] of Object.entries(DEFERRING)) await tell(tx, name, value);
  await work();
  for (const [name, value] of Object.entries(USUAL)) await tell(tx, name, value);
}

/** The terms that this work deletes stay in the file until a sweep. */
export async function withErasingDeferred(tx: Db, work: () => Promise<void>): Promise<void> {
  await sql`update library set unswept = unswept + 1`.execute(tx);
  await deferring(tx, work);
}

/**
 * A negative number starts a merge of everything. FTS5 drops the marks of deleted terms only in a
 * merge into its top level, and it moves the segments up there only if they lie on several levels.
 * So a first merge is begun, a dummy row makes a segment beneath it, and the real merge follows.
 */
async function beginMerge(tx: Db): Promise<void> {
  const dummy = sql.raw(`${Number.MIN_SAFE_INTEGER}, 'z'`);
  await tell(tx, 'merge', -1);
  await sql`insert into search_terms (rowid, terms) values (${dummy})`.execute(tx);
  await sql`insert into search_terms (search_terms, rowid, terms) values ('delete', ${dummy})`.execute(
    tx,
  );
  await tell(tx, 'merge', -1);
}

/** False when nothing was left to merge. */
async function mergeSome(tx: Db): Promise<boolean> {
  const before = await numberFrom(tx, 'total_changes()');
  await tell(tx, 'merge', PAGES_A_STEP);
  // The command itself counts as one change.
  return (await numberFrom(tx, 'total_changes()')) - before > 1;
}

/** Merges all of the index's segments into one, in short steps, if that is due. */
export async function sweep(
  { db, write }: Store,
  breathe: Breathe,
  onProgress?: OnProgress,
): Promise<void> {
  const due = await numberFrom(db, 'select unswept from library');
  if (due === 0) return;
  const pages = 1 + (await numberFrom(db, 'select count(*) from search_terms_idx'));
  await write([], (tx) => deferring(tx, () => beginMerge(tx)));
  let done = 0;
  for (const step of [mergeSome, settleKnownWords]) {
    while (await write([], step)) {
      onProgress?.((done += PAGES_A_STEP), pages);
      await breathe();
    }
  }
  // Work that was deferred meanwhile needs a sweep of its own.
  await sql`update library set unswept = 0 where unswept = ${due}`.execute(db);
}
