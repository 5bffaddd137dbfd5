import { useState, type ReactElement } from 'react';
import type { Reminder, Snooze } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { ShotRow } from '@/features/shared/tiles/shot-row';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Group, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { ReminderSheet } from './reminder-sheet';

const SNOOZES: readonly Snooze[] = ['hour', 'tomorrow'];

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { t, format } = useI18n();
  const { reminders } = useApp();
  const { undoable } = useCommand();
  const [sheet, setSheet] = useState<'snooze' | 'edit' | null>(null);
  const close = (): void => setSheet(null);
  const snooze = (until: Snooze): void => {
    close();
    void undoable(t('reminder.snoozed'), () => reminders.snooze(reminder.id, until));
  };
  return (
    <>
      <ShotRow
        shot={reminder.shot}
        text={reminder.maskedNote}
        caption={format.instant(reminder.fireAt, 'dateTime')}
      >
        {reminder.overdue ? (
          <IconButton
            kind="neutral"
            icon="snooze"
            label={t('reminder.snooze')}
            onPress={() => setSheet('snooze')}
          />
        ) : (
          <IconButton
            kind="neutral"
            icon="edit"
            label={t('reminder.edit')}
            onPress={() => setSheet('edit')}
          />
        )}
        <IconButton
          kind="soft"
          icon="check"
          label={t('common.done')}
          onPress={() => undoable(t('reminder.completed'), () => reminders.complete(reminder.id))}
        />
      </ShotRow>
      {sheet === 'edit' && (
        <ReminderSheet
          screenshotId={reminder.shot.id}
          details={[]}
          reminder={reminder}
          onClose={close}
        />
      )}
      {sheet === 'snooze' && (
        <Sheet title={t('reminder.snooze')} onClose={close}>
          <Group>
            {SNOOZES.map((until) => (
              <Row
                key={until}
                title={t(`reminder.snooze.${until}`)}
                onPress={() => snooze(until)}
              />
            ))}
          </Group>
        </Sheet>
      )}
    </>
  );
}
