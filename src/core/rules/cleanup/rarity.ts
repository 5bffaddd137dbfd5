import type { Profile } from './profile';

export interface Rarity {
  /** To be called with every profile of the library first. */
  count(profile: Profile): void;
  /** Those of a profile's features that few screenshots have. */
  rareOf(profile: Profile): number[];
  /** A number for each of the rarest features that a picture in another format has too. */
  rarestAcrossFormats(profile: Profile): number[];
}

/** A feature that more screenshots have belongs to a template. */
const MOST_HOLDERS = 32;
const RAREST = 8;
/** Features are counted by these bits, in 4 MB. Two that share them only seem a little commoner. */
const SLOT_BITS = 2 ** 22 - 1;
const [NO_FORMAT, SEVERAL_FORMATS] = [0, 255];

/** Counts how many screenshots have each feature, in memory that does not grow with the library. */
export function createRarity(): Rarity {
  const counts = new Uint8ClampedArray(SLOT_BITS + 1);
  const formats = new Uint8Array(SLOT_BITS + 1);
  const holdersOf = (feature: number): number => counts[feature & SLOT_BITS] ?? 0;

  const marks = new Map<string, number>();
  /** From 1 to 254, in turn. In a library with more formats two may share one, and a copy be missed. */
  function markOf({ width, fileType }: Profile): number {
    const format = width + fileType;
    const mark = marks.get(format) ?? 1 + (marks.size % (SEVERAL_FORMATS - 1));
    marks.set(format, mark);
    return mark;
  }

  // The two loops run over every word of the library, so they make no calls: a phone has no JIT.
  return {
    count(profile) {
      const { features } = profile;
      const mark = markOf(profile);
      for (let at = features.length - 1; at >= 0; at--) {
        const slot = (features[at] ?? 0) & SLOT_BITS;
        const before = formats[slot];
        counts[slot] = (counts[slot] ?? 0) + 1;
        if (before !== mark) formats[slot] = before === NO_FORMAT ? mark : SEVERAL_FORMATS;
      }
    },
    rareOf: ({ features }) => features.filter((feature) => holdersOf(feature) <= MOST_HOLDERS),
    rarestAcrossFormats({ features }) {
      // With the count in the bits above the slot, the engine's own sort puts the rarest first.
      const ranked: number[] = [];
      for (let at = features.length - 1; at >= 0; at--) {
        const slot = (features[at] ?? 0) & SLOT_BITS;
        if (formats[slot] !== SEVERAL_FORMATS) continue;
        const holders = counts[slot] ?? 0;
        if (holders <= MOST_HOLDERS) ranked.push(holders * (SLOT_BITS + 1) + slot);
      }
      return Array.from(new Int32Array(ranked).sort().subarray(0, RAREST));
    },
  };
}
