import { sql } from 'kysely';
import type { Core } from '../core';
import { matchPictures } from '../identity/match';
import { IDENTICAL } from '../identity/rules';
import type { Choices } from '../model';
import { eraseInSteps } from '../steps';
import { listOf, rowsOf, type Where } from '../store/bulk';
import { loadChoices } from '../store/choices';
import { manyKnownPictures, type KnownPicture } from '../store/fingerprints';
import { CARED_FOR, keysWhere } from '../store/shots';
import { LOST, VISIBLE } from '../store/states';
import { adopt } from './adopt';
import { takeRows } from './purge';

/** The user has not made it a screenshot of its own. */
const FREE = sql`${VISIBLE} and s.review_state != 'archived' and not ${CARED_FOR}`;

/** The copy came later, and the original was not put away in its favour. */
function isMove(original: KnownPicture, copy: KnownPicture, choices: Choices | undefined): boolean {
  if (!choices || choices.cleanup === 'copy' || copy.seenAt <= original.seenAt) return false;
  const { removed, reviewState, dates } = choices;
  const putAwayAt = removed ? dates.removed : reviewState === 'archived' ? dates.reviewState : 0;
  return (putAwayAt ?? 0) < copy.seenAt;
}

/** A move by copying and deleting leaves a copy that has a row already. It takes over from the original. */
export async function passToCopies(core: Core): Promise<void> {
  const { db } = core;
  const anyLost = sql`select 1 from screenshots as s where ${LOST} limit 1`;
  if ((await rowsOf(db, anyLost)).length === 0) return;

  const content = sql.raw(core.ports.photos.hashesOf ? 'hash' : 'digest');
  async function twins(side: Where, otherSide: Where): Promise<KnownPicture[]> {
    const hasTwin = sql`(select ${content} from fingerprints where key = s.key) in (
      select ${content} from screenshots as s cross join fingerprints using (key) where ${otherSide})`;
    return manyKnownPictures(core, await keysWhere(db, sql`${hasTwin} and ${side}`));
  }
  const lost = await twins(LOST, VISIBLE);
  if (lost.length === 0) return;
  const choices = await loadChoices(
    db,
    lost.map(({ key }) => key),
  );
  const pairs = await matchPictures(lost, await twins(FREE, LOST), IDENTICAL, core.breathe);
  const moves = [...pairs].filter(([one, copy]) => isMove(one, copy, choices.get(one.key)));

  await eraseInSteps(core, moves, async (tx, some) => {
    // A reading or the user may have changed either row meanwhile.
    const keys = listOf(some.flat().map(({ key }) => key));
    const stillFree = await keysWhere(tx, sql`s.key in ${keys} and ${FREE}`);
    const stillLost = await keysWhere(tx, sql`s.key in ${keys} and +${LOST}`);
    const copyOf = new Map<number, KnownPicture>();
    for (const [{ key }, copy] of some)
      if (stillLost.includes(key) && stillFree.includes(copy.key)) copyOf.set(key, copy);
    const taken = await takeRows(tx, [...copyOf.keys()]);
    await adopt(
      tx,
      taken.map((one) => ({ ...one, by: copyOf.get(one.fingerprint.key) as KnownPicture })),
    );
  });
}
