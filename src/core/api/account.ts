import type { PickedFile, WriteChunk } from './device';
import type { Result } from './faults';
import type { OnProgress } from './library';
import type { Instant, Language } from './model';
import type { Plan, Product, PurchaseOutcome } from './ports';

export const FREE_LIMIT = 200;

export interface Entitlement {
  isPremium: boolean;
  plan: Plan | null;
  /** The store's own date, where it gives one. */
  expiresAt: Instant | null;
}

export interface Premium {
  current(): Entitlement;
  products(): Promise<Result<Product[], 'offline'>>;
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  restore(): Promise<'restored' | 'nothing' | 'offline'>;
  manage(): Promise<void>;
}

export interface Settings {
  language: Language | 'system';
  autoIndex: boolean;
  weeklyReview: boolean;
  diagnostics: boolean;
  appLock: boolean;
  hideInSwitcher: boolean;
  /** Folders read besides the usual screenshot folders. */
  extraFolders: string[];
  onboarded: boolean;
  /** `IndexStatus.passedOver` when the user hid its notice. */
  passedOverSeen: number;
}

export interface SettingsStore {
  current(): Settings;
  update(change: Partial<Settings>): Promise<void>;
}

export type RestoreRefusal =
  | 'not_a_backup'
  | 'damaged'
  | 'newer_version'
  | 'stopped'
  | 'needs_passphrase'
  | 'wrong_passphrase'
  | 'no_access';

export interface RestoreReport {
  matched: number;
  /** What did not match waits for its picture. */
  total: number;
  /** Of those that wait, how many have a namesake here that is still to be read. */
  unread: number;
  reminders: number;
}

export interface ExportOptions {
  passphrase?: string;
  onProgress?: OnProgress;
}

export interface RestoreOptions extends ExportOptions {
  /** Asked only while the file is being checked, when nothing has changed yet. */
  isStopped?(): Promise<boolean>;
}

export interface Backup {
  export(write: WriteChunk, options: ExportOptions): Promise<void>;
  /** A refusal changes nothing. */
  restore(
    file: PickedFile,
    options: RestoreOptions,
  ): Promise<Result<RestoreReport, RestoreRefusal>>;
}

export interface Diagnostics {
  /** Counts, timings and error codes, one event a line. Empty while diagnostics are off. */
  read(): Promise<string>;
}
