import { withTimeout } from 'es-toolkit';
import type {
  Clock,
  NotificationLabels,
  NotificationResponse,
  Notifications,
  PlannedNotification,
  Preferences,
} from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';
import type { DueNotification, PageCalls } from '@/hosts/shared/protocol';
import type { SystemTray } from './system-tray';
import { loadTimetable } from './timetable';

/** A tab that the browser has frozen does not answer. */
const PAGE_PATIENCE_MS = 3000;

export interface DesktopNotifications extends Notifications {
  /** A page still shows these, perhaps from an earlier launch. */
  noteShown(ids: readonly string[]): void;
  systemCanNotify(): Promise<boolean>;
  respond(response: NotificationResponse): void;
  close(): Promise<void>;
}

interface Options {
  clock: Clock;
  preferences: Preferences;
  /** The open pages, oldest first. */
  pages: ReadonlySet<PageCalls>;
  system: SystemTray;
}

/** The launcher keeps the time. One open page shows a notification, or else the system does. */
export async function openDesktopNotifications({
  clock,
  preferences,
  pages,
  system,
}: Options): Promise<DesktopNotifications> {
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

  const timetable = await loadTimetable({ clock, preferences, show });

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
    listScheduled: async () => timetable.list(),
    listShown: async () => [...shown],
    schedule: async (planned) => timetable.add(planned),
    wasMissed: timetable.wasMissed,
    async cancel(id) {
      timetable.drop(id);
      withdraw(id);
    },
    dismissAll: async () => shown.forEach(withdraw),
    onResponse: responses.listen,
    noteShown: (ids) => ids.forEach((id) => shown.add(id)),
    respond: responses.send,
    close: () => timetable.close().finally(system.close),
  };
}
