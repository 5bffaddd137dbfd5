import { useState, type ReactElement } from 'react';
import { isoDay } from '@/core/rules/calendar';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useDevice } from '@/features/shared/data/app-context';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function ExportSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useI18n();
  const { backup } = useApp();
  const device = useDevice();
  const { busy, run } = useCommand({ name: 'export', label: t('backup.exporting') });
  const [passphrase, setPassphrase] = useState('');
  const [repeated, setRepeated] = useState('');
  const [tried, setTried] = useState(false);
  const differ = passphrase !== '' && passphrase !== repeated;
  const submit = async (): Promise<void> => {
    setTried(true);
    if (differ) return;
    const exported = await run(({ onProgress }) =>
      device.saveFile({
        name: `screenshot-search-${isoDay(Date.now())}.json`,
        mimeType: 'application/json',
        fill: (write) => backup.export(write, { passphrase: passphrase || undefined, onProgress }),
      }),
    );
    // No word of success follows: whether the user saved the file is not known.
    if (exported) onClose();
  };
  return (
    <Sheet title={t('backup.export')} dirty={passphrase !== '' || busy} onClose={onClose}>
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
      <Button busy={busy} label={t('backup.export')} onPress={submit} />
    </Sheet>
  );
}
