import { sql } from 'kysely';
import type { Asset, Choices } from '@/core/api/model';
import { groupBy } from '@/core/rules/lists';
import { listOf, type Where } from '@/core/store/bulk';
import { HAS_CHOICES, loadChoices } from '@/core/store/choices';
import { knownPictures, type KnownPicture } from '@/core/store/fingerprints';
import type { Db } from '@/core/store/schema';
import { forgetSearchesOf } from '@/core/store/search-index/recent';
import { updateSearchIndex } from '@/core/store/search-index/search-index';
import { countShots, keysWhere } from '@/core/store/shots';
import {
  ABSENT_SINCE,
  INDEXED,
  markAbsent,
  PENDING,
  PRESENT,
  undecidedAbsentees,
  VISIBLE,
  type Absence,
  type Absentee,
} from '@/core/store/states';
import { putUnclaimed, type Belongings } from '@/core/store/unclaimed';
import type { Core } from '../shared/core';
import { eraseInSteps } from '../shared/steps';

const [MINUTE, HOUR, DAY] = [60_000, 3_600_000, 86_400_000];
/** The least time between the two syncs that must agree. */
export const GRACE = MINUTE;
/** How long what the user made waits for a purged picture. */
const SHELF_LIFE = 30 * DAY;
/** This many, and this share of the library, do not go by one ordinary deletion. */
const MANY = { count: 5, share: 0.25 };

/** Deletes screenshots, and answers with the belongings of those that fit `worthKeeping`. */
export async function takeRows(
  tx: Db,
  keys: readonly number[],
  worthKeeping: Where = sql`true`,
): Promise<(Belongings & { fingerprint: KnownPicture })[]> {
  if (keys.length === 0) return [];
  const pictures = await knownPictures(tx, sql`s.key in ${listOf(keys)} and ${worthKeeping}`);
  const choices = await loadChoices(tx, keys);
  await tx.deleteFrom('screenshots').where('key', 'in', listOf(keys)).execute();
  await updateSearchIndex(tx, keys);
  return pictures.map((fingerprint) => ({
    fingerprint,
    choices: choices.get(fingerprint.key) as Choices,
  }));
}

/** Deletes screenshots and their text. The belongings of those that fit `toShelve` wait for their return. */
async function purge(core: Core, where: Where, toShelve: Where): Promise<void> {
  const expiresAt = core.ports.clock.now() + SHELF_LIFE;
  await eraseInSteps(core, await keysWhere(core.db, where), async (tx, some) => {
    // A key may have gone to another screenshot meanwhile.
    const keys = await keysWhere(tx, sql`s.key in ${listOf(some)} and +(${where})`);
    await forgetSearchesOf(tx, keys);
    const belongings = await takeRows(tx, keys, toShelve);
    await putUnclaimed(
      tx,
      belongings.map((one) => ({ ...one, expiresAt })),
    );
  });
}

/** At the user's own command: deletes screenshots with all that is stored of them. */
export function forget(core: Core, where: Where): Promise<void> {
  return purge(core, where, sql`false`);
}

/** A picture that came as this one left is still unread. It may be an edit, which only the text can show. */
const AWAITS_A_READING = sql`(${HAS_CHOICES} and ${ABSENT_SINCE} <= (
  select max(seen_at) from screenshots as s cross join fingerprints using (key)
  where ${PENDING} and ${PRESENT}))`;

/**
 * Decides on the screenshots that a listing under full access did not hold. One is gone when the
 * platform says that it does not exist. A whole folder or a large share is more likely an unplugged
 * card, and waits for the user. Answers with those that are gone.
 */
export async function judgeAbsent(core: Core, listing: readonly Asset[]): Promise<Absentee[]> {
  const absent = await undecidedAbsentees(core.db);
  if (absent.length === 0) return [];
  const { photos, clock } = core.ports;
  const present = await countShots(core.db, PRESENT);
  const many = absent.length >= Math.max(MANY.count, MANY.share * (present + absent.length));
  const folders = new Set(listing.map(({ folder }) => folder));
  const ids = new Set(listing.map(({ id }) => id));

  async function verdictOn({ assetId, folder }: Absentee): Promise<Absence> {
    if (many || !folders.has(folder)) return 'vanished';
    // An id that is listed all the same names another picture now.
    return ids.has(assetId) || (await photos.isGone(assetId)) ? 'gone' : 'unlisted';
  }

  const changed: Absentee[] = [];
  for (const absentee of absent) {
    const verdict = await verdictOn(absentee);
    if (verdict !== absentee.verdict)
      changed.push(Object.assign(absentee, { verdict, since: clock.now() }));
  }
  for (const [verdict, group] of groupBy(changed, (absentee) => absentee.verdict)) {
    const keys = group.map(({ key }) => key);
    await core.write(['status'], (tx) => markAbsent(tx, keys, verdict, clock.now()));
  }
  return absent.filter(({ verdict }) => verdict === 'gone');
}

/** Purges what an earlier sync found gone too. Answers with when to look again for the rest. */
export async function purgeGone(core: Core, gone: readonly Absentee[]): Promise<number | null> {
  if (gone.length === 0) return null;
  const now = core.ports.clock.now();
  const confirmed = gone.filter(({ since }) => now - since >= GRACE).map(({ key }) => key);
  const isConfirmed = sql`s.key in ${listOf(confirmed)} and not ${PRESENT}`;
  await purge(
    core,
    sql`${isConfirmed} and (${ABSENT_SINCE} <= ${now - DAY} or ${AWAITS_A_READING} is not true)`,
    HAS_CHOICES,
  );
  if (confirmed.length < gone.length) return GRACE;
  return (await countShots(core.db, isConfirmed)) > 0 ? HOUR : null;
}

/** Erases what has waited its time, once no unread picture is left that could still claim it. */
export async function expireUnclaimed(core: Core): Promise<void> {
  const expired = sql<boolean>`expires_at <= ${core.ports.clock.now()} and name not in (
    select name from screenshots as s where ${VISIBLE} and not ${INDEXED})`;
  const any = await core.db.selectFrom('unclaimed').select('id').where(expired).executeTakeFirst();
  if (!any || (await countShots(core.db, sql`${PENDING} and ${PRESENT}`)) > 0) return;
  await core.erase([], (tx) => tx.deleteFrom('unclaimed').where(expired).execute());
}
