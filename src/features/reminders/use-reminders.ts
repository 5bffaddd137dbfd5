import type { UseQueryResult } from '@tanstack/react-query';
import type { Reminder } from '@/core/api';
import { useData } from '@/features/shared/data/use-data';

export function useReminders(screenshotId?: string): UseQueryResult<Reminder[]> {
  return useData(
    ['reminders', screenshotId],
    ['reminders', 'screenshots', 'indexed', 'day'],
    (app) => app.reminders.list(screenshotId),
  );
}
