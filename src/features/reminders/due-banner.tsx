import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { useReminders } from './use-reminders';

export function DueBanner(): ReactElement | null {
  const { t } = useI18n();
  const due = useReminders().data?.filter((reminder) => reminder.overdue).length ?? 0;
  if (due === 0) return null;
  return (
    <Banner
      icon="bell"
      title={t('reminder.due', { count: due })}
      action={{ label: t('common.show'), run: () => router.push('/reminders') }}
    />
  );
}
