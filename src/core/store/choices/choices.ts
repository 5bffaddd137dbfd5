import { sql } from 'kysely';
import type { Choices, Instant } from '@/core/api/model';
import { insertRows, listOf, rowsOf, updateRows, type Where } from '../bulk';
import type { Db } from '../schema';
import { dropPages } from '../screenshots/pages';
import { CARED_FOR, countShots } from '../screenshots/shots';
import { forgetSearchesOf } from '../search-index/recent';
import { updateSearchIndex } from '../search-index/search-index';
import { markBroughtBack, markRemoved, REMOVED } from '../states';

/** What a date in `Choices` is about. */
export type Subject =
  | 'note'
  | 'category'
  | 'reviewState'
  | 'total'
  | 'cleanup'
  | 'removed'
  | `reminder:${string}`
  | `collection:${string}`;

/** `holdsWork`, as a condition. */
export const HOLDS_WORK: Where = sql`(${CARED_FOR} or s.manual_category is not null)`;

/** The user has made any choice at all about it. */
export const HAS_CHOICES: Where = sql`(
  ${HOLDS_WORK} or ${REMOVED} or s.review_state != 'unreviewed' or s.cleanup is not null)`;

/** `Choices` as JSON. */
export const CHOICES = sql`json_object(
  'note', s.note, 'category', s.manual_category, 'reviewState', s.review_state,
  'total', s.manual_total, 'cleanup', s.cleanup, 'removed', json(iif(${REMOVED}, 'true', 'false')),
  'reminders', json((
    select json_group_array(json_object('id', id, 'fireAt', fire_at, 'note', note))
    from reminders where reminders.key = s.key)),
  'collectionIds', json((
    select json_group_array(collection_id) from collection_items where collection_items.key = s.key)),
  'dates', json((
    select json_group_object(subject, at) from choice_dates where choice_dates.key = s.key)))`;

/** Every command of the user's calls this, so that a restore can tell which choice is the later. */
export async function dateChoice(
  tx: Db,
  keys: readonly number[],
  subject: Subject,
  now: Instant,
): Promise<void> {
  const name = subject === 'note' ? sql`(select 'note:' || id from library)` : subject;
  // A choice is later than the one that it replaces, even if the clock was set back.
  await sql`
    insert into choice_dates select value, ${name}, ${now} from ${listOf(keys)} where true
    on conflict do update set at = max(excluded.at, at + 1)`.execute(tx);
}

export async function hasChoices(db: Db, key: number): Promise<boolean> {
  return (await countShots(db, sql`s.key = ${key} and ${HAS_CHOICES}`)) > 0;
}

export async function loadChoices(db: Db, keys: readonly number[]): Promise<Map<number, Choices>> {
  const rows = await rowsOf<{ key: number; choices: string }>(
    db,
    sql`select s.key, ${CHOICES} as choices from screenshots as s where s.key in ${listOf(keys)}`,
  );
  return new Map(rows.map(({ key, choices }) => [key, JSON.parse(choices)]));
}

async function saveLists(tx: Db, entries: readonly [number, Choices][]): Promise<void> {
  const reminders = entries.flatMap(([key, choices]) =>
    choices.reminders.map(({ id, fireAt, note }) => ({ id, key, fire_at: fireAt, note })),
  );
  // A reminder that went to another copy of its picture leaves the first.
  const moved = listOf(reminders.map(({ id }) => id));
  await tx.deleteFrom('reminders').where('id', 'in', moved).execute();
  await insertRows(tx, 'reminders', reminders);

  const collections = await tx.selectFrom('collections').select('id').execute();
  const existing = new Set(collections.map(({ id }) => id));
  await insertRows(
    tx,
    'collection_items',
    entries.flatMap(([key, { collectionIds }]) =>
      collectionIds.filter((id) => existing.has(id)).map((id) => ({ collection_id: id, key })),
    ),
  );
  await insertRows(
    tx,
    'choice_dates',
    entries.flatMap(([key, { dates }]) =>
      Object.entries(dates).map(([subject, at]) => ({ key, subject, at })),
    ),
  );
}

/** Replaces all that the user made of these screenshots. One that becomes removed loses its text. */
export async function saveChoices(
  tx: Db,
  choicesByKey: ReadonlyMap<number, Choices>,
): Promise<void> {
  if (choicesByKey.size === 0) return;
  const [keys, entries] = [[...choicesByKey.keys()], [...choicesByKey]];
  const keysIfRemoved = (removed: boolean): number[] =>
    keys.filter((key) => choicesByKey.get(key)?.removed === removed);

  await markBroughtBack(tx, keysIfRemoved(false));
  const removed = await markRemoved(tx, keysIfRemoved(true));
  if (removed.length > 0) {
    await forgetSearchesOf(tx, removed);
    await dropPages(tx, removed);
  }
  // A draft with nothing new in it would undo this change at the next start.
  await sql`
    delete from note_drafts where key in ${listOf(keys)} and exists (
      select 1 from screenshots as s where s.key = note_drafts.key and (${REMOVED} or s.note = text))
  `.execute(tx);

  await updateRows(
    tx,
    'screenshots',
    entries.map(([key, choices]) => ({
      key,
      note: choices.note,
      manual_category: choices.category,
      review_state: choices.reviewState,
      manual_total: choices.total,
      cleanup: choices.cleanup,
    })),
  );
  for (const table of ['reminders', 'collection_items', 'choice_dates'] as const)
    await tx.deleteFrom(table).where('key', 'in', listOf(keys)).execute();
  await saveLists(tx, entries);
  await updateSearchIndex(tx, keys);
}
