import type { Profile } from './profile';

export interface Rarity {
  /** To be called with every profile of the library first. */
  count(profile: Profile): void;
  /** The rarest of a profile's features that a picture in another format has too. */
  rarestOf(profile: Profile): number[];
}

const RAREST = 4;
/** Features are counted by these bits, in 4 MB. Two that share them only seem a little commoner. */
const SLOT_BITS = 2 ** 22 - 1;
const [NO_FORMAT, SEVERAL_FORMATS] = [0, 255];

/** From 1 to 251. Two formats seldom get the same mark, and then a copy may be missed. */
function markOf({ width, fileType }: Profile): number {
  return 1 + ((2 * width + Number(fileType === 'png')) % 251);
}

/** Counts how many screenshots have each feature, in memory that does not grow with the library. */
export function createRarity(): Rarity {
  const counts = new Uint8ClampedArray(SLOT_BITS + 1);
  const formats = new Uint8Array(SLOT_BITS + 1);

  return {
    count(profile) {
      const mark = markOf(profile);
      profile.features.forEach((feature) => {
        const slot = feature & SLOT_BITS;
        const before = formats[slot];
        counts[slot] = (counts[slot] ?? 0) + 1;
        formats[slot] = before === NO_FORMAT || before === mark ? mark : SEVERAL_FORMATS;
      });
    },
    rarestOf({ features }) {
      // With the count in the bits above the slot, the engine's own sort puts the rarest first.
      const ranked: number[] = [];
      features.forEach((feature) => {
        const slot = feature & SLOT_BITS;
        if (formats[slot] === SEVERAL_FORMATS)
          ranked.push((counts[slot] ?? 0) * (SLOT_BITS + 1) + slot);
      });
      return Array.from(
        new Int32Array(ranked).sort().subarray(0, RAREST),
        (rank) => rank & SLOT_BITS,
      );
    },
  };
}
