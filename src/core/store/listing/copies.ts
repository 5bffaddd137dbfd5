import { sql } from 'kysely';
import { listOf, rowsOf, type Where } from '../bulk';
import { adopt } from '../choices/adopt';
import { takeRows } from '../choices/take-rows';
import type { Db } from '../schema';
import type { KnownPicture } from '../screenshots/fingerprints';
import { CARED_FOR, keysWhere } from '../screenshots/shots';
import { LOST, VISIBLE } from '../states';

/** What two copies have in common. */
type Content = 'hash' | 'digest';

/** The user has not made it a screenshot of its own. */
const FREE = sql`${VISIBLE} and s.review_state != 'archived' and not ${CARED_FOR}`;

export async function isAnyLost(db: Db): Promise<boolean> {
  return (await rowsOf(db, sql`select 1 from screenshots as s where ${LOST} limit 1`)).length > 0;
}

function hasTwin(content: Content, twin: Where): Where {
  const column = sql.raw(content);
  return sql`(select ${column} from fingerprints where key = s.key) in (
    select ${column} from screenshots as s cross join fingerprints using (key) where ${twin})`;
}

/** The keys of the lost screenshots that have a copy on show. */
export function lostWithACopy(db: Db, content: Content): Promise<number[]> {
  return keysWhere(db, sql`${hasTwin(content, VISIBLE)} and ${LOST}`);
}

/** The keys of the copies that could take over from a lost screenshot. */
export function freeCopiesOfLost(db: Db, content: Content): Promise<number[]> {
  return keysWhere(db, sql`${hasTwin(content, LOST)} and ${FREE}`);
}

/** Deletes each original, and gives its copy what the user made of it. */
export async function replaceByCopies(
  tx: Db,
  moves: readonly [original: KnownPicture, copy: KnownPicture][],
): Promise<void> {
  // A reading or the user may have changed either row meanwhile.
  const keys = listOf(moves.flat().map(({ key }) => key));
  const stillFree = await keysWhere(tx, sql`s.key in ${keys} and ${FREE}`);
  const stillLost = await keysWhere(tx, sql`s.key in ${keys} and +${LOST}`);
  const copyOf = new Map<number, KnownPicture>();
  for (const [{ key }, copy] of moves)
    if (stillLost.includes(key) && stillFree.includes(copy.key)) copyOf.set(key, copy);
  const taken = await takeRows(tx, [...copyOf.keys()]);
  await adopt(
    tx,
    taken.map((one) => ({ ...one, by: copyOf.get(one.fingerprint.key) as KnownPicture })),
  );
}
