import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useApp } from '@/features/shared/data/app-context';
import { useCollections } from '@/features/shared/data/use-collections';
import { Part } from '@/features/shared/frame/boundaries';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { NameForm } from '@/features/shared/organizing/name-form';
import { useI18n } from '@/i18n';
import { Group, Row, Section } from '@/ui/row';
import { Body, Header, Screen } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { CollectionCard } from './collection-card';

export function CollectionsScreen(): ReactElement {
  const { t } = useI18n();
  const { collections } = useApp();
  const query = useCollections();
  const [naming, setNaming] = useState(false);
  const cards = (smart: boolean): ReactElement[] =>
    (query.data ?? [])
      .filter(({ kind }) => (kind === 'smart') === smart)
      .map((collection) => (
        <Part key={collection.id} subject={collection}>
          <CollectionCard collection={collection} />
        </Part>
      ));
  const own = cards(false);
  return (
    <Screen>
      <Header title={t('tab.collections')} />
      {query.data ? (
        <Body>
          <Section title={t('collections.smart')}>{cards(true)}</Section>
          <Section title={t('collections.own')}>
            {own}
            <Group>
              <Row
                icon="add"
                title={t('collections.new')}
                hint={own.length === 0 ? t('collections.ownEmpty') : undefined}
                onPress={() => setNaming(true)}
              />
            </Group>
          </Section>
          <Section title={t('collections.tools')}>
            <Group>
              <Row
                icon="cleanup"
                title={t('cleanup.title')}
                trailing="forward"
                onPress={() => router.push('/cleanup')}
              />
              <Row
                icon="archive"
                title={t('shelf.archived')}
                trailing="forward"
                onPress={() => router.push('/shelf/archived')}
              />
              <Row
                icon="remove"
                title={t('shelf.removed')}
                trailing="forward"
                onPress={() => router.push('/shelf/removed')}
              />
              <Row
                icon="alert"
                title={t('shelf.failed')}
                trailing="forward"
                onPress={() => router.push('/shelf/failed')}
              />
            </Group>
          </Section>
        </Body>
      ) : (
        <Awaiting query={query} />
      )}
      {naming && (
        <Sheet dirty title={t('collections.new')} onClose={() => setNaming(false)}>
          <NameForm save={(name) => collections.create(name)} onSaved={() => setNaming(false)} />
        </Sheet>
      )}
    </Screen>
  );
}
