import { setTimeout } from 'node:timers/promises';
import { DatabaseSync } from '@photostructure/sqlite';
import { createPrivateFile } from '../adapters/private-files';
import { Refusal } from './refusal';

// A lock is an exclusive transaction on an empty SQLite file. The system ends it with its process,
// however that dies, and it has no time limit for a sleeping laptop to outlast.

export interface Lock {
  release(): void;
}

const SQLITE_BUSY = 5;
const PAUSE_MS = 50;
const MOST_TRIES = 400;

/** Keeps the garbage collector from ending a lock. */
const held = new Set<object>();

/** Null while it is held, by this process or another. */
export function tryLock(path: string): Lock | null {
  createPrivateFile(path);
  const file = new DatabaseSync(path);
  try {
    file.exec('pragma journal_mode = memory; begin exclusive');
  } catch (error) {
    file.close();
    if ((error as { errcode?: number }).errcode === SQLITE_BUSY) return null;
    throw error;
  }
  held.add(file);
  return { release: () => void (held.delete(file) && file.close()) };
}

/** Repeats an attempt that answers with null while another process is in its way. */
export async function patiently<Value>(attempt: () => Promise<Value | null>): Promise<Value> {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const value = await attempt();
    if (value !== null) return value;
    // Uneven, so that two processes that met once do not meet again.
    await setTimeout(2 * PAUSE_MS * Math.random());
  }
  throw new Refusal(NO_ANSWER);
}

export const NO_ANSWER =
  'Another Screenshot Search holds this library and does not answer. Stop it, and try again.';

export async function withLock<Value>(path: string, work: () => Promise<Value>): Promise<Value> {
  const lock = await patiently(async () => tryLock(path));
  return work().finally(lock.release);
}
