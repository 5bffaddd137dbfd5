import { groupBy } from '../lists';
import type { Asset } from '../model';

export type Fingerprint = Omit<Asset, 'folder'>;

interface Rule {
  keyOf(picture: Fingerprint): string;
  holds(known: Fingerprint, asset: Fingerprint): boolean;
}

/** Transfers between phones and file systems drop the fraction of a second. */
const second = (picture: Fingerprint): number => Math.floor(picture.createdAt / 1000);

const sameSize: Rule['holds'] = (known, asset) =>
  !known.width || !asset.width || (known.width === asset.width && known.height === asset.height);

const ANYWHERE: readonly Rule[] = [
  // The same asset, edited or not.
  { keyOf: (picture) => `${second(picture)} ${picture.id}`, holds: () => true },
  // Moved to another folder or another phone.
  { keyOf: (picture) => `${second(picture)} ${picture.name}`, holds: sameSize },
];

const SAME_LIBRARY: readonly Rule[] = [
  ...ANYWHERE,
  // Renamed. A time in whole seconds is too coarse to tell: archives give it to all their files.
  {
    keyOf: (picture) => `${picture.createdAt} ${picture.modifiedAt}`,
    holds: (known, asset) => known.modifiedAt % 1000 !== 0 && sameSize(known, asset),
  },
  // Saved over, or given another date. Reading it again shows whether it is the same picture.
  { keyOf: (picture) => `${picture.id} ${picture.name}`, holds: () => true },
];

/**
 * Pairs known pictures with assets. An id alone proves nothing, since ids are used again after a
 * reset, and a rule that fits several pairs none.
 */
export function matchPictures<Known extends Fingerprint, Listed extends Fingerprint>(
  known: readonly Known[],
  assets: readonly Listed[],
  origin: 'same_library' | 'anywhere',
): Map<Known, Listed> {
  const pairs = new Map<Known, Listed>();
  const [unpaired, free] = [new Set(known), new Set(assets)];
  for (const rule of origin === 'anywhere' ? ANYWHERE : SAME_LIBRARY) {
    if (unpaired.size === 0) break;
    const candidates = groupBy(free, rule.keyOf);
    for (const [key, [one, rival]] of groupBy(unpaired, rule.keyOf)) {
      const [asset, twin] = candidates.get(key) ?? [];
      if (!one || !asset || rival || twin || !rule.holds(one, asset)) continue;
      pairs.set(one, asset);
      unpaired.delete(one);
      free.delete(asset);
    }
  }
  return pairs;
}
