// Passes a click on a notification to the app. It caches nothing and sees no request.
import type { NotificationResponse } from '@/core/api/ports';

interface Page {
  postMessage(response: NotificationResponse): void;
  focus(): Promise<unknown>;
}

interface Click {
  action: '' | 'snooze' | 'done';
  notification: Notification;
  waitUntil(work: Promise<unknown>): void;
}

/** The compiler cannot hold a page's globals and a service worker's at once. */
declare const self: {
  clients: {
    matchAll(options: object): Promise<Page[]>;
    openWindow(url: string): Promise<unknown>;
  };
  skipWaiting(): void;
  oninstall(): void;
  onmessage(event: { source: Page }): void;
  onnotificationclick(event: Click): void;
};

const undelivered: NotificationResponse[] = [];

async function deliver(response: NotificationResponse): Promise<unknown> {
  // The tab that had the focus last comes first.
  const [page] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (page) {
    page.postMessage(response);
    return response.action === 'open' && page.focus();
  }
  undelivered.push(response);
  return self.clients.openWindow('/');
}

self.oninstall = () => self.skipWaiting();
self.onmessage = ({ source }) =>
  undelivered.splice(0).forEach((response) => source.postMessage(response));
self.onnotificationclick = (event) => {
  event.notification.close();
  event.waitUntil(deliver({ action: event.action || 'open', target: event.notification.data }));
};
