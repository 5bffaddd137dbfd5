import { sql } from 'kysely';
import type { Choices, Instant } from '@/core/api/model';
import { ANYWHERE } from '@/core/rules/identity/criteria';
import { matchPictures } from '@/core/rules/identity/match';
import { insertRows, listOf } from '../bulk';
import { adopt } from '../choices/adopt';
import { takeUnclaimed, unclaimedLike } from '../choices/unclaimed';
import { firstKeyAt, freeKeys } from '../keys';
import type { Db } from '../schema';
import { knownPicturesById, type KnownPicture } from '../screenshots/fingerprints';
import { keysWhere } from '../screenshots/shots';
import { markAbsent, markPresent, VANISHED } from '../states';

/** A screenshot of the other library, with its key there and its place as it is called here. */
export type OtherPicture = KnownPicture & { folder: string };

/** This library may have purged the picture. Its row would keep the shelf's entry from being claimed. */
async function claimFromShelf(tx: Db, rows: readonly KnownPicture[]): Promise<void> {
  const claims = [...(await matchPictures(await unclaimedLike(tx, rows), rows, ANYWHERE))];
  const taken = await takeUnclaimed(
    tx,
    claims.map(([{ unclaimedId }]) => unclaimedId),
  );
  await adopt(
    tx,
    claims.map(([fingerprint, by]) => ({
      by,
      fingerprint,
      choices: taken.get(fingerprint.unclaimedId) as Choices,
    })),
  );
}

/**
 * Gives rows to screenshots whose pictures are not here, and answers with their ids. They count as
 * vanished until `releaseAwayRows`, so that no sync purges one in the middle of the merge.
 */
export async function insertAwayRows(
  tx: Db,
  pictures: readonly OtherPicture[],
  now: Instant,
): Promise<Map<OtherPicture, string>> {
  if (pictures.length === 0) return new Map();
  const oldestFirst = [...pictures].sort((a, b) => a.createdAt - b.createdAt);
  const keys = await freeKeys(
    tx,
    oldestFirst.map(({ createdAt }) => firstKeyAt(createdAt)),
  );
  const namesakes = await knownPicturesById(
    tx,
    pictures.map(({ assetId }) => assetId),
  );
  const taken = new Set(namesakes.map(({ id }) => id));
  const rows = oldestFirst.map((picture, at) => {
    const [{ assetId }, key] = [picture, keys[at] as number];
    const id = taken.has(assetId) ? `${assetId}#${key}-${now}` : assetId;
    taken.add(id);
    return { ...picture, key, id, picture };
  });

  await insertRows(
    tx,
    'screenshots',
    rows.map(({ key, id, stamp, name, folder, width, height, ...rest }) => ({
      ...{ key, id, stamp, name, folder, width, height },
      asset_id: rest.assetId,
      created_at: rest.createdAt,
      modified_at: rest.modifiedAt,
    })),
  );
  await insertRows(
    tx,
    'fingerprints',
    rows.map(({ key, hash, origin }) => ({ key, seen_at: now, hash, origin })),
  );
  await markAbsent(tx, keys, 'vanished', now);
  await claimFromShelf(tx, rows);
  return new Map(rows.map(({ picture, id }) => [picture, id]));
}

/** Leaves these rows to the next sync, which judges them as it does any other. */
export async function releaseAwayRows(
  tx: Db,
  ids: readonly string[],
  { as, now }: { as: 'unlisted' | 'present'; now: Instant },
): Promise<void> {
  const keys = await keysWhere(tx, sql`s.id in ${listOf(ids)} and +${VANISHED}`);
  await (as === 'present' ? markPresent(tx, keys) : markAbsent(tx, keys, as, now));
}
