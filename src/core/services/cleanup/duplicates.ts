import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import type { DuplicateGroup, OnProgress } from '@/core/api';
import {
  CLUES,
  createPairFinder,
  strongestFirst,
  type Pair,
} from '@/core/rules/cleanup/candidates';
import { fileTypeOf } from '@/core/rules/cleanup/format';
import type { Look } from '@/core/rules/cleanup/likeness';
import { profileOf, type Profile, type ProfileSource } from '@/core/rules/cleanup/profile';
import { createRarity } from '@/core/rules/cleanup/rarity';
import { steadyLinesOf } from '@/core/rules/cleanup/steady-lines';
import { listOf, rowsOf } from '@/core/store/bulk';
import { unpackPage, type PackedPage } from '@/core/store/pages';
import type { Db, Flag } from '@/core/store/schema';
import { NOTE_MARK } from '@/core/store/search-index/search-index';
import { CARED_FOR, countShots, SHOT_COLUMNS, toShot, type ShotRow } from '@/core/store/shots';
import { SEARCHABLE } from '@/core/store/states';
import { onShelf } from '../library/library';
import type { Core } from '../shared/core';
import { createGrouping } from './grouping';

interface LookRow extends PackedPage, Omit<Look, 'fileType' | 'lines' | 'codes'> {
  name: string;
}

interface MemberRow extends ShotRow {
  caredFor: Flag;
}

const STAGES = ['profiling', 'pairing', 'comparing'] as const;

/** Reports the share of a stage that is done, and lets the screen draw. */
type Pause = (stage: (typeof STAGES)[number], share: number) => Promise<void>;

const ROWS_A_STEP = 200;
const PAIRS_A_STEP = 20;
/** A clue's pairs come likeliest first. After this many in a row, the rest are not worth their pixels. */
const MOST_REFUSALS = 50;
const READ = sql`${onShelf('library')} and ${SEARCHABLE}`;
const PICTURES = sql`screenshots as s cross join pages as p using (key) left join fingerprints as f using (key)`;
const PICTURE_COLUMNS = sql`s.key, s.name, s.width, s.height, f.hash as fileHash`;

async function loadProfiles(db: Db, beforeKey = Number.MAX_SAFE_INTEGER): Promise<Profile[]> {
  const rows = await rowsOf<ProfileSource>(
    db,
    sql`
      select ${PICTURE_COLUMNS}, p.visual_hash as visualHash,
        coalesce(substr(w.words, 1, instr(w.words, ${NOTE_MARK})), '') as foldedWords
      from ${PICTURES} left join search_words as w using (key)
      where ${READ} and s.key < ${beforeKey} order by s.key desc limit ${ROWS_A_STEP}`,
  );
  return rows.map(profileOf);
}

function lookOf(row: LookRow): Look {
  const page = unpackPage(row);
  const picture = { ...row, fileType: fileTypeOf(row.name) };
  return { ...picture, lines: steadyLinesOf(page, picture), codes: page.codes };
}

async function loadLooks(db: Db, keys: readonly number[]): Promise<Map<number, Look>> {
  const rows = await rowsOf<LookRow>(
    db,
    sql`
      select ${PICTURE_COLUMNS}, s.asset_id as id, s.stamp, p.text, p.lines, p.codes
      from ${PICTURES} where s.key in ${listOf(keys)}`,
  );
  return new Map(rows.map((row) => [row.key, lookOf(row)]));
}

async function proposePairs(db: Db, total: number, pause: Pause): Promise<Pair[]> {
  const rarity = createRarity();
  const profiles: Profile[] = [];
  for (let done = 0; done < total; done += ROWS_A_STEP) {
    await pause('profiling', done / total);
    for (const profile of await loadProfiles(db, profiles[profiles.length - 1]?.key)) {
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
  { db, ports }: Core,
  pairs: readonly Pair[],
  pause: Pause,
): Promise<number[][]> {
  const grouping = createGrouping(ports.photos);
  let done = 0;
  for (const clue of CLUES) {
    const ranked = pairs.filter((pair) => pair.clue === clue).sort(strongestFirst);
    let refusals = 0;
    for (const step of chunk(ranked, PAIRS_A_STEP)) {
      if (refusals >= MOST_REFUSALS) break;
      await pause('comparing', done / pairs.length);
      const looks = await loadLooks(db, step.flatMap(grouping.keysNeededFor));
      for (const pair of step) {
        const outcome = await grouping.join(pair, looks);
        if (outcome === 'refused') refusals++;
        if (outcome === 'joined') refusals = 0;
      }
      done += step.length;
    }
  }
  return grouping.groups();
}

/** Leaves out what was archived or removed while the search ran. */
async function loadMembers(core: Core, keys: readonly number[]): Promise<Map<number, MemberRow>> {
  const members = new Map<number, MemberRow>();
  for (const step of chunk(keys, ROWS_A_STEP)) {
    const rows = await rowsOf<MemberRow>(
      core.db,
      sql`
        select ${SHOT_COLUMNS}, ${CARED_FOR} as caredFor from screenshots as s
        where s.key in ${listOf(step)} and ${READ}`,
    );
    for (const row of rows) members.set(row.key, row);
    await core.breathe();
  }
  return members;
}

/** The one with the user's work in it, then the largest, then one that is no JPEG, then the newest. */
function bestFirst(one: MemberRow, other: MemberRow): number {
  const isJpeg = (row: MemberRow): number => Number(fileTypeOf(row.name) === 'jpg');
  return (
    other.caredFor - one.caredFor ||
    other.width * other.height - one.width * one.height ||
    isJpeg(one) - isJpeg(other) ||
    other.key - one.key
  );
}

/** Groups in which every screenshot is a copy of every other. See docs/clean-up.md. */
export async function findDuplicates(
  core: Core,
  onProgress?: OnProgress,
): Promise<DuplicateGroup[]> {
  const total = await countShots(core.db, READ);
  const pause: Pause = (stage, share) => {
    onProgress?.(Math.floor((total * (STAGES.indexOf(stage) + share)) / STAGES.length), total);
    return core.breathe();
  };
  const groups = await groupCopies(core, await proposePairs(core.db, total, pause), pause);
  const members = await loadMembers(core, groups.flat());
  return groups.flatMap((keys): DuplicateGroup[] => {
    const rows = keys.flatMap((key) => members.get(key) ?? []);
    const [best, ...others] = rows.sort(bestFirst).map(toShot);
    return best && others.length > 0 ? [{ best, others }] : [];
  });
}
