import { sql } from 'kysely';
import type { Hit, Search } from '@/core/api';
import { isSearchable, parseQuery } from '@/core/rules/search/query';
import { snippetOf, textHighlights, type Searched } from '@/core/rules/search/snippet';
import { listOf, rowsOf, type Where } from '@/core/store/bulk';
import { createMatcher } from '@/core/store/search/matcher';
import { recentSearches, rememberSearch } from '@/core/store/search-index/recent';
import { listShots, matching, SHOT_COLUMNS, toShot, type ShotRow } from '@/core/store/shots';
import { VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';

type Row = ShotRow & Omit<Searched, 'secrets'> & { secrets: string };

const searchedOf = ({ text, note, words, secrets }: Row): Searched => ({
  text,
  note,
  words,
  secrets: JSON.parse(secrets),
});

export function createSearch(core: Core): Search {
  const { db } = core;

  const load = (where: Where): Promise<Row[]> =>
    rowsOf<Row>(
      db,
      sql`
        select ${SHOT_COLUMNS}, s.note, w.words,
          coalesce(p.text, '') as text, coalesce(p.secrets, '[]') as secrets
        from screenshots as s cross join search_words as w using (key) left join pages as p using (key)
        where ${where}`,
    );

  return {
    async find(query, filter, slice) {
      if (!isSearchable(query)) {
        if (!Object.values(filter).some(Boolean)) return { items: [], next: null };
        const { items, next } = await listShots(db, sql`${VISIBLE} and ${matching(filter)}`, slice);
        return { items: items.map((shot) => ({ shot, tier: 'prefix', snippet: null })), next };
      }
      const matcher = createMatcher(db, parseQuery(query));
      const { items: matches, next } = await matcher.find(filter, slice);
      const rows = await load(sql`s.key in ${listOf(matches.map((match) => match.key))}`);
      const byKey = new Map(rows.map((row) => [row.key, row]));
      const items: Hit[] = [];
      for (const { key, tier } of matches) {
        const row = byKey.get(key);
        if (!row) continue;
        const snippet = snippetOf(searchedOf(row), await matcher.locate(row.words, tier));
        items.push({ shot: toShot(row), tier, snippet });
      }
      return { items, next };
    },
    async highlights(id, query) {
      const [row] = await load(sql`s.id = ${id}`);
      if (!row) return [];
      const found = await createMatcher(db, parseQuery(query)).locate(row.words, 'near');
      return textHighlights(searchedOf(row), found.flat());
    },
    recent: () => recentSearches(db),
    async remember(query) {
      if (isSearchable(query))
        await core.write(['searches'], (tx) => rememberSearch(tx, query.trim()));
    },
    forgetRecent: async () =>
      void (await core.erase(['searches'], (tx) => tx.deleteFrom('recent_searches').execute())),
  };
}
