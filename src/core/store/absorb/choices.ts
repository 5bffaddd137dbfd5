import { sql } from 'kysely';
import type { Choices, Fingerprint, Instant } from '@/core/api/model';
import {
  despiteRemoval,
  isAllKept,
  isRemovedAfterWork,
} from '@/core/rules/identity/absorbed-choices';
import { NO_CHOICES } from '@/core/rules/identity/merge-choices';
import { listOf, rowsOf } from '../bulk';
import { adopt, type Adoption } from '../choices/adopt';
import { CHOICES, loadChoices } from '../choices/choices';
import { putUnclaimed, unclaimedChoices, type Belongings } from '../choices/unclaimed';
import type { Db, Flag } from '../schema';
import type { KnownPicture } from '../screenshots/fingerprints';
import { NotKept } from './not-kept';

/** What the user made of one picture in the other library. */
export interface Delivery extends Belongings {
  /** Its screenshot here. Without one it goes on the shelf. */
  own: KnownPicture | undefined;
  /** How long it would stay on the shelf. */
  expiresAt: Instant | null;
  hasText: boolean;
}

/** What must be found of a delivery once the merge is done, and where. */
export interface Expectation {
  /** Null for the shelf. */
  screenshotId: string | null;
  fingerprint: Fingerprint;
  given: Choices;
  before: Choices;
  hasText: boolean;
}

async function shelve(tx: Db, deliveries: readonly Delivery[]): Promise<Expectation[]> {
  const expectations: Expectation[] = [];
  // One at a time, since two may be of the same picture.
  for (const delivery of deliveries) {
    const { fingerprint } = delivery;
    const before = (await unclaimedChoices(tx, fingerprint)) ?? NO_CHOICES;
    const given = despiteRemoval(before, delivery.choices);
    await putUnclaimed(tx, [{ ...delivery, choices: given }]);
    expectations.push({ screenshotId: null, fingerprint, given, before, hasText: false });
  }
  return expectations;
}

/** Merges each delivery into its screenshot as a restore does, or puts it on the shelf. */
export async function absorbChoices(
  tx: Db,
  deliveries: readonly Delivery[],
): Promise<Expectation[]> {
  const ownChoices = await loadChoices(
    tx,
    deliveries.flatMap(({ own }) => own?.key ?? []),
  );
  const adoptions: Adoption[] = [];
  const expectations: Expectation[] = [];
  const homeless: Delivery[] = [];
  for (const delivery of deliveries) {
    const { own, fingerprint, hasText } = delivery;
    const before = own && ownChoices.get(own.key);
    if (own && before && !isRemovedAfterWork(before, delivery.choices)) {
      const given = despiteRemoval(before, delivery.choices);
      adoptions.push({ by: own, fingerprint, choices: given });
      expectations.push({ screenshotId: own.id, fingerprint, given, before, hasText });
    } else homeless.push(delivery);
  }
  await adopt(tx, adoptions);
  return [...expectations, ...(await shelve(tx, homeless))];
}

/** Reads everything back, and compares it with what was given. */
export async function requireMet(db: Db, expectations: readonly Expectation[]): Promise<void> {
  const rows = await rowsOf<{ id: string; choices: string; hasText: Flag }>(
    db,
    sql`
      select s.id, ${CHOICES} as choices, exists (select 1 from pages where key = s.key) as hasText
      from screenshots as s
      where s.id in ${listOf(expectations.flatMap(({ screenshotId }) => screenshotId ?? []))}`,
  );
  for (const { screenshotId, fingerprint, given, before, hasText } of expectations) {
    const row = rows.find(({ id }) => id === screenshotId);
    const held: Choices | undefined =
      screenshotId === null
        ? await unclaimedChoices(db, fingerprint)
        : row && JSON.parse(row.choices);
    if (!held || !isAllKept(given, before, held)) throw new NotKept();
    if (hasText && !row?.hasText && !held.removed) throw new NotKept();
  }
}
