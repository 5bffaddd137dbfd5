import { useState, type ReactElement } from 'react';
import { useI18n } from '@/i18n';
import { Group, Row } from '@/ui/row';
import { useCommand } from '../commands/use-command';
import { useApp } from '../data/app-context';
import { useCollections } from '../data/use-collections';
import { useData } from '../data/use-data';
import { Awaiting } from '../frame/fault-state';
import { NameForm } from './name-form';

/** Puts screenshots into a collection, or takes a single one out of a collection that holds it. */
export function CollectionChoices({
  ids,
  onDone,
}: {
  ids: readonly string[];
  onDone(): void;
}): ReactElement {
  const { t } = useI18n();
  const { collections } = useApp();
  const { undoable } = useCommand();
  const [naming, setNaming] = useState(false);
  const all = useCollections();
  const single = ids.length === 1 ? ids[0] : undefined;
  const holding =
    useData(['holding', single], ['collections'], async () =>
      single ? collections.holding(single) : [],
    ).data ?? [];
  const toggle = async (id: string, name: string): Promise<void> => {
    const outcome = holding.includes(id)
      ? undoable(t('command.taken', { name }), () => collections.take(id, ids))
      : undoable(t('command.added', { name }), () => collections.add(id, ids));
    if (await outcome) onDone();
  };
  if (naming) return <NameForm save={(name) => collections.create(name)} onSaved={toggle} />;
  if (!all.data) return <Awaiting query={all} />;
  return (
    <Group>
      {all.data.map(
        (collection) =>
          collection.kind === 'manual' && (
            <Row
              key={collection.id}
              icon="folder"
              title={collection.name}
              choice={{ role: 'checkbox', checked: holding.includes(collection.id) }}
              onPress={() => toggle(collection.id, collection.name)}
            />
          ),
      )}
      <Row icon="add" title={t('collections.new')} onPress={() => setNaming(true)} />
    </Group>
  );
}
