import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { Shot } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { useSlices } from '@/features/shared/data/use-data';
import { BackHeader } from '@/features/shared/frame/back-header';
import { NotFoundScreen } from '@/features/shared/frame/not-found-screen';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { SelectableScreen, SelectButton } from '@/features/shared/lists/selectable-screen';
import { ShotGrid } from '@/features/shared/lists/shot-grid';
import { SliceList } from '@/features/shared/lists/slice-list';
import { useReadAgain } from '@/features/shared/organizing/use-read-again';
import { ShotRow } from '@/features/shared/tiles/shot-row';
import { useSelection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';

function Archive(): ReactElement {
  const { t } = useI18n();
  const shots = useSlices(['shelf', 'archived'], (app, slice) =>
    app.library.list('archived', {}, slice),
  );
  const selection = useSelection(shots);
  const header = (
    <BackHeader title={t('shelf.archived')}>
      {!!shots.items?.length && <SelectButton selection={selection} />}
    </BackHeader>
  );
  return (
    <SelectableScreen place="archive" selection={selection} header={header}>
      <ShotGrid
        slices={shots}
        selection={selection}
        empty={
          <EmptyList
            needs="pictures"
            icon="archive"
            title={t('collections.empty')}
            hint={t('shelf.archived.hint')}
          />
        }
      />
    </SelectableScreen>
  );
}

function RemovedRow({ shot }: { shot: Shot }): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand({ name: `bring back ${shot.id}` });
  const { library } = useApp();
  const bringBack = (): unknown =>
    run(async ({ confirm }) => {
      await library.bringBack([shot.id]);
      confirm(t('command.broughtBack', { count: 1 }));
    });
  return (
    <ShotRow shot={shot} onOpen={null}>
      <Button compact kind="soft" label={t('command.bringBack')} onPress={bringBack} />
    </ShotRow>
  );
}

function FailedRow({ shot }: { shot: Shot }): ReactElement {
  const { t } = useI18n();
  const readAgain = useReadAgain(shot.id);
  return (
    <ShotRow shot={shot} text={t(`failure.${shot.failure ?? 'crashed'}`)}>
      <Button compact kind="soft" label={t('common.retry')} onPress={readAgain} />
    </ShotRow>
  );
}

/** Screenshots that were not read, each with the button that has it read. */
function Unread({ shelf }: { shelf: 'removed' | 'failed' }): ReactElement {
  const { t } = useI18n();
  const shots = useSlices(['shelf', shelf], (app, slice) => app.library.list(shelf, {}, slice));
  const render = (shot: Shot): ReactElement =>
    shelf === 'removed' ? <RemovedRow shot={shot} /> : <FailedRow shot={shot} />;
  return (
    <Screen>
      <BackHeader title={t(`shelf.${shelf}`)} />
      <SliceList
        slices={shots}
        keyOf={(shot) => shot.id}
        render={render}
        empty={
          <EmptyList
            needs="pictures"
            icon="check"
            title={t('collections.empty')}
            hint={t(`shelf.${shelf}.hint`)}
          />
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
