import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Group, Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { useCommand } from '../commands/use-command';
import { useApp } from '../data/app-context';
import { CategoryChoices } from './category-choices';
import { CollectionChoices } from './collection-choices';
import { ErasureRows } from './erasure-rows';
import { ErasureWarning } from './erasure-warning';
import { useErasure } from './use-erasure';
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
  const { undoable } = useCommand();
  const { share, setCategory } = useShotCommands(ids);
  // A removal may take long, so it frees the screen at once. A deletion can still be declined.
  const erasure = useErasure(ids, {
    onBegin: (kind) => kind === 'remove' && onDone(),
    onDone: (kind) => kind === 'delete' && onDone(),
  });
  const [step, setStep] = useState(first);
  const finish = async (outcome: Promise<boolean>): Promise<void> => {
    if (await outcome) onDone();
  };
  const titles = {
    menu: t('select.count', { count: ids.length }),
    category: t('category.title'),
    collection: t('command.addToCollection'),
  };
  if (erasure.question) {
    return (
      <Sheet title={erasure.question.title} onClose={onClose}>
        <ErasureWarning question={erasure.question} />
      </Sheet>
    );
  }
  return (
    <Sheet title={titles[step]} onClose={onClose}>
      {step === 'category' && (
        <CategoryChoices
          none={{ title: t('category.automatic') }}
          onChoose={(category) => finish(setCategory(category))}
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
          <Row icon="share" title={t('command.share')} onPress={() => finish(share())} />
        </Group>
      )}
      {step === 'menu' && <ErasureRows erasure={erasure} count={ids.length} />}
    </Sheet>
  );
}
