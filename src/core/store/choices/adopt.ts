import { sql } from 'kysely';
import type { Choices, Fingerprint, Instant } from '@/core/api/model';
import { mergeChoices } from '@/core/rules/identity/merge-choices';
import { isDatedLate } from '@/core/rules/identity/succession';
import { firstKeyAt, freeKeys } from '../keys';
import type { Db } from '../schema';
import { updateSearchIndex } from '../search-index/search-index';
import { loadChoices, saveChoices } from './choices';
import type { Belongings } from './unclaimed';

/** Belongings, and the screenshot that has turned out to be their picture. */
export interface Adoption extends Belongings {
  by: Fingerprint & { key: number };
}

/** Gives screenshots earlier capture times, and with them other keys. */
export async function dateBack(
  tx: Db,
  shots: { key: number; createdAt: Instant }[],
): Promise<void> {
  if (shots.length === 0) return;
  shots.sort((a, b) => a.createdAt - b.createdAt);
  const keys = await freeKeys(
    tx,
    shots.map(({ createdAt }) => firstKeyAt(createdAt)),
  );
  const moves = shots.map(({ key, createdAt }, at) => [key, keys[at], createdAt]);
  // "Tomorrow" in the text now means another day. The oldest rules' version has it analysed again.
  await sql`
    update screenshots set key = move.value ->> 1, created_at = move.value ->> 2,
      rules_version = min(rules_version, 1)
    from json_each(${JSON.stringify(moves)}) as move where screenshots.key = move.value ->> 0
  `.execute(tx);
  await updateSearchIndex(tx, [...shots.map(({ key }) => key), ...keys]);
}

/** Merges belongings into their screenshots. A screenshot's key may be another afterwards. */
export async function adopt(tx: Db, adoptions: readonly Adoption[]): Promise<void> {
  if (adoptions.length === 0) return;
  const present = await loadChoices(
    tx,
    adoptions.map(({ by }) => by.key),
  );
  const changed = new Map<number, Choices>();
  for (const { by, choices } of adoptions) {
    const own = present.get(by.key) as Choices;
    const merged = mergeChoices(own, choices);
    if (JSON.stringify(merged) !== JSON.stringify(own)) changed.set(by.key, merged);
  }
  await saveChoices(tx, changed);
  await dateBack(
    tx,
    adoptions
      .filter(({ by, fingerprint }) => isDatedLate(by, fingerprint))
      .map(({ by, fingerprint }) => ({ key: by.key, createdAt: fingerprint.createdAt })),
  );
}
