import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Shot } from '@/core/api';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { useApp } from '../shell/app-context';
import { BackHeader } from '../shell/back-header';
import { NotFoundScreen } from '../shell/not-found-screen';
import { useSlices } from '../shell/use-data';
import { useRun } from '../shell/use-run';
import { SelectableScreen, SelectButton } from '../shots/selectable-screen';
import { ShotGrid } from '../shots/shot-grid';
import { ShotRow } from '../shots/shot-row';
import { SliceList } from '../shots/slice-list';
import { useSelection } from '../shots/use-selection';

function Archive(): ReactElement {
  const { t } = useI18n();
  const selection = useSelection();
  const shots = useSlices(['shelf', 'archived'], (app, slice) =>
    app.library.list('archived', {}, slice),
  );
  const header = (
    <BackHeader title={t('shelf.archived')}>
      {!!shots.items?.length && <SelectButton selection={selection} />}
    </BackHeader>
  );
  return (
    <SelectableScreen place="archive" selection={selection} loadAll={shots.loadAll} header={header}>
      <ShotGrid
        slices={shots}
        selection={selection}
        empty={
          <EmptyState
            icon="archive"
            title={t('collections.empty')}
            hint={t('shelf.archived.hint')}
          />
        }
      />
    </SelectableScreen>
  );
}

/** Screenshots that are not in the index, each with the button that puts it there. */
function Unread({ shelf }: { shelf: 'removed' | 'failed' }): ReactElement {
  const { t } = useI18n();
  const { run, confirm } = useRun();
  const { library, indexing } = useApp();
  const shots = useSlices(['shelf', shelf], (app, slice) => app.library.list(shelf, {}, slice));
  const bringBack = (id: string): unknown =>
    run(() => library.bringBack([id]).then(() => confirm(t('command.broughtBack', { count: 1 }))));
  const render = (shot: Shot): ReactElement =>
    shelf === 'removed' ? (
      <ShotRow shot={shot} onOpen={null}>
        <Button
          compact
          kind="soft"
          label={t('command.bringBack')}
          onPress={() => bringBack(shot.id)}
        />
      </ShotRow>
    ) : (
      <ShotRow shot={shot} text={t(`failure.${shot.failure ?? 'crashed'}`)}>
        <Button
          compact
          kind="soft"
          label={t('common.retry')}
          onPress={() => run(() => indexing.readAgain([shot.id]))}
        />
      </ShotRow>
    );
  return (
    <Screen>
      <BackHeader title={t(`shelf.${shelf}`)} />
      <SliceList
        slices={shots}
        keyOf={(shot) => shot.id}
        render={render}
        empty={
          <EmptyState icon="check" title={t('collections.empty')} hint={t(`shelf.${shelf}.hint`)} />
        }
      />
    </Screen>
  );
}

export function ShelfScreen(): ReactElement {
  const { name } = useLocalSearchParams<{ name: string }>();
  if (name === 'archived') return <Archive />;
  return name === 'removed' || name === 'failed' ? <Unread shelf={name} /> : <NotFoundScreen />;
}
