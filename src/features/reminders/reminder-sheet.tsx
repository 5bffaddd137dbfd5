import { useState, type ReactElement } from 'react';
import type { Reminder } from '@/core/api';
import { MAX_NOTE_LENGTH } from '@/core/api/limits';
import type { Detail } from '@/core/api/model';
import { defaultReminderTime } from '@/core/rules/reminder-times';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useTraits } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { DateField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { Inline, Stack } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface Props {
  screenshotId: string;
  /** Their dates give the default time. */
  details: readonly Detail[];
  /** The one to edit. */
  reminder?: Reminder;
  onClose(): void;
}

export function ReminderSheet({ screenshotId, details, reminder, onClose }: Props): ReactElement {
  const { t, format } = useI18n();
  const { reminders } = useApp();
  const { remindsWhenClosed } = useTraits();
  const { busy, run, undoable } = useCommand({ name: `reminder of ${screenshotId}` });
  const [fireAt, setFireAt] = useState(
    () => reminder?.fireAt ?? defaultReminderTime(details, Date.now()),
  );
  const [note, setNote] = useState(reminder?.note ?? '');
  const [refused, setRefused] = useState<number | null>(null);
  const save = (): unknown =>
    run(async ({ confirm }) => {
      const result = await reminders.save({ id: reminder?.id, screenshotId, fireAt, note });
      if (!result.ok) return setRefused(fireAt);
      onClose();
      confirm(t('reminder.saved', { time: format.instant(fireAt, 'dateTime') }));
    });
  const closeAfter = async (outcome: Promise<boolean>): Promise<void> => {
    if (await outcome) onClose();
  };
  return (
    <Sheet
      title={t(reminder ? 'reminder.edit' : 'reminder.add')}
      dirty={note !== (reminder?.note ?? '')}
      onClose={onClose}
    >
      <Inline gap="md">
        {(['date', 'time'] as const).map((mode) => (
          <Stack grow key={mode}>
            <DateField
              mode={mode}
              label={t(`reminder.${mode}`)}
              value={fireAt}
              display={format.instant(fireAt, mode)}
              locale={format.locale}
              onChange={setFireAt}
            />
          </Stack>
        ))}
      </Inline>
      {refused === fireAt && (
        <Text role="alert" variant="small" color="danger">
          {t('reminder.inThePast')}
        </Text>
      )}
      <Field
        label={t('reminder.note')}
        placeholder={t('reminder.noteHint')}
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={save}
      />
      {!remindsWhenClosed && (
        <Text variant="small" color="secondary">
          {t('reminder.whileOpen')}
        </Text>
      )}
      <Stack gap="sm">
        <Button busy={busy} label={t('common.save')} onPress={save} />
        {reminder?.overdue && (
          <Button
            kind="soft"
            label={t('common.done')}
            onPress={() =>
              closeAfter(undoable(t('reminder.completed'), () => reminders.complete(reminder.id)))
            }
          />
        )}
        {reminder && (
          <Button
            kind="danger"
            label={t('reminder.cancel')}
            onPress={() =>
              closeAfter(undoable(t('reminder.cancelled'), () => reminders.cancel(reminder.id)))
            }
          />
        )}
      </Stack>
    </Sheet>
  );
}
