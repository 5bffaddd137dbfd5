import { DateTime } from 'luxon';
import type { ReactElement } from 'react';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Group, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function KeepManySheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useI18n();
  const { library } = useApp();
  const { run } = useCommand();
  const now = DateTime.now();
  const choices = [
    ['olderThanMonth', now.minus({ months: 1 }).toMillis()],
    ['olderThanWeek', now.minus({ weeks: 1 }).toMillis()],
    ['everything', Number.MAX_SAFE_INTEGER],
  ] as const;
  const keepBefore = (time: number): unknown =>
    run(async ({ confirm }) => {
      const { count, undo } = await library.keepAllBefore(time);
      onClose();
      confirm(t('command.kept', { count }), count > 0 ? undo : undefined);
    });
  return (
    <Sheet title={t('inbox.keepMany')} onClose={onClose}>
      <Text color="secondary">{t('inbox.keepManyHint')}</Text>
      <Group>
        {choices.map(([name, time]) => (
          <Row key={name} title={t(`inbox.${name}`)} onPress={() => keepBefore(time)} />
        ))}
      </Group>
    </Sheet>
  );
}
