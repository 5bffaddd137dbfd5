import { sql } from 'kysely';
import type { DuplicateGroup, OnProgress } from '../api';
import type { Core } from '../core';
import { onShelf } from '../library/library';
import { bestOf, chunksOf } from '../lists';
import { NOTE_MARK } from '../search/search-index';
import { listOf, rowsOf } from '../store/bulk';
import type { Db, Flag } from '../store/schema';
import { CARED_FOR, countShots, shotsByKey, type Where } from '../store/shots';
import { wordSet } from '../text/similarity';
import { bucketsOf, looksAlike, type Look } from './likeness';

interface Row {
  key: number;
  folded: string;
  hash: string | null;
  pixels: number;
  caredFor: Flag;
}

const ROWS_A_STEP = 200;
/** A screenshot is compared with this many groups of its bucket, which keeps the work linear. */
const GROUPS_TRIED = 8;
const READ = sql`${onShelf('library')} and +s.index_state = 'indexed'`;

function load(db: Db, where: Where, limit = -1): Promise<Row[]> {
  return rowsOf<Row>(
    db,
    sql`
      select s.key, p.visual_hash as hash, s.width * s.height as pixels, ${CARED_FOR} as caredFor,
        coalesce(substr(w.words, 1, instr(w.words, ${NOTE_MARK})), '') as folded
      from screenshots as s cross join pages as p using (key) left join search_words as w using (key)
      where ${where} order by s.key desc limit ${limit}`,
  );
}

/** The keys that share a bucket with another. Only keys are held, never the library's text. */
async function crowdedBuckets(core: Core, onProgress?: OnProgress): Promise<number[][]> {
  const total = await countShots(core.db, READ);
  const buckets = new Map<string, number[]>();
  for (let done = 0, before = Number.MAX_SAFE_INTEGER; done < total; done += ROWS_A_STEP) {
    onProgress?.(done, total);
    for (const row of await load(core.db, sql`${READ} and s.key < ${before}`, ROWS_A_STEP)) {
      for (const bucket of bucketsOf(row.folded, row.hash)) {
        if (!buckets.get(bucket)?.push(row.key)) buckets.set(bucket, [row.key]);
      }
      before = row.key;
    }
    await core.breathe();
  }
  return [...buckets.values()].filter((keys) => keys.length > 1);
}

async function groupsIn(core: Core, keys: number[]): Promise<Omit<Row, 'folded'>[][]> {
  const groups: { look: Look; rows: Omit<Row, 'folded'>[] }[] = [];
  for (const [at, step] of chunksOf(keys, ROWS_A_STEP).entries()) {
    if (at > 0) await core.breathe();
    for (const { folded, ...row } of await load(core.db, sql`s.key in ${listOf(step)}`)) {
      const look = { words: wordSet(folded), hash: row.hash };
      const group = groups.slice(-GROUPS_TRIED).find((other) => looksAlike(other.look, look));
      if (group) group.rows.push(row);
      else groups.push({ look, rows: [row] });
    }
  }
  return groups.map((group) => group.rows).filter((rows) => rows.length > 1);
}

export async function findDuplicates(
  core: Core,
  onProgress?: OnProgress,
): Promise<DuplicateGroup[]> {
  const grouped = new Set<number>();
  const found: DuplicateGroup[] = [];
  for (const [at, bucket] of (await crowdedBuckets(core, onProgress)).entries()) {
    const keys = bucket.filter((key) => !grouped.has(key));
    for (const rows of keys.length > 1 ? await groupsIn(core, keys) : []) {
      const shots = await shotsByKey(
        core.db,
        rows.map((row) => row.key),
      );
      const best = shots.get(bestOf(rows, (row) => row.caredFor * 1e12 + row.pixels)?.key ?? 0);
      const others = rows
        .flatMap((row) => shots.get(row.key) ?? [])
        .filter((shot) => shot !== best);
      if (best) found.push({ best, others });
      for (const row of rows) grouped.add(row.key);
    }
    if (at % 20 === 0) await core.breathe();
  }
  return found;
}
