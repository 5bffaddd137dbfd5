import { chunk } from 'es-toolkit/array/chunk';
import type { Asset, Instant } from '@/core/api/model';
import { stampOf } from '@/core/rules/identity/fingerprint';
import { matchPictures } from '@/core/rules/identity/match';
import { ANYWHERE } from '@/core/rules/identity/rules';
import { insertRows, listOf } from '@/core/store/bulk';
import { firstKeyAt, freeKeys } from '@/core/store/keys';
import type { Db, ScreenshotRow } from '@/core/store/schema';
import {
  hasUnclaimed,
  takeUnclaimed,
  unclaimedLike,
  type UnclaimedPicture,
} from '@/core/store/unclaimed';
import type { Core } from '../shared/core';
import { CHOICE_TOPICS } from '../shared/steps';
import { adopt } from './adopt';
import { hashCandidates, type Listed } from './hashing';

type Arrival = Listed & { key: number; claim?: UnclaimedPicture };

const ROWS_A_STEP = 1_000;

/** The columns that say where a picture is. */
export function placeOf(asset: Asset): Partial<ScreenshotRow> {
  const { id, name, folder, modifiedAt } = asset;
  return { asset_id: id, stamp: stampOf(asset), name, folder, modified_at: modifiedAt };
}

/** What has been waiting for each of these pictures. */
async function claimsOf(core: Core, listed: Listed[]): Promise<Map<Listed, UnclaimedPicture>> {
  if (!(await hasUnclaimed(core.db))) return new Map();
  const sizes = listed.flatMap(({ asset }) => asset.file?.size ?? []);
  const waiting = await unclaimedLike(core.db, listed, sizes);
  await hashCandidates(core, listed, waiting);
  const pairs = [...(await matchPictures(waiting, listed, ANYWHERE, core.breathe))];
  return new Map(pairs.map(([claim, picture]) => [picture, claim]));
}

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
    arrivals.map(({ key, asset }) => ({
      key,
      id: taken.has(asset.id) ? `${asset.id}#${key}-${now}` : asset.id,
      ...placeOf(asset),
      created_at: asset.createdAt,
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

/**
 * Gives new pictures their rows, newest first. What waits for one is attached in the same
 * transaction, so that a removed picture is neither shown nor read in between.
 */
export async function admit(core: Core, listed: Listed[], onQueued: () => void): Promise<void> {
  if (listed.length === 0) return;
  const now = core.ports.clock.now();
  const claims = await claimsOf(core, listed);
  listed.sort((a, b) => a.createdAt - b.createdAt || (a.assetId < b.assetId ? -1 : 1));
  const keys = await freeKeys(
    core.db,
    listed.map(({ createdAt }) => firstKeyAt(createdAt)),
  );
  for (const places of chunk([...listed.keys()].reverse(), ROWS_A_STEP)) {
    const arrivals = places.reverse().map((at): Arrival => {
      const picture = listed[at] as Listed;
      return { ...picture, key: keys[at] as number, claim: claims.get(picture) };
    });
    await core.write(claims.size > 0 ? CHOICE_TOPICS : ['indexed'], async (tx) => {
      await insert(tx, arrivals, now);
      await handOver(tx, arrivals);
    });
    onQueued();
    await core.breathe();
  }
}
