import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { IndexStatus } from '@/core/api';
import { CATEGORIES, type Category } from '@/core/model';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { EmptyState, Spinner } from '@/ui/empty-state';
import { Header } from '@/ui/screen';
import { PermissionNeeded } from '../onboarding/permission-needed';
import { useIndexStatus, useSlices } from '../shell/use-data';
import { CATEGORY_LOOKS } from '../shots/categories';
import { SelectableScreen, SelectButton } from '../shots/selectable-screen';
import { ShotGrid } from '../shots/shot-grid';
import { useSelection } from '../shots/use-selection';
import { LibraryBanners } from './library-banners';

function EmptyLibrary({
  status,
  category,
}: {
  status?: IndexStatus;
  category?: Category;
}): ReactElement | null {
  const { t } = useI18n();
  if (!status || status.phase === 'starting') return <Spinner label={t('common.loading')} />;
  if (status.phase === 'blocked') return null;
  if (status.phase === 'stopped' && status.total === 0)
    return <EmptyState icon="shield" title={t('indexing.stoppedHint')} />;
  if (status.total === 0) return <EmptyState icon="library" title={t('library.empty')} />;
  if (category)
    return <EmptyState icon={CATEGORY_LOOKS[category].icon} title={t('library.emptyCategory')} />;
  return (
    <EmptyState
      icon="archive"
      title={t('library.allArchived')}
      hint={t('library.allArchivedHint')}
    />
  );
}

export function LibraryScreen(): ReactElement {
  const { t } = useI18n();
  const status = useIndexStatus().data;
  const [category, setCategory] = useState<Category>();
  const shots = useSlices(['library', category], (app, slice) =>
    app.library.list('library', { category }, slice),
  );
  const selection = useSelection(shots);
  const refused =
    status?.phase !== 'starting' &&
    (status?.access === 'denied' || status?.access === 'undetermined');
  const header = (
    <Header title={t('tab.library')}>
      {!refused && !!shots.items?.length && <SelectButton selection={selection} />}
      <IconButton
        icon="bell"
        label={t('reminder.list')}
        onPress={() => router.push('/reminders')}
      />
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={() => router.push('/settings')}
      />
    </Header>
  );
  return (
    <SelectableScreen selection={selection} header={header}>
      {refused ? (
        <PermissionNeeded canAsk={status.access === 'undetermined'} />
      ) : (
        <>
          {!!status?.total && (
            <ChipRow role="radiogroup" label={t('category.title')}>
              {[undefined, ...CATEGORIES].map((choice) => (
                <Chip
                  key={choice ?? 'all'}
                  role="radio"
                  text={t(`category.${choice ?? 'all'}`)}
                  icon={choice && CATEGORY_LOOKS[choice].icon}
                  state={choice === category ? 'on' : 'off'}
                  onPress={() => setCategory(choice)}
                />
              ))}
            </ChipRow>
          )}
          <ShotGrid
            slices={shots}
            subject={category}
            selection={selection}
            header={status && <LibraryBanners status={status} />}
            empty={<EmptyLibrary status={status} category={category} />}
          />
        </>
      )}
    </SelectableScreen>
  );
}
