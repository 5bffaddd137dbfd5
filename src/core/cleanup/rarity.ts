import type { Profile } from './profile';

export interface Rarity {
  /** To be called with every profile of the library first. */
  count(profile: Profile): void;
  /** Those of a profile's features that few screenshots have. */
  rareOf(profile: Profile): Int32Array;
  /** The rarest of a profile's features that a picture in another format has too. */
  rarestAcrossFormats(profile: Profile): number[];
}

/** A feature that more screenshots have belongs to a template. */
const MOST_HOLDERS = 32;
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
  const holdersOf = (feature: number): number => counts[feature & SLOT_BITS] ?? 0;
  const isRare = (feature: number): boolean => holdersOf(feature) <= MOST_HOLDERS;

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
    rareOf: ({ features }) => features.filter(isRare),
    rarestAcrossFormats({ features }) {
      const shared = features.filter(
        (feature) => formats[feature & SLOT_BITS] === SEVERAL_FORMATS && isRare(feature),
      );
      // Ties go by the number, so that a copy picks the same features as its original.
      shared.sort((one, other) => holdersOf(one) - holdersOf(other) || one - other);
      return Array.from(shared.subarray(0, RAREST));
    },
  };
}
