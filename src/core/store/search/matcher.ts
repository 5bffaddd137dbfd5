import { sql } from 'kysely';
import type { Filter, Slice, SliceRequest, Tier } from '@/core/api';
import type { Span } from '@/core/api/model';
import { allOf, anyOf } from '@/core/rules/search/index-terms';
import { nearVariants } from '@/core/rules/search/near-variants';
import type { Term } from '@/core/rules/search/query';
import { insideVariants, prefixVariant, type Variant } from '@/core/rules/search/variants';
import { rowsOf } from '../bulk';
import type { Db } from '../schema';
import { findSimilarWords } from '../search-index/known-words';
import { candidates, inFirstTier, rankFirstTier } from './first-tier';

export interface Match {
  key: number;
  tier: Tier;
}

/** One query, ready to be run. */
export interface Matcher {
  /** In the order of the results, down to the tier `deepest`. */
  find(filter: Filter, slice: SliceRequest, deepest?: Tier): Promise<Slice<Match>>;
  /** Where it matches folded words, each term by the best tier that finds it, down to `deepest`. */
  locate(words: string, deepest: Tier): Promise<Span[][]>;
}

const TIERS: readonly Tier[] = ['prefix', 'inside', 'near'];
const CHECKED_A_STEP = 100;

export function createMatcher(db: Db, terms: readonly Term[]): Matcher {
  const prefix = terms.map((term) => [prefixVariant(term)]);
  let inside: Variant[][] | undefined;
  let near: Promise<Variant[][]> | undefined;

  /** For each term, the variants that a tier adds to those above it. */
  async function variantsOf(tier: Tier): Promise<Variant[][]> {
    if (tier === 'prefix') return prefix;
    if (tier === 'inside')
      return (inside ??= terms.map((term, at) => insideVariants(term, terms[at - 1])));
    if (terms.some((term) => term.quoted)) return [];
    return (near ??= Promise.all(
      terms.map((term) => nearVariants(term, (word) => findSimilarWords(db, word))),
    ));
  }

  async function variantsDownTo(depth: number): Promise<Variant[][]> {
    const tiers = await Promise.all(TIERS.slice(0, depth + 1).map(variantsOf));
    return terms.map((_, at) => tiers.flatMap((tier) => tier[at] ?? []));
  }

  const satisfies = (variants: Variant[][], words: string): boolean =>
    variants.every((ways) => ways.some((way) => way.find(words).length > 0));

  /** The lower tiers come newest first. */
  async function scan(tier: Tier, filter: Filter, from: number, count: number): Promise<number[]> {
    if ((await variantsOf(tier)).flat().length === 0) return [];
    const depth = TIERS.indexOf(tier);
    const [better, variants] = [await variantsDownTo(depth - 1), await variantsDownTo(depth)];
    const condition = allOf(
      variants.map((ways) =>
        anyOf(ways.slice(ways[1]?.coversFirstTier ? 1 : 0).map((way) => way.condition)),
      ),
    );
    const keys: number[] = [];
    for (let before = from; ;) {
      const rows = await rowsOf<{ key: number; words: string }>(
        db,
        sql`
          select s.key, w.words ${candidates(condition, filter)}
            and t.rowid < cast(${before} as integer) and not ${inFirstTier(terms)}
          order by t.rowid desc limit ${CHECKED_A_STEP}`,
      );
      for (const { key, words } of rows) {
        if (satisfies(variants, words) && !satisfies(better, words)) keys.push(key);
        if (keys.length === count) return keys;
        before = key;
      }
      if (rows.length < CHECKED_A_STEP) return keys;
    }
  }

  return {
    async find(filter, { cursor = 'prefix 0', limit }, deepest = 'near') {
      // In the first tier a cursor counts the results before it. Below, it is the last key.
      const [startTier, place] = cursor.split(' ') as [Tier, string];
      const matches: Match[] = [];
      for (const tier of TIERS.slice(TIERS.indexOf(startTier), TIERS.indexOf(deepest) + 1)) {
        const count = limit + 1 - matches.length;
        if (count === 0) break;
        const from = tier === startTier ? Number(place) : Number.MAX_SAFE_INTEGER;
        const keys =
          tier === 'prefix'
            ? (await rankFirstTier(db, terms, filter, from + count)).slice(from)
            : await scan(tier, filter, from, count);
        for (const key of keys) matches.push({ key, tier });
      }
      const last = matches.length > limit ? matches[limit - 1] : undefined;
      const next =
        last && `${last.tier} ${last.tier === 'prefix' ? Number(place) + limit : last.key}`;
      return { items: matches.slice(0, limit), next: next ?? null };
    },
    async locate(words, deepest) {
      const found: Span[][] = terms.map(() => []);
      for (const tier of TIERS) {
        for (const [at, ways] of (await variantsOf(tier)).entries()) {
          if (found[at]?.length === 0) found[at] = ways.flatMap((way) => way.find(words));
        }
        if (tier === deepest || found.every((spans) => spans.length > 0)) break;
      }
      return found;
    },
  };
}
