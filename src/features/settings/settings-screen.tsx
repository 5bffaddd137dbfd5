import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { FREE_LIMIT } from '@/core/api';
import type { PickedFile } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useDevice, useEntitlement } from '@/features/shared/data/app-context';
import { BackHeader } from '@/features/shared/frame/back-header';
import { useI18n } from '@/i18n';
import { Group, Row, Section } from '@/ui/row';
import { Body, Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { EraseSheet } from './erase-sheet';
import { ExportSheet } from './export-sheet';
import { GeneralSection } from './general-section';
import { PrivacySection } from './privacy-section';
import { RestoreSheet } from './restore-sheet';

function toPaywall(): void {
  router.push('/paywall');
}

function DataSection(): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ label: null });
  const device = useDevice();
  const { isPremium } = useEntitlement();
  const [sheet, setSheet] = useState<'export' | 'erase' | PickedFile | null>(null);
  // Long work may end after its sheet was closed, and must not close the one that is open by then.
  const close = (): void => setSheet((open) => (open === sheet ? null : open));
  const lock = isPremium
    ? {}
    : ({ value: t('premium.name'), trailing: 'lock', onPress: toPaywall } as const);
  return (
    <Section title={t('settings.data')}>
      <Group>
        <Row
          icon="download"
          title={t('backup.export')}
          onPress={() => setSheet('export')}
          {...lock}
        />
        <Row
          icon="upload"
          title={t('backup.restore')}
          onPress={() => run(async () => setSheet(await device.pickFile()))}
          {...lock}
        />
        <Row danger icon="trash" title={t('erase.title')} onPress={() => setSheet('erase')} />
      </Group>
      {sheet === 'export' && <ExportSheet onClose={close} />}
      {sheet === 'erase' && <EraseSheet onClose={close} />}
      {sheet && typeof sheet === 'object' && <RestoreSheet file={sheet} onClose={close} />}
    </Section>
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useI18n();
  const { isPremium, plan } = useEntitlement();
  const { appVersion } = useDevice();
  return (
    <Screen>
      <BackHeader title={t('settings.title')} />
      <Body>
        <Group>
          <Row
            icon="premium"
            title={t(isPremium ? 'premium.active' : 'premium.upgrade')}
            hint={
              isPremium && plan ? t(`premium.${plan}`) : t('premium.free', { limit: FREE_LIMIT })
            }
            trailing="forward"
            onPress={toPaywall}
          />
        </Group>
        <GeneralSection />
        <PrivacySection />
        <DataSection />
        <Text variant="small" color="secondary" centered>
          {t('settings.version', { version: appVersion })}
        </Text>
      </Body>
    </Screen>
  );
}
