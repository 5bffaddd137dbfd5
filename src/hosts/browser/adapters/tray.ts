import type { NotificationPermission, NotificationResponse } from '@/core/api/ports';
import type { PageCalls } from '@/hosts/shared/protocol';

/**
 * Chromium forgets a notification that it is showing when the list is read, so the two take turns.
 * A named lock also holds for other tabs.
 */
export const NOTIFICATIONS_LOCK = 'notifications';

/** The browser's notifications. The launcher keeps the time. */
export interface Tray extends Pick<PageCalls, 'show' | 'withdraw'> {
  permission(): NotificationPermission;
  requestPermission(): Promise<void>;
  listShown(): Promise<string[]>;
  onResponse(listener: (response: NotificationResponse) => void): void;
}

const permission = (): NotificationPermission =>
  Notification.permission === 'default' ? 'undetermined' : Notification.permission;

export function createTray(): Tray {
  const { serviceWorker } = navigator;
  const registration = serviceWorker.register('/notifications.js').then(() => serviceWorker.ready);

  const inTurn = <Value>(
    work: (tray: ServiceWorkerRegistration) => Promise<Value>,
  ): Promise<Value> => navigator.locks.request(NOTIFICATIONS_LOCK, () => registration.then(work));
  const shown = async (tag?: string): Promise<Notification[]> =>
    permission() === 'granted' ? inTurn((tray) => tray.getNotifications({ tag })) : [];

  return {
    permission,
    requestPermission: async () => void (await Notification.requestPermission()),
    async show({ id, title, body, target, buttons }) {
      if (permission() !== 'granted') return false;
      const options = {
        body,
        tag: id,
        data: target,
        icon: '/icon.png',
        requireInteraction: true,
        actions: buttons,
      };
      await inTurn((tray) => tray.showNotification(title, options));
      return true;
    },
    listShown: async () => (await shown()).map(({ tag }) => tag),
    withdraw: async (id) => (await shown(id)).forEach((notification) => notification.close()),
    onResponse(listener) {
      serviceWorker.addEventListener('message', (event) => listener(event.data));
      // The click that opened this page waits in the service worker until the page asks for it.
      void registration.then(({ active }) => active?.postMessage('listening'));
    },
  };
}
