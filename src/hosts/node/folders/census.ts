import { basename } from 'node:path';
import { PASSED_OVER_REASONS, type PassedOver } from '@/core/api/model';
import type { Coverage } from '@/core/api/ports';
import type { OpenFolder } from './open-folder';
import { legible } from './raw-names';
import { forEachEntry } from './tree';

const MOST_EXAMPLES = 5;

/** Counts what the listings so far have passed over, or could not watch. */
export function coverageOf(folders: readonly OpenFolder[]): Coverage {
  const tallies = new Map(
    PASSED_OVER_REASONS.map((reason) => [reason, { reason, count: 0, examples: [] } as PassedOver]),
  );
  let watchLimited = false;
  for (const folder of folders) {
    const name = basename(folder.path);
    forEachEntry(folder.entryOn(''), folders.length > 1 ? name : '', (entry, path) => {
      if (typeof entry === 'object') return void (watchLimited ||= entry.watch === 'refused');
      const tally = tallies.get(entry)!;
      if (++tally.count <= MOST_EXAMPLES) tally.examples.push(legible(path || name));
    });
  }
  return { passedOver: [...tallies.values()].filter(({ count }) => count > 0), watchLimited };
}
