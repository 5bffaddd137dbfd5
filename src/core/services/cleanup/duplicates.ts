import { chunk } from 'es-toolkit/array/chunk';
import type { DuplicateGroup, OnProgress } from '@/core/api';
import type { Breathe } from '@/core/rules/breathe';
import { bestFirst, type Duplicate } from '@/core/rules/cleanup/best-copy';
import {
  CLUES,
  createPairFinder,
  strongestFirst,
  type Pair,
} from '@/core/rules/cleanup/candidates';
import { createGrouping, type HaveSamePixels } from '@/core/rules/cleanup/grouping';
import type { Profile } from '@/core/rules/cleanup/profile';
import { createRarity } from '@/core/rules/cleanup/rarity';
import {
  countComparable,
  loadCompared,
  loadDuplicates,
  loadProfiles,
} from '@/core/store/cleanup/duplicates';
import type { Db } from '@/core/store/schema';

interface DuplicatesDeps {
  db: Db;
  breathe: Breathe;
  haveSamePixels: HaveSamePixels;
}

const STAGES = ['profiling', 'pairing', 'comparing'] as const;

/** Reports the share of a stage that is done, and lets the screen draw. */
type Pause = (stage: (typeof STAGES)[number], share: number) => Promise<void>;

const ROWS_A_STEP = 200;
const PAIRS_A_STEP = 20;
/** A clue's pairs come likeliest first. After this many in a row, the rest are not worth their pixels. */
const MOST_REFUSALS = 50;

async function proposePairs(db: Db, total: number, pause: Pause): Promise<Pair[]> {
  const rarity = createRarity();
  const profiles: Profile[] = [];
  for (let done = 0; done < total; done += ROWS_A_STEP) {
    await pause('profiling', done / total);
    for (const profile of await loadProfiles(db, ROWS_A_STEP, profiles[profiles.length - 1]?.key)) {
      rarity.count(profile);
      profiles.push(profile);
    }
  }

  const pairsOf = createPairFinder(rarity);
  const pairs: Pair[] = [];
  const steps = chunk(profiles, ROWS_A_STEP);
  for (const [done, step] of steps.entries()) {
    await pause('pairing', done / steps.length);
    pairs.push(...step.flatMap(pairsOf));
  }
  return pairs;
}

async function groupCopies(
  { db, haveSamePixels }: DuplicatesDeps,
  pairs: readonly Pair[],
  pause: Pause,
): Promise<number[][]> {
  const grouping = createGrouping(haveSamePixels);
  let done = 0;
  for (const clue of CLUES) {
    const ranked = pairs.filter((pair) => pair.clue === clue).sort(strongestFirst);
    let refusals = 0;
    for (const step of chunk(ranked, PAIRS_A_STEP)) {
      if (refusals >= MOST_REFUSALS) break;
      await pause('comparing', done / pairs.length);
      const pictures = await loadCompared(db, step.flatMap(grouping.keysNeededFor));
      for (const pair of step) {
        const outcome = await grouping.join(pair, pictures);
        if (outcome === 'refused') refusals++;
        if (outcome === 'joined') refusals = 0;
      }
      done += step.length;
    }
  }
  return grouping.groups();
}

async function loadMembers(
  { db, breathe }: DuplicatesDeps,
  keys: readonly number[],
): Promise<Map<number, Duplicate>> {
  const members = new Map<number, Duplicate>();
  for (const step of chunk(keys, ROWS_A_STEP)) {
    for (const member of await loadDuplicates(db, step)) members.set(member.key, member);
    await breathe();
  }
  return members;
}

/** Groups in which every screenshot is a copy of every other. See docs/clean-up.md. */
export async function findDuplicates(
  deps: DuplicatesDeps,
  onProgress?: OnProgress,
): Promise<DuplicateGroup[]> {
  const total = await countComparable(deps.db);
  const pause: Pause = (stage, share) => {
    onProgress?.(Math.floor((total * (STAGES.indexOf(stage) + share)) / STAGES.length), total);
    return deps.breathe();
  };
  const groups = await groupCopies(deps, await proposePairs(deps.db, total, pause), pause);
  const members = await loadMembers(deps, groups.flat());
  return groups.flatMap((keys): DuplicateGroup[] => {
    const group = keys.flatMap((key) => members.get(key) ?? []);
    const [best, ...others] = group.sort(bestFirst).map(({ shot }) => shot);
    return best && others.length > 0 ? [{ best, others }] : [];
  });
}
