import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Collection } from '@/core/api';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { COLLECTION_TOPICS, nameOf, useCollections } from '@/features/shared/data/use-collections';
import { useSlices } from '@/features/shared/data/use-data';
import { BackHeader, useLeave } from '@/features/shared/frame/back-header';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { SelectableScreen, SelectButton } from '@/features/shared/lists/selectable-screen';
import { ShotGrid } from '@/features/shared/lists/shot-grid';
import { NameForm } from '@/features/shared/organizing/name-form';
import { useSelection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Group, Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { SpendingCard } from './spending-card';

function CollectionMenu({ id, name }: { id: string; name: string }): ReactElement {
  const { t } = useI18n();
  const { collections } = useApp();
  const { undoable } = useCommand();
  const leave = useLeave();
  const [step, setStep] = useState<'menu' | 'rename' | null>(null);
  const close = (): void => setStep(null);
  const remove = async (): Promise<void> => {
    close();
    if (await undoable(t('collections.deleted'), () => collections.delete(id))) leave();
  };
  return (
    <>
      <IconButton icon="more" label={t('common.more')} onPress={() => setStep('menu')} />
      {step && (
        <Sheet title={name} dirty={step === 'rename'} onClose={close}>
          {step === 'rename' ? (
            <NameForm
              initial={name}
              save={(typed) => collections.rename(id, typed)}
              onSaved={close}
            />
          ) : (
            <Group>
              <Row icon="edit" title={t('collections.rename')} onPress={() => setStep('rename')} />
              <Row danger icon="trash" title={t('collections.delete')} onPress={remove} />
            </Group>
          )}
        </Sheet>
      )}
    </>
  );
}

function OpenCollection({ collection }: { collection: Collection }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { id, kind, locked, count } = collection;
  const name = nameOf(collection, i18n);
  const shots = useSlices(
    ['collection', id, locked],
    async (app, slice) => (locked ? { items: [], next: null } : app.collections.shots(id, slice)),
    { topics: COLLECTION_TOPICS },
  );
  const selection = useSelection(shots);
  const header = (
    <BackHeader title={name} subtitle={locked ? undefined : t('common.screenshots', { count })}>
      {count > 0 && <SelectButton selection={selection} />}
      {kind !== 'smart' && <CollectionMenu id={id} name={name} />}
    </BackHeader>
  );
  const empty = locked ? (
    <EmptyState
      icon="lock"
      title={t('fault.premium_required')}
      hint={t('fault.premium_required.hint')}
    >
      <Button label={t('premium.upgrade')} onPress={() => router.push('/paywall')} />
    </EmptyState>
  ) : (
    <EmptyList
      needs={kind === 'manual' ? 'pictures' : 'text'}
      icon="collections"
      title={t('collections.empty')}
      hint={t(kind === 'manual' ? 'collections.emptyManual' : 'collections.emptyAutomatic')}
    />
  );
  return (
    <SelectableScreen
      place="page"
      within={kind === 'manual' ? { id, name } : undefined}
      selection={selection}

      header={header}
    >
      <ShotGrid
        slices={shots}
        selection={selection}
        header={id === 'receiptsThisMonth' && !locked && <SpendingCard />}
        empty={empty}
      />
    </SelectableScreen>
  );
}

export function CollectionScreen(): ReactElement {
  const { t } = useI18n();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCollections();
  const collection = query.data?.find((candidate) => candidate.id === id);
  if (collection) return <OpenCollection collection={collection} />;
  return (
    <Screen>
      <BackHeader title={t('tab.collections')} />
      {query.data ? (
        <EmptyState icon="collections" title={t('fault.not_found')} />
      ) : (
        <Awaiting query={query} />
      )}
    </Screen>
  );
}
