import { isSameFormat, isSameShape } from './picture-format';
import type { Profile } from './profile';
import type { Rarity } from './rarity';

/** What two screenshots have in common, from the surest sign of a copy to the weakest. */
export const CLUES = ['bytes', 'all_words', 'rare_words'] as const;

/** The keys of two screenshots that may be copies. */
export interface Pair {
  newer: number;
  older: number;
  clue: (typeof CLUES)[number];
  /** Ranks the pairs of one clue: how many rare features they share. */
  strength: number;
}

/** Takes the screenshots newest first, and pairs each with its likeliest copies among those so far. */
export type PairFinder = (profile: Profile) => Pair[];

/** These bound the work for one screenshot, however many share its template. */
const LATEST_UNDER_A_HEADING = 6;
const NEIGHBOURS = 3;
/** One rare word, such as an order number, makes a feature with the word on either side. */
const FEWEST_RARE_FEATURES = 2;
/** The visual hash has 8 by 16 cells. Its rim may be a window's shadow, which JPEG fills in. */
const INNER_CELLS = Array.from(
  { length: 6 * 14 },
  (_, at) => 8 * (1 + Math.floor(at / 6)) + 1 + (at % 6),
);
const MOST_CHANGED_CELLS = 8;
const SUREST = Number.MAX_SAFE_INTEGER;

/** Ends at the first cell too many, which for unrelated pictures comes soon. */
function lookAlike({ visualHash: one }: Profile, { visualHash: other }: Profile): boolean {
  if (!one || !other || one === other) return true;
  let changed = 0;
  return INNER_CELLS.every((cell) => {
    if (Math.abs(parseInt(one.charAt(cell), 16) - parseInt(other.charAt(cell), 16)) > 1) changed++;
    return changed <= MOST_CHANGED_CELLS;
  });
}

/** "Just now" becomes "1 min ago", which is one word more. */
function mayBeCapturedAgain(one: Profile, other: Profile): boolean {
  return Math.abs(one.wordCount - other.wordCount) <= 2 && isSameFormat(one, other);
}

/**
 * An exact copy has the same words, and a second capture follows the first. A resized copy is misread
 * here and there, but still shares rare words, where two documents of one template share common ones.
 */
export function createPairFinder(rarity: Rarity): PairFinder {
  const filed = new Map<number | string, Profile[]>();
  let neighbours: Profile[] = [];

  /** Files a profile, and answers with those that were there before, the latest first. */
  function fileUnder(heading: number | string, profile: Profile): Profile[] {
    const others = filed.get(heading) ?? [];
    filed.set(heading, [profile].concat(others).slice(0, LATEST_UNDER_A_HEADING));
    return others;
  }

  function pairOf(newer: Profile, older: Profile): Pair[] {
    if (!isSameShape(newer, older) || !lookAlike(newer, older)) return [];
    const keys = { newer: newer.key, older: older.key };
    if (newer.digest === older.digest) return [{ ...keys, clue: 'all_words', strength: SUREST }];
    const { length } = rarity.rareOf(older).filter((feature) => newer.features.includes(feature));
    return length >= FEWEST_RARE_FEATURES
      ? [{ ...keys, clue: 'rare_words', strength: length }]
      : [];
  }

  return (profile) => {
    // The first of several equal files finds their other copies.
    const [twin] = profile.fileHash ? fileUnder(profile.fileHash, profile) : [];
    if (twin) return [{ newer: twin.key, older: profile.key, clue: 'bytes', strength: SUREST }];

    const exact = fileUnder(profile.digest, profile);
    const recaptured = neighbours.filter((other) => mayBeCapturedAgain(profile, other));
    const resized = rarity
      .rarestAcrossFormats(profile)
      .flatMap((feature) => fileUnder(feature, profile))
      .filter((other) => !isSameFormat(profile, other));
    neighbours = [profile].concat(neighbours).slice(0, NEIGHBOURS);

    return [...new Set(exact.concat(recaptured, resized))].flatMap((other) =>
      pairOf(other, profile),
    );
  };
}

export function strongestFirst(one: Pair, other: Pair): number {
  return other.strength - one.strength || other.older - one.older || one.newer - other.newer;
}
