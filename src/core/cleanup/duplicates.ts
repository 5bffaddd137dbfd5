import { sql } from 'kysely';
import type { DuplicateGroup, OnProgress } from '../api';
import type { Core } from '../core';
import { onShelf } from '../library/library';
import { chunksOf } from '../lists';
import { NOTE_MARK } from '../search/search-index';
import { listOf, rowsOf } from '../store/bulk';
import { unpackPage, type PackedPage } from '../store/pages';
import type { Db, Flag } from '../store/schema';
import { CARED_FOR, countShots, SHOT_COLUMNS, toShot, type ShotRow } from '../store/shots';
import { createCandidateFinder } from './candidates';
import { fileTypeOf } from './copy-names';
import { createGrouping, type Suspect } from './grouping';
import type { Look } from './likeness';
import { scaledLinesOf } from './places';
import { profileOf, type Profile, type ProfileSource } from './profile';
import { createRarity } from './rarity';

interface PictureRow extends Pick<Look, 'name' | 'folder' | 'width' | 'height' | 'hash'> {
  key: number;
}

interface MemberRow extends ShotRow {
  caredFor: Flag;
}

const STAGES = ['profiling', 'pairing', 'comparing'] as const;

/** Reports the share of a stage that is done, and lets the screen draw. */
type Pause = (stage: (typeof STAGES)[number], share: number) => Promise<void>;

const ROWS_A_STEP = 200;
const SUSPECTS_A_STEP = 20;
const READ = sql`${onShelf('library')} and +s.index_state = 'indexed'`;
const PICTURE_COLUMNS = sql`s.key, s.name, s.folder, s.width, s.height, p.visual_hash as hash`;

async function loadProfiles(db: Db, beforeKey = Number.MAX_SAFE_INTEGER): Promise<Profile[]> {
  const rows = await rowsOf<ProfileSource>(
    db,
    sql`
      select ${PICTURE_COLUMNS},
        coalesce(substr(w.words, 1, instr(w.words, ${NOTE_MARK})), '') as foldedWords
      from screenshots as s cross join pages as p using (key) left join search_words as w using (key)
      where ${READ} and s.key < ${beforeKey} order by s.key desc limit ${ROWS_A_STEP}`,
  );
  return rows.map(profileOf);
}

function lookOf(row: PictureRow & PackedPage): Look {
  const page = unpackPage(row);
  return {
    ...row,
    lines: scaledLinesOf(page, row),
    codes: page.codes,
    fileType: fileTypeOf(row.name),
  };
}

async function loadLooks(db: Db, keys: readonly number[]): Promise<Map<number, Look>> {
  const rows = await rowsOf<PictureRow & PackedPage>(
    db,
    sql`
      select ${PICTURE_COLUMNS}, p.text, p.lines, p.codes
      from screenshots as s cross join pages as p using (key) where s.key in ${listOf(keys)}`,
  );
  return new Map(rows.map((row) => [row.key, lookOf(row)]));
}

/** Newest first. */
async function findSuspects(db: Db, total: number, pause: Pause): Promise<Suspect[]> {
  const rarity = createRarity();
  const profiles: Profile[] = [];
  for (let done = 0; done < total; done += ROWS_A_STEP) {
    await pause('profiling', done / total);
    for (const profile of await loadProfiles(db, profiles[profiles.length - 1]?.key)) {
      rarity.count(profile);
      profiles.push(profile);
    }
  }

  const candidatesOf = createCandidateFinder(rarity);
  const suspects: Suspect[] = [];
  const steps = chunksOf(profiles, ROWS_A_STEP);
  for (const [done, step] of steps.entries()) {
    await pause('pairing', done / steps.length);
    for (const profile of step) {
      const candidates = candidatesOf(profile);
      if (candidates.length > 0) suspects.push({ key: profile.key, candidates });
    }
  }
  return suspects;
}

async function groupCopies(
  db: Db,
  suspects: readonly Suspect[],
  pause: Pause,
): Promise<number[][]> {
  const grouping = createGrouping();
  const steps = chunksOf(suspects, SUSPECTS_A_STEP);
  for (const [done, step] of steps.entries()) {
    await pause('comparing', done / steps.length);
    const looks = await loadLooks(db, step.flatMap(grouping.keysNeededFor));
    for (const suspect of step) grouping.place(suspect, looks);
  }
  return grouping.groups();
}

/** Leaves out what was archived or removed while the search ran. */
async function loadMembers(core: Core, keys: readonly number[]): Promise<Map<number, MemberRow>> {
  const members = new Map<number, MemberRow>();
  for (const step of chunksOf(keys, ROWS_A_STEP)) {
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
  const groups = await groupCopies(core.db, await findSuspects(core.db, total, pause), pause);
  const members = await loadMembers(core, groups.flat());
  return groups.flatMap((keys): DuplicateGroup[] => {
    const rows = keys.flatMap((key) => members.get(key) ?? []);
    const [best, ...others] = rows.sort(bestFirst).map(toShot);
    return best && others.length > 0 ? [{ best, others }] : [];
  });
}
