import { withTimeout } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { Instant } from '@/core/api/model';
import type {
  Clock,
  NotificationLabels,
  NotificationResponse,
  Notifications,
  PlannedNotification,
  Unsubscribe,
} from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import type { DueNotification, PageCalls } from '@/hosts/shared/protocol';
import type { SystemTray } from './system-tray';

/** A tab that the browser has frozen does not answer. */
const PAGE_PATIENCE_MS = 3000;

export interface DesktopNotifications extends Notifications {
  /** A page still shows these, perhaps from an earlier launch. */
  noteShown(ids: readonly string[]): void;
  systemCanNotify(): Promise<boolean>;
  respond(response: NotificationResponse): void;
  close(): void;
}

interface Options {
  clock: Clock;
  /** The open pages, oldest first. */
  pages: ReadonlySet<PageCalls>;
  system: SystemTray;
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

/** The launcher keeps the time. One open page shows a notification, or else the system does. */
export function createDesktopNotifications({
  clock,
  pages,
  system,
}: Options): DesktopNotifications {
  const waiting = new Map<string, { planned: PlannedNotification; cancel: Unsubscribe }>();
  const shown = new Set<string>();
  const responses = createSignal<NotificationResponse>();
  let labels: NotificationLabels | undefined;

  async function show({ id, title, body, target }: PlannedNotification): Promise<void> {
    const actions = target.kind === 'reminder' ? (['snooze', 'done'] as const) : [];
    const buttons = actions.map((action) => ({ action, title: labels?.[action] ?? action }));
    const due: DueNotification = { id, title, body, target, buttons };
    shown.add(id);
    for (const page of [...pages].reverse())
      if (await withTimeout(async () => page.show(due), PAGE_PATIENCE_MS).catch(() => false))
        return;
    await system.show(due, (action) => responses.send({ action, target }));
  }

  function schedule(planned: PlannedNotification): void {
    waiting.get(planned.id)?.cancel();
    const cancel = clock.after(nextTime(planned, clock.now()) - clock.now(), () => {
      waiting.delete(planned.id);
      if (!('at' in planned.trigger)) schedule(planned);
      show(planned).catch((error: Error) =>
        console.error(`A reminder could not be shown: ${error.message}`),
      );
    });
    waiting.set(planned.id, { planned, cancel });
  }

  function withdraw(id: string): void {
    if (!shown.delete(id)) return;
    // Nobody waits, since a frozen tab would hold up the user's command.
    void Promise.allSettled([...pages, system].map(async (tray) => tray.withdraw(id)));
  }

  return {
    capacity: 100,
    arriveWhenClosed: false,
    // Everything is scheduled. Who may show it is known only when its time has come.
    getPermission: async () => 'granted',
    requestPermission: async () => 'granted',
    systemCanNotify: system.isAvailable,
    setLabels: async (given) => void (labels = given),
    listScheduled: async () => [...waiting.values()].map(({ planned }) => planned),
    listShown: async () => [...shown],
    schedule: async (planned) => schedule(planned),
    async cancel(id) {
      waiting.get(id)?.cancel();
      waiting.delete(id);
      withdraw(id);
    },
    dismissAll: async () => shown.forEach(withdraw),
    onResponse: responses.listen,
    noteShown: (ids) => ids.forEach((id) => shown.add(id)),
    respond: responses.send,
    close() {
      for (const { cancel } of waiting.values()) cancel();
      system.close();
    },
  };
}
