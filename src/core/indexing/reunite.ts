import { sql } from 'kysely';
import type { Core } from '../core';
import { isEditOf } from '../identity/fingerprint';
import { matchPictures } from '../identity/match';
import { NO_CHOICES } from '../identity/merge-choices';
import { ANYWHERE, IDENTICAL } from '../identity/rules';
import type { Choices, Instant } from '../model';
import { eraseInSteps } from '../steps';
import { listOf, rowsOf, type Where } from '../store/bulk';
import { HAS_CHOICES, loadChoices } from '../store/choices';
import { knownPictures, manyKnownPictures, type KnownPicture } from '../store/fingerprints';
import type { Db } from '../store/schema';
import { CARED_FOR, keysWhere } from '../store/shots';
import { ABSENT_SINCE, LOST, PRESENT, VISIBLE } from '../store/states';
import { takeUnclaimed, unclaimedLike } from '../store/unclaimed';
import { adopt } from './adopt';
import { deleteRows, GRACE } from './purge';

/** Bounds the work for one reading, when thousands of pictures left at once. */
const MOST_ORIGINALS_TRIED = 100;

const ANY_LOST = sql`exists (select 1 from screenshots as s where ${LOST})`;

/** Putting one of two copies away says nothing against the other. */
function forCopySeenAt(seenAt: Instant, choices: Choices): Choices {
  const passed = { ...choices, dates: { ...choices.dates } };
  for (const field of ['reviewState', 'removed', 'cleanup'] as const) {
    if (choices[field] === 'kept' || (choices.dates[field] ?? 0) < seenAt) continue;
    Object.assign(passed, { [field]: NO_CHOICES[field] });
    delete passed.dates[field];
  }
  return passed;
}

/** Deletes the first screenshot of each pair, and gives the second all that the user made of it. */
async function succeed(tx: Db, pairs: readonly [KnownPicture, KnownPicture][]): Promise<void> {
  const keys = pairs.map(([lost]) => lost.key);
  const choices = await loadChoices(tx, keys);
  await deleteRows(tx, keys);
  await adopt(
    tx,
    pairs.map(([lost, by]) => ({
      by,
      fingerprint: lost,
      choices: forCopySeenAt(by.seenAt, choices.get(lost.key) as Choices),
    })),
  );
}

/**
 * A move by copying and deleting leaves a copy that has a row already. It takes over from the lost
 * original, unless the user has worked on it as a screenshot of its own.
 */
export async function passToCopies(core: Core): Promise<void> {
  const { db } = core;
  if ((await rowsOf(db, sql`select 1 where ${ANY_LOST}`)).length === 0) return;
  const content = sql.raw(core.ports.photos.hashesOf ? 'hash' : 'digest');
  const free = sql`${VISIBLE} and not ${CARED_FOR} and s.manual_category is null`;
  const twins = async (side: Where, otherSide: Where): Promise<KnownPicture[]> => {
    const hasTwin = sql`(select ${content} from fingerprints where key = s.key) in (
      select ${content} from screenshots as s cross join fingerprints using (key) where ${otherSide})`;
    return manyKnownPictures(core, await keysWhere(db, sql`${hasTwin} and ${side}`));
  };
  const lost = await twins(LOST, PRESENT);
  if (lost.length === 0) return;
  const pairs = [...(await matchPictures(lost, await twins(free, LOST), IDENTICAL, core.breathe))];
  await eraseInSteps(core, pairs, async (tx, some) => {
    // A reading may have taken over or moved either row meanwhile.
    const keys = listOf(some.flat().map(({ key }) => key));
    const stillLost = await keysWhere(tx, sql`s.key in ${keys} and +${LOST}`);
    const stillFree = await keysWhere(tx, sql`s.key in ${keys} and ${free}`);
    await succeed(
      tx,
      some.filter(([one, copy]) => stillLost.includes(one.key) && stillFree.includes(copy.key)),
    );
  });
}

/** The one picture that left as this one came, and of whose text this one's is an edit. */
async function originalOf(
  tx: Db,
  { seenAt }: KnownPicture,
  text: string,
): Promise<KnownPicture | undefined> {
  const left = await rowsOf<{ key: number; text: string }>(
    tx,
    sql`
      select key, text from screenshots as s cross join pages using (key)
      where ${LOST} and ${HAS_CHOICES} and ${ABSENT_SINCE} between ${seenAt - GRACE} and ${seenAt}
      limit ${MOST_ORIGINALS_TRIED}`,
  );
  const [original, rival] = left.filter((page) => isEditOf(page.text, text));
  if (!original || rival) return undefined;
  return (await knownPictures(tx, sql`s.key = ${original.key}`))[0];
}

/** After a picture's first reading, gives it what was made of it elsewhere. True if there was any. */
export async function reuniteByLook(tx: Db, key: number, text: string): Promise<boolean> {
  const anySought = sql`select 1 where ${ANY_LOST} or exists (select 1 from unclaimed)`;
  if ((await rowsOf(tx, anySought)).length === 0) return false;
  const [found] = (await knownPictures(tx, sql`s.key = ${key}`)) as [KnownPicture];

  const alike = sql`${LOST} and (f.digest = ${found.digest} or s.asset_id = ${found.assetId})`;
  const [same] = (await matchPictures(await knownPictures(tx, alike), [found], ANYWHERE)).keys();
  const lost = same ?? (await originalOf(tx, found, text));
  if (lost) {
    await succeed(tx, [[lost, { ...found, seenAt: Infinity }]]);
    return true;
  }

  const waiting = await unclaimedLike(tx, [found]);
  const [claim] = (await matchPictures(waiting, [found], ANYWHERE)).keys();
  if (!claim) return false;
  const [choices] = (await takeUnclaimed(tx, [claim.unclaimedId])).values();
  await adopt(tx, [{ by: found, fingerprint: claim, choices: choices as Choices }]);
  return true;
}
