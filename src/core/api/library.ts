import type { FailureCode, FaultCode } from './faults';
import type {
  Category,
  Detail,
  IndexState,
  Instant,
  Language,
  Money,
  NamedPicture,
  PassedOver,
  Period,
  PictureRef,
  PlacedLine,
  ReviewState,
} from './model';
import type { PhotoAccess } from './ports';

/** Puts back what a command changed. */
export type Undo = (onProgress?: OnProgress) => Promise<void>;

/** Reports long work: `done` of `total` steps. */
export type OnProgress = (done: number, total: number) => void;

/** A screenshot as lists show it. */
export interface Shot {
  /** Stays the same when the picture is renamed or moved. */
  id: string;
  picture: PictureRef;
  name: string;
  createdAt: Instant;
  width: number;
  height: number;
  indexState: IndexState;
  /** Why the last reading failed. An indexed screenshot still has the text of the one before. */
  failure: FailureCode | null;
  category: Category;
  reviewState: ReviewState;
  title: string | null;
  /** Holds a secret, such as a password, a code, a key or a card number. */
  sensitive: boolean;
  hasReminder: boolean;
  /** The user's correction, else the detected total. */
  total: Money | null;
}

export interface ShotDetail extends Shot {
  text: string;
  lines: PlacedLine[];
  language: Language | null;
  details: Detail[];
  /** `locked` where there is one and the user is not premium. */
  summary: { text: string } | 'locked' | null;
  autoCategory: Category;
  categoryManual: boolean;
  totalManual: boolean;
  note: string;
}

export interface Filter {
  category?: Category;
  period?: Period;
  hasReminder?: boolean;
  /** Bounds, both included, on the total (any price where there is none), in whole currency units. */
  amount?: { min?: number; max?: number; currency?: string };
}

/**
 * `library`: all but archived and removed. `inbox`: indexed and unreviewed.
 * `failed`: not read, with the reason. Missing screenshots are on no shelf.
 */
export type Shelf = 'library' | 'inbox' | 'archived' | 'removed' | 'failed';

/** Opaque: where the next slice starts. */
export type Cursor = string;

export interface SliceRequest {
  cursor?: Cursor;
  limit: number;
}

export interface Slice<Item> {
  items: Item[];
  next: Cursor | null;
}

/** How much of the user's own work some screenshots hold. */
export interface Holdings {
  notes: number;
  reminders: number;
  /** Screenshots that are in a collection, or have a chosen category or a corrected total. */
  organized: number;
}

export interface Library {
  /** Newest first. */
  list(shelf: Shelf, filter: Filter, slice: SliceRequest): Promise<Slice<Shot>>;
  count(shelf: Shelf, filter?: Filter): Promise<number>;

  /** Null when it is unknown, missing or removed. */
  get(id: string): Promise<ShotDetail | null>;
  setReviewState(ids: readonly string[], state: ReviewState): Promise<Undo>;
  /** Keeps every screenshot in the Inbox that was taken before then. */
  keepAllBefore(time: Instant): Promise<{ count: number; undo: Undo }>;
  /** Null returns to the automatic category. */
  setCategory(ids: readonly string[], category: Category | null): Promise<Undo>;
  setNote(id: string, note: string): Promise<void>;
  /** Cheap enough for every keystroke. Unless `setNote` follows, it is the note at the next start. */
  draftNote(id: string, text: string): Promise<void>;
  /** What removing or deleting these would erase. */
  holdings(ids: readonly string[]): Promise<Holdings>;
  /** Erases their text, notes and reminders. The undo holds them in memory only. */
  remove(ids: readonly string[], onProgress?: OnProgress): Promise<Undo>;
  /** Queues removed screenshots to be read again. */
  bringBack(ids: readonly string[]): Promise<void>;
  /** Where their pictures are now. Rejects unless all are there. */
  picturesOf(ids: readonly string[]): Promise<NamedPicture[]>;
  /** False when the user declines the system's confirmation. */
  deleteFromPhotos(ids: readonly string[]): Promise<boolean>;
}

export interface IndexStatus {
  access: PhotoAccess;
  /**
   * `starting` until the first listing ends. `stopped` after "Delete all". `waiting` when
   * auto-index is off and there is work. `resume` ends `paused`, `stopped`, `waiting` and `blocked`.
   */
  phase:
    'starting' | 'idle' | 'indexing' | 'reanalyzing' | 'paused' | 'stopped' | 'waiting' | 'blocked';
  /** The cause, while `blocked`. */
  fault: FaultCode | null;
  /** All that are here and not removed. One whose second reading failed is `indexed` and `failed`. */
  total: number;
  indexed: number;
  pending: number;
  failed: number;
  overLimit: number;
  removed: number;
  /** Indexed, and still to be analysed by the present rules. */
  outdated: number;
  /** Gone from the library in such numbers that they are hidden, and kept until the user decides. */
  vanished: number;
  /** The pictures and folders that `Indexing.passedOver` tells of. Other files are not counted. */
  passedOver: number;
  /** The system's limit on watches was hit, so that changes are found late. */
  watchLimited: boolean;
}

export interface Indexing {
  status(): Promise<IndexStatus>;
  requestAccess(): Promise<PhotoAccess>;
  /** Lets the user choose more pictures under limited access. */
  widenAccess(): Promise<void>;
  /** The folders that can be added to `extraFolders` in the settings. */
  otherFolders(): Promise<string[]>;
  /** What the watched folders hold and is not read, for each reason that applies. Empty on a phone. */
  passedOver(): Promise<PassedOver[]>;
  /** Lists the whole library, and resolves when the lists show it. A hold on reading stays. */
  refresh(): Promise<void>;
  pause(): Promise<void>;
  /** Lists the library and reads what is pending, whatever held it. */
  resume(): Promise<void>;
  /** Reads these and no others now, even while indexing is held. What the user set stays. */
  readAgain(ids: readonly string[]): Promise<void>;
  forgetVanished(): Promise<void>;
  /** Resolves when no listing or reading is under way or queued. */
  settled(): Promise<void>;
}
