import { sql } from 'kysely';
import type { Holdings } from '@/core/api';
import type { Choices, Fingerprint, Instant } from '@/core/api/model';
import { mergeChoices, NO_CHOICES } from '@/core/rules/identity/merge-choices';
import { listOf, rowsOf } from '../bulk';
import type { Db } from '../schema';
import {
  FINGERPRINT_COLUMNS,
  knownPictures,
  knownPicturesById,
  type KnownPicture,
} from '../screenshots/fingerprints';
import { copyTexts, type PutTextsBack } from '../screenshots/pages';
import { countShots, keysWhere } from '../screenshots/shots';
import { EDITED, INDEXED, markBroughtBack, markTextGiven, REMOVED, VISIBLE } from '../states';
import { dateChoice, loadChoices, saveChoices } from './choices';

/** All that one step of a removal erased. */
export interface Erased {
  at: Instant;
  pictures: KnownPicture[];
  choices: Map<number, Choices>;
  /** The keys of those whose text was that of their picture. */
  read: number[];
  putTextsBack: PutTextsBack;
}

/** "Remove from index". The answer is all that an undo needs. */
export async function removeRows(tx: Db, ids: readonly string[], at: Instant): Promise<Erased> {
  const pictures = await knownPictures(tx, sql`s.id in ${listOf(ids)} and not ${REMOVED}`);
  const keys = pictures.map(({ key }) => key);
  const read = await keysWhere(tx, sql`s.key in ${listOf(keys)} and +${INDEXED} and not ${EDITED}`);
  const [choices, putTextsBack] = [await loadChoices(tx, keys), await copyTexts(tx, read)];
  const removals = [...choices].map(([key, { dates }]): [number, Choices] => [
    key,
    { ...NO_CHOICES, removed: true, dates: { removed: dates.removed ?? 0 } },
  ]);
  await saveChoices(tx, new Map(removals));
  await dateChoice(tx, keys, 'removed', at);
  return { at, pictures, choices, read, putTextsBack };
}

/** Where other screenshots took the freed slots, these wait for new ones. */
async function slotsForReturn(tx: Db, { at, pictures }: Erased, slots: number): Promise<number> {
  const taken = slots < pictures.length && (await countShots(tx, sql`s.indexed_at >= ${at}`)) > 0;
  return taken ? slots : Infinity;
}

/** Undoes `removeRows`. A picture that has changed since, or finds no slot, is read again. */
export async function undoRemoval(
  tx: Db,
  erased: Erased,
  { now, freeSlots }: { now: Instant; freeSlots: number },
): Promise<void> {
  const before = new Map(erased.pictures.map((picture) => [picture.id, picture]));
  const pictures = await knownPicturesById(tx, [...before.keys()]);
  const since = await loadChoices(
    tx,
    pictures.map(({ key }) => key),
  );
  const choices = new Map<number, Choices>();
  const unchanged: number[] = [];
  for (const { id, key, seenAt, stamp, hash } of pictures) {
    const was = before.get(id);
    // The id of a purged screenshot may have gone to a new one.
    if (was?.seenAt !== seenAt) continue;
    const own = { ...(since.get(key) as Choices), removed: false };
    choices.set(key, mergeChoices(own, erased.choices.get(was.key) as Choices));
    const isSamePicture = was.stamp === stamp || (hash !== null && was.hash === hash);
    if (isSamePicture && was.key === key && erased.read.includes(key)) unchanged.push(key);
  }
  const keys = [...choices.keys()];
  await markBroughtBack(tx, keys);
  const withText = unchanged.slice(0, await slotsForReturn(tx, erased, freeSlots));
  await erased.putTextsBack(tx, await markTextGiven(tx, withText));
  await saveChoices(tx, choices);
  await dateChoice(tx, keys, 'removed', now);
}

/** Queues removed screenshots to be read again. */
export async function bringRowsBack(tx: Db, ids: readonly string[], now: Instant): Promise<void> {
  const keys = await keysWhere(tx, sql`s.id in ${listOf(ids)} and +${REMOVED}`);
  await markBroughtBack(tx, keys);
  await dateChoice(tx, keys, 'removed', now);
}

/** What removing these would erase. */
export async function countHoldings(db: Db, ids: readonly string[]): Promise<Holdings> {
  const [holdings] = await rowsOf<Holdings>(
    db,
    sql`
      select total(s.note != '') as notes,
        total((select count(*) from reminders where reminders.key = s.key)) as reminders,
        total(coalesce(s.manual_category, s.manual_total) is not null
          or s.key in (select key from collection_items)) as organized
      from screenshots as s where ${VISIBLE} and s.id in ${listOf(ids)}`,
  );
  return holdings as Holdings;
}

/** Every picture that the user removed, here or unclaimed, and when. */
export function removedPictures(db: Db): Promise<(Fingerprint & { at: Instant | null })[]> {
  return rowsOf(
    db,
    sql`
      select ${FINGERPRINT_COLUMNS},
        (select at from choice_dates where key = s.key and subject = 'removed') as at
      from screenshots as s cross join fingerprints using (key) where ${REMOVED}
      union all
      select ${FINGERPRINT_COLUMNS}, choices ->> '$.dates.removed'
      from unclaimed where choices ->> 'removed'`,
  );
}
