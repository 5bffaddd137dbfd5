import { sql } from 'kysely';
import type { Undo } from '@/core/api';
import type { Choices } from '@/core/api/model';
import { groupBy } from '@/core/rules/lists';
import { listOf, rowsOf, type Where } from '@/core/store/bulk';
import { dateChoice } from '@/core/store/choices';
import type { Db } from '@/core/store/schema';
import { keysOf } from '@/core/store/shots';
import type { Core } from '../shared/core';

const COLUMNS = { reviewState: 'review_state', category: 'manual_category', cleanup: 'cleanup' };

/** Makes one choice for many screenshots. The undo touches only those that it changed. */
export function setField<Field extends keyof typeof COLUMNS>(
  core: Core,
  where: Where,
  field: Field,
  value: Choices[Field],
): Promise<{ count: number; undo: Undo }> {
  const column = sql.id(COLUMNS[field]);

  async function set(tx: Db, rows: readonly { id: string }[], to: unknown): Promise<void> {
    const keys = await keysOf(
      tx,
      rows.map(({ id }) => id),
    );
    await sql`update screenshots set ${column} = ${to} where key in ${listOf(keys)}`.execute(tx);
    await dateChoice(tx, keys, field, core.ports.clock.now());
  }

  return core.write(['screenshots'], async (tx) => {
    const changed = await rowsOf<{ id: string; was: unknown }>(
      tx,
      sql`select s.id, ${column} as was from screenshots as s where ${where} and ${column} is not ${value}`,
    );
    await set(tx, changed, value);
    const undo: Undo = () =>
      core.write(['screenshots'], async (later) => {
        for (const [was, rows] of groupBy(changed, (row) => row.was)) await set(later, rows, was);
      });
    return { count: changed.length, undo };
  });
}
