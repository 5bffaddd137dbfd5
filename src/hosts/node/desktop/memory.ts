import { Session } from 'node:inspector/promises';
import { performance } from 'node:perf_hooks';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DatabaseFile, SqlConnection, Unsubscribe } from '@/core/api/ports';

const CHECK_MS = 10_000;
/** The share of its time that an idle process works at most. */
const IDLE = 0.05;
const GROWTH_WORTH_A_TRIM = 20_000_000;

/** Within the process, with no port. Unlike `gc()`, it also shrinks the heap. */
async function collectGarbage(): Promise<void> {
  const session = new Session();
  session.connect();
  await session.post('HeapProfiler.collectGarbage');
  // A session must not end while it delivers an answer.
  await nextTurn();
  session.disconnect();
}

/** The pages stay in the system's own cache, so the next search finds them all the same. */
async function dropPages({ execute }: SqlConnection): Promise<void> {
  const [mapping] = await execute('pragma mmap_size', []);
  for (const pragma of [
    'mmap_size = 0',
    `mmap_size = ${Number(mapping?.mmap_size)}`,
    'shrink_memory',
  ])
    await execute(`pragma ${pragma}`, []);
}

/**
 * V8 and SQLite free memory only when they need room, so an idle process would keep the hundreds of
 * megabytes of a large listing. Answers with the database to use, whose connection it has to know.
 */
export function trimMemoryWhenIdle(file: DatabaseFile): {
  database: DatabaseFile;
  stop: Unsubscribe;
} {
  let connection: SqlConnection | undefined;
  let trimmedTo = process.memoryUsage.rss();
  let lastCheck = performance.eventLoopUtilization();

  async function check(): Promise<void> {
    const { utilization } = performance.eventLoopUtilization(lastCheck);
    lastCheck = performance.eventLoopUtilization();
    if (utilization > IDLE || process.memoryUsage.rss() < trimmedTo + GROWTH_WORTH_A_TRIM) return;
    if (connection) await dropPages(connection);
    await collectGarbage();
    trimmedTo = process.memoryUsage.rss();
  }

  async function open(): Promise<SqlConnection> {
    const { execute, close } = (connection = await file.open());
    return {
      execute,
      close() {
        connection = undefined;
        return close();
      },
    };
  }

  const timer = setInterval(() => void check().catch(console.error), CHECK_MS).unref();
  return { database: { ...file, open }, stop: () => clearInterval(timer) };
}
