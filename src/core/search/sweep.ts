import { sql } from 'kysely';
import { rowsOf } from '../store/bulk';
import type { Db } from '../store/schema';
import { settleVocabulary } from './vocabulary';

/*
 * The index usually erases a text at once, by rewriting each page that holds one of its terms. For
 * thousands of texts it is far quicker to mark them as deleted, and then rewrite the index once.
 * FTS5's own setting records that such a sweep is due, so that one cut short is taken up again.
 */

const PAGES_A_STEP = 200;

async function tell(tx: Db, command: 'secure-delete' | 'merge', value: number): Promise<void> {
  await sql`
    insert into search_terms (search_terms, rank)
    values (${command}, cast(${value} as integer))`.execute(tx);
}

async function numberFrom(db: Db, query: string): Promise<number> {
  const [row] = await rowsOf<{ value: number }>(db, sql.raw(`select (${query}) as value`));
  return row?.value ?? 0;
}

export async function isSweepDue(db: Db): Promise<boolean> {
  return (
    (await numberFrom(db, `select v from search_terms_config where k = 'secure-delete'`)) === 0
  );
}

/** From here until the end of a sweep, deleted terms stay in the file. */
export function deferErasing(tx: Db): Promise<void> {
  return tell(tx, 'secure-delete', 0);
}

/** Starts to merge all of the index's segments into one. Answers with about how many steps follow. */
export async function beginSweep(tx: Db): Promise<number> {
  await deferErasing(tx);
  await tell(tx, 'merge', -1);
  return Math.ceil((await numberFrom(tx, 'select count(*) from search_terms_idx')) / PAGES_A_STEP);
}

/** False when nothing was left to do, and the index erases at once again. */
export async function continueSweep(tx: Db): Promise<boolean> {
  const before = await numberFrom(tx, 'total_changes()');
  await tell(tx, 'merge', PAGES_A_STEP);
  // The command itself counts as one change.
  if ((await numberFrom(tx, 'total_changes()')) - before > 1) return true;
  if (await settleVocabulary(tx)) return true;
  await tell(tx, 'secure-delete', 1);
  return false;
}
