import { DateTime } from 'luxon';
import { z } from 'zod';
import type { Instant } from '@/core/api/model';
import type { Clock, PlannedNotification, Preferences, Unsubscribe } from '@/core/api/ports';
import { loadValue } from '@/core/services/shared/stored-value';

const RETRY_MS = 60_000;

/** Holds each notification until it has been shown. Its id outlives the process, and its text does not. */
export interface Timetable {
  list(): PlannedNotification[];
  add(planned: PlannedNotification): void;
  drop(id: string): void;
  wasMissed(id: string): boolean;
  close(): Promise<void>;
}

interface Options {
  clock: Clock;
  preferences: Preferences;
  show(planned: PlannedNotification): Promise<void>;
}

function nextTime({ trigger }: PlannedNotification, after: Instant): Instant {
  if ('at' in trigger) return trigger.at;
  const { weekday, hour, minute } = trigger;
  const time = DateTime.fromMillis(after)
    .startOf('week')
    .plus({ days: weekday - 1 })
    .set({ hour, minute });
  return (time.toMillis() > after ? time : time.plus({ weeks: 1 })).toMillis();
}

export async function loadTimetable({ clock, preferences, show }: Options): Promise<Timetable> {
  const unshown = await loadValue(preferences, 'unshown', z.array(z.string()).catch([]));
  const fromEarlierRun = new Set(unshown.get());
  const waiting = new Map<string, { planned: PlannedNotification; cancel: Unsubscribe }>();
  let closed = false;

  // On a full disk, reminders still come for as long as the launcher runs.
  const save = (): Promise<unknown> =>
    unshown.change(() => [...waiting.keys()]).catch(() => undefined);

  function waitFor(planned: PlannedNotification, milliseconds: number, isRetry: boolean): void {
    const cancel = clock.after(milliseconds, () => void fire(planned, isRetry));
    waiting.set(planned.id, { planned, cancel });
  }

  async function fire(planned: PlannedNotification, isRetry: boolean): Promise<void> {
    const [outcome] = await Promise.allSettled([show(planned)]);
    if (closed || waiting.get(planned.id)?.planned !== planned) return;
    if (outcome.status === 'rejected') {
      if (!isRetry) console.error(`A reminder waits for an open page. ${outcome.reason.message}`);
      waitFor(planned, RETRY_MS, true);
    } else if ('at' in planned.trigger) drop(planned.id);
    else add(planned);
  }

  function drop(id: string): void {
    waiting.get(id)?.cancel();
    waiting.delete(id);
    fromEarlierRun.delete(id);
    void save();
  }

  function add(planned: PlannedNotification): void {
    drop(planned.id);
    waitFor(planned, nextTime(planned, clock.now()) - clock.now(), false);
    void save();
  }

  return {
    list: () => [...waiting.values()].map(({ planned }) => planned),
    add,
    drop,
    wasMissed: (id) => fromEarlierRun.delete(id),
    async close() {
      closed = true;
      for (const { cancel } of waiting.values()) cancel();
      // Changes nothing, and so only waits for the last save.
      await unshown.change((ids) => ids);
    },
  };
}
