import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { CATEGORIES, type Category } from '@/core/api/model';
import { useIndexStatus, useSlices } from '@/features/shared/data/use-data';
import { emptyCauseOf } from '@/features/shared/index-state/empty-cause';
import { IndexBanners } from '@/features/shared/index-state/index-banners';
import { PermissionNeeded } from '@/features/shared/index-state/permission-needed';
import { SelectableScreen, SelectButton } from '@/features/shared/lists/selectable-screen';
import { ShotGrid } from '@/features/shared/lists/shot-grid';
import { CATEGORY_LOOKS } from '@/features/shared/tiles/categories';
import { useSelection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { Chip, ChipRow } from '@/ui/chip';
import { Body, Header } from '@/ui/screen';
import { DueBanner } from '../reminders/due-banner';
import { EmptyLibrary } from './empty-library';

export function LibraryScreen(): ReactElement {
  const { t } = useI18n();
  const status = useIndexStatus().data;
  const [category, setCategory] = useState<Category>();
  const shots = useSlices(['library', category], (app, slice) =>
    app.library.list('library', { category }, slice),
  );
  const selection = useSelection(shots);
  const refused = status !== undefined && emptyCauseOf(status, 'pictures') === 'noAccess';
  const banners = (
    <>
      {/* An empty list says all this itself. */}
      {status && !!shots.items?.length && <IndexBanners status={status} needs="text" />}
      <DueBanner />
    </>
  );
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
        <Body centered>
          <PermissionNeeded canAsk={status.access === 'undetermined'} />
        </Body>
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
            header={banners}
            empty={<EmptyLibrary category={category} />}
          />
        </>
      )}
    </SelectableScreen>
  );
}
