import { chunk } from 'es-toolkit/array/chunk';
import { HASHED_A_STEP } from '@/core/api/limits';
import type { Asset } from '@/core/api/model';
import type { Clock } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { IN_A_FOLDER, ON_A_PHONE } from '@/core/rules/identity/criteria';
import { fingerprintOf } from '@/core/rules/identity/fingerprint';
import { matchPictures } from '@/core/rules/identity/match';
import { GRACE } from '@/core/rules/identity/succession';
import { reuseHashes, type Listed } from '@/core/rules/listing/listed';
import { groupBy } from '@/core/rules/lists';
import { dateBack } from '@/core/store/choices/adopt';
import { hasChoices } from '@/core/store/choices/choices';
import { absentKeys, absentKeysLike, followPictures } from '@/core/store/listing/places';
import { manyKnownPictures, type KnownPicture } from '@/core/store/screenshots/fingerprints';
import { markAbsent } from '@/core/store/states';
import type { Store } from '@/core/store/store';
import type { FollowUps } from '../shared/follow-ups';
import { datedTooSoon, type TimeSource } from './dating';
import { differences, type Listing } from './differences';
import { hashCandidates, hashListed, type HashSource } from './hashing';

interface SyncDeps {
  store: Store;
  photos: HashSource & TimeSource;
  clock: Clock;
  breathe: Breathe;
  followUps: FollowUps;
}

const LISTED_A_STEP = 2_000;
const ROWS_A_STEP = 1_000;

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

/** The absent screenshots that these pictures may be. A few are looked up, since thousands may be absent. */
async function absentCandidates({ store, photos }: SyncDeps, listed: Listed[]): Promise<number[]> {
  if (listed.length > HASHED_A_STEP) return absentKeys(store.db);
  await hashListed(photos, listed);
  return absentKeysLike(store.db, listed);
}

/**
 * Makes the rows agree with a listing: it follows what has moved or changed, hides what is not
 * listed, and deletes nothing. The `arrivals` are the pictures that have no row yet.
 */
export async function applyListing(
  deps: SyncDeps,
  listing: Listing,
): Promise<{ arrivals: Listed[]; anyHidden: boolean }> {
  const { store, photos, clock, breathe, followUps } = deps;
  const { keys, assets } = await differences(store.db, listing, breathe);
  if (keys.length === 0 && assets.length === 0) return { arrivals: [], anyHidden: false };
  const listed = await toListed(assets, breathe);
  const absent = await absentCandidates(deps, listed);
  const rows = await manyKnownPictures(store.db, keys.concat(absent), breathe);
  reuseHashes(rows, listed);
  await hashCandidates(photos, listed, rows);

  const criteria = photos.hashesOf ? IN_A_FOLDER : ON_A_PHONE;
  const pairs = await matchPictures(rows, listed, criteria, breathe);
  if (criteria === IN_A_FOLDER) await yieldToOriginals(deps, rows, pairs);

  const unlisted = rows.filter((row) => row.present && !pairs.has(row)).map(({ key }) => key);
  if (unlisted.length + pairs.size > 0) {
    const older = await datedTooSoon(photos, pairs, clock.now());
    // One transaction: with half of a renumbering saved, the rest would look saved over.
    await store.write(['screenshots', 'reminders'], async (tx) => {
      await markAbsent(tx, unlisted, 'unlisted', clock.now());
      for (const [at, step] of chunk([...pairs], ROWS_A_STEP).entries()) {
        if (at > 0) await breathe();
        await followPictures(tx, step);
      }
      await dateBack(tx, older);
    });
    followUps.startReading();
    followUps.reconcileNotifications();
  }
  const placed = new Set(pairs.values());
  return {
    arrivals: listed.filter((picture) => !placed.has(picture)),
    anyHidden: unlisted.length > 0,
  };
}
