import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Linking, Platform } from 'react-native';
import type { CalendarEvent } from '@/core/api';

/** The system's own form, which needs no permission on Android or from iOS 17 on. */
export async function offerEvent({ title, start, end, allDay }: CalendarEvent): Promise<void> {
  const needsAccess = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;
  if (needsAccess && !(await requestCalendarPermissionsAsync()).granted)
    return Linking.openSettings();
  // The forms count an all-day event's last day, and would show the next midnight as a second one.
  await createEventInCalendarAsync({
    title,
    allDay,
    startDate: new Date(start),
    endDate: new Date(allDay ? end - 1000 : end),
  });
}
