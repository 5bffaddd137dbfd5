import { toHex } from '@exodus/bytes/hex.js';
import type { CarryRefusal, CarryReport, CarryWay, OnProgress } from '@/core/api';
import type { Result } from '@/core/api/faults';

// How a page hands the launcher a library that version 1.1 or earlier kept in the browser.

/** Those versions' other preferences are a cache of the purchase, a log, and whether the tab was hidden. */
export const CARRIED_PREFERENCES = [
  'settings',
  'local-store',
  'access',
  'indexing',
  'removals',
] as const;

/** The database, and the files from which SQLite recovers its last changes. */
export const DATABASE_FILE = /^library\.db(-wal|-journal)?$/;
export const DAMAGED_FILE = /^damaged-[\w.-]{1,100}$/;

export interface Piece {
  bytes: Uint8Array;
  checksum: string;
}

export interface OfferedFile {
  /** A `DATABASE_FILE` or a `DAMAGED_FILE`. */
  name: string;
  size: number;
  read(offset: number, length: number): Promise<Piece>;
}

export interface Offer {
  libraryId: string;
  preferences: Partial<Record<(typeof CARRIED_PREFERENCES)[number], string>>;
  files: OfferedFile[];
}

export interface CarryOverCalls {
  /** Those of these ids that belong to one of this library's folders. */
  recognize(libraryIds: readonly string[]): Promise<string[]>;
  /** Only after a success may the page erase what it offered. */
  take(
    offer: Offer,
    way: CarryWay,
    onProgress?: OnProgress,
  ): Promise<Result<CarryReport, CarryRefusal>>;
}

export async function checksumOf(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes)));
}
