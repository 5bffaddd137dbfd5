import { maxBy } from 'es-toolkit/array/maxBy';
import { inAllLanguages, lazy, type Selector } from '../languages';
import type { Finding, Scan } from '../languages/scan';
import { lexiconOf } from '../text/lexicon';
import { lineAfter, lineBefore } from '../text/spans';

const REACH = 60;

const weighted = (pick: Selector, weight: number): [string, number][] =>
  inAllLanguages(pick).map((phrase) => [phrase, weight]);

const labels = lazy(() =>
  lexiconOf([
    ...weighted((words) => words.money.total, 1),
    ...weighted((words) => words.money.grandTotal, 2),
    ...weighted((words) => words.money.notTotal, -1),
  ]),
);

/** The label stands before the price, else after it, else alone on the line above. */
function weightOf({ lower }: Scan, price: Finding, previous: Finding | undefined): number {
  const reach = Math.min(REACH, price.start - (previous?.end ?? 0));
  const before = lineBefore(lower, price.start, reach);
  const above = /[^\s:-]/.test(before)
    ? ''
    : lineBefore(lower, price.start - before.length - 1, REACH);
  for (const stretch of [before, lineAfter(lower, price.end, REACH), above]) {
    const weights =
      stretch === before || !/\d/.test(stretch)
        ? labels()
            .all(stretch)
            .map((label) => label.value)
        : [];
    if (weights.length > 0) return weights.includes(2) ? 2 : (weights[0] ?? 0);
  }
  return 0;
}

/** The amount to pay: the largest with the surest label, or a receipt's only amount. */
export function findTotal<Price extends Finding>(
  scan: Scan,
  prices: readonly Price[],
): Price | undefined {
  const labelled = prices
    .map((price, at) => ({ price, weight: weightOf(scan, price, prices[at - 1]) }))
    .filter(({ weight }) => weight > 0);
  if (labelled.length > 0)
    return maxBy(labelled, ({ price, weight }) => weight * 1e14 + parseFloat(price.normalized))
      ?.price;
  return new Set(prices.map((price) => price.normalized)).size === 1 ? prices[0] : undefined;
}
