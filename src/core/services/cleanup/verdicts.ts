import {
  comparePictures,
  type Comparison,
  type PixelSource,
} from '@/core/rules/cleanup/compare-pictures';
import type { HaveSamePixels } from '@/core/rules/cleanup/grouping';

/** At about 300 bytes each. */
const MOST_REMEMBERED = 50_000;

/**
 * Compares two pictures once, and again only when one has changed or could not be had.
 * Clean up searches again after every command, and pixels are slow to get.
 */
export function rememberVerdicts(photos: PixelSource): HaveSamePixels {
  const verdicts = new Map<string, Comparison>();
  return async (one, other) => {
    const pair = [one, other]
      .map(({ id, stamp }) => JSON.stringify([id, stamp]))
      .sort()
      .join();
    const verdict = verdicts.get(pair) ?? (await comparePictures(photos, one, other));
    if (verdict !== 'unavailable' && verdicts.size < MOST_REMEMBERED) verdicts.set(pair, verdict);
    return verdict === 'same';
  };
}
