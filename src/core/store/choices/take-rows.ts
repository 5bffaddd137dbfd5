import { sql } from 'kysely';
import type { Choices } from '@/core/api/model';
import { listOf, type Where } from '../bulk';
import type { Db } from '../schema';
import { knownPictures, type KnownPicture } from '../screenshots/fingerprints';
import { updateSearchIndex } from '../search-index/search-index';
import { loadChoices } from './choices';
import type { Belongings } from './unclaimed';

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
