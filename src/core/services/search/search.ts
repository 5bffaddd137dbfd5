import type { Hit, Search } from '@/core/api';
import { isSearchable, parseQuery } from '@/core/rules/search/query';
import { snippetOf, textHighlights } from '@/core/rules/search/snippet';
import { listMatching } from '@/core/store/screenshots/shelves';
import { createMatcher } from '@/core/store/search/matcher';
import { searchedShot, searchedShotsByKey } from '@/core/store/search/searched-shots';
import {
  forgetAllSearches,
  recentSearches,
  rememberSearch,
} from '@/core/store/search-index/recent';
import type { Store } from '@/core/store/store';

export function createSearch({ db, write, erase }: Store): Search {
  return {
    async find(query, filter, slice) {
      if (!isSearchable(query)) {
        if (!Object.values(filter).some(Boolean)) return { items: [], next: null };
        const { items, next } = await listMatching(db, filter, slice);
        return { items: items.map((shot) => ({ shot, tier: 'prefix', snippet: null })), next };
      }
      const matcher = createMatcher(db, parseQuery(query));
      const { items: matches, next } = await matcher.find(filter, slice);
      const byKey = await searchedShotsByKey(
        db,
        matches.map((match) => match.key),
      );
      const items: Hit[] = [];
      for (const { key, tier } of matches) {
        const searched = byKey.get(key);
        if (!searched) continue;
        const snippet = snippetOf(searched, await matcher.locate(searched.words, tier));
        items.push({ shot: searched.shot, tier, snippet });
      }
      return { items, next };
    },
    async highlights(id, query) {
      const searched = await searchedShot(db, id);
      if (!searched) return [];
      const found = await createMatcher(db, parseQuery(query)).locate(searched.words, 'near');
      return textHighlights(searched, found.flat());
    },
    recent: () => recentSearches(db),
    async remember(query) {
      if (isSearchable(query)) await write(['searches'], (tx) => rememberSearch(tx, query.trim()));
    },
    forgetRecent: () => erase(['searches'], forgetAllSearches),
  };
}
