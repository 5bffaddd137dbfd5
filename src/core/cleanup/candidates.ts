import { isSameFormat, isSameShape } from './format';
import type { Profile } from './profile';
import type { Rarity } from './rarity';

/** Takes the screenshots in the order of capture, and names the likeliest copies among those so far. */
export type CandidateFinder = (profile: Profile) => number[];

/** These bound the work for one screenshot, however many share its template. */
const LATEST_UNDER_A_HEADING = 6;
const MOST_CANDIDATES = 3;
const NEIGHBOURS = 3;
/** The share of features in common. Each misread word costs two features. */
const LEAST_RESEMBLANCE = 0.25;

/** From 0 to 1, or 2 where the digests are equal. */
function resemblance(one: Profile, other: Profile): number {
  if (one.digest === other.digest) return 2;
  if (one.capture !== undefined && one.capture === other.capture) return 1;
  const { features } = other;
  let shared = 0;
  let at = 0;
  one.features.forEach((feature) => {
    while ((features[at] ?? Infinity) < feature) at++;
    if (features[at] === feature) shared++;
  });
  return shared / Math.max(one.features.length, features.length, 1);
}

/** "Just now" becomes "1 min ago", which is one word more. */
function mayBeCapturedAgain(one: Profile, other: Profile): boolean {
  return isSameFormat(one, other) && Math.abs(one.features.length - other.features.length) <= 2;
}

/**
 * An exact copy has the same digest, and a second capture follows the first. A resized copy shares
 * its name or even its rarest words, such as an order number, where two documents of one template
 * share only common ones.
 */
export function createCandidateFinder(rarity: Rarity): CandidateFinder {
  const filed = new Map<number | string, Profile[]>();
  let neighbours: Profile[] = [];

  /** Files a profile, and answers with those that were there before. */
  function fileUnder(heading: number | string | undefined, profile: Profile): Profile[] {
    if (heading === undefined) return [];
    const others = filed.get(heading) ?? [];
    filed.set(heading, [profile].concat(others).slice(0, LATEST_UNDER_A_HEADING));
    return others;
  }

  return (profile) => {
    const exact = fileUnder(profile.digest, profile);
    const recaptured = neighbours.filter((other) => mayBeCapturedAgain(profile, other));
    const resized = [profile.capture, ...rarity.rarestOf(profile)]
      .flatMap((heading) => fileUnder(heading, profile))
      .filter((other) => !isSameFormat(profile, other) && isSameShape(profile, other));
    neighbours = [profile, ...neighbours].slice(0, NEIGHBOURS);

    return [...new Set([...exact, ...recaptured, ...resized])]
      .map((other) => ({ key: other.key, score: resemblance(profile, other) }))
      .filter(({ score }) => score >= LEAST_RESEMBLANCE)
      .sort((one, other) => other.score - one.score)
      .slice(0, MOST_CANDIDATES)
      .map(({ key }) => key);
  };
}
