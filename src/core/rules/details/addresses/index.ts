import type { Finding, Scan } from '@/core/rules/languages/scan';
import { eastAsianAddresses } from './east-asian';
import { westernAddresses } from './western';

export function findAddresses(scan: Scan): Finding[] {
  const spans = [
    ...westernAddresses(scan).map((span) => ({ ...span, joint: ', ' })),
    ...eastAsianAddresses(scan).map((span) => ({ ...span, joint: ' ' })),
  ];
  return spans.map(({ start, end, joint }) => ({
    kind: 'address',
    start,
    end,
    normalized: scan.plain.slice(start, end).replace(/[ ,]*\n */g, joint),
  }));
}
