import { sumBy } from 'es-toolkit/math/sumBy';
import { sql, type RawBuilder } from 'kysely';
import type { Filter } from '@/core/api';
import { allOf, anyOf, HIGHEST_COUNT, type Condition } from '@/core/rules/search/index-terms';
import type { Term } from '@/core/rules/search/query';
import { foundTimes, needleOf } from '@/core/rules/search/variants';
import { rowsOf, type Where } from '../bulk';
import type { Db } from '../schema';
import { matching } from '../screenshots/shots';
import { VISIBLE } from '../states';

interface Scored {
  key: number;
  score: number;
}

/** The rows on show for which the index holds a condition, with their words as `w.words`. */
export function candidates(condition: Condition, filter: Filter): RawBuilder<unknown> {
  return sql`
    from search_terms as t
    cross join screenshots as s on s.key = t.rowid cross join search_words as w on w.key = s.key
    where search_terms match ${condition} and ${VISIBLE} and ${matching(filter, 't.rowid')}`;
}

export function inFirstTier(terms: readonly Term[]): Where {
  return sql`(${sql.join(
    terms.map((term) => sql`instr(w.words, ${needleOf(term)})`),
    sql` and `,
  )})`;
}

function scored(
  db: Db,
  terms: readonly Term[],
  from: RawBuilder<unknown>,
  limit: number,
): Promise<Scored[]> {
  // Each match that is replaced by a string one byte longer adds one to the length.
  const counts = terms
    .map(needleOf)
    .map(
      (needle) =>
        sql`octet_length(replace(w.words, ${needle}, ${`${needle}+`})) - octet_length(w.words)`,
    );
  return rowsOf<Scored>(
    db,
    sql`
      select s.key, ${sql.join(counts, sql` + `)} as score ${from} and ${inFirstTier(terms)}
      order by t.rowid desc limit ${limit}`,
  );
}

/** The highest count of a term that `wanted` matches or more reach, by the index's word. */
async function commonCount(
  db: Db,
  conditionOf: (times: number) => Condition,
  { filter, wanted, atMost }: { filter: Filter; wanted: number; atMost: number },
): Promise<number> {
  const source = Object.values(filter).some(Boolean)
    ? sql`cross join screenshots as s on s.key = t.rowid where ${matching(filter, 't.rowid')} and`
    : sql`where`;
  let [reached, missed] = [1, atMost + 1];
  while (missed - reached > 1) {
    const times = Math.min(2 * reached, (reached + missed) >> 1);
    const { length } = await rowsOf(
      db,
      sql`
        select 1 from search_terms as t ${source} search_terms match ${conditionOf(times)}
        limit 1 offset ${wanted - 1}`,
    );
    if (length > 0) reached = times;
    else missed = times;
  }
  return reached;
}

/**
 * The first `count` keys by number of matches, then newest, without scoring every match.
 *
 * Take "hotel rome", where few screenshots have "hotel" more than 3 times or "rome" more than twice.
 * The index finds those few, and all of them are scored. Every other screenshot scores 3 + 2 = 5 at
 * most, and 5 only with exactly those counts. Such screenshots tie, so only the newest are loaded.
 * The order is now certain for every score down to 5. If that gives fewer than `count` results,
 * the 3 and the 2 are lowered and the search goes round again.
 */
export async function rankFirstTier(
  db: Db,
  terms: readonly Term[],
  filter: Filter,
  count: number,
): Promise<number[]> {
  const all = allOf(terms.map((term) => foundTimes(term, 1)));
  const score = (condition: Condition, limit: number): Promise<Scored[]> =>
    scored(db, terms, candidates(condition, filter), limit);
  const inOrder = (rows: Scored[]): number[] => [
    ...new Set(rows.sort((a, b) => b.score - a.score || b.key - a.key).map((row) => row.key)),
  ];

  const few = 2 * count;
  const newest = await score(all, few);
  if (newest.length < few) return inOrder(newest).slice(0, count);

  const levels = terms.map((term) => ({ term, times: HIGHEST_COUNT - 1 }));
  let above: Scored[] = [];
  let seen = '';
  for (let wanted = count * terms.length; ; wanted *= 4) {
    for (const level of levels) {
      const others = terms.filter((term) => term !== level.term).map((term) => foundTimes(term, 1));
      const conditionOf = (times: number): Condition =>
        allOf([foundTimes(level.term, times), ...others]);
      level.times = await commonCount(db, conditionOf, { filter, wanted, atMost: level.times });
    }
    const bound = sumBy(levels, (level) => level.times);
    const exceeding = anyOf(levels.map(({ term, times }) => foundTimes(term, times + 1)));
    above = above.concat(
      await score((terms.length > 1 ? allOf([exceeding, all]) : exceeding) + seen, -1),
    );
    seen = ` NOT ${exceeding}`;
    if (bound === terms.length) return inOrder([...above, ...newest]).slice(0, count);

    const reaching = await score(
      allOf(levels.map(({ term, times }) => foundTimes(term, times))),
      few,
    );
    const oldest = reaching.length < few ? -Infinity : (reaching.at(-1)?.key ?? 0);
    const certain = inOrder(
      [...above, ...reaching].filter(
        (row) => row.score > bound || (row.score === bound && row.key >= oldest),
      ),
    );
    if (certain.length >= count) return certain.slice(0, count);
  }
}
