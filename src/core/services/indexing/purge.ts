import type { Instant } from '@/core/api/model';
import type { Clock, PhotoLibrary } from '@/core/api/ports';
import { GRACE } from '@/core/rules/identity/succession';
import { groupBy } from '@/core/rules/lists';
import { deleteExpiredUnclaimed, hasExpiredUnclaimed } from '@/core/store/choices/unclaimed';
import {
  countPending,
  countPresent,
  countStillAbsent,
  keysToPurge,
  presentBeside,
  purgeRows,
  type Forgotten,
  type PurgeTarget,
} from '@/core/store/listing/purge';
import { markAbsent, undecidedAbsentees, type Absence, type Absentee } from '@/core/store/states';
import type { Store } from '@/core/store/store';
import type { Steps } from '../shared/steps';
import type { Listing } from './differences';

export interface PurgeDeps {
  store: Store;
  steps: Steps;
  clock: Clock;
}

interface VerdictDeps extends PurgeDeps {
  photos: Pick<PhotoLibrary, 'isGone' | 'whyUnlisted'>;
}

const [HOUR, DAY] = [3_600_000, 86_400_000];
/** How long what the user made waits for a purged picture. */
const SHELF_LIFE = 30 * DAY;
/** This many, and this share of the library, do not go by one ordinary deletion. */
const MANY = { count: 5, share: 0.25 };

async function purge({ store, steps, clock }: PurgeDeps, target: PurgeTarget): Promise<void> {
  // A skipped picture was not deleted by the user, so no clock runs for it.
  const expiresAt = target.kind === 'skipped' ? null : clock.now() + SHELF_LIFE;
  const keys = await keysToPurge(store.db, target);
  await steps.erase(keys, (tx, some) => purgeRows(tx, target, some, expiresAt));
}

/** At the user's own command: deletes screenshots with all that is stored of them. */
export function forget(deps: PurgeDeps, target: Forgotten): Promise<void> {
  return deps.steps.alone(() => purge(deps, target));
}

/** What is out of reach only stays hidden, and what is skipped for good is purged. Answers with the rest. */
async function unexplainedAbsentees(deps: VerdictDeps): Promise<Absentee[]> {
  const absent = await undecidedAbsentees(deps.store.db);
  const byCause = groupBy(absent, ({ assetId }) => deps.photos.whyUnlisted?.(assetId) ?? 'unknown');
  const skipped = byCause.get('skipped')?.map(({ key }) => key);
  if (skipped) await purge(deps, { kind: 'skipped', keys: skipped });
  return byCause.get('unknown') ?? [];
}

/** The folders and ids that hold a picture. For what a partial listing leaves out, the rows answer. */
async function placesInUse(
  { db }: Store,
  { assets, places }: Listing,
  absent: readonly Absentee[],
): Promise<Record<'folders' | 'ids', Set<string>>> {
  const held = places ? [...assets, ...(await presentBeside(db, absent))] : assets;
  return {
    folders: new Set(held.map(({ folder }) => folder)),
    ids: new Set(held.map(({ id }) => id)),
  };
}

/**
 * Decides on the screenshots that a listing under full access did not hold. One is gone when the
 * platform says that it does not exist. A whole folder or a large share is more likely an unplugged
 * card, and waits for the user. Answers with those that are gone.
 */
export async function judgeAbsent(deps: VerdictDeps, listing: Listing): Promise<Absentee[]> {
  const { store, photos, clock } = deps;
  const absent = await unexplainedAbsentees(deps);
  if (absent.length === 0) return [];
  const present = await countPresent(store.db);
  const many = absent.length >= Math.max(MANY.count, MANY.share * (present + absent.length));
  const { folders, ids } = await placesInUse(store, listing, absent);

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
    await store.write(['status'], (tx) => markAbsent(tx, keys, verdict, clock.now()));
  }
  return absent.filter(({ verdict }) => verdict === 'gone');
}

/** Purges what an earlier sync found gone too. Answers with when to look again for the rest. */
export async function purgeGone(
  deps: PurgeDeps,
  gone: readonly Absentee[],
): Promise<number | null> {
  if (gone.length === 0) return null;
  const now = deps.clock.now();
  const confirmed = gone.filter(({ since }) => now - since >= GRACE).map(({ key }) => key);
  await purge(deps, { kind: 'gone', keys: confirmed, overdueAt: now - DAY });
  if (confirmed.length < gone.length) return GRACE;
  return (await countStillAbsent(deps.store.db, confirmed)) > 0 ? HOUR : null;
}

/** Erases what has waited its time, once no unread picture is left that could still claim it. */
export async function expireUnclaimed(store: Store, now: Instant): Promise<void> {
  if (!(await hasExpiredUnclaimed(store.db, now)) || (await countPending(store.db)) > 0) return;
  await store.erase([], (tx) => deleteExpiredUnclaimed(tx, now));
}
