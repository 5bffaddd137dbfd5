import type { Instant } from '@/core/api/model';
import type { Listed } from '@/core/rules/listing/listed';
import { insertRows, listOf } from '../bulk';
import { adopt } from '../choices/adopt';
import { takeUnclaimed, type UnclaimedPicture } from '../choices/unclaimed';
import { freeKeys } from '../keys';
import type { Db } from '../schema';
import { placeColumnsOf } from './places';

/** A new picture, with the key that it was dealt and whatever has been waiting for it. */
export type Arrival = Listed & { key: number; claim?: UnclaimedPicture };

async function insert(tx: Db, arrivals: Arrival[], now: Instant): Promise<void> {
  // A screenshot that was dated back since the keys were dealt may have taken one.
  const keys = await freeKeys(
    tx,
    arrivals.map(({ key }) => key),
  );
  arrivals.forEach((arrival, at) => (arrival.key = keys[at] as number));
  const namesakes = await tx
    .selectFrom('screenshots')
    .select('id')
    .where('id', 'in', listOf(arrivals.map(({ assetId }) => assetId)))
    .execute();
  const taken = new Set(namesakes.map(({ id }) => id));
  await insertRows(
    tx,
    'screenshots',
    arrivals.map(({ key, asset, createdAt }) => ({
      key,
      id: taken.has(asset.id) ? `${asset.id}#${key}-${now}` : asset.id,
      ...placeColumnsOf(asset),
      created_at: createdAt,
      width: asset.width,
      height: asset.height,
    })),
  );
  await insertRows(
    tx,
    'fingerprints',
    arrivals.map(({ key, hash, origin }) => ({ key, seen_at: now, hash, origin })),
  );
}

async function handOver(tx: Db, arrivals: readonly Arrival[]): Promise<void> {
  const ids = arrivals.flatMap(({ claim }) => claim?.unclaimedId ?? []);
  if (ids.length === 0) return;
  const taken = await takeUnclaimed(tx, ids);
  await adopt(
    tx,
    arrivals.flatMap((by) => {
      const choices = by.claim && taken.get(by.claim.unclaimedId);
      return by.claim && choices ? { by, fingerprint: by.claim, choices } : [];
    }),
  );
}

/** Gives new pictures their rows, and each its claim. */
export async function saveArrivals(tx: Db, arrivals: Arrival[], now: Instant): Promise<void> {
  await insert(tx, arrivals, now);
  await handOver(tx, arrivals);
}
