import { sumBy } from 'es-toolkit/math/sumBy';
import { useState, type ReactElement } from 'react';
import type { Settings } from '@/core/api';
import { LANGUAGES } from '@/core/api/model';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useDevice, useSettings, useTraits } from '@/features/shared/data/app-context';
import { useData, useIndexStatus } from '@/features/shared/data/use-data';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { PassedOverSheet, usePassedOver } from '@/features/shared/index-state/passed-over';
import { LANGUAGE_NAMES, useI18n } from '@/i18n';
import { Group, Row, Section, SwitchRow } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { DeliveryBanner } from '../reminders/delivery-banner';
import { useUpdateSettings } from './use-update-settings';

function FolderChoices(): ReactElement {
  const update = useUpdateSettings();
  const { extraFolders } = useSettings();
  const query = useData(['folders'], [], ({ indexing }) => indexing.otherFolders());
  if (!query.data) return <Awaiting query={query} />;
  return (
    <Group>
      {[...new Set([...query.data, ...extraFolders])].map((folder) => {
        const checked = extraFolders.includes(folder);
        const toggled = checked
          ? extraFolders.filter((other) => other !== folder)
          : [...extraFolders, folder];
        return (
          <Row
            key={folder}
            icon="folder"
            title={folder}
            choice={{ role: 'checkbox', checked }}
            onPress={() => update({ extraFolders: toggled })}
          />
        );
      })}
    </Group>
  );
}

function AccessRow(): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ label: null });
  const { indexing } = useApp();
  const device = useDevice();
  const { folderNames } = useTraits();
  const access = useIndexStatus().data?.access;
  const granted = access === 'all' || access === 'limited';
  const change = access === 'undetermined' ? () => indexing.requestAccess() : device.openSettings;
  return (
    <Row
      icon="library"
      title={t('settings.access')}
      hint={folderNames.join(', ') || undefined}
      value={access && t(`access.state.${granted ? access : 'none'}`)}
      trailing={change && 'forward'}
      onPress={change && (() => run(change))}
    />
  );
}

export function GeneralSection(): ReactElement {
  const { t, format } = useI18n();
  const { choosesFolders } = useTraits();
  const passedOver = sumBy(usePassedOver(), ({ count }) => count);
  const settings = useSettings();
  const update = useUpdateSettings();
  const [sheet, setSheet] = useState<'language' | 'folders' | 'passedOver' | null>(null);
  const close = (): void => setSheet(null);
  const nameOf = (language: Settings['language']): string =>
    language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language];
  return (
    <Section title={t('settings.general')}>
      <Group>
        <Row
          icon="language"
          title={t('settings.language')}
          value={nameOf(settings.language)}
          trailing="forward"
          onPress={() => setSheet('language')}
        />
        <AccessRow />
        {passedOver > 0 && (
          <Row
            icon="noPicture"
            title={t('passedOver.title')}
            value={format.number(passedOver)}
            trailing="forward"
            onPress={() => setSheet('passedOver')}
          />
        )}
        {choosesFolders && (
          <Row
            icon="folder"
            title={t('settings.folders')}
            value={settings.extraFolders.join(', ')}
            trailing="forward"
            onPress={() => setSheet('folders')}
          />
        )}
        <SwitchRow
          icon="scan"
          title={t('settings.autoIndex')}
          on={settings.autoIndex}
          onChange={(autoIndex) => update({ autoIndex })}
        />
        <SwitchRow
          icon="chart"
          title={t('settings.weeklyReview')}
          hint={t('settings.weeklyReviewHint')}
          on={settings.weeklyReview}
          onChange={(weeklyReview) => update({ weeklyReview })}
        />
      </Group>
      {settings.weeklyReview && <DeliveryBanner />}
      {sheet === 'language' && (
        <Sheet title={t('settings.language')} onClose={close}>
          <Group choices={t('settings.language')}>
            {(['system', ...LANGUAGES] as const).map((language) => (
              <Row
                key={language}
                title={nameOf(language)}
                choice={{ role: 'radio', checked: language === settings.language }}
                onPress={() => update({ language }).then(close)}
              />
            ))}
          </Group>
        </Sheet>
      )}
      {sheet === 'passedOver' && <PassedOverSheet onClose={close} />}
      {sheet === 'folders' && (
        <Sheet title={t('settings.folders')} onClose={close}>
          <Text color="secondary">{t('settings.foldersHint')}</Text>
          <FolderChoices />
        </Sheet>
      )}
    </Section>
  );
}
