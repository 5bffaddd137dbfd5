import { DateTime } from 'luxon';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Hit, SavedSearch } from '@/core/api';
import { suggestFilters } from '@/core/rules/search/suggest-filters';
import { useDevice } from '@/features/shared/data/app-context';
import { useIndexStatus, type Slices } from '@/features/shared/data/use-data';
import { SliceList } from '@/features/shared/lists/slice-list';
import { ShotRow } from '@/features/shared/tiles/shot-row';
import type { Selection } from '@/features/shared/tiles/use-selection';
import { useI18n } from '@/i18n';
import { Chip } from '@/ui/chip';
import { Inline } from '@/ui/layout';
import { ListHeading } from '@/ui/row';
import { Text } from '@/ui/text';
import { describeFilter } from './describe-filter';
import { NoResults } from './no-results';
import { RecentSearches } from './recent-searches';

interface Props {
  search: SavedSearch;
  /** False until there is enough of a query or a filter to look for. */
  asked: boolean;
  hits: Slices<Hit>;
  selection: Selection;
  onChange(search: SavedSearch): void;
  onOpen(id: string): void;
}

function Suggestions({
  search,
  onChange,
}: Pick<Props, 'search' | 'onChange'>): ReactElement | null {
  const i18n = useI18n();
  const suggestions = suggestFilters(search.query, {
    language: i18n.language,
    locale: useDevice().locales()[0],
    now: DateTime.now().toMillis(),
  });
  if (suggestions.length === 0) return null;
  return (
    <Inline wrap role="group" aria-label={i18n.t('search.suggestions')} style={styles.suggestions}>
      {suggestions.map(({ filter, rest }) => {
        const name = describeFilter(filter, i18n);
        const use = (): void => onChange({ query: rest, filter: { ...search.filter, ...filter } });
        return (
          <Chip
            key={name}
            state="action"
            icon="add"
            text={name}
            label={i18n.t('search.useFilter', { name })}
            onPress={use}
          />
        );
      })}
    </Inline>
  );
}

function NotSearched(): ReactElement | null {
  const { t } = useI18n();
  const status = useIndexStatus().data;
  const count = status ? status.total - status.indexed : 0;
  if (count === 0) return null;
  return (
    <Text variant="small" color="secondary">
      {t('search.notSearched', { count })}
    </Text>
  );
}

function Results({ search, asked, hits, selection, onChange, onOpen }: Props): ReactElement {
  const { t } = useI18n();
  const render = ({ shot, tier, snippet }: Hit, index: number): ReactElement => (
    <>
      {tier === 'near' && hits.items?.[index - 1]?.tier !== 'near' && (
        <ListHeading title={t('search.near')} />
      )}
      <ShotRow
        shot={shot}
        text={snippet?.text}
        highlights={snippet?.highlights}
        selection={selection}
        onOpen={() => onOpen(shot.id)}
      />
    </>
  );
  return (
    <SliceList
      slices={hits}
      subject={JSON.stringify(search)}
      keyOf={(hit) => hit.shot.id}
      render={render}
      empty={
        asked ? (
          <NoResults search={search} onClearFilters={() => onChange({ ...search, filter: {} })} />
        ) : (
          <RecentSearches onChoose={(chosen) => onChange({ ...search, query: chosen })} />
        )
      }
      header={
        asked && (
          <>
            <Suggestions search={search} onChange={onChange} />
            {!!hits.items?.length && <NotSearched />}
          </>
        )
      }
    />
  );
}

/** Stays as it is while the next answer is on its way, so that a keystroke draws the list once. */
export const SearchResults = memo(Results, (_, next) => next.hits.outdated);

const styles = StyleSheet.create({
  suggestions: { rowGap: 0 },
});
