import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import type { Backup } from '@/core/api';
import type { PickedFile } from '@/core/ports';
import { useI18n } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useCommand } from '../commands/use-command';
import { useApp } from '../shell/app-context';

type Outcome = Awaited<ReturnType<Backup['restore']>>;

/** Restores a picked file at once, asks for its passphrase if it has one, and says how it went. */
export function RestoreSheet({
  file,
  onClose,
}: {
  file: PickedFile;
  onClose(): void;
}): ReactElement {
  const { t } = useI18n();
  const { backup } = useApp();
  const { busy, run } = useCommand({ name: 'restore', label: t('backup.restoring') });
  const [passphrase, setPassphrase] = useState('');
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const restore = (): unknown =>
    run(async ({ onProgress }) =>
      setOutcome(await backup.restore(file, { passphrase: passphrase || undefined, onProgress })),
    );
  const begin = useEffectEvent(restore);
  useEffect(() => void begin(), []);

  const refusal = outcome && !outcome.ok ? outcome.error : null;
  const sealed = refusal === 'needs_passphrase' || refusal === 'wrong_passphrase';
  const { name } = file;
  return (
    <Sheet dirty title={t('backup.restore')} onClose={onClose}>
      {outcome?.ok && (
        <Banner
          icon="check"
          title={t('backup.restored', {
            matched: outcome.value.matched,
            total: outcome.value.total,
          })}
          hint={outcome.value.matched < outcome.value.total ? t('backup.unmatched') : undefined}
        />
      )}
      {refusal && !sealed && (
        <Banner
          alert
          icon="alert"
          title={t(`backup.${refusal}`, { name })}
          hint={t('backup.unchanged')}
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
      {outcome && !sealed ? (
        <Button label={t('common.done')} onPress={onClose} />
      ) : (
        <Button busy={busy} label={t('backup.restore')} onPress={restore} />
      )}
    </Sheet>
  );
}
