import type { Backup, Diagnostics, Premium, SettingsStore } from './account';
import type { Cleanup, Collections, Spending } from './collections';
import type { Indexing, Library } from './library';
import type { Detail, Language } from './model';
import type { NotificationLabels, Ports, Unsubscribe } from './ports';
import type { Reminders, Review } from './reminders';
import type { Search } from './search';

export * from './account';
export * from './collections';
export * from './library';
export * from './reminders';
export * from './search';

/**
 * What a change touched. `indexed` is the indexer's stream of changes to screenshots, which a
 * listener may gather; `screenshots` is a change that the user waits to see. `day` is midnight, or
 * a change of clock or zone.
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
] as const;
export type Topic = (typeof TOPICS)[number];

export type Action = 'copy' | 'call' | 'open' | 'reminder' | 'calendar' | 'maps';

export interface Actions {
  /** What can be done with a detail, the most useful first. */
  of(detail: Detail): { action: Action; locked: boolean }[];
  /** `title` names the calendar event. A reminder is made through `Reminders`. */
  run(action: Exclude<Action, 'reminder'>, detail: Detail, title: string): Promise<void>;
}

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

/** The product, as the interface sees it. `openApp` in `core/app.ts` makes one. */
export interface App {
  library: Library;
  indexing: Indexing;
  search: Search;
  reminders: Reminders;
  review: Review;
  collections: Collections;
  spending: Spending;
  cleanup: Cleanup;
  actions: Actions;
  premium: Premium;
  settings: SettingsStore;
  backup: Backup;
  diagnostics: Diagnostics;
  /** For what needs no rule between the screen and the platform. */
  ports: Pick<Ports, 'photos' | 'device' | 'clock' | 'notifications' | 'purchases'>;
  onChange(listener: (topics: readonly Topic[]) => void): Unsubscribe;
  /** Keeps the settings and the purchase, and stops indexing until `indexing.resume`. */
  deleteAll(): Promise<void>;
  close(): Promise<void>;
}
