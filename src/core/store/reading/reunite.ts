import { sql } from 'kysely';
import type { Choices } from '@/core/api/model';
import { ANYWHERE } from '@/core/rules/identity/criteria';
import { isEditOf } from '@/core/rules/identity/fingerprint';
import { matchPictures } from '@/core/rules/identity/match';
import { GRACE } from '@/core/rules/identity/succession';
import { listOf, rowsOf } from '../bulk';
import { adopt } from '../choices/adopt';
import { HOLDS_WORK } from '../choices/choices';
import { takeRows } from '../choices/take-rows';
import { takeUnclaimed, unclaimedLike, type Belongings } from '../choices/unclaimed';
import type { Db } from '../schema';
import { knownPictures, type KnownPicture } from '../screenshots/fingerprints';
import { LOST, lostBetween } from '../states';

/** Bounds the work for one reading, when thousands of pictures left at once. */
const MOST_ORIGINALS_TRIED = 300;

/** The one picture that left as this one came, and of whose text this one's is an edit. */
async function originalOf(tx: Db, { seenAt }: KnownPicture, text: string): Promise<number[]> {
  const left = await rowsOf<{ key: number; text: string }>(
    tx,
    sql`
      select key, text from (
        select * from screenshots as s where ${lostBetween(seenAt - GRACE, seenAt)}
        limit ${MOST_ORIGINALS_TRIED}
      ) as s cross join pages using (key) where ${HOLDS_WORK}`,
  );
  const originals = left.filter((page) => isEditOf(page.text, text));
  return originals.length === 1 ? originals.map(({ key }) => key) : [];
}

/**
 * A chat with one more message also passes for an edit. So the new picture takes only what cannot
 * hide it: it keeps its own date, and still comes into the Inbox.
 */
function asAGuess({ choices }: Belongings, found: KnownPicture): Belongings {
  return { fingerprint: found, choices: { ...choices, reviewState: 'unreviewed', cleanup: null } };
}

async function takeBelongingsOf(tx: Db, found: KnownPicture, text: string): Promise<Belongings[]> {
  const namesakes = sql`s.key in (
    select key from fingerprints where digest = ${found.digest}
    union select key from screenshots as s where ${LOST} and asset_id = ${found.assetId})`;
  const lost = await knownPictures(tx, sql`${namesakes} and +${LOST}`);
  const pages = await tx
    .selectFrom('pages')
    .select(['key', 'text'])
    .where('key', 'in', listOf(lost.map(({ key }) => key)))
    .execute();
  const verdicts = new Map(pages.map((page) => [page.key, isEditOf(page.text, text)]));
  const sought = lost.map((picture) => ({ ...picture, isOriginal: verdicts.get(picture.key) }));
  const [same] = (await matchPictures(sought, [found], ANYWHERE)).keys();
  if (same) return takeRows(tx, [same.key]);

  const [claim] = (await matchPictures(await unclaimedLike(tx, [found]), [found], ANYWHERE)).keys();
  if (claim) {
    const [choices] = (await takeUnclaimed(tx, [claim.unclaimedId])).values();
    return [{ fingerprint: claim, choices: choices as Choices }];
  }

  const originals = await takeRows(tx, await originalOf(tx, found, text));
  return originals.map((original) => asAGuess(original, found));
}

/** After a picture's first reading, gives it what was made of it elsewhere. True if there was any. */
export async function reuniteByLook(tx: Db, key: number, text: string): Promise<boolean> {
  const anySought = sql`(
    exists (select 1 from screenshots as s where ${LOST}) or exists (select 1 from unclaimed))`;
  const [found] = await knownPictures(tx, sql`s.key = ${key} and ${anySought}`);
  if (!found) return false;
  const belongings = await takeBelongingsOf(tx, found, text);
  await adopt(
    tx,
    belongings.map((one) => ({ ...one, by: found })),
  );
  return belongings.length > 0;
}
