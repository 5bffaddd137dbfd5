import type { Detail } from '@/core/api/model';
import type { Finding, Scan } from '../languages/scan';
import { withoutOverlaps } from '../text/spans';
import { findAddresses } from './addresses';
import { findDates } from './dates';
import { findLinks } from './links';
import { findOrderNumbers } from './order-numbers';
import { findPhones } from './phones';
import { findPrices } from './prices';

/** Where two overlap, the earlier kind wins: it has the surer signs. */
const FINDERS = [findLinks, findOrderNumbers, findPrices, findAddresses, findDates, findPhones];

/** Every detail in the text's order, repeats included. `known` ones win over all that are found. */
export function findDetails(scan: Scan, known: readonly Finding[] = []): Detail[] {
  const findings = [...known, ...FINDERS.flatMap((find) => find(scan))];
  return withoutOverlaps(findings, scan.text.length).map(({ kind, normalized, start, end }) => ({
    kind,
    raw: scan.text.slice(start, end),
    normalized,
    start,
    end,
  }));
}

/** Keeps the first of each value, or the one that is the total. A day gives way to its times. */
export function withoutRepeats(details: readonly Detail[]): Detail[] {
  const kept = new Map<string, Detail>();
  for (const detail of details) {
    const value = `${detail.kind} ${detail.normalized}`;
    if (!kept.has(value) || detail.isTotal) kept.set(value, detail);
  }
  for (const { kind, normalized } of details)
    if (kind === 'date' && normalized.includes('T'))
      kept.delete(`date ${normalized.split('T')[0]}`);
  return [...kept.values()].sort((a, b) => a.start - b.start);
}
