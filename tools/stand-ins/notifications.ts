import type {
  NotificationPermission,
  NotificationResponse,
  Notifications,
  PlannedNotification,
} from '@/core/ports';
import { createSignal } from '@/core/signal';

export interface NotificationsStandIn extends Notifications {
  scheduled: Map<string, PlannedNotification>;
  permission: NotificationPermission;
  respond(response: NotificationResponse): void;
}

export function createNotificationsStandIn(): NotificationsStandIn {
  const responses = createSignal<NotificationResponse>();
  const self: NotificationsStandIn = {
    scheduled: new Map(),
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
    cancel: async (id) => void self.scheduled.delete(id),
    dismissAll: async () => undefined,
    onResponse: responses.listen,
  };
  return self;
}
