import { chunk } from 'es-toolkit/array/chunk';
import type { Clock } from '@/core/api/ports';
import type { Breathe } from '@/core/rules/breathe';
import { ANYWHERE } from '@/core/rules/identity/criteria';
import { matchPictures } from '@/core/rules/identity/match';
import type { Listed } from '@/core/rules/listing/listed';
import { hasUnclaimed, unclaimedLike, type UnclaimedPicture } from '@/core/store/choices/unclaimed';
import { firstKeyAt, freeKeys } from '@/core/store/keys';
import { saveArrivals, type Arrival } from '@/core/store/listing/arrivals';
import type { Store } from '@/core/store/store';
import type { FollowUps } from '../shared/follow-ups';
import { CHOICE_TOPICS } from '../shared/steps';
import { dated, type TimeSource } from './dating';
import { hashCandidates, type HashSource } from './hashing';

interface ArrivalsDeps {
  store: Store;
  photos: HashSource & TimeSource;
  clock: Clock;
  breathe: Breathe;
  followUps: Pick<FollowUps, 'reconcileNotifications'>;
}

const ROWS_A_STEP = 1_000;

/** What has been waiting for each of these pictures. */
async function claimsOf(
  { store, photos, breathe }: ArrivalsDeps,
  listed: Listed[],
): Promise<Map<Listed, UnclaimedPicture>> {
  if (!(await hasUnclaimed(store.db))) return new Map();
  const sizes = listed.flatMap(({ hash, asset }) => (hash ? [] : (asset.file?.size ?? [])));
  const waiting = await unclaimedLike(store.db, listed, sizes);
  await hashCandidates(photos, listed, waiting);
  const pairs = [...(await matchPictures(waiting, listed, ANYWHERE, breathe))];
  return new Map(pairs.map(([claim, picture]) => [picture, claim]));
}

/**
 * Gives new pictures their rows, newest first. What waits for one is attached in the same
 * transaction, so that a removed picture is neither shown nor read in between.
 */
export async function admit(
  deps: ArrivalsDeps,
  listed: Listed[],
  onQueued: () => void,
): Promise<void> {
  if (listed.length === 0) return;
  const { store, photos, clock, breathe, followUps } = deps;
  const now = clock.now();
  const claims = await claimsOf(deps, listed);
  listed.sort((a, b) => a.createdAt - b.createdAt || (a.assetId < b.assetId ? -1 : 1));
  const keys = await freeKeys(
    store.db,
    listed.map(({ createdAt }) => firstKeyAt(createdAt)),
  );
  for (const places of chunk([...listed.keys()].reverse(), ROWS_A_STEP)) {
    const undated = places.reverse().map((at): Arrival => {
      const picture = listed[at] as Listed;
      return { ...picture, key: keys[at] as number, claim: claims.get(picture) };
    });
    // Step by step, so that the first are on show long before the last file has been opened.
    const arrivals = await dated(photos, undated);
    await store.write(claims.size > 0 ? CHOICE_TOPICS : ['indexed'], (tx) =>
      saveArrivals(tx, arrivals, now),
    );
    if (claims.size > 0) followUps.reconcileNotifications();
    onQueued();
    await breathe();
  }
}
