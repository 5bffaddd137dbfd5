import type { Generated, Kysely } from 'kysely';
import type { FailureCode } from '../faults';
import type { Category, DetailKind, IndexState, Instant, Language, ReviewState } from '../model';

export type Flag = 0 | 1;

/** Narrow, so that lists and counts never page through text. */
export interface ScreenshotRow {
  /** Unique, and ordered by capture time: the rowid here and in the search index. */
  key: number;
  id: string;
  name: string;
  folder: string;
  created_at: Instant;
  modified_at: Instant;
  width: number;
  height: number;
  index_state: IndexState;
  /**
   * Set on an indexed screenshot that waits to be read again, and stays findable meanwhile.
   * `replaced` has a new capture time, so it may turn out to be another picture.
   */
  reread: 'edited' | 'replaced' | null;
  attempts: number;
  failure: FailureCode | null;
  indexed_at: Instant | null;
  /**
   * Set while the library does not list it. Such a row is in no list. `gone`: the platform said once
   * that it does not exist. `vanished`: it went with many others, and waits for the user's word.
   */
  absence: 'unlisted' | 'gone' | 'vanished' | null;
  // Computed by the rules of `rules_version`.
  rules_version: number;
  language: Language | null;
  auto_category: Category;
  title: string | null;
  sensitive: Flag;
  /** As `42.50 USD`. */
  total: string | null;
  // Made by the user.
  manual_category: Category | null;
  review_state: ReviewState;
  note: string;
  manual_total: string | null;
}

export interface PageRow {
  key: number;
  /** JSON of `Secret[]`. */
  secrets: string;
  visual_hash: string | null;
  text: string;
  /** JSON of packed `PlacedLine[]`. */
  lines: string;
  /** JSON of `PlacedCode[]`. */
  codes: string;
  summary: string | null;
}

export interface DetailRow {
  key: number;
  position: number;
  start: number;
  end: number;
  kind: DetailKind;
  normalized: string;
  is_total: Flag;
}

/** One that is done or cancelled has no row. One whose time has passed is overdue. */
export interface ReminderRow {
  id: string;
  key: number;
  fire_at: Instant;
  note: string;
}

export interface CollectionRow {
  id: string;
  name: string;
  /** JSON of a `SavedSearch`; null for a collection that is filled by hand. */
  search: string | null;
}

export interface CollectionItemRow {
  collection_id: string;
  key: number;
}

export interface Schema {
  screenshots: ScreenshotRow;
  pages: PageRow;
  details: DetailRow;
  reminders: ReminderRow;
  collections: CollectionRow;
  collection_items: CollectionItemRow;
  recent_searches: { turn: Generated<number>; query: string };
  search_words: { key: number; words: string };
}

export type Db = Kysely<Schema>;
