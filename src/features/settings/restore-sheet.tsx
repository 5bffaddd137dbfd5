import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { PickedFile } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { describeRestore, type RestoreOutcome } from './describe-restore';

interface Props {
  file: PickedFile;
  onClose(): void;
}

/**
 * Restores a picked file at once, asks for its passphrase if it has one, and says how it went.
 * Closing it stops a restore that has changed nothing yet. Either way a toast then tells the outcome.
 */
export function RestoreSheet({ file, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { backup } = useApp();
  const { busy, run } = useCommand({ name: 'restore', label: t('backup.restoring') });
  const [closing] = useState(() => new AbortController());
  const [passphrase, setPassphrase] = useState('');
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);
  const { name } = file;
  const restore = (): unknown =>
    run(async ({ onProgress, tell }) => {
      const { signal } = closing;
      const isStopped = async (): Promise<boolean> => signal.aborted;
      const options = { passphrase: passphrase || undefined, onProgress, isStopped };
      const result = await backup.restore(file, options);
      if (signal.aborted) tell(describeRestore(result, name, t));
      else setOutcome(result);
    });
  const begin = useEffectEvent(restore);
  useEffect(() => {
    begin();
    return () => closing.abort();
  }, [closing]);

  const refusal = outcome && !outcome.ok ? outcome.error : null;
  const sealed = refusal === 'needs_passphrase' || refusal === 'wrong_passphrase';
  const report = outcome && !sealed && describeRestore(outcome, name, t);
  return (
    <Sheet dirty title={t('backup.restore')} onClose={onClose}>
      {report && (
        <Banner
          alert={!!refusal}
          icon={refusal ? 'alert' : 'check'}
          title={report.message}
          hint={report.hint}
        />
      )}
      {sealed && <Text>{t('backup.needs_passphrase', { name })}</Text>}
      {sealed && (
        <Field
          autoFocus
          secureTextEntry
          autoCapitalize="none"
          label={t('backup.passphrase')}
          value={passphrase}
          onChangeText={setPassphrase}
          onSubmitEditing={restore}
          error={refusal === 'wrong_passphrase' ? t('backup.wrong_passphrase', { name }) : null}
        />
      )}
      {report && <Button label={t('common.done')} onPress={onClose} />}
      {!report && <Button disabled={busy} label={t('backup.restore')} onPress={restore} />}
    </Sheet>
  );
}
