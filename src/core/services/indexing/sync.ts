import { chunk } from 'es-toolkit/array/chunk';
import { sql } from 'kysely';
import type { Asset } from '@/core/api/model';
import { stampOf } from '@/core/rules/identity/fingerprint';
import { matchPictures } from '@/core/rules/identity/match';
import { IN_A_FOLDER, ON_A_PHONE } from '@/core/rules/identity/rules';
import { groupBy } from '@/core/rules/lists';
import { rowsOf, updateRows } from '@/core/store/bulk';
import { HAS_CHOICES } from '@/core/store/choices';
import { manyKnownPictures, type KnownPicture } from '@/core/store/fingerprints';
import type { Db } from '@/core/store/schema';
import { countShots, keysWhere } from '@/core/store/shots';
import {
  ABSENT,
  forgetFailures,
  markAbsent,
  markEdited,
  markPresent,
  PRESENT,
} from '@/core/store/states';
import type { Core } from '../shared/core';
import { placeOf } from './arrivals';
import { hashCandidates, toListed, type Listed } from './hashing';
import { GRACE } from './purge';

type Pair = [KnownPicture, Listed];

const ROWS_A_STEP = 1_000;
const ROWS_A_COMPARISON = 10_000;

/** Sets the listing against the rows on show, and answers with those on each side that differ. */
async function differences(
  { db, breathe }: Core,
  assets: readonly Asset[],
): Promise<{ keys: number[]; assets: Asset[] }> {
  const unmatched = new Map<string, Asset>();
  for (const asset of assets) unmatched.set(asset.id, asset);
  const keys: number[] = [];
  for (let after = Number.MIN_SAFE_INTEGER; ; await breathe()) {
    const [packed] = await rowsOf<{ rows: string }>(
      db,
      sql`
        select json_group_array(json_array(key, asset_id, stamp)) as rows from (
          select * from screenshots as s where key > ${after} and ${PRESENT}
          order by key limit ${ROWS_A_COMPARISON}
        )`,
    );
    const rows: [key: number, assetId: string, stamp: string][] = JSON.parse(packed?.rows ?? '[]');
    for (const row of rows) {
      const asset = unmatched.get(row[1]);
      if (asset && stampOf(asset) === row[2]) unmatched.delete(row[1]);
      else keys.push(row[0]);
      after = row[0];
    }
    if (rows.length < ROWS_A_COMPARISON) return { keys, assets: [...unmatched.values()] };
  }
}

/** The files in a renamed folder keep their names and stamps, and need not be hashed again. */
function reuseHashes(rows: readonly KnownPicture[], listed: readonly Listed[]): void {
  const hashes = new Map<string, string | null>();
  for (const { hash, stamp, origin, name } of rows)
    if (hash) hashes.set(`${stamp} ${origin} ${name}`, hash);
  if (hashes.size === 0) return;
  for (const picture of listed)
    picture.hash =
      hashes.get(`${stampOf(picture.asset)} ${picture.origin} ${picture.name}`) ?? null;
}

/**
 * An editor's temporary file may be listed before it is renamed over the original. It then has a
 * row of its own, which gives way to the original's.
 */
async function yieldToOriginals(
  core: Core,
  rows: readonly KnownPicture[],
  pairs: Map<KnownPicture, Listed>,
): Promise<void> {
  const displaced = groupBy(
    rows.filter((row) => row.present && !row.removed && !pairs.has(row)),
    ({ assetId }) => assetId,
  );
  const isNew = ({ seenAt }: KnownPicture): boolean => core.ports.clock.now() - seenAt < GRACE;
  for (const [row, found] of [...pairs]) {
    const [original] = displaced.get(found.assetId) ?? [];
    if (!original || original.seenAt >= row.seenAt || !isNew(row)) continue;
    if (await countShots(core.db, sql`s.key = ${row.key} and ${HAS_CHOICES}`)) continue;
    pairs.delete(row);
    pairs.set(original, found);
  }
}

function isEdited([row, found]: Pair): boolean {
  return row.hash && found.hash ? row.hash !== found.hash : row.modifiedAt !== found.modifiedAt;
}

/** Brings rows up to date with their pictures, which may have moved, returned or been edited. */
async function follow(tx: Db, pairs: readonly Pair[]): Promise<void> {
  const keysOf = (some: readonly Pair[]): number[] => some.map(([{ key }]) => key);
  await updateRows(
    tx,
    'screenshots',
    pairs.map(([row, { asset }]) => ({
      key: row.key,
      ...placeOf(asset),
      width: asset.width || row.width,
      height: asset.height || row.height,
    })),
  );
  await updateRows(
    tx,
    'fingerprints',
    pairs.map(([row, found]) => ({
      key: row.key,
      origin: found.origin,
      hash: found.hash ?? (isEdited([row, found]) ? null : row.hash),
    })),
  );
  await markPresent(tx, keysOf(pairs));
  await forgetFailures(tx, keysOf(pairs));
  await markEdited(tx, keysOf(pairs.filter(isEdited)));
}

/**
 * Makes the rows agree with a listing: it follows what has moved or changed, hides what is not
 * listed, and deletes nothing. Answers with the pictures that have no row yet.
 */
export async function applyListing(core: Core, listing: readonly Asset[]): Promise<Listed[]> {
  const { keys, assets } = await differences(core, listing);
  if (keys.length === 0 && assets.length === 0) return [];
  const absent = assets.length > 0 ? await keysWhere(core.db, ABSENT) : [];
  const rows = await manyKnownPictures(core, keys.concat(absent));
  const listed = await toListed(core, assets);
  reuseHashes(rows, listed);
  await hashCandidates(core, listed, rows);

  const rules = core.ports.photos.hashesOf ? IN_A_FOLDER : ON_A_PHONE;
  const pairs = await matchPictures(rows, listed, rules, core.breathe);
  if (rules === IN_A_FOLDER) await yieldToOriginals(core, rows, pairs);

  const unlisted = rows.filter((row) => row.present && !pairs.has(row)).map(({ key }) => key);
  if (unlisted.length + pairs.size > 0) {
    // One transaction: with half of a renumbering saved, the rest would look saved over.
    await core.write(['screenshots', 'reminders'], async (tx) => {
      await markAbsent(tx, unlisted, 'unlisted', core.ports.clock.now());
      for (const [at, step] of chunk([...pairs], ROWS_A_STEP).entries()) {
        if (at > 0) await core.breathe();
        await follow(tx, step);
      }
    });
  }
  const placed = new Set(pairs.values());
  return listed.filter((picture) => !placed.has(picture));
}
