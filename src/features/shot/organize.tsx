import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Reminder, ShotDetail } from '@/core/api';
import { useEntitlement } from '@/features/shared/data/app-context';
import { CategoryChoices } from '@/features/shared/organizing/category-choices';
import { CollectionChoices } from '@/features/shared/organizing/collection-choices';
import { useShotCommands } from '@/features/shared/organizing/use-shot-commands';
import { CATEGORY_LOOKS } from '@/features/shared/tiles/categories';
import { useI18n } from '@/i18n';
import { Group, Row, Section } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { DeliveryBanner } from '../reminders/delivery-banner';
import { ReminderSheet } from '../reminders/reminder-sheet';
import { useReminders } from '../reminders/use-reminders';
import { TotalSheet } from './total-sheet';

/** What the user sets on a screenshot: reminders, category, collections and a receipt's total. */
export function Organize({ shot }: { shot: ShotDetail }): ReactElement {
  const { t, format } = useI18n();
  const { isPremium } = useEntitlement();
  const { setCategory } = useShotCommands([shot.id]);
  const reminders = useReminders(shot.id).data ?? [];
  const [sheet, setSheet] = useState<
    'category' | 'collection' | 'total' | { reminder?: Reminder } | null
  >(null);
  const close = (): void => setSheet(null);
  return (
    <Section title={t('shot.organize')}>
      {reminders.length > 0 && <DeliveryBanner />}
      <Group>
        {reminders.map((reminder) => (
          <Row
            key={reminder.id}
            icon="snooze"
            title={format.instant(reminder.fireAt, 'dateTime')}
            hint={reminder.note}
            value={reminder.overdue ? t('reminder.overdue') : undefined}
            trailing="forward"
            onPress={() => setSheet({ reminder })}
          />
        ))}
        <Row icon="bell" title={t('reminder.add')} onPress={() => setSheet({})} />
        <Row
          icon={CATEGORY_LOOKS[shot.category].icon}
          title={t('category.title')}
          value={t(`category.${shot.category}`)}
          trailing="forward"
          onPress={() => setSheet('category')}
        />
        {shot.category === 'receipt' && (
          <Row
            icon="edit"
            title={t('spending.correct')}
            value={shot.total ? format.money(shot.total) : undefined}
            trailing={isPremium ? 'forward' : 'lock'}
            onPress={() => (isPremium ? setSheet('total') : router.push('/paywall'))}
          />
        )}
        <Row
          icon="collectionAdd"
          title={t('command.addToCollection')}
          onPress={() => setSheet('collection')}
        />
      </Group>
      {sheet === 'category' && (
        <Sheet title={t('category.title')} onClose={close}>
          <CategoryChoices
            none={{ title: t('category.automatic'), value: t(`category.${shot.autoCategory}`) }}
            chosen={shot.categoryManual ? shot.category : null}
            onChoose={async (category) => (await setCategory(category)) && close()}
          />
        </Sheet>
      )}
      {sheet === 'collection' && (
        <Sheet title={t('command.addToCollection')} onClose={close}>
          <CollectionChoices ids={[shot.id]} onDone={close} />
        </Sheet>
      )}
      {sheet === 'total' && <TotalSheet shot={shot} onClose={close} />}
      {sheet && typeof sheet === 'object' && (
        <ReminderSheet
          screenshotId={shot.id}
          details={shot.details}
          reminder={sheet.reminder}
          onClose={close}
        />
      )}
    </Section>
  );
}
