import type { Generated, Kysely } from 'kysely';
import type { FailureCode } from '@/core/api/faults';
import type {
  Category,
  CleanupMark,
  DetailKind,
  Fingerprint,
  IndexState,
  Instant,
  Language,
  ReviewState,
} from '@/core/api/model';

export type Flag = 0 | 1;

/** Narrow, so that lists and counts never page through text. */
export interface ScreenshotRow {
  /** Unique, and ordered by capture time: the rowid here and in the search index. */
  key: number;
  /** The screenshot's own name, which stays when its picture is renamed or moved. */
  id: string;
  // As the library last listed it.
  asset_id: string;
  stamp: string;
  name: string;
  folder: string;
  /** Settled when the picture is first seen. Only an earlier record of it moves this back. */
  created_at: Instant;
  modified_at: Instant;
  width: number;
  height: number;
  // Its states, which `states/` explains and alone changes.
  index_state: IndexState;
  reread: 'edited' | 'asked' | null;
  attempts: number;
  failure: FailureCode | null;
  indexed_at: Instant | null;
  absence: 'unlisted' | 'gone' | 'vanished' | null;
  absent_at: Instant | null;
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
  cleanup: CleanupMark | null;
}

type Hashes = Pick<Fingerprint, 'hash' | 'origin' | 'digest' | 'sketch'>;

export interface FingerprintRow extends Hashes {
  key: number;
  /** When the library first listed it. */
  seen_at: Instant;
}

/** What the user made of a picture that is not here. */
export interface UnclaimedRow
  extends
    Hashes,
    Pick<
      ScreenshotRow,
      'id' | 'asset_id' | 'name' | 'created_at' | 'modified_at' | 'width' | 'height'
    > {
  /** Null for what came from a backup, and for removals that outlived "Delete all". */
  expires_at: Instant | null;
  /** JSON of `Choices`. */
  choices: string;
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
  /** When it was made, renamed or brought back. */
  changed_at: Instant;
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
  /** Deleted, or merged into a namesake by a restore. A later restore does not make them again. */
  former_collections: { id: string; at: Instant; merged_into: string | null };
  fingerprints: FingerprintRow;
  choice_dates: { key: number; subject: string; at: Instant };
  note_drafts: { key: number; text: string };
  unclaimed: UnclaimedRow;
  /** One row. */
  library: {
    /** Tells this library's notes from those of another, in a backup. */
    id: string;
    /** How many steps have left deleted terms in the search index. */
    unswept: number;
  };
  recent_searches: { turn: Generated<number>; query: string };
  search_words: { key: number; words: string };
}

export type Db = Kysely<Schema>;
