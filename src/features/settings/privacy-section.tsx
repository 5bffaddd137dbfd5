import { useState, type ReactElement } from 'react';
import { toUtf8 } from '@/core/rules/text/bytes';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useDevice, useSettings } from '@/features/shared/data/app-context';
import { useData } from '@/features/shared/data/use-data';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { Group, Row, Section, SwitchRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useUpdateSettings } from './use-update-settings';

function Log(): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand();
  const { diagnostics } = useApp();
  const device = useDevice();
  const query = useData(['diagnostics'], [], () => diagnostics.read());
  if (query.data === undefined) return <Awaiting query={query} />;
  if (query.data === '') return <Text color="secondary">{t('settings.emptyLog')}</Text>;
  const share = (): Promise<void> =>
    device.saveFile({
      name: 'screenshot-search-diagnostics.txt',
      mimeType: 'text/plain',
      fill: (write) => write(toUtf8(`version ${device.appVersion}\n${query.data}\n`)),
    });
  return (
    <>
      <Button kind="soft" icon="share" label={t('command.share')} onPress={() => run(share)} />
      <Card padded>
        <Text selectable variant="caption">
          {query.data}
        </Text>
      </Card>
    </>
  );
}

export function PrivacySection(): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ label: null });
  const { lock } = useDevice();
  const settings = useSettings();
  const update = useUpdateSettings();
  const [reading, setReading] = useState(false);
  // Passing the lock once shows that the user can, and that it is the owner who turns it off.
  const setLock = (appLock: boolean): unknown =>
    run(async ({ tell }) => {
      const answer = await lock?.authenticate(t('settings.appLock'));
      if (answer === 'unavailable' && appLock)
        tell({ kind: 'fault', message: t('settings.lockUnavailable') });
      else if (answer !== 'refused') await update({ appLock });
    });
  return (
    <Section title={t('settings.privacy')}>
      <Group>
        {lock && (
          <SwitchRow
            icon="lock"
            title={t('settings.appLock')}
            hint={t('settings.appLockHint')}
            on={settings.appLock}
            onChange={setLock}
          />
        )}
        {lock && !settings.appLock && (
          <SwitchRow
            icon="hidden"
            title={t('settings.hideInSwitcher')}
            on={settings.hideInSwitcher}
            onChange={(hideInSwitcher) => update({ hideInSwitcher })}
          />
        )}
        <SwitchRow
          icon="diagnostics"
          title={t('settings.diagnostics')}
          hint={t('settings.diagnosticsHint')}
          on={settings.diagnostics}
          onChange={(diagnostics) => update({ diagnostics })}
        />
        {settings.diagnostics && (
          <Row
            icon="summary"
            title={t('settings.viewLog')}
            trailing="forward"
            onPress={() => setReading(true)}
          />
        )}
      </Group>
      {reading && (
        <Sheet title={t('settings.diagnostics')} onClose={() => setReading(false)}>
          <Log />
        </Sheet>
      )}
    </Section>
  );
}
