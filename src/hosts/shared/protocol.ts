import type { App, Entitlement, Settings, Topic, Traits } from '@/core/api';
import type { Locales } from '@/core/api/model';
import type { NotificationResponse, PlannedNotification } from '@/core/api/ports';
import type { CarryOverCalls } from './carry-over';

// What the launcher and a page say to each other. The command line speaks as a page does.

/** What screens read while they draw, and so cannot wait for. A page keeps a copy. */
export interface Snapshot {
  settings: Settings;
  entitlement: Entitlement;
  traits: Traits;
}

/** What only a browser knows of its user. */
export interface Visitor {
  locales: Locales;
  /** An IANA name. */
  zone: string;
}

/** A notification whose time has come. */
export interface DueNotification extends Omit<PlannedNotification, 'trigger'> {
  buttons: { action: 'snooze' | 'done'; title: string }[];
}

/** What the launcher asks of a page. */
export interface PageCalls {
  onChange(topics: readonly Topic[], snapshot: Snapshot): Promise<void>;
  /** False when the browser does not allow it. */
  show(notification: DueNotification): Promise<boolean>;
  withdraw(id: string): Promise<void>;
}

export interface Entrance {
  /** With the key in it: for the user's own terminal. */
  address: string;
  /** For a browser's command line, which other users of the machine can read. */
  singleUse: string;
}

/** What a command line asks of the process that has its library open. */
export interface CommandLineCalls {
  /** Takes up the folders that the library's record names now. Answers with what went wrong, in words. */
  followRecord(): Promise<string[]>;
  /** The app answers with the way in. A mere command gives the library up, and answers with null. */
  welcomeLaunch(): Promise<Entrance | null>;
}

/** The methods that answer with a promise. The others are served from the snapshot. */
type Asynchronous<Service> = {
  [
    Name in keyof Service as Service[Name] extends (...args: never[]) => Promise<unknown>
      ? Name
      : never
  ]: Service[Name];
};

export type ServiceName = Exclude<keyof App, 'traits' | 'onChange' | 'deleteAll'>;

/** What can be asked of the launcher. `node/rpc/schemas.ts` checks the arguments of each call. */
export type Calls = { [Name in ServiceName]: Asynchronous<App[Name]> } & {
  carryOver: CarryOverCalls;
  launcher: {
    /** From now on the caller is a `PageCalls`. `shown` names the notifications that it has on show. */
    attach(shown: readonly string[]): Promise<{ snapshot: Snapshot; pictureToken: string }>;
    describe(visitor: Visitor): Promise<void>;
    systemCanNotify(): Promise<boolean>;
    respond(response: NotificationResponse): Promise<void>;
    deleteAll(): Promise<void>;
    setDatabaseAside(): Promise<void>;
  };
  commandLine: CommandLineCalls;
};

/** The launcher's end of the connection. */
export type Dispatch = (service: string, method: string, args: unknown[]) => Promise<unknown>;
