import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  PlannedNotification,
} from '@/core/api/ports';
import { createSignal } from '@/core/rules/signal';

export interface FakeNotifications extends Notifications {
  scheduled: Map<string, PlannedNotification>;
  shown: Map<string, PlannedNotification>;
  /** Shows what is due by then. */
  deliver(now: number): void;
  permission: NotificationPermission;
  respond(response: NotificationResponse): void;
}

export function createFakeNotifications(): FakeNotifications {
  const responses = createSignal<NotificationResponse>();
  const self: FakeNotifications = {
    scheduled: new Map(),
    shown: new Map(),
    deliver(now) {
      for (const [id, notification] of self.scheduled) {
        if (!('at' in notification.trigger) || notification.trigger.at > now) continue;
        self.scheduled.delete(id);
        self.shown.set(id, notification);
      }
    },
    permission: 'undetermined',
    respond: responses.send,
    capacity: 60,
    arriveWhenClosed: true,
    getPermission: async () => self.permission,
    requestPermission: async () =>
      (self.permission = self.permission === 'denied' ? 'denied' : 'granted'),
    setLabels: async () => undefined,
    listScheduled: async () => [...self.scheduled.values()],
    schedule: async (notification) => void self.scheduled.set(notification.id, notification),
    listShown: async () => [...self.shown.keys()],
    async cancel(id) {
      self.scheduled.delete(id);
      self.shown.delete(id);
    },
    dismissAll: async () => self.shown.clear(),
    onResponse: responses.listen,
  };
  return self;
}
