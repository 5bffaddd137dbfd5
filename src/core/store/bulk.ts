import { sql, type RawBuilder } from 'kysely';
import type { Db, Schema } from './schema';

// Many values travel as one JSON parameter: there is no limit on their number, the statement's text
// stays the same, and the engine's own JSON code does the work that is slow without a JIT.

/** A condition on the `screenshots` table under the name `s`. */
export type Where = RawBuilder<unknown>;

/** The right side of an `in`. */
export function listOf<Value extends string | number>(values: readonly Value[]): RawBuilder<Value> {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

export async function rowsOf<Row>(db: Db, query: RawBuilder<Row>): Promise<Row[]> {
  return (await query.execute(db)).rows;
}

function asTuples(rows: readonly object[]): { columns: string[]; json: string } {
  const columns = Object.keys(rows[0] ?? {});
  const tuples = rows.map((row) => columns.map((name) => (row as Record<string, unknown>)[name]));
  return { columns, json: JSON.stringify(tuples) };
}

/** Inserts rows that all have the same columns, and passes over those that exist. */
export async function insertRows<Table extends keyof Schema>(
  db: Db,
  table: Table,
  rows: readonly Partial<Schema[Table]>[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, json } = asTuples(rows);
  await sql`
    insert into ${sql.table(table)} (${sql.join(columns.map((name) => sql.id(name)))})
    select ${sql.raw(columns.map((_, at) => `value ->> ${at}`).join())} from json_each(${json})
    where true on conflict do nothing`.execute(db);
}

/** Sets the same columns of many rows, each to its own values. */
export async function updateRows<Table extends 'screenshots' | 'fingerprints'>(
  db: Db,
  table: Table,
  rows: readonly (Partial<Schema[Table]> & { key: number })[],
): Promise<void> {
  if (rows.length === 0) return;
  const { columns, json } = asTuples(rows);
  const given = (name: string): RawBuilder<unknown> =>
    sql.raw(`given.value ->> ${columns.indexOf(name)}`);
  const changes = columns
    .filter((name) => name !== 'key')
    .map((name) => sql`${sql.id(name)} = ${given(name)}`);
  await sql`
    update ${sql.table(table)} as target set ${sql.join(changes)} from json_each(${json}) as given
    where target.key = ${given('key')}`.execute(db);
}
