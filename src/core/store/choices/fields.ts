import { sql } from 'kysely';
import type { Choices, Instant } from '@/core/api/model';
import { groupBy } from '@/core/rules/lists';
import { listOf, rowsOf, type Where } from '../bulk';
import type { Db } from '../schema';
import { onShelf } from '../screenshots/shelves';
import { keyOf, keysOf } from '../screenshots/shots';
import { VISIBLE } from '../states';
import { dateChoice } from './choices';

const COLUMNS = { reviewState: 'review_state', category: 'manual_category', cleanup: 'cleanup' };

type Field = keyof typeof COLUMNS;

/** A choice that can be made for many screenshots at once. */
export type FieldChoice = { [Name in Field]: { field: Name; value: Choices[Name] } }[Field];

/** The screenshots that it is made for. */
export type Selection = { ids: readonly string[] } | { inInboxBefore: Instant };

/** A screenshot that a choice changed, and the value that it had. */
interface Changed {
  id: string;
  was: string | null;
}

function selected(selection: Selection): Where {
  return 'ids' in selection
    ? sql`${VISIBLE} and s.id in ${listOf(selection.ids)}`
    : sql`${onShelf('inbox')} and s.created_at < ${selection.inInboxBefore}`;
}

async function set(
  tx: Db,
  rows: readonly Changed[],
  { field, value }: { field: Field; value: string | null },
  now: Instant,
): Promise<void> {
  const keys = await keysOf(
    tx,
    rows.map(({ id }) => id),
  );
  const column = sql.id(COLUMNS[field]);
  await sql`update screenshots set ${column} = ${value} where key in ${listOf(keys)}`.execute(tx);
  await dateChoice(tx, keys, field, now);
}

/** Answers with the screenshots that had another value. */
export async function setField(
  tx: Db,
  selection: Selection,
  choice: FieldChoice,
  now: Instant,
): Promise<Changed[]> {
  const column = sql.id(COLUMNS[choice.field]);
  const changed = await rowsOf<Changed>(
    tx,
    sql`
      select s.id, ${column} as was from screenshots as s
      where ${selected(selection)} and ${column} is not ${choice.value}`,
  );
  await set(tx, changed, choice, now);
  return changed;
}

/** Gives back the values that `setField` replaced. */
export async function revertField(
  tx: Db,
  changed: readonly Changed[],
  field: Field,
  now: Instant,
): Promise<void> {
  for (const [value, rows] of groupBy(changed, ({ was }) => was))
    await set(tx, rows, { field, value }, now);
}

/** Null returns to the detected total. */
export async function saveCorrectedTotal(
  tx: Db,
  id: string,
  total: Choices['total'],
  now: Instant,
): Promise<void> {
  const key = await keyOf(tx, id);
  await tx.updateTable('screenshots').set({ manual_total: total }).where('key', '=', key).execute();
  await dateChoice(tx, [key], 'total', now);
}

/** The ids of the screenshots that Clean up is not to suggest. */
export async function dismissedIds(db: Db): Promise<Set<string>> {
  const rows = await db
    .selectFrom('screenshots')
    .select('id')
    .where('cleanup', '=', 'dismissed')
    .execute();
  return new Set(rows.map(({ id }) => id));
}
