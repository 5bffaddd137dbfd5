import { useState, type ReactElement } from 'react';
import { fold } from '@/core/text/fold';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useApp } from '../shell/app-context';
import { useRun } from '../shell/use-run';
import { useWork } from '../shell/use-work';

export function EraseSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useI18n();
  const app = useApp();
  const { confirm } = useRun();
  const work = useWork();
  const [typed, setTyped] = useState('');
  const word = t('erase.word');
  const erase = (): unknown =>
    work.start(async () => {
      await app.deleteAll();
      onClose();
      confirm(t('erase.done'));
    });
  return (
    <Sheet title={t('erase.title')} onClose={onClose}>
      <Text>{t('erase.warning')}</Text>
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
        busy={work.busy}
        disabled={fold(typed.trim()) !== fold(word)}
        label={t('erase.confirm')}
        onPress={erase}
      />
    </Sheet>
  );
}
