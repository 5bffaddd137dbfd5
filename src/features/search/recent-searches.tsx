import type { ReactElement } from 'react';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp } from '@/features/shared/data/app-context';
import { useData } from '@/features/shared/data/use-data';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack, layout } from '@/ui/layout';
import { Group, Row, Section } from '@/ui/row';

export function RecentSearches({ onChoose }: { onChoose(query: string): void }): ReactElement {
  const { t } = useI18n();
  const { run } = useCommand();
  const { search } = useApp();
  const recent = useData(['recent searches'], ['searches', 'screenshots'], () =>
    search.recent(),
  ).data;
  const forget = (
    <Button
      compact
      kind="plain"
      label={t('search.forgetRecent')}
      onPress={() => run(() => search.forgetRecent())}
    />
  );
  return (
    <Stack style={[layout.column, layout.gutter]}>
      {recent?.length === 0 && (
        <EmptyState icon="search" title={t('search.intro')} hint={t('search.introHint')} />
      )}
      {!!recent?.length && (
        <Section title={t('search.recent')} action={forget}>
          <Group>
            {recent.map((query) => (
              <Row key={query} icon="history" title={query} onPress={() => onChoose(query)} />
            ))}
          </Group>
        </Section>
      )}
    </Stack>
  );
}
