import type { Look } from '@/core/rules/cleanup/likeness';
import { comparePictures, type Comparison, type PixelSource } from './compare-pictures';

/** At about 300 bytes each. */
const MOST_REMEMBERED = 50_000;

/** Clean up searches again after every command, and pixels are slow to get. */
const verdictsByLibrary = new WeakMap<PixelSource, Map<string, Comparison>>();

/** Compares two pictures once, and again only when one has changed or could not be had. */
export async function haveSamePixels(
  photos: PixelSource,
  one: Look,
  other: Look,
): Promise<boolean> {
  const verdicts = verdictsByLibrary.get(photos) ?? new Map<string, Comparison>();
  verdictsByLibrary.set(photos, verdicts);

  const pair = [one, other]
    .map(({ id, stamp }) => JSON.stringify([id, stamp]))
    .sort()
    .join();
  const verdict = verdicts.get(pair) ?? (await comparePictures(photos, one, other));
  if (verdict !== 'unavailable' && verdicts.size < MOST_REMEMBERED) verdicts.set(pair, verdict);
  return verdict === 'same';
}
