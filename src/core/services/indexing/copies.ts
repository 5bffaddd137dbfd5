import { sql } from 'kysely';
import type { Choices } from '@/core/api/model';
import { matchPictures } from '@/core/rules/identity/match';
import { IDENTICAL } from '@/core/rules/identity/rules';
import { listOf, rowsOf, type Where } from '@/core/store/bulk';
import { loadChoices } from '@/core/store/choices';
import { manyKnownPictures, type KnownPicture } from '@/core/store/fingerprints';
import { CARED_FOR, keysWhere } from '@/core/store/shots';
import { LOST, VISIBLE } from '@/core/store/states';
import type { Core } from '../shared/core';
import { eraseInSteps } from '../shared/steps';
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
