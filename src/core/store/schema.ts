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
  attempts: number;
  failure: FailureCode | null;
  indexed_at: Instant | null;
  /** Set while the library does not list it. Such a row is in no list and no count. */
  missing_since: Instant | null;
  visual_hash: string | null;
  // Computed by the rules of `rules_version`.
  rules_version: number;
  language: Language | null;
  auto_category: Category;
  title: string | null;
  sensitive: Flag;
  total_minor: number | null;
  total_currency: string | null;
  // Made by the user.
  manual_category: Category | null;
  review_state: ReviewState;
  note: string;
  manual_total_minor: number | null;
  manual_total_currency: string | null;
}

export interface PageRow {
  key: number;
  text: string;
  /** Packed `PlacedLine[]`. */
  lines: string;
  /** JSON of `PlacedCode[]`. */
  codes: string;
  /** JSON of `Secret[]`. */
  secrets: string;
  summary: string | null;
}

export interface DetailRow {
  key: number;
  start: number;
  end: number;
  kind: DetailKind;
  normalized: string;
  is_total: Flag;
}

export interface ReminderRow {
  id: string;
  key: number;
  fire_at: Instant;
  note: string;
  state: 'scheduled' | 'fired' | 'done' | 'cancelled';
}

export interface CollectionRow {
  id: string;
  name: string;
  /** JSON of a `SavedSearch`; null for a collection that is filled by hand. */
  search: string | null;
  created_at: Instant;
}

export interface CollectionItemRow {
  collection_id: string;
  key: number;
}

export interface RecentSearchRow {
  query: string;
  used_at: Instant;
}

export interface Schema {
  screenshots: ScreenshotRow;
  pages: PageRow;
  details: DetailRow;
  reminders: ReminderRow;
  collections: CollectionRow;
  collection_items: CollectionItemRow;
  recent_searches: RecentSearchRow;
}
