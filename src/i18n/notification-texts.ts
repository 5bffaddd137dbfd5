import type { NotificationTexts } from '@/core/api';
import type { Language } from '@/core/api/model';
import { createTranslate } from './translate';

export function notificationTexts(language: Language): NotificationTexts {
  const t = createTranslate(language);
  return {
    reminderChannel: t('reminder.list'),
    reviewChannel: t('review.title'),
    snooze: t('reminder.snooze'),
    done: t('common.done'),
    reminderTitle: t('notification.reminderTitle'),
    reminderBody: t('notification.reminderBody'),
    reviewTitle: t('notification.reviewTitle'),
    reviewBody: t('notification.reviewBody'),
  };
}
