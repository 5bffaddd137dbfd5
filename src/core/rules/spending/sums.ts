import { sumBy } from 'es-toolkit/math/sumBy';
import type { Money } from '@/core/api/model';
import { groupBy } from '../lists';

/** One sum for each currency, the most used currency first. */
export function sumsByCurrency(totals: readonly Money[]): Money[] {
  return [...groupBy(totals, (money) => money.currency)]
    .sort(([, some], [, others]) => others.length - some.length)
    .map(([currency, amounts]) => ({ currency, minor: sumBy(amounts, (money) => money.minor) }));
}
