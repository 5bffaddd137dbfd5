import { chunk } from 'es-toolkit/array/chunk';
import type { Asset } from '@/core/api/model';
import type { Clock } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { IN_A_FOLDER, ON_A_PHONE } from '@/core/rules/identity/criteria';
import { fingerprintOf, stampOf } from '@/core/rules/identity/fingerprint';
import { matchPictures } from '@/core/rules/identity/match';
import { GRACE } from '@/core/rules/identity/succession';
import { reuseHashes, type Listed } from '@/core/rules/listing/listed';
import { groupBy } from '@/core/rules/lists';
import { hasChoices } from '@/core/store/choices/choices';
import { absentKeys, followPictures, lastPlaces } from '@/core/store/listing/places';
import { manyKnownPictures, type KnownPicture } from '@/core/store/screenshots/fingerprints';
import { markAbsent } from '@/core/store/states';
import type { Store } from '@/core/store/store';
import type { FollowUps } from '../shared/follow-ups';
import { hashCandidates, type HashSource } from './hashing';

interface SyncDeps {
  store: Store;
  photos: HashSource;
  clock: Clock;
  breathe: Breathe;
  followUps: FollowUps;
}

const LISTED_A_STEP = 2_000;
const ROWS_A_STEP = 1_000;
const ROWS_A_COMPARISON = 10_000;

/** Sets the listing against the rows on show, and answers with those on each side that differ. */
async function differences(
  { store, breathe }: SyncDeps,
  assets: readonly Asset[],
): Promise<{ keys: number[]; assets: Asset[] }> {
  const unmatched = new Map<string, Asset>();
  for (const asset of assets) unmatched.set(asset.id, asset);
  const keys: number[] = [];
  for (let after = Number.MIN_SAFE_INTEGER; ; await breathe()) {
    const rows = await lastPlaces(store.db, after, ROWS_A_COMPARISON);
    for (const row of rows) {
      const asset = unmatched.get(row[1]);
      if (asset && stampOf(asset) === row[2]) unmatched.delete(row[1]);
      else keys.push(row[0]);
      after = row[0];
    }
    if (rows.length < ROWS_A_COMPARISON) return { keys, assets: [...unmatched.values()] };
  }
}

async function toListed(assets: readonly Asset[], breathe: Breathe): Promise<Listed[]> {
  const listed: Listed[] = [];
  for (const step of chunk(assets, LISTED_A_STEP)) {
    if (listed.length > 0) await breathe();
    for (const asset of step) listed.push({ ...fingerprintOf(asset), asset });
  }
  return listed;
}

/**
 * An editor's temporary file may be listed before it is renamed over the original. It then has a
 * row of its own, which gives way to the original's.
 */
async function yieldToOriginals(
  { store, clock }: SyncDeps,
  rows: readonly KnownPicture[],
  pairs: Map<KnownPicture, Listed>,
): Promise<void> {
  const displaced = groupBy(
    rows.filter((row) => row.present && !row.removed && !pairs.has(row)),
    ({ assetId }) => assetId,
  );
  const isNew = ({ seenAt }: KnownPicture): boolean => clock.now() - seenAt < GRACE;
  for (const [row, found] of [...pairs]) {
    const [original] = displaced.get(found.assetId) ?? [];
    if (!original || original.seenAt >= row.seenAt || !isNew(row)) continue;
    if (await hasChoices(store.db, row.key)) continue;
    pairs.delete(row);
    pairs.set(original, found);
  }
}

/**
 * Makes the rows agree with a listing: it follows what has moved or changed, hides what is not
 * listed, and deletes nothing. Answers with the pictures that have no row yet.
 */
export async function applyListing(deps: SyncDeps, listing: readonly Asset[]): Promise<Listed[]> {
  const { store, photos, clock, breathe, followUps } = deps;
  const { keys, assets } = await differences(deps, listing);
  if (keys.length === 0 && assets.length === 0) return [];
  const absent = assets.length > 0 ? await absentKeys(store.db) : [];
  const rows = await manyKnownPictures(store.db, keys.concat(absent), breathe);
  const listed = await toListed(assets, breathe);
  reuseHashes(rows, listed);
  await hashCandidates(photos, listed, rows);

  const criteria = photos.hashesOf ? IN_A_FOLDER : ON_A_PHONE;
  const pairs = await matchPictures(rows, listed, criteria, breathe);
  if (criteria === IN_A_FOLDER) await yieldToOriginals(deps, rows, pairs);

  const unlisted = rows.filter((row) => row.present && !pairs.has(row)).map(({ key }) => key);
  if (unlisted.length + pairs.size > 0) {
    // One transaction: with half of a renumbering saved, the rest would look saved over.
    await store.write(['screenshots', 'reminders'], async (tx) => {
      await markAbsent(tx, unlisted, 'unlisted', clock.now());
      for (const [at, step] of chunk([...pairs], ROWS_A_STEP).entries()) {
        if (at > 0) await breathe();
        await followPictures(tx, step);
      }
    });
    followUps.startReading();
    followUps.reconcileNotifications();
  }
  const placed = new Set(pairs.values());
  return listed.filter((picture) => !placed.has(picture));
}
