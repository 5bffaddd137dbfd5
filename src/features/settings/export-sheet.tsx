import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { ProgressBar } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useApp } from '../shell/app-context';
import { useWork } from '../shell/use-work';

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useI18n();
  const { backup } = useApp();
  const work = useWork();
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const differ = passphrase !== '' && passphrase !== repeated;
  const submit = async (): Promise<void> => {
    setTried(true);
    if (differ) return;
    // No word of success follows: whether the user saved the file is not known.
    if (
      await work.start((onProgress) =>
        backup.export({ passphrase: passphrase || undefined, onProgress }),
      )
    )
      onClose();
  };
  return (
    <Sheet title={t('backup.export')} dirty={passphrase !== '' || work.busy} onClose={onClose}>
      <Text>{t('backup.exportHint')}</Text>
      <Field
        secureTextEntry
        autoCapitalize="none"
        autoComplete="new-password"
        label={t('backup.optionalPassphrase')}
        value={passphrase}
        onChangeText={setPassphrase}
      />
      {passphrase !== '' && (
        <Field
          secureTextEntry
          autoCapitalize="none"
          autoComplete="new-password"
          label={t('backup.repeat')}
          value={repeated}
          onChangeText={setRepeated}
          error={tried && differ ? t('backup.mismatch') : null}
        />
      )}
      <Text variant="small" color="secondary">
        {t('backup.passphraseHint')}
      </Text>
      {work.busy && <ProgressBar label={t('backup.export')} {...work.progress} />}
      <Button busy={work.busy} label={t('backup.export')} onPress={submit} />
    </Sheet>
  );
}
