import * as System from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { z } from 'zod';
import type { NotificationPermission, Notifications, PlannedNotification } from '@/core/api/ports';

const ACTIONS = ['snooze', 'done'] as const;

const planSchema = z.object({
  trigger: z.union([
    z.object({ at: z.number() }),
    z.object({ weekday: z.number(), hour: z.number(), minute: z.number() }),
  ]),
  target: z.union([
    z.object({ kind: z.literal('reminder'), reminderId: z.string(), screenshotId: z.string() }),
    z.object({ kind: z.literal('review') }),
  ]),
});

/** iOS does not give a date trigger back as it was given, so the plan travels in the data. */
function planOf({
  identifier,
  content,
}: System.NotificationRequest): PlannedNotification | undefined {
  const plan = planSchema.safeParse(content.data).data;
  return plan && { id: identifier, title: content.title ?? '', body: content.body ?? '', ...plan };
}

function triggerOf({ trigger, target }: PlannedNotification): System.NotificationTriggerInput {
  const { DATE, WEEKLY } = System.SchedulableTriggerInputTypes;
  const channelId = target.kind;
  // The library counts weekdays from Sunday.
  return 'at' in trigger
    ? { type: DATE, date: trigger.at, channelId }
    : { type: WEEKLY, ...trigger, weekday: (trigger.weekday % 7) + 1, channelId };
}

/** Android 13 and later say "denied" before the first question. */
function permissionOf({
  granted,
  canAskAgain,
}: System.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  const hasPrompt = Platform.OS !== 'android' || Platform.Version >= 33;
  return canAskAgain && hasPrompt ? 'undetermined' : 'denied';
}

const exactAlarms: Notifications['exactAlarms'] = {
  isAllowed: async () => (await System.getExactAlarmPermissionsAsync()).granted,
  async request() {
    // An alarm stays as inexact as it was set. The next reconciling sets them all again.
    if ((await System.requestExactAlarmPermissionsAsync()).granted)
      await System.cancelAllScheduledNotificationsAsync();
  },
};

export function createPhoneNotifications(): Notifications {
  System.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  const answered = new Set<string>();

  return {
    // iOS keeps 64. Some Androids refuse an app its 500th alarm.
    capacity: Platform.OS === 'ios' ? 60 : 400,
    arriveWhenClosed: true,
    openSettings: () => Linking.openSettings(),
    exactAlarms: Platform.OS === 'android' ? exactAlarms : undefined,
    getPermission: async () => permissionOf(await System.getPermissionsAsync()),
    requestPermission: async () => permissionOf(await System.requestPermissionsAsync()),
    async setLabels(labels) {
      // iOS tells a closed app of an action only if the action opens it.
      const buttons = ACTIONS.map((identifier) => ({
        identifier,
        buttonTitle: labels[identifier],
        options: { opensAppToForeground: true },
      }));
      await System.setNotificationCategoryAsync('reminder', buttons);
      if (Platform.OS !== 'android') return;
      await System.setNotificationChannelAsync('reminder', {
        name: labels.reminderChannel,
        importance: System.AndroidImportance.HIGH,
      });
      await System.setNotificationChannelAsync('review', {
        name: labels.reviewChannel,
        importance: System.AndroidImportance.DEFAULT,
      });
    },
    listScheduled: async () =>
      (await System.getAllScheduledNotificationsAsync()).flatMap(
        (request) => planOf(request) ?? [],
      ),
    listShown: async () =>
      (await System.getPresentedNotificationsAsync()).map(({ request }) => request.identifier),
    async schedule(planned) {
      const { id, title, body, trigger, target } = planned;
      // A time that has just passed throws on iOS, and is dropped on Android.
      const soonest = 'at' in trigger ? { at: Math.max(trigger.at, Date.now() + 2000) } : trigger;
      await System.scheduleNotificationAsync({
        identifier: id,
        content: {
          title,
          body,
          sound: true,
          data: { trigger, target },
          ...(target.kind === 'reminder' && { categoryIdentifier: 'reminder' }),
        },
        trigger: triggerOf({ ...planned, trigger: soonest }),
      });
    },
    async cancel(id) {
      await System.cancelScheduledNotificationAsync(id);
      await System.dismissNotificationAsync(id);
    },
    dismissAll: () => System.dismissAllNotificationsAsync(),
    onResponse(listener) {
      // The tap that started the app may come both as the last response and as an event.
      const relay = ({ actionIdentifier, notification }: System.NotificationResponse): void => {
        const plan = planOf(notification.request);
        const occasion = `${plan?.id} ${notification.date} ${actionIdentifier}`;
        System.clearLastNotificationResponse();
        if (!plan || answered.has(occasion)) return;
        answered.add(occasion);
        listener({
          action: ACTIONS.find((action) => action === actionIdentifier) ?? 'open',
          target: plan.target,
        });
      };
      const subscription = System.addNotificationResponseReceivedListener(relay);
      const first = System.getLastNotificationResponse();
      if (first) relay(first);
      return () => subscription.remove();
    },
  };
}
