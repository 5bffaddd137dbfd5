import type { ReactElement } from 'react';
import type { Reminder } from '@/core/api';
import { BackHeader } from '@/features/shared/frame/back-header';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { SliceList } from '@/features/shared/lists/slice-list';
import { useI18n } from '@/i18n';
import { ListHeading } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { DeliveryBanner } from './delivery-banner';
import { ReminderRow } from './reminder-row';
import { useReminders } from './use-reminders';

export function RemindersScreen(): ReactElement {
  const { t } = useI18n();
  const { data: items, error, refetch } = useReminders();
  const render = (reminder: Reminder, index: number): ReactElement => (
    <>
      {items?.[index - 1]?.overdue !== reminder.overdue && (
        <ListHeading title={t(reminder.overdue ? 'reminder.overdue' : 'reminder.upcoming')} />
      )}
      <ReminderRow key={reminder.id} reminder={reminder} />
    </>
  );
  return (
    <Screen>
      <BackHeader title={t('reminder.list')} />
      <SliceList
        slices={{ items, error, refetch }}
        keyOf={(reminder) => reminder.id}
        render={render}
        header={!!items?.length && <DeliveryBanner />}
        empty={
          <EmptyList
            needs="pictures"
            icon="bell"
            title={t('reminder.empty')}
            hint={t('reminder.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
