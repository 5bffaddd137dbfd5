/** The work that a change can make necessary. Whoever makes the change calls it, and need not wait. */
export interface FollowUps {
  /** After a change that may have queued a picture or freed a slot. */
  startReading(): void;
  /** After a change to reminders, to their wording, or to which screenshots are on show. */
  reconcileNotifications(): void;
}
