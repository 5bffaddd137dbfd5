import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import type { Filter, SavedSearch } from '@/core/api';
import { isSearchable } from '@/core/rules/search/query';
import { useCommand } from '@/features/shared/commands/use-command';
import { useApp, useEntitlement } from '@/features/shared/data/app-context';
import { useSlices } from '@/features/shared/data/use-data';
import { SelectableScreen, SelectButton } from '@/features/shared/lists/selectable-screen';
import { NameForm } from '@/features/shared/organizing/name-form';
import { openShot } from '@/features/shared/tiles/open-shot';
import { useSelection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { IconButton } from '@/ui/button';
import { SearchField, type FieldHandle } from '@/ui/field';
import { Stack, layout } from '@/ui/layout';
import { Header } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { describeFilter } from './describe-filter';
import { FilterChips } from './filter-chips';
import { SearchResults } from './search-results';

const NOTHING = { items: [], next: null };

function SaveSearch({ search }: { search: SavedSearch }): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const { collections } = useApp();
  const { isPremium } = useEntitlement();
  const [naming, setNaming] = useState(false);
  return (
    <>
      <IconButton
        icon="bookmark"
        label={isPremium ? t('search.save') : t('common.locked', { name: t('search.save') })}
        onPress={() => (isPremium ? setNaming(true) : router.push('/paywall'))}
      />
      {naming && (
        <Sheet dirty title={t('search.save')} onClose={() => setNaming(false)}>
          <NameForm
            initial={search.query.trim() || describeFilter(search.filter, i18n)}
            save={(name) => collections.create(name, search)}
            confirmation={t('search.saved')}
            onSaved={() => setNaming(false)}
          />
        </Sheet>
      )}
    </>
  );
}

export function SearchScreen(): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const app = useApp();
  const { run } = useCommand({ repeatable: true, label: null });
  const field = useRef<FieldHandle>(null);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<Filter>({});
  const search = { query, filter };
  const typed = isSearchable(query);
  const asked = typed || describeFilter(filter, i18n) !== '';
  const hits = useSlices(
    ['search', search],
    async (_, slice) => (asked ? app.search.find(query, filter, slice) : NOTHING),
    { limit: 20 },
  );
  const selection = useSelection(hits);

  // Coming back to results must not raise the keyboard over them.
  useFocusEffect(
    useCallback(() => {
      if (!asked) field.current?.focus();
    }, [asked]),
  );

  const remember = (): void => {
    if (typed) void run(() => app.search.remember(query));
  };
  const open = (id: string): void => {
    remember();
    field.current?.blur();
    openShot(id, typed ? query : undefined);
  };
  const header = (
    <Header title={t('tab.search')}>
      {asked && <SaveSearch search={search} />}
      {asked && !!hits.items?.length && <SelectButton selection={selection} />}
    </Header>
  );
  return (
    <SelectableScreen selection={selection} header={header}>
      <Stack gap="xs" style={layout.column}>
        <Stack style={layout.gutter}>
          <SearchField
            ref={field}
            label={t('search.field')}
            clearLabel={t('search.clear')}
            value={query}
            onChange={setQuery}
            onSubmit={remember}
          />
        </Stack>
        <FilterChips filter={filter} onChange={setFilter} />
      </Stack>
      <SearchResults
        asked={asked}
        search={search}
        hits={hits}
        selection={selection}
        onChange={(changed) => {
          setQuery(changed.query);
          setFilter(changed.filter);
        }}
        onOpen={open}
      />
    </SelectableScreen>
  );
}
