import { sql } from 'kysely';
import type { OnProgress, Undo } from '@/core/api';
import type { Choices, Instant } from '@/core/api/model';
import { mergeChoices, NO_CHOICES } from '@/core/rules/identity/merge-choices';
import { listOf } from '@/core/store/bulk';
import { dateChoice, loadChoices, saveChoices } from '@/core/store/choices';
import { knownPictures, type KnownPicture } from '@/core/store/fingerprints';
import { copyTexts, type PutTextsBack } from '@/core/store/pages';
import type { Db } from '@/core/store/schema';
import { countShots, keysWhere } from '@/core/store/shots';
import { EDITED, INDEXED, markBroughtBack, markTextGiven, REMOVED } from '@/core/store/states';
import { freeSlots } from '../indexing/queue';
import type { Core } from '../shared/core';
import { eraseInSteps, workInSteps } from '../shared/steps';

/** All that one step of a removal erased. */
interface Erased {
  at: Instant;
  pictures: KnownPicture[];
  choices: Map<number, Choices>;
  /** The keys of those whose text was that of their picture. */
  read: number[];
  putTextsBack: PutTextsBack;
}

async function erase(tx: Db, ids: readonly string[], at: Instant): Promise<Erased> {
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
async function slotsForReturn(core: Core, tx: Db, { at, pictures }: Erased): Promise<number> {
  const slots = await freeSlots(core, tx);
  const taken = slots < pictures.length && (await countShots(tx, sql`s.indexed_at >= ${at}`)) > 0;
  return taken ? slots : Infinity;
}

async function putBack(core: Core, tx: Db, erased: Erased): Promise<void> {
  const before = new Map(erased.pictures.map((picture) => [picture.id, picture]));
  const pictures = await knownPictures(tx, sql`s.id in ${listOf([...before.keys()])}`);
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
  const withText = unchanged.slice(0, await slotsForReturn(core, tx, erased));
  await erased.putTextsBack(tx, await markTextGiven(tx, withText));
  await saveChoices(tx, choices);
  await dateChoice(tx, keys, 'removed', core.ports.clock.now());
}

export async function remove(
  core: Core,
  ids: readonly string[],
  onProgress?: OnProgress,
): Promise<Undo> {
  const erased: Erased[] = [];
  const undo: Undo = (onUndoProgress) =>
    core.alone(() =>
      workInSteps(core, { erasures: 0 }, async (step) => {
        const total = erased.length;
        // A step leaves the list once it is back, so a failed undo can go on, and none runs twice.
        for (const next of [...erased]) {
          onUndoProgress?.(total - erased.length, total);
          await step((tx) => putBack(core, tx, next));
          erased.shift();
        }
      }),
    );
  const began = core.ports.clock.now();
  const eraseSome = async (tx: Db, some: string[]): Promise<void> =>
    void erased.push(await erase(tx, some, began));
  await core.alone(() => eraseInSteps(core, ids, eraseSome, onProgress));
  // A backup that was last shared or picked may still lie in a cache.
  await core.ports.system.clearCaches();
  return undo;
}

export function bringBack(core: Core, ids: readonly string[]): Promise<void> {
  return core.write(['screenshots'], async (tx) => {
    const keys = await keysWhere(tx, sql`s.id in ${listOf(ids)} and +${REMOVED}`);
    await markBroughtBack(tx, keys);
    await dateChoice(tx, keys, 'removed', core.ports.clock.now());
  });
}
