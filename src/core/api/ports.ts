import type { Asset, Frame, Instant, Locales, PassedOver, PictureRef, Recognition } from './model';

export type Unsubscribe = () => void;

export type PhotoAccess = 'undetermined' | 'denied' | 'limited' | 'all';

/** An upright picture, shrunk to a size, and the part of the result that is wanted. In whole pixels. */
export interface PictureView {
  width: number;
  height: number;
  region: Frame;
}

/** What the listings so far have left out. */
export interface Coverage {
  passedOver: PassedOver[];
  /** The system's limit on watches was hit, so that changes are found late. */
  watchLimited: boolean;
}

/** All that some places hold now. A place covers the id that equals it, and each that goes on with a slash. */
export interface PartialListing {
  places: string[];
  assets: Asset[];
}

export interface PhotoLibrary {
  /** The names of the watched folders. A phone's photo library has none. */
  folderNames(): string[];
  getAccess(): Promise<PhotoAccess>;
  requestAccess(): Promise<PhotoAccess>;
  /** Lets the user choose more pictures under limited access. */
  widenAccess(): Promise<void>;
  /** Every screenshot and no other photo. Rejects rather than leave out what `whyUnlisted` cannot explain. */
  list(extraFolders: readonly string[]): Promise<Asset[]>;
  /**
   * Where the platform says what changed: all such places since the last listing of either kind, so
   * that both ends of a rename come together. Null when it has lost track, and only `list` will do.
   */
  listChanged?(): Promise<PartialListing | null>;
  /**
   * Why listings would not hold an id even if its picture were there. `out_of_reach` may pass, as with
   * an unplugged drive. `skipped` is for good, as with a recycle bin.
   */
  whyUnlisted?(id: string): 'out_of_reach' | 'skipped' | null;
  /** Where pictures know better than their listing: when each was taken. Asked only of new ones. */
  captureTimesOf?(assets: readonly Asset[]): Promise<Instant[]>;
  /** True only when the platform itself says that the asset does not exist. */
  isGone(id: string): Promise<boolean>;
  /** Any event means "list again". */
  onChange(listener: () => void): Unsubscribe;
  /**
   * The brightness of each pixel in the region, row by row, as JPEG reckons it. Null when the picture
   * cannot be read, would have to be downloaded, or is known to have another stamp by now. Rejects
   * with a `Fault` when the whole library is out of reach.
   */
  greyPixels(picture: PictureRef, view: PictureView): Promise<Uint8Array | null>;
  /** How many pixels one call of `greyPixels` can give without holding up the app. */
  readonly affordablePixels: number;
  /**
   * Where pictures are files: each one's size, a dash, and a hash of its bytes. Null for one that
   * cannot be read, or has another stamp by now.
   */
  hashesOf?(pictures: readonly PictureRef[]): Promise<(string | null)[]>;
  /** Where the library is made of folders, which can hold anything. */
  coverage?(): Coverage;
  /** Where screenshots are told by their folder: the folders that are not read by default. */
  otherFolders?(): Promise<string[]>;
  /** Asks through the system's own confirmation. False when the user declines. */
  deleteAssets?(ids: readonly string[]): Promise<boolean>;
}

export interface RecognizeOptions {
  /** The device's locale: a first guess at the script, never a limit. */
  locale: string;
  signal: AbortSignal;
  /** Called after each tile or model load; the timeout counts from the last call. */
  onProgress(): void;
}

export interface Recognizer {
  /** How many pictures it reads at once. */
  readonly concurrency: number;
  /**
   * Rejects with a `RecognitionFailure` for this picture, or a `Fault` when it can read none.
   * Any other error is taken for a bug: it is reported, and the picture is not blamed.
   */
  recognize(asset: Asset, options: RecognizeOptions): Promise<Recognition>;
  /** Frees workers and forgets all it has read. The next `recognize` starts afresh. */
  release(): Promise<void>;
}

export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement. Rejects with SQLite's own message. */
  execute(sql: string, parameters: readonly SqlValue[]): Promise<Record<string, SqlValue>[]>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  open(): Promise<SqlConnection>;
  /** Deletes the closed database, its journals and every copy that was set aside. */
  destroy(): Promise<void>;
  /** Keeps the closed, damaged database under a new name, so that `open` starts a fresh one. */
  setAside(): Promise<void>;
}

/** A few small values outside the database, which outlive "Delete all": settings and the purchase. */
export interface Preferences {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
}

export type NotificationPermission = 'undetermined' | 'denied' | 'granted';

export type NotificationTarget =
  { kind: 'reminder'; reminderId: string; screenshotId: string } | { kind: 'review' };

export interface PlannedNotification {
  /** Scheduling an id again replaces it. */
  id: string;
  title: string;
  body: string;
  /** `weekday` runs from 1, Monday, to 7, and the time is local. */
  trigger: { at: Instant } | { weekday: number; hour: number; minute: number };
  target: NotificationTarget;
}

export interface NotificationResponse {
  action: 'open' | 'snooze' | 'done';
  target: NotificationTarget;
}

export interface NotificationLabels {
  reminderChannel: string;
  reviewChannel: string;
  snooze: string;
  done: string;
}

export interface Notifications {
  /** How many may be scheduled at once. */
  readonly capacity: number;
  /** False where they arrive only while the core runs. */
  readonly arriveWhenClosed: boolean;
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  setLabels(labels: NotificationLabels): Promise<void>;
  listScheduled(): Promise<PlannedNotification[]>;
  /** The ids of those that have arrived, and are still on show. */
  listShown(): Promise<string[]>;
  schedule(notification: PlannedNotification): Promise<void>;
  /** Where they do not arrive when closed: true, once, for one that an earlier run never showed. */
  wasMissed?(id: string): boolean;
  /** Withdraws it, whether it is still to come or already on show. */
  cancel(id: string): Promise<void>;
  /** Withdraws everything on show. */
  dismissAll(): Promise<void>;
  /** Each response arrives once, the one that started the app included. */
  onResponse(listener: (response: NotificationResponse) => void): Unsubscribe;
  /** Where the user can take back a refusal in the system's settings. */
  openSettings?(): Promise<void>;
  /** Where the system may deliver late unless the user allows exact alarms. */
  readonly exactAlarms?: { isAllowed(): Promise<boolean>; request(): Promise<void> };
}

export type Plan = 'monthly' | 'yearly';

export interface Product {
  plan: Plan;
  /** As the store writes it. */
  displayPrice: string;
}

export interface Subscription {
  plan: Plan;
  /** Null where the store does not say. */
  expiresAt: Instant | null;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'offline' | 'failed';

/** `products`, `current` and `restore` reject when the store cannot be reached. */
export interface Purchases {
  /** False for the local store, which charges nothing. */
  readonly charges: boolean;
  products(): Promise<Product[]>;
  /** After `purchased`, `current` has the subscription. */
  purchase(plan: Plan): Promise<PurchaseOutcome>;
  current(): Promise<Subscription | null>;
  restore(): Promise<Subscription | null>;
  /** Tells the store that what `current` answered is saved. Unacknowledged purchases are refunded. */
  acknowledge(): Promise<void>;
  /** A renewal, a refund or an approved pending purchase: ask `current` again. */
  onChange(listener: () => void): Unsubscribe;
  /** Opens the store's page for the subscription. The local store ends it. */
  manage(): Promise<void>;
}

export interface System {
  locales(): Locales;
  randomBytes(length: number): Uint8Array;
  /** A return to the foreground means that the zone, the locales or a permission may have changed. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Empties every cache of pictures and of saved or picked files. */
  clearCaches(): Promise<void>;
  /** Hears of a bug in work that no caller waits for, as it was thrown and with its stack. */
  reportError(error: unknown): void;
}

export interface Clock {
  now(): Instant;
  after(milliseconds: number, callback: () => void): Unsubscribe;
}

/** All that the core needs from its host. */
export interface Ports {
  photos: PhotoLibrary;
  recognizer: Recognizer;
  database: DatabaseFile;
  preferences: Preferences;
  notifications: Notifications;
  purchases: Purchases;
  system: System;
  clock: Clock;
}
