import type { Backup, Diagnostics, Premium, SettingsStore } from './account';
import type { EarlierLibrary, OtherLibrary } from './carry-over';
import type { Cleanup, Collections, Spending } from './collections';
import type { Device } from './device';
import type { Result } from './faults';
import type { Indexing, Library, OnProgress } from './library';
import type { Language } from './model';
import type { NotificationLabels, Unsubscribe } from './ports';
import type { Reminders, Review } from './reminders';
import type { Search } from './search';

export * from './account';
export * from './carry-over';
export * from './collections';
export * from './device';
export * from './library';
export * from './reminders';
export * from './search';

/**
 * What a change touched. `indexed` is the indexer's stream of changes to screenshots, which a
 * listener may gather; `screenshots` is a change that the user waits to see. `day` is midnight, or
 * a change of clock or zone. After `reset` no undo holds: the database, or the connection to it, is new.
 */
export const TOPICS = [
  'screenshots',
  'indexed',
  'status',
  'reminders',
  'collections',
  'searches',
  'entitlement',
  'settings',
  'day',
  'reset',
] as const;
export type Topic = (typeof TOPICS)[number];

export interface NotificationTexts extends NotificationLabels {
  reminderTitle: string;
  /** For a reminder with no note. */
  reminderBody: string;
  reviewTitle: string;
  reviewBody: string;
}

export interface AppOptions {
  notificationTexts(language: Language): NotificationTexts;
}

/** What differs from one host to another. */
export interface Traits {
  /** The watched folders. A phone's photo library has none. */
  folderNames: string[];
  /** Whether `indexing.otherFolders` has any to offer. */
  choosesFolders: boolean;
  deletesPictures: boolean;
  remindsWhenClosed: boolean;
  /** False where Premium costs nothing. */
  charges: boolean;
}

/**
 * The product, as the screens and the command line see it. On a desktop its calls cross to another
 * process, so they take and give only data and callbacks. `openApp` in `core/services` makes one.
 */
export interface App {
  library: Library;
  indexing: Indexing;
  search: Search;
  reminders: Reminders;
  review: Review;
  collections: Collections;
  spending: Spending;
  cleanup: Cleanup;
  premium: Premium;
  settings: SettingsStore;
  backup: Backup;
  diagnostics: Diagnostics;
  traits(): Traits;
  onChange(listener: (topics: readonly Topic[]) => void): Unsubscribe;
  /** Keeps the settings and the purchase, and stops indexing until `indexing.resume`. */
  deleteAll(): Promise<void>;
}

export interface OpenApp extends App {
  /** Makes notes of the drafts, as each start does. For a host whose screens can end before the core. */
  adoptDrafts(): void;
  /** Succeeds once all of the other library is on disk here. Running it again doubles nothing. */
  absorb(other: OtherLibrary, onProgress?: OnProgress): Promise<Result<null, 'unverified'>>;
  close(): Promise<void>;
}

/** What a phone or a browser gives to the screens. */
export interface Host {
  device: Device;
  open(): Promise<App & Pick<OpenApp, 'close'>>;
  /** Keeps a damaged database under another name, so that the next `open` starts a new one. */
  setDatabaseAside(): Promise<void>;
  /** Where the core runs in another process. After a change, an `open` that failed is worth another try. */
  launcher?: { isLost(): boolean; onChange(listener: () => void): Unsubscribe };
  /** What earlier versions left of this library in the browser. A phone has none. */
  earlierLibraries?(): Promise<EarlierLibrary[]>;
}
