import type * as System from 'expo-notifications';
import { IOS, phone, subscribe } from './state';

const MOST_ON_IOS = 64;

function answer(granted: boolean, canAskAgain: boolean): System.NotificationPermissionsStatus {
  const status = granted ? 'granted' : IOS && canAskAgain ? 'undetermined' : 'denied';
  return { granted, canAskAgain, expires: 'never', status: status as System.PermissionStatus };
}

const permission = async (): Promise<System.NotificationPermissionsStatus> =>
  answer(phone.notifying === 'granted', phone.notifying === 'undetermined');

export const notifications: Partial<typeof System> = {
  setNotificationHandler: () => undefined,
  getPermissionsAsync: permission,
  requestPermissionsAsync() {
    if (phone.notifying === 'undetermined') phone.notifying = phone.agrees ? 'granted' : 'denied';
    return permission();
  },
  getExactAlarmPermissionsAsync: async () => answer(phone.exactAlarms, true),
  requestExactAlarmPermissionsAsync: async () => answer((phone.exactAlarms = phone.agrees), true),
  setNotificationCategoryAsync: async (identifier, actions) => ({ identifier, actions }),
  setNotificationChannelAsync: async () => null,
  async scheduleNotificationAsync({ identifier = '', content, trigger }) {
    const due = Number((trigger as System.DateTriggerInput).date ?? Infinity);
    if (due <= Date.now() && IOS) throw new Error('The date is in the past.');
    if (due > Date.now())
      phone.scheduled.set(identifier, {
        due,
        request: JSON.parse(JSON.stringify({ identifier, content, trigger })),
      });
    if (IOS && phone.scheduled.size > MOST_ON_IOS)
      phone.scheduled.delete([...phone.scheduled.keys()][0]!);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () =>
    [...phone.scheduled.values()].map(({ request }) => request),
  cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
  cancelAllScheduledNotificationsAsync: async () => phone.scheduled.clear(),
  getPresentedNotificationsAsync: async () =>
    delivered().map((request) => ({ date: Date.now(), request })),
  dismissNotificationAsync: async (id) => void phone.shown.delete(id),
  dismissAllNotificationsAsync: async () => phone.shown.clear(),
  addNotificationResponseReceivedListener: (listener) => subscribe(phone.responses, listener),
  getLastNotificationResponse: () => phone.lastResponse,
  clearLastNotificationResponse: () => void (phone.lastResponse = null),
};

/** What the notification centre shows by now. */
export function delivered(): System.NotificationRequest[] {
  for (const [id, { request, due }] of phone.scheduled)
    if (due <= Date.now() && phone.scheduled.delete(id)) phone.shown.set(id, request);
  return [...phone.shown.values()];
}

export function tap(
  request: System.NotificationRequest,
  actionIdentifier = 'expo.modules.notifications.actions.DEFAULT',
): System.NotificationResponse {
  const response = { actionIdentifier, notification: { date: Date.now(), request } };
  phone.responses.send((phone.lastResponse = response));
  return response;
}
