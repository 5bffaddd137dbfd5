import { Mutex } from 'es-toolkit/promise/mutex';
import {
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Driver,
} from 'kysely';
import { Fault } from '@/core/api/faults';
import type { Clock, DatabaseFile, SqlConnection, SqlValue } from '@/core/api/ports';
import { migrate } from './migrations';
import type { Db } from './schema';

export interface Database {
  db: Db;
  /** Deletes the files and starts an empty database behind the same `db`. */
  replace(): Promise<void>;
  close(): Promise<void>;
}

const PRAGMAS = [
  'journal_mode = wal',
  'synchronous = normal',
  'foreign_keys = on',
  // Deleted text is overwritten, and no sort spills it into a temporary file.
  'secure_delete = on',
  'temp_store = memory',
  'cache_size = -16000',
  // A search reads hundreds of scattered pages. Mapped, each costs no system call.
  'mmap_size = 268435456',
];

function explained(error: unknown): unknown {
  const message = String(error);
  if (/disk is full|SQLITE_FULL|quota|no space/i.test(message))
    return new Fault('disk_full', { cause: error });
  if (/image is malformed|malformed database|not a database|SQLITE_CORRUPT/i.test(message))
    return new Fault('database_damaged', { cause: error });
  return error;
}

async function connect(file: DatabaseFile, clock: Clock): Promise<SqlConnection> {
  let connection: SqlConnection | undefined;
  try {
    connection = await file.open();
    for (const pragma of PRAGMAS) await connection.execute(`pragma ${pragma}`, []);
    await migrate(connection, clock.now());
    return connection;
  } catch (error) {
    await connection?.close();
    throw explained(error);
  }
}

/** One connection, lent to one statement or transaction at a time. */
export async function openDatabase(file: DatabaseFile, clock: Clock): Promise<Database> {
  let connection = await connect(file, clock);
  const loan = new Mutex();

  async function execute(sql: string, parameters: readonly unknown[] = []): Promise<unknown[]> {
    try {
      return await connection.execute(sql, parameters as SqlValue[]);
    } catch (error) {
      throw explained(error);
    }
  }

  const lent: DatabaseConnection = {
    executeQuery: async <Row>({ sql, parameters }: CompiledQuery) => ({
      rows: (await execute(sql, parameters)) as Row[],
    }),
    streamQuery() {
      throw new Error('The database port does not stream.');
    },
  };
  const driver: Driver = {
    init: async () => undefined,
    destroy: async () => undefined,
    acquireConnection: () => loan.acquire().then(() => lent),
    releaseConnection: async () => loan.release(),
    beginTransaction: async () => void (await execute('begin immediate')),
    commitTransaction: async () => void (await execute('commit')),
    // A full disk rolls back by itself. Its error must reach the caller, not this one.
    rollbackTransaction: async () => void (await execute('rollback').catch(() => undefined)),
  };

  const db: Db = new Kysely({
    dialect: {
      createDriver: () => driver,
      createAdapter: () => new SqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (database) => new SqliteIntrospector(database),
    },
  });

  // `db.connection()` takes the loan, so that no statement runs meanwhile.
  return {
    db,
    replace: () =>
      db.connection().execute(async () => {
        await connection.close();
        try {
          await file.destroy();
        } finally {
          connection = await connect(file, clock);
        }
      }),
    close: () => db.connection().execute(() => connection.close()),
  };
}
