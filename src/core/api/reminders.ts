import type { Result } from './faults';
import type { Shot, Undo } from './library';
import type { Category, Instant, Period } from './model';
import type { NotificationPermission, NotificationTarget, Unsubscribe } from './ports';

export interface Reminder {
  id: string;
  shot: Shot;
  fireAt: Instant;
  note: string;
  /** The note as lists and notifications show it. */
  maskedNote: string;
  /** Its time has come and it is not marked done. */
  overdue: boolean;
}

export interface ReminderDraft {
  /** Given when editing. */
  id?: string;
  screenshotId: string;
  fireAt: Instant;
  note: string;
}

export interface Delivery {
  permission: NotificationPermission;
  /** False where the system may deliver late until exact alarms are allowed. */
  exact: boolean;
}

export type Snooze = 'hour' | 'tomorrow';

export interface Reminders {
  /** Overdue and upcoming, earliest first; of one screenshot when it is named. */
  list(screenshotId?: string): Promise<Reminder[]>;
  /** Asks for permission the first time, and saves whatever the answer. */
  save(draft: ReminderDraft): Promise<Result<Delivery, 'in_the_past'>>;
  cancel(id: string): Promise<Undo>;
  complete(id: string): Promise<Undo>;
  snooze(id: string, until: Snooze): Promise<Undo>;
  delivery(): Promise<Delivery>;
  /** Asks for what `delivery` lacks, through the prompt or the system's settings. */
  improveDelivery(): Promise<void>;
  /** A tapped notification. One tapped before anybody listened is delivered to the first listener. */
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface Week {
  period: Period;
  /** Whether a later week has begun. */
  hasNext: boolean;
  total: number;
  unreviewed: number;
  /** Monday to Sunday. */
  days: { start: Instant; counts: Record<Category, number> }[];
  /** The categories that have any, largest first, each with its newest few. */
  groups: { category: Category; count: number; shots: Shot[] }[];
  /** Due in this week, and for the week that opens by default also those overdue or due in seven days. */
  reminders: Reminder[];
}

export interface Review {
  /** The week that holds `time`. By default this week, or on a Monday the one that just ended. */
  week(time?: Instant): Promise<Week>;
}
