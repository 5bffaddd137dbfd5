import { DateTime } from 'luxon';
import type { Instant } from '@/core/api/model';
import type {
  Clock,
  NotificationLabels,
  NotificationPermission,
  Notifications,
  PlannedNotification,
  Unsubscribe,
} from '@/core/api/ports';

/** A timer stands still while the computer sleeps, so the clock is looked at this often. */
const LONGEST_WAIT = 30_000;
/**
 * Chromium forgets a notification that it is showing when the list is read, so the two take turns.
 * Unlike `takeTurns`, a named lock also holds for a reader outside the app, such as a test's driver.
 */
export const NOTIFICATIONS_LOCK = 'notifications';

function nextTime({ trigger }: PlannedNotification, after: Instant): Instant {
  if ('at' in trigger) return trigger.at;
  const { weekday, hour, minute } = trigger;
  const time = DateTime.fromMillis(after)
    .startOf('week')
    .plus({ days: weekday - 1 })
    .set({ hour, minute });
  return (time.toMillis() > after ? time : time.plus({ weeks: 1 })).toMillis();
}

const permission = (): NotificationPermission =>
  Notification.permission === 'default' ? 'undetermined' : Notification.permission;

/** Browsers cannot schedule a notification, so the open page waits and then shows it. */
export function createWebNotifications(clock: Clock): Notifications {
  const { serviceWorker } = navigator;
  const registration = serviceWorker.register('/notifications.js').then(() => serviceWorker.ready);
  const waiting = new Map<string, { planned: PlannedNotification; cancel: Unsubscribe }>();
  let labels: NotificationLabels | undefined;

  const inTurn = <Value>(
    work: (tray: ServiceWorkerRegistration) => Promise<Value>,
  ): Promise<Value> => navigator.locks.request(NOTIFICATIONS_LOCK, () => registration.then(work));

  async function show({ id, title, body, target }: PlannedNotification): Promise<void> {
    if (permission() !== 'granted') return;
    const actions =
      target.kind === 'reminder'
        ? (['snooze', 'done'] as const).map((action) => ({ action, title: labels?.[action] }))
        : [];
    const options = {
      body,
      tag: id,
      data: target,
      icon: '/icon.png',
      requireInteraction: true,
      actions,
    };
    await inTurn((tray) => tray.showNotification(title, options));
  }

  function wait(planned: PlannedNotification, since: Instant): void {
    const look = (): void => {
      if (clock.now() < nextTime(planned, since)) return wait(planned, since);
      waiting.delete(planned.id);
      if (!('at' in planned.trigger)) wait(planned, clock.now());
      void show(planned);
    };
    waiting.get(planned.id)?.cancel();
    waiting.set(planned.id, {
      planned,
      cancel: clock.after(Math.min(LONGEST_WAIT, nextTime(planned, since) - clock.now()), look),
    });
  }

  function dismiss(tag?: string): Promise<void> {
    return inTurn(async (tray) => {
      for (const shown of await tray.getNotifications({ tag })) shown.close();
    });
  }

  return {
    capacity: 500,
    arriveWhenClosed: false,
    getPermission: async () => permission(),
    requestPermission: () => Notification.requestPermission().then(permission),
    setLabels: async (given) => void (labels = given),
    listScheduled: async () => [...waiting.values()].map(({ planned }) => planned),
    listShown: () => inTurn(async (tray) => (await tray.getNotifications()).map(({ tag }) => tag)),
    schedule: async (planned) => wait(planned, clock.now()),
    cancel(id) {
      waiting.get(id)?.cancel();
      waiting.delete(id);
      return dismiss(id);
    },
    dismissAll: () => dismiss(),
    onResponse(listener) {
      const relay = (event: MessageEvent): void => listener(event.data);
      serviceWorker.addEventListener('message', relay);
      // The click that opened this page waits in the service worker until the page asks for it.
      void registration.then(({ active }) => active?.postMessage('listening'));
      return () => serviceWorker.removeEventListener('message', relay);
    },
  };
}
