import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Group, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { CollectionChoices } from '../collections/collection-choices';
import { useApp } from '../shell/app-context';
import { useRun } from '../shell/use-run';
import { CategoryChoices } from './category-choices';
import { useShotCommands } from './use-shot-commands';

export type CommandStep = 'menu' | 'category' | 'collection';

interface Props {
  ids: readonly string[];
  first: CommandStep;
  /** The hand-filled collection that is on screen. */
  within?: { id: string; name: string };
  onDone(): void;
  onClose(): void;
}

/** The commands for a selection that do not fit on its bar. */
export function CommandSheet({ ids, first, within, onDone, onClose }: Props): ReactElement {
  const { t } = useI18n();
  const { collections } = useApp();
  const { undoable } = useRun();
  const { share, remove, deleteFromPhotos, setCategory } = useShotCommands();
  const [step, setStep] = useState(first);
  const finish = async (outcome: Promise<boolean>): Promise<void> => {
    if (await outcome) onDone();
  };
  const titles = {
    menu: t('select.count', { count: ids.length }),
    category: t('category.title'),
    collection: t('command.addToCollection'),
  };
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'category' && (
        <CategoryChoices
          none={{ title: t('category.automatic') }}
          onChoose={(category) => finish(setCategory(ids, category))}
        />
      )}
      {step === 'collection' && <CollectionChoices ids={ids} onDone={onDone} />}
      {step === 'menu' && (
        <Group>
          <Row
            icon="collectionAdd"
            title={titles.collection}
            onPress={() => setStep('collection')}
          />
          {within && (
            <Row
              icon="close"
              title={t('command.takeFromCollection')}
              onPress={() =>
                finish(
                  undoable(t('command.taken', { name: within.name }), () =>
                    collections.take(within.id, ids),
                  ),
                )
              }
            />
          )}
          <Row icon="share" title={t('command.share')} onPress={() => finish(share(ids))} />
          <Row
            danger
            icon="remove"
            title={t('command.remove')}
            onPress={() => finish(remove(ids))}
          />
          {deleteFromPhotos && (
            <Row
              danger
              icon="trash"
              title={t('command.delete')}
              onPress={() => finish(deleteFromPhotos(ids))}
            />
          )}
        </Group>
      )}
    </Sheet>
  );
}
