import { sql, type RawBuilder } from 'kysely';
import type { Choices, Fingerprint, Instant } from '@/core/api/model';
import { shortHash, sizeIn } from '@/core/rules/identity/fingerprint';
import type { Sought } from '@/core/rules/identity/match';
import { mergeChoices } from '@/core/rules/identity/merge-choices';
import { insertRows, listOf, rowsOf } from '../bulk';
import type { Db, UnclaimedRow } from '../schema';
import { FINGERPRINT_COLUMNS } from '../screenshots/fingerprints';
import { INDEXED, VISIBLE } from '../states';

// The shelf: what the user made of pictures that were purged, or that a restore could not match.

/** What the user made of a picture, with the means to know that picture again. */
export interface Belongings {
  fingerprint: Fingerprint;
  choices: Choices;
}

export interface UnclaimedPicture extends Sought {
  unclaimedId: string;
}

/** No path starts with two slashes, so in a backup it cannot be taken for a screenshot's id. */
function idOf({ assetId, createdAt, digest, hash, origin }: Fingerprint): string {
  return `//${shortHash(JSON.stringify([assetId || origin, createdAt, digest ?? hash ?? origin]))}`;
}

/** What `putUnclaimed` keeps under this very fingerprint. */
export async function unclaimedChoices(db: Db, picture: Fingerprint): Promise<Choices | undefined> {
  const row = await db
    .selectFrom('unclaimed')
    .select('choices')
    .where('id', '=', idOf(picture))
    .executeTakeFirst();
  return row && JSON.parse(row.choices);
}

/** Takes entries out, and answers with their choices. */
export async function takeUnclaimed(tx: Db, ids: readonly string[]): Promise<Map<string, Choices>> {
  const rows = await tx
    .deleteFrom('unclaimed')
    .where('id', 'in', listOf(ids))
    .returning(['id', 'choices'])
    .execute();
  return new Map(rows.map(({ id, choices }) => [id, JSON.parse(choices)]));
}

/** Keeps belongings until their picture turns up, merged with any that wait for it already. */
export async function putUnclaimed(
  tx: Db,
  all: readonly (Belongings & { expiresAt: Instant | null })[],
): Promise<void> {
  if (all.length === 0) return;
  const waiting = await takeUnclaimed(
    tx,
    all.map(({ fingerprint }) => idOf(fingerprint)),
  );
  const rows = new Map<string, UnclaimedRow>();
  for (const { fingerprint, choices, expiresAt } of all) {
    const id = idOf(fingerprint);
    const earlier = waiting.get(id);
    waiting.set(id, earlier ? mergeChoices(earlier, choices) : choices);
    const { name, width, height, hash, origin, digest, sketch } = fingerprint;
    rows.set(id, {
      id,
      asset_id: fingerprint.assetId,
      created_at: fingerprint.createdAt,
      modified_at: fingerprint.modifiedAt,
      ...{ name, width, height, hash, origin, digest, sketch },
      expires_at: expiresAt,
      choices: JSON.stringify(waiting.get(id)),
    });
  }
  await insertRows(tx, 'unclaimed', [...rows.values()]);
}

/** The entries that could be of one of these pictures. `sizes` stand in for hashes not yet taken. */
export function unclaimedLike(
  db: Db,
  pictures: readonly Fingerprint[],
  sizes: readonly number[] = [],
): Promise<UnclaimedPicture[]> {
  const hashedSizes = pictures.flatMap(({ hash }) => (hash ? sizeIn(hash) : []));
  const any = (field: keyof Fingerprint): ReturnType<typeof listOf> =>
    listOf(pictures.flatMap((picture) => picture[field] ?? []));
  return rowsOf<UnclaimedPicture>(
    db,
    sql`
      select id as unclaimedId, choices ->> 'removed' as removed, ${FINGERPRINT_COLUMNS} from unclaimed
      where cast(hash as integer) in ${listOf(sizes)}
        or (cast(hash as integer) in ${listOf(hashedSizes)} and hash in ${any('hash')})
        or origin in ${any('origin')}
        or digest in ${any('digest')} or name in ${any('name')} or asset_id in ${any('assetId')}`,
  );
}

export async function hasUnclaimed(db: Db): Promise<boolean> {
  return (await rowsOf(db, sql`select 1 from unclaimed limit 1`)).length > 0;
}

/** Its time is up, and no picture of its name is still without a text. */
const expired = (now: Instant): RawBuilder<boolean> => sql`expires_at <= ${now} and name not in (
  select name from screenshots as s where ${VISIBLE} and not ${INDEXED})`;

export async function hasExpiredUnclaimed(db: Db, now: Instant): Promise<boolean> {
  return (await rowsOf(db, sql`select 1 from unclaimed where ${expired(now)} limit 1`)).length > 0;
}

export async function deleteExpiredUnclaimed(tx: Db, now: Instant): Promise<void> {
  await tx.deleteFrom('unclaimed').where(expired(now)).execute();
}
