import { bytesToHex } from '@noble/hashes/utils.js';
import { sql } from 'kysely';
import pLimit, { type LimitFunction } from 'p-limit';
import type { SettingsStore, Topic } from '@/core/api';
import { Fault, faultCodeOf } from '@/core/api/faults';
import type { Ports } from '@/core/api/ports';
import { createSignal, type Signal } from '@/core/rules/signal';
import { openDatabase, type Database } from '@/core/store/database';
import type { Db } from '@/core/store/schema';
import { loadPremium, type PremiumKeeper } from '../premium/premium';
import { loadDiagnostics, type DiagnosticLog } from '../settings/diagnostics';
import { loadSettings } from '../settings/settings';

type Write = <Value>(topics: readonly Topic[], work: (tx: Db) => Promise<Value>) => Promise<Value>;

/** What every service stands on. */
export interface Core {
  ports: Ports;
  database: Database;
  db: Db;
  settings: SettingsStore;
  premium: PremiumKeeper;
  log: DiagnosticLog;
  changes: Signal<readonly Topic[]>;
  /** One transaction, then one change event. */
  write: Write;
  /** A write that deletes text: afterwards no file holds it. */
  erase: Write;
  /** Empties the write-ahead log, which still holds deleted text. */
  checkpoint(): Promise<void>;
  /** For commands of many transactions, which must not run into each other. */
  alone: LimitFunction;
  requirePremium(): void;
  /** Lets the screen draw in the middle of long work. */
  breathe(): Promise<void>;
  /** For upkeep that nobody waits for, and that the next start or foreground repeats. */
  detach(work: Promise<unknown>): void;
  /** Resolves when no detached work is left. */
  quiet(): Promise<void>;
  newId(): string;
}

export async function openCore(ports: Ports): Promise<Core> {
  const changes = createSignal<readonly Topic[]>();
  const database = await openDatabase(ports.database, ports.clock);
  const settings = await loadSettings(ports, () => changes.send(['settings']));
  const premium = await loadPremium(ports, () => changes.send(['entitlement']));
  const log = await loadDiagnostics(ports, settings);
  const { db } = database;
  const detached = new Set<Promise<unknown>>();

  const write: Write = async (topics, work) => {
    const value = await db.transaction().execute(work);
    if (topics.length > 0) changes.send(topics);
    return value;
  };

  async function checkpoint(): Promise<void> {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
  }

  return {
    ports,
    database,
    db,
    settings,
    premium,
    log,
    changes,
    write,
    async erase(topics, work) {
      const value = await write(topics, work);
      await checkpoint();
      return value;
    },
    checkpoint,
    alone: pLimit(1),
    requirePremium() {
      if (!premium.current().isPremium) throw new Fault('premium_required');
    },
    breathe: () => new Promise((resolve) => ports.clock.after(0, resolve)),
    detach(work) {
      const watched: Promise<unknown> = work
        .catch((error: unknown) => log.add({ event: 'fault', code: faultCodeOf(error) }))
        .finally(() => detached.delete(watched));
      detached.add(watched);
    },
    async quiet() {
      while (detached.size > 0) await Promise.all(detached);
    },
    newId: () => bytesToHex(ports.system.randomBytes(8)),
  };
}
