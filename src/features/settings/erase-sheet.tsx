import { useState, type ReactElement } from 'react';
import { fold } from '@/core/rules/text/fold';
import { useBoard } from '@/features/shared/commands/board-context';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function EraseSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useI18n();
  const app = useApp();
  const board = useBoard();
  const { busy, run } = useCommand({ name: 'delete all' });
  const [typed, setTyped] = useState('');
  const word = t('erase.word');
  const erase = (): unknown =>
    run(async ({ confirm }) => {
      // Also afterwards, for what was done while it ran.
      board.beginNewEra();
      await app.deleteAll().finally(board.beginNewEra);
      onClose();
      confirm(t('erase.done'));
    });
  return (
    <Sheet title={t('erase.title')} onClose={onClose}>
      <Text>{t('erase.warning')}</Text>
      <Text variant="small" color="secondary">
        {t('erase.removalsStay')}
      </Text>
      <Field
        label={t('erase.prompt', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      <Button
        kind="danger"
        busy={busy}
        disabled={fold(typed.trim()) !== fold(word)}
        label={t('erase.confirm')}
        onPress={erase}
      />
    </Sheet>
  );
}
