import type { ReactElement } from 'react';
import type { SavedSearch } from '@/core/api';
import { isSearchable } from '@/core/rules/search/query';
import { SHOT_TOPICS, useData, useIndexStatus } from '@/features/shared/data/use-data';
import { Awaiting } from '@/features/shared/frame/fault-state';
import { isPartial } from '@/features/shared/index-state/empty-cause';
import { EmptyList } from '@/features/shared/index-state/empty-list';
import { useI18n } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { describeFilter } from './describe-filter';

interface Props {
  search: SavedSearch;
  onClearFilters(): void;
}

/** Says that no screenshot holds the words only when that is the reason. */
export function NoResults({ search, onClearFilters }: Props): ReactElement {
  const i18n = useI18n();
  const { t } = i18n;
  const query = search.query.trim();
  const typed = isSearchable(query);
  const filtered = describeFilter(search.filter, i18n) !== '';
  const status = useIndexStatus().data;
  const foundUnfiltered = useData(
    ['found without filters', query],
    SHOT_TOPICS,
    async (app) => (await app.search.find(query, {}, { limit: 1 })).items.length > 0,
    { enabled: typed && filtered, keepPrevious: true },
  );
  const clear = <Button kind="soft" label={t('search.clearFilters')} onPress={onClearFilters} />;

  if (!typed) {
    return (
      <EmptyList needs="text" icon="search" title={t('search.noneFiltered')}>
        {clear}
      </EmptyList>
    );
  }
  if (filtered && foundUnfiltered.data === undefined) return <Awaiting query={foundUnfiltered} />;
  if (filtered && foundUnfiltered.data) {
    return (
      <EmptyState
        icon="search"
        title={t('search.noneFiltered')}
        hint={t('search.foundUnfiltered', { query })}
      >
        {clear}
      </EmptyState>
    );
  }
  const title = t(status && isPartial(status) ? 'search.noneRead' : 'search.none', { query });
  return <EmptyList needs="text" icon="search" title={title} />;
}
