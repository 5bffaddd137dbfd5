import type { WriteChunk } from './device';
import type { Result } from './faults';
import type { Filter, OnProgress, Shot, Slice, SliceRequest, Undo } from './library';
import type { Instant, Money } from './model';

export const SMART_COLLECTIONS = ['receiptsThisMonth', 'travelPlans', 'savedLinks'] as const;
export type SmartKey = (typeof SMART_COLLECTIONS)[number];

export interface SavedSearch {
  query: string;
  filter: Filter;
}

export type Collection = {
  /** Premium only, and the user is not: it has no count and no covers. */
  locked: boolean;
  count: number;
  /** The newest three. */
  covers: Shot[];
} & (
  | { kind: 'smart'; id: SmartKey }
  | { kind: 'manual'; id: string; name: string }
  | { kind: 'search'; id: string; name: string; search: SavedSearch }
);

export type NameRefusal = 'name_empty' | 'name_taken';

/** What is premium rejects with the fault `premium_required`, here and in every other service. */
export interface Collections {
  /** The smart ones, then the user's by name. */
  list(): Promise<Collection[]>;
  shots(id: string, slice: SliceRequest): Promise<Slice<Shot>>;
  /** The ids of the hand-filled collections that hold a screenshot. */
  holding(screenshotId: string): Promise<string[]>;
  /** Answers with the new id. */
  create(name: string, search?: SavedSearch): Promise<Result<string, NameRefusal>>;
  rename(id: string, name: string): Promise<Result<void, NameRefusal>>;
  delete(id: string): Promise<Undo>;
  add(id: string, screenshotIds: readonly string[]): Promise<Undo>;
  take(id: string, screenshotIds: readonly string[]): Promise<Undo>;
}

export interface MonthSpending {
  start: Instant;
  receipts: number;
  /** One sum a currency, the most used first. */
  sums: Money[];
}

export interface Spending {
  /** The last `count` calendar months, oldest first and empty ones included. */
  months(count: number): Promise<MonthSpending[]>;
  /** Takes the amount as typed. Null returns to the detected total. */
  correctTotal(
    screenshotId: string,
    total: { amount: string; currency: string } | null,
  ): Promise<Result<void, 'bad_amount' | 'bad_currency'>>;
  /** Writes every receipt as CSV, under these column headings. */
  exportCsv(
    write: WriteChunk,
    headings: Record<'date' | 'title' | 'amount' | 'currency' | 'note' | 'file', string>,
  ): Promise<void>;
}

export interface DuplicateGroup {
  /** The one worth keeping. */
  best: Shot;
  others: Shot[];
}

export interface StaleShot {
  shot: Shot;
  reason: 'past_trip' | 'old_code';
}

/** The ids of one picture's copies. */
export interface Copies {
  keep: string;
  others: string[];
}

/** Leaves out what is archived or dismissed, and changes nothing unasked. */
export interface Cleanup {
  duplicates(onProgress?: OnProgress): Promise<DuplicateGroup[]>;
  stale(): Promise<StaleShot[]>;
  /** Stops suggesting these: all of a group, or one stale screenshot. */
  dismiss(ids: readonly string[]): Promise<Undo>;
  /** The kept copy takes over the others' notes, reminders and collections. They are no spending any more. */
  archiveCopies(groups: readonly Copies[]): Promise<Undo>;
  /** Likewise, but deletes the others from the library. False when the user declines. */
  deleteCopies(group: Copies): Promise<boolean>;
}
